import { addMonths } from 'date-fns/addMonths';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Issue } from './issues';
import { memoize } from './memoize';
import type { BirthDate, CalendarDay } from './types';

const DAY_SHAPE = /^(19|2\d)\d\d-\d\d-\d\d$/;
const DAY_OF_ANY_MONTH = /^(?:19|2\d)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

export function dayOf(moment: Date): CalendarDay {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** The day of an ISO timestamp on the phone's clock, or null if it is none. */
export function dayOfMoment(timestamp: string): CalendarDay | null {
  const moment = new Date(timestamp);
  return Number.isNaN(moment.getTime()) ? null : dayOf(moment);
}

/** Noon on the phone's clock, which no daylight-saving change can move to another day. */
export function noonOf(day: CalendarDay): Date {
  return parseISO(`${day}T12:00`);
}

export function currentDay(): CalendarDay {
  return dayOf(new Date());
}

export function isCalendarDay(text: string): boolean {
  // Building a Date is slow, and only a month's last days need one.
  if (DAY_OF_ANY_MONTH.test(text)) return true;
  return DAY_SHAPE.test(text) && isExists(+text.slice(0, 4), +text.slice(5, 7) - 1, +text.slice(8));
}

export function monthsBetween(earlier: CalendarDay, later: CalendarDay): number {
  return Math.max(0, differenceInMonths(noonOf(later), noonOf(earlier)));
}

export function isMonthsBefore(earlier: CalendarDay, later: CalendarDay, months: number): boolean {
  // Only a gap of exactly that many calendar months needs the days, and so the slow Date objects.
  const yearsApart = parseInt(later, 10) - parseInt(earlier, 10);
  if (yearsApart * 12 - 11 > months) return true;
  const apart = yearsApart * 12 + +later.slice(5, 7) - +earlier.slice(5, 7);
  return apart === months ? addMonths(noonOf(earlier), months) <= noonOf(later) : apart > months;
}

/** A real day, not after today and not before the animal's birth. */
export function checkPastDay(
  day: CalendarDay | null,
  today: CalendarDay,
  birthDate: BirthDate | null = null,
): Issue | undefined {
  if (day === null) return undefined;
  if (!isCalendarDay(day)) return { code: 'notADate' };
  // As text, "2016" sorts before every day of 2016, so an approximate birth allows its whole range.
  if (birthDate !== null && day < birthDate) return { code: 'beforeBirth', birthDate };
  return day > today ? { code: 'futureDate' } : undefined;
}

const DAY_MS = 24 * 60 * 60 * 1000;

// Both count in UTC, where every day is as long as the next. A herd's records share few days, and a Date is slow.
export const dayNumber = memoize((day: CalendarDay): number => Date.parse(day) / DAY_MS);
export const dayAt = memoize((number: number): CalendarDay =>
  new Date(number * DAY_MS).toISOString().slice(0, 10),
);

export function daysBetween(earlier: CalendarDay, later: CalendarDay): number {
  return dayNumber(later) - dayNumber(earlier);
}

export function daysAfter(day: CalendarDay, days: number): CalendarDay {
  return dayAt(dayNumber(day) + days);
}

export function monthsBefore(day: CalendarDay, months: number): CalendarDay {
  return dayOf(addMonths(noonOf(day), -months));
}

/** For a plot, where a year stands at its middle: the first of October 2024 is about 2024.25. */
export function yearAndFraction(day: CalendarDay): number {
  return parseInt(day, 10) + daysBetween(`${day.slice(0, 4)}-07-02`, day) / 368;
}
