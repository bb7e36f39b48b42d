import { isOnFarm } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import type { FleeceUnit } from '@/models/enums';
import { Herd, type HerdEntry } from '@/models/herd';
import type { CalendarDay, FiberRecord } from '@/models/types';
import { fromKg, roundTo, WEIGHT_DECIMALS } from '@/models/units';

export interface ShearingDay {
  /** The day's weighed fleeces, the last first. */
  fleeces: FiberRecord[];
  /** In the breeder's unit, added up as shown. */
  total: number;
  mean: number;
}

/** `records` are those of the season around this day, in the order entered. */
export function shearingDay(
  records: readonly FiberRecord[],
  day: CalendarDay,
  unit: FleeceUnit,
): ShearingDay {
  const fleeces = records
    .filter(({ shearDate, fleeceWeightKg }) => shearDate === day && fleeceWeightKg !== null)
    .reverse();
  const total = fleeces.reduce((sum, { fleeceWeightKg }) => sum + fromKg(fleeceWeightKg!, unit), 0);
  return {
    fleeces,
    total: roundTo(total, WEIGHT_DECIMALS[unit]),
    mean: roundTo(total / (fleeces.length || 1), 2),
  };
}

/** Those on the farm that were born by then, crias aside. */
export function oldEnoughToShear(herd: Herd, day: CalendarDay): HerdEntry[] {
  return herd.members.filter(
    ({ animal }) => isOnFarm(animal) && (animal.birthDate ?? '') <= day && categoryOn(animal, day) !== 'Cria',
  );
}

export function stillToShear(candidates: readonly HerdEntry[], records: readonly FiberRecord[]): HerdEntry[] {
  const shorn = new Set<string>();
  for (const { animalId, fleeceWeightKg } of records) if (fleeceWeightKg !== null) shorn.add(animalId);
  return candidates.filter(({ animal }) => !shorn.has(animal.id));
}
