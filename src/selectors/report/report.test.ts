import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anAnimal, female, male, TODAY } from '@test/animals';
import { aFiberRecord, aMating } from '@test/bookActions';
import { english } from '@test/importing';

import { clipLines, rateLines } from '@/documents/report/reportLines';
import { reportPage } from '@/documents/report/reportPage';
import { categoryOn } from '@/models/category';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { finish } from '@/models/steps';

import { COUNT_ROWS, countHerd, openingYear } from './count';
import { herdReport } from './herdReport';

const day = fc
  .integer({ min: 1, max: 1260 })
  .map((n) => new Date(Date.UTC(2023, 0, n)).toISOString().slice(0, 10));
const anyAnimal = fc
  .record({
    days: fc.tuple(day, day, day).map((days) => days.sort()),
    precision: fc.constantFrom(10, 10, 7, 4, 0),
    isBought: fc.boolean(),
    status: fc.constantFrom('Active', 'Active', 'Sold', 'Dead', 'Culled'),
    isDated: fc.constantFrom(true, true, true, false),
    category: fc.constantFrom(null, null, 'Cria', 'Tui', 'Adult Female', 'Adult Male', 'Herdsire', 'Wether'),
    isAncestorOnly: fc.constantFrom(false, false, false, true),
    isMale: fc.boolean(),
  })
  .map(({ days, precision, isBought, isDated, isMale, ...fields }) => ({
    ...fields,
    sex:
      { 'Adult Female': 'F', 'Adult Male': 'M', Herdsire: 'M', Wether: 'M' }[fields.category] ??
      (isMale ? 'M' : 'F'),
    birthDate: days[0].slice(0, precision) || null,
    arrivalDate: isBought ? days[1] : null,
    leftDate: isDated && fields.status !== 'Active' ? days[2] : null,
    createdAt: `${days[1]}T17:00:00.000Z`,
  }));
const anyHerd = fc
  .array(anyAnimal, { maxLength: 12 })
  .map((all) => Herd.of(all.map((fields, i) => anAnimal(`A${i}`, fields))));

const sizes = (movements) =>
  Object.fromEntries(Object.entries(movements).map(([name, { length }]) => [name, length]));
const countOf = (herd, period) => finish(countHerd(herd, period, TODAY));

test('every row balances, each period opens with the last one’s close, and months add up to their year', () => {
  fc.assert(
    fc.property(anyHerd, fc.integer({ min: 2023, max: 2026 }), (herd, year) => {
      const months = Array.from(
        { length: year === 2026 ? 6 : 12 },
        (_, i) => `${year}-${String(i + 1).padStart(2, '0')}`,
      );
      const [before, whole, ...parts] = [String(year - 1), String(year), ...months].map((period) =>
        countOf(herd, period),
      );
      for (const row of COUNT_ROWS) {
        const summed = { closing: before.rows[row].closing.length };
        summed.opening = summed.closing;
        for (const part of parts) {
          const { opening, closing, ...moves } = sizes(part.rows[row]);
          const { born, bought, movedIn, movedOut, Dead, Sold, Culled } = moves;
          expect(opening + born + bought + movedIn - movedOut - Dead - Sold - Culled).toBe(closing);
          expect(opening).toBe(summed.closing);
          summed.closing = closing;
          for (const [name, size] of Object.entries(moves)) summed[name] = (summed[name] ?? 0) + size;
        }
        expect(sizes(whole.rows[row])).toEqual(summed);
      }
      const closings = parts.reduce((sum, { total }) => sum + total.closing.length, 0);
      expect(whole.meanMonthEnd).toBe(Math.round(closings / parts.length));
    }),
  );
});

test('today’s close is the list’s active animals, each in the category that it shows', () => {
  fc.assert(
    fc.property(anyHerd, (herd) => {
      const { rows } = countOf(herd, '2026');
      const counted = COUNT_ROWS.flatMap((row) =>
        rows[row].closing.map(({ id }) => `${id} ${row.replace(/ [FM]$/, '')}`),
      );
      const active = herd.animals.filter(
        ({ status, isAncestorOnly }) => status === 'Active' && !isAncestorOnly,
      );
      expect(counted.sort()).toEqual(
        active.map((animal) => `${animal.id} ${categoryOn(animal, TODAY)}`).sort(),
      );
    }),
  );
});

