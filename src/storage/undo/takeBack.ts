import type { Animal } from '@/models/types';
import { done, type BookAction, type Done } from '@/storage/actions/action';
import type { Change } from '@/storage/change';
import { COLLECTION_NAMES, ownerOf } from '@/storage/format/collections';

import { countOf, type Undo } from './inverse';
import { findKeptAnimals } from './keptAnimals';
import { mapSteps, recordIn, type Step, type UndoSteps } from './steps';

export interface TakenBack extends Done {
  /** Changed or built on since, or needed by one that was. */
  kept: Animal[];
  steps: UndoSteps;
}

/** Takes back that change and no other. */
export function takeBack(undo: Undo): BookAction<TakenBack> {
  return async (context) => {
    const keptIds = await findKeptAnimals(context, undo);
    const steps = mapSteps((name) =>
      (undo.steps[name] as Step[]).filter((step) => !keptIds.has(ownerOf(name, recordIn(step)))),
    );
    const change: Change = {};
    for (const name of COLLECTION_NAMES) {
      const own: Step[] = steps[name];
      const edits = {
        save: own.flatMap(({ before }) => before ?? []),
        remove: own.flatMap(({ before, after }) => (before ? [] : after!.id)),
      };
      Object.assign(change, { [name]: edits });
    }

    // It leads back towards the last backup, unless that one holds the change.
    if (undo.lastBackupAt === context.settings.lastBackupAt)
      change.addsToUnsaved =
        keptIds.size === 0 ? -undo.counted : -Math.sign(undo.counted) * (await countOf(context, change));
    return { ...done(change), kept: context.herd.animals.filter(({ id }) => keptIds.has(id)), steps };
  };
}
