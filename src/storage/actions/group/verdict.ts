import type { MatingEdits } from '@/models/breeding/damHistory';
import type { Doubt } from '@/models/doubts';
import type { GroupOrder } from '@/models/group/order';
import type { GroupDoubt, Unsuited } from '@/models/group/suitability';
import type { Issue } from '@/models/issues';
import type { Animal, Treatment } from '@/models/types';

import type { ActionContext } from '../action';

/** What an order writes for one animal. */
export interface Effect {
  animals?: readonly Animal[];
  matings?: MatingEdits;
  treatments?: readonly Treatment[];
  /** About other animals, such as a cria that a mating fits. */
  questions?: readonly (Doubt | undefined)[];
  sireIssue?: Issue;
}

export type Verdict = Unsuited | { doubts?: Partial<Record<GroupDoubt, boolean>>; effect(): Effect };

/** Reads what it needs for all the animals at once, and then judges each. Their own records have passed already. */
export type Judge = (
  order: GroupOrder,
  animals: readonly Animal[],
  context: ActionContext,
) => Promise<(animal: Animal) => Verdict>;

export const idsOf = (animals: readonly Animal[]): string[] => animals.map(({ id }) => id);
