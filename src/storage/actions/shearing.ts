import { FIBER_MEASURES } from '@/models/enums';
import type { FiberRecord } from '@/models/types';

import { done, type BookAction, type Done } from './action';

/** Takes a fleece back: to the record as it was before, or to what a lab has added to it. Null where nothing is left. */
export function takeBackFleece(
  record: FiberRecord,
  before: FiberRecord | null = { ...record, fleeceWeightKg: null },
): BookAction<Done & { left: FiberRecord | null }> {
  const left = before && FIBER_MEASURES.some((measure) => before[measure] !== null) ? before : null;
  return async () => ({ ...done({ fiberRecords: left ? { save: [left] } : { remove: [record.id] } }), left });
}
