import type { Column } from '@/models/importColumns';
import { KG_IN } from '@/models/units';

type Units = readonly [names: RegExp, factor: number][];

export const GRAM = 0.001;

const WEIGHT: Units = [
  [/^(kgs?|kilos?)$/, 1],
  [/^(lbs?|libras?|pounds)$/, KG_IN.lb],
  [/^(gr?|gramos|grams)$/, GRAM],
];
const DIAMETER: Units = [[/^([µμu]m?|mic|micras|micrones|microns?)$/, 1]];

const UNITS: Partial<Record<Column, Units>> = {
  birth_weight: WEIGHT,
  fleece_weight: WEIGHT,
  micron: DIAMETER,
  sd: DIAMETER,
  comfort_factor: [[/^%$/, 1]],
  staple_length: [
    [/^mm$/, 1],
    [/^cm$/, 10],
    [/^(in|inches|pulg|pulgadas)$/, 25.4],
  ],
};

export function hasUnits(column: Column): boolean {
  return column in UNITS;
}

/** What turns a figure in that unit into the stored one; undefined if the column has no such unit. */
export function factorOf(column: Column, unit: string): number | undefined {
  return UNITS[column]?.find(([names]) => names.test(unit))?.[1];
}
