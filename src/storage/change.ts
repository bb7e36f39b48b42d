import { Herd } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import type { CollectionName, Records, Settings } from '@/models/types';

import { COLLECTION_NAMES } from './format/collections';
import { rowOf } from './format/rows';
import type { Tables } from './repository';

export interface Edits<Item> {
  save?: readonly Item[];
  /** By id. */
  remove?: readonly string[];
}

/** What one user action writes. */
export type Change = { [Name in CollectionName]?: Edits<Records[Name]> } & { settings?: Settings };

function mergeEdits(
  first: Edits<{ id: string }> = {},
  second: Edits<{ id: string }> = {},
): Edits<{ id: string }> {
  const saved = new Map([...(first.save ?? []), ...(second.save ?? [])].map((record) => [record.id, record]));
  for (const id of second.remove ?? []) saved.delete(id);
  const removed = [...(first.remove ?? []), ...(second.remove ?? [])].filter((id) => !saved.has(id));
  return { save: [...saved.values()], remove: removed };
}

/** The change that does the first and then the second. */
export function mergeChanges(first: Change, second: Change): Change {
  const inBoth = COLLECTION_NAMES.filter((name) => first[name] && second[name]);
  return {
    ...first,
    ...second,
    ...(recordOf(inBoth, (name) => mergeEdits(first[name], second[name])) as Change),
  };
}

export async function writeRecords(tables: Tables, change: Change): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    await tables[name].remove(change[name]?.remove ?? []);
    await tables[name].save(change[name]?.save?.map(rowOf) ?? []);
  }
}

export function herdAfter(herd: Herd, { animals: { save = [], remove = [] } = {} }: Change): Herd {
  return save.length + remove.length > 0 ? herd.changed(save, remove) : herd;
}
