import { GONE, type Failure } from '@/models/failure';
import { recordOf } from '@/models/recordOf';
import type { Backup } from '@/storage/backup/backup';
import { gatherBook } from '@/storage/backup/gather';
import { readBackup } from '@/storage/backup/readBackup';
import { writeBackup } from '@/storage/backup/writeBackup';
import type { Change } from '@/storage/change';
import type { BookStatus } from '@/storage/format/bookStatus';
import { COLLECTION_NAMES } from '@/storage/format/collections';

import { done, type BookAction, type Done } from './action';

export interface MadeBackup {
  kind: 'made';
  bytes: Uint8Array;
  backup: Backup;
  /** Notes that the file has been handed on. */
  markSaved: BookAction;
}

export const makeBackup: BookAction<MadeBackup> = async (context) => {
  const book = await gatherBook(context);
  const backup = { ...book, settings: { ...book.settings, lastBackupAt: book.madeAt } };
  const covered = context.status.unsaved.changes;

  const markSaved: BookAction = async ({ settings, status, now }) => {
    const changes = Math.max(0, status.unsaved.changes - covered);
    const unsaved = { ...status.unsaved, changes, remindFrom: changes > 0 ? { at: now, changes: 0 } : null };
    return done({ settings: { ...settings, lastBackupAt: backup.madeAt }, status: { unsaved }, countsAs: 0 });
  };
  return { kind: 'made', bytes: writeBackup(backup), backup, markSaved };
};

export const putOffReminder: BookAction = async ({ status: { unsaved }, now }) =>
  done({
    status: { unsaved: { ...unsaved, remindFrom: { at: now, changes: unsaved.changes } } },
    countsAs: 0,
  });

function replacementBy({ records, damaged, settings }: Backup, status: Partial<BookStatus>): Change {
  const edits = recordOf(COLLECTION_NAMES, (name) => ({ save: records[name] })) as Change;
  return { ...edits, settings, status, replacesAll: { damaged }, countsAs: 0 };
}

export function restoreChange(backup: Backup): Change {
  const unsaved = { changes: 0, lastAt: backup.madeAt, remindFrom: null };
  return { ...replacementBy(backup, { unsaved }), undoable: 'restore' };
}

/** Puts the safety copy back, which is then used up. */
export const undoReplacement: BookAction<Done | Failure> = async ({
  status: { safetyCopy },
  readSafetyCopy,
}) => {
  if (!safetyCopy) return GONE;
  const backup = await readBackup(await readSafetyCopy(safetyCopy.name));
  if (typeof backup === 'string') throw new Error(`The safety copy is ${backup}`);
  return done(replacementBy(backup, { unsaved: safetyCopy.unsaved, safetyCopy: null }));
};
