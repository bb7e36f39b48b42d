import type { FiberMeasure, FleeceUnit } from './enums';
import type { FiberMeasures } from './types';

export const KG_IN: Record<FleeceUnit, number> = { kg: 1, lb: 0.45359237 };

/** Weights are stored to the gram, so a third decimal of a pound would not read back as typed. */
export const WEIGHT_DECIMALS: Record<FleeceUnit, number> = { kg: 3, lb: 2 };

export function roundTo(value: number, decimals: number): number {
  // The nudge rounds a half up even where floating point has left it just short, as in 4.715.
  return Math.round(value * 10 ** decimals * (1 + 1e-14)) / 10 ** decimals;
}

export function toKg(weight: number, unit: FleeceUnit): number {
  return roundTo(weight * KG_IN[unit], WEIGHT_DECIMALS.kg);
}

export function fromKg(kg: number, unit: FleeceUnit): number {
  return roundTo(kg / KG_IN[unit], WEIGHT_DECIMALS[unit]);
}

/** With a further decimal where it takes one to get the same grams back. */
export function exactlyFromKg(kg: number, unit: FleeceUnit): number {
  const shown = fromKg(kg, unit);
  return toKg(shown, unit) === kg ? shown : roundTo(kg / KG_IN[unit], WEIGHT_DECIMALS[unit] + 1);
}

/** A measure in the unit that the breeder uses. */
export function shownMeasure(record: FiberMeasures, measure: FiberMeasure, unit: FleeceUnit): number | null {
  const value = record[measure];
  return value !== null && measure === 'fleeceWeightKg' ? fromKg(value, unit) : value;
}
