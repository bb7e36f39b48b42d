import type { Refusal } from '@/models/importIssues';
import type { Pace } from '@/models/pace';

export const MAX_ROWS = 5000;
export const MAX_COLUMNS = 256;
export const HEADER_WITHIN_ROWS = 100;

export const TOO_MANY_ROWS: Refusal = { code: 'tooManyRows', max: MAX_ROWS };
export const TOO_MANY_COLUMNS: Refusal = { code: 'tooManyColumns', max: MAX_COLUMNS };

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** A workbook's number is in full, and its date is year-month-day. */
  cells: string[];
  /** Where a formula was saved without its value. */
  uncomputed?: number[];
}

/** A workbook's cell that holds a number or a date: the text that it shows, and its number unless it is a date. 95% is 95. */
export interface TypedCell {
  shown: string;
  number: number | null;
}

/** A CSV file or one sheet of a workbook: its header row, and the filled rows below. */
export interface Sheet {
  name: string;
  /** The nearest filled row over the headings, which may group them. */
  above: string[];
  headings: string[];
  rows: SheetRow[];
  /** Null for a workbook. */
  delimiter: string | null;
  /** Only then can a CSV cell hold a line break. */
  hasQuotes?: boolean;
  typedCell?(row: SheetRow, position: number): TypedCell | undefined;
  /** Its days are numbered from 1904 and not from 1900. */
  is1904?: boolean;
  /** Present if these are only its first rows. */
  readWhole?(pace: Pace): Promise<Sheet | Refusal>;
  /** Why its rows can't be used. */
  refusal?: Refusal;
}

/** How much a row looks like the header. The search ends at the first that scores Infinity. */
export type HeaderScore = (cells: readonly string[]) => number;

export const isFilled = (cell: string): boolean => cell.trim() !== '';

export function bestHeader(
  rows: readonly string[][],
  scoreOf: HeaderScore,
): { index: number; score: number } {
  let best = { index: 0, score: -1 };
  for (let index = 0; index < rows.length && best.score < Infinity; index++) {
    const score = scoreOf(rows[index].slice(0, MAX_COLUMNS));
    if (score > best.score) best = { index, score };
  }
  return best;
}

export function columnLetters(position: number): string {
  return (
    (position >= 26 ? columnLetters(Math.floor(position / 26) - 1) : '') +
    String.fromCharCode(65 + (position % 26))
  );
}

/** A column's trimmed cells, one for each row. */
export function cellsAt({ rows }: Sheet, position: number): string[] {
  const cells = Array<string>(rows.length);
  for (let index = 0; index < rows.length; index++) cells[index] = rows[index].cells[position]?.trim() ?? '';
  return cells;
}

/** The same as the sheet shows them: 457 formatted as `0000` is "0457". */
export function shownAt(sheet: Sheet, position: number): string[] {
  const { rows, typedCell } = sheet;
  const cells = cellsAt(sheet, position);
  return typedCell
    ? cells.map((cell, index) => typedCell(rows[index], position)?.shown.trim() ?? cell)
    : cells;
}

/** Reads each distinct cell of a column once, as it is shown. Most columns repeat a few words. */
export function readShown<Value>(sheet: Sheet, position: number, read: (cell: string) => Value): Value[] {
  const { rows } = sheet;
  const shown = sheet.typedCell && shownAt(sheet, position);
  const known = new Map<string | undefined, Value>();
  const values = Array<Value>(rows.length);
  let above: string | undefined | null = null;
  let value: Value | undefined;
  for (let index = 0; index < rows.length; index++) {
    const cell: string | undefined = shown ? shown[index] : rows[index].cells[position];
    // Comparing with the cell above is quicker than looking one up.
    if (cell !== above) {
      value = known.get((above = cell));
      if (value === undefined) known.set(cell, (value = read(cell?.trim() ?? '')));
    }
    values[index] = value as Value;
  }
  return values;
}

/** At most one empty row may lie between. */
export function rowAbove(rows: readonly string[][], header: number): string[] {
  return [rows[header - 1], rows[header - 2]].find((cells) => cells?.some(isFilled)) ?? [];
}
