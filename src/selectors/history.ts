import type { CalendarDay, FiberRecord } from '@/models/types';

/**
 * Of two records from one day, the one saved later comes first. Those dated after today come last: a wrong
 * clock wrote them, and they must not pass for the latest.
 */
function newestFirst<Item>(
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

export function datedNewestFirst<Item extends { date: CalendarDay }>(
  entries: readonly Item[],
  today: CalendarDay,
): Item[] {
  return newestFirst(entries, (entry) => entry.date, today);
}

export function fiberNewestFirst(records: readonly FiberRecord[], today: CalendarDay): FiberRecord[] {
  return newestFirst(records, (record) => record.shearDate, today);
}

export function latestMicron(records: readonly FiberRecord[], today: CalendarDay): number | null {
  let latest: FiberRecord | undefined;
  for (const record of records) {
    if (record.micron === null || record.shearDate > today) continue;
    if (!latest || record.shearDate >= latest.shearDate) latest = record;
  }
  return latest?.micron ?? null;
}
