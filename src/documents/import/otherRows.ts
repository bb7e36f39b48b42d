// The rows below the headings that are about no one animal.

import { sexOf } from './cells/words';
import type { HeadedSheet } from './groupedHeadings';
import { headerScore, type Header } from './header';
import type { ImportContext } from './importRow';
import { isFilled, type Sheet, type SheetRow } from '../table/sheet';

const TOTAL = /^(sub ?)?(total(es|s)?|promedios?|averages?)(?![\p{L}\d-])/iu;
/** These can be names too. */
const STATISTIC =
  /^(suma?|prom|media|avg|mean|m[ií]n(imo|imum)?|m[aá]x(imo|imum)?|desv\p{L}*|std?\.? ?dev\p{L}*|d\.[es]\.|d[es]|sd|c\.?v\.?)(?![\p{L}\d-])/iu;
const SECTIONS = {
  sex: /^(machos|hembras|males|females):?$/i,
  status: /^(vendid[oa]s|muert[oa]s|bajas|saca|sold|dead|culled):?$/i,
};
const ANY = new RegExp(
  [TOTAL, STATISTIC, ...Object.values(SECTIONS)].map(({ source }) => source).join('|'),
  'iu',
);

/** Passes over headings printed again, totals and the labels of sections. One that changes what later rows mean refuses the sheet. */
export function withoutOtherRows(
  sheet: HeadedSheet,
  { positions }: Header,
  { herd, preferences }: ImportContext,
): { sheet: Sheet; passedOver: number[] } {
  const headings = new Set(
    sheet.headingRows
      .flat()
      .map((cell) => cell.trim())
      .filter(Boolean),
  );
  let { refusal } = sheet;

  function isOther({ cells, rowNumber: row }: SheetRow): boolean {
    const first = (cells[0]?.trim() || cells.find(isFilled)?.trim()) ?? '';
    if (!headings.has(first) && !ANY.test(first)) return false;
    const tag = cells[positions.ear_tag!]?.trim() ?? '';
    if (sexOf(cells[positions.sex!] ?? '') ?? herd.knownAs(tag)) return false;

    const section =
      cells.filter(isFilled).length === 1 &&
      (['sex', 'status'] as const).find((column) => SECTIONS[column].test(first));
    if (section && positions[section] === undefined) refusal ??= { code: 'sections', row, label: first };
    const repeats = (written: readonly string[]) =>
      cells.every((cell, at) => !isFilled(cell) || cell.trim() === written[at]?.trim());
    if (section || sheet.headingRows.some(repeats)) return true;
    if (headings.has(first) && headerScore(cells, preferences.currency) === Infinity)
      refusal ??= { code: 'otherHeadings', row };
    const isUntagged = tag === '' || tag === first;
    return TOTAL.test(first) ? isUntagged || /^[\d.,]+$/.test(tag) : STATISTIC.test(first) && isUntagged;
  }

  const others = new Set(sheet.rows.filter(isOther));
  const rows = others.size > 0 ? sheet.rows.filter((row) => !others.has(row)) : sheet.rows;
  return { sheet: { ...sheet, rows, refusal }, passedOver: [...others].map(({ rowNumber }) => rowNumber) };
}
