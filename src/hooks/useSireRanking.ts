import { useMemo } from 'react';

import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { rankSires, type RankedSire } from '@/selectors/sireRanking';

import { useHerd } from './useBook';

export function useSireRanking(damId: string): { dam: Animal; sires: RankedSire[] } | undefined {
  const herd = useHerd();
  const today = currentDay();
  return useMemo(() => {
    const dam = herd.get(damId);
    return dam && { dam, sires: rankSires(herd, dam, today) };
  }, [herd, damId, today]);
}
