import { useMemo, useState } from 'react';

import { daysUntilDue, WORK_PARTS, type WorkPart } from '@/models/breeding/workPlaces';
import { dayNumber } from '@/models/dates';
import { recordOf } from '@/models/recordOf';
import { breedingWork, type BreedingWork, type WorkItem } from '@/selectors/breedingWork';
import type { BreedingBook } from '@/selectors/damHistories';
import { search } from '@/selectors/search';

/** Births come first once one is this near. */
const SOON_DAYS = 30;

export interface BreedingList {
  counts: Record<WorkPart, number>;
  /** Null during a search, which looks in every part and every flock. */
  part: WorkPart | null;
  setPart(part: WorkPart): void;
  flock: string | null;
  setFlock(flock: string | null): void;
  query: string;
  setQuery(query: string): void;
  /** Counts the searches that a save has cleared. */
  searchesDone: number;
  shown: readonly WorkItem[];
  longOverdue: number;
  isUnfolded: boolean;
  setUnfolded(isUnfolded: boolean): void;
}

function mostPressing(work: BreedingWork, today: number): WorkPart {
  const [next] = work.due;
  if (next && Math.abs(daysUntilDue(next.place.span!, today)) <= SOON_DAYS) return 'due';
  if (work.toCheck[0]?.place.readyOn <= today) return 'toCheck';
  return WORK_PARTS.find((part) => work[part].length > 0) ?? (work.longOverdue.length > 0 ? 'due' : 'toMate');
}

/** Each new `wanted` turns the list to that part. */
export function useBreedingList(
  book: BreedingBook,
  wanted?: { part: WorkPart; flock?: string | null },
): BreedingList {
  const [flock, setFlock] = useState(wanted?.flock ?? null);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  // At the pen she must find a dam that has strayed from another flock too.
  const inForce = isSearching ? null : flock;
  const work = useMemo(() => breedingWork(book, inForce), [book, inForce]);
  // Chosen once, so that the list does not jump when a part runs empty.
  const [part, setPart] = useState(() => mostPressing(work, dayNumber(book.today)));
  const [isUnfolded, setUnfolded] = useState(false);
  const [followed, setFollowed] = useState<typeof wanted>();
  if (wanted && wanted !== followed) {
    setFollowed(wanted);
    setPart(wanted.part);
  }

  const all = useMemo(() => [...WORK_PARTS.flatMap((each) => work[each]), ...work.longOverdue], [work]);
  const found = useMemo(() => (isSearching ? search(all, query) : null), [all, isSearching, query]);

  // A dam's history stays the same object until something is saved for her. The search has then done its job.
  const [searched, setSearched] = useState({ query, found, done: 0 });
  if (searched.found !== found) {
    const now = new Set(found?.map(({ history }) => history));
    const isSaved = searched.query === query && searched.found?.some(({ history }) => !now.has(history));
    setSearched({ query, found, done: searched.done + Number(Boolean(isSaved)) });
    if (isSaved) setQuery('');
  }

  return {
    counts: recordOf(
      WORK_PARTS,
      (each) => work[each].length + (each === 'due' ? work.longOverdue.length : 0),
    ),
    part: found ? null : part,
    setPart(next) {
      setQuery('');
      setPart(next);
    },
    flock,
    setFlock,
    query,
    setQuery,
    searchesDone: searched.done,
    shown: found ?? (part === 'due' && isUnfolded ? [...work.longOverdue, ...work.due] : work[part]),
    longOverdue: work.longOverdue.length,
    isUnfolded,
    setUnfolded,
  };
}
