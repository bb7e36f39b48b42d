import type { ImportIssue } from '@/models/importIssues';
import { fold } from '@/models/text';
import type { CalendarDay } from '@/models/types';

import type { TableRow } from './table';
import { isUnknownMark } from './words';

const ISO = /^\d{4}-\d\d-\d\d$/;
const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)?(\s?[ap]\.?\s?m\.?)?$|T00:00:00(\.0+)?Z$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?: de |[-/. ])([a-z]{3,})\.?(?: del? |[-/. ]|, )(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/;

const MONTH_NAMES = [
  'enero january',
  'febrero february',
  'marzo march',
  'abril april',
  'mayo may',
  'junio june',
  'julio july',
  'agosto august',
  'septiembre setiembre september',
  'octubre october',
  'noviembre november',
  'diciembre december',
].map((names) => names.split(' '));

function monthNumber(name: string): string {
  return String(MONTH_NAMES.findIndex((names) => names.some((full) => full.startsWith(name))) + 1);
}

function join(year: string, month: string, day: string, today: CalendarDay): CalendarDay {
  const thisYear = Number(today.slice(0, 4));
  const fullYear = year.length === 4 ? year : thisYear - ((thisYear - Number(year)) % 100);
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** Which of day and month comes first, as shown by the numbers over 12 in the column. */
function provenOrder(cells: readonly string[], rows: readonly TableRow[]): 'day' | 'month' | ImportIssue {
  let dayFirstRow = 0;
  let monthFirstRow = 0;
  cells.forEach((cell, index) => {
    const [, first, second] = (YEAR_LAST.exec(cell.replace(TIME_OF_DAY, '')) ?? []).map(Number);
    if (first > 12 && first <= 31 && second <= 12) dayFirstRow ||= rows[index].rowNumber;
    if (second > 12 && second <= 31 && first <= 12) monthFirstRow ||= rows[index].rowNumber;
  });
  if (dayFirstRow && monthFirstRow) return { code: 'dateOrderMixed', dayFirstRow, monthFirstRow };
  if (dayFirstRow) return 'day';
  return monthFirstRow ? 'month' : { code: 'dateOrderUnknown' };
}

/** Rewrites each date as year-month-day. Whether that day exists is left to the rules. */
export function readDates(
  cells: readonly string[],
  rows: readonly TableRow[],
  today: CalendarDay,
): (CalendarDay | null | ImportIssue)[] {
  let order: ReturnType<typeof provenOrder> | undefined;
  return cells.map((cell) => {
    if (cell === '') return null;
    if (ISO.test(cell)) return cell;
    const text = fold(cell.replace(TIME_OF_DAY, ''));

    let parts = YEAR_LAST.exec(text);
    if (parts) {
      const [, first, second, year] = parts;
      order ??= provenOrder(cells, rows);
      if (order === 'day' || +first === +second) return join(year, second, first, today);
      if (order === 'month') return join(year, first, second, today);
      return Math.min(+first, +second) > 12 || Math.max(+first, +second) > 31 ? { code: 'notADate' } : order;
    }
    if ((parts = YEAR_FIRST.exec(text))) return join(parts[1], parts[2], parts[3], today);
    if ((parts = DAY_THEN_NAME.exec(text))) return join(parts[3], monthNumber(parts[2]), parts[1], today);
    if ((parts = NAME_THEN_DAY.exec(text))) return join(parts[3], monthNumber(parts[1]), parts[2], today);
    if (isUnknownMark(text)) return null;
    return { code: /^\d{4}$/.test(text) ? 'yearOnly' : 'unreadableDate' };
  });
}
