import { recordOf } from '@/models/recordOf';
import type { CollectionName } from '@/models/types';
import { isDone, type ActionContext, type BookAction, type Done } from '@/storage/actions/action';
import type { Change } from '@/storage/change';
import { COLLECTION_NAMES, ownerOf, type AnyRecord } from '@/storage/format/collections';

import { neighborsOf } from './neighbors';
import { isSameRecord, mapSteps, type UndoSteps } from './steps';

/** All that it takes to take one change back. */
export interface Undo {
  steps: UndoSteps;
  /** The keys of those that it had at the time. */
  neighbors: string[];
  /** What the change added to the count of those since the backup of this time. */
  counted: number;
  lastBackupAt: string | null;
}

export async function readById(
  { find }: ActionContext,
  idsOf: (name: CollectionName) => string[],
): Promise<Record<CollectionName, Map<string, AnyRecord>>> {
  const found = recordOf(COLLECTION_NAMES, () => new Map<string, AnyRecord>());
  for (const name of COLLECTION_NAMES)
    for (const record of await find(name, idsOf(name))) found[name].set(record.id, record);
  return found;
}

export async function stepsOf(context: ActionContext, change: Change): Promise<UndoSteps> {
  const afterwards = recordOf(COLLECTION_NAMES, (name) => {
    const { remove = [], save = [] } = change[name] ?? {};
    return new Map<string, AnyRecord | null>([
      ...remove.map((id) => [id, null] as const),
      ...save.map((record) => [record.id, record] as const),
    ]);
  });
  const stored = await readById(context, (name) => [...afterwards[name].keys()]);
  return mapSteps((name) =>
    [...afterwards[name]]
      .map(([id, after]) => ({ before: stored[name].get(id) ?? null, after }))
      .filter(({ before, after }) => !isSameRecord(before, after)),
  );
}

/** How many of the breeder's own animals a change touches. */
export async function countOf(context: ActionContext, change: Change): Promise<number> {
  if (change.addsToUnsaved !== undefined) return change.addsToUnsaved;
  const removed = await readById(context, (name) => [...(change[name]?.remove ?? [])]);
  const touched = new Map<string, AnyRecord | undefined>(
    change.animals?.save?.map((animal) => [animal.id, animal]),
  );
  for (const name of COLLECTION_NAMES) {
    for (const record of [...removed[name].values(), ...(change[name]?.save ?? [])]) {
      const id = ownerOf(name, record);
      if (!touched.has(id)) touched.set(id, context.herd.get(id));
    }
  }
  return (
    [...touched.values()].filter((animal) => !animal?.isDemo).length + Number(change.settings !== undefined)
  );
}

export type WithUndo<Outcome> = Outcome extends Done ? Outcome & { undo: Undo } : Outcome;

/** The same action, whose outcome also holds the inverse of its change. */
export function undoable<Outcome extends { kind: string }>(
  action: BookAction<Outcome>,
): BookAction<WithUndo<Outcome>> {
  return async (context) => {
    const outcome = await action(context);
    if (!isDone(outcome)) return outcome as WithUndo<Outcome>;
    const counted = await countOf(context, outcome.change ?? {});
    const change = { ...outcome.change, addsToUnsaved: counted };
    const steps = await stepsOf(context, change);
    const neighbors = (await neighborsOf(context, steps)).map(({ key }) => key);
    const undo = { steps, neighbors, counted, lastBackupAt: context.settings.lastBackupAt };
    return { ...outcome, change, undo } as WithUndo<Outcome>;
  };
}
