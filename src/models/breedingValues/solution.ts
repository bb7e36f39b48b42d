import type { Herd } from '../herd';
import { forEachInSteps, type Steps } from '../steps';
import { compareText } from '../text';
import type { Animal, ByAnimal, CalendarDay, FiberRecord } from '../types';
import { inheritanceOf, type Inheritance } from './inheritance';
import { observationsOf } from './observations';
import { solve } from './solver';
import { shrinkageOf, type ByTrait, type Trait } from './traits';

/** By an animal's position. */
export interface TraitSolution {
  values: Float64Array;
  ownTests: Int32Array;
  testedOffspring: Int32Array;
  testedAnimals: number;
}

export interface Solution extends Pick<Inheritance, 'sires' | 'dams'>, ByTrait<TraitSolution> {
  positions: ReadonlyMap<string, number>;
}

const NONE: readonly FiberRecord[] = [];

/** Oldest first. An invented record says nothing of a real animal, and a future one nothing yet. */
export function countedFleeces(
  animal: Animal,
  fiber: ByAnimal<FiberRecord>,
  today: CalendarDay,
): readonly FiberRecord[] {
  const records = fiber.get(animal.id) ?? NONE;
  const counts = ({ shearDate, isDemo }: FiberRecord) => shearDate <= today && (animal.isDemo || !isDemo);
  let isReady = true;
  for (let i = 0; isReady && i < records.length; i++)
    isReady = counts(records[i]) && (i === 0 || records[i - 1].shearDate <= records[i].shearDate);
  return isReady ? records : records.filter(counts).sort((a, b) => compareText(a.shearDate, b.shearDate));
}

function* solveTrait(
  trait: Trait,
  inheritance: Inheritance,
  fleeces: readonly (readonly FiberRecord[])[],
  today: CalendarDay,
): Steps<TraitSolution> {
  const { animals, sires, dams } = inheritance;
  const observations = yield* observationsOf(trait, animals, fleeces, today);
  const values = yield* solve({ ...inheritance, ...observations, ...shrinkageOf(trait) });
  const ownTests = new Int32Array(sires.length);
  const testedOffspring = new Int32Array(sires.length);
  let testedAnimals = 0;
  for (let animal = 1; animal < sires.length; animal++) {
    ownTests[animal] = observations.starts[animal + 1] - observations.starts[animal];
    if (ownTests[animal] === 0) continue;
    testedAnimals++;
    testedOffspring[sires[animal]]++;
    testedOffspring[dams[animal]]++;
  }
  return { values, ownTests, testedOffspring, testedAnimals };
}

/** The breeding values of all the herd's animals, for both traits. */
export function* solveHerd(herd: Herd, fiber: ByAnimal<FiberRecord>, today: CalendarDay): Steps<Solution> {
  const inheritance = yield* inheritanceOf(herd);
  const positions = new Map<string, number>();
  const fleeces: (readonly FiberRecord[])[] = [];
  yield* forEachInSteps(inheritance.animals, (animal, index) => {
    positions.set(animal.id, index + 1);
    fleeces.push(countedFleeces(animal, fiber, today));
  });
  return {
    sires: inheritance.sires,
    dams: inheritance.dams,
    positions,
    micron: yield* solveTrait('micron', inheritance, fleeces, today),
    fleeceWeightKg: yield* solveTrait('fleeceWeightKg', inheritance, fleeces, today),
  };
}

/** Whether two states of a herd have the same breeding values, given the same fleeces. */
export function haveSameValues(one: Herd, other: Herd): boolean {
  const isAlike = (a: Animal, b: Animal | undefined) =>
    a.sireId === b?.sireId &&
    a.damId === b.damId &&
    a.birthDate === b.birthDate &&
    a.breed === b.breed &&
    a.sex === b.sex &&
    a.isDemo === b.isDemo;
  return (
    one.animals.length === other.animals.length &&
    one.animals.every(
      (animal, index) => animal === other.animals[index] || isAlike(animal, other.get(animal.id)),
    )
  );
}
