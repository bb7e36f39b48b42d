import type { Tables } from '../../repository';
import type { Row } from '../rows';
import { parseJson } from '../schemas';

export type StoredObject = Record<string, unknown>;

/** Turns one format into the next. Once released it never changes, and so it uses no schema or default of today's. */
export interface Migration {
  /** Only for a database: a backup has no tables. */
  sql: readonly string[];
  upgradeRecords?(tables: Tables): Promise<void>;
  upgradeSettings?(settings: StoredObject): StoredObject;
}

/** Adds fields to the rows that hold an object. Any other row is damaged, and stays as it is. */
export function withFields(rows: readonly Row[], fields: StoredObject): Row[] {
  return rows.flatMap(({ id, json }) => {
    const record = parseJson(json);
    return record && typeof record === 'object' ? { id, json: JSON.stringify({ ...record, ...fields }) } : [];
  });
}
