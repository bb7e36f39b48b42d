import { likelyDayOf } from '@/models/birthDates';
import type { Trait } from '@/models/breedingValues/traits';
import { dayNumber } from '@/models/dates';
import { sortByNumber } from '@/models/groups';
import type { HerdEntry } from '@/models/herd';
import type { Shortlist } from '@/models/shortlists';
import type { Animal } from '@/models/types';

import type { ListFacts } from './filters';
import { latestMicron } from './history';

type SortKey = (animal: Animal, facts: ListFacts) => number | null;

const birth: SortKey = ({ birthDate }, { today }) =>
  birthDate ? dayNumber(likelyDayOf(birthDate, today)) : null;
const micron: SortKey = ({ id }, { fiber, today }) => latestMicron(fiber?.get(id) ?? [], today);
const passing =
  (trait: Trait): SortKey =>
  (animal, { passedOn }) =>
    passedOn?.inTrait(animal, trait) ?? null;

const ORDERS = {
  tag: null,
  youngest: { keyOf: birth, sign: -1, needs: null },
  oldest: { keyOf: birth, sign: 1, needs: null },
  finest: { keyOf: micron, sign: 1, needs: 'fiber' },
  coarsest: { keyOf: micron, sign: -1, needs: 'fiber' },
  finestCrias: { keyOf: passing('micron'), sign: 1, needs: 'passedOn' },
  coarsestCrias: { keyOf: passing('micron'), sign: -1, needs: 'passedOn' },
  heaviestCrias: { keyOf: passing('fleeceWeightKg'), sign: -1, needs: 'passedOn' },
} as const;

export type Sort = keyof typeof ORDERS;
export const SORTS = Object.keys(ORDERS) as Sort[];

/** The order that choosing a shortlist brings with it. */
export const SORT_OF_SHORTLIST: Partial<Record<Shortlist, Sort>> = {
  bestSires: 'finestCrias',
  youngStock: 'finestCrias',
  damsToReview: 'coarsestCrias',
};

export function neededToSort(sort: Sort): 'fiber' | 'passedOn' | null {
  return ORDERS[sort]?.needs ?? null;
}

/** Equals keep their tag order, and those with nothing to sort by come last. */
export function sortHerd(entries: readonly HerdEntry[], sort: Sort, facts: ListFacts): readonly HerdEntry[] {
  const order = ORDERS[sort];
  if (!order) return entries;
  const { keyOf, sign } = order;
  return sortByNumber(entries, ({ animal }) => sign * (keyOf(animal, facts) ?? sign * Infinity));
}
