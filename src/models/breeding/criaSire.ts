// What a dam's matings say about the sire of her cria.

import { isExactBirth } from '@/models/birthDates';
import { daysBetween, isCalendarDay } from '@/models/dates';
import { groupBy } from '@/models/groups';
import type { Issue } from '@/models/issues';
import type { Animal, AnimalFields, BirthDate, Mating } from '@/models/types';

import { isUsualFor, openAtBirth, withoutBirth } from './births';
import { oldestFirst } from './matings';

export interface SireCandidate {
  /** Null for a mating whose sire was not recorded. */
  sireId: string | null;
  /** From each of his matings to the birth. */
  days: number[];
}

export interface SireEvidence {
  candidates: SireCandidate[];
  /** No mating fits a pregnancy of the usual length, so these are of the open ones that the birth would end. */
  isUnusual: boolean;
}

export function sireEvidence(matings: readonly Mating[], birth: BirthDate | null): SireEvidence {
  if (birth === null || !isExactBirth(birth) || !isCalendarDay(birth))
    return { candidates: [], isUnusual: false };
  const usual = oldestFirst(matings).filter((mating) => isUsualFor(mating, birth));
  const isUnusual = usual.length === 0;
  const bySire = groupBy(isUnusual ? openAtBirth(matings, birth) : usual, ({ sireId }) => sireId);
  const candidates = [...bySire].map(([sireId, own]) => ({
    sireId,
    days: own.map(({ date }) => daysBetween(date!, birth)),
  }));
  return { candidates, isUnusual };
}

/** The only sire that may be filled in unasked. */
export function certainSire({ candidates, isUnusual }: SireEvidence): string | null {
  return candidates.length === 1 && !isUnusual ? candidates[0].sireId : null;
}

export function isDoubtful(evidence: SireEvidence): boolean {
  return certainSire(evidence) === null && evidence.candidates.some(({ sireId }) => sireId !== null);
}

type Origin = Pick<AnimalFields, 'sireId' | 'damId' | 'birthDate'>;

/** Whether a sire that the breeder has not chosen depends on the matings: for a saved animal, only with a new dam or birth. */
export function followsMatings(edited: Origin, stored: Origin | undefined): boolean {
  return !stored || stored.birthDate !== edited.birthDate || stored.damId !== edited.damId;
}

export interface SireFinding {
  evidence: SireEvidence;
  sireId: string | null;
  /** The breeder has to name the sire, or say that he is not known. */
  needsChoice: boolean;
}

/**
 * The sire by the matings, among those of the dam as edited and as stored. A sire that did not come from them stays.
 * One that did goes with another dam or another day of birth, unless that leads to him too.
 */
export function sireByMatings(
  edited: Origin,
  stored: Animal | undefined,
  matings: readonly Mating[],
): SireFinding {
  const reopened = stored ? withoutBirth(matings, stored.id) : matings;
  const evidenceFor = ({ damId, birthDate }: Origin) =>
    sireEvidence(
      reopened.filter((mating) => mating.damId === damId),
      birthDate,
    );
  const evidence = evidenceFor(edited);

  const isSameDam = stored?.damId === edited.damId;
  const isBreedersOwn =
    stored && edited.sireId !== certainSire(evidenceFor(stored)) && (isSameDam || edited.sireId !== null);
  const hasNoDay = edited.birthDate === null || !isExactBirth(edited.birthDate);
  const stays = !followsMatings(edited, stored) || isBreedersOwn || (isSameDam && hasNoDay);
  return stays
    ? { evidence, sireId: edited.sireId, needsChoice: false }
    : { evidence, sireId: certainSire(evidence), needsChoice: isDoubtful(evidence) };
}

export function warnOfOtherSire(
  { candidates, isUnusual }: SireEvidence,
  sireId: string | null,
): Issue | undefined {
  const isOther = candidates.every((candidate) => candidate.sireId !== null && candidate.sireId !== sireId);
  return sireId !== null && candidates.length > 0 && !isUnusual && isOther
    ? { code: 'sireAgainstMatings' }
    : undefined;
}
