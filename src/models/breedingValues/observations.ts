import { likelyDayOf } from '../birthDates';
import { dayNumber } from '../dates';
import { BREEDS, SEXES } from '../enums';
import { memoize } from '../memoize';
import type { Steps } from '../steps';
import type { Animal, CalendarDay, FiberRecord } from '../types';
import type { Trait } from './traits';

const OLDEST_AGE_CLASS = 7;
const UNKNOWN_AGE = OLDEST_AGE_CLASS + 1;
/** A fleece that has grown for longer than this is two years'. */
const LONG_GROWTH_DAYS = 548;
const GROWTH = { first: 0, usual: 1, long: 2 };
const ANIMALS_PER_STEP = 1000;

/** How many classes each factor has: age, breed, sex and growth. Half-years follow them, and have no limit. */
const FACTOR_SIZES = [UNKNOWN_AGE + 1, BREEDS.length, SEXES.length, Object.keys(GROWTH).length];
const [AGES, BREED_COUNT, SEX_COUNT, GROWTHS] = FACTOR_SIZES;
const HALF_YEAR = FACTOR_SIZES.length;
const FACTORS_OF: Record<Trait, number[]> = {
  micron: [0, 1, HALF_YEAR],
  fleeceWeightKg: [0, 1, 2, 3, HALF_YEAR],
};

/** One trait's records. Those that share all their classes are one cell, and a herd has few cells. */
export interface Observations {
  /** The records of the animal at a position run from its start to the next one's. */
  starts: Int32Array;
  values: number[];
  cells: number[];
  /** The classes of each cell, numbered from 0. */
  classesOf: number[][];
  classCount: number;
  /** How many records each cell has. */
  cellSizes: Float64Array;
}

const asDigits = (day: CalendarDay): number => Number(day.replaceAll('-', ''));

/** `recordsOf` gives those that count, oldest first. A fleece of 0 kg was not weighed. */
export function* observationsOf(
  trait: Trait,
  animals: readonly Animal[],
  recordsOf: readonly (readonly FiberRecord[])[],
  today: CalendarDay,
): Steps<Observations> {
  const isWeight = trait === 'fleeceWeightKg';
  const datesOf = memoize((day: CalendarDay) => ({
    digits: asDigits(day),
    number: dayNumber(day),
    halfYear: 2 * parseInt(day, 10) + Number(day.slice(5) >= '07'),
  }));
  const classesOf: number[][] = [];
  const classNumbers = new Map<string, number>();
  const cellOf = memoize((key: number) => {
    const levels = FACTOR_SIZES.map((size) => {
      const level = key % size;
      key = (key - level) / size;
      return level;
    }).concat(key);
    const names = FACTORS_OF[trait].map((factor) => `${factor} ${levels[factor]}`);
    for (const name of names) if (!classNumbers.has(name)) classNumbers.set(name, classNumbers.size);
    return classesOf.push(names.map((name) => classNumbers.get(name)!)) - 1;
  });

  const starts = new Int32Array(animals.length + 2);
  const values: number[] = [];
  const cells: number[] = [];
  for (let index = 0; index < animals.length; index++) {
    if (index % ANIMALS_PER_STEP === 0) yield index / animals.length;
    const { birthDate, breed, sex } = animals[index];
    const records = recordsOf[index];
    const born = birthDate === null ? null : datesOf(likelyDayOf(birthDate, today)).digits;
    const kind = BREEDS.indexOf(breed) + (isWeight ? BREED_COUNT * SEXES.indexOf(sex) : 0);
    let previous = null;
    for (let i = 0; i < records.length; i++) {
      const value = records[i][trait];
      if (!value) continue;
      const { digits, number, halfYear } = datesOf(records[i].shearDate);
      const years = born === null ? 0 : ((digits - born) / 10_000) | 0;
      const age = born === null ? UNKNOWN_AGE : years < OLDEST_AGE_CLASS ? years : OLDEST_AGE_CLASS;
      const growth =
        !isWeight || previous === null
          ? GROWTH.first
          : number - previous > LONG_GROWTH_DAYS
            ? GROWTH.long
            : GROWTH.usual;
      previous = number;
      values.push(value);
      cells.push(cellOf(age + AGES * (kind + BREED_COUNT * SEX_COUNT * (growth + GROWTHS * halfYear))));
    }
    starts[index + 2] = values.length;
  }
  const cellSizes = new Float64Array(classesOf.length);
  for (let j = 0; j < cells.length; j++) cellSizes[cells[j]]++;
  return { starts, values, cells, classesOf, cellSizes, classCount: classNumbers.size };
}
