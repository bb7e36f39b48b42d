import { noonOf } from '@/models/dates';
import type { Currency } from '@/models/enums';
import { asDisplayed } from '@/models/pedigree/risk';
import { memoize } from '@/models/text';
import type { CalendarDay } from '@/models/types';

export interface Formats {
  day(day: CalendarDay): string;
  /** Without thousands marks, so that a form can read it back. */
  number(value: number): string;
  percent(coefficient: number): string;
  money(amount: number, currency: Currency): string;
  decimalMark(): string;
}

export function createFormats(tag: string): Formats {
  // Each formatter is slow to build, and the herd list needs none of them.
  const dates = memoize<void, Intl.DateTimeFormat>(
    () => new Intl.DateTimeFormat(tag, { day: 'numeric', month: 'short', year: 'numeric' }),
  );
  const decimalMark = memoize<void, string>(() =>
    new Intl.NumberFormat(tag).format(0.5).includes(',') ? ',' : '.',
  );
  const amounts = memoize(
    (currency: Currency) =>
      new Intl.NumberFormat(tag, { style: 'currency', currency, minimumFractionDigits: 2 }),
  );
  return {
    day: (day) => dates().format(noonOf(day)),
    number: (value) => String(value).replace('.', decimalMark()),
    percent: (coefficient) => `${(asDisplayed(coefficient) / 100).toFixed(2).replace('.', decimalMark())}%`,
    money: (amount, currency) => amounts(currency).format(amount),
    decimalMark,
  };
}
