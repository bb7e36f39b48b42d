import { finishAt, partOf } from '@/models/pace';
import { gatherBook } from '@/storage/backup/gather';
import { writeBackup } from '@/storage/backup/writeBackup';

import { done, type BookAction } from './action';

export interface MadeBackup {
  kind: 'made';
  bytes: Uint8Array;
  damaged: number;
  unreadable: number;
  /** Notes that the file is safe somewhere else. */
  markSaved: BookAction;
}

export const makeBackup: BookAction<MadeBackup> = async (context) => {
  const book = await gatherBook(context, partOf(context.pace, 0, 0.5));
  const covered = context.status.unsaved;

  const markSaved: BookAction = async ({ settings, status, now }) => {
    // Confirmed late, after another backup has been counted.
    if (settings.lastBackupAt !== context.settings.lastBackupAt) return done();
    // An undo in the meantime has counted down, but leads away from this backup too.
    const hasChanged = status.unsaved.lastAt !== covered.lastAt;
    const changes = Math.max(Number(hasChanged), Math.abs(status.unsaved.changes - covered.changes));
    const unsaved = { ...status.unsaved, changes, remindFrom: changes > 0 ? { at: now, changes: 0 } : null };
    return done({
      settings: { ...settings, lastBackupAt: context.now },
      status: { unsaved },
      addsToUnsaved: 0,
    });
  };
  const bytes = await finishAt(
    partOf(context.pace, 0.5, 1),
    writeBackup({ ...book, settings: { ...book.settings, lastBackupAt: book.madeAt } }),
  );
  return { kind: 'made', bytes, damaged: book.damaged.length, unreadable: book.unreadable, markSaved };
};

export const putOffReminder: BookAction = async ({ status: { unsaved }, now }) =>
  done({
    status: { unsaved: { ...unsaved, remindFrom: { at: now, changes: unsaved.changes } } },
  });
