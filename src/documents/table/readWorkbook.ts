import type { Cell, Sheet as WorkbookSheet } from 'hucre';

import { failureOf } from '@/models/failure';
import { sortByNumber } from '@/models/groups';
import type { Refusal } from '@/models/importIssues';
import { finishAt, partOf, type Pace } from '@/models/pace';
import { forEachInSteps, type Steps } from '@/models/steps';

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
import { sheetMarkup, type SheetMarkup } from './sheetMarkup';
import { cellReader, type CellReader } from './workbookCells';
import { RefusedWorkbook, unpackText, workbookParts, type WorkbookParts } from './workbookParts';
import { ZipWriter } from '../zip/writeZip';

/** A sheet's headings are looked for in about this much of its start. */
const TOP_BYTES = 2 ** 17;
/** What the library gets at a time, unless the styles that it reads each time are longer. */
const PIECE_LENGTH = 2 ** 17;

type Worksheet = WorkbookParts['worksheets'][number];
type Grid = Map<number, Cell[]>;

const isUncomputed = ({ value, formula }: Cell) => value === null && formula !== undefined;

/** Adds the cells that hold something, by row. */
function addCells(grid: Grid, { cells }: WorkbookSheet, plainAt: SheetMarkup['plainAt']): void {
  cells?.forEach((cell, key) => {
    if (cell.value === null && cell.formula === undefined) return;
    if (cell.type === 'error') cell.value = plainAt(cell.value as string) ?? cell.value;
    const row = parseInt(key, 10);
    if (!grid.has(row)) grid.set(row, []);
    grid.get(row)![Number(key.slice(key.indexOf(',') + 1))] = cell;
  });
}

/** A sire written once beside several rows is the sire of each. */
function fillMergedDown(grid: Grid, { merges = [] }: WorkbookSheet, below: number): void {
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const cell = startRow > below && startCol === endCol && grid.get(startRow)?.[startCol];
    for (let row = startRow + 1; cell && row <= endRow && row <= startRow + MAX_ROWS; row++)
      if (grid.has(row)) grid.get(row)![startCol] = cell;
  }
}

function* toSheet(
  grid: Grid,
  source: WorkbookSheet,
  scoreOf: HeaderScore,
  { text, typed }: CellReader,
): Steps<Sheet> {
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
  const rows: SheetRow[] = [];
  const below = sortByNumber([...grid.keys()], (index) => index).filter((index) => index > header);
  yield* forEachInSteps(below, (index) => {
    const row = rowAt(index);
    if (row.uncomputed ?? row.cells.some(isFilled)) rows.push(row);
  });
  const isWide = top[header][MAX_COLUMNS] || rows.some(({ cells }) => cells[MAX_COLUMNS]);

  return {
    name: source.name,
    above: rowAbove(top, header),
    headings: top[header].slice(0, MAX_COLUMNS),
    rows,
    delimiter: null,
    typedCell: ({ rowNumber }, position) => typed(grid.get(rowNumber - 1)![position]),
    refusal: isWide ? TOO_MANY_COLUMNS : rows.length > MAX_ROWS ? TOO_MANY_ROWS : undefined,
  };
}

const refusalOf = (error: unknown): Refusal => {
  if (failureOf(error).cause === 'cancelled') throw error;
  return error instanceof RefusedWorkbook ? error.refusal : { code: 'damagedWorkbook' };
};

/** The sheets that are not hidden. Of a long one only the top is read, until the rest is asked for. */
export async function readWorkbook(
  bytes: Uint8Array,
  scoreOf: HeaderScore,
  pace: Pace,
): Promise<Sheet[] | Refusal> {
  // Loaded only now, since it is as large as the rest of the app.
  const library = await import('hucre');

  async function readRows(
    { frame }: WorkbookParts,
    { index, path }: Worksheet,
    { start, rows, end, wholeEnd, plainAt }: SheetMarkup,
    ownPace: Pace,
  ): Promise<Sheet | undefined> {
    const pieceLength = Object.values(frame).reduce((sum, { length }) => sum + 2 * length, PIECE_LENGTH);
    const grid: Grid = new Map();
    for (let next = 0; ;) {
      await ownPace((0.9 * next) / (rows.length || 1));
      let xml = start;
      while (next < rows.length && xml.length < start.length + pieceLength) xml += rows[next++];
      const isLast = next === rows.length;
      const zip = new ZipWriter();
      for (const [name, part] of Object.entries({ ...frame, [path]: xml + (isLast ? wholeEnd : end) }))
        zip.add(name, { isPacked: false }).end(part);
      const { sheets, dateSystem } = await library.readXlsx(zip.end(), {
        readStyles: true,
        sparse: true,
        dates: 'serial',
        sheets: [index],
        range: `A1:${columnLetters(MAX_COLUMNS)}1048576`,
      });
      const [source] = sheets;
      if (source.hidden ?? source.veryHidden) return undefined;
      addCells(grid, source, plainAt);
      if (!isLast) continue;
      const is1904 = dateSystem === '1904';
      const sheet = await finishAt(
        partOf(ownPace, 0.9, 1),
        toSheet(grid, source, scoreOf, cellReader(is1904, library)),
      );
      return { ...sheet, is1904 };
    }
  }

  const markupOf = async (
    { sharedTexts }: WorkbookParts,
    { entry }: Worksheet,
    wanted: number,
    ownPace: Pace,
  ) => {
    const xml = await finishAt(partOf(ownPace, 0, 0.7), unpackText(entry, wanted));
    return finishAt(partOf(ownPace, 0.7, 1), sheetMarkup(xml, sharedTexts));
  };

  async function readWhole(
    parts: WorkbookParts,
    worksheet: Worksheet,
    ownPace: Pace,
  ): Promise<Sheet | Refusal> {
    const markup = await markupOf(parts, worksheet, worksheet.entry.size, partOf(ownPace, 0, 0.2));
    if (markup.shownRows > MAX_ROWS + HEADER_WITHIN_ROWS) return TOO_MANY_ROWS;
    return (await readRows(parts, worksheet, markup, partOf(ownPace, 0.2, 1)))!;
  }

  async function readTop(
    parts: WorkbookParts,
    worksheet: Worksheet,
    ownPace: Pace,
  ): Promise<Sheet | undefined> {
    const { size } = worksheet.entry;
    const enough = HEADER_WITHIN_ROWS + 2;
    let wanted = TOP_BYTES;
    let markup = await markupOf(parts, worksheet, wanted, ownPace);
    while (wanted < size && markup.rows.length <= enough)
      markup = await markupOf(parts, worksheet, (wanted *= 4), ownPace);
    if (markup.rows.length === 0) return undefined;
    if (markup.rows.length <= enough) return readRows(parts, worksheet, markup, ownPace);
    const top = await readRows(parts, worksheet, { ...markup, rows: markup.rows.slice(0, enough) }, ownPace);
    return (
      top && { ...top, readWhole: (laterPace) => readWhole(parts, worksheet, laterPace).catch(refusalOf) }
    );
  }

  try {
    const parts = await finishAt(partOf(pace, 0, 0.1), workbookParts(bytes));
    const sheets: Sheet[] = [];
    for (const [done, worksheet] of parts.worksheets.entries()) {
      const at = 0.1 + (0.9 * done) / parts.worksheets.length;
      const sheet = await readTop(parts, worksheet, partOf(pace, at, at));
      if (sheet) sheets.push(sheet);
    }
    return sheets;
  } catch (error) {
    return refusalOf(error);
  }
}
