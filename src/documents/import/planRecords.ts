import type { MatingEdits } from '@/models/breeding/damHistory';
import type { Animal, FiberRecord } from '@/models/types';

import { NEW_NOTE } from './animals/enterStatuses';
import type { ImportRow } from './importRow';
import type { ImportPlan } from './plan';

export interface ImportedRecords {
  animals: Animal[];
  fiberRecords: FiberRecord[];
  matings: MatingEdits;
}

export function isWritten({ outcome }: ImportRow): boolean {
  return outcome === 'added' || outcome === 'updated';
}

/** What a plan stores. Ids are made only now, since each costs a native call on a phone. */
export function recordsOf(
  { rows, ancestors }: ImportPlan,
  createId: () => string,
  now: string,
): ImportedRecords {
  const written = rows.filter(isWritten);
  const ids = new Map(ancestors.map(({ id }) => [id, createId()]));
  // An exported animal keeps its id, so that the two books go on knowing it as one.
  const used = new Set<string>();
  for (const { outcome, animal, fiber, exported } of written) {
    if (outcome !== 'added') continue;
    const kept = animal && exported && used.size < used.add(exported.animalId).size;
    ids.set((animal ?? fiber!.after).id, kept ? exported.animalId : createId());
  }
  const real = <Id extends string | null>(id: Id): Id | string => ids.get(id!) ?? id;

  const animals = [...ancestors, ...written.flatMap(({ animal }) => animal ?? [])].map((animal) => ({
    ...animal,
    id: real(animal.id),
    sireId: real(animal.sireId),
    damId: real(animal.damId),
    createdAt: animal.createdAt || now,
    updatedAt: now,
  }));
  // Several rows can complete one record, and the last has it whole.
  const fiber = new Map(
    written.flatMap(({ fiber: change }) => (change ? [[change.after.id, change.after] as const] : [])),
  );
  const edits = written.flatMap(({ breeding }) => breeding?.edits ?? []);
  return {
    animals,
    fiberRecords: [...fiber.values()].map((record) => ({ ...record, id: real(record.id) })),
    matings: {
      save: edits
        .flatMap(({ save }) => save)
        .map((mating) => ({
          ...mating,
          id: mating.id === NEW_NOTE ? createId() : mating.id,
          damId: real(mating.damId),
        })),
      remove: edits.flatMap(({ remove }) => remove),
    },
  };
}
