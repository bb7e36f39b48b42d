import { useEffect, useMemo } from 'react';

import type { HerdEntry } from '@/models/herd';
import { offspringFiber, type OffspringFiber } from '@/selectors/history';
import { cachedRecords } from '@/storage/historyCache';

import { useBook, useBookState } from './useBook';

/** None counts as measured until the records of all have been read. */
export function useOffspringFiber(offspring: readonly HerdEntry[]): OffspringFiber {
  const book = useBook();
  const cached = useBookState(({ histories }) => histories.fiberRecords);
  useEffect(() => {
    for (const { animal } of offspring) void book.load('fiberRecords', animal.id);
  }, [book, offspring]);
  return useMemo(() => {
    const animals = offspring.map(({ animal }) => animal);
    const isRead = animals.every(({ id }) => cachedRecords(cached, id));
    return offspringFiber(animals, isRead ? cached.byAnimal : new Map());
  }, [offspring, cached]);
}
