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
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
  type HeaderScore,
  type Sheet,
  type SheetRow,
} from './sheet';
import { cellReader, type CellReader } from './workbookCells';

const MAX_UNPACKED_MEGABYTES = 50;
/** Rows that are only formatted count too, so reading goes well past the limit on filled ones. */
const ROWS_READ = 12_000;
/** This many empty rows at the end of those show that the table has ended. */
const CLOSING_GAP = 1000;

/** No table packs this well. One cell of millions of quotes does, and exhausts the library's memory. */
const MAX_PACKING = { from: 2 ** 20, ratio: 200 };

/** From the zip's list of entries, without unpacking any. */
function checkSizes(bytes: Uint8Array): Refusal | undefined {
  let total = 0;
  let isRepetitive = false;
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      total += originalSize;
      isRepetitive ||=
        /sharedStrings|worksheets/.test(name) &&
        originalSize > Math.max(MAX_PACKING.from, size * MAX_PACKING.ratio);
      return false;
    },
  });
  if (total > MAX_UNPACKED_MEGABYTES * 2 ** 20)
    return { code: 'tooLargeUnpacked', megabytes: MAX_UNPACKED_MEGABYTES };
  return isRepetitive ? { code: 'notATable' } : undefined;
}

/** A sire written once beside several rows is the sire of each. */
function fillMergedDown({ rows, cells, merges = [] }: WorkbookSheet, below: number): void {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if (startRow <= below || startCol !== endCol) continue;
    const styled = cells?.get(`${startRow},${startCol}`);
    for (let row = startRow + 1; row <= endRow && row < rows.length; row++) {
      rows[row][startCol] = rows[startRow][startCol];
      if (styled) cells!.set(`${row},${startCol}`, styled);
    }
  }
}

function toSheet(source: WorkbookSheet, scoreOf: HeaderScore, { text, typed }: CellReader): Sheet {
  const cellsOf = (values: CellValue[], index: number) =>
    values.map((value, position) => text(value, index, position));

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
    typedCell: ({ rowNumber }, position) =>
      typed(source.rows[rowNumber - 1][position], rowNumber - 1, position),
    refusal: isWide ? TOO_MANY_COLUMNS : rows.length > MAX_ROWS || mayGoOn ? TOO_MANY_ROWS : undefined,
  };
}

export async function readWorkbook(bytes: Uint8Array, scoreOf: HeaderScore): Promise<Sheet[] | Refusal> {
  // Loaded only now, since it is as large as the rest of the app.
  const library = await import('hucre');
  try {
    const refusal = checkSizes(bytes);
    if (refusal) return refusal;
    const range = `A1:${columnLetters(MAX_COLUMNS)}1048576`;
    const { sheets, dateSystem } = await library.readXlsx(bytes, {
      readStyles: true,
      maxRows: ROWS_READ,
      range,
    });
    return sheets
      .filter(({ hidden, veryHidden }) => !hidden && !veryHidden)
      .map((sheet) => toSheet(sheet, scoreOf, cellReader(sheet, dateSystem === '1904', library)));
  } catch {
    return { code: 'damagedWorkbook' };
  }
}
