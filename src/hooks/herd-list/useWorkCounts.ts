import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { WorkPart } from '@/models/breeding/workPlaces';
import { countWork } from '@/selectors/breedingWork';

import { useCurrentMatings } from '../breeding/useBreedingBook';
import { useHerd } from '../useBook';
import { useLastKnown } from '../useLastKnown';
import { useIsDrawn, useSteps } from '../useSteps';
import { useToday } from '../useToday';

/** They follow the first screen, which must not wait for them. While new ones are worked out, the last stay. */
export function useWorkCounts(flock: string | null): Record<WorkPart, number> | undefined {
  const herd = useHerd();
  const isFocused = useIsFocused();
  const isDrawn = useIsDrawn();
  const { records: matings } = useCurrentMatings(isDrawn && isFocused);
  const today = useToday();
  const { result } = useSteps(
    useMemo(
      () => (matings ? () => countWork({ herd, matings, today }, flock) : null),
      [herd, matings, today, flock],
    ),
  );
  return useLastKnown(result);
}
