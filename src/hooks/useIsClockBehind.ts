import { useMemo } from 'react';

import { currentDay } from '@/models/dates';
import { isClockBehind } from '@/selectors/clock';

import { useBookState, useHerd } from './useBook';

/** Goes by the animals, and by as many matings as have been read. */
export function useIsClockBehind(): boolean {
  const herd = useHerd();
  const matings = useBookState(
    ({ recentMatings, histories }) => (recentMatings ?? histories.matings).byAnimal,
  );
  const today = currentDay();
  return useMemo(() => isClockBehind(herd, matings, today), [herd, matings, today]);
}
