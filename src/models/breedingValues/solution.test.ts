import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anAnimal, tangledHerds, TODAY } from '@test/animals';
import { aFiberRecord } from '@test/bookActions';
import { denseValues } from '@test/denseValues';

import { groupBy } from '../groups';
import { Herd } from '../herd';
import { finish } from '../steps';
import { solveHerd } from './solution';
import { TRAITS } from './traits';

const fleece = fc.record({
  shearDate: fc
    .integer({ min: 0, max: 3000 })
    .map((day) => new Date(Date.UTC(2018, 0, day)).toISOString().slice(0, 10)),
  micron: fc.option(fc.integer({ min: 100, max: 400 }).map((tenths) => tenths / 10)),
  fleeceWeightKg: fc.option(fc.integer({ min: 0, max: 60 }).map((tenths) => tenths / 10)),
});
const details = fc.record({
  birthDate: fc.option(
    fc
      .tuple(fc.integer({ min: 2014, max: 2018 }), fc.constantFrom('', '-02', '-01-31', '-11-03'))
      .map((parts) => parts.join('')),
  ),
  breed: fc.constantFrom('Huacaya', 'Huacaya', 'Suri'),
  fleeces: fc.uniqueArray(fleece, { maxLength: 4, selector: ({ shearDate }) => shearDate }),
});

function valuesOf(animals, records, trait) {
  const fiber = groupBy(records, ({ animalId }) => animalId);
  const solution = finish(solveHerd(Herd.of(animals), fiber, TODAY));
  return animals.map(({ id }) => solution[trait].values[solution.positions.get(id)]);
}

test('it agrees with a dense solve, with inbreeding, unknown parents and missing dates', () => {
  fc.assert(
    fc.property(tangledHerds(40), fc.array(details, { minLength: 40, maxLength: 40 }), (linked, all) => {
      const animals = linked.map((animal, i) => ({
        ...animal,
        birthDate: all[i].birthDate,
        breed: all[i].breed,
      }));
      const records = animals.flatMap(({ id }, i) =>
        all[i].fleeces.map((each, n) => aFiberRecord(id + n, id, each)),
      );
      for (const trait of TRAITS) {
        const expected = denseValues(animals, records, trait);
        const errors = valuesOf(animals, records, trait).map((value, i) => Math.abs(value - expected[i]));
        expect(Math.max(...errors)).toBeLessThan(0.005);
      }
    }),
  );
});

test.each([
  ['no animal', 0, []],
  ['no record', 3, []],
  ['one record', 3, [22]],
  ['equal records', 3, [22.1, 22.1, 22.1]],
])('%s leaves every value at 0', (_, count, microns) => {
  const animals = Array.from({ length: count }, (__, i) => anAnimal(`A${i}`));
  const records = microns.map((micron, i) => aFiberRecord(`f${i}`, `A${i}`, { micron }));
  expect(valuesOf(animals, records, 'micron')).toEqual(Array(count).fill(expect.closeTo(0, 9)));
});

test('with one shearing and no pedigree, a value is the heritability times the distance from the mean', () => {
  const animals = ['A', 'B', 'C'].map((tag) => anAnimal(tag));
  const records = [18, 20, 22].map((micron, i) => aFiberRecord(`f${i}`, animals[i].id, { micron }));
  const ignored = [
    aFiberRecord('future', 'B', { micron: 40, shearDate: '2040-01-01' }),
    aFiberRecord('invented', 'B', { micron: 40, shearDate: '2020-01-01', isDemo: true }),
  ];
  expect(valuesOf(animals, [...records, ...ignored], 'micron')).toEqual(
    [-0.7, 0, 0.7].map((value) => expect.closeTo(value, 4)),
  );
});
