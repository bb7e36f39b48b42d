import { useMemo, useState } from 'react';

import type { Failure } from '@/models/failure';
import type { ByAnimal, Mating } from '@/models/types';
import { coarsestDams, damsToReview, reviewedMatingsSince } from '@/selectors/damsToReview';
import type { Filters, ListFacts } from '@/selectors/filters';
import { neededToSort, type Sort } from '@/selectors/sorts';

import { usePassedOn } from '../report/usePassedOn';
import { useHerd } from '../useBook';
import { useLastKnown } from '../useLastKnown';
import { useAllRecords, useMatingsSince } from '../useRecords';
import { useToday } from '../useToday';

export interface ReadFacts {
  /** Undefined while a filter's records are being read. An order's may still be missing. */
  facts: ListFacts | undefined;
  reading: 'loading' | Failure | null;
}

const NO_MATINGS: ByAnimal<Mating> = new Map();

/** Reads and works out only what these filters and this order need. */
export function useListFacts({ reproStatus, shortlist }: Filters, sort: Sort): ReadFacts {
  const herd = useHerd();
  const today = useToday();
  const needsReview = shortlist === 'damsToReview' || shortlist === 'noCria';
  const needsMatings = needsReview || reproStatus !== null;
  const needsFiber = neededToSort(sort) === 'fiber';
  const needsFigures = (neededToSort(sort) !== undefined && !needsFiber) || shortlist === 'damsToReview';

  const fiber = useAllRecords('fiberRecords', needsFiber);
  const matings = useMatingsSince(reviewedMatingsSince(today), needsMatings);
  const figures = usePassedOn(needsFigures);
  // The rows stay where they are while a sale shifts the herd's mean.
  const lastFigures = useLastKnown(figures.records);
  const passedOn = needsFigures ? lastFigures : undefined;
  // Culling the coarsest tenth must not bring up the next.
  const [coarse, setCoarse] = useState<{ solution: unknown; ids: ReadonlySet<string> }>();
  if (shortlist === 'damsToReview' && passedOn && passedOn.solution !== coarse?.solution)
    setCoarse({ solution: passedOn.solution, ids: coarsestDams(herd, passedOn, today) });
  // Select all must not catch a list that is still to grow.
  const isReady = Boolean((!needsMatings || matings.records) && (shortlist !== 'damsToReview' || passedOn));

  const facts = useMemo(() => {
    if (!isReady) return undefined;
    const book = { herd, matings: matings.records ?? NO_MATINGS, today };
    return {
      ...book,
      fiber: fiber.records,
      passedOn,
      toReview: needsReview ? damsToReview(book, coarse?.ids) : undefined,
    };
  }, [isReady, herd, matings.records, today, fiber.records, passedOn, needsReview, coarse]);
  const unread = [needsFiber && fiber, needsMatings && matings, needsFigures && figures].find(
    (needed) => needed && !needed.records,
  );
  return { facts, reading: unread ? (unread.failure ?? 'loading') : null };
}
