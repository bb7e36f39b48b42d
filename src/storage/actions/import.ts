import type { ImportContext } from '@/documents/import/importRow';
import { planTable, recordsOf, type ImportPlan } from '@/documents/import/plan';

import { done, type ActionContext, type BookAction, type Done } from './action';

export function importContextOf({ herd, settings, today }: ActionContext): ImportContext {
  return { herd, preferences: settings, today };
}

/** Adds a plan's valid rows. If the herd has changed since the preview, the rows are checked again. */
export function importAnimals(previewed: ImportPlan): BookAction<Done & { plan: ImportPlan }> {
  return async (context) => {
    const plan =
      previewed.herd === context.herd ? previewed : planTable(previewed.table, importContextOf(context));
    return { ...done({ animals: { save: recordsOf(plan, context.createId, context.now) } }), plan };
  };
}
