import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Herd } from '@/models/herd';
import type { Settings } from '@/models/types';
import type { BookState } from '@/storage/bookState';
import type { HerdBook } from '@/storage/herdBook';

export const BookContext = createContext<HerdBook | null>(null);

export function useBook(): HerdBook {
  return useContext(BookContext)!;
}

export function useBookState<Slice>(select: (state: BookState) => Slice): Slice {
  return useStore(useBook().store, select);
}

export function useHerd(): Herd {
  return useBookState((state) => state.herd);
}

export function useSettings(): Settings {
  return useBookState((state) => state.settings);
}
