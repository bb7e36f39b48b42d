import { countedFleeces } from '@/models/breedingValues/solution';
import type { FleeceUnit } from '@/models/enums';
import { FINENESS_CLASSES, finenessOf } from '@/models/fineness';
import { groupBy } from '@/models/groups';
import { daysOfPeriod, isWithin, type Period } from '@/models/period';
import { nearestOfSeason } from '@/models/recordRules';
import { forEachInSteps, type Steps } from '@/models/steps';
import type { Animal } from '@/models/types';
import { fromKg, roundTo, WEIGHT_DECIMALS } from '@/models/units';

import type { FiberBook } from '../breedingValues';

interface Fleece {
  animal: Animal;
  weight: number;
  fineness: string | null;
}

export interface Lot {
  /** One for each fleece. */
  animals: Animal[];
  /** In the breeder's unit, added up as the shearing shows them. */
  weight: number;
}

export interface Clip extends Lot {
  /** The heaviest first, each with its classes from the finest to the untested. */
  colors: (Lot & { color: string; classes: (Lot & { fineness: string | null })[] })[];
}

export function* clipOf({ herd, fiber, today }: FiberBook, period: Period, unit: FleeceUnit): Steps<Clip> {
  const days = daysOfPeriod(period, today);
  const fleeces: Fleece[] = [];
  yield* forEachInSteps(herd.counted.members, ({ animal }) => {
    const records = countedFleeces(animal, fiber, today);
    for (const { shearDate, fleeceWeightKg, micron: own } of records) {
      if (fleeceWeightKg === null || !isWithin(shearDate, days)) continue;
      // The lab's result can be a record of its own.
      const micron =
        own ??
        nearestOfSeason(
          records.filter((other) => other.micron !== null),
          shearDate,
        )?.micron;
      fleeces.push({
        animal,
        weight: fromKg(fleeceWeightKg, unit),
        fineness: micron ? finenessOf(micron) : null,
      });
    }
  });
  const lotOf = (some: readonly Fleece[]): Lot => ({
    animals: some.map(({ animal }) => animal),
    weight: roundTo(
      some.reduce((sum, { weight }) => sum + weight, 0),
      WEIGHT_DECIMALS[unit],
    ),
  });
  const colors = [...groupBy(fleeces, ({ animal }) => animal.fiberColor)].map(([color, own]) => {
    const byClass = groupBy(own, ({ fineness }) => fineness);
    const classes = [...FINENESS_CLASSES, null]
      .filter((fineness) => byClass.has(fineness))
      .map((fineness) => ({ fineness, ...lotOf(byClass.get(fineness)!) }));
    return { color, classes, ...lotOf(own) };
  });
  return { ...lotOf(fleeces), colors: colors.sort((a, b) => b.weight - a.weight) };
}
