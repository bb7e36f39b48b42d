import { useCallback, useMemo, useState } from 'react';

import { isOnFarm } from '@/models/animalRules';
import type { Failure } from '@/models/failure';
import { isMember, type HerdEntry } from '@/models/herd';
import type { Shortlist } from '@/models/shortlists';
import type { Animal } from '@/models/types';
import {
  activeFilters,
  filterHerd,
  NO_FILTERS,
  openingFilters,
  type Filters,
  type ListFacts,
} from '@/selectors/filters';
import { search } from '@/selectors/search';
import { SORT_OF_SHORTLIST, sortHerd, type Sort } from '@/selectors/sorts';
import type { Arrival } from '@/storage/session';

import { useBookState, useHerd } from '../useBook';
import { useListFacts } from './useListFacts';
import { useSession } from '../useSession';

export interface HerdList {
  shown: readonly HerdEntry[];
  /** The counts leave out paper ancestors, unless the filter is for them. */
  matching: number;
  total: number;
  isEmpty: boolean;
  query: string;
  setQuery(query: string): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  /** By more than the list opens with. */
  isNarrowed: boolean;
  clearFilters(): void;
  /** How many more the search finds without the filters. */
  hidden: number;
  /** Lifts the filters for this search. */
  showHidden(): void;
  sort: Sort;
  setSort(sort: Sort): void;
  /** The records that the order or a filter needs are being read, or can't be. */
  reading: 'loading' | Failure | null;
  facts: ListFacts | undefined;
  damagedRecords: number;
  hasDamagedSettings: boolean;
  /** What replaced the whole book, until the herd changes again. */
  arrival: Arrival | null;
}

/** The report opens the list on a shortlist, or on the animals behind a number. */
export interface ListScope {
  shortlist?: Shortlist;
  animalIds?: readonly string[];
}

const sortOf = (shortlist?: Shortlist | null) => (shortlist ? SORT_OF_SHORTLIST[shortlist] : undefined);

export function useHerdList({ shortlist, animalIds }: ListScope = {}): HerdList {
  const herd = useHerd();
  const { phase } = useSession();
  const [herdAtStart] = useState(herd);
  const [query, setQuery] = useState('');
  const opening = useMemo(
    () => ({ ...(animalIds ? NO_FILTERS : openingFilters(herd)), shortlist: shortlist ?? null }),
    [herd, animalIds, shortlist],
  );
  const [chosen, setChosen] = useState(opening);
  const [isLifted, setLifted] = useState(false);
  const isSearching = query.trim() !== '';
  if (isLifted && !isSearching) setLifted(false);
  const filters = isLifted ? NO_FILTERS : chosen;
  const isOfAncestors = filters.status === 'ancestorOnly';
  // Only a search or their own filter finds the ancestors that are known on paper, unless they are all that the book holds.
  const showsAncestors = isSearching || isOfAncestors || herd.members.length === 0;
  const [sort, setSort] = useState(sortOf(shortlist) ?? 'tag');
  const { facts, reading } = useListFacts(filters, sort);

  const scoped = useMemo(() => {
    const ids = animalIds && new Set(animalIds);
    return ids && herd.entries.filter(({ animal }) => ids.has(animal.id));
  }, [herd, animalIds]);
  const entries = scoped ?? (showsAncestors ? herd.entries : herd.members);
  const filtered = useMemo(
    () => (facts ? sortHerd(filterHerd(entries, filters, facts), sort, facts) : []),
    [entries, filters, sort, facts],
  );
  const shown = useMemo(() => search(filtered, query), [filtered, query]);

  const outside = useMemo(() => {
    if (!isSearching || filtered.length === entries.length) return [];
    const inside = new Set(filtered);
    return entries.filter((entry) => !inside.has(entry));
  }, [entries, filtered, isSearching]);
  const hidden = useMemo(() => search(outside, query).length, [outside, query]);

  const setFilters = useCallback(
    (next: Filters) => {
      setLifted(false);
      setChosen(next);
      if (next.shortlist !== chosen.shortlist) setSort((before) => sortOf(next.shortlist) ?? before);
    },
    [chosen.shortlist],
  );

  function clearFilters(): void {
    setQuery('');
    setFilters(opening);
  }

  // An old search or filter must not hide an animal that was just added, nor outlast its flock.
  const [known, setKnown] = useState(herd);
  if (known !== herd) {
    setKnown(herd);
    if (herd.animals.length > known.animals.length) {
      const isNew = (animal: Animal) => isOnFarm(animal) && !known.get(animal.id);
      const isHidden =
        filtered.filter(({ animal }) => isNew(animal)).length < herd.animals.filter(isNew).length;
      setQuery('');
      if (isHidden || !known.animals.some(isOnFarm)) setFilters(opening);
    } else if (chosen.flock !== null && !herd.flocks.includes(chosen.flock))
      setChosen({ ...chosen, flock: null });
  }

  return {
    shown,
    matching:
      showsAncestors && !isOfAncestors && herd.members.length < herd.entries.length
        ? shown.filter(isMember).length
        : shown.length,
    total:
      scoped?.length ?? (isOfAncestors ? herd.entries.length - herd.members.length : herd.members.length),
    isEmpty: herd.animals.length === 0,
    query,
    setQuery,
    filters,
    setFilters,
    isNarrowed: activeFilters(filters).some((key) => filters[key] !== opening[key]),
    clearFilters,
    hidden: reading ? 0 : hidden,
    showHidden: () => setLifted(true),
    sort,
    setSort,
    reading,
    facts,
    damagedRecords: useBookState((state) => state.damaged.length),
    hasDamagedSettings: useBookState((state) => state.settingsEntry === 'damaged'),
    arrival: phase.kind === 'open' && herd === herdAtStart ? phase.arrival : null,
  };
}
