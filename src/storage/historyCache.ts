import { addTo } from '@/models/groups';
import { recordOf } from '@/models/recordOf';
import type { ByAnimal, HistoryName, Records } from '@/models/types';

import type { Change, Edits } from './change';
import { HISTORY_NAMES, linkedId, linksOf } from './format/collections';

/** What has been read of one collection. Start-up reads none of it. */
export interface Cached<Item> {
  byAnimal: ByAnimal<Item>;
  /** Otherwise an animal without an entry has not been read. */
  isWhole: boolean;
}

export type HistoryCache = { [Name in HistoryName]: Cached<Records[Name]> };

export const NOTHING_CACHED: HistoryCache = recordOf(HISTORY_NAMES, () => ({
  byAnimal: new Map(),
  isWhole: false,
}));

const NONE: readonly never[] = [];

/** Undefined if the animal's records have not been read. */
export function cachedRecords<Item>(
  { byAnimal, isWhole }: Cached<Item>,
  animalId: string,
): readonly Item[] | undefined {
  return byAnimal.get(animalId) ?? (isWhole ? NONE : undefined);
}

export function groupByAnimal<Item extends object>(
  name: HistoryName,
  records: readonly Item[],
  groups = new Map<string, Item[]>(),
): Map<string, Item[]> {
  const links = linksOf(name);
  for (const record of records) {
    for (let i = 0; i < links.length; i++) {
      const animalId = linkedId(record, links[i][0]);
      if (animalId !== null) addTo(groups, animalId, record);
    }
  }
  return groups;
}

/** With the records that were read for these animals. */
export function afterReading<Item extends object>(
  name: HistoryName,
  cached: Cached<Item>,
  records: readonly Item[],
  animalIds: readonly string[],
): Cached<Item> {
  const groups = groupByAnimal(name, records);
  const byAnimal = new Map(cached.byAnimal);
  for (const id of animalIds) byAnimal.set(id, groups.get(id) ?? NONE);
  return { byAnimal, isWhole: false };
}

/** At most one pass over what is cached, however many records change. A list that no edit touches stays the same object. */
export function afterEdits<Item extends { id: string }>(
  name: HistoryName,
  cached: Cached<Item>,
  { save = [], remove = [] }: Edits<Item> = {},
): Cached<Item> {
  if (save.length + remove.length === 0) return cached;
  const edited = new Set([...remove, ...save.map((record) => record.id)]);
  const isEdited = (record: Item) => edited.has(record.id);
  const saved = groupByAnimal(name, save);
  const byAnimal = new Map(cached.byAnimal);
  if (cached.isWhole)
    saved.forEach((records, animalId) => byAnimal.has(animalId) || byAnimal.set(animalId, records));
  // A record keeps its owner, so saving a fleece need not look through ten years of others.
  const mayBeAnywhere = remove.length > 0 || linksOf(name).length > 1;
  (mayBeAnywhere ? cached.byAnimal : saved).forEach((_, animalId) => {
    const records = cached.byAnimal.get(animalId);
    const own = saved.get(animalId);
    if (!records || (!own && !records.some(isEdited))) return;
    const byId = new Map(records.map((record) => [record.id, isEdited(record) ? undefined : record]));
    for (const record of own ?? NONE) byId.set(record.id, record);
    byAnimal.set(
      animalId,
      [...byId.values()].filter((record) => record !== undefined),
    );
  });
  return { byAnimal, isWhole: cached.isWhole };
}

export function cacheAfter(cache: HistoryCache, change: Change): HistoryCache {
  return recordOf(HISTORY_NAMES, (name) =>
    afterEdits<Records[HistoryName]>(name, cache[name], change[name]),
  ) as HistoryCache;
}
