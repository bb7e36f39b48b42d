import { GONE, type Failure } from '@/models/failure';
import { finishAt, partOf, type Pace } from '@/models/pace';
import { recordOf } from '@/models/recordOf';
import type { Lacking } from '@/models/types';
import type { AllRecords, Backup } from '@/storage/backup/backup';
import { gatherBook } from '@/storage/backup/gather';
import { readBackup } from '@/storage/backup/readBackup';
import { isWorthACopy } from '@/storage/backup/safetyCopy';
import type { Change } from '@/storage/change';
import type { BookStatus, SafetyCopy } from '@/storage/format/bookStatus';
import { COLLECTION_NAMES } from '@/storage/format/collections';

import { done, type ActionContext, type BookAction } from './action';
import { differingFrom, lackedBy } from '../backup/compareBooks';

/** Another book that is about to take this one's place: a backup or, for Undo restore, the safety copy. */
export interface Replacement {
  kind: 'prepared';
  backup: Backup;
  copy?: SafetyCopy;
  /** Absent where the phone's book can't be opened. */
  phone?: {
    book: Backup;
    status: BookStatus;
    lacking: Lacking;
    /** It becomes the safety copy. */
    isKept: boolean;
    /** What only the present safety copy holds, which then goes. */
    onlyInCopy?: Lacking;
  };
}

async function readCopy(
  { status: { safetyCopy }, readSafetyCopy }: ActionContext,
  pace: Pace,
): Promise<Backup | undefined> {
  const bytes = safetyCopy && (await readSafetyCopy(safetyCopy.name).catch(() => null));
  const read = bytes && (await readBackup(bytes, pace));
  return read && typeof read === 'object' ? read : undefined;
}

/** Only what differs from the backup is kept, since three whole books may not fit in memory. */
async function readCopyBeside(
  context: ActionContext,
  pace: Pace,
  backup: Backup,
): Promise<AllRecords | undefined> {
  const copy = await readCopy(context, partOf(pace, 0, 0.7));
  return copy && finishAt(partOf(pace, 0.7, 1), differingFrom(backup.records, copy.records));
}

async function replacementBy(
  context: ActionContext,
  pace: Pace,
  backup: Backup,
  copy?: SafetyCopy,
): Promise<Replacement> {
  const isKept = isWorthACopy(context);
  const going = isKept && !copy ? await readCopyBeside(context, partOf(pace, 0, 0.4), backup) : undefined;
  const rest = partOf(pace, going ? 0.4 : 0, 1);
  const book = await gatherBook(context, partOf(rest, 0, 0.65));
  const lacking = await finishAt(partOf(rest, 0.65, 1), lackedBy([backup.records], book.records));
  const onlyInCopy =
    going && (await finishAt(partOf(pace, 1, 1), lackedBy([book.records, backup.records], going)));
  return {
    kind: 'prepared',
    backup,
    copy,
    phone: { book, status: context.status, lacking, isKept, onlyInCopy },
  };
}

export function prepareRestore(backup: Backup): BookAction<Replacement> {
  return (context) => replacementBy(context, context.pace, backup);
}

export const prepareUndoRestore: BookAction<Replacement | Failure> = async (context) => {
  const backup = await readCopy(context, partOf(context.pace, 0, 0.3));
  return backup
    ? replacementBy(context, partOf(context.pace, 0.3, 1), backup, context.status.safetyCopy!)
    : GONE;
};

export function replacingChange({ backup, copy, phone }: Replacement): Change {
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
    replacesAll: { damaged, present: phone },
    addsToUnsaved: 0,
  };
}

/** Undefined if the copy can't be read. */
export const findOnlyInCopy: BookAction<{ kind: 'compared'; onlyInCopy: Lacking | undefined }> = async (
  context,
) => {
  const { pace } = context;
  const copy = await readCopy(context, partOf(pace, 0, 0.4));
  const book = copy && (await gatherBook(context, partOf(pace, 0.4, 0.8)));
  const onlyInCopy = book && (await finishAt(partOf(pace, 0.8, 1), lackedBy([book.records], copy.records)));
  return { kind: 'compared', onlyInCopy };
};

export const deleteSafetyCopy: BookAction = async () => done({ status: { safetyCopy: null } });
