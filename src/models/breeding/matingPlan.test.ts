import fc from 'fast-check';
import loadHighs from 'highs';
import { expect, test } from 'vitest';

import { female, male, tangledHerds, TODAY } from '@test/animals';
import { planProblem, solveWith } from '@test/highsPlan';
import { enumeratePaths } from '@test/pathEnumeration';

import { Herd } from '@/models/herd';
import { Pedigree } from '@/models/pedigree/pedigree';
import { finish } from '@/models/steps';
import { fitToBreed, planCandidates, startingChoices } from '@/selectors/planChoices';

import { assignDams, UNPLACED } from './assign';
import { makePlan, meanInbreeding } from './matingPlan';

const highs = await loadHighs();

test('the solver matches HiGHS with tight limits, forbidden pairs and ties', () => {
  const cost = fc.oneof(
    fc.constant(Infinity),
    fc.nat(3).map((n) => n / 64),
    fc.nat(1000).map((n) => n / 4000),
  );
  const problems = fc.array(fc.nat(5), { minLength: 1, maxLength: 7 }).chain((limits) =>
    fc.tuple(
      fc.array(fc.array(cost, { minLength: limits.length, maxLength: limits.length }), {
        maxLength: 25,
        size: 'max',
      }),
      fc.constant(limits),
    ),
  );
  fc.assert(
    fc.property(problems, ([costs, limits]) => {
      const sires = finish(
        assignDams(
          costs.map((row) => Float64Array.from(row)),
          limits,
        ),
      );
      limits.forEach((limit, sire) =>
        expect(sires.filter((chosen) => chosen === sire).length).toBeLessThanOrEqual(limit),
      );
      const used = sires.flatMap((sire, dam) => (sire === UNPLACED ? [] : costs[dam][sire]));
      const best = solveWith(highs, planProblem(costs, limits));
      expect(used).toHaveLength(best.placed);
      expect(used.reduce((sum, figure) => sum + figure, 0)).toBeCloseTo(best.total, 7);
    }),
    { numRuns: 300 },
  );
});

test('on herds of both breeds the plan is the best one, within a breed and under the warning level', () => {
  fc.assert(
    fc.property(tangledHerds(40), fc.infiniteStream(fc.nat(3)), (linked, rolls) => {
      const animals = linked.map((animal) => ({ ...animal, breed: rolls.next().value ? 'Huacaya' : 'Suri' }));
      const dams = animals.filter(({ sex }) => sex === 'F');
      const sires = animals
        .filter(({ sex }) => sex === 'M')
        .slice(-6)
        .map((animal) => ({ animal, limit: rolls.next().value }));
      const [six, all] = [enumeratePaths(animals), new Pedigree(animals)];
      const costs = dams.map((dam) =>
        sires.map(({ animal }) =>
          animal.breed !== dam.breed || six.offspring(animal.id, dam.id) >= 0.06245
            ? Infinity
            : all.inbreedingWith(dam.id, [animal.id])[0].allGenerations,
        ),
      );
      const best = solveWith(
        highs,
        planProblem(
          costs,
          sires.map(({ limit }) => limit),
        ),
      );
      const { pairs, unplaced } = finish(makePlan(new Pedigree(animals), { dams, sires, fixed: new Map() }));
      expect([pairs.length, unplaced.length]).toEqual([best.placed, dams.length - best.placed]);
      expect(meanInbreeding(pairs) * pairs.length).toBeCloseTo(best.total, 7);
    }),
  );
});

test('a fixed pair uses up its sire’s room, and each unplaced dam has her reason', () => {
  const herd = Herd.of([
    male('S'),
    female('A'),
    female('B'),
    female('KIN', 'S'),
    female('SURI', null, null, { breed: 'Suri' }),
  ]);
  const { chosenDams: dams, chosenSires } = planCandidates(fitToBreed(herd, TODAY), startingChoices(herd), {
    herd,
    matings: new Map(),
    today: TODAY,
  });
  expect(chosenSires).toMatchObject([{ limit: 3 }]);
  const plan = finish(
    makePlan(herd.pedigree, { dams, sires: [{ ...chosenSires[0], limit: 1 }], fixed: new Map([['B', 'S']]) }),
  );
  expect(plan.pairs).toMatchObject([{ dam: { id: 'B' } }]);
  expect(plan.unplaced.map(({ dam, reason }) => `${dam.id} ${reason}`)).toEqual([
    'A full',
    'KIN tooClose',
    'SURI noSire',
  ]);
  expect(plan.byChance).toBe(0.25 / 3);
});
