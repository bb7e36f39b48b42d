import { useMemo, useState } from 'react';

import {
  withPlace,
  type MatingPlan,
  type Pair,
  type PlanRequest,
  type UnplacedDam,
} from '@/models/breeding/matingPlan';
import type { Animal } from '@/models/types';
import { savePlan } from '@/storage/actions/plan';

import { useBookAction, type BookActionRunner } from '../useBookAction';

export interface PlanEdits extends Pick<BookActionRunner, 'isBusy' | 'error'> {
  /** Undefined while it is being worked out. */
  plan: MatingPlan | undefined;
  fixed: PlanRequest['fixed'];
  hasUnsavedChanges: boolean;
  isSaved: boolean;
  /** Gives a dam this sire, and keeps the pair when the rest is planned again. */
  fix(pair: Pair): void;
  release(dam: Animal): void;
  unplace(dam: Animal): void;
  save(options?: { isEdit: boolean }): void;
}

/** The breeder's own changes to a plan. Another `base` starts afresh, but for the fixed pairs. */
export function usePlanEdits(base: MatingPlan | undefined, savedFixed: PlanRequest['fixed']): PlanEdits {
  const { isBusy, error, run } = useBookAction();
  const [chosen, setChosen] = useState<PlanRequest['fixed']>();
  const [moves, setMoves] = useState({ base, places: [] as (Pair | UnplacedDam)[] });
  const [isSaved, setSaved] = useState(false);
  const fixed = chosen ?? savedFixed;
  const plan = useMemo(
    () => (base && moves.base === base ? moves.places.reduce(withPlace, base) : base),
    [base, moves],
  );

  const move = (place: Pair | UnplacedDam) =>
    setMoves({ base, places: [...(moves.base === base ? moves.places : []), place] });
  const release = (dam: Animal) => setChosen(new Map([...fixed].filter(([id]) => id !== dam.id)));
  return {
    isBusy: isBusy || isSaved,
    error,
    plan,
    fixed,
    hasUnsavedChanges: chosen !== undefined && !isSaved,
    isSaved,
    fix(pair) {
      setChosen(new Map(fixed).set(pair.dam.id, pair.sire.id));
      move(pair);
    },
    release,
    unplace(dam) {
      release(dam);
      move({ dam, reason: 'notYet' });
    },
    save: (options) => run(savePlan(plan!, fixed, options), () => setSaved(true)),
  };
}
