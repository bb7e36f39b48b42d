import type { CellStyle } from 'hucre';

import { isExactBirth } from '@/models/birthDates';

import { provideCompressionStream } from './compressionStream';

/** A day is year-month-day. One that is only a year or a month stays text. */
export type ColumnType = 'text' | 'hidden' | 'prose' | 'day' | 'number' | 'money' | 'percent';

export interface OutColumn<Item> {
  heading: string;
  type: ColumnType;
  valueOf(item: Item, index: number): string | number | null | undefined;
}

export interface OutSheet {
  name: string;
  columns: { heading: string; type: ColumnType; values: (string | number | null)[] }[];
}

const STYLES: Record<ColumnType, CellStyle | undefined> = {
  // So that Excel leaves 007 and 11-3 alone when the cell is edited.
  text: { numFmt: '@' },
  hidden: { numFmt: '@' },
  prose: { numFmt: '@', alignment: { wrapText: true } },
  day: { numFmt: 'yyyy-mm-dd' },
  number: undefined,
  money: { numFmt: '0.00' },
  percent: { numFmt: '0.00%' },
};
const HEADING: CellStyle = { font: { name: 'Calibri', size: 11, bold: true } };
const WIDTH = { min: 14, max: 50 };
/** XML can't hold these two characters or half of a pair, and Excel reads "_x0041_" as "A". The library guards against neither. */
const NEEDS_ESCAPE =
  /_(?=x[\da-f]{4})|[\ufffe\uffff]|[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/gi;

export function textColumn<Item>(heading: string, valueOf: OutColumn<Item>['valueOf']): OutColumn<Item> {
  return { heading, type: 'text', valueOf };
}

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

function widthOf({ heading, values }: OutSheet['columns'][number]): number {
  let longest = heading.length;
  for (const value of values) if (typeof value === 'string' && value.length > longest) longest = value.length;
  return Math.min(WIDTH.max, Math.max(WIDTH.min, longest + 3));
}

export async function writeWorkbook(sheets: readonly OutSheet[]): Promise<Uint8Array> {
  const { writeXlsx } = await import('hucre');
  provideCompressionStream();
  return writeXlsx({
    sheets: sheets.map(({ name, columns }) => ({
      name,
      freezePane: { rows: 1, columns: 1 },
      columns: columns.map((column) => ({
        width: widthOf(column),
        hidden: column.type === 'hidden',
        style: STYLES[column.type],
      })),
      rows: [
        columns.map(({ heading }) => heading),
        ...columns[0].values.map((_, index) =>
          columns.map(({ values, type }) => cellOf(values[index], type)),
        ),
      ],
      cells: new Map(columns.map((_, position) => [`0,${position}`, { style: HEADING }])),
    })),
  });
}
