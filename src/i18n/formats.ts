import { earliestDayOf, isExactBirth } from '@/models/birthDates';
import { noonOf } from '@/models/dates';
import type { Currency, FleeceUnit } from '@/models/enums';
import { memoize } from '@/models/memoize';
import { decimalsToShow } from '@/models/numbers';
import { asDisplayed } from '@/models/pedigree/risk';
import type { BirthDate, CalendarDay } from '@/models/types';

export interface Formats {
  day(day: CalendarDay): string;
  /** An ISO timestamp, on the phone's clock. */
  moment(timestamp: string): string;
  /** As exactly as it was entered. */
  birth(birth: BirthDate): string;
  /** January is 1. */
  month(month: number): string;
  /** Without thousands marks, so that a form can read it back. Empty for null. */
  number(value: number | null): string;
  fixed(value: number, decimals: number): string;
  micron(micron: number): string;
  /** A weight that is already in that unit. */
  weight(weight: number, unit: FleeceUnit): string;
  percent(coefficient: number): string;
  money(amount: number, currency: Currency): string;
  decimalMark(): string;
}

const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;

/** A phone can be set to another decimal mark than its region's. */
export function createFormats(tag: string, chosenMark?: string | null): Formats {
  // Each formatter is slow to build, so none is until it is needed.
  const dateFormat = (options: Intl.DateTimeFormatOptions) => {
    const formatter = memoize<void, Intl.DateTimeFormat>(() => new Intl.DateTimeFormat(tag, options));
    return (day: CalendarDay) => formatter().format(noonOf(day));
  };
  const day = dateFormat(DAY);
  const monthAndYear = dateFormat({ month: 'short', year: 'numeric' });
  const month = dateFormat({ month: 'short' });
  const regionMark = memoize<void, string>(() =>
    new Intl.NumberFormat(tag).format(0.5).includes(',') ? ',' : '.',
  );
  const decimalMark = () => (chosenMark === ',' || chosenMark === '.' ? chosenMark : regionMark());
  const amounts = memoize(
    (currency: Currency) =>
      new Intl.NumberFormat(tag, { style: 'currency', currency, minimumFractionDigits: 2 }),
  );
  const fixed = (value: number, decimals: number) => value.toFixed(decimals).replace('.', decimalMark());
  const moments = memoize<void, Intl.DateTimeFormat>(
    () => new Intl.DateTimeFormat(tag, { ...DAY, hour: 'numeric', minute: '2-digit' }),
  );

  return {
    day,
    moment: (timestamp) => moments().format(new Date(timestamp)),
    birth(birth) {
      if (isExactBirth(birth)) return day(birth);
      return birth.includes('-') ? monthAndYear(earliestDayOf(birth)) : birth;
    },
    month: (number) => month(`2000-${String(number).padStart(2, '0')}-15`),
    number: (value) => (value === null ? '' : String(value).replace('.', decimalMark())),
    fixed,
    micron: (micron) => `${fixed(micron, Math.max(1, decimalsToShow([micron])))}\u00a0µm`,
    weight: (weight, unit) => `${String(weight).replace('.', decimalMark())}\u00a0${unit}`,
    percent: (coefficient) => `${fixed(asDisplayed(coefficient) / 100, 2)}%`,
    money(amount, currency) {
      const text = amounts(currency).format(amount);
      if (decimalMark() === regionMark()) return text;
      return text.replace(/(\d)([.,])(?=\d)/g, (_, digit, mark) => digit + (mark === '.' ? ',' : '.'));
    },
    decimalMark,
  };
}
