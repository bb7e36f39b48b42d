import { datedFileName } from '@/documents/fileName';
import { isUnproven, pairsBySire, type Pair } from '@/models/breeding/matingPlan';
import { animalLabel } from '@/models/earTag';
import type { Herd } from '@/models/herd';
import { matingRisk } from '@/models/pedigree/risk';

import { markup, type Html } from './html';
import { printedPage, type Letterhead } from './printedPage';

/** The plan as an A4 list, sire by sire, with room to write each date. */
export function penList(
  pairs: readonly Pair[],
  herd: Herd,
  letterhead: Letterhead,
): { name: string; html: string } {
  const { locale, settings, today } = letterhead;
  const { t, format } = locale;
  const headings = [t.sex.F, t.field.fiberColor, t.breeding.inbreeding, t.field.bredDate, t.field.result];

  function marksOf(pair: Pair): Html[] {
    const risk = matingRisk(pair.inbreeding);
    return [
      ...(risk === 'none' ? [] : [markup` <b>${t.breeding.riskMark[risk]}</b>`]),
      ...(isUnproven(pair, herd) ? [markup` <span class="note">${t.breeding.parentUnknown}</span>`] : []),
    ];
  }
  const tables = pairsBySire(pairs).map(([sire, own]) => {
    const rows = own.map(
      (pair) => markup`<tr>
        <td><b>${animalLabel(pair.dam)}</b></td><td>${locale.color(pair.dam.fiberColor)}</td>
        <td>${format.percent(pair.inbreeding.allGenerations)}${marksOf(pair)}</td><td class="blank"></td><td class="blank"></td>
      </tr>`,
    );
    // In the table's head, so that a list that runs on names its sire again.
    return markup`<table class="data pen">
      <thead>
        <tr><td colspan="5"><h2>${animalLabel(sire)} · ${t.plan.dams(own.length)}</h2></td></tr>
        <tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr>
      </thead>
      <tbody>${rows}</tbody>
    </table>`;
  });
  const name = datedFileName(t.plan.fileName, settings.farmName, today, 'pdf');
  const content = {
    title: t.plan.title,
    subject: t.plan.dams(pairs.length),
    fileName: name.replace(/\.pdf$/, ''),
    body: markup`${tables}`,
  };
  return { name, html: printedPage(letterhead, content) };
}
