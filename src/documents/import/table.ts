import Papa from 'papaparse';

import type { Currency } from '@/models/enums';
import type { Refusal } from '@/models/importIssues';

import { readHeader, type Header } from './columns';
import { breedOf, sexOf } from './words';

const MAX_ROWS = 5000;
/** Excel's own limit, which bounds the time spent on empty rows. */
const MAX_LINES = 1_048_576;
const HEADER_WITHIN_ROWS = 100;
const HEADER_WITHIN_CHARACTERS = 100_000;
const DELIMITERS = [',', ';', '\t'];
const TOO_MANY_ROWS: Refusal = { code: 'tooManyRows', max: MAX_ROWS };

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  header: Header;
  delimiter: string;
  rows: TableRow[];
}

interface HeaderPlace {
  header: Header;
  delimiter: string;
  rowNumber: number;
}

const isFilled = (cell: string) => cell.trim() !== '';

function normalize(text: string): string {
  // Papa Parse merges rows on mixed line ends. Excel hides a "sep=" line and gives it no row number.
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/^"?sep=.[",;\t]*\n/i, '')
    .normalize('NFC');
}

function columnsFound({ header }: HeaderPlace): number {
  return Object.keys(header.positions).length;
}

/** The first row that names the required columns, or else the closest one. Its separator is the file's. */
function findHeader(text: string, currency: Currency): HeaderPlace | undefined {
  const start = text.slice(0, HEADER_WITHIN_CHARACTERS);
  let closest: HeaderPlace | undefined;
  for (const delimiter of DELIMITERS) {
    const options = { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS, fastMode: false } as const;
    for (const [index, cells] of Papa.parse<string[]>(start, options).data.entries()) {
      const place = { header: readHeader(cells, currency), delimiter, rowNumber: index + 1 };
      if (place.header.refusal?.code !== 'missingColumns') return place;
      if (!closest || columnsFound(place) > columnsFound(closest)) closest = place;
    }
  }
  return closest;
}

/** Two stray quotes are valid CSV, yet fold the rows between them into one cell. */
function hidesRows(cells: string[], { header, delimiter }: HeaderPlace): boolean {
  if (!cells.some((cell) => cell.includes('\n'))) return false;
  const { breed = 0, sex = 0 } = header.positions;
  const animalLines = cells
    .join(delimiter)
    .split('\n')
    .map((line) => line.split(delimiter))
    .filter((parts) => breedOf(parts[breed] ?? '') ?? sexOf(parts[sex] ?? ''));
  return animalLines.length > 1;
}

function readRows(text: string, place: HeaderPlace): TableRow[] | Refusal {
  const rows: TableRow[] = [];
  const hasQuotes = text.includes('"');
  let rowNumber = 0;
  let refusal: Refusal | undefined;
  Papa.parse<string[]>(text, {
    delimiter: place.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber++;
      if (rowNumber > place.rowNumber && cells.some(isFilled)) {
        rows.push({ rowNumber, cells });
        if (errors.length > 0 || (hasQuotes && hidesRows(cells, place))) {
          refusal = { code: 'brokenQuote', row: rowNumber };
        }
      }
      if (rows.length > MAX_ROWS || rowNumber > MAX_LINES + 1) refusal ??= TOO_MANY_ROWS;
      if (refusal) parser.abort();
    },
  });
  return refusal ?? rows;
}

export function readTable(fileText: string, currency: Currency): Table | Refusal {
  if (fileText.includes('\0')) return { code: 'notText' };
  const text = normalize(fileText);
  const place = /[^\s,;]/.test(text) ? findHeader(text, currency) : undefined;
  if (!place) return { code: 'empty' };
  if (place.header.refusal) return place.header.refusal;
  const rows = readRows(text, place);
  if (!Array.isArray(rows)) return rows;
  return rows.length > 0 ? { header: place.header, delimiter: place.delimiter, rows } : { code: 'empty' };
}

/** A column's trimmed cells, one for each row; all empty if the file lacks the column. */
export function cellsAt({ rows }: Table, position: number | undefined): string[] {
  return position === undefined
    ? Array<string>(rows.length).fill('')
    : rows.map(({ cells }) => cells[position]?.trim() ?? '');
}

/** Reads each distinct cell of a column once, since most columns repeat a few words. */
export function readCells<Value extends NonNullable<unknown> | null>(
  { rows }: Table,
  position: number | undefined,
  read: (cell: string) => Value,
): Value[] {
  const known = new Map<string | undefined, Value>();
  if (position === undefined) return Array<Value>(rows.length).fill(read(''));
  const values = Array<Value>(rows.length);
  for (let index = 0; index < rows.length; index++) {
    const cell = rows[index].cells[position];
    let value = known.get(cell);
    if (value === undefined) known.set(cell, (value = read(cell?.trim() ?? '')));
    values[index] = value;
  }
  return values;
}

function columnLetters(position: number): string {
  return (
    (position >= 26 ? columnLetters(Math.floor(position / 26) - 1) : '') +
    String.fromCharCode(65 + (position % 26))
  );
}

/** The columns that the import does not read. One with data but no heading goes by its letter. */
export function ignoredColumns({ header, rows }: Table): string[] {
  const used = new Set(Object.values(header.positions));
  return header.headings.flatMap((heading, position) => {
    if (used.has(position)) return [];
    if (heading !== '') return heading;
    return rows.some(({ cells }) => cells[position]?.trim()) ? `(${columnLetters(position)})` : [];
  });
}
