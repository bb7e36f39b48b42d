// An alpaca's breeding year. The rules count in day numbers, which `dayNumber` and `dayAt` convert.
import { earliestDayOf, latestDayOf } from '@/models/birthDates';
import { dayNumber } from '@/models/dates';
import type { MatingResult } from '@/models/enums';
import type { BirthDate, Mating } from '@/models/types';

export const CHECK_AFTER_DAYS = 14;
export const GESTATION_DAYS = 342;
export const USUAL_GESTATION = { min: 310, max: 385 };
/** Outside this, a birth is never from that mating. */
export const POSSIBLE_GESTATION = { min: 270, max: 420 };
/** Matings closer together than this are one season's. */
export const SEASON_GAP_DAYS = 180;

/**
 * An older mating has no bearing on how a dam stands today: one can be open for 420 days, a birth can end it through
 * a season that began 270 days before, and that season can have a gap.
 */
export const BEARS_ON_TODAY_DAYS = POSSIBLE_GESTATION.max + POSSIBLE_GESTATION.min + SEASON_GAP_DAYS;

/** How old a mating must be before it can have each result. */
const KNOWN_AFTER_DAYS: Record<MatingResult, number> = {
  unchecked: 0,
  pregnant: CHECK_AFTER_DAYS,
  empty: CHECK_AFTER_DAYS,
  aborted: CHECK_AFTER_DAYS,
  stillborn: POSSIBLE_GESTATION.min,
  born: USUAL_GESTATION.min,
};

/** Both days count. */
export interface Days {
  first: number;
  last: number;
}

export function daysOfDate(date: BirthDate): Days {
  return { first: dayNumber(earliestDayOf(date)), last: dayNumber(latestDayOf(date)) };
}

/** For a mating with no date, the latest day on which it can have been. */
export function daysOfMating(mating: Mating): Days {
  const { date, lastDate, notedDate, result, resultDate } = mating;
  if (date) return { first: dayNumber(date), last: dayNumber(lastDate ?? date) };
  const known = daysOfDate(resultDate ?? notedDate!).first - KNOWN_AFTER_DAYS[result];
  const day = Math.min(dayNumber(notedDate!), known);
  return { first: day, last: day };
}

/** For a result with no date, the first day on which it can have been known. */
export function dayOfResult(mating: Mating): number {
  const { result, resultDate } = mating;
  return resultDate ? daysOfDate(resultDate).first : daysOfMating(mating).last + KNOWN_AFTER_DAYS[result];
}

/** Whether some day of the birth is a pregnancy's length after some day of the mating. */
export function canLeadTo(mated: Days, born: Days, { min, max } = POSSIBLE_GESTATION): boolean {
  return born.last - mated.first >= min && born.first - mated.last <= max;
}

/** The length nearest to the usual one that these days allow. */
export function likelyGestation(mated: Days, born: Days): number {
  return Math.min(Math.max(GESTATION_DAYS, born.first - mated.last), born.last - mated.first);
}
