import { MAX_ROWS } from '@/documents/table/sheet';
import { outSheet, textColumn, writeWorkbook, type OutColumn } from '@/documents/table/writeWorkbook';
import { measureLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { fatesOf, type FatedMating } from '@/models/breeding/fates';
import { FIBER_MEASURES, type FleeceUnit } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { compareText } from '@/models/text';
import type {
  CalendarDay,
  ConditionEntry,
  FiberRecord,
  HistoryName,
  Records,
  Treatment,
} from '@/models/types';
import { exactlyFromKg } from '@/models/units';
import { historyOf } from '@/selectors/damHistories';

import { animalsSheet, demoColumn } from './animalsSheet';
import { asExported, shortId } from '../import/exportedCells';

export interface ExportSource {
  herd: Herd;
  records: { [Name in HistoryName]: readonly Records[Name][] };
  fleeceUnit: FleeceUnit;
  today: CalendarDay;
  locale: Locale;
}

/** An animal's records stay together, since a later sheet would complete a fleece of the same season. */
function inSheets(records: readonly FiberRecord[]): FiberRecord[][] {
  const sheets: FiberRecord[][] = [[]];
  for (const own of groupBy(records, ({ animalId }) => animalId).values()) {
    if (sheets[sheets.length - 1].length + own.length > MAX_ROWS) sheets.push([]);
    sheets[sheets.length - 1].push(...own);
  }
  return sheets;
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
  const byAnimalAndDay = <Item extends { animalId: string; date: string }>(items: readonly Item[]) =>
    inOrder(
      items,
      (item) => item.animalId,
      (item) => item.date,
    );
  const [condition, treatments] = [
    byAnimalAndDay(records.conditionEntries),
    byAnimalAndDay(records.treatments),
  ];
  const book = { herd, matings: groupBy(records.matings, ({ damId }) => damId), today: source.today };
  const matings = inOrder(
    herd.animals.flatMap((dam) => (book.matings.has(dam.id) ? fatesOf(historyOf(dam, book)) : [])),
    ({ mating }) => mating.damId,
    ({ mating }) => mating.date ?? mating.notedDate,
  );

  // A herd that can be imported again gets its fiber records in sheets that can be too.
  const fiberParts = herd.animals.length <= MAX_ROWS ? inSheets(fiber) : [fiber];
  return writeWorkbook([
    animalsSheet(book, locale),
    ...fiberParts.map((part, index) =>
      outSheet<FiberRecord>(index === 0 ? t.workbook.fiber : `${t.workbook.fiber} ${index + 1}`, part, [
        textColumn(t.field.earTag, (record) => tagOf(record.animalId)),
        { heading: t.field.shearDate, type: 'day', valueOf: (record) => record.shearDate },
        ...FIBER_MEASURES.map((measure): OutColumn<FiberRecord> => ({
          heading: measureLabel(measure, fleeceUnit, t),
          type: 'number',
          valueOf: ({ [measure]: value }) =>
            value !== null && measure === 'fleeceWeightKg' ? exactlyFromKg(value, fleeceUnit) : value,
        })),
        ...demoColumn(part, t),
        {
          heading: t.workbook.asExported,
          type: 'hidden',
          valueOf: (record) =>
            asExported(herd.get(record.animalId), [
              shortId(record.id),
              record.shearDate,
              ...FIBER_MEASURES.map((measure) => record[measure]),
            ]),
        },
      ]),
    ),
    outSheet<ConditionEntry>(t.workbook.condition, condition, [
      textColumn(t.field.earTag, (entry) => tagOf(entry.animalId)),
      { heading: t.field.date, type: 'day', valueOf: (entry) => entry.date },
      { heading: t.field.score, type: 'number', valueOf: (entry) => entry.score },
    ]),
    outSheet<FatedMating>(t.workbook.matings, matings, [
      textColumn(t.field.dam, ({ mating }) => tagOf(mating.damId)),
      textColumn(t.field.sire, ({ mating }) => tagOf(mating.sireId)),
      { heading: t.field.bredDate, type: 'day', valueOf: ({ mating }) => mating.date },
      { heading: t.field.lastDate, type: 'day', valueOf: ({ mating }) => mating.lastDate },
      textColumn(t.field.result, ({ mating }) => t.matingFate[mating.result]),
      { heading: t.field.resultDate, type: 'day', valueOf: ({ mating }) => mating.resultDate },
      textColumn(t.workbook.fate, ({ fate }) => t.matingFate[fate]),
      textColumn(t.category.Cria, ({ cria }) => cria?.earTag),
    ]),
    outSheet<Treatment>(t.workbook.treatments, treatments, [
      textColumn(t.field.earTag, (treatment) => tagOf(treatment.animalId)),
      { heading: t.field.date, type: 'day', valueOf: (treatment) => treatment.date },
      textColumn(t.field.product, (treatment) => treatment.product),
      { heading: t.field.note, type: 'prose', valueOf: (treatment) => treatment.note },
    ]),
  ]);
}
