import { isOnFarm } from '@/models/animalRules';
import { earliestDayOf, isExactBirth } from '@/models/birthDates';
import { daysBetween, isCalendarDay } from '@/models/dates';
import { groupBy } from '@/models/groups';
import type { Animal, AnimalFields, BirthDate, CalendarDay, Mating } from '@/models/types';

import {
  blankMating,
  GESTATION_DAYS,
  isLoss,
  LONGEST_GESTATION,
  oldestFirst,
  openMatings,
  SHORTEST_GESTATION,
  statusToKeep,
} from './matings';

/** An undated pregnancy is taken for this birth's only if the birth is this recent. */
const RECENT_DAYS = 90;
/** Until about weaning, a registered birth makes her Lactating. */
const NURSING_DAYS = 240;

export interface SireCandidate {
  /** Null for a mating whose sire was not recorded. */
  sireId: string | null;
  /** From each of his matings to the birth. */
  days: number[];
}

function canBeOf(mating: Mating, birth: CalendarDay): boolean {
  if (mating.date === null || isLoss(mating)) return false;
  const days = daysBetween(mating.date, birth);
  return days >= SHORTEST_GESTATION && days <= LONGEST_GESTATION;
}

/** The sires that the dam's matings allow for a birth. Only a single one may be filled in. */
export function sireCandidates(matings: readonly Mating[], birth: BirthDate | null): SireCandidate[] {
  if (birth === null || !isExactBirth(birth) || !isCalendarDay(birth)) return [];
  const bySire = groupBy(
    oldestFirst(matings).filter((mating) => canBeOf(mating, birth)),
    ({ sireId }) => sireId,
  );
  return [...bySire].map(([sireId, own]) => ({
    sireId,
    days: own.map(({ date }) => daysBetween(date!, birth)),
  }));
}

export function withoutBirth(matings: readonly Mating[], criaId: string): Mating[] {
  return matings.flatMap((mating) => {
    if (mating.criaId !== criaId) return mating;
    return mating.beforeBirth ? { ...mating, ...mating.beforeBirth, criaId: null, beforeBirth: null } : [];
  });
}

export interface Birth {
  cria: Animal;
  dam: Animal;
  /** Entered in the form, as against listed in a file, which may be of any age. */
  isNews: boolean;
  /** A corrected birth stays on record, however old it is by now. */
  wasOnRecord: boolean;
}

/** Closes the mating that the cria came from. Without one, it notes the birth alone, if that bears on her now. */
export function withBirth(
  matings: readonly Mating[],
  { cria, dam, isNews, wasOnRecord }: Birth,
  today: CalendarDay,
  createId: () => string,
): readonly Mating[] {
  // A month tells one season's birth from another's, but a year does not.
  if (!cria.birthDate?.includes('-')) return matings;
  const birth = earliestDayOf(cria.birthDate);
  const age = daysBetween(birth, today);
  const born = { result: 'born', resultDate: birth, criaId: cria.id } as const;

  const open = openMatings(matings);
  const isUndatedFit = (mating: Mating) =>
    mating.date === null &&
    isNews &&
    age <= RECENT_DAYS &&
    (open.includes(mating) || (mating.result === 'born' && mating.resultDate! >= birth));
  const offBy = ({ date }: Mating) =>
    date ? Math.abs(daysBetween(date, birth) - GESTATION_DAYS) : GESTATION_DAYS;
  const [source] = matings
    .filter((mating) => mating.criaId === null && (mating.sireId ?? cria.sireId) === cria.sireId)
    .filter((mating) => canBeOf(mating, birth) || isUndatedFit(mating))
    .sort((a, b) => offBy(a) - offBy(b));
  if (source) {
    const { result, resultDate } = source;
    return matings.map((mating) =>
      mating === source ? { ...source, ...born, beforeBirth: { result, resultDate } } : mating,
    );
  }

  const endsMating = open.some(({ date }) => date !== null && date < birth);
  if (!endsMating && !wasOnRecord && !(isNews && age <= NURSING_DAYS && isOnFarm(dam))) return matings;
  return [
    ...matings,
    { ...blankMating(createId(), dam.id, statusToKeep(dam, matings)), sireId: cria.sireId, ...born },
  ];
}

type Origin = Pick<AnimalFields, 'sireId' | 'damId' | 'birthDate'>;

/** Whether a sire that the breeder has not chosen depends on the matings: for a saved animal, only with a new dam or birth. */
export function followsMatings(edited: Origin, stored: Origin | undefined): boolean {
  return !stored || stored.birthDate !== edited.birthDate || stored.damId !== edited.damId;
}

/**
 * The single sire that the matings allow, among those of the dam as edited and as stored. A sire that did not come
 * from them stays, and one that came from another dam's goes.
 */
export function sireByMatings(
  edited: Origin,
  stored: Origin | undefined,
  matings: readonly Mating[],
): string | null {
  function only({ damId, birthDate }: Origin): string | null {
    const found = sireCandidates(
      matings.filter((mating) => mating.damId === damId),
      birthDate,
    );
    return found.length === 1 ? found[0].sireId : null;
  }
  if (!followsMatings(edited, stored) || (stored && stored.sireId !== only(stored))) return edited.sireId;
  return only(edited) ?? (stored?.damId === edited.damId ? edited.sireId : null);
}
