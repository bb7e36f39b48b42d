import { daysBetween } from '@/models/dates';
import { unfitnessOf } from '@/models/fitness';
import type { Herd } from '@/models/herd';
import type { Animal, CalendarDay, PlannedSire } from '@/models/types';

/** After this a pair is last season's, whatever matings were entered. */
const HOLDS_FOR_DAYS = 240;

export function isCurrent({ plannedDate }: PlannedSire, today: CalendarDay): boolean {
  return plannedDate <= today && daysBetween(plannedDate, today) <= HOLDS_FOR_DAYS;
}

/** Her own place in this season's plan, among the records that name her. */
export function planOfDam(
  damId: string,
  records: readonly PlannedSire[] | undefined,
  today: CalendarDay,
): PlannedSire | undefined {
  return records?.find((plan) => plan.damId === damId && isCurrent(plan, today));
}

/** That sire, unless an edit or his leaving has made him one that no plan would give her. */
export function suitableSire(
  dam: Animal,
  sireId: string | null,
  herd: Herd,
  today: CalendarDay,
): Animal | undefined {
  const sire = herd.get(sireId);
  const isMatch = sire?.sex === 'M' && sire.breed === dam.breed && sire.isDemo === dam.isDemo;
  return isMatch && unfitnessOf(sire, today) === null ? sire : undefined;
}
