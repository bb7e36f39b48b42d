import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { female, male, tangledHerds } from '@test/animals';
import { meuwissenLuo, numberParents } from '@test/meuwissenLuo';
import { enumeratePaths } from '@test/pathEnumeration';

import { finish } from '@/models/steps';

import { kinshipTable } from './kinshipTable';
import { createLineage, everyAnimal, lineageOf } from './lineage';
import { findLoops } from './loops';
import { Pedigree } from './pedigree';
import { figuresDiffer, matingRisk } from './risk';

const founders = [male('GS'), female('GD'), female('GD2')];

/** Two lines that descend from one male, each `steps` long, and their offspring X. */
function linesFromOneMale(sireSteps, damSteps) {
  const line = (name, steps) =>
    Array.from({ length: steps }, (_, i) => male(`${name}${i + 1}`, i === 0 ? 'A' : `${name}${i}`));
  const dam = female('D', `d${damSteps - 1}`);
  return [
    male('A'),
    ...line('s', sireSteps),
    ...line('d', damSteps - 1),
    dam,
    female('X', `s${sireSteps}`, 'D'),
  ];
}

describe('textbook matings', () => {
  test.each([
    ['full siblings', [male('S', 'GS', 'GD'), female('D', 'GS', 'GD')], 0.25],
    ['half siblings', [male('S', 'GS', 'GD'), female('D', 'GS', 'GD2')], 0.125],
    ['father and daughter', [male('S'), female('D', 'S', 'GD')], 0.25],
    ['son and mother', [female('D'), male('S', 'GS', 'D')], 0.25],
    ['strangers', [male('S'), female('D')], 0],
    ['a missing dam', [male('S')], 0],
    [
      'half siblings by an inbred sire',
      [female('P', 'GS', 'GD'), male('Q', 'GS', 'P'), male('S', 'Q'), female('D', 'Q')],
      0.125 * 1.25,
    ],
  ])('%s', (_, parents, expected) => {
    const pedigree = new Pedigree([...founders, ...parents, female('X', 'S', 'D')]);
    expect(pedigree.ofPair('S', 'D')).toEqual({ sixGenerations: expected, allGenerations: expected });
  });

  test('an ancestor counts in generation six and not in generation seven', () => {
    expect(new Pedigree(linesFromOneMale(5, 5)).ofPair('s5', 'D').sixGenerations).toBe(0.5 ** 11);
    for (const animals of [linesFromOneMale(6, 2), linesFromOneMale(2, 6)]) {
      expect(new Pedigree(animals).ofPair(animals.at(-1).sireId, 'D')).toEqual({
        sixGenerations: 0,
        allGenerations: 0.5 ** 9,
      });
    }
  });
});

describe('any herd', () => {
  const shuffledHerds = tangledHerds(70).chain((animals) =>
    fc.tuple(fc.constant(animals), fc.shuffledSubarray(animals, { minLength: animals.length })),
  );

  test('agrees with path enumeration and with Meuwissen and Luo, asked one at a time or all at once', () => {
    fc.assert(
      fc.property(shuffledHerds, ([animals, shuffled]) => {
        const literal = enumeratePaths(animals);
        const everyGeneration = meuwissenLuo(numberParents(animals));
        const ids = animals.map((animal) => animal.id);
        const together = new Pedigree(shuffled);
        const singly = new Pedigree(shuffled);
        const six = together.sixGenerations(ids);
        const all = together.allGenerations(ids);
        for (const { id, sireId, damId } of shuffled) {
          const index = ids.indexOf(id);
          const alone = singly.ofPair(sireId, damId);
          for (const value of [six[index], alone.sixGenerations]) {
            expect(value).toBeCloseTo(literal.inbreeding(id), 12);
          }
          for (const value of [all[index], alone.allGenerations]) {
            expect(value).toBeCloseTo(everyGeneration[index], 12);
          }
        }
      }),
    );
  });

  test('the kinship table agrees with Meuwissen and Luo', () => {
    fc.assert(
      fc.property(shuffledHerds, ([animals, shuffled]) => {
        const lineage = lineageOf(shuffled);
        const figures = new Float64Array(lineage.size);
        finish(kinshipTable(lineage, lineage.ancestry(everyAnimal(lineage))).fill(figures));
        meuwissenLuo(numberParents(animals)).forEach((expected, index) =>
          expect(figures[lineage.numbers.get(animals[index].id)]).toBeCloseTo(expected, 12),
        );
      }),
    );
  });

  test('work that is abandoned at any step leaves later figures right', () => {
    fc.assert(
      fc.property(tangledHerds(120), fc.nat(150), (animals, steps) => {
        const ids = animals.map(({ id }) => id);
        const pedigree = new Pedigree(animals);
        const abandoned = pedigree.prepare(ids);
        for (let step = 0; step < steps; step++) abandoned.next();
        const { sireId, damId } = animals.at(-1);
        const { sixGenerations, allGenerations } = pedigree.ofPair(sireId, damId);
        expect(sixGenerations).toBeCloseTo(new Pedigree(animals).sixGenerations(ids).at(-1), 12);
        expect(allGenerations).toBeCloseTo(meuwissenLuo(numberParents(animals)).at(-1), 12);
      }),
    );
  });

  test('a mating predicts its offspring, and the shares match path enumeration', () => {
    fc.assert(
      fc.property(tangledHerds(45), fc.nat(), (animals, pick) => {
        const dams = animals.filter((animal) => animal.sex === 'F');
        fc.pre(dams.length > 0);
        const damId = dams[pick % dams.length].id;
        const sireIds = animals.filter((animal) => animal.sex === 'M').map((animal) => animal.id);
        const literal = enumeratePaths(animals);
        new Pedigree(animals).inbreedingWith(damId, sireIds).forEach((mating, index) => {
          const sireId = sireIds[index];
          const born = meuwissenLuo(numberParents([...animals, female('X', sireId, damId)])).at(-1);
          expect(mating.sixGenerations).toBeCloseTo(literal.offspring(sireId, damId), 12);
          expect(mating.allGenerations).toBeCloseTo(born, 12);
          const expected = literal.shares(sireId, damId);
          const shares = new Pedigree(animals).commonAncestors(damId, sireId);
          expect(shares).toHaveLength(expected.size);
          for (const { id, share } of shares) expect(share).toBeCloseTo(expected.get(id), 12);
        });
      }),
    );
  });
});

