import { MAX_ROWS } from '@/documents/table/sheet';
import { outSheet, writeWorkbook, type OutColumn, type OutSheet } from '@/documents/table/writeWorkbook';
import { measureLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { fatesOf, type FatedMating } from '@/models/breeding/fates';
import { categoryOn } from '@/models/category';
import { FIBER_MEASURES, type FleeceUnit } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { compareText } from '@/models/text';
import type { Animal, CalendarDay, ConditionEntry, FiberRecord, HistoryName, Records } from '@/models/types';
import { exactlyFromKg } from '@/models/units';
import { historyOf, reproStateOf, type BreedingBook } from '@/selectors/damHistories';

export interface ExportSource {
  herd: Herd;
  records: { [Name in HistoryName]: readonly Records[Name][] };
  fleeceUnit: FleeceUnit;
  today: CalendarDay;
  locale: Locale;
}

const text = <Item>(heading: string, valueOf: OutColumn<Item>['valueOf']): OutColumn<Item> => ({
  heading,
  type: 'text',
  valueOf,
});

/** Its headings and words are the app's own, which the import reads back. */
function animalsSheet({ herd, today, locale: { t, color } }: ExportSource, book: BreedingBook): OutSheet {
  const { field } = t;
  const ids = herd.animals.map(({ id }) => id);
  const [six, all] = [herd.pedigree.sixGenerations(ids), herd.pedigree.allGenerations(ids)];
  return outSheet<Animal>(t.workbook.animals, herd.animals, [
    text(field.earTag, (animal) => animal.earTag),
    text(field.name, (animal) => animal.name),
    text(field.breed, (animal) => animal.breed),
    text(field.sex, (animal) => t.sex[animal.sex]),
    text(field.fiberColor, (animal) => color(animal.fiberColor)),
    { heading: field.birthDate, type: 'day', valueOf: (animal) => animal.birthDate },
    text(field.status, (animal) => t.status[animal.status]),
    text(field.category, (animal) => t.category[categoryOn(animal, today)]),
    text(field.sire, (animal) => herd.get(animal.sireId)?.earTag),
    text(field.dam, (animal) => herd.get(animal.damId)?.earTag),
    { heading: t.workbook.sixGenerations, type: 'percent', valueOf: (_, index) => six[index] },
    { heading: t.workbook.allGenerations, type: 'percent', valueOf: (_, index) => all[index] },
    text(field.reproStatus, (animal) => t.reproStatus[reproStateOf(animal, book).reproStatus]),
    { heading: field.bredDate, type: 'day', valueOf: (animal) => reproStateOf(animal, book).bredDate },
    { heading: `${field.birthWeightKg} (kg)`, type: 'number', valueOf: (animal) => animal.birthWeightKg },
    { heading: field.leftDate, type: 'day', valueOf: (animal) => animal.leftDate },
    { heading: field.valueAmount, type: 'money', valueOf: (animal) => animal.valueAmount },
    text(t.settings.currency, (animal) => (animal.valueAmount === null ? null : animal.valueCurrency)),
    text(field.isAncestorOnly, (animal) => (animal.isAncestorOnly ? t.yes : null)),
    { heading: field.notes, type: 'prose', valueOf: (animal) => animal.notes },
  ]);
}

/** One workbook with the animals and their records, in the phone's language. */
export function herdWorkbook(source: ExportSource): Promise<Uint8Array> {
  const { herd, records, fleeceUnit, locale } = source;
  const { t } = locale;
  const tagOf = (id: string | null) => herd.get(id)?.earTag;

  /** By tag, then oldest first. */
  function inOrder<Item>(
    items: readonly Item[],
    ownerOf: (item: Item) => string,
    dayOf: (item: Item) => string | null,
  ): Item[] {
    const places = new Map(herd.animals.map(({ id }, index) => [id, index]));
    return items
      .map((item) => ({ item, place: places.get(ownerOf(item)) ?? places.size, day: dayOf(item) ?? '' }))
      .sort((a, b) => a.place - b.place || compareText(a.day, b.day))
      .map(({ item }) => item);
  }
  const fiber = inOrder(
    records.fiberRecords,
    (record) => record.animalId,
    (record) => record.shearDate,
  );
  const condition = inOrder(
    records.conditionEntries,
    (entry) => entry.animalId,
    (entry) => entry.date,
  );
  const book = { herd, matings: groupBy(records.matings, ({ damId }) => damId), today: source.today };
  const matings = inOrder(
    herd.animals.flatMap((dam) => (book.matings.has(dam.id) ? fatesOf(historyOf(dam, book)) : [])),
    ({ mating }) => mating.damId,
    ({ mating }) => mating.date ?? mating.notedDate,
  );

  // A herd that can be imported again gets its fiber records in sheets that can be too.
  const perSheet = herd.animals.length <= MAX_ROWS ? MAX_ROWS : fiber.length;
  const fiberParts = Array.from({ length: Math.ceil(fiber.length / perSheet) || 1 }, (_, part) =>
    fiber.slice(part * perSheet, (part + 1) * perSheet),
  );
  return writeWorkbook([
    animalsSheet(source, book),
    ...fiberParts.map((part, index) =>
      outSheet<FiberRecord>(index === 0 ? t.workbook.fiber : `${t.workbook.fiber} ${index + 1}`, part, [
        text(t.field.earTag, (record) => tagOf(record.animalId)),
        { heading: t.field.shearDate, type: 'day', valueOf: (record) => record.shearDate },
        ...FIBER_MEASURES.map((measure): OutColumn<FiberRecord> => ({
          heading: measureLabel(measure, fleeceUnit, t),
          type: 'number',
          valueOf: ({ [measure]: value }) =>
            value !== null && measure === 'fleeceWeightKg' ? exactlyFromKg(value, fleeceUnit) : value,
        })),
      ]),
    ),
    outSheet<ConditionEntry>(t.workbook.condition, condition, [
      text(t.field.earTag, (entry) => tagOf(entry.animalId)),
      { heading: t.field.date, type: 'day', valueOf: (entry) => entry.date },
      { heading: t.field.score, type: 'number', valueOf: (entry) => entry.score },
    ]),
    outSheet<FatedMating>(t.workbook.matings, matings, [
      text(t.field.dam, ({ mating }) => tagOf(mating.damId)),
      text(t.field.sire, ({ mating }) => tagOf(mating.sireId)),
      { heading: t.field.bredDate, type: 'day', valueOf: ({ mating }) => mating.date },
      { heading: t.field.lastDate, type: 'day', valueOf: ({ mating }) => mating.lastDate },
      text(t.field.result, ({ mating }) => t.matingFate[mating.result]),
      { heading: t.field.resultDate, type: 'day', valueOf: ({ mating }) => mating.resultDate },
      text(t.workbook.fate, ({ fate }) => t.matingFate[fate]),
      text(t.category.Cria, ({ cria }) => cria?.earTag),
    ]),
  ]);
}
