import { isOnFarm } from '@/models/animalRules';
import { earliestDayOf, isExactBirth } from '@/models/birthDates';
import { daysBetween } from '@/models/dates';
import type { Issue } from '@/models/issues';
import type { Animal, BirthDate, CalendarDay, Mating } from '@/models/types';

import {
  blankMating,
  dayOfMating,
  followsBirth,
  GESTATION_DAYS,
  isLoss,
  isPossibleGestation,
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

export function isUsualFor(mating: Mating, birth: CalendarDay): boolean {
  if (mating.date === null || isLoss(mating)) return false;
  const days = daysBetween(mating.date, birth);
  return days >= SHORTEST_GESTATION && days <= LONGEST_GESTATION;
}

/** The dated matings that were open when this birth came. */
export function openAtBirth(matings: readonly Mating[], birth: CalendarDay): Mating[] {
  const earlier = matings.filter(
    (mating) => dayOfMating(mating) < birth && !followsBirth(mating, birth, matings),
  );
  return openMatings(earlier).filter(({ date }) => date !== null);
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
  /** A corrected birth's record so far. It stays on record, however old it is by now. */
  recorded: Mating | undefined;
}

/** A month tells one season's birth from another's. A year does not, unless the day is on record. */
function dayToRecord(birth: BirthDate | null, recorded: Mating | undefined): CalendarDay | null {
  if (birth?.includes('-')) return earliestDayOf(birth);
  return recorded?.resultDate?.startsWith(birth ?? '') ? recorded.resultDate : null;
}

/** Closes the mating that the cria came from. Without one, it notes the birth alone, if that bears on her now. */
export function withBirth(
  matings: readonly Mating[],
  { cria, dam, isNews, recorded }: Birth,
  today: CalendarDay,
  createId: () => string,
): readonly Mating[] {
  const birth = dayToRecord(cria.birthDate, recorded);
  if (birth === null) return matings;
  const age = daysBetween(birth, today);
  const born = { result: 'born', resultDate: birth, criaId: cria.id } as const;

  const open = openMatings(matings);
  const isUndatedFit = (mating: Mating) =>
    mating.date === null &&
    isNews &&
    age <= RECENT_DAYS &&
    (open.includes(mating) || (mating.result === 'born' && mating.resultDate! >= birth));
  const unusual = openAtBirth(matings, birth).filter(({ date }) => isPossibleGestation(date!, birth));
  const offBy = ({ date }: Mating) =>
    date ? Math.abs(daysBetween(date, birth) - GESTATION_DAYS) : GESTATION_DAYS;
  const isConfirmed = ({ result }: Mating) => Number(result === 'pregnant');
  const [source] = matings
    .filter((mating) => mating.criaId === null && (mating.sireId ?? cria.sireId) === cria.sireId)
    .filter((mating) => isUsualFor(mating, birth) || unusual.includes(mating) || isUndatedFit(mating))
    .sort((a, b) => isConfirmed(b) - isConfirmed(a) || offBy(a) - offBy(b));
  if (source) {
    const { result, resultDate } = source;
    return matings.map((mating) =>
      mating === source ? { ...source, ...born, beforeBirth: { result, resultDate } } : mating,
    );
  }

  const endsMating = open.some(({ date }) => date !== null && date < birth);
  if (!endsMating && !recorded && !(isNews && age <= NURSING_DAYS && isOnFarm(dam))) return matings;
  const blank =
    recorded && !recorded.beforeBirth
      ? recorded
      : blankMating(createId(), dam.id, statusToKeep(dam, matings));
  return [...matings, { ...blank, sireId: cria.sireId, ...born }];
}

/** A birth entered late often keeps the form's date of today. */
export function warnOfLateBirth(matings: readonly Mating[], birth: BirthDate | null): Issue | undefined {
  if (birth === null || !isExactBirth(birth)) return undefined;
  const next = oldestFirst(matings).find(
    (mating) => dayOfMating(mating) < birth && followsBirth(mating, birth, matings),
  );
  return next && { code: 'bornAfterNextMating', date: next.date! };
}
