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

interface Order {
  keyOf: SortKey;
  sign: number;
  /** Every fleece, or what each animal passes on in a trait. */
  needs?: 'fiber' | Trait;
}

const birth: SortKey = ({ birthDate }, { today }) =>
  birthDate ? dayNumber(likelyDayOf(birthDate, today)) : null;
const micron: SortKey = ({ id }, { fiber, today }) => latestMicron(fiber?.get(id) ?? [], today);
const byFigure = (trait: Trait, sign: number): Order => ({
  keyOf: (animal, { passedOn }) => passedOn?.inTrait(animal, trait) ?? null,
  sign,
  needs: trait,
});

const ORDERS = {
  tag: null,
  youngest: { keyOf: birth, sign: -1 },
  oldest: { keyOf: birth, sign: 1 },
  finest: { keyOf: micron, sign: 1, needs: 'fiber' },
  coarsest: { keyOf: micron, sign: -1, needs: 'fiber' },
  finestCrias: byFigure('micron', 1),
  coarsestCrias: byFigure('micron', -1),
  heaviestCrias: byFigure('fleeceWeightKg', -1),
} satisfies Record<string, Order | null>;

export type Sort = keyof typeof ORDERS;
export const SORTS = Object.keys(ORDERS) as Sort[];

/** The order that choosing a shortlist brings with it. */
export const SORT_OF_SHORTLIST: Partial<Record<Shortlist, Sort>> = {
  bestSires: 'finestCrias',
  youngStock: 'finestCrias',
  damsToReview: 'coarsestCrias',
};

export function neededToSort(sort: Sort): Order['needs'] {
  const order: Order | null = ORDERS[sort];
  return order?.needs;
}

/** Equals keep their tag order, and those with nothing to sort by come last. */
export function sortHerd(entries: readonly HerdEntry[], sort: Sort, facts: ListFacts): readonly HerdEntry[] {
  const order = ORDERS[sort];
  if (!order) return entries;
  const { keyOf, sign } = order;
  return sortByNumber(entries, ({ animal }) => sign * (keyOf(animal, facts) ?? sign * Infinity));
}
