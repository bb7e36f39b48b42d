import { useMemo } from 'react';

import type { PassedOn } from '@/models/breedingValues/passedOn';
import { currentDay } from '@/models/dates';
import type { Failure } from '@/models/failure';
import { knownPassedOn, workOutPassedOn, type FiberBook } from '@/selectors/breedingValues';
import type { HerdBook } from '@/storage/herdBook';

import { useBookState, useHerd } from '../useBook';
import { useIsInView } from '../useIsInView';
import { useLastKnown } from '../useLastKnown';
import { useAllRecords, type Loadable } from '../useRecords';
import { useIsDrawn, useSteps } from '../useSteps';
import { useToday } from '../useToday';

/** Every fleece. They are read after the screen is drawn, and only while it is on top. */
export function useFiberBook(isNeeded = true): Loadable<FiberBook> {
  const herd = useHerd();
  const today = useToday();
  const isInView = useIsInView(isNeeded);
  const isRead = useBookState(({ histories }) => isInView && histories.fiberRecords.isWhole);
  const isDrawn = useIsDrawn(isInView && !isRead);
  const { records: fiber, failure } = useAllRecords('fiberRecords', isRead || isDrawn);
  return { records: useMemo(() => fiber && { herd, fiber, today }, [herd, fiber, today]), failure };
}

/** What each animal passes on. The figures arrive after the screen, unless they are known already. */
export function usePassedOn(isNeeded = true): Loadable<PassedOn> {
  const { records: book, failure } = useFiberBook(isNeeded);
  const known = useMemo(() => book && knownPassedOn(book), [book]);
  const { result } = useSteps(
    useMemo(() => (book && !known ? () => workOutPassedOn(book) : null), [book, known]),
  );
  const current = known ?? result;
  const last = useLastKnown(current);
  // A covered screen keeps its figures, so that nothing in it moves.
  return { records: book ? current : last, failure };
}

/** For a document. */
export async function readFiberBook(book: HerdBook): Promise<FiberBook | Failure> {
  const outcome = await book.loadAll('fiberRecords');
  const { herd, histories } = book.state;
  return outcome.kind === 'failed'
    ? outcome
    : { herd, fiber: histories.fiberRecords.byAnimal, today: currentDay() };
}
