import * as v from 'valibot';

import { recordOf } from '@/models/recordOf';
import type { Tables } from '@/storage/repository';
import type { Undo } from '@/storage/undo/inverse';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import { conform, parseJson } from './schemas';

/** Beside the book's status and not in it, since it can be large and is seldom read. Each sheet of an import has a row. */
const rowIdOf = (part: number) => (part === 0 ? 'undo' : `undo ${part}`);
const SCHEMA = v.object({
  steps: v.object(
    recordOf(COLLECTION_NAMES, (name) => {
      const record = v.nullable<v.GenericSchema>(COLLECTIONS[name].schema);
      return v.array(v.object({ before: record, after: record }));
    }),
  ),
  neighbors: v.array(v.string()),
  counted: v.number(),
  lastBackupAt: v.nullable(v.string()),
});

/** Undefined if any part is missing or damaged. */
export async function readUndoRows({ bookStatus }: Tables, parts: number): Promise<Undo[] | undefined> {
  const undos: Undo[] = [];
  for (let part = 0; part < parts; part++) {
    const [row] = await bookStatus.get([rowIdOf(part)]);
    const undo = row && (conform(SCHEMA, parseJson(row.json)) as Undo | undefined);
    if (!undo) return undefined;
    undos.push(undo);
  }
  return undos;
}

/** The status goes with the earlier rows, and the same transaction writes it again. */
export async function writeUndoRow(
  { bookStatus }: Tables,
  stored: { undo: Undo; part: number } | null,
): Promise<void> {
  if (!stored?.part) await bookStatus.clear();
  if (stored) await bookStatus.save([{ id: rowIdOf(stored.part), json: JSON.stringify(stored.undo) }]);
}
