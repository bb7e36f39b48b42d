import { useMemo } from 'react';

import type { HerdEntry } from '@/models/herd';
import { offspringFiber, type OffspringFiber } from '@/selectors/history';

import { useRecordsOf } from './useRecords';

/** None counts as measured until their records have been read. */
export function useOffspringFiber(offspring: readonly HerdEntry[]): OffspringFiber {
  const ids = useMemo(() => offspring.map(({ animal }) => animal.id), [offspring]);
  const { records } = useRecordsOf('fiberRecords', ids);
  return useMemo(
    () =>
      offspringFiber(
        offspring.map(({ animal }) => animal),
        records ?? new Map(),
      ),
    [offspring, records],
  );
}
