import type { CollectionName, Records } from '@/models/types';

import { COLLECTIONS } from './collections';
import { quickConform } from './quickConform';
import { parseJson } from './schemas';

/** A record as it is stored. */
export interface Row {
  id: string;
  json: string;
}

/** A row that does not fit its schema. It stays in storage as it is. */
export interface DamagedRow extends Row {
  collection: CollectionName;
}

export function rowOf(record: { id: string }): Row {
  return { id: record.id, json: JSON.stringify(record) };
}

/** `unnamed` is how many numbers earlier pages may have given to rows with no id. */
export function readRows<Name extends CollectionName>(
  collection: Name,
  rows: readonly Row[],
  unnamed = 0,
): { records: Records[Name][]; damaged: DamagedRow[] } {
  const conformed = quickConform(COLLECTIONS[collection].schema);
  const records: Records[Name][] = [];
  const damaged: DamagedRow[] = [];
  for (let i = 0; i < rows.length; i++) {
    const { id, json } = rows[i];
    const record = conformed(parseJson(json));
    if (record?.id === id) records.push(record);
    // A zeroed sector gives rows of nulls, whatever the table's constraints say.
    else damaged.push({ collection, id: String(id ?? `unnamed-${++unnamed}`), json: String(json) });
  }
  return { records, damaged };
}
