import fc from 'fast-check';
import { readXlsx } from 'hucre';
import { expect, test } from 'vitest';

import { anAnimal, tangledHerds, TODAY } from '@test/animals';
import { aFiberRecord, aMating } from '@test/bookActions';
import { english, importFile } from '@test/importing';

import { createLocale } from '@/i18n/locale';
import { completeAnimal } from '@/models/animalRules';
import { noteOf } from '@/models/breeding/statusEntry';
import { categoryOn } from '@/models/category';
import {
  BREEDS,
  CATEGORIES,
  CURRENCIES,
  FLEECE_UNITS,
  NATURAL_COLORS,
  REPRO_STATUSES,
  STATUSES,
} from '@/models/enums';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { suitsSex } from '@/models/sexRules';
import { finish } from '@/models/steps';
import { reproStateOf } from '@/selectors/damHistories';

import { herdWorkbook } from './herdWorkbook';

const workbookOf = (source) => finish(herdWorkbook(source));
const NO_RECORDS = { fiberRecords: [], conditionEntries: [], matings: [], plannedSires: [], treatments: [] };
const TAGS = ['007', '11-3', '68E4458', 'Ñ-1', '-5', '7', 'TRUE', 'TOTAL'];
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const typed = fc.constantFrom('=1+1', '@A1', 'La "Negra" <b>&amp;', '0012', '1/2', '_x0041_', 'Ch’aska 🦙');

const details = fc.record({
  name: orNull(typed),
  notes: orNull(fc.oneof(typed, fc.constant('two\n  lines\tand a \u0001 tab'))),
  breed: fc.constantFrom(...BREEDS),
  fiberColor: fc.oneof(typed, fc.constantFrom('', ...NATURAL_COLORS)),
  birthWeightKg: orNull(fc.constantFrom(6.25, 8)),
  status: fc.constantFrom(...STATUSES),
  leftDate: orNull(fc.constant('2025-12-31')),
  formerTags: orNull(fc.constantFrom('V-1', '0045 Ñ-9')),
  flock: orNull(typed),
  arrivalDate: orNull(fc.constant('2025-06-01')),
  buyer: orNull(typed),
  salePrice: orNull(fc.constantFrom(0, 420.5)),
  saleCurrency: fc.constantFrom(...CURRENCIES),
  cause: orNull(fc.oneof(typed, fc.constantFrom('Fox', 'Old age'))),
  category: orNull(fc.constantFrom(...CATEGORIES)),
  reproStatus: fc.constantFrom(...REPRO_STATUSES),
  bredDate: orNull(fc.constant('2026-02-01')),
  valueAmount: orNull(fc.nat(9e8).map((cents) => cents / 100)),
  valueCurrency: fc.constantFrom(...CURRENCIES),
  isAncestorOnly: fc.boolean(),
  birth: fc.constantFrom(null, '', '-03', '-03-01'),
  grams: fc.integer({ min: 1, max: 10_000 }),
});

/** Without what a spreadsheet does not hold: ids, timestamps, and the currency of no value. */
function portable(herd, matings) {
  const book = { herd, matings: groupBy(matings, ({ damId }) => damId), today: TODAY };
  const reproOf = (id) => ['reproStatus', 'bredDate'].map((field) => reproStateOf(herd.get(id), book)[field]);
  return herd.animals.map(({ id, sireId, damId, maleStatus, createdAt, updatedAt, ...animal }) => ({
    ...animal,
    category: categoryOn(herd.get(id), TODAY),
    repro: reproOf(id),
    valueCurrency: animal.valueAmount === null ? null : animal.valueCurrency,
    parents: [sireId, damId].map((parent) => herd.get(parent)?.earTag),
  }));
}

