import type { Messages } from '@/i18n/en';
import { columnLabels, statusLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import type { AnimalInput } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { tagsIn } from '@/models/formerTags';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import type { Steps } from '@/models/steps';
import type { Animal } from '@/models/types';
import { reproStateOf, type BreedingBook } from '@/selectors/damHistories';

import { asExported, DERIVED_FIELDS } from '../import/exportedCells';
import { wordColumn, type ColumnType, type OutColumn } from '../table/writeWorkbook';

type Cells = [type: ColumnType, valueOf: OutColumn<Animal>['valueOf']];

/** Only where there is anything invented, which then stays so when it is imported. */
export function demoColumn<Item extends { isDemo: boolean }>(
  items: readonly Item[],
  t: Messages,
): OutColumn<Item>[] {
  return items.some(({ isDemo }) => isDemo)
    ? [wordColumn(columnLabels(t).demo, ({ isDemo }) => (isDemo ? t.yes : null))]
    : [];
}

/** Their headings and words are the app's own, which the import reads back. */
export function* animalColumns(book: BreedingBook, { t, color, cause }: Locale): Steps<OutColumn<Animal>[]> {
  const { herd, today } = book;
  const cells: Record<keyof AnimalInput, Cells> = {
    earTag: ['text', (animal) => animal.earTag],
    name: ['text', (animal) => animal.name],
    breed: ['word', (animal) => animal.breed],
    sex: ['word', (animal) => t.sex[animal.sex]],
    fiberColor: ['text', (animal) => color(animal.fiberColor)],
    birthDate: ['day', (animal) => animal.birthDate],
    status: ['word', (animal) => statusLabel(animal, t)],
    category: ['word', (animal) => t.category[categoryOn(animal, today)]],
    sireId: ['text', (animal) => herd.get(animal.sireId)?.earTag],
    damId: ['text', (animal) => herd.get(animal.damId)?.earTag],
    reproStatus: ['word', (animal) => t.reproStatus[reproStateOf(animal, book).reproStatus]],
    bredDate: ['day', (animal) => reproStateOf(animal, book).bredDate],
    birthWeightKg: ['number', (animal) => animal.birthWeightKg],
    leftDate: ['day', (animal) => animal.leftDate],
    valueAmount: ['money', (animal) => animal.valueAmount],
    valueCurrency: ['word', (animal) => (animal.valueAmount === null ? null : animal.valueCurrency)],
    isAncestorOnly: ['word', (animal) => (animal.isAncestorOnly ? t.yes : null)],
    notes: ['prose', (animal) => animal.notes],
    flock: ['text', (animal) => animal.flock],
    formerTags: ['text', (animal) => tagsIn(animal.formerTags).join(', ')],
    arrivalDate: ['day', (animal) => animal.arrivalDate],
    buyer: ['text', (animal) => animal.buyer],
    salePrice: ['money', (animal) => animal.salePrice],
    saleCurrency: ['word', (animal) => animal.saleCurrency],
    cause: ['text', (animal) => animal.cause && cause(animal.cause)],
  };

  const labels = columnLabels(t);
  const ids = herd.animals.map(({ id }) => id);
  yield* herd.pedigree.prepare(ids);
  const inbreeding = (['sixGenerations', 'allGenerations'] as const).map((method): OutColumn<Animal> => {
    const figures = new Map(herd.pedigree[method](ids).map((figure, index) => [ids[index], figure]));
    return { heading: t.workbook[method], type: 'percent', valueOf: ({ id }) => figures.get(id) };
  });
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
  return [
    ...columns,
    ...demoColumn(herd.animals, t),
    wordColumn<Animal>(labels.last_changed, (animal) => animal.updatedAt),
    { heading: labels.as_exported, type: 'hidden', valueOf: derivedCells },
  ];
}
