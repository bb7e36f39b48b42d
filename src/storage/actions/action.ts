import type { DoubtAnswers, Doubtful } from '@/models/doubts';
import type { Failure } from '@/models/failure';
import type { Herd } from '@/models/herd';
import { memoize } from '@/models/memoize';
import type { Pace } from '@/models/pace';
import type {
  ByAnimal,
  CalendarDay,
  CollectionName,
  HistoryName,
  Records,
  Settings,
  Treatment,
} from '@/models/types';
import type { BookStatus } from '@/storage/format/bookStatus';

import { herdAfter, mergeChanges, type Change, type Edits } from '../change';
import type { AnyRecord } from '../format/collections';
import type { DamagedRow } from '../format/rows';
import { afterEdits } from '../historyCache';
import type { Undo } from '../undo/inverse';

/** What an action sees of the book. It can read, but only the book's commit writes. */
export interface ActionContext {
  herd: Herd;
  settings: Settings;
  status: BookStatus;
  damaged: readonly DamagedRow[];
  today: CalendarDay;
  now: string;
  /** What the breeder has said to the doubts of this save. */
  answers: DoubtAnswers;
  createId(): string;
  /** For an action that can take long. */
  pace: Pace;
  readAll<Name extends HistoryName>(name: Name, pace: Pace): Promise<Records[Name][]>;
  readSafetyCopy(name: string): Promise<Uint8Array>;
  /** Its parts, in the order made. */
  readStoredUndo(): Promise<Undo[] | undefined>;
  /** Those of the stored treatments, the latest first. */
  readProducts(): Promise<string[]>;
  readTreatmentsOn(day: CalendarDay): Promise<Treatment[]>;
  /** By their own ids, and as they are stored: within a sequence, without its earlier changes. */
  find(name: CollectionName, ids: readonly string[]): Promise<AnyRecord[]>;
  /** Holds at least the records of these animals or, without any ids, of all. */
  read<Name extends HistoryName>(name: Name, animalIds?: readonly string[]): Promise<ByAnimal<Records[Name]>>;
}

export interface Done {
  kind: 'done';
  change?: Change;
}

export interface Invalid<Issues> {
  kind: 'invalid';
  issues: Issues;
}

/** Works out a change, or the reason to refuse one. */
export type BookAction<Outcome extends { kind: string } = Done> = (
  context: ActionContext,
) => Promise<Outcome>;

export type Refusal<Issues> = Invalid<Issues> | Doubtful | Failure;
export type FormAction<Issues> = BookAction<Done | Refusal<Issues>>;

export function done(change: Change = {}): Done {
  return { kind: 'done', change };
}

export function isDone(outcome: { kind: string }): outcome is Done {
  return outcome.kind === 'done';
}

export async function readFor<Name extends HistoryName>(
  { read }: ActionContext,
  name: Name,
  animalId: string,
): Promise<readonly Records[Name][]> {
  return (await read(name, [animalId])).get(animalId) ?? [];
}

/** Not a spread, which would run the getters of both. */
function overriding(context: ActionContext, parts: Partial<ActionContext>): ActionContext {
  return Object.setPrototypeOf(parts, context);
}

/** The book as it would be after a change that is not written yet. */
function contextAfter(context: ActionContext, change: Change): ActionContext {
  const herd = memoize<void, Herd>(() => herdAfter(context.herd, change));
  const changed: Pick<ActionContext, 'herd' | 'settings' | 'read'> = {
    // Only if an action asks, since most that follow an edit find nothing to do.
    get herd() {
      return herd();
    },
    settings: change.settings ?? context.settings,
    async read(name, animalIds) {
      const stored = { byAnimal: await context.read(name, animalIds), isWhole: true };
      return afterEdits(name, stored, change[name] as Edits<Records[typeof name]>).byAnimal;
    },
  };
  return overriding(context, changed);
}

export function withAnswers<Outcome extends { kind: string }>(
  action: BookAction<Outcome>,
  answers: DoubtAnswers,
): BookAction<Outcome> {
  return (context) => action(overriding(context, { answers }));
}

/** Actions as one: each sees what those before it changed, the first refusal ends it, and one transaction writes it. */
export function inSequence<Refused extends { kind: string } = never>(
  ...actions: BookAction<Done | Refused>[]
): BookAction<Done | Refused> {
  return async (start) => {
    let context = start;
    let change: Change = {};
    for (const [index, action] of actions.entries()) {
      const outcome = await action(context);
      if (!isDone(outcome)) return outcome;
      change = mergeChanges(change, outcome.change ?? {});
      if (index < actions.length - 1) context = contextAfter(context, outcome.change ?? {});
    }
    return done(change);
  };
}
