import { useCallback } from 'react';

import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { rankSires, type RankedSire } from '@/selectors/sireRanking';

import { useHerd } from '../useBook';
import { useSteps } from '../useSteps';

/** Undefined while the figures are being worked out. */
export function useSireRanking(dam: Animal): RankedSire[] | undefined {
  const herd = useHerd();
  const today = currentDay();
  return useSteps(
    useCallback(() => rankSires(herd, dam, today), [herd, dam, today]),
    { isUrgent: true },
  ).result;
}
