import { compareText } from '@/models/text';
import type { Animal, ByAnimal, CalendarDay, FiberRecord } from '@/models/types';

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

export interface OffspringFiber {
  count: number;
  /** How many have a micron in their first fiber record. */
  measured: number;
  meanMicron: number;
}

/** First shearings, because fiber coarsens with age. */
export function offspringFiber(offspring: readonly Animal[], records: ByAnimal<FiberRecord>): OffspringFiber {
  const microns = offspring.flatMap(({ id }) => {
    const [first] = [...(records.get(id) ?? [])].sort((a, b) => compareText(a.shearDate, b.shearDate));
    return first?.micron ?? [];
  });
  const meanMicron = microns.reduce((sum, micron) => sum + micron, 0) / (microns.length || 1);
  return { count: offspring.length, measured: microns.length, meanMicron };
}
