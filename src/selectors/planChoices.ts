import type { PlanRequest } from '@/models/breeding/matingPlan';
import { BREEDS, type Breed, type Sex } from '@/models/enums';
import { isHerdsire, unfitnessOf } from '@/models/fitness';
import type { Herd, HerdEntry } from '@/models/herd';
import { parseDecimal } from '@/models/numbers';
import type { Animal, CalendarDay } from '@/models/types';

/** What the breeder has changed from the defaults. */
export interface PlanChoices {
  breed: Breed | null;
  color: string | null;
  /** Dams and sires ticked or unticked by hand. */
  ticked: ReadonlyMap<string, boolean>;
  /** As typed, by sire. */
  limits: ReadonlyMap<string, string>;
}

/** With `damIds`, every other female starts unticked. */
export function startingChoices(herd: Herd, damIds?: readonly string[]): PlanChoices {
  const wanted = new Set(damIds);
  const females = damIds ? herd.animals.filter(({ sex }) => sex === 'F') : [];
  return {
    breed: null,
    color: null,
    ticked: new Map(females.map(({ id }) => [id, wanted.has(id)])),
    limits: new Map(),
  };
}

export interface PlanCandidates {
  /** Of all fit dams, for narrowing. */
  colors: string[];
  /** Those that can be ticked. */
  dams: HerdEntry[];
  males: HerdEntry[];
  chosenDams: Animal[];
  /** A limit is NaN if it is not a whole number. */
  chosenSires: PlanRequest['sires'];
}

export function fitToBreed(herd: Herd, today: CalendarDay): HerdEntry[] {
  return herd.members.filter(({ animal }) => unfitnessOf(animal, today) === null);
}

/** By default: every dam, and a breed's herdsires or, if it has none, its adult males, each with an even share. */
export function planCandidates(
  fit: readonly HerdEntry[],
  { breed, color, ticked, limits }: PlanChoices,
): PlanCandidates {
  const ofSex = (sex: Sex) =>
    fit.filter(({ animal }) => animal.sex === sex && (!breed || animal.breed === breed));
  const females = ofSex('F');
  const dams = females.filter(({ animal }) => color === null || animal.fiberColor === color);
  const chosenDams = dams.map(({ animal }) => animal).filter(({ id }) => ticked.get(id) ?? true);
  const males = ofSex('M');

  const chosenSires = BREEDS.flatMap((each) => {
    const damCount = chosenDams.filter((dam) => dam.breed === each).length;
    const own = damCount > 0 ? males.map(({ animal }) => animal).filter((male) => male.breed === each) : [];
    const hasHerdsire = own.some(isHerdsire);
    const sires = own.filter((male) => ticked.get(male.id) ?? (!hasHerdsire || isHerdsire(male)));
    const share = Math.ceil(damCount / sires.length);
    return sires.map((animal) => ({
      animal,
      limit: limits.has(animal.id) ? (parseDecimal(limits.get(animal.id)!, 0) ?? NaN) : share,
    }));
  });
  const colors = [...new Set(females.map(({ animal }) => animal.fiberColor))].filter(Boolean);
  return { colors, dams, males, chosenDams, chosenSires };
}
