import type { PlanRequest } from '@/models/breeding/matingPlan';
import { planGroups, type PlanGroup } from '@/models/breeding/planGroups';
import { isMatedThisSeason } from '@/models/breeding/workPlaces';
import { BREEDS, type Breed, type Sex } from '@/models/enums';
import { isHerdsire, unfitnessOf } from '@/models/fitness';
import { flocksAmong, inFlock } from '@/models/flocks';
import type { Herd, HerdEntry } from '@/models/herd';
import { parseDecimal } from '@/models/numbers';
import type { Animal, CalendarDay } from '@/models/types';

import { historyOf, type BreedingBook } from './damHistories';

/** What the breeder has changed from the defaults. */
export interface PlanChoices {
  breed: Breed | null;
  color: string | null;
  /** Of the dams. */
  flock: string | null;
  mixesColors: boolean;
  /** Dams and sires ticked or unticked by hand. */
  ticked: ReadonlyMap<string, boolean>;
  /** As typed, by sire. */
  limits: ReadonlyMap<string, string>;
}

/** With `damIds`, every other female starts unticked. */
export function startingChoices(herd: Herd, damIds?: readonly string[]): PlanChoices {
  const wanted = new Set(damIds);
  const others = damIds ? herd.animals.filter(({ id, sex }) => sex === 'F' && !wanted.has(id)) : [];
  return {
    breed: null,
    color: null,
    flock: null,
    mixesColors: false,
    ticked: new Map(others.map(({ id }) => [id, false])),
    limits: new Map(),
  };
}

export interface PlanCandidates {
  /** Of all fit dams, for narrowing. */
  colors: string[];
  flocks: string[];
  /** Those that can be ticked. */
  dams: HerdEntry[];
  males: HerdEntry[];
  chosenDams: Animal[];
  /** How many are left out as mated this season. */
  matedCount: number;
  tickedMales: Animal[];
  /** The ticked males that have dams to serve. A limit is NaN if it is not a whole number. */
  chosenSires: PlanRequest['sires'];
  groups: PlanGroup[];
}

/** Demo animals never mix with real ones: they are planned only while the breeder has none of her own to breed. */
export function plansForDemo({ animals }: Herd, today: CalendarDay): boolean {
  return !animals.some((animal) => !animal.isDemo && unfitnessOf(animal, today) === null);
}

export function fitToBreed(herd: Herd, today: CalendarDay): HerdEntry[] {
  const isDemo = plansForDemo(herd, today);
  return herd.members.filter(({ animal }) => animal.isDemo === isDemo && unfitnessOf(animal, today) === null);
}

/**
 * By default: every dam that has not been mated this season, and a breed's herdsires or, if it has none, its adult
 * males, each with an even share of his group.
 */
export function planCandidates(
  fit: readonly HerdEntry[],
  { breed, color, flock, mixesColors, ticked, limits }: PlanChoices,
  book: BreedingBook,
): PlanCandidates {
  const ofSex = (sex: Sex) =>
    fit.filter(({ animal }) => animal.sex === sex && (!breed || animal.breed === breed));
  const females = ofSex('F');
  const dams = inFlock(females, flock).filter(({ animal }) => color === null || animal.fiberColor === color);
  const mated = new Set(
    dams.filter(({ animal }) => !ticked.has(animal.id) && isMatedThisSeason(historyOf(animal, book))),
  );
  const chosenDams = dams
    .filter((entry) => ticked.get(entry.animal.id) ?? !mated.has(entry))
    .map(({ animal }) => animal);
  const males = ofSex('M');

  const tickedMales = BREEDS.flatMap((each) => {
    const own = males.map(({ animal }) => animal).filter((male) => male.breed === each);
    const hasHerdsire = own.some(isHerdsire);
    return own.filter((male) => ticked.get(male.id) ?? (!hasHerdsire || isHerdsire(male)));
  });
  const groups = planGroups(chosenDams, tickedMales, mixesColors);
  const chosenSires = groups.flatMap((group) =>
    group.sires.map((animal) => ({
      animal,
      limit: limits.has(animal.id)
        ? (parseDecimal(limits.get(animal.id)!, 0) ?? NaN)
        : Math.ceil(group.dams.length / group.sires.length),
    })),
  );
  const colors = [...new Set(females.map(({ animal }) => animal.fiberColor))].filter(Boolean);
  const flocks = flocksAmong(fit.flatMap(({ animal }) => (animal.sex === 'F' ? animal : [])));
  return {
    colors,
    flocks,
    dams,
    males,
    chosenDams,
    matedCount: mated.size,
    tickedMales,
    chosenSires,
    groups,
  };
}
