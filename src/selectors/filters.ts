import { isOnFarm } from '@/models/animalRules';
import { likelyDayOf } from '@/models/birthDates';
import { categoryOn } from '@/models/category';
import type { Breed, Category, ReproStatus, Sex, Status } from '@/models/enums';
import { sortByNumber } from '@/models/groups';
import { Herd, type HerdEntry } from '@/models/herd';
import type { Animal, ByAnimal, CalendarDay, FiberRecord } from '@/models/types';

import { reproStateOf, type BreedingBook } from './damHistories';
import { latestMicron } from './history';

export interface Filters {
  sex: Sex | null;
  breed: Breed | null;
  status: Status | 'ancestorOnly' | null;
  category: Category | null;
  reproStatus: ReproStatus | null;
  fiberColor: string | null;
  flock: string | null;
}

export const NO_FILTERS: Filters = {
  sex: null,
  breed: null,
  status: null,
  category: null,
  reproStatus: null,
  fiberColor: null,
  flock: null,
};

const ONLY_ACTIVE: Filters = { ...NO_FILTERS, status: 'Active' };

/** The list opens on the animals that are there to work with. */
export function openingFilters({ animals }: Herd): Filters {
  return animals.length === 0 || animals.some(isOnFarm) ? ONLY_ACTIVE : NO_FILTERS;
}

export function activeFilters(filters: Filters): (keyof Filters)[] {
  return (Object.keys(filters) as (keyof Filters)[]).filter((key) => filters[key] !== null);
}

function valueOf(animal: Animal, key: keyof Filters, book: BreedingBook): string | null {
  if (key === 'reproStatus') return reproStateOf(animal, book).reproStatus;
  return key === 'category' ? categoryOn(animal, book.today) : animal[key];
}

/** Only the reproductive status needs the book's matings. */
export function filterHerd(
  entries: readonly HerdEntry[],
  filters: Filters,
  book: BreedingBook,
): readonly HerdEntry[] {
  return activeFilters(filters).reduce(
    (left, key) =>
      left.filter(({ animal }) =>
        key === 'status' && filters.status === 'ancestorOnly'
          ? animal.isAncestorOnly
          : valueOf(animal, key, book) === filters[key],
      ),
    entries,
  );
}

export const SORTS = ['tag', 'youngest', 'oldest', 'finest', 'coarsest'] as const;
export type Sort = (typeof SORTS)[number];

export function needsFiber(sort: Sort): boolean {
  return sort === 'finest' || sort === 'coarsest';
}

/** Equals keep their tag order, and those with nothing to sort by come last. */
export function sortHerd(
  entries: readonly HerdEntry[],
  sort: Sort,
  fiber: ByAnimal<FiberRecord> | undefined,
  today: CalendarDay,
): readonly HerdEntry[] {
  if (sort === 'tag') return entries;
  const keyOf = needsFiber(sort)
    ? ({ id }: Animal) => latestMicron(fiber?.get(id) ?? [], today)
    : ({ birthDate }: Animal) =>
        birthDate ? Number(likelyDayOf(birthDate, today).replaceAll('-', '')) : null;
  const sign = sort === 'youngest' || sort === 'coarsest' ? -1 : 1;
  return sortByNumber(entries, ({ animal }) => sign * (keyOf(animal) || sign * Infinity));
}
