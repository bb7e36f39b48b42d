import type { CellReading } from '@/documents/import/importRow';
import { isCalendarDay } from '@/models/dates';
import { DATE_ORDERS, type DateOrder, type ImportIssue } from '@/models/importIssues';
import { fold } from '@/models/text';
import type { BirthDate, CalendarDay } from '@/models/types';

import { isUnknownMark } from './words';

// One date as it is written. Whether that day exists is left to the rules.
export const ISO_DATE = /^\d{4}(-\d\d){0,2}$/;
const TIME_OF_DAY = /[ T]\d\d?:\d\d(:\d\d(\.\d+)?)?(\s?[ap]\.?\s?m\.?)?$|T00:00:00(\.0+)?Z$/i;
const WEEKDAY = /^(lun|mar|mie|jue|vie|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?, (?=\d\d?\D|[a-z])/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$|^(\d{4})(\d\d)(\d\d)$/;
const THREE_NUMBERS = /^(\d\d?)([-/.])(\d\d?)[-/.](\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?: de |[-/. ])([a-z]{3,})\.?(?: del? |[-/. ]|, )(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/;
const MONTH_THEN_YEAR = /^(\d\d?)[-/.](\d{4})$|^([a-z]{3,})\.?(?: del? |[-/ ]|, )(\d{4}|\d\d)$/;
const YEAR_THEN_MONTH = /^(\d{4})[-/](\d\d?)$/;
const YEAR_AS_NUMBER = /^(\d{4})[.,]0+$/;
const DAY_NUMBER = /^([2-6]\d{4})([.,]\d+)?$/;
const LIKE_EXCEL_DATE = /^\d\d?-([a-z]{3,4})$|^([a-z]{3,4})-\d\d$|^(?:19|20)\d\d-[01]\d-[0-3]\d$/i;

/** "aprox. 2018" and "2018?" say no more than the year does. */
const ABOUT =
  /^(?:(?:app?rox\w*|circa|ca?|hacia|about)\b\.? ?|[~≈±¿] ?)?(.*\d)(?: ?\(?(?:\?+|app?rox\w*\.?)\)?)?$/i;

const SHORT_YEARS_BACK = 50;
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

/** 0 for a word that is no month. */
function monthNumber(name: string): number {
  return MONTH_NAMES.findIndex((names) => names.some((full) => full.startsWith(name))) + 1;
}

/** Excel turns a typed 17-9 into a date, and saves it as "17-sep". */
export function looksLikeExcelDate(tag: string): boolean {
  const match = LIKE_EXCEL_DATE.exec(tag);
  const name = match?.[1] ?? match?.[2];
  return name === undefined ? match !== null : monthNumber(name.toLowerCase()) > 0;
}

/** The order that a heading spells out, as in "Nacimiento (aa/mm/dd)", unless Excel has given the cells another shape. */
export function orderInHeading(heading: string, cells: readonly string[]): DateOrder | undefined {
  const [pattern] = /\b(dd|mm|[ay]{2,4})[-/.](dd|mm)[-/.](dd|[ay]{2,4})\b/.exec(heading.toLowerCase()) ?? [];
  if (!pattern) return undefined;
  const shape = pattern.replace(/\w/g, '0');
  const letters = pattern.replace(/(\w)\1*\W?/g, '$1').replace('a', 'y');
  return cells.some((cell) => cell.replace(/\d/g, '0') === shape)
    ? DATE_ORDERS.find((order) => order === letters)
    : undefined;
}

/** What three numbers mean in each order that fits them. */
export type DateByOrder = Partial<Record<DateOrder, CalendarDay>>;

export type WrittenDate = CellReading<BirthDate> | { byOrder: DateByOrder };

export function readDateText(
  written: string,
  thisYear: number,
  stated?: DateOrder,
  is1904 = false,
): WrittenDate {
  const cell = written.replace(ABOUT, '$1');
  if (ISO_DATE.test(cell) && !cell.startsWith('0000')) return cell;
  if (cell === '' || isUnknownMark(cell) || /^0[0/.-]*$/.test(cell)) return null;

  function join(year: string, ...rest: (string | number)[]): BirthDate | ImportIssue {
    const back = (thisYear - Number(year)) % 100;
    if (year.length === 2 && back > SHORT_YEARS_BACK) return { code: 'shortYear' };
    return [
      year.length === 4 ? year : thisYear - back,
      ...rest.map((part) => String(part).padStart(2, '0')),
    ].join('-');
  }

  const text = fold(cell.replace(TIME_OF_DAY, '')).replace(WEEKDAY, '');
  let parts = THREE_NUMBERS.exec(text);
  if (parts) {
    const [, a, mark, b, c] = parts;
    const canBeYearFirst = (mark === '-' || stated === 'ymd') && a.length === 2 && c.length === 2;
    const readings = { dmy: join(c, b, a), mdy: join(c, a, b), ymd: canBeYearFirst ? join(a, b, c) : null };
    const byOrder: DateByOrder = {};
    for (const order of DATE_ORDERS) {
      const day = readings[order];
      if (typeof day === 'string' && isCalendarDay(day)) byOrder[order] = day as CalendarDay;
    }
    if (byOrder.dmy ?? byOrder.mdy ?? byOrder.ymd) return { byOrder };
    return typeof readings.dmy === 'string' ? { code: 'notADate' } : readings.dmy;
  }
  if ((parts = YEAR_FIRST.exec(text)))
    return join(parts[1] ?? parts[4], parts[2] ?? parts[5], parts[3] ?? parts[6]);
  if ((parts = DAY_THEN_NAME.exec(text))) return join(parts[3], monthNumber(parts[2]), parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return join(parts[3], monthNumber(parts[1]), parts[2]);
  if ((parts = MONTH_THEN_YEAR.exec(text)))
    return join(parts[2] ?? parts[4], parts[1] ?? monthNumber(parts[3]));
  if ((parts = YEAR_THEN_MONTH.exec(text))) return join(parts[1], parts[2]);
  if ((parts = YEAR_AS_NUMBER.exec(text))) return parts[1];
  // Excel counts days from the end of 1899, or in some workbooks from 1904.
  const [year, month, dayZero] = is1904 ? [1904, 0, 1] : [1899, 11, 30];
  if ((parts = DAY_NUMBER.exec(text)))
    return new Date(Date.UTC(year, month, dayZero + Number(parts[1]))).toJSON().slice(0, 10);
  return { code: 'unreadableDate' };
}
