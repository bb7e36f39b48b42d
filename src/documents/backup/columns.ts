import { recordOf } from '@/models/recordOf';

/** Records as one list for each field, which is a third of the text to compress and to parse. */
export type Columns = Record<string, unknown[]>;

/** The records must all have the same fields. */
export function toColumns(records: readonly object[]): Columns {
  return recordOf(Object.keys(records[0] ?? {}), (field) =>
    records.map((record) => (record as Record<string, unknown>)[field]),
  );
}

export function fromColumns(columns: Columns): Record<string, unknown>[] {
  const records = (columns.id ?? []).map((): Record<string, unknown> => ({}));
  for (const [field, values] of Object.entries(columns)) {
    for (let i = 0; i < records.length; i++) records[i][field] = values[i];
  }
  return records;
}
