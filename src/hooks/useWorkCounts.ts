import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { WorkPart } from '@/models/breeding/workPlaces';
import type { Steps } from '@/models/steps';
import { countWork } from '@/selectors/breedingWork';

import { useHerd } from './useBook';
import { useCurrentMatings } from './useBreedingBook';
import { useSteps } from './useSteps';
import { useToday } from './useToday';

/** They follow the first screen, which must not wait for them. While new ones are worked out, the last stay. */
export function useWorkCounts(flock: string | null): Record<WorkPart, number> | undefined {
  const herd = useHerd();
  const isFocused = useIsFocused();
  const { result: isDrawn = false } = useSteps(afterDrawing);
  const { records: matings } = useCurrentMatings(isDrawn && isFocused);
  const today = useToday();
  const { result } = useSteps(
    useMemo(
      () => (matings ? () => countWork({ herd, matings, today }, flock) : null),
      [herd, matings, today, flock],
    ),
  );
  const [counts, setCounts] = useState(result);
  if (result && result !== counts) setCounts(result);
  return counts;
}

function* afterDrawing(): Steps<boolean> {
  yield 0;
  return true;
}
