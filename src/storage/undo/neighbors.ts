import { isOnFarm } from '@/models/animalRules';
import type { Animal, CollectionName } from '@/models/types';
import type { ActionContext } from '@/storage/actions/action';
import { COLLECTION_NAMES, HISTORIES, ownerOf, type AnyRecord } from '@/storage/format/collections';

import { recordIn, type Step, type UndoSteps } from './steps';

/** A record outside a change that may rest on it. One that was not there at the time has built on that animal. */
export interface Neighbor {
  animalId: string;
  key: string;
}

const STANDING = ['status', 'leftDate', 'isAncestorOnly'] as const;

const bringsIn = ({ before, after }: Step<Animal>) =>
  after && (!before || (!isOnFarm(before) && STANDING.some((field) => before[field] !== after[field])));

/**
 * Anything rests on an animal that was added or brought back. A dam's crias and other matings rest on her mating. And
 * a record that was removed has left room for another of its kind.
 */
function groundsFor(name: CollectionName, steps: UndoSteps): string[] {
  const removed = (steps[name] as Step[]).filter(({ after }) => !after);
  return [
    ...steps.animals.filter(bringsIn).map((step) => recordIn(step).id),
    ...(name === 'animals' || name === 'matings' ? steps.matings : []).map((step) => recordIn(step).damId),
    ...removed.map((step) => ownerOf(name, recordIn(step))),
  ];
}

export async function neighborsOf({ herd, read }: ActionContext, steps: UndoSteps): Promise<Neighbor[]> {
  const neighbors: Neighbor[] = [];
  for (const name of COLLECTION_NAMES) {
    const animalIds = [...new Set(groundsFor(name, steps))].filter((id) => herd.get(id));
    if (animalIds.length === 0) continue;
    const inChange = new Set((steps[name] as Step[]).map((step) => recordIn(step).id));
    const records = name === 'animals' ? undefined : await read(name, animalIds);
    const dateOf = (record: AnyRecord) => name !== 'animals' && HISTORIES[name].dateOf(record as never);
    for (const animalId of animalIds)
      for (const record of records ? (records.get(animalId) ?? []) : herd.offspringOf(animalId))
        if (!inChange.has(record.id))
          neighbors.push({ animalId, key: `${animalId} ${record.id} ${dateOf(record) || ''}` });
  }
  return neighbors;
}
