import type { CalendarDay, ConditionEntry, FiberRecord, History } from '@/models/types';

/** Of two records from one day, the one saved later comes first. */
function newestFirst<Item>(records: readonly Item[], dayOf: (record: Item) => CalendarDay): Item[] {
  return [...records].reverse().sort((a, b) => Number(dayOf(a) < dayOf(b)) - Number(dayOf(a) > dayOf(b)));
}

export function conditionNewestFirst({ conditionEntries }: History): ConditionEntry[] {
  return newestFirst(conditionEntries, (entry) => entry.date);
}

export function fiberNewestFirst({ fiberRecords }: History): FiberRecord[] {
  return newestFirst(fiberRecords, (record) => record.shearDate);
}
