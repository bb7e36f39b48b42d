import { GONE, type Failure } from '@/models/failure';
import { recordOf } from '@/models/recordOf';
import type { Lacking } from '@/models/types';
import type { Backup } from '@/storage/backup/backup';
import { lackedBy } from '@/storage/backup/compareBooks';
import { gatherBook } from '@/storage/backup/gather';
import { readBackup } from '@/storage/backup/readBackup';
import { isWorthACopy } from '@/storage/backup/safetyCopy';
import type { Change } from '@/storage/change';
import type { SafetyCopy } from '@/storage/format/bookStatus';
import { COLLECTION_NAMES } from '@/storage/format/collections';

import { done, type ActionContext, type BookAction } from './action';

/** Another book that is about to take this one's place: a backup or, for Undo restore, the safety copy. */
export interface Replacement {
  kind: 'prepared';
  backup: Backup;
  copy?: SafetyCopy;
  /** Absent where the phone's book can't be opened. */
  phone?: {
    book: Backup;
    lacking: Lacking;
    /** It becomes the safety copy. */
    isKept: boolean;
    /** What only the present safety copy holds, which then goes. */
    onlyInCopy?: Lacking;
  };
}

async function readCopy({
  status: { safetyCopy },
  readSafetyCopy,
}: ActionContext): Promise<Backup | undefined> {
  const read = safetyCopy && (await readSafetyCopy(safetyCopy.name).then(readBackup, () => null));
  return read && typeof read === 'object' ? read : undefined;
}

async function replacementBy(
  context: ActionContext,
  backup: Backup,
  copy?: SafetyCopy,
): Promise<Replacement> {
  const book = await gatherBook(context);
  const isKept = isWorthACopy(context);
  const going = isKept && !copy ? await readCopy(context) : undefined;
  const onlyInCopy = going && lackedBy([book.records, backup.records], going.records);
  return {
    kind: 'prepared',
    backup,
    copy,
    phone: { book, lacking: lackedBy([backup.records], book.records), isKept, onlyInCopy },
  };
}

export function prepareRestore(backup: Backup): BookAction<Replacement> {
  return (context) => replacementBy(context, backup);
}

export const prepareUndoRestore: BookAction<Replacement | Failure> = async (context) => {
  const backup = await readCopy(context);
  return backup ? replacementBy(context, backup, context.status.safetyCopy!) : GONE;
};

export function replacingChange({ backup, copy }: Pick<Replacement, 'backup' | 'copy'>): Change {
  const { records, damaged, settings, madeAt } = backup;
  const edits = recordOf(COLLECTION_NAMES, (name) => ({ save: records[name] })) as Change;
  const status = copy
    ? { unsaved: copy.unsaved, safetyCopy: null }
    : { unsaved: { changes: 0, lastAt: madeAt, remindFrom: null } };
  return {
    ...edits,
    settings,
    status: { ...status, undo: null, deleted: [] },
    storedUndo: null,
    replacesAll: { damaged },
    countsAs: 0,
  };
}

/** Undefined if the copy can't be read. */
export const findOnlyInCopy: BookAction<{ kind: 'compared'; onlyInCopy: Lacking | undefined }> = async (
  context,
) => {
  const copy = await readCopy(context);
  return {
    kind: 'compared',
    onlyInCopy: copy && lackedBy([(await gatherBook(context)).records], copy.records),
  };
};

export const deleteSafetyCopy: BookAction = async () => done({ status: { safetyCopy: null } });
