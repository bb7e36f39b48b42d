// The undo of the latest import or change to many animals, which outlasts a restart.
import { GONE, type Failure } from '@/models/failure';
import type { GroupChange } from '@/models/types';
import type { ActionContext, BookAction, Done } from '@/storage/actions/action';
import { mergeChanges, type Change } from '@/storage/change';
import type { BookStatus } from '@/storage/format/bookStatus';
import { COLLECTION_NAMES, ownerOf } from '@/storage/format/collections';

import { undoable, type Undo } from './inverse';
import { isSameRecord, mapSteps, recordIn, type Step } from './steps';
import { takeBack, type TakenBack } from './takeBack';

const LASTS_MS = 7 * 24 * 60 * 60 * 1000;

export const WITHOUT_STORED_UNDO = { storedUndo: null, status: { undo: null } } satisfies Change;

const ageOf = ({ undo }: BookStatus, now: string) => undo && Date.parse(now) - Date.parse(undo.madeAt);

/** Either way in time, so that a clock that was once ahead can't offer it for years. */
export const canUndo = (status: BookStatus, now: string): boolean =>
  Math.abs(ageOf(status, now) ?? Infinity) <= LASTS_MS;

/** Not under a clock that is behind, which a flat battery can cause and she will put right. */
export const hasUndoExpired = (status: BookStatus, now: string): boolean =>
  (ageOf(status, now) ?? 0) > LASTS_MS;

const isEmpty = ({ steps }: Undo) => COLLECTION_NAMES.every((name) => steps[name].length === 0);

async function readWhole(context: ActionContext): Promise<Undo | undefined> {
  const parts = await context.readStoredUndo();
  if (!parts?.length) return undefined;
  const steps = mapSteps((name) => {
    const byId = new Map<string, Step>();
    for (const step of parts.flatMap((part): Step[] => part.steps[name])) {
      const earlier = byId.get(recordIn(step).id);
      byId.set(
        recordIn(step).id,
        earlier && isSameRecord(earlier.after, step.before) ? { ...step, before: earlier.before } : step,
      );
    }
    return [...byId.values()].filter(({ before, after }) => before ?? after);
  });
  const neighbors = parts.flatMap((part) => part.neighbors);
  return { ...parts[0], steps, neighbors, counted: parts.reduce((sum, { counted }) => sum + counted, 0) };
}

/** Stores the action's undo in place of the last one or, if that has the same id, as part of it. */
export function withStoredUndo<Outcome extends Done>(
  action: BookAction<Outcome>,
  id: string,
  group: GroupChange | null = null,
): BookAction<Outcome & { undo: Undo }> {
  return async (context) => {
    const outcome = (await undoable(action)(context)) as Outcome & { undo: Undo };
    const { undo } = outcome;
    if (isEmpty(undo)) return outcome;
    const part = context.status.undo?.id === id ? context.status.undo.parts : 0;
    const stored = {
      storedUndo: { undo, part },
      status: { undo: { id, madeAt: context.now, group, parts: part + 1 } },
    };
    return { ...outcome, change: mergeChanges(outcome.change ?? {}, stored) };
  };
}

export const takeBackStored: BookAction<TakenBack | Failure> = async (context) => {
  const undo = canUndo(context.status, context.now) && (await readWhole(context));
  if (!undo) return GONE;
  const outcome = await takeBack(undo)(context);
  return { ...outcome, change: { ...outcome.change, ...WITHOUT_STORED_UNDO } };
};

/** What a change must also write, so that the stored undo keeps no copy of an animal that it deletes. */
export async function forgetDeleted(context: ActionContext, change: Change): Promise<Change> {
  const deleted = new Set(change.animals?.remove);
  if (deleted.size === 0 || !context.status.undo || change.storedUndo !== undefined) return {};
  const undo = await readWhole(context);
  const left = undo && {
    ...undo,
    steps: mapSteps((name) =>
      (undo.steps[name] as Step[]).filter((step) => !deleted.has(ownerOf(name, recordIn(step)))),
    ),
  };
  if (!left || isEmpty(left)) return WITHOUT_STORED_UNDO;
  return { storedUndo: { undo: left, part: 0 }, status: { undo: { ...context.status.undo, parts: 1 } } };
}
