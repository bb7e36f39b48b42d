import type { Messages } from '@/i18n/en';
import { columnLabels } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import type { AnimalInput } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { tagsIn } from '@/models/formerTags';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import type { Animal } from '@/models/types';
import { reproStateOf, type BreedingBook } from '@/selectors/damHistories';

import { asExported, DERIVED_FIELDS } from '../import/exportedCells';
import { outSheet, textColumn, type ColumnType, type OutColumn, type OutSheet } from '../table/writeWorkbook';

type Cells = [type: ColumnType, valueOf: OutColumn<Animal>['valueOf']];

/** Only where there is anything invented, which then stays so when it is imported. */
export function demoColumn<Item extends { isDemo: boolean }>(
  items: readonly Item[],
  t: Messages,
): OutColumn<Item>[] {
  return items.some(({ isDemo }) => isDemo)
    ? [textColumn(columnLabels(t).demo, ({ isDemo }) => (isDemo ? t.yes : null))]
    : [];
}

/** Its headings and words are the app's own, which the import reads back. */
export function animalsSheet(book: BreedingBook, { t, color, cause }: Locale): OutSheet {
  const { herd, today } = book;
  const cells: Record<keyof AnimalInput, Cells> = {
    earTag: ['text', (animal) => animal.earTag],
    name: ['text', (animal) => animal.name],
    breed: ['text', (animal) => animal.breed],
    sex: ['text', (animal) => t.sex[animal.sex]],
    fiberColor: ['text', (animal) => color(animal.fiberColor)],
    birthDate: ['day', (animal) => animal.birthDate],
    status: ['text', (animal) => t.status[animal.status]],
    category: ['text', (animal) => t.category[categoryOn(animal, today)]],
    sireId: ['text', (animal) => herd.get(animal.sireId)?.earTag],
    damId: ['text', (animal) => herd.get(animal.damId)?.earTag],
    reproStatus: ['text', (animal) => t.reproStatus[reproStateOf(animal, book).reproStatus]],
    bredDate: ['day', (animal) => reproStateOf(animal, book).bredDate],
    birthWeightKg: ['number', (animal) => animal.birthWeightKg],
    leftDate: ['day', (animal) => animal.leftDate],
    valueAmount: ['money', (animal) => animal.valueAmount],
    valueCurrency: ['text', (animal) => (animal.valueAmount === null ? null : animal.valueCurrency)],
    isAncestorOnly: ['text', (animal) => (animal.isAncestorOnly ? t.yes : null)],
    notes: ['prose', (animal) => animal.notes],
    flock: ['text', (animal) => animal.flock],
    formerTags: ['text', (animal) => tagsIn(animal.formerTags).join(', ')],
    arrivalDate: ['day', (animal) => animal.arrivalDate],
    buyer: ['text', (animal) => animal.buyer],
    salePrice: ['money', (animal) => animal.salePrice],
    saleCurrency: ['text', (animal) => animal.saleCurrency],
    cause: ['text', (animal) => animal.cause && cause(animal.cause)],
  };

  const labels = columnLabels(t);
  const ids = herd.animals.map(({ id }) => id);
  const [six, all] = [herd.pedigree.sixGenerations(ids), herd.pedigree.allGenerations(ids)];
  const inbreeding: OutColumn<Animal>[] = [
    { heading: t.workbook.sixGenerations, type: 'percent', valueOf: (_, index) => six[index] },
    { heading: t.workbook.allGenerations, type: 'percent', valueOf: (_, index) => all[index] },
  ];
  const columns = (Object.keys(cells) as (keyof AnimalInput)[]).flatMap((field) => {
    const [type, valueOf] = cells[field];
    const heading = labels[COLUMN_OF_FIELD[field]] + (field === 'birthWeightKg' ? ' (kg)' : '');
    return [{ heading, type, valueOf }, ...(field === 'damId' ? inbreeding : [])];
  });
  function derivedCells(animal: Animal): string {
    const { reproStatus, bredDate } = reproStateOf(animal, book);
    const [sireId, damId] = [animal.sireId, animal.damId].map((id) => herd.get(id)?.earTag);
    const values = { category: categoryOn(animal, today), reproStatus, bredDate, sireId, damId };
    return asExported(
      animal,
      DERIVED_FIELDS.map((field) => values[field]),
    );
  }
  return outSheet(t.workbook.animals, herd.animals, [
    ...columns,
    ...demoColumn(herd.animals, t),
    textColumn(labels.last_changed, (animal) => animal.updatedAt),
    { heading: labels.as_exported, type: 'hidden', valueOf: derivedCells },
  ]);
}
