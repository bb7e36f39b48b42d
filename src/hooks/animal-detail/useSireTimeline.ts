import { useMemo } from 'react';

import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { timelineOfSire } from '@/selectors/timeline';

import { useHerd } from '../useBook';
import { useRecords, useRecordsOf, type Loadable } from '../useRecords';

/** What became of a sire's matings depends on all those of his dams, so they are read too. */
export function useSireTimeline(sire: Animal): Loadable<ReturnType<typeof timelineOfSire>> {
  const herd = useHerd();
  const own = useRecords('matings', sire.id);
  const damIds = useMemo(() => own.records?.map(({ damId }) => damId) ?? [], [own.records]);
  const { records: matings, failure } = useRecordsOf('matings', damIds);
  const today = currentDay();
  return {
    records: useMemo(
      () => matings && timelineOfSire(sire, { herd, matings, today }),
      [sire, herd, matings, today],
    ),
    failure: own.failure ?? failure,
  };
}
