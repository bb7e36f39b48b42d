import { Herd } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import type { CollectionName, Records, Settings } from '@/models/types';

import type { BookStatus, SafetyCopy, UndoReason } from './format/bookStatus';
import { COLLECTION_NAMES } from './format/collections';
import { rowOf, type DamagedRow } from './format/rows';
import type { Tables } from './repository';

export interface Edits<Item> {
  save?: readonly Item[];
  /** By id. */
  remove?: readonly string[];
}

/** What one user action writes. */
export type Change = { [Name in CollectionName]?: Edits<Records[Name]> } & {
  settings?: Settings;
  status?: Partial<BookStatus>;
  /** How many of the breeder's own changes this is. One unless given, or none if it only saves demo records. */
  countsAs?: number;
  /** Every stored record goes, and these damaged rows are stored along with the saved ones. */
  replacesAll?: { damaged: readonly DamagedRow[] };
  /** A safety copy is made first. */
  undoable?: UndoReason;
};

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
    if (change.replacesAll) {
      await tables[name].clear();
      await tables[name].save(change.replacesAll.damaged.filter(({ collection }) => collection === name));
    }
    await tables[name].remove(change[name]?.remove ?? []);
    await tables[name].save(change[name]?.save?.map(rowOf) ?? []);
  }
}

export function herdAfter(herd: Herd, { animals: { save = [], remove = [] } = {} }: Change): Herd {
  return save.length + remove.length > 0 ? herd.changed(save, remove) : herd;
}

function isBreedersOwn(change: Change): boolean {
  const isOwn = ({ save = [], remove = [] }: Edits<{ isDemo: boolean }> = {}) =>
    remove.length > 0 || save.some((record) => !record.isDemo);
  return change.settings !== undefined || COLLECTION_NAMES.some((name) => isOwn(change[name]));
}

/** `newCopy` is the safety copy that was made for this change. */
export function statusAfter(
  before: BookStatus,
  change: Change,
  now: string,
  newCopy?: SafetyCopy,
): BookStatus {
  const count = change.countsAs ?? Number(isBreedersOwn(change));
  const { unsaved, safetyCopy } = before;
  return {
    pendingSettings: change.settings ?? before.pendingSettings,
    unsaved:
      count === 0
        ? unsaved
        : {
            changes: unsaved.changes + count,
            lastAt: now,
            remindFrom: unsaved.remindFrom ?? { at: now, changes: 0 },
          },
    safetyCopy: newCopy ?? (safetyCopy && { ...safetyCopy, laterChanges: safetyCopy.laterChanges + count }),
    ...change.status,
  };
}
