import type { Backup } from '@/storage/backup/backup';
import { gatherBook } from '@/storage/backup/gather';
import { writeBackup } from '@/storage/backup/writeBackup';

import { done, type BookAction } from './action';

export interface MadeBackup {
  kind: 'made';
  bytes: Uint8Array;
  backup: Backup;
  /** Notes that the file is safe somewhere else. */
  markSaved: BookAction;
}

export const makeBackup: BookAction<MadeBackup> = async (context) => {
  const book = await gatherBook(context);
  const backup = { ...book, settings: { ...book.settings, lastBackupAt: book.madeAt } };
  const covered = context.status.unsaved.changes;

  const markSaved: BookAction = async ({ settings, status, now }) => {
    // Confirmed late, after another backup has been counted.
    if (settings.lastBackupAt !== context.settings.lastBackupAt) return done();
    const changes = Math.max(0, status.unsaved.changes - covered);
    const unsaved = { ...status.unsaved, changes, remindFrom: changes > 0 ? { at: now, changes: 0 } : null };
    return done({ settings: { ...settings, lastBackupAt: backup.madeAt }, status: { unsaved }, countsAs: 0 });
  };
  return { kind: 'made', bytes: writeBackup(backup), backup, markSaved };
};

export const putOffReminder: BookAction = async ({ status: { unsaved }, now }) =>
  done({
    status: { unsaved: { ...unsaved, remindFrom: { at: now, changes: unsaved.changes } } },
  });
