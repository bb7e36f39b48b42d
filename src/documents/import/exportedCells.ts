// An exported row says what its derived cells held, so that an import can tell an edit from a cell that is only old.

const SEPARATOR = '|';

export const DERIVED_FIELDS = ['category', 'reproStatus', 'bredDate', 'sireId', 'damId'] as const;
export type DerivedField = (typeof DERIVED_FIELDS)[number];

/** It starts with the tag, so that it says nothing in a row that was copied for another animal. */
export function asExported(
  earTag: string | undefined,
  values: readonly (string | number | null | undefined)[],
): string {
  return [earTag, ...values].join(SEPARATOR);
}

export function exportedValues(cell: string, earTag: string): string[] | undefined {
  const [tag, ...values] = cell.split(SEPARATOR);
  return tag === earTag && values.length > 0 ? values : undefined;
}

export function isAsExported(
  exported: readonly string[] | undefined,
  field: DerivedField,
  value: unknown,
): boolean {
  return exported !== undefined && exported[DERIVED_FIELDS.indexOf(field)] === value;
}
