import { unzipSync } from 'fflate';
import type { Cell, Sheet as WorkbookSheet } from 'hucre';

import { sortByNumber } from '@/models/groups';
import type { Refusal } from '@/models/importIssues';

import { hasRichText, withWholeRuns } from './richText';
import {
  bestHeader,
  columnLetters,
  HEADER_WITHIN_ROWS,
  isFilled,
  MAX_COLUMNS,
  MAX_ROWS,
  rowAbove,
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
/** More filled rows than a few strays near the end of those show that the table goes on. */
const LAST_STRETCH = { from: ROWS_READ - 1000, strays: 10 };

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

type Grid = Map<number, Cell[]>;

const isUncomputed = ({ value, formula }: Cell) => value === null && formula !== undefined;

/** The cells that hold something, by row. */
function gridOf({ cells }: WorkbookSheet): Grid {
  const grid: Grid = new Map();
  cells?.forEach((cell, key) => {
    if (cell.value === null && cell.formula === undefined) return;
    const row = parseInt(key, 10);
    if (!grid.has(row)) grid.set(row, []);
    grid.get(row)![Number(key.slice(key.indexOf(',') + 1))] = cell;
  });
  return grid;
}

/** A sire written once beside several rows is the sire of each. */
function fillMergedDown(grid: Grid, { merges = [] }: WorkbookSheet, below: number): void {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const cell = startRow > below && startCol === endCol && grid.get(startRow)?.[startCol];
    for (let row = startRow + 1; cell && row <= endRow && row < ROWS_READ; row++)
      if (grid.has(row)) grid.get(row)![startCol] = cell;
  }
}

function toSheet(source: WorkbookSheet, scoreOf: HeaderScore, { text, typed }: CellReader): Sheet {
  const grid = gridOf(source);
  function rowAt(index: number): SheetRow {
    const own = grid.get(index) ?? [];
    const row: SheetRow = { rowNumber: index + 1, cells: [] };
    for (let position = 0; position < own.length; position++) {
      const cell = own[position];
      row.cells.push(cell ? text(cell) : '');
      if (cell && isUncomputed(cell)) (row.uncomputed ??= []).push(position);
    }
    return row;
  }

  const top = Array.from({ length: HEADER_WITHIN_ROWS }, (_, index) => rowAt(index).cells);
  const header = bestHeader(top, scoreOf).index;
  fillMergedDown(grid, source, header);
  const rows = sortByNumber([...grid.keys()], (index) => index)
    .filter((index) => index > header)
    .map(rowAt)
    .filter(({ cells, uncomputed }) => uncomputed ?? cells.some(isFilled));
  const mayGoOn = rows.filter(({ rowNumber }) => rowNumber > LAST_STRETCH.from).length > LAST_STRETCH.strays;
  const isWide = top[header][MAX_COLUMNS] || rows.some(({ cells }) => cells[MAX_COLUMNS]);

  return {
    name: source.name,
    above: rowAbove(top, header),
    headings: top[header].slice(0, MAX_COLUMNS),
    rows,
    delimiter: null,
    typedCell: ({ rowNumber }, position) => typed(grid.get(rowNumber - 1)![position]),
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
    const read = (packed: Uint8Array) =>
      library.readXlsx(packed, {
        readStyles: true,
        sparse: true,
        dates: 'serial',
        sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
        maxRows: ROWS_READ,
        range,
      });
    const workbook = await read(bytes);
    const mended = workbook.sheets.some(hasRichText) && withWholeRuns(bytes);
    const { sheets, dateSystem } = mended ? await read(mended) : workbook;
    const is1904 = dateSystem === '1904';
    const reader = cellReader(is1904, library);
    return sheets.map((sheet) => ({ ...toSheet(sheet, scoreOf, reader), is1904 }));
  } catch {
    return { code: 'damagedWorkbook' };
  }
}
