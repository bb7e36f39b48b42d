import type { FiberMeasure, FleeceUnit } from './enums';
import type { FiberMeasures } from './types';

const KG_IN_POUND = 0.45359237;

export const KG_IN: Record<FleeceUnit, number> = { kg: 1, lb: KG_IN_POUND };

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** Weights are stored to the gram. */
export function toKg(weight: number, unit: FleeceUnit): number {
  return roundTo(weight * KG_IN[unit], 3);
}

/** The shortest figure that is stored as this weight, so that one typed in pounds reads back as typed. */
export function fromKg(kg: number, unit: FleeceUnit): number {
  const short = roundTo(kg / KG_IN[unit], 2);
  return toKg(short, unit) === kg ? short : roundTo(kg / KG_IN[unit], 3);
}

/** A measure in the unit that the breeder uses. */
export function shownMeasure(record: FiberMeasures, measure: FiberMeasure, unit: FleeceUnit): number | null {
  const value = record[measure];
  return value !== null && measure === 'fleeceWeightKg' ? fromKg(value, unit) : value;
}
