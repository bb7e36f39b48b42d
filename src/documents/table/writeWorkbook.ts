import { isExactBirth } from '@/models/birthDates';

import { provideCompressionStream } from './compressionStream';

/** A day is year-month-day. One that is only a year or a month stays text. */
export type ColumnType = 'text' | 'day' | 'number' | 'money' | 'percent';

export interface OutColumn<Item> {
  heading: string;
  type: ColumnType;
  valueOf(item: Item, index: number): string | number | null | undefined;
}

export interface OutSheet {
  name: string;
  columns: { heading: string; type: ColumnType; values: (string | number | null)[] }[];
}

const FORMATS: Record<ColumnType, string | undefined> = {
  // So that Excel leaves 007 and 11-3 alone when the cell is edited.
  text: '@',
  day: 'yyyy-mm-dd',
  number: undefined,
  money: '0.00',
  percent: '0.00%',
};
const MIN_WIDTH = 14;
/** Excel reads "_x0041_" as "A", and the library does not guard typed text against that. */
const NEEDS_ESCAPE = /_(?=x[\da-f]{4}_)/gi;

export function outSheet<Item>(name: string, items: readonly Item[], columns: OutColumn<Item>[]): OutSheet {
  return {
    name,
    columns: columns.map(({ heading, type, valueOf }) => ({
      heading,
      type,
      values: items.map((item, index) => valueOf(item, index) ?? null),
    })),
  };
}

function cellOf(value: string | number | null, type: ColumnType): string | number | Date | null {
  // The library reads a date as UTC.
  if (type === 'day' && typeof value === 'string' && isExactBirth(value)) return new Date(`${value}T00:00Z`);
  if (typeof value !== 'string') return value;
  return (
    value.replace(
      NEEDS_ESCAPE,
      (mark) => `_x${mark.charCodeAt(0).toString(16).padStart(4, '0').toUpperCase()}_`,
    ) || null
  );
}

export async function writeWorkbook(sheets: readonly OutSheet[]): Promise<Uint8Array> {
  const { writeXlsx } = await import('hucre');
  provideCompressionStream();
  return writeXlsx({
    sheets: sheets.map(({ name, columns }) => ({
      name,
      freezePane: { rows: 1, columns: 1 },
      columns: columns.map(({ heading, type }, position) => ({
        header: heading,
        key: String(position),
        width: Math.max(MIN_WIDTH, heading.length + 2),
        numFmt: FORMATS[type],
      })),
      data: columns[0].values.map(
        (_, index) =>
          ({ ...columns.map(({ values, type }) => cellOf(values[index], type)) }) as object as Record<
            string,
            string
          >,
      ),
    })),
  });
}
