// Records as one list for each field. Packing takes time for every byte, so little is said twice.
import { fromHex, toHex } from '@exodus/bytes/hex.js';

import { recordOf } from '@/models/recordOf';

/** Every value in turn or, where few differ, those few and which of them each record has. One value needs no picks. */
export type StoredColumn = unknown[] | { values: unknown[]; picks?: number[] };
export type Columns = Record<string, StoredColumn>;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export function toColumn(all: unknown[]): StoredColumn {
  const places = new Map<unknown, number>();
  const picks = Array<number>(all.length);
  for (let i = 0; i < all.length; i++) {
    let place = places.get(all[i]);
    if (place === undefined) places.set(all[i], (place = places.size));
    picks[i] = place;
  }
  if (places.size > all.length / 2) return all;
  return { values: [...places.keys()], picks: places.size > 1 ? picks : undefined };
}

export function fromColumns(columns: Columns, count: number): Record<string, unknown>[] {
  // Copies of one object share its layout, and take less memory than objects that grow field by field.
  const blank = recordOf(Object.keys(columns), () => null);
  const records = Array.from({ length: count }, (): Record<string, unknown> => ({ ...blank }));
  for (const [field, column] of Object.entries(columns)) {
    if (Array.isArray(column)) {
      for (let i = 0; i < count; i++) records[i][field] = column[i];
    } else {
      const { values, picks } = column;
      for (let i = 0; i < count; i++) records[i][field] = values[picks ? picks[i] : 0];
    }
  }
  return records;
}

/** Random ids don't compress, but as UUIDs they fit in 16 bytes each. Undefined if any is something else. */
export function idsAsBytes(ids: readonly string[]): Uint8Array | undefined {
  return ids.every((id) => UUID.test(id)) ? fromHex(ids.join('').replaceAll('-', '')) : undefined;
}

export function idsFromBytes(bytes: Uint8Array): string[] {
  return toHex(bytes)
    .replace(/(.{8})(.{4})(.{4})(.{4})(.{12})/g, ' $1-$2-$3-$4-$5')
    .slice(1)
    .split(' ');
}