const left = (status, leftDate, fields) => ({ status, leftDate, ...fields });
const herd = Herd.of([
  ...['D1', 'D2', 'D3'].map((tag) => anAnimal(tag, { birthDate: '2020', fiberColor: 'White' })),
  anAnimal('D4', { fiberColor: '<b>' }),
  male('S', null, null, { birthDate: '2021-02', arrivalDate: '2025-01-05', category: 'Herdsire' }),
  female('C1', 'S', 'D1', { birthDate: '2025-02-01', fiberColor: 'White' }),
  male('C2', null, 'D2', left('Dead', '2025-03-01', { birthDate: '2025', cause: 'Fox' })),
  male('C3', null, null, left('Dead', '2026-01-10', { birthDate: '2025-12-20' })),
  male('V1', null, null, left('Sold', '2025-06-30', { salePrice: 400.1, saleCurrency: 'PEN' })),
  male('V2', null, null, left('Culled', '2025-06-30', { salePrice: 200.2, saleCurrency: 'PEN' })),
  male('V3', null, null, left('Sold', '2025-06-30', { salePrice: 90, saleCurrency: 'USD' })),
  male('U', null, null, left('Sold', null)),
  male('P', null, null, { isAncestorOnly: true }),
  female('DEMO-1', null, null, { isDemo: true }),
]);
const matings = [
  aMating('1', 'D1', 'S', { date: '2025-02-20', result: 'empty', resultDate: '2025-03-10' }),
  aMating('2', 'D1', 'S', { date: '2025-03-11', result: 'aborted', resultDate: '2025-08-01' }),
  aMating('3', 'D2', 'S', { date: '2025-01-10' }),
  aMating('4', 'D3', 'S', { date: '2025-12-01' }),
];
const fleeces = [
  ['D1', '2025-11-10', 2.5, 24],
  ['D2', '2025-11-10', 3, null],
  ['D2', '2025-12-01', null, 25],
  ['D4', '2025-11-10', 1.25, null],
  ['C1', '2025-11-10', 1.5, 19],
  ['C1', '2026-05-10', 1.5, 23],
  ['DEMO-1', '2025-11-10', 9, 19],
].map(([id, shearDate, fleeceWeightKg, micron], i) =>
  aFiberRecord(i, id, { shearDate, fleeceWeightKg, micron }),
);
const book = {
  herd,
  today: TODAY,
  matings: groupBy(matings, ({ damId }) => damId),
  fiber: groupBy(fleeces, ({ animalId }) => animalId),
};
const said = (lines) => lines.map(({ label, value }) => `${label}: ${value}`.replaceAll('\u00a0', ' '));

test('a small farm’s year, worked out by hand', () => {
  const { count, conceptions, clip, firstFleeces, inherited } = finish(herdReport(book, '2025', 'kg'));
  expect(sizes(count.total)).toMatchObject({
    opening: 7,
    born: 3,
    bought: 1,
    Dead: 1,
    Sold: 2,
    Culled: 1,
    closing: 7,
  });
  expect([count.leftUndated, count.bornWithNoDam]).toMatchObject([[{ id: 'U' }], [{ id: 'C3' }]]);
  expect(said(rateLines(count, conceptions, TODAY, english))).toEqual([
    'Matings that took: 1 of 3',
    'Births: 3 of 4',
    'Crias that died: 2 of 3',
    'Fox: 1',
    'No cause recorded: 1',
    'All deaths: 1 of 7',
    'Sold or culled: 3 of 7',
    'Sales: PEN 600.30',
    'Sales: $90.00',
  ]);
  expect(conceptions.pending).toBe(1);
  expect(said(clipLines(clip, 'kg', english))).toEqual([
    'Total: 8.25 kg',
    'White: 7.00 kg',
    'Superfina: 1.50 kg',
    'Fina: 5.50 kg',
    '<b>: 1.25 kg',
    'Not tested: 1.25 kg',
  ]);
  expect([firstFleeces, inherited]).toEqual([[{ year: 2025, micron: 19 }], []]);
});

test('the PDF keeps typed text as text, and says whom it leaves out', () => {
  const letterhead = { settings: DEFAULT_SETTINGS, locale: english, today: TODAY };
  const { html, name } = reportPage(
    finish(herdReport(book, '2025', 'kg')),
    { herd, period: '2025' },
    letterhead,
  );
  expect(name).toBe(`herd-report-2025-${TODAY}.pdf`);
  expect(html).toContain('<td>&lt;b&gt;</td>');
  expect(html).toContain(
    'the date that they left: 1. Counted as born here, with no dam: 1. Demo animals are left out.',
  );
  expect(html).not.toMatch(/NaN|undefined/);
});

test('it opens on last year only in the first months, and until an animal comes or goes', () => {
  const days = ['2026-01-09', '2026-01-10', '2027-03-31', '2027-04-01'];
  expect(days.map((today) => openingYear(herd, today))).toEqual(['2025', '2026', '2026', '2027']);
});

test('a cria of this year with no month stays in the month that it was registered', () => {
  const crias = Herd.of([anAnimal('C', { birthDate: '2026', createdAt: '2026-02-20T17:00:00.000Z' })]);
  for (const today of ['2026-02-20', '2026-03-20', '2026-08-20'])
    expect(finish(countHerd(crias, '2026-02', today))).toMatchObject({
      total: { born: [{}] },
      bornInNoMonth: 1,
    });
});
