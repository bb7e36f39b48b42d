import { isOnFarm } from '@/models/animalRules';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { categoryOn } from '@/models/category';
import type { Breed, Category, ReproStatus, Sex, Status } from '@/models/enums';
import { Herd, type HerdEntry } from '@/models/herd';
import type { ReviewReason, Shortlist } from '@/models/shortlists';
import { hasLeftUndated, isBornWithNoDam } from '@/models/stay';
import type { Animal, ByAnimal, FiberRecord } from '@/models/types';

import { reproStateOf, type BreedingBook } from './damHistories';

export interface Filters {
  sex: Sex | null;
  breed: Breed | null;
  status: Status | 'ancestorOnly' | null;
  category: Category | null;
  reproStatus: ReproStatus | null;
  fiberColor: string | null;
  flock: string | null;
  shortlist: Shortlist | null;
}

export const NO_FILTERS: Filters = {
  sex: null,
  breed: null,
  status: null,
  category: null,
  reproStatus: null,
  fiberColor: null,
  flock: null,
  shortlist: null,
};

const ONLY_ACTIVE: Filters = { ...NO_FILTERS, status: 'Active' };

/** The list opens on the animals that are there to work with. */
export function openingFilters({ animals }: Herd): Filters {
  return animals.length === 0 || animals.some(isOnFarm) ? ONLY_ACTIVE : NO_FILTERS;
}

export function activeFilters(filters: Filters): (keyof Filters)[] {
  return (Object.keys(filters) as (keyof Filters)[]).filter((key) => filters[key] !== null);
}

/** What the filters and the order may need besides the herd. */
export interface ListFacts extends BreedingBook {
  fiber?: ByAnimal<FiberRecord>;
  passedOn?: PassedOn;
  toReview?: ReadonlyMap<string, readonly ReviewReason[]>;
}

const IS_ON_SHORTLIST: Record<Shortlist, (animal: Animal, facts: ListFacts) => boolean> = {
  bestSires: (animal, { today }) => ['Herdsire', 'Adult Male'].includes(categoryOn(animal, today)),
  youngStock: (animal, { today }) => categoryOn(animal, today) === 'Tui',
  damsToReview: ({ id }, { toReview }) => toReview?.has(id) === true,
  noCria: ({ id }, { toReview }) => toReview?.get(id)?.includes('noCria') === true,
  leftUndated: hasLeftUndated,
  noDam: isBornWithNoDam,
};

function matches(animal: Animal, key: keyof Filters, filters: Filters, facts: ListFacts): boolean {
  if (key === 'shortlist')
    return (
      IS_ON_SHORTLIST[filters.shortlist!](animal, facts) && facts.herd.counted.get(animal.id) !== undefined
    );
  if (key === 'reproStatus') return reproStateOf(animal, facts).reproStatus === filters.reproStatus;
  if (key === 'category') return categoryOn(animal, facts.today) === filters.category;
  return key === 'status' && filters.status === 'ancestorOnly'
    ? animal.isAncestorOnly
    : animal[key] === filters[key];
}

export function filterHerd(
  entries: readonly HerdEntry[],
  filters: Filters,
  facts: ListFacts,
): readonly HerdEntry[] {
  return activeFilters(filters).reduce(
    (left, key) => left.filter(({ animal }) => matches(animal, key, filters, facts)),
    entries,
  );
}
