import { useMemo, useState } from 'react';

import type { HerdEntry } from '@/models/herd';
import { filterHerd, NO_FILTERS, search, type Filters } from '@/selectors/search';

import { useBookState, useHerd } from './useBook';
import { useSession } from './useSession';

export interface HerdList {
  shown: readonly HerdEntry[];
  total: number;
  query: string;
  setQuery(query: string): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  clearFilters(): void;
  damagedRecords: number;
  hasDamagedSettings: boolean;
  /** Delete all has finished, and nothing has been added since. */
  isJustErased: boolean;
}

export function useHerdList(): HerdList {
  const herd = useHerd();
  const { phase } = useSession();
  const [herdAtStart] = useState(herd);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const filtered = useMemo(() => filterHerd(herd, filters), [herd, filters]);
  return {
    shown: useMemo(() => search(filtered, query), [filtered, query]),
    total: herd.animals.length,
    query,
    setQuery,
    filters,
    setFilters,
    clearFilters() {
      setQuery('');
      setFilters(NO_FILTERS);
    },
    damagedRecords: useBookState((state) => state.damagedIds.size),
    hasDamagedSettings: useBookState((state) => state.hasDamagedSettings),
    isJustErased: phase.kind === 'open' && phase.wasErased && herd === herdAtStart,
  };
}
