import { historyWithout, type DamHistory } from '@/models/breeding/damHistory';
import type { Animal } from '@/models/types';

import { readFor, type ActionContext } from './action';

/** Undefined for a male or for no animal. `withoutId` leaves out the cria that is being saved. */
export async function readHistory(
  context: ActionContext,
  dam: Animal | undefined,
  withoutId?: string,
): Promise<DamHistory | undefined> {
  if (dam?.sex !== 'F') return undefined;
  return historyWithout(withoutId, dam, await readFor(context, 'matings', dam.id), context);
}
