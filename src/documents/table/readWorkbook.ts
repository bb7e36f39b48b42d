import { unzipSync } from 'fflate';
import type { CellValue, Sheet as WorkbookSheet } from 'hucre';

import type { Refusal } from '@/models/importIssues';

import {
  bestHeader,
  columnLetters,
  HEADER_WITHIN_ROWS,
  isFilled,
  MAX_COLUMNS,
  MAX_ROWS,
  plainText,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
  type HeaderScore,
  type Sheet,
  type SheetRow,
} from './sheet';

const MAX_UNPACKED_MEGABYTES = 50;
/** Rows that are only formatted count too, so reading goes well past the limit on filled ones. */
const ROWS_READ = 12_000;
/** This many empty rows at the end of those show that the table has ended. */
const CLOSING_GAP = 1000;

/** From the zip's list of entries, without unpacking any. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => (total += originalSize) < 0 });
  return total;
}

function textOf(value: CellValue, numberFormat: () => string | undefined): string {
  if (typeof value === 'string') return /[^ -~]/.test(value) ? plainText(value) : value;
  if (!(value instanceof Date)) return String(value ?? '');
  // The library gives UTC midnight. Excel stores a typed "03/2021" as its first day, and shows no day.
  const day = value.toJSON()?.slice(0, 10) ?? '#';
  return day.endsWith('-01') && /^[^d]*y[^d]*$/i.test(numberFormat() ?? '') ? day.slice(0, 7) : day;
}

/** A sire written once beside several rows is the sire of each. */
function fillMergedDown({ rows, merges = [] }: WorkbookSheet, below: number): void {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if (startRow <= below || startCol !== endCol) continue;
    for (let row = startRow + 1; row <= endRow && row < rows.length; row++)
      rows[row][startCol] = rows[startRow][startCol];
  }
}

function toSheet(
  source: WorkbookSheet,
  scoreOf: HeaderScore,
  show: (value: CellValue, format: string) => string,
): Sheet {
  const formatAt = (index: number, position: number) =>
    source.cells?.get(`${index},${position}`)?.style?.numFmt;
  const cellsOf = (values: CellValue[], index: number) =>
    values.map((value, position) => textOf(value, () => formatAt(index, position)));
  const top = source.rows.slice(0, HEADER_WITHIN_ROWS).map(cellsOf);
  const header = bestHeader(top, scoreOf).index;
  fillMergedDown(source, header);

  const rows: SheetRow[] = [];
  for (let index = header + 1; index < source.rows.length && rows.length <= MAX_ROWS; index++) {
    const cells = cellsOf(source.rows[index], index);
    if (cells.some(isFilled)) rows.push({ rowNumber: index + 1, cells });
  }
  const headings = top[header] ?? [];
  const mayGoOn =
    source.rows.length >= ROWS_READ && rows.some((row) => row.rowNumber > source.rows.length - CLOSING_GAP);
  const isWide = [headings, ...rows.map((row) => row.cells)].some((cells) => cells[MAX_COLUMNS]);

  return {
    name: source.name,
    headings: headings.slice(0, MAX_COLUMNS),
    rows,
    delimiter: null,
    typedCell({ rowNumber }, position) {
      const value = source.rows[rowNumber - 1][position];
      if (typeof value !== 'number' && !(value instanceof Date)) return undefined;
      const format = formatAt(rowNumber - 1, position) ?? 'General';
      const shown = /^(General|@)$/i.test(format) ? textOf(value, () => format) : show(value, format);
      return { shown, number: typeof value === 'number' ? value : null };
    },
    refusal: isWide ? TOO_MANY_COLUMNS : rows.length > MAX_ROWS || mayGoOn ? TOO_MANY_ROWS : undefined,
  };
}

export async function readWorkbook(bytes: Uint8Array, scoreOf: HeaderScore): Promise<Sheet[] | Refusal> {
  // Loaded only now, since it is as large as the rest of the app.
  const { readXlsx, formatValue } = await import('hucre');
  try {
    if (unpackedSize(bytes) > MAX_UNPACKED_MEGABYTES * 2 ** 20) {
      return { code: 'tooLargeUnpacked', megabytes: MAX_UNPACKED_MEGABYTES };
    }
    const range = `A1:${columnLetters(MAX_COLUMNS)}1048576`;
    const { sheets } = await readXlsx(bytes, { readStyles: true, maxRows: ROWS_READ, range });
    return sheets
      .filter(({ hidden, veryHidden }) => !hidden && !veryHidden)
      .map((sheet) => toSheet(sheet, scoreOf, formatValue));
  } catch {
    return { code: 'damagedWorkbook' };
  }
}
