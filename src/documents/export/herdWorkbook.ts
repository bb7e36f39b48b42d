import { MAX_ROWS } from '@/documents/table/sheet';
import {
  outSheet,
  textColumn,
  wordColumn,
  writeWorkbook,
  type OutColumn,
  type OutSheet,
} from '@/documents/table/writeWorkbook';
import { measureLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { fatesOf, type FatedMating } from '@/models/breeding/fates';
import { FIBER_MEASURES, type FleeceUnit } from '@/models/enums';
import { addTo, groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { asPart, forEachInSteps, type Steps } from '@/models/steps';
import { compareText } from '@/models/text';
import type {
  Animal,
  CalendarDay,
  ConditionEntry,
  FiberRecord,
  HistoryName,
  Records,
  Treatment,
} from '@/models/types';
import { exactlyFromKg } from '@/models/units';
import { historyOf } from '@/selectors/damHistories';

import { animalColumns, demoColumn } from './animalColumns';
import { asExported, shortId } from '../import/exportedCells';

export interface ExportSource {
  herd: Herd;
  records: { [Name in HistoryName]: readonly Records[Name][] };
  fleeceUnit: FleeceUnit;
  today: CalendarDay;
  locale: Locale;
}

/** Excel's own limit is a little higher. */
const MOST_ROWS = 1_000_000;

/** Each animal's together: by tag, then oldest first. */
function* byAnimal<Item>(
  herd: Herd,
  items: readonly Item[],
  ownerOf: (item: Item) => string,
  dayOf: (item: Item) => string,
): Steps<Item[][]> {
  const groups = new Map(herd.animals.map(({ id }): [string, Item[]] => [id, []]));
  yield* asPart(
    forEachInSteps(items, (item) => addTo(groups, ownerOf(item), item)),
    0,
    0,
  );
  const ordered = [...groups.values()];
  yield* asPart(
    forEachInSteps(ordered, (own) => own.sort((a, b) => compareText(dayOf(a), dayOf(b)))),
    0,
    0,
  );
  return ordered;
}

/** An animal's records stay on one sheet, since a later one would complete a fleece of the same season. */
function inSheets<Item>(groups: readonly Item[][], mostRows: number): Item[][] {
  const sheets: Item[][] = [[]];
  for (const own of groups) {
    if (sheets[sheets.length - 1].length + own.length > mostRows) sheets.push([]);
    sheets[sheets.length - 1].push(...own);
  }
  return sheets;
}

const sheetsOf = <Item>(name: string, parts: readonly Item[][], columns: OutColumn<Item>[]): OutSheet[] =>
  parts.map((part, index) => outSheet(index === 0 ? name : `${name} ${index + 1}`, part, columns));

/** In tag order on each sheet, and no animal on an earlier sheet than its parents. */
function* animalsInSheets(herd: Herd): Steps<Animal[][]> {
  const { animals } = yield* asPart(herd.pedigree.parentsFirst(herd.animals), 0, 0);
  const sheetOf = new Map(animals.map((animal, index) => [animal, Math.floor(index / MAX_ROWS)]));
  const sheets: Animal[][] = [[]];
  for (const animal of herd.animals) (sheets[sheetOf.get(animal)!] ??= []).push(animal);
  return sheets;
}

/** One workbook with the animals and their records, in the phone's language. Those that import again fit an import. */
export function* herdWorkbook({ herd, records, fleeceUnit, locale, today }: ExportSource): Steps<Uint8Array> {
  const { t } = locale;
  const tagOf = (id: string | null) => herd.get(id)?.earTag;
  const ownerOf = ({ animalId }: { animalId: string }) => animalId;
  const fiber = yield* byAnimal(herd, records.fiberRecords, ownerOf, ({ shearDate }) => shearDate);
  const condition = yield* byAnimal(herd, records.conditionEntries, ownerOf, ({ date }) => date);
  const treatments = yield* byAnimal(herd, records.treatments, ownerOf, ({ date }) => date);
  const named = groupBy(records.matings, ({ damId }) => damId);
  for (const mating of records.matings) if (mating.sireId !== null) addTo(named, mating.sireId, mating);
  const book = { herd, matings: named, today };
  const fated: FatedMating[] = [];
  const findFates = forEachInSteps(
    herd.animals,
    (dam) =>
      named.get(dam.id)?.some(({ damId }) => damId === dam.id) &&
      fated.push(...fatesOf(historyOf(dam, book))),
  );
  yield* asPart(findFates, 0.03, 0.07);
  const matings = yield* byAnimal(
    herd,
    fated,
    ({ mating }) => mating.damId,
    ({ mating }) => mating.date ?? mating.notedDate!,
  );
  const columns = yield* asPart(animalColumns(book, locale), 0.1, 0.05);

  const sheets = [
    sheetsOf(t.workbook.animals, yield* animalsInSheets(herd), columns),
    sheetsOf<FiberRecord>(t.workbook.fiber, inSheets(fiber, MAX_ROWS), [
      textColumn(t.field.earTag, (record) => tagOf(record.animalId)),
      { heading: t.field.shearDate, type: 'day', valueOf: (record) => record.shearDate },
      ...FIBER_MEASURES.map((measure): OutColumn<FiberRecord> => ({
        heading: measureLabel(measure, fleeceUnit, t),
        type: 'number',
        valueOf: ({ [measure]: value }) =>
          value !== null && measure === 'fleeceWeightKg' ? exactlyFromKg(value, fleeceUnit) : value,
      })),
      ...demoColumn(records.fiberRecords, t),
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
    sheetsOf<ConditionEntry>(t.workbook.condition, inSheets(condition, MOST_ROWS), [
      wordColumn(t.field.earTag, (entry) => tagOf(entry.animalId)),
      { heading: t.field.date, type: 'day', valueOf: (entry) => entry.date },
      { heading: t.field.score, type: 'number', valueOf: (entry) => entry.score },
    ]),
    sheetsOf<FatedMating>(t.workbook.matings, inSheets(matings, MOST_ROWS), [
      wordColumn(t.field.dam, ({ mating }) => tagOf(mating.damId)),
      wordColumn(t.field.sire, ({ mating }) => tagOf(mating.sireId)),
      { heading: t.field.bredDate, type: 'day', valueOf: ({ mating }) => mating.date },
      { heading: t.field.lastDate, type: 'day', valueOf: ({ mating }) => mating.lastDate },
      wordColumn(t.field.result, ({ mating }) => t.matingFate[mating.result]),
      { heading: t.field.resultDate, type: 'day', valueOf: ({ mating }) => mating.resultDate },
      wordColumn(t.workbook.fate, ({ fate }) => t.matingFate[fate]),
      wordColumn(t.category.Cria, ({ cria }) => cria?.earTag),
    ]),
    sheetsOf<Treatment>(t.workbook.treatments, inSheets(treatments, MOST_ROWS), [
      wordColumn(t.field.earTag, (treatment) => tagOf(treatment.animalId)),
      { heading: t.field.date, type: 'day', valueOf: (treatment) => treatment.date },
      wordColumn(t.field.product, (treatment) => treatment.product),
      { heading: t.field.note, type: 'prose', valueOf: (treatment) => treatment.note },
    ]),
  ];
  return yield* asPart(writeWorkbook(sheets.flat()), 0.15, 0.85);
}
