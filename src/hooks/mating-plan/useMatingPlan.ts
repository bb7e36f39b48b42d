import { useCallback, useMemo, useState } from 'react';

import { makePlan, type PlanRequest } from '@/models/breeding/matingPlan';
import { fixedPairs, plannedDams, reviewPlan } from '@/selectors/savedPlan';
import { unplan } from '@/storage/actions/plan';

import type { PlannedBook } from '../breeding/useBreedingBook';
import { useBookAction } from '../useBookAction';
import { usePlanEdits, type PlanEdits } from './usePlanEdits';
import { useSteps } from '../useSteps';

export interface NewPlan extends PlanEdits {
  /** Null while the dams and sires are being chosen. */
  request: PlanRequest | null;
  progress: number;
  make(choices: Omit<PlanRequest, 'fixed'>): void;
  backToChoices(): void;
}

export function useNewPlan({ herd, plans, today }: PlannedBook): NewPlan {
  const [request, setRequest] = useState<PlanRequest | null>(null);
  const [savedFixed] = useState(() => fixedPairs(plannedDams(herd, plans, today)));
  const { result, fraction } = useSteps(
    useMemo(() => request && (() => makePlan(herd.pedigree, request)), [herd, request]),
  );
  const edits = usePlanEdits(result, savedFixed);
  return {
    ...edits,
    request,
    progress: fraction,
    make: (choices) => setRequest({ ...choices, fixed: edits.fixed }),
    backToChoices: () => setRequest(null),
  };
}

export interface OpenedPlan extends PlanEdits {
  relinked: ReadonlySet<string> | undefined;
  clear(): void;
}

export function useSavedPlan({ herd, plans, today }: PlannedBook, onCleared: () => void): OpenedPlan {
  const clearing = useBookAction();
  const dams = useMemo(() => plannedDams(herd, plans, today), [herd, plans, today]);
  const { result } = useSteps(
    useCallback(() => reviewPlan(herd, dams, today), [herd, dams, today]),
    { isUrgent: true },
  );
  const edits = usePlanEdits(
    result,
    useMemo(() => fixedPairs(dams), [dams]),
  );
  return {
    ...edits,
    error: edits.error ?? clearing.error,
    relinked: result?.relinked,
    clear: () => clearing.run(unplan([...plans.keys()]), onCleared),
  };
}
