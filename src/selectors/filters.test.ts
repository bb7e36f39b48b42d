import { expect, test } from 'vitest';

import { anAnimal, TODAY } from '@test/animals';
import { aFiberRecord, aMating } from '@test/bookActions';

import { finenessOf } from '@/models/fineness';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { fromKg, toKg } from '@/models/units';

import { filterHerd, NO_FILTERS } from './filters';
import { matchTag } from './search';
import { sortHerd } from './sorts';

const herd = Herd.of([
  anAnimal('A', { birthDate: '2020', category: 'Cria', fiberColor: 'White' }),
  anAnimal('B', { birthDate: '2026-01-01', category: 'Cria' }),
  anAnimal('C'),
  anAnimal('D', { birthDate: '2020-02-01', fiberColor: 'White' }),
]);
const fiber = groupBy(
  [
    aFiberRecord('1', 'A', { micron: 30, shearDate: '2024-11-15' }),
    aFiberRecord('2', 'A', { micron: 19 }),
    aFiberRecord('3', 'D', { micron: 24, shearDate: '2023-11-15' }),
    aFiberRecord('4', 'D', { micron: null }),
    aFiberRecord('5', 'D', { micron: 11, shearDate: '2040-01-01' }),
    aFiberRecord('6', 'C', { micron: null }),
  ],
  (record) => record.animalId,
);
const tagsOf = (entries) => entries.map(({ animal }) => animal.earTag).join('');

test.each([
  ['youngest', 'BADC'],
  ['oldest', 'DABC'],
  ['finest', 'ADBC'],
  ['coarsest', 'DABC'],
])('%s first, with the unknown last', (sort, expected) => {
  expect(tagsOf(sortHerd(herd.entries, sort, { fiber, today: TODAY }))).toBe(expected);
});

test('the category filter follows the age, and filters combine', () => {
  const filtered = (filters, today = TODAY) =>
    tagsOf(
      filterHerd(
        herd.entries,
        { ...NO_FILTERS, ...filters },
        { herd, matings: new Map([['A', [aMating('m', 'A', null)]]]), today },
      ),
    );
  expect([filtered({ category: 'Cria' }), filtered({ category: 'Cria' }, '2029-06-15')]).toEqual(['B', '']);
  expect([
    filtered({ category: 'Adult Female', fiberColor: 'White' }),
    filtered({ reproStatus: 'Open' }),
    filtered({ reproStatus: 'Bred' }),
  ]).toEqual(['AD', 'CD', 'A']);
});

test('a whole tag wins at the shearing, and a doubtful one gives all that it could be', () => {
  const { entries } = Herd.of(['A-1', 'A1', 'A-12', 'B-7', 'Ñ-5'].map((tag) => anAnimal(tag)));
  const matched = (typed) => {
    const { animal, offers } = matchTag(entries, typed);
    return animal?.earTag ?? offers.length;
  };
  expect(['a-1', 'a1', 'a 1', 'a', 'b', '7', '2', 'n5', 'z', '-', ''].map(matched)).toEqual([
    'A-1',
    'A1',
    2,
    3,
    1,
    'B-7',
    1,
    'Ñ-5',
    0,
    0,
    0,
  ]);
});

test('an unregistered tag is not taken for the end of a longer one', () => {
  const { entries } = Herd.of([anAnimal('AB-077', { name: 'Ch’aska' })]);
  const isMatched = (typed) => Boolean(matchTag(entries, typed).animal);
  expect(['B-077', 'chas', '77', 'chaska'].map(isMatched)).toEqual([false, false, true, true]);
});

test('every weight in pounds reads back as typed, and each class ends on its own limit', () => {
  for (let hundredths = 0; hundredths <= 2200; hundredths++)
    expect(fromKg(toKg(hundredths / 100, 'lb'), 'lb')).toBe(hundredths / 100);
  expect([18, 18.01, 23, 26.5, 29, 31.5, 31.51].map(finenessOf).join(' ')).toBe(
    'Ultrafina Superfina Extrafina Fina Semifina Semigruesa Gruesa',
  );
});
