import type { MatingPlan, PlanRequest } from '@/models/breeding/matingPlan';
import { planOfDam, suitableSire } from '@/models/breeding/plannedSire';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { asDisplayed } from '@/models/pedigree/risk';
import { asPart, type Steps } from '@/models/steps';
import type { Animal, ByAnimal, CalendarDay, PlannedSire } from '@/models/types';

import { femalesOnFarm } from './damHistories';
import { plansForDemo } from './planChoices';

export interface PlannedDam {
  dam: Animal;
  planned: PlannedSire;
}

export interface SavedPlan extends MatingPlan {
  /** The dams whose figure a parent link has changed since they were planned. */
  relinked: Set<string>;
}

/** The dams of this season's plan that are still on the farm. */
export function plannedDams(herd: Herd, plans: ByAnimal<PlannedSire>, today: CalendarDay): PlannedDam[] {
  const isDemo = plansForDemo(herd, today);
  return femalesOnFarm(herd).flatMap(({ animal: dam }) => {
    const planned = planOfDam(dam.id, plans.get(dam.id), today);
    return planned && dam.isDemo === isDemo ? { dam, planned } : [];
  });
}

export function fixedPairs(dams: readonly PlannedDam[]): PlanRequest['fixed'] {
  return new Map(
    dams.flatMap(({ planned: { damId, sireId, isFixed } }) => (isFixed && sireId ? [[damId, sireId]] : [])),
  );
}

/** The saved plan with today's figures. A dam whose sire no longer suits her is unplaced. */
export function* reviewPlan(herd: Herd, dams: readonly PlannedDam[], today: CalendarDay): Steps<SavedPlan> {
  const plan: SavedPlan = { pairs: [], unplaced: [], relinked: new Set() };
  const bySire = groupBy(dams, ({ dam, planned }) => suitableSire(dam, planned.sireId, herd, today));
  yield* asPart(herd.pedigree.prepare([...bySire.keys()].flatMap((sire) => sire?.id ?? [])), 0, 0);
  for (const [sire, own] of bySire) {
    const figures =
      sire &&
      herd.pedigree.inbreedingWith(
        sire.id,
        own.map(({ dam }) => dam.id),
      );
    own.forEach(({ dam, planned }, index) => {
      if (!figures) return plan.unplaced.push({ dam, reason: planned.sireId ? 'sireGone' : 'notYet' });
      if (asDisplayed(Math.abs(figures[index].allGenerations - planned.inbreeding)) > 0)
        plan.relinked.add(dam.id);
      plan.pairs.push({ dam, sire, inbreeding: figures[index] });
    });
    yield plan.pairs.length / dams.length;
  }
  return plan;
}

export function planOfFlock(plan: MatingPlan, flock: string | null): MatingPlan {
  const isIn = ({ dam }: { dam: Animal }) => dam.flock === flock;
  return flock === null ? plan : { pairs: plan.pairs.filter(isIn), unplaced: plan.unplaced.filter(isIn) };
}
