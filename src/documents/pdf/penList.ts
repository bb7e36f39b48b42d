import { describeCarrying } from '@/i18n/matingNotes';
import { isUnproven, pairsBySire, type MatingPlan, type Pair } from '@/models/breeding/matingPlan';
import { animalLabel } from '@/models/earTag';
import { figuresDiffer, matingRisk } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';
import { historyOf, type BreedingBook } from '@/selectors/damHistories';

import { markup, type Html } from './html';
import type { Letterhead } from './printedPage';
import { writeInPage, writeInTables } from './writeInTables';

/** Two fit a page. */
const ROWS_PER_TABLE = 10;

/** The plan as an A4 list, sire by sire and then the dams without one, with room to write each date. */
export function penList(
  { pairs, unplaced }: MatingPlan,
  book: BreedingBook,
  letterhead: Letterhead,
): { name: string; html: string } {
  const { locale } = letterhead;
  const { t, format } = locale;
  const headings = [t.sex.F, t.field.fiberColor, t.breeding.inbreeding, t.field.bredDate, t.field.result];

  function figuresOf(pair: Pair): Html {
    const { inbreeding } = pair;
    const risk = matingRisk(inbreeding);
    const notes = [
      figuresDiffer(inbreeding) && t.breeding.allGenerationsShort(format.percent(inbreeding.allGenerations)),
      isUnproven(pair, book.herd) && t.breeding.parentUnknown,
    ];
    return markup`${format.percent(inbreeding.sixGenerations)} ${risk !== 'none' && markup`<b>${t.breeding.riskMark[risk]}</b>`}
      <span class="note">${notes.filter(Boolean).join(' · ')}</span>`;
  }

  function rowOf(dam: Animal, figures: Html | null): Html {
    const carrying = describeCarrying(historyOf(dam, book), locale);
    return markup`<tr>
      <td><b>${animalLabel(dam)}</b>${carrying && markup`<p class="note">${carrying}</p>`}</td>
      <td>${locale.color(dam.fiberColor)}</td><td>${figures}</td><td class="blank"></td><td class="blank"></td>
    </tr>`;
  }

  const tablesOf = (title: string, rows: Html[]) =>
    writeInTables({
      titleOf: (isContinued) => `${title} · ${isContinued ? t.plan.continued : t.plan.dams(rows.length)}`,
      headings,
      rows,
      rowsPerTable: ROWS_PER_TABLE,
      layout: 'pairs',
    });

  const tables = [
    ...pairsBySire(pairs).flatMap(([sire, own]) =>
      tablesOf(
        animalLabel(sire),
        own.map((pair) => rowOf(pair.dam, figuresOf(pair))),
      ),
    ),
    ...tablesOf(
      t.plan.notPlaced,
      unplaced.map(({ dam }) => rowOf(dam, null)),
    ),
  ];
  const subject = t.plan.dams(pairs.length + unplaced.length);
  return writeInPage(letterhead, t.plan.fileName, { title: t.plan.title, subject, tables });
}
