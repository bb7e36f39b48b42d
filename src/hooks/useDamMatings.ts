import { useMemo } from 'react';

import { matingsOfDam } from '@/models/breeding/matings';
import { currentDay } from '@/models/dates';
import type { Animal, Mating } from '@/models/types';

import { useRecords, type Loadable } from './useRecords';

/** A female's matings, with the one that only her own fields tell of. None for a male or for no animal. */
export function useDamMatings(dam: Animal | undefined): Loadable<readonly Mating[]> {
  const { records, failure } = useRecords('matings', dam?.sex === 'F' ? dam.id : null);
  const today = currentDay();
  return {
    records: useMemo(
      () => (dam && records ? matingsOfDam(dam, records, today) : records),
      [dam, records, today],
    ),
    failure,
  };
}
