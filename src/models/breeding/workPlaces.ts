// Where a dam stands in the Breeding list.
import { isOnFarm } from '@/models/animalRules';
import { dayNumber } from '@/models/dates';

import {
  CHECK_AFTER_DAYS,
  dayOfResult,
  GESTATION_DAYS,
  SEASON_GAP_DAYS,
  USUAL_GESTATION,
  type Days,
} from './calendar';
import { isConfirmed, type DamHistory } from './damHistory';
import type { Span } from './spans';

export const WORK_PARTS = ['toMate', 'toCheck', 'due'] as const;
export type WorkPart = (typeof WORK_PARTS)[number];

/** Many breeders never check, so from then on an unchecked mating is due. */
const UNCHECKED_DUE_FROM_DAYS = 280;
const REST_AFTER_BIRTH_DAYS = 15;

export interface WorkPlace {
  part: WorkPart;
  /** The mating to check, or the one that is due. */
  span?: Span;
  /** The day on which her next step can be taken. */
  readyOn: number;
}

export function dueDaysOf({ mating, first, last }: Span): Days | null {
  return mating.date ? { first: first + GESTATION_DAYS, last: last + GESTATION_DAYS } : null;
}

/** Negative once overdue, 0 within a range, and Infinity with no date. */
export function daysUntilDue(span: Span, today: number): number {
  const due = dueDaysOf(span);
  return due ? Math.min(Math.max(due.first, today), due.last) - today : Infinity;
}

export const isLongOverdue = ({ last }: Span, today: number): boolean => today - last > USUAL_GESTATION.max;

export function isMatedThisSeason({ open, today }: DamHistory): boolean {
  return open.some(({ last }) => dayNumber(today) - last < SEASON_GAP_DAYS);
}

function placeOf(span: Span, today: number): WorkPlace {
  const { mating, first, last } = span;
  if (isConfirmed(span) || today - first >= UNCHECKED_DUE_FROM_DAYS)
    return { part: 'due', span, readyOn: mating.date ? first + USUAL_GESTATION.min : first };
  const since = mating.result === 'unchecked' ? first : Math.min(dayOfResult(mating), last);
  return { part: 'toCheck', span, readyOn: mating.date ? since + CHECK_AFTER_DAYS : first };
}

/** At most one in each part, the most pressing first. None if she is not a breeding female of the farm. */
export function placesOf({ dam, reproStatus, awaited, births, today }: DamHistory): WorkPlace[] {
  if (!isOnFarm(dam) || reproStatus === 'NotApplicable') return [];
  const day = dayNumber(today);
  if (awaited.length === 0) {
    const birth = births.filter(({ isRough }) => !isRough).pop();
    return [{ part: 'toMate', readyOn: Math.max(day, (birth?.first ?? 0) + REST_AFTER_BIRTH_DAYS) }];
  }
  const urgency = ({ span, readyOn }: WorkPlace) => (isLongOverdue(span!, day) ? 2 : Number(readyOn > day));
  return awaited
    .map((span) => placeOf(span, day))
    .sort((a, b) => urgency(a) - urgency(b) || a.span!.last - b.span!.last)
    .filter((place, index, places) => places.findIndex(({ part }) => part === place.part) === index);
}
