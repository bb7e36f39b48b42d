import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { checkPastDay, isCalendarDay, isMonthsBefore, noonOf } from './dates';
import type { Issue } from './issues';
import type { BirthDate, CalendarDay } from './types';

export const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
const YEAR_LENGTH = 4;
const DAY_LENGTH = 10;

export function isExactBirth(birth: BirthDate): birth is CalendarDay {
  return birth.length === DAY_LENGTH;
}

export function hasMonth(birth: BirthDate | null): birth is BirthDate & { length: 7 | 10 } {
  return birth !== null && birth.length > YEAR_LENGTH;
}

export function earliestDayOf(birth: BirthDate): CalendarDay {
  if (birth.length === DAY_LENGTH) return birth as CalendarDay;
  return birth.length === YEAR_LENGTH ? `${birth}-01-01` : `${birth}-01`;
}

export function latestDayOf(birth: BirthDate): CalendarDay {
  if (birth.length === DAY_LENGTH) return birth as CalendarDay;
  if (birth.length === YEAR_LENGTH) return `${birth}-12-31`;
  return `${birth}-${getDaysInMonth(noonOf(earliestDayOf(birth)))}`;
}

/** The day that age goes by: the middle of an approximate birth's range, but not past today. */
export function likelyDayOf(birth: BirthDate, today: CalendarDay): CalendarDay {
  if (birth.length === DAY_LENGTH) return birth as CalendarDay;
  const middle = birth.length === YEAR_LENGTH ? `${birth}-07-01` : `${birth}-15`;
  return middle < today ? middle : today;
}

export function isBirthDate(text: string): boolean {
  return isCalendarDay(earliestDayOf(text));
}

export function checkBirthDate(birth: BirthDate | null, today: CalendarDay): Issue | undefined {
  return birth === null ? undefined : checkPastDay(earliestDayOf(birth), today);
}

/** Whether some pair of days in the two ranges lies that many months apart, in this order. */
export function canBeMonthsBefore(earlier: BirthDate, later: BirthDate, months: number): boolean {
  return isMonthsBefore(earliestDayOf(earlier), latestDayOf(later), months);
}
