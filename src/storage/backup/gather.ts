import { failureOf } from '@/models/failure';
import type { ByAnimal, CollectionName, HistoryName, Records } from '@/models/types';
import type { ActionContext } from '@/storage/actions/action';
import { HISTORIES, HISTORY_NAMES, linkedId } from '@/storage/format/collections';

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

/** All that can be read. A damaged page fails a whole query, so the animals are then halved until it stands alone. */
async function salvage<Name extends HistoryName>(
  context: ActionContext,
  name: Name,
  unreadable: Set<string>,
  animalIds?: readonly string[],
): Promise<Records[Name][]> {
  try {
    const byAnimal = await context.read(name, animalIds);
    return ownedBy(name, byAnimal, animalIds ?? byAnimal.keys());
  } catch (error) {
    if (failureOf(error).cause !== 'damaged') throw error;
  }
  const ids = animalIds ?? context.herd.animals.map(({ id }) => id);
  if (animalIds && ids.length <= 1) {
    for (const id of ids) unreadable.add(id);
    return [];
  }
  const half = Math.ceil(ids.length / 2);
  const first = await salvage(context, name, unreadable, ids.slice(0, half));
  return first.concat(await salvage(context, name, unreadable, ids.slice(half)));
}

/** Every record of the book, each animal's together. */
export async function gatherBook(context: ActionContext): Promise<Backup> {
  const unreadable = new Set<string>();
  const records: Partial<Record<CollectionName, unknown>> = { animals: context.herd.animals };
  for (const name of HISTORY_NAMES) records[name] = await salvage(context, name, unreadable);
  const { now: madeAt, settings, damaged } = context;
  return { madeAt, settings, records: records as AllRecords, damaged, unreadable: unreadable.size };
}
