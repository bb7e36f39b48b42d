// The report in words, the same for the screen and the PDF.

import type { Messages } from '@/i18n/en';
import type { Locale } from '@/i18n/locale';
import { latestDayOf } from '@/models/birthDates';
import type { FleeceUnit } from '@/models/enums';
import type { Period } from '@/models/period';
import type { Animal, CalendarDay } from '@/models/types';
import type { Clip, Lot } from '@/selectors/report/clip';
import type { CountRow, HerdCount } from '@/selectors/report/count';
import { ratesOf, type Conceptions, type Rate } from '@/selectors/report/rates';

export interface ReportLine {
  label: string;
  value: string;
  note?: string;
  /** Those behind the number. */
  animals: readonly Animal[];
  /** A part of the line above. */
  isPart?: boolean;
}

export function rowLabel(row: CountRow, { report, category }: Messages): string {
  return { ...category, ...report.young }[row];
}

export function periodLabel(period: Period, today: CalendarDay, { t, format }: Locale): string {
  const name = format.birth(period);
  return latestDayOf(period) > today ? `${name} · ${t.report.soFar(format.day(today))}` : name;
}

export function rateLines(
  count: HerdCount,
  conceptions: Conceptions | undefined,
  today: CalendarDay,
  locale: Locale,
): ReportLine[] {
  const { report, list, records } = locale.t;
  const rates = ratesOf(count, today);
  function lineOf(
    name: keyof typeof report.rate,
    { animals, of }: Rate,
    remark?: string | false,
  ): ReportLine[] {
    if (of + animals.length === 0) return [];
    const percent = of > 0 && `${Math.round((100 * animals.length) / of)}%`;
    const note = [percent, report.base[name], remark].filter(Boolean).join(' · ');
    return [{ label: report.rate[name], value: list.count(animals.length, of), note, animals }];
  }
  const causes = rates.causes.map(([cause, animals]) => ({
    label: cause === null ? report.noCause : locale.cause(cause),
    value: String(animals.length),
    animals,
    isPart: true,
  }));
  const unpriced = rates.soldWithNoPrice > 0 && report.withNoPrice(rates.soldWithNoPrice);
  const sales = rates.sales.map(({ currency, amount, animals }, index) => ({
    label: report.sales,
    value: locale.format.money(amount, currency),
    note: [records.animals(animals.length), index === 0 && unpriced].filter(Boolean).join(' · '),
    animals,
  }));
  return [
    conceptions
      ? lineOf('conceptions', conceptions, conceptions.pending > 0 && report.pending(conceptions.pending))
      : [],
    lineOf('births', rates.births),
    lineOf('criaDeaths', rates.criaDeaths),
    causes,
    lineOf('deaths', rates.deaths),
    lineOf('offtake', rates.offtake),
    sales,
  ].flat();
}

export function clipLines(
  clip: Clip,
  unit: FleeceUnit,
  { t, format, color: colorName }: Locale,
): ReportLine[] {
  const lineOf = (label: string, { animals, weight }: Lot, isPart = false): ReportLine => ({
    label,
    value: `${format.fixed(weight, 2)}\u00a0${unit}`,
    note: t.shearing.fleeces(animals.length),
    animals,
    isPart,
  });
  if (clip.animals.length === 0) return [];
  return [
    lineOf(t.report.total, clip),
    ...clip.colors.flatMap((lot) => [
      lineOf(colorName(lot.color) || t.report.noColor, lot),
      ...lot.classes.map((part) => lineOf(part.fineness ?? t.report.untested, part, true)),
    ]),
  ];
}
