import * as v from 'valibot';

import type { LastAnswers } from '@/documents/import/lastAnswers';
import { GROUP_ACTIONS } from '@/models/enums';
import type { Animal, GroupChange, Settings } from '@/models/types';
import type { Tables } from '@/storage/repository';

import { conform, parseJson, SETTINGS_SCHEMA } from './schemas';

/** The breeder's changes that no backup holds. */
export interface Unsaved {
  changes: number;
  /** When the book last changed. */
  lastAt: string | null;
  /** The time and the count that the reminder waits from: the first such change, or its last putting off. */
  remindFrom: { at: string; changes: number } | null;
}

/** A file with the book as it was before the last restore. */
export interface SafetyCopy {
  name: string;
  madeAt: string;
  /** That book's own count. */
  unsaved: Unsaved;
}

/** What the book keeps about itself, in the same transactions as its records. */
export interface BookStatus {
  /** Settings that a transaction has saved but their own store does not hold yet. */
  pendingSettings: Settings | null;
  unsaved: Unsaved;
  safetyCopy: SafetyCopy | null;
  /** Set while an undo is stored. Without a group, it is an import's. */
  undo: { id: string; madeAt: string; group: GroupChange | null; parts: number } | null;
  importAnswers: LastAnswers;
  /** The short ids of the last animals and fleeces that she deleted, which an earlier export must not bring back. */
  deleted: readonly string[];
}

const ROW_ID = 'status';
const UNSAVED = v.object({
  changes: v.number(),
  lastAt: v.nullable(v.string()),
  remindFrom: v.nullable(v.object({ at: v.string(), changes: v.number() })),
});
const GROUP = v.object({ action: v.picklist(GROUP_ACTIONS), animals: v.number() });
const SCHEMA: v.GenericSchema<unknown, BookStatus> = v.object({
  pendingSettings: v.nullable(SETTINGS_SCHEMA),
  unsaved: UNSAVED,
  safetyCopy: v.nullable(v.object({ name: v.string(), madeAt: v.string(), unsaved: UNSAVED })),
  undo: v.nullish(
    v.object({
      id: v.string(),
      madeAt: v.string(),
      group: v.nullish(GROUP, null),
      parts: v.optional(v.number(), 1),
    }),
    null,
  ),
  importAnswers: v.optional(v.array(v.tuple([v.string(), v.string()])), []),
  deleted: v.optional(v.array(v.string()), []),
});

/** For a book without a status of its own, each of whose real animals is then a change that no backup holds. */
export function firstStatus(animals: readonly Animal[]): BookStatus {
  const times = animals
    .filter((animal) => !animal.isDemo)
    .map((animal) => animal.updatedAt)
    .sort();
  const remindFrom = times.length > 0 ? { at: times[0], changes: 0 } : null;
  const unsaved = { changes: times.length, lastAt: times[times.length - 1] ?? null, remindFrom };
  return { pendingSettings: null, unsaved, safetyCopy: null, undo: null, importAnswers: [], deleted: [] };
}

export async function readBookStatus({ bookStatus }: Tables): Promise<BookStatus | undefined> {
  const [row] = await bookStatus.get([ROW_ID]);
  return row && conform(SCHEMA, parseJson(row.json));
}

export function writeBookStatus({ bookStatus }: Tables, status: BookStatus): Promise<void> {
  return bookStatus.save([{ id: ROW_ID, json: JSON.stringify(status) }]);
}
