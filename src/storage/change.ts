import type { Herd } from '@/models/herd';
import type { History } from '@/models/types';

import { COLLECTION_NAMES, type CollectionName, type Collections, type Records } from './repository';

interface Edits<Item> {
  save?: readonly Item[];
  remove?: readonly Item[];
}

/** What one user action writes. */
export type Change = { [Name in CollectionName]?: Edits<Records[Name]> };

const idsOf = (records: readonly { id: string }[] = []) => records.map((record) => record.id);

export async function writeChange(collections: Collections, change: Change): Promise<void> {
  async function write<Name extends CollectionName>(name: Name): Promise<void> {
    await collections[name].remove(idsOf(change[name]?.remove));
    await collections[name].save(change[name]?.save ?? []);
  }
  for (const name of COLLECTION_NAMES) await write(name);
}

export function herdAfter(herd: Herd, { animals }: Change): Herd {
  return animals ? herd.changed(animals.save ?? [], idsOf(animals.remove)) : herd;
}

function edited<Item extends { id: string }>(records: readonly Item[], edits: Edits<Item>): Item[] {
  const byId = new Map([...records, ...(edits.save ?? [])].map((record) => [record.id, record]));
  for (const id of idsOf(edits.remove)) byId.delete(id);
  return [...byId.values()];
}

/** Updates the histories that have been read. The others are read from storage when first needed. */
export function historiesAfter(before: ReadonlyMap<string, History>, change: Change): Map<string, History> {
  const histories = new Map(before);
  function apply<Name extends keyof History>(
    name: Name,
    { save = [], remove = [] }: Edits<History[Name][number]> = {},
  ) {
    for (const animalId of new Set([...save, ...remove].map((record) => record.animalId))) {
      const history = histories.get(animalId);
      if (!history) continue;
      const edits = { save: save.filter((record) => record.animalId === animalId), remove };
      histories.set(animalId, { ...history, [name]: edited<History[Name][number]>(history[name], edits) });
    }
  }
  apply('conditionEntries', change.conditionEntries);
  apply('fiberRecords', change.fiberRecords);
  for (const id of idsOf(change.animals?.remove)) histories.delete(id);
  return histories;
}
