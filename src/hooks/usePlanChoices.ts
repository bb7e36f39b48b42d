import { useMemo, useState } from 'react';

import { currentDay } from '@/models/dates';
import {
  fitToBreed,
  planCandidates,
  startingChoices,
  type PlanCandidates,
  type PlanChoices,
} from '@/selectors/planChoices';

import { useHerd } from './useBook';

export interface PlanSetup extends PlanCandidates {
  choices: PlanChoices;
  narrow(to: Partial<Pick<PlanChoices, 'breed' | 'color'>>): void;
  tick(animalIds: readonly string[], isTicked: boolean): void;
  setLimit(sireId: string, typed: string): void;
}

export function usePlanChoices(damIds?: readonly string[]): PlanSetup {
  const herd = useHerd();
  const [choices, setChoices] = useState(() => startingChoices(herd, damIds));
  const fit = useMemo(() => fitToBreed(herd, currentDay()), [herd]);
  return {
    ...useMemo(() => planCandidates(fit, choices), [fit, choices]),
    choices,
    narrow: (to) => setChoices((before) => ({ ...before, ...to })),
    tick: (animalIds, isTicked) =>
      setChoices((before) => ({
        ...before,
        ticked: new Map([...before.ticked, ...animalIds.map((id) => [id, isTicked] as const)]),
      })),
    setLimit: (sireId, typed) =>
      setChoices((before) => ({ ...before, limits: new Map(before.limits).set(sireId, typed) })),
  };
}