test('export then import is lossless, and changes nothing in the same herd', async () => {
  const locales = fc.constantFrom(english, createLocale('es-BO'));
  await fc.assert(
    fc.asyncProperty(
      tangledHerds(8),
      fc.infiniteStream(details),
      locales,
      fc.constantFrom(...FLEECE_UNITS),
      async (linked, stream, locale, fleeceUnit) => {
        const [fiber, matings] = [[], []];
        const animals = linked.map((animal, index) => {
          const { birth, grams, ...fields } = stream.next().value;
          const input = {
            ...animal,
            ...fields,
            earTag: TAGS[index],
            birthDate: birth === null ? null : `${2010 + 2 * index}${birth}`,
          };
          if (!suitsSex(input.category, input.sex)) input.category = null;
          if (!suitsSex(input.reproStatus, input.sex)) input.reproStatus = 'NotApplicable';
          const result = { Bred: 'unchecked', Pregnant: 'pregnant', Lactating: 'born' }[input.reproStatus];
          if (result)
            matings.push({
              ...noteOf(`m${index}`, animal.id, result, TODAY),
              date: result === 'born' ? null : input.bredDate,
            });
          if (result && input.category === 'Cria') input.category = null;
          fiber.push(
            aFiberRecord(`f${index}`, animal.id, {
              fleeceWeightKg: grams / 1000,
              comfortFactorPct: 95.15,
              stapleLengthMm: 9,
              isDemo: false,
            }),
          );
          return completeAnimal(input, animal, undefined, TODAY);
        });
        const herd = Herd.of(animals);
        const bytes = workbookOf({
          herd,
          records: {
            ...NO_RECORDS,
            fiberRecords: fiber,
            matings,
            treatments: [{ animalId: 'T-0', date: TODAY, product: 'ADE' }],
          },
          fleeceUnit,
          today: TODAY,
          locale,
        });
        const fiberSheet = { sheet: locale.t.workbook.fiber };

        const first = await importFile(bytes);
        expect([first.problems, first.questions.map(({ id }) => id)]).toEqual([[], ['sheet']]);
        expect(portable(first.herd, first.matings)).toEqual(portable(herd, matings));
        const second = await importFile(bytes, { herd: first.herd, answers: fiberSheet });
        const byTag = (records, owners) =>
          new Set(records.map(({ id, animalId, ...rest }) => [owners.get(animalId).earTag, rest]));
        expect(byTag(second.fiberRecords, first.herd)).toEqual(byTag(fiber, herd));

        for (const answers of [{ update: 'yes' }, { update: 'yes', ...fiberSheet }]) {
          expect(new Set((await importFile(bytes, { herd, fiber, matings, answers })).outcomes)).toEqual(
            new Set(['unchanged']),
          );
        }
      },
    ),
    { numRuns: 60 },
  );
});

test('text stays text, dates and numbers are real, and a large herd goes whole', async () => {
  const first = anAnimal('007', { name: '=1+1', birthDate: '2018-03-01', valueAmount: 12.5 });
  const herd = Herd.of([first, ...Array.from({ length: 5001 }, (_, i) => anAnimal(`A-${i}`))]);
  const records = {
    ...NO_RECORDS,
    matings: [aMating('m', '007', null)],
    treatments: [{ id: 't', animalId: '007', date: '2026-01-05', product: '=Ivermectina', note: '1 ml' }],
  };
  const { sheets } = await readXlsx(
    workbookOf({ herd, records, fleeceUnit: 'kg', today: TODAY, locale: english }),
  );
  expect(sheets.map(({ name, rows }) => `${name} ${rows.length}`)).toEqual([
    'Animals 5001',
    'Animals 2 3',
    'Fiber 1',
    'Condition 1',
    'Matings 2',
    'Treatments 2',
  ]);
  expect(sheets[5].rows[1]).toEqual(['007', new Date('2026-01-05T00:00Z'), '=Ivermectina', '1 ml']);
  expect(sheets[0].rows[1]).toEqual(
    expect.arrayContaining(['007', '=1+1', new Date('2018-03-01T00:00Z'), 12.5]),
  );
  expect([...(sheets[0].cells?.values() ?? [])].filter((cell) => cell.formula)).toEqual([]);
});

test('more animals than one import takes come back sheet by sheet, parents first', async () => {
  const young = Array.from({ length: 5100 }, (_, i) => anAnimal(`A-${i}`, { damId: `Z-${i % 40}` }));
  const dams = Array.from({ length: 40 }, (_, i) =>
    anAnimal(`Z-${i}`, { damId: i > 0 ? `Z-${i - 1}` : null }),
  );
  const herd = Herd.of([...young, ...dams]);
  const bytes = workbookOf({ herd, records: NO_RECORDS, fleeceUnit: 'kg', today: TODAY, locale: english });
  const first = await importFile(bytes);
  const second = await importFile(bytes, { herd: first.herd, answers: { sheet: 'Animals 2' } });
  expect([first.problems, second.problems]).toEqual([[], []]);
  expect(portable(second.herd, [])).toEqual(portable(herd, []));
});

test('more fiber records than one import takes come back sheet by sheet', async () => {
  const herd = Herd.of(Array.from({ length: 1300 }, (_, i) => anAnimal(`A-${i}`)));
  const fiberRecords = herd.animals.flatMap(({ id }) =>
    [2, 3, 4, 5].map((year) => aFiberRecord(`${id} ${year}`, id, { shearDate: `202${year}-11-15` })),
  );
  const records = { ...NO_RECORDS, fiberRecords };
  const bytes = workbookOf({ herd, records, fleeceUnit: 'kg', today: TODAY, locale: english });
  const [first, second] = await Promise.all(
    ['Fiber', 'Fiber 2'].map((sheet) => importFile(bytes, { herd, answers: { sheet } })),
  );
  expect(first.questions[0].choices).toEqual(['Animals', 'Fiber', 'Fiber 2']);
  expect([first.fiberRecords.length, second.fiberRecords.length]).toEqual([5000, 200]);
});
