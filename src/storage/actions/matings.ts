import { answeredSire, sireDoubt } from '@/models/animalDoubts';
import { unchangedInput } from '@/models/animalRules';
import { namesSire, sireEvidence, withPresentSire, type SireEvidence } from '@/models/breeding/criaSire';
import { editsOf, historyAfter, type DamHistory } from '@/models/breeding/damHistory';
import { checkMating, type MatingInput, type MatingIssues } from '@/models/breeding/matingRules';
import { firstUnanswered } from '@/models/doubts';
import type { MatingResult } from '@/models/enums';
import { GONE, type Failure } from '@/models/failure';
import { checkAnimal, NO_COMMITMENTS } from '@/models/herdRules';
import { hasIssues, newIssues } from '@/models/issues';
import type { Animal, Mating } from '@/models/types';

import { done, type BookAction, type Done, type FormAction } from './action';
import { readHistory } from './readHistory';

/** A mating that is entered or corrected after the cria asks about its sire, and never decides. */
function evidenceAbout({ birthDate, sireId }: Animal, ...histories: [DamHistory, DamHistory]): SireEvidence {
  const [before, after] = histories.map((history) => sireEvidence(history, birthDate));
  if (sireId !== null) return withPresentSire(after, sireId, before);
  const hasNewSire = after.candidates.some(
    (candidate) => candidate.sireId && !namesSire(before, candidate.sireId),
  );
  return { candidates: after.candidates, sireId, doubt: hasNewSire ? 'matingFits' : undefined };
}

/** Records or corrects a mating. */
export function saveMating(input: MatingInput): FormAction<MatingIssues> {
  return async (context) => {
    const { herd, answers, now } = context;
    const history = await readHistory(context, herd.get(input.damId));
    if (!history) return GONE;
    const stored = history.records.find(({ id }) => id === input.id);
    const mating: Mating = {
      ...input,
      notedDate: input.sireId === null && input.lastDate === null ? (stored?.notedDate ?? null) : null,
      resultDate: input.result === 'unchecked' ? null : input.resultDate,
      isDemo: false,
    };
    const issues = newIssues((each: Mating) => checkMating(each, history, herd), mating, stored);
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    const matings = editsOf(history, [mating]);
    const after = historyAfter(history, matings);
    const doubts = history.offspring.map((cria) => sireDoubt(cria, evidenceAbout(cria, history, after)));
    const relinked = history.offspring.flatMap((cria) => {
      const sireId = answeredSire(cria.id, answers);
      return sireId === undefined || sireId === cria.sireId ? [] : { ...cria, sireId, updatedAt: now };
    });
    const [sireIssue] = relinked.flatMap(
      (cria) => checkAnimal(cria.id, unchangedInput(cria), context, NO_COMMITMENTS).sireId ?? [],
    );
    if (sireIssue) return { kind: 'invalid', issues: { sireId: sireIssue } };
    return firstUnanswered(doubts, answers) ?? done({ matings, animals: { save: relinked } });
  };
}

/** Sets what became of a mating, today. */
export function setResult(
  { damId, id }: Pick<Mating, 'damId' | 'id'>,
  result: MatingResult,
): BookAction<Done | Failure> {
  return async (context) => {
    const history = await readHistory(context, context.herd.get(damId));
    const stored = history?.records.find((mating) => mating.id === id);
    if (!history || !stored) return GONE;
    return done({ matings: editsOf(history, [{ ...stored, result, resultDate: context.today }]) });
  };
}
