import type { CalendarDay, ConditionEntry, FiberRecord } from '@/models/types';

/**
 * Of two records from one day, the one saved later comes first. Those dated after today come last: a wrong
 * clock wrote them, and they must not pass for the latest.
 */
export function newestFirst<Item>(
  records: readonly Item[],
  dayOf: (record: Item) => CalendarDay,
  today: CalendarDay,
): Item[] {
  const sorted = [...records]
    .reverse()
    .sort((a, b) => Number(dayOf(a) < dayOf(b)) - Number(dayOf(a) > dayOf(b)));
  const future = sorted.filter((record) => dayOf(record) > today);
  return [...sorted.slice(future.length), ...future];
}

export function conditionNewestFirst(
  entries: readonly ConditionEntry[],
  today: CalendarDay,
): ConditionEntry[] {
  return newestFirst(entries, (entry) => entry.date, today);
}

export function fiberNewestFirst(records: readonly FiberRecord[], today: CalendarDay): FiberRecord[] {
  return newestFirst(records, (record) => record.shearDate, today);
}

export function latestMicron(records: readonly FiberRecord[], today: CalendarDay): number | null {
  return fiberNewestFirst(records, today).find((record) => record.micron !== null)?.micron ?? null;
}
