// A hidden cell of an exported row says whose it is and what its derived cells held. An import can then tell an edit
// from a cell that is only old, and finds the animal whatever tag it wears by then.

import CRC32 from 'crc-32';

import type { Animal } from '@/models/types';

const SEPARATOR = '|';

export const DERIVED_FIELDS = ['category', 'reproStatus', 'bredDate', 'sireId', 'damId'] as const;
export type DerivedField = (typeof DERIVED_FIELDS)[number];

export interface Exported {
  earTag: string;
  animalId: string;
  /** For an animal, by `DERIVED_FIELDS`. For a fleece, its short id, its date and its measures. */
  values: readonly string[];
}

/** A checksum, which is enough to know a record again and holds nothing of it. */
export const shortId = (id: string): string => (CRC32.str(id) >>> 0).toString(36);

export function asExported(
  animal: Animal | undefined,
  values: readonly (string | number | null | undefined)[],
): string {
  return [animal?.earTag, animal?.id, ...values].join(SEPARATOR);
}

export function readExportedCell(cell: string): Exported | undefined {
  const [earTag, animalId, ...values] = cell.split(SEPARATOR);
  return animalId && values.length > 0 ? { earTag, animalId, values } : undefined;
}

export function isAsExported(exported: Exported | undefined, field: DerivedField, value: unknown): boolean {
  return exported !== undefined && exported.values[DERIVED_FIELDS.indexOf(field)] === value;
}
