import { useMemo, useState } from 'react';

import type { BreedingBook } from '@/selectors/damHistories';
import {
  fitToBreed,
  planCandidates,
  startingChoices,
  type PlanCandidates,
  type PlanChoices,
} from '@/selectors/planChoices';

export interface PlanSetup extends PlanCandidates {
  choices: PlanChoices;
  narrow(to: Partial<Pick<PlanChoices, 'breed' | 'color' | 'flock' | 'mixesColors'>>): void;
  tick(animalIds: readonly string[], isTicked: boolean): void;
  setLimit(sireId: string, typed: string): void;
}

export function usePlanChoices(book: BreedingBook, damIds?: readonly string[]): PlanSetup {
  const { herd, today } = book;
  const [choices, setChoices] = useState(() => startingChoices(herd, damIds));
  const fit = useMemo(() => fitToBreed(herd, today), [herd, today]);
  return {
    ...useMemo(() => planCandidates(fit, choices, book), [fit, choices, book]),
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
