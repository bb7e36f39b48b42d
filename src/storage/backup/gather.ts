import { partOf, type Pace } from '@/models/pace';
import type { CollectionName, HistoryName } from '@/models/types';

import type { AllRecords, Backup } from './backup';
import type { ActionContext } from '../actions/action';
import { HISTORY_NAMES, ownerOf, type AnyRecord } from '../format/collections';
import { salvage } from '../salvage';

/** About the share of a large book that each collection is, for the progress bar. */
const SHARES: Record<HistoryName, number> = {
  conditionEntries: 0.35,
  fiberRecords: 0.2,
  matings: 0.08,
  plannedSires: 0.02,
  treatments: 0.35,
};

/** Every record of the book. None stays in memory for it afterwards. */
export async function gatherBook(context: ActionContext, pace: Pace): Promise<Backup> {
  const unreadable = new Set<string>();
  const records: Partial<Record<CollectionName, unknown>> = { animals: context.herd.animals };
  const allIds = context.herd.animals.map(({ id }) => id);
  let done = 0;
  for (const name of HISTORY_NAMES) {
    const part = partOf(pace, done, (done += SHARES[name]));
    const read = async (animalIds?: readonly string[]): Promise<AnyRecord[]> => {
      if (!animalIds) return context.readAll(name, part);
      const byAnimal = await context.read(name, animalIds);
      return animalIds.flatMap(
        (id) => byAnimal.get(id)?.filter((record) => ownerOf(name, record) === id) ?? [],
      );
    };
    records[name] = await salvage(read, allIds, unreadable);
  }
  const { now: madeAt, settings, damaged } = context;
  return { madeAt, settings, records: records as AllRecords, damaged, unreadable: unreadable.size };
}
