import { earliestDayOf, latestDayOf, MONTHS } from './birthDates';
import type { BirthDate, CalendarDay } from './types';

/** A calendar year or month, written as a birth that is known no better: YYYY or YYYY-MM. */
export type Period = BirthDate;

/** Both count. A period that is still running ends today. */
export interface PeriodDays {
  first: CalendarDay;
  last: CalendarDay;
}

export function daysOfPeriod(period: Period, today: CalendarDay): PeriodDays {
  const last = latestDayOf(period);
  return { first: earliestDayOf(period), last: last < today ? last : today };
}

export function isWithin(day: CalendarDay | null, { first, last }: PeriodDays): boolean {
  return day !== null && day >= first && day <= last;
}

/** The period's months that have begun. */
export function monthsOf(period: Period, today: CalendarDay): Period[] {
  const all = MONTHS.map((month) => `${period.slice(0, 4)}-${month}`);
  return all.filter((month) => month.startsWith(period) && month <= today);
}
