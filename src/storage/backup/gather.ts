import type { ByAnimal, CollectionName, HistoryName, Records } from '@/models/types';
import type { ActionContext } from '@/storage/actions/action';
import { HISTORIES, HISTORY_NAMES, linkedId } from '@/storage/format/collections';
import { salvage } from '@/storage/salvage';

import type { AllRecords, Backup } from './backup';

function ownedBy<Name extends HistoryName>(
  name: Name,
  byAnimal: ByAnimal<Records[Name]>,
  animalIds: Iterable<string>,
): Records[Name][] {
  const { owner } = HISTORIES[name];
  const owned: Records[Name][] = [];
  for (const id of animalIds) {
    for (const record of byAnimal.get(id) ?? []) if (linkedId(record, owner) === id) owned.push(record);
  }
  return owned;
}

/** Every record of the book, each animal's together. */
export async function gatherBook(context: ActionContext): Promise<Backup> {
  const unreadable = new Set<string>();
  const records: Partial<Record<CollectionName, unknown>> = { animals: context.herd.animals };
  const allIds = context.herd.animals.map(({ id }) => id);
  for (const name of HISTORY_NAMES) {
    const read = (animalIds?: readonly string[]) =>
      context.read(name, animalIds).then((byAnimal) => ownedBy(name, byAnimal, animalIds ?? byAnimal.keys()));
    records[name] = await salvage(read, allIds, unreadable);
  }
  const { now: madeAt, settings, damaged } = context;
  return { madeAt, settings, records: records as AllRecords, damaged, unreadable: unreadable.size };
}