test('5,000 generations of brother and sister do not overflow the stack', () => {
  const animals = [male('S0'), female('D0')];
  for (let i = 1; i <= 5000; i++) {
    animals.push(male(`S${i}`, `S${i - 1}`, `D${i - 1}`), female(`D${i}`, `S${i - 1}`, `D${i - 1}`));
  }
  const pedigree = new Pedigree(animals.reverse());
  expect(pedigree.ofPair('S4999', 'D4999').allGenerations).toBeCloseTo(1, 9);
  expect(pedigree.ofPair('S4999', 'D4999').sixGenerations).toBeGreaterThan(0.9);
  expect(pedigree.lineOf('S0').size).toBe(10_001);
  expect(pedigree.completeness('S5000', 'D5000').generations).toBe(5001);
});

test('no kinship table is made for a herd too wide for a phone’s memory', () => {
  const dams = Array.from({ length: 3000 }, (_, i) => female(`D${i}`, 'GS', 'GD'));
  const lineage = lineageOf([...founders, ...dams, ...dams.map(({ id }) => male(`X${id}`, 'GS', id))]);
  expect(kinshipTable(lineage, lineage.ancestry(everyAnimal(lineage)))).toBeUndefined();
});

test('a generation is complete only with every ancestor in it', () => {
  const pedigree = new Pedigree([
    ...founders,
    male('S', 'GS', 'GD'),
    female('D', 'GS', 'GD2'),
    female('E', 'GS'),
  ]);
  expect(pedigree.completeness('S', 'D').generations).toBe(2);
  expect(pedigree.completeness('S', 'E').generations).toBe(1);
  expect(pedigree.completeness('S', null).generations).toBe(0);
});

test('loops are exactly the animals that reach themselves', () => {
  const links = fc.array(fc.tuple(fc.nat(9), fc.nat(9)), { minLength: 9, maxLength: 9 });
  fc.assert(
    fc.property(links, (parents) => {
      const [sires, dams] = [0, 1].map((side) => Int32Array.from([0, ...parents.map((pair) => pair[side])]));
      const ancestors = (animal) => {
        const found = new Set([sires[animal], dams[animal]]);
        for (const next of found) found.add(sires[next]).add(dams[next]);
        return found;
      };
      const loops = findLoops(createLineage(sires, dams));
      for (let animal = 1; animal <= 9; animal++) {
        const mutual = [...ancestors(animal)].filter((other) => ancestors(other).has(animal)).sort();
        expect(loops.get(animal) ?? []).toEqual(mutual);
      }
    }),
  );
});

test('the warning follows the displayed figure', () => {
  expect(matingRisk({ sixGenerations: 0.0625, allGenerations: 0.0625 })).toBe('warning');
  expect(matingRisk({ sixGenerations: 0.062496, allGenerations: 0.062496 })).toBe('warning');
  expect(matingRisk({ sixGenerations: 0.0624, allGenerations: 0.0624 })).toBe('none');
  expect(matingRisk({ sixGenerations: 0.02, allGenerations: 0.0625 })).toBe('caution');
  expect(figuresDiffer({ sixGenerations: 0.02, allGenerations: 0.02004 })).toBe(false);
});
