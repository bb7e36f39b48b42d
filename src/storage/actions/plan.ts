import type { MatingPlan, PlanRequest } from '@/models/breeding/matingPlan';
import { isCurrent, planOfDam } from '@/models/breeding/plannedSire';
import type { PlannedSire } from '@/models/types';

import { done, type BookAction } from './action';

/**
 * Replaces the places of the dams in this plan, and of no others. An edit of the saved plan keeps their days, so that
 * it still ends with its season. Last season's places go.
 */
export function savePlan(
  { pairs, unplaced }: MatingPlan,
  fixed: PlanRequest['fixed'],
  { isEdit = false } = {},
): BookAction {
  return async ({ herd, today, read }) => {
    const stored = await read('plannedSires');
    const places = [
      ...pairs,
      ...unplaced.map(({ dam }) => ({ dam, sire: undefined, inbreeding: undefined })),
    ];
    const save = places
      .filter(({ dam, sire }) => herd.get(dam.id) && (!sire || herd.get(sire.id)))
      .map(({ dam, sire, inbreeding }): PlannedSire => ({
        id: dam.id,
        damId: dam.id,
        sireId: sire?.id ?? null,
        plannedDate: (isEdit && planOfDam(dam.id, stored.get(dam.id), today)?.plannedDate) || today,
        inbreeding: inbreeding?.allGenerations ?? 0,
        isFixed: sire !== undefined && fixed.get(dam.id) === sire.id,
        isDemo: dam.isDemo,
      }));
    const ended = [...stored.values()]
      .flat()
      .filter((plan) => plan.plannedDate < today && !isCurrent(plan, today));
    return done({ plannedSires: { save, remove: ended.map(({ id }) => id) } });
  };
}

export function unplan(damIds: readonly string[]): BookAction {
  return async () => done({ plannedSires: { remove: damIds } });
}
