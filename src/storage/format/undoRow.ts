import * as v from 'valibot';

import { recordOf } from '@/models/recordOf';
import type { Tables } from '@/storage/repository';
import type { Undo } from '@/storage/undo/inverse';

import { COLLECTION_NAMES, COLLECTIONS } from './collections';
import { conform, parseJson } from './schemas';

/** Beside the book's status and not in it, since it can be large and is seldom read. */
const ROW_ID = 'undo';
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

export async function readUndoRow({ bookStatus }: Tables): Promise<Undo | undefined> {
  const [row] = await bookStatus.get([ROW_ID]);
  return row && (conform(SCHEMA, parseJson(row.json)) as Undo | undefined);
}

export function writeUndoRow({ bookStatus }: Tables, undo: Undo | null): Promise<void> {
  return undo ? bookStatus.save([{ id: ROW_ID, json: JSON.stringify(undo) }]) : bookStatus.remove([ROW_ID]);
}
