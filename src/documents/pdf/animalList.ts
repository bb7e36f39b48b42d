import { statusLabel } from '@/i18n/labels';
import { animalLabel } from '@/models/earTag';
import { groupBy } from '@/models/groups';
import type { Animal } from '@/models/types';

import { markup } from './html';
import type { Letterhead } from './printedPage';
import { writeInPage, writeInTables } from './writeInTables';

/** One fits a page, also with each row on two lines. */
const ROWS_PER_TABLE = 20;

/** An A4 list, flock by flock, with a box to tick and room to write beside each animal. */
export function animalList(
  animals: readonly Animal[],
  letterhead: Letterhead,
): { name: string; html: string } {
  const { locale, today } = letterhead;
  const { t } = locale;
  const headings = [
    t.group.number,
    t.detail.title,
    t.field.sex,
    t.field.age,
    t.field.fiberColor,
    '✓',
    t.field.notes,
  ];

  const rowOf = (animal: Animal, index: number) => markup`<tr>
    <td>${String(index + 1)}</td>
    <td><b>${animalLabel(animal)}</b>${animal.status !== 'Active' && markup` <span class="note">${statusLabel(animal, t)}</span>`}</td>
    <td>${t.sex[animal.sex]}</td><td>${locale.ageOf(animal, today)}</td><td>${locale.color(animal.fiberColor)}</td>
    <td class="blank"></td><td class="blank"></td>
  </tr>`;

  const byFlock = groupBy(animals, ({ flock }) => flock);
  const tables = [...byFlock].flatMap(([flock, own]) => {
    const name = flock ?? (byFlock.size > 1 ? t.group.noFlock : t.list.title);
    return writeInTables({
      titleOf: (isContinued) => `${name} · ${isContinued ? t.plan.continued : t.group.animals(own.length)}`,
      headings,
      rows: own.map(rowOf),
      rowsPerTable: ROWS_PER_TABLE,
      layout: 'animals',
    });
  });
  const subject = t.group.animals(animals.length);
  return writeInPage(letterhead, t.group.listFileName, { title: t.group.listTitle, subject, tables });
}
