import { likelyDayOf } from '@/models/birthDates';
import { countedFleeces } from '@/models/breedingValues/solution';
import { ADULT_FROM_MONTHS } from '@/models/category';
import { daysBetween, isMonthsBefore } from '@/models/dates';
import { addTo } from '@/models/groups';
import { SHEARING_SEASON_DAYS } from '@/models/recordRules';
import { forEachInSteps, type Steps } from '@/models/steps';
import type { Animal } from '@/models/types';

import { workOutPassedOn, type FiberBook } from '../breedingValues';

const MOST_YEARS = 20;
/** A year with less than this share of the fullest one, such as that of one bought sire, says nothing of the herd. */
const LEAST_SHARE = 0.05;

/** Oldest first. */
export type Trend = { year: number; micron: number }[];

function* meansByYear(
  { herd }: FiberBook,
  pointOf: (animal: Animal) => [day: string, micron: number] | undefined,
): Steps<Trend> {
  const byYear = new Map<number, number[]>();
  yield* forEachInSteps(herd.counted.members, ({ animal }) => {
    const point = animal.birthDate === null ? undefined : pointOf(animal);
    if (point) addTo(byYear, parseInt(point[0], 10), point[1]);
  });
  const most = Math.max(...[...byYear.values()].map(({ length }) => length));
  return [...byYear]
    .filter(([, all]) => all.length >= most * LEAST_SHARE)
    .map(([year, all]) => ({ year, micron: all.reduce((sum, micron) => sum + micron, 0) / all.length }))
    .sort((a, b) => a.year - b.year)
    .slice(-MOST_YEARS);
}

/** By year of shearing. Fiber coarsens with age, so only the young compare. */
export function firstFleeceTrend(book: FiberBook): Steps<Trend> {
  return meansByYear(book, (animal) => {
    const records = countedFleeces(animal, book.fiber, book.today);
    const tested = records.find(({ micron }) => micron !== null);
    if (!tested || daysBetween(records[0].shearDate, tested.shearDate) > SHEARING_SEASON_DAYS)
      return undefined;
    const { shearDate } = records[0];
    const isYoung = !isMonthsBefore(likelyDayOf(animal.birthDate!, book.today), shearDate, ADULT_FROM_MONTHS);
    return isYoung ? [shearDate, tested.micron!] : undefined;
  });
}

/** The mean breeding value by year of birth, from that of today's herd. An animal passes on half of its own. */
export function* inheritedTrend(book: FiberBook): Steps<Trend> {
  const passedOn = yield* workOutPassedOn(book);
  return yield* meansByYear(book, (animal) => {
    const micron = passedOn.inTrait(animal, 'micron');
    return micron === null ? undefined : [animal.birthDate!, 2 * micron];
  });
}
