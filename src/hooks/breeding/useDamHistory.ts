import { useMemo } from 'react';

import { historyWithout, type DamHistory } from '@/models/breeding/damHistory';
import { currentDay } from '@/models/dates';
import type { Failure } from '@/models/failure';
import type { Animal } from '@/models/types';

import { useHerd } from '../useBook';
import { useRecords } from '../useRecords';

/** Undefined until her matings have been read, and for a male or no animal. `withoutId` leaves out that cria. */
export function useDamHistory(
  dam: Animal | undefined,
  withoutId?: string,
): { history: DamHistory | undefined; failure: Failure | null } {
  const herd = useHerd();
  const { records, failure } = useRecords('matings', dam?.sex === 'F' ? dam.id : null);
  const today = currentDay();
  const history = useMemo(() => {
    if (dam?.sex !== 'F' || !records) return undefined;
    return historyWithout(withoutId, dam, records, { herd, today });
  }, [dam, records, herd, withoutId, today]);
  return { history, failure };
}
