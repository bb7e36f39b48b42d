import type { Messages } from '@/i18n/en';
import type { Locale } from '@/i18n/locale';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import type { Period } from '@/models/period';
import {
  COUNT_ROWS,
  isEmpty,
  MOVEMENT_SIGNS,
  MOVEMENTS,
  type HerdCount,
  type Movements,
} from '@/selectors/report/count';
import type { HerdReport } from '@/selectors/report/herdReport';
import type { Trend } from '@/selectors/report/trends';

import { clipLines, periodLabel, rateLines, rowLabel, type ReportLine } from './reportLines';
import { Html, markup } from '../pdf/html';
import type { Letterhead } from '../pdf/printedPage';
import { writeInPage } from '../pdf/writeInTables';
import { describeEnds, yearPlot } from '../yearPlot';

function countTable({ rows, total }: HerdCount, t: Messages): Html {
  const { report } = t;
  if (isEmpty(total)) return markup`<p>${report.noAnimals}</p>`;
  const rowOf = (label: string, movements: Movements) =>
    markup`<tr><td>${label}</td>${MOVEMENTS.map((movement) => markup`<td>${String(movements[movement].length)}</td>`)}</tr>`;
  const headings = MOVEMENTS.map(
    (movement) => markup`<th>${MOVEMENT_SIGNS[movement]}<br>${report.movement[movement]}</th>`,
  );
  return markup`<table class="data count">
<thead><tr><th>${t.field.category}</th>${headings}</tr></thead>
<tbody>${COUNT_ROWS.map((row) => rowOf(rowLabel(row, t), rows[row]))}${rowOf(report.total, total)}</tbody>
</table>`;
}

function linesTable(lines: readonly ReportLine[]): Html {
  const rowOf = ({ label, value, note = '', partOf }: ReportLine) =>
    markup`<tr class="${partOf ? 'part' : 'main'}"><td>${label}</td><td class="note">${note}</td><td>${value}</td></tr>`;
  // A line stays on one page with its parts.
  const blocks = [...groupBy(lines, ({ label, partOf }) => partOf ?? label).values()].map(
    (block) => markup`<tbody class="whole">${block.map(rowOf)}</tbody>`,
  );
  return markup`<table class="data lines">${blocks}</table>`;
}

function plot(name: keyof Messages['report']['trend'], points: Trend, locale: Locale): Html {
  const { title, key, empty } = locale.t.report.trend[name];
  const drawing =
    points.length > 0 &&
    markup`${new Html(yearPlot(points))}<p>${describeEnds(points, locale).join(' → ')}</p>`;
  return markup`<div><p><b>${title}</b></p>${drawing}<p class="note">${drawing ? key : empty}</p></div>`;
}

/** The herd report as an A4 document, with a dated file name. */
export function reportPage(
  { count, conceptions, clip, firstFleeces, inherited }: HerdReport,
  { herd, period }: { herd: Herd; period: Period },
  letterhead: Letterhead,
): { name: string; html: string } {
  const { locale, today, settings } = letterhead;
  const { t } = locale;
  const { report } = t;
  const subject = periodLabel(period, today, locale);
  const remarks = [
    count.leftUndated.length > 0 && report.leftUndated(count.leftUndated.length),
    count.bornWithNoDam.length > 0 && report.bornWithNoDam(count.bornWithNoDam.length),
    count.bornInNoMonth > 0 && report.bornInNoMonth(count.bornInNoMonth),
    herd.counted !== herd && t.plan.withoutDemo,
  ].filter(Boolean);
  const rates = rateLines(count, conceptions, today, locale);
  const fleeces = clipLines(clip, settings.fleeceUnit, locale);
  const tables = [
    markup`<h1>${subject}</h1><h2>${report.count}</h2>${countTable(count, t)}<p class="note key">${remarks.join(' ')}</p>`,
    markup`${rates.length > 0 && markup`<section class="whole"><h2>${report.rates}</h2>${linesTable(rates)}</section>`}`,
    markup`<section class="whole"><h2>${report.trends}</h2>
<div class="plots">${plot('inherited', inherited, locale)}${plot('firstFleeces', firstFleeces, locale)}</div></section>`,
    markup`<section class="whole"><h2>${report.clip}</h2>${fleeces.length > 0 ? linesTable(fleeces) : markup`<p>${report.noClip}</p>`}</section>`,
  ];
  return writeInPage(letterhead, `${report.fileName}-${period}`, { title: report.title, subject, tables });
}
