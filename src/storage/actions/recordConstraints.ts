import type { RecordConstraints } from '@/models/herdRules';
import type { CalendarDay, CollectionName, HistoryName } from '@/models/types';

import type { ActionContext } from './action';
import { HISTORIES, HISTORY_NAMES } from '../format/collections';
import type { DamagedRow } from '../format/rows';

/** Damaged rows can't be read as records, but an id in their text still shows whom they belong to. */
export function isNamedByDamaged(
  damaged: readonly DamagedRow[],
  collection: CollectionName,
  id: string,
): boolean {
  return damaged.some(
    (row) => row.collection === collection && row.id !== id && row.json.includes(`"${id}"`),
  );
}

/** What the records of each of these animals demand of it, read with one query for each collection. */
export async function readConstraints(
  { read, damaged }: ActionContext,
  animalIds: readonly string[],
  isCounted: (record: { id: string }) => boolean = () => true,
): Promise<(animalId: string) => RecordConstraints> {
  async function datesIn<Name extends HistoryName>(name: Name) {
    const byAnimal = await read(name, animalIds);
    return (id: string) =>
      (byAnimal.get(id) ?? []).filter(isCounted).flatMap((record) => HISTORIES[name].dateOf(record) ?? []);
  }
  const finders: ((id: string) => CalendarDay[])[] = [];
  for (const name of HISTORY_NAMES) finders.push(await datesIn(name));
  const matings = await read('matings', animalIds);
  return (id) => {
    const dates = finders.flatMap((datesOf) => datesOf(id)).sort();
    const own = (matings.get(id) ?? []).filter(isCounted);
    return {
      earliestRecord: dates[0] ?? null,
      latestRecord: dates[dates.length - 1] ?? null,
      firstMating: own.flatMap(({ damId, date }) => (damId === id && date) || []).sort()[0] ?? null,
      isSexFixed: own.length > 0 || isNamedByDamaged(damaged, 'animals', id),
    };
  };
}
