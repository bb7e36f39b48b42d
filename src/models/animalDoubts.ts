import { NO_EVIDENCE, rulesOut, sireEvidence, withPresentSire, type SireEvidence } from './breeding/criaSire';
import type { DamHistory } from './breeding/damHistory';
import { toConfirm, UNKNOWN_SIRE, type Doubt, type DoubtAnswers } from './doubts';
import { animalLabel } from './earTag';
import { PARENT_ROLES } from './enums';
import type { Herd } from './herd';
import { PARENT_FIELD, warnOfYoungParent } from './parentRules';
import type { Animal, AnimalFields, CalendarDay } from './types';

export type Origin = Pick<AnimalFields, 'sireId' | 'damId' | 'birthDate'>;

/** Those of the dam as edited and as stored, each without this animal. */
export type DamHistories = [edited: DamHistory | undefined, stored: DamHistory | undefined];

export function isOtherBirth(edited: Origin, stored: Origin | undefined): boolean {
  return stored?.birthDate !== edited.birthDate || stored.damId !== edited.damId;
}

/** For a sire that the breeder has not chosen in this edit. */
export function sireByMatings(
  edited: Origin,
  stored: Origin | undefined,
  [now, before]: DamHistories,
): SireEvidence {
  if (!isOtherBirth(edited, stored)) return { candidates: [], sireId: edited.sireId };
  const evidence = now ? sireEvidence(now, edited.birthDate) : NO_EVIDENCE;
  // A birth that is no longer known says nothing against him.
  const earlier = before && edited.birthDate !== null ? sireEvidence(before, stored!.birthDate) : undefined;
  return withPresentSire(evidence, edited.sireId, earlier);
}

export function sireDoubt(cria: Animal, { candidates, doubt, sireId }: SireEvidence): Doubt | undefined {
  const issue = doubt && ({ code: 'sireInDoubt', doubt, cria: animalLabel(cria) } as const);
  return issue && { key: `sire ${cria.id}`, issue, asks: 'forSire', candidates, presentSireId: sireId };
}

/** Undefined until she has answered. */
export function answeredSire(criaId: string, answers: DoubtAnswers): string | null | undefined {
  const answer = answers[`sire ${criaId}`];
  return answer === UNKNOWN_SIRE ? null : answer;
}

/** About the parents that this edit gives an animal. */
export function parentDoubts(
  animal: Animal,
  history: DamHistory | undefined,
  { herd, today }: { herd: Herd; today: CalendarDay },
): (Doubt | undefined)[] {
  const stored = herd.get(animal.id);
  const isAgainstMatings =
    history &&
    animal.sireId !== stored?.sireId &&
    rulesOut(sireEvidence(history, animal.birthDate), animal.sireId);
  return [
    toConfirm(isAgainstMatings ? { code: 'sireAgainstMatings' } : undefined),
    ...PARENT_ROLES.map((role) => {
      const parent = herd.get(animal[PARENT_FIELD[role]]);
      return parent && parent.id !== stored?.[PARENT_FIELD[role]]
        ? toConfirm(warnOfYoungParent(parent, today))
        : undefined;
    }),
  ];
}
