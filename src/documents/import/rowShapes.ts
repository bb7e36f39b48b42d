import { isFilled, type Sheet, type SheetRow } from '@/documents/table/sheet';
import { checkEarTag } from '@/models/earTag';
import type { Herd } from '@/models/herd';
import type { ImportIssue } from '@/models/importIssues';

import { breedOf, sexOf } from './cells/words';
import type { Header } from './header';
import type { Reading } from './importRow';

// What is not an ordinary row: headings printed again, a total, rows folded into one by stray quotes, and rows whose
// cells have shifted.
const LINES_LOOKED_AT = 100;
const TOTAL = /^(sub ?)?(total(es|s)?|promedios?|averages?)(?![\p{L}\d-])/iu;
/** These can be names too. */
const STATISTIC =
  /^(suma?|prom|media|avg|mean|m[ií]n(imo|imum)?|m[aá]x(imo|imum)?|desv\p{L}*|std?\.? ?dev\p{L}*)(?![\p{L}\d-])/iu;

/** Parts the rows about animals from the others. */
export function withoutOtherRows(
  sheet: Sheet,
  { positions }: Header,
  herd: Herd,
): { sheet: Sheet; passedOver: number[] } {
  const headings = new Set(sheet.above.map((cell) => cell.trim()));
  function isOther({ cells }: SheetRow): boolean {
    const first = (cells[0]?.trim() || cells.find(isFilled)?.trim()) ?? '';
    if (first !== '' && headings.has(first))
      return cells.every((cell) => !isFilled(cell) || headings.has(cell.trim()));
    if (!TOTAL.test(first) && !STATISTIC.test(first)) return false;
    const tag = cells[positions.ear_tag!]?.trim() ?? '';
    const isAnimal = sexOf(cells[positions.sex!] ?? '') ?? herd.knownAs(tag);
    return !isAnimal && (TOTAL.test(first) || tag === '' || tag === first);
  }
  const others = new Set(sheet.rows.filter(isOther));
  const rows = others.size > 0 ? sheet.rows.filter((row) => !others.has(row)) : sheet.rows;
  return { sheet: { ...sheet, rows }, passedOver: [...others].map(({ rowNumber }) => rowNumber) };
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
  if (sheet.delimiter === null) return;
  const width = rowWidth(sheet);
  sheet.rows.forEach(({ cells }, index) => {
    if (cells.length <= width) return;
    const issue: ImportIssue = { code: 'extraCells', cells: cells.length, columns: sheet.headings.length };
    rows[index].problems = [
      { level: 'error', column: null, value: cells.slice(width).join(sheet.delimiter!), issue },
    ];
  });
}
