import Papa from 'papaparse';

import type { Refusal } from '@/models/importIssues';
import { plainText } from '@/models/text';

import {
  bestHeader,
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

/** Excel's own limit, which bounds the time spent on empty rows. */
const MAX_LINES = 1_048_576;
/** No herd sheet comes near these two, and beyond them the parser is slow or runs out of memory. */
const MAX_LINE_LENGTH = 100_000;
const MAX_QUOTES = 600_000;
/** Empty rows between the filled ones count too. */
const ROWS_READ = 4 * MAX_ROWS;
const DELIMITERS = [',', ';', '\t'];

function hasMoreThan(limit: number, character: string, text: string): boolean {
  if (text.length <= limit) return false;
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= limit; at = text.indexOf(character, at + 1))
    count++;
  return count > limit;
}

function hasLongLine(text: string): boolean {
  for (let start = 0; start + MAX_LINE_LENGTH < text.length;) {
    const end = text.lastIndexOf('\n', start + MAX_LINE_LENGTH);
    if (end < start) return true;
    start = end + 1;
  }
  return false;
}

/** Excel saves a row of separators for every row that was ever formatted. */
function withoutClosingRows(text: string): string {
  let last = text.length - 1;
  while (last >= 0 && '\n ,;\t'.includes(text[last])) last--;
  const end = text.indexOf('\n', last);
  return end < 0 ? text : text.slice(0, end);
}

/** The separator of the best header row is the file's. */
function findHeader(text: string, scoreOf: HeaderScore): { delimiter: string; index: number } {
  const start = text.slice(0, MAX_LINE_LENGTH);
  let best = { delimiter: ',', index: 0, score: -1 };
  for (const delimiter of DELIMITERS) {
    if (best.score === Infinity) break;
    const options = { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS, fastMode: false } as const;
    const found = bestHeader(Papa.parse<string[]>(start, options).data, scoreOf);
    if (found.score > best.score) best = { delimiter, ...found };
  }
  return best;
}

export function readCsv(fileText: string, scoreOf: HeaderScore): Sheet | Refusal {
  if (hasMoreThan(MAX_QUOTES, '"', fileText)) return { code: 'notATable' };
  if (['\n', '\r'].some((lineEnd) => hasMoreThan(MAX_LINES, lineEnd, fileText))) return TOO_MANY_ROWS;
  // Papa Parse merges rows on mixed line ends. Excel hides a "sep=" line and gives it no row number.
  const text = plainText(fileText).replace(/^"?sep=.[",;\t]*\n/i, '');
  if (hasLongLine(text)) return { code: 'notATable' };
  const { delimiter, index } = findHeader(text, scoreOf);

  const options = { delimiter, newline: '\n', preview: ROWS_READ } as const;
  const { data, errors, meta } = Papa.parse<string[]>(withoutClosingRows(text), options);

  const broken = errors.find(({ row }) => row! >= index);
  if (broken) return { code: 'brokenQuote', row: broken.row! + 1 };
  const rows: SheetRow[] = [];
  for (let row = index; row < data.length; row++) {
    const cells = data[row];
    if (cells.length > MAX_COLUMNS && isFilled(cells.splice(MAX_COLUMNS).join(''))) return TOO_MANY_COLUMNS;
    if (row > index && cells.some(isFilled)) rows.push({ rowNumber: row + 1, cells });
  }
  if (meta.truncated || rows.length > MAX_ROWS) return TOO_MANY_ROWS;
  return {
    name: '',
    above: rowAbove(data, index),
    headings: data[index] ?? [],
    rows,
    delimiter,
    hasQuotes: text.includes('"'),
  };
}
