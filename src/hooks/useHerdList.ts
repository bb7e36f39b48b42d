import { useMemo, useState } from 'react';

import { currentDay } from '@/models/dates';
import type { Failure } from '@/models/failure';
import { isMember, type HerdEntry } from '@/models/herd';
import { filterHerd, needsFiber, NO_FILTERS, sortHerd, type Filters, type Sort } from '@/selectors/filters';
import { search } from '@/selectors/search';
import type { Arrival } from '@/storage/session';

import { useBookState, useHerd } from './useBook';
import { useCurrentMatings } from './useBreedingBook';
import { useAllRecords } from './useRecords';
import { useSession } from './useSession';

export interface HerdList {
  shown: readonly HerdEntry[];
  /** The counts leave out paper ancestors. */
  matching: number;
  total: number;
  isEmpty: boolean;
  query: string;
  setQuery(query: string): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  clearFilters(): void;
  sort: Sort;
  setSort(sort: Sort): void;
  /** The records that the order or a filter needs are being read, or can't be. */
  reading: 'loading' | Failure | null;
  damagedRecords: number;
  hasDamagedSettings: boolean;
  /** What replaced the whole book, until the herd changes again. */
  arrival: Arrival | null;
}

export function useHerdList(): HerdList {
  const herd = useHerd();
  const { phase } = useSession();
  const [herdAtStart] = useState(herd);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  // Only a search finds the ancestors that are known on paper, unless they are all that the book holds.
  const showsAncestors = query.trim() !== '' || herd.members.length === 0;
  const [sort, setSort] = useState<Sort>('tag');
  const fiber = useAllRecords('fiberRecords', needsFiber(sort));
  const needsMatings = filters.reproStatus !== null;
  const matings = useCurrentMatings(needsMatings);
  const today = currentDay();
  const filtered = useMemo(() => {
    if (needsMatings && !matings.records) return [];
    const book = { herd, matings: matings.records ?? new Map(), today };
    return sortHerd(
      filterHerd(showsAncestors ? herd.entries : herd.members, filters, book),
      sort,
      fiber.records,
      today,
    );
  }, [herd, showsAncestors, filters, sort, fiber.records, needsMatings, matings.records, today]);
  const unread = [needsFiber(sort) && fiber, needsMatings && matings].find(
    (needed) => needed && !needed.records,
  );
  const shown = useMemo(() => search(filtered, query), [filtered, query]);

  function clearFilters(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  // An old search must not hide an animal that was just added.
  const [knownCount, setKnownCount] = useState(herd.animals.length);
  if (knownCount !== herd.animals.length) {
    setKnownCount(herd.animals.length);
    if (herd.animals.length > knownCount) clearFilters();
  }

  return {
    shown,
    matching:
      showsAncestors && herd.members.length < herd.entries.length
        ? shown.filter(isMember).length
        : shown.length,
    total: herd.members.length,
    isEmpty: herd.animals.length === 0,
    query,
    setQuery,
    filters,
    setFilters,
    clearFilters,
    sort,
    setSort,
    reading: unread ? (unread.failure ?? 'loading') : null,
    damagedRecords: useBookState((state) => state.damaged.length),
    hasDamagedSettings: useBookState((state) => state.settingsEntry === 'damaged'),
    arrival: phase.kind === 'open' && herd === herdAtStart ? phase.arrival : null,
  };
}
