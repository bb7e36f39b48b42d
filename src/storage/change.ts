import { inParts } from '@/models/groups';
import { Herd } from '@/models/herd';
import { NONSTOP } from '@/models/pace';
import { recordOf } from '@/models/recordOf';
import type { CollectionName, Records, Settings } from '@/models/types';

import type { Backup } from './backup/backup';
import type { BookStatus, SafetyCopy } from './format/bookStatus';
import { COLLECTION_NAMES, type AnyRecord } from './format/collections';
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
  addsToUnsaved?: number;
  /** A safety copy is made, every stored record goes, and these damaged rows are stored along with the saved ones. */
  replacesAll?: {
    damaged: readonly DamagedRow[];
    /** The book as it was read under that status, which spares reading it again for the copy. */
    present?: { book: Backup; status: BookStatus };
  };
  /** Null drops the one that is stored. A part after the first is stored beside the earlier ones. */
  storedUndo?: { undo: Undo; part: number } | null;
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

const ROWS_PER_WRITE = 1000;

export async function writeRecords(tables: Tables, change: Change, pace = NONSTOP): Promise<void> {
  const total = COLLECTION_NAMES.reduce((sum, name) => sum + (change[name]?.save?.length ?? 0), 0);
  let written = 0;
  for (const name of COLLECTION_NAMES) {
    if (change.replacesAll) {
      await pace();
      await tables[name].clear();
      await tables[name].save(change.replacesAll.damaged.filter(({ collection }) => collection === name));
    }
    await tables[name].remove(change[name]?.remove ?? []);
    for (const part of inParts<AnyRecord>(change[name]?.save ?? [], ROWS_PER_WRITE)) {
      await pace(written / total);
      await tables[name].save(part.map(rowOf));
      written += part.length;
    }
  }
  await pace(1);
  if (change.storedUndo !== undefined) await writeUndoRow(tables, change.storedUndo);
  await pace();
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
  const { addsToUnsaved = 0 } = change;
  const changes = Math.max(0, before.unsaved.changes + addsToUnsaved);
  const from = before.unsaved.remindFrom ?? { at: now, changes: 0 };
  // An undo can take the count below the one at which the reminder was put off.
  const remindFrom = changes > 0 ? { ...from, changes: Math.min(from.changes, changes) } : null;
  return {
    ...before,
    pendingSettings: change.settings ?? before.pendingSettings,
    unsaved: addsToUnsaved === 0 ? before.unsaved : { changes, lastAt: now, remindFrom },
    ...change.status,
    ...(newCopy && { safetyCopy: newCopy }),
  };
}
