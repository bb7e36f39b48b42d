import { useMemo } from 'react';

import { currentDay } from '@/models/dates';
import type { Failure } from '@/models/failure';
import type { ByAnimal, PlannedSire } from '@/models/types';
import { femalesOnFarm, type BreedingBook } from '@/selectors/damHistories';

import { useHerd } from './useBook';
import { useAllRecords, useRecordsOf } from './useRecords';

export interface PlannedBook extends BreedingBook {
  plans: ByAnimal<PlannedSire>;
}

/** With the plan, and the matings of every female on the farm. */
export function useBreedingBook(): PlannedBook | Failure | 'loading' {
  const herd = useHerd();
  const damIds = useMemo(() => femalesOnFarm(herd).map(({ animal }) => animal.id), [herd]);
  const { records: matings, failure } = useRecordsOf('matings', damIds);
  const { records: plans, failure: planFailure } = useAllRecords('plannedSires');
  const today = currentDay();
  const book = useMemo(
    () => matings && plans && { herd, matings, plans, today },
    [herd, matings, plans, today],
  );
  return book ?? failure ?? planFailure ?? 'loading';
}
