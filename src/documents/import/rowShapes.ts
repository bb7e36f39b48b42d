import { isFilled, type Sheet } from '@/documents/table/sheet';
import { checkEarTag } from '@/models/earTag';
import type { Currency } from '@/models/enums';
import type { ImportIssue } from '@/models/importIssues';

import { breedOf, sexOf } from './cells/words';
import { readHeader, type Header } from './header';
import type { Reading } from './importRow';
import { recognizeHeading } from './recognizeHeading';

// What is not an ordinary row: a second row of headings, a closing total, rows folded into one by stray quotes, and
// rows whose cells have shifted.
const LINES_LOOKED_AT = 100;
const TOTAL = /^(sub ?)?total(es|s)?\b/i;

/** "Padre" merged over "Color" and "Arete" becomes "Padre (Color)" and the known "Arete Padre". */
export function withSubheadings(sheet: Sheet, currency: Currency): Sheet {
  const { headings, rows } = sheet;
  if (rows.length < 2) return sheet;
  const below = rows[0].cells.map((cell) => cell.trim());
  const isSpanned = below.some((cell, position) => cell && !headings[position]?.trim());
  const { ear_tag: tagAt, sex: sexAt } = readHeader(headings, currency).positions;
  const mayBeAnimal = tagAt === undefined || below[tagAt] || below[sexAt!];
  if (!isSpanned || mayBeAnimal || !below.some((cell) => recognizeHeading(cell, currency))) return sheet;

  let above = '';
  const joined = Array.from({ length: Math.max(headings.length, below.length) }, (_, position) => {
    const own = headings[position]?.trim() ?? '';
    above = own || above;
    if (!below[position]) return own;
    const phrase = `${below[position]} ${above}`.trim();
    return !above || recognizeHeading(phrase, currency) ? phrase : `${above} (${below[position]})`;
  });
  return { ...sheet, headings: joined, rows: rows.slice(1) };
}

export function withoutTotalRow(sheet: Sheet, { positions }: Header): Sheet {
  const { cells } = sheet.rows[sheet.rows.length - 1];
  const isTotal = TOTAL.test(cells.find(isFilled)!.trim()) && !sexOf(cells[positions.sex!] ?? '');
  return isTotal && sheet.rows.length > 1 ? { ...sheet, rows: sheet.rows.slice(0, -1) } : sheet;
}

/** Two stray quotes are valid CSV, yet fold the rows between them into one cell. */
export function findFoldedRow(
  { rows, delimiter, hasQuotes }: Sheet,
  { positions, headings }: Header,
): number | undefined {
  if (delimiter === null || !hasQuotes) return undefined;
  const looksLikeRow = (line: string) => {
    const cells = line.split(delimiter);
    if (positions.sex === undefined)
      return cells.length === headings.length && !checkEarTag(cells[positions.ear_tag!]);
    return Boolean(breedOf(cells[positions.breed!] ?? '') ?? sexOf(cells[positions.sex] ?? ''));
  };
  return rows.find(({ cells }) => {
    const text = cells.join(delimiter);
    return text.includes('\n') && text.split('\n', LINES_LOOKED_AT).filter(looksLikeRow).length > 1;
  })?.rowNumber;
}

/** A separator at the end of every row is only a way of saving; on some rows, it means that cells have shifted. */
function rowWidth({ headings, rows }: Sheet): number {
  const columns = headings.length;
  if (rows[0].cells.length <= columns) return columns;
  const shortest = Math.min(...rows.map(({ cells }) => cells.length));
  const isPadded =
    shortest > columns && rows.every(({ cells }) => cells.slice(columns, shortest).join('').trim() === '');
  return isPadded ? shortest : columns;
}

/** Call it once the cells are read: whatever else seems wrong with a shifted row would mislead. */
export function skipShiftedRows({ sheet, rows }: Reading): void {
  const width = rowWidth(sheet);
  sheet.rows.forEach(({ cells }, index) => {
    if (cells.length <= width) return;
    const issue: ImportIssue = { code: 'extraCells', cells: cells.length, columns: sheet.headings.length };
    rows[index].problems = [
      { level: 'error', column: null, value: cells.slice(width).join(sheet.delimiter ?? ' '), issue },
    ];
  });
}
