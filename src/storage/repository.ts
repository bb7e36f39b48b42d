import { recordOf } from '@/models/recordOf';
import type { CalendarDay, CollectionName, HistoryName, RecordCounts } from '@/models/types';

import { COLLECTION_NAMES, HISTORIES, linksOf } from './format/collections';
import type { Row } from './format/rows';

export type TableName = CollectionName | 'bookStatus';
export const TABLE_NAMES: readonly TableName[] = [...COLLECTION_NAMES, 'bookStatus'];

export interface Table {
  /** Every row, or those that name one of these animals, in the order first saved. */
  list(animalIds?: readonly string[]): Promise<Row[]>;
  /** The next rows in the order first saved, with the place to go on from. Begin at 0. */
  listAfter(place: number, count: number): Promise<{ rows: Row[]; place: number }>;
  /** The rows with a day in that field from the first to the last, in the order first saved. */
  listBetween(field: string, first: CalendarDay, last: CalendarDay): Promise<Row[]>;
  /** The rows that name no owner, which only damage causes. */
  listOwnerless(): Promise<Row[]>;
  /** The distinct texts in that field, the last saved first. */
  listValues(field: string): Promise<string[]>;
  /** Those of these rows that exist. */
  get(ids: readonly string[]): Promise<Row[]>;
  count(): Promise<number>;
  /** No fewer than it has, without going through them. */
  countAtMost(): Promise<number>;
  save(rows: readonly Row[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}

export type Tables = Record<TableName, Table>;

export interface Repository extends Tables {
  /** Keeps all of the work's writes or, if it throws, none. Within another transaction it joins that one. */
  transaction(work: () => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** The fields by which a table's rows name animals, the owner first. */
export function linkFieldsOf(name: TableName): string[] {
  return name in HISTORIES ? linksOf(name as HistoryName).map(([field]) => field) : [];
}

export async function countRecords(
  tables: Tables,
  how: 'count' | 'countAtMost' = 'count',
): Promise<RecordCounts> {
  const counts = await Promise.all(COLLECTION_NAMES.map((name) => tables[name][how]()));
  return recordOf(COLLECTION_NAMES, (name) => counts[COLLECTION_NAMES.indexOf(name)]);
}
