import type { Pair } from '@/models/breeding/matingPlan';
import { unfitnessOf } from '@/models/fitness';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { asDisplayed, isAtWarningLevel } from '@/models/pedigree/risk';
import { asPart, type Steps } from '@/models/steps';
import type { Animal, CalendarDay } from '@/models/types';

import type { WorkItem } from './breedingWork';

export type Staleness = 'sireGone' | 'relinked';

export interface SavedPlan {
  /** With today's figures, and without those whose sire is gone. */
  pairs: Pair[];
  /** By dam. */
  stale: Map<string, Staleness>;
  /** The dams whose pair is at the warning level. */
  tooClose: Set<string>;
}

/** The sire, if he can still be used. */
export function usableSire(herd: Herd, sireId: string, today: CalendarDay): Animal | undefined {
  const sire = herd.get(sireId);
  return sire?.sex === 'M' && unfitnessOf(sire, today) === null ? sire : undefined;
}

/** Checks each planned pair against the herd as it is now. */
export function* reviewPlan(herd: Herd, items: readonly WorkItem[], today: CalendarDay): Steps<SavedPlan> {
  const plan: SavedPlan = { pairs: [], stale: new Map(), tooClose: new Set() };
  const bySire = groupBy(items, ({ planned }) => planned!.sireId);
  yield* asPart(herd.pedigree.prepare([...bySire.keys()]), 0, 0);
  for (const [sireId, own] of bySire) {
    const sire = usableSire(herd, sireId, today);
    const figures =
      sire &&
      herd.pedigree.matings(
        sireId,
        own.map(({ animal }) => animal.id),
      );
    own.forEach(({ animal: dam, planned }, index) => {
      if (!figures) return plan.stale.set(dam.id, 'sireGone');
      if (asDisplayed(Math.abs(figures[index].allGenerations - planned!.inbreeding)) > 0)
        plan.stale.set(dam.id, 'relinked');
      if (isAtWarningLevel(figures[index].sixGenerations)) plan.tooClose.add(dam.id);
      plan.pairs.push({ dam, sire, inbreeding: figures[index] });
    });
    yield plan.pairs.length / items.length;
  }
  return plan;
}
