import { valuesOf, type CellReading, type Reading } from '@/documents/import/importRow';
import { cellsAt } from '@/documents/table/sheet';
import { isExactBirth } from '@/models/birthDates';
import { isCalendarDay } from '@/models/dates';
import type { Column } from '@/models/importColumns';
import { DATE_ORDERS, type DateOrder } from '@/models/importIssues';
import { memoize } from '@/models/memoize';
import type { BirthDate, CalendarDay } from '@/models/types';

import { ISO_DATE, orderInHeading, readDateText, type DateByOrder, type WrittenDate } from './dateText';

/** One slip of the hand must not decide a column. */
const PROOFS_FOR_EACH_AGAINST = 3;
const MIN_PROOFS: Record<DateOrder, number> = { dmy: 1, mdy: 2, ymd: 1 };

/** The order that beats each other one on the dates that only one of the two fits. */
function provenOrder(dates: readonly DateByOrder[], orders: readonly DateOrder[]): DateOrder | undefined {
  const proofs = (order: DateOrder, other: DateOrder) =>
    dates.filter((date) => date[order] && !date[other]).length;
  return orders.find((order) =>
    orders.every(
      (other) =>
        other === order ||
        proofs(order, other) >= Math.max(MIN_PROOFS[order], PROOFS_FOR_EACH_AGAINST * proofs(other, order)),
    ),
  );
}

const readsOneWay = ({ dmy, mdy, ymd = dmy }: DateByOrder) => dmy === mdy && dmy === ymd;
const hasOrders = (date: WrittenDate): date is { byOrder: DateByOrder } =>
  typeof date === 'object' && date !== null && 'byOrder' in date;

/**
 * An Excel set to the other order turns the dates that it can into the wrong day, and leaves the rest as text. The sign
 * is that no text date, and every date cell, could be read both ways.
 */
function mendHalfConverted(reading: Reading, column: Column, written: WrittenDate[]): void {
  const { sheet, header, questions } = reading;
  const position = header.positions[column]!;
  if (!sheet.typedCell) return;
  // Excel leaves a date with points as text in any case.
  const leftAsText = written
    .filter((_, index) => !sheet.rows[index].cells[position]?.includes('.'))
    .filter(hasOrders)
    .filter(({ byOrder }) => !readsOneWay(byOrder));
  if (leftAsText.length === 0 || leftAsText.some(({ byOrder }) => byOrder.dmy && byOrder.mdy)) return;
  const typed = [...written.keys()].filter(
    (index) => sheet.typedCell!(sheet.rows[index], position)?.number === null,
  );
  const swapped = (index: number) => String(written[index]).replace(/-(\d\d)-(\d\d)$/, '-$2-$1');
  const doubtful = typed.filter((index) => swapped(index) !== written[index]);
  if (doubtful.length === 0 || !doubtful.every((index) => isCalendarDay(swapped(index)))) return;
  const subject = {
    column,
    heading: header.headings[position],
    text: String(written[doubtful[0]]),
    rows: doubtful.length,
  };
  const answer = questions.ask({
    id: `swappedDates ${column}`,
    kind: 'swappedDates',
    choices: ['right', 'swapped'],
    ...subject,
  });
  if (answer !== 'right')
    for (const index of doubtful) written[index] = answer ? swapped(index) : { code: 'dateOrderUnknown' };
}

/** Dates as year-month-day, or as a year or a month where that is all they give. */
export function readDates(reading: Reading, column: Column): (BirthDate | null)[] {
  const { sheet, header, questions, context } = reading;
  const position = header.positions[column]!;
  const thisYear = parseInt(context.today, 10);
  const cells = cellsAt(sheet, position);
  if (cells.every((cell) => cell === '' || ISO_DATE.test(cell))) return cells.map((cell) => cell || null);
  const stated = orderInHeading(header.headings[position], cells);
  const written = cells.map(memoize((cell) => readDateText(cell, thisYear, stated, sheet.is1904)));

  const open = written
    .filter(hasOrders)
    .map(({ byOrder }) => byOrder)
    .filter((date) => !readsOneWay(date));
  const choices = DATE_ORDERS.filter((order) => order !== 'ymd' || open.some((date) => date.ymd));
  const order =
    open.length > 0 &&
    questions.ask({
      id: `dateOrder ${column}`,
      kind: 'dateOrder',
      column,
      heading: header.headings[position],
      text: cells[written.findIndex((date) => hasOrders(date) && date.byOrder === open[0])],
      rows: open.length,
      choices,
      assumed: provenOrder(open, choices) ?? choices.find((choice) => choice === stated),
    });

  mendHalfConverted(reading, column, written);

  const dates = written.map((date): CellReading<BirthDate> => {
    if (!hasOrders(date)) return date;
    if (order) return date.byOrder[order] ?? { code: 'againstDateOrder', order };
    return readsOneWay(date.byOrder) ? date.byOrder.dmy! : { code: 'dateOrderUnknown' };
  });
  return valuesOf(reading, column, dates);
}

/** For a column that takes only whole dates. */
export function readDays(reading: Reading, column: Column): (CalendarDay | null)[] {
  const days = readDates(reading, column).map((date): CellReading<CalendarDay> =>
    date === null || isExactBirth(date) ? date : { code: 'unreadableDate' },
  );
  return valuesOf(reading, column, days);
}
