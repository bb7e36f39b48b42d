import type { Solution } from './solution';
import { TRAITS, type ByTrait, type Trait } from './traits';
import { isOnFarm } from '../animalRules';
import { BREEDS, PARENT_ROLES, type Breed, type ParentRole } from '../enums';
import type { Herd } from '../herd';
import { recordOf } from '../recordOf';
import { forEachInSteps, type Steps } from '../steps';
import type { Animal } from '../types';

/** With fewer, the figures would be mostly chance. */
export const MIN_TESTED = 20;

/** How crias differ from the herd's, in µm and kg. At least one of the two is known. */
export type Figure = ByTrait<number | null>;

/** The tests behind a figure: those of its micron or, if it has none, of its weight. */
export interface Evidence {
  trait: Trait;
  ownTests: number;
  offspring: number;
  parents: ParentRole[];
}

/** What each animal passes on: half its breeding value, measured from the mean of its breed on the farm. */
export interface PassedOn {
  /** The same for as long as only sales and the like shift the figures. */
  solution: Solution;
  /** Those in which too few animals are tested for any figure. */
  lacking: Trait[];
  hasFigures: boolean;
  /** Whether the animal is among those that the figures cover. */
  covers(animal: Animal): boolean;
  inTrait(animal: Animal, trait: Trait): number | null;
  of(animal: Animal): Figure | null;
  evidenceOf(animal: Animal): Evidence;
}

export function figureFrom(valueOf: (trait: Trait) => number | null): Figure | null {
  const figure = recordOf(TRAITS, valueOf);
  return TRAITS.some((trait) => figure[trait] !== null) ? figure : null;
}

export function* passedOnIn(herd: Herd, solution: Solution): Steps<PassedOn> {
  const { positions, sires, dams } = solution;
  function valueOf({ id }: Animal, trait: Trait): number | null {
    const { values, ownTests, testedOffspring, testedAnimals } = solution[trait];
    const at = positions.get(id);
    if (at === undefined || testedAnimals < MIN_TESTED) return null;
    return ownTests[at] + testedOffspring[at] + ownTests[sires[at]] + ownTests[dams[at]] > 0
      ? values[at]
      : null;
  }

  const totals: ByTrait<Record<Breed, { sum: number; count: number }>> = recordOf(TRAITS, () =>
    recordOf(BREEDS, () => ({ sum: 0, count: 0 })),
  );
  for (const trait of TRAITS)
    yield* forEachInSteps(herd.animals, (animal) => {
      const value = isOnFarm(animal) ? valueOf(animal, trait) : null;
      if (value === null) return;
      totals[trait][animal.breed].sum += value;
      totals[trait][animal.breed].count++;
    });

  function inTrait(animal: Animal, trait: Trait): number | null {
    const value = valueOf(animal, trait);
    const { sum, count } = totals[trait][animal.breed];
    // The only one of its breed would be compared with itself.
    return value === null || count < 2 ? null : (value - sum / count) / 2;
  }

  const lacking = TRAITS.filter((trait) => solution[trait].testedAnimals < MIN_TESTED);
  return {
    solution,
    lacking,
    hasFigures: lacking.length < TRAITS.length,
    covers: ({ id }) => positions.has(id),
    inTrait,
    of: (animal) => figureFrom((trait) => inTrait(animal, trait)),
    evidenceOf(animal) {
      const trait = inTrait(animal, 'micron') === null ? 'fleeceWeightKg' : 'micron';
      const { ownTests, testedOffspring } = solution[trait];
      const at = positions.get(animal.id)!;
      const links = { sire: sires, dam: dams };
      const parents = PARENT_ROLES.filter((role) => ownTests[links[role][at]] > 0);
      return { trait, ownTests: ownTests[at], offspring: testedOffspring[at], parents };
    },
  };
}
