import * as v from 'valibot';

import type { Settings } from '@/models/types';

import type { Tables } from '../repository';
import { conform, parseJson, SETTINGS_SCHEMA } from './schemas';

/** What the book keeps about itself, in the same transactions as its records. */
export interface BookStatus {
  /** Settings that a transaction has saved but their own store does not hold yet. */
  pendingSettings: Settings | null;
}

export const NEW_BOOK_STATUS: BookStatus = { pendingSettings: null };

const ROW_ID = 'status';

const SCHEMA: v.GenericSchema<unknown, BookStatus> = v.object({
  pendingSettings: v.nullable(SETTINGS_SCHEMA),
});

export async function readBookStatus({ bookStatus }: Tables): Promise<BookStatus> {
  const row = await bookStatus.get(ROW_ID);
  return (row && conform(SCHEMA, parseJson(row.json))) ?? NEW_BOOK_STATUS;
}

export function writeBookStatus({ bookStatus }: Tables, status: BookStatus): Promise<void> {
  return bookStatus.save([{ id: ROW_ID, json: JSON.stringify(status) }]);
}
