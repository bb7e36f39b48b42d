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
  /** The label of the line above that it is a part of. */
  partOf?: string;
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
    pending?: string | false,
  ): ReportLine[] {
    if (of === 0) return [];
    // While some are still to check, a percentage would count them as failed.
    const percent = !pending && `${Math.round((100 * animals.length) / of)}%`;
    const note = [percent, report.base[name], pending].filter(Boolean).join(' · ');
    return [{ label: report.rate[name], value: list.count(animals.length, of), note, animals }];
  }
  const causes = rates.causes.map(([cause, animals]) => ({
    label: cause === null ? report.noCause : locale.cause(cause),
    value: String(animals.length),
    animals,
    partOf: report.rate.criaDeaths,
  }));
  const sales = rates.sales.map(({ currency, amount, animals }) => ({
    label: report.sales,
    value: locale.format.money(amount, currency),
    note: records.animals(animals.length),
    animals,
  }));
  const { soldWithNoPrice: animals } = rates;
  const unpriced =
    animals.length > 0 ? { label: report.withNoPrice, value: String(animals.length), animals } : [];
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
    unpriced,
  ].flat();
}

export function clipLines(
  clip: Clip,
  unit: FleeceUnit,
  { t, format, color: colorName }: Locale,
): ReportLine[] {
  const lineOf = (label: string, { animals, weight }: Lot, partOf?: string): ReportLine => ({
    label,
    value: `${format.fixed(weight, 2)}\u00a0${unit}`,
    note: t.shearing.fleeces(animals.length),
    animals,
    partOf,
  });
  if (clip.animals.length === 0) return [];
  return [
    lineOf(t.report.total, clip),
    ...clip.colors.flatMap((lot) => {
      const color = colorName(lot.color) || t.report.noColor;
      return [
        lineOf(color, lot),
        ...lot.classes.map((part) => lineOf(part.fineness ?? t.report.untested, part, color)),
      ];
    }),
  ];
}
