import { Herd } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import type { CollectionName, Records, Settings } from '@/models/types';

import type { BookStatus, SafetyCopy } from './format/bookStatus';
import { COLLECTION_NAMES } from './format/collections';
import { rowOf, type DamagedRow } from './format/rows';
import { writeUndoRow } from './format/undoRow';
import type { Tables } from './repository';
import type { Undo } from './undo/inverse';

export interface Edits<Item> {
  save?: readonly Item[];
  /** By id. */
  remove?: readonly string[];
}

/** What one user action writes. */
export type Change = { [Name in CollectionName]?: Edits<Records[Name]> } & {
  settings?: Settings;
  status?: Partial<BookStatus>;
  /** What it adds to the changes that no backup holds. Unless given, one for each of her own animals that it touches. */
  countsAs?: number;
  /** A safety copy is made, every stored record goes, and these damaged rows are stored along with the saved ones. */
  replacesAll?: { damaged: readonly DamagedRow[] };
  /** Null drops the one that is stored. */
  storedUndo?: Undo | null;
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
    status: { ...first.status, ...second.status },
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
  if (change.storedUndo !== undefined) await writeUndoRow(tables, change.storedUndo);
}

export function herdAfter(herd: Herd, { animals: { save = [], remove = [] } = {} }: Change): Herd {
  return save.length + remove.length > 0 ? herd.changed(save, remove) : herd;
}

/** `newCopy` is the safety copy that was made for this change. */
export function statusAfter(
  before: BookStatus,
  change: Change,
  now: string,
  newCopy?: SafetyCopy,
): BookStatus {
  const { countsAs = 0 } = change;
  const changes = Math.max(0, before.unsaved.changes + countsAs);
  const from = before.unsaved.remindFrom ?? { at: now, changes: 0 };
  // An undo can take the count below the one at which the reminder was put off.
  const remindFrom = changes > 0 ? { ...from, changes: Math.min(from.changes, changes) } : null;
  return {
    ...before,
    pendingSettings: change.settings ?? before.pendingSettings,
    unsaved: countsAs === 0 ? before.unsaved : { changes, lastAt: now, remindFrom },
    ...change.status,
    ...(newCopy && { safetyCopy: newCopy }),
  };
}
