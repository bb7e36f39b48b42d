import { useMemo } from 'react';

import { BEARS_ON_TODAY_DAYS } from '@/models/breeding/calendar';
import { currentDay, daysAfter } from '@/models/dates';
import type { Failure } from '@/models/failure';
import type { ByAnimal, Mating, PlannedSire } from '@/models/types';
import type { BreedingBook } from '@/selectors/damHistories';

import { useHerd } from '../useBook';
import { useAllRecords, useMatingsSince, type Loadable } from '../useRecords';
import { useToday } from '../useToday';

export interface PlannedBook extends BreedingBook {
  plans: ByAnimal<PlannedSire>;
}

/** Enough to say how each dam stands today, though not for her whole history. */
export function useCurrentMatings(isNeeded = true): Loadable<ByAnimal<Mating>> {
  return useMatingsSince(daysAfter(currentDay(), -BEARS_ON_TODAY_DAYS), isNeeded);
}

/** With the plan and the current matings. */
export function useBreedingBook(): PlannedBook | Failure | 'loading' {
  const herd = useHerd();
  const { records: matings, failure } = useCurrentMatings();
  const { records: plans, failure: planFailure } = useAllRecords('plannedSires');
  const today = useToday();
  const book = useMemo(
    () => matings && plans && { herd, matings, plans, today },
    [herd, matings, plans, today],
  );
  return book ?? failure ?? planFailure ?? 'loading';
}
