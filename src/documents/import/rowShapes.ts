import type { Sheet } from '@/documents/table/sheet';
import { checkEarTag } from '@/models/earTag';
import type { ImportIssue } from '@/models/importIssues';

import { breedOf, sexOf } from './cells/words';
import type { Header } from './header';
import type { Reading } from './importRow';

// CSV rows that are folded into one by stray quotes, or whose cells have shifted.
const LINES_LOOKED_AT = 100;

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
