import { useMemo, useState } from 'react';

import {
  makePlan,
  withPair,
  type MatingPlan,
  type Pair,
  type PlanRequest,
} from '@/models/breeding/matingPlan';
import { savePlan } from '@/storage/actions/breeding';

import { useHerd } from './useBook';
import { useBookAction, type BookActionRunner } from './useBookAction';
import { useAllRecords } from './useRecords';
import { useSteps } from './useSteps';

export interface MatingPlanner extends Pick<BookActionRunner, 'isBusy' | 'error'> {
  /** Null before Make plan. */
  request: PlanRequest | null;
  /** Undefined while it is being worked out. */
  plan: MatingPlan | undefined;
  progress: number;
  fixed: PlanRequest['fixed'];
  make(dams: PlanRequest['dams'], sires: PlanRequest['sires']): void;
  /** Gives a dam this sire, and keeps the pair when the rest is planned again. */
  fix(pair: Pair): void;
  release(damId: string): void;
  discard(): void;
  save(): void;
}

export function useMatingPlan(onSaved: () => void): MatingPlanner {
  const herd = useHerd();
  const { records: saved, failure } = useAllRecords('plannedSires');
  const { isBusy, error, run } = useBookAction();
  const [request, setRequest] = useState<PlanRequest | null>(null);
  const [chosen, setChosen] = useState<PlanRequest['fixed']>();
  const [edited, setEdited] = useState<MatingPlan>();

  const work = useMemo(() => request && (() => makePlan(herd.pedigree, request)), [herd, request]);
  const { result, fraction } = useSteps(work);
  const plan = edited ?? result;
  const savedFixed = useMemo(
    () =>
      new Map(
        [...(saved?.values() ?? [])]
          .flat()
          .flatMap(({ damId, sireId, isFixed }) => (isFixed ? [[damId, sireId] as const] : [])),
      ),
    [saved],
  );
  const fixed = chosen ?? savedFixed;

  function start(next: PlanRequest | null): void {
    setEdited(undefined);
    setChosen(fixed);
    setRequest(next);
  }

  return {
    isBusy: isBusy || !(saved ?? failure),
    error,
    request,
    plan,
    progress: fraction,
    fixed,
    make: (dams, sires) => start({ dams, sires, fixed }),
    fix(pair) {
      setChosen(new Map(fixed).set(pair.dam.id, pair.sire.id));
      setEdited(withPair(plan!, pair));
    },
    release: (damId) => setChosen(new Map([...fixed].filter(([id]) => id !== damId))),
    discard: () => start(null),
    save: () => run(savePlan(plan!, fixed), onSaved),
  };
}
