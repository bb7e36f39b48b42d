import type { CalendarDay } from '@/models/types';

import type { Tables } from '../../repository';
import { rowOf, type Row } from '../rows';
import { parseJson } from '../schemas';

export type StoredObject = Record<string, unknown>;

/** Turns one format into the next. Once released it never changes, and so it uses no schema or default of today's. */
export interface Migration {
  /** Only for a database: a backup has no tables. */
  sql: readonly string[];
  /** `today` is the day of the upgrade, or the day that the backup was made. */
  upgradeRecords?(tables: Tables, today: CalendarDay): Promise<void>;
  upgradeSettings?(settings: StoredObject): StoredObject;
}

/** The records in these rows. Any other row is damaged, and stays as it is. */
export function objectsIn<Item extends { id: string }>(rows: readonly Row[]): Item[] {
  return rows.flatMap(({ id, json }) => {
    const record = parseJson(json) as Item | undefined;
    return record && record.id === id ? [record] : [];
  });
}

export function withFields(rows: readonly Row[], fields: StoredObject): Row[] {
  return objectsIn(rows).map((record) => rowOf({ ...record, ...fields }));
}
