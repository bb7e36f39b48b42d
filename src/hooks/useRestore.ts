import { useState } from 'react';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/documents/backup/backupFile';
import type { BackupRefusal } from '@/models/backupRefusal';
import { failureOf, type Failure } from '@/models/failure';
import type { Lacking, RecordCounts } from '@/models/types';
import { pickFile } from '@/platform/filePicker';
import { prepareRestore, prepareUndoRestore, type Replacement } from '@/storage/actions/restore';
import { countsOf, type Backup } from '@/storage/backup/backup';
import { readBackup } from '@/storage/backup/readBackup';

import { nextPaint } from './nextPaint';
import { useLocale } from './useLocale';
import { useSession } from './useSession';
import { useTask } from './useTask';

const SPREADSHEET_NAME = /\.(csv|tsv|xlsx?|ods)$/i;

/** A backup that the breeder picks or, for Undo restore, the safety copy. */
export type RestoreSource = 'file' | 'copy';

export interface BookSummary {
  farmName: string | null;
  when: string | null;
  counts: RecordCounts;
}

export interface RestorePreview extends BookSummary {
  damaged: number;
  unreadable: number;
  /** Absent where the phone's book can't be opened. */
  phone?: BookSummary & { lacking: Lacking; isKept: boolean; onlyInCopy?: Lacking };
}

export interface Restore {
  isBusy: boolean;
  message: { text: string; isError: boolean } | null;
  preview: RestorePreview | null;
  start(): void;
  confirm(): void;
  cancel(): void;
}

function summaryOf(book: Backup, when: string | null): BookSummary {
  return { farmName: book.settings.farmName, counts: countsOf(book), when };
}

function previewOf({ backup, phone }: Replacement, lastChangeAt: string | null): RestorePreview {
  return {
    ...summaryOf(backup, backup.madeAt),
    damaged: backup.damaged.length,
    unreadable: backup.unreadable,
    phone: phone && { ...phone, ...summaryOf(phone.book, lastChangeAt) },
  };
}

/** Needs no open book, so that it also serves where the database is damaged. */
export function useRestore(source: RestoreSource): Restore {
  const { phase, restore } = useSession();
  const book = phase.kind === 'open' ? phase.book : undefined;
  const locale = useLocale();
  const { t } = locale;
  const { isBusy, run } = useTask();
  const [replacement, setReplacement] = useState<Replacement | null>(null);
  const [message, setMessage] = useState<Restore['message']>(null);
  const complain = (text: string) => setMessage({ text, isError: true });
  const refuse = (refusal: BackupRefusal) => complain(t.backup.refusal[refusal](MAX_BACKUP_MEGABYTES));

  const offer = (outcome: Replacement | Failure) =>
    outcome.kind === 'failed' ? complain(locale.failure(outcome, 'restore')) : setReplacement(outcome);

  async function start(): Promise<void> {
    setMessage(null);
    if (source === 'file') return pick();
    await nextPaint();
    offer(await book!.preview(prepareUndoRestore));
  }

  async function pick(): Promise<void> {
    const picked = await pickFile(MAX_BACKUP_BYTES);
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, isError: false });
    if (picked.kind !== 'picked')
      return picked.kind === 'tooLarge' ? refuse('tooLarge') : complain(t.csv.unreadable);
    await nextPaint();
    const read = await readBackup(picked.bytes);
    if (typeof read !== 'string')
      return offer(book ? await book.preview(prepareRestore(read)) : { kind: 'prepared', backup: read });
    refuse(read === 'foreign' && SPREADSHEET_NAME.test(picked.name) ? 'spreadsheet' : read);
  }

  async function confirm(): Promise<void> {
    await nextPaint();
    const outcome = await restore(replacement!);
    setReplacement(null);
    if (outcome.kind === 'failed') complain(locale.failure(outcome, 'restore'));
  }

  return {
    isBusy,
    message,
    preview: replacement && previewOf(replacement, book?.state.status.unsaved.lastAt ?? null),
    start: () => void run(start).catch((error) => complain(locale.failure(failureOf(error), 'restore'))),
    confirm: () => void run(confirm),
    cancel: () => !isBusy && setReplacement(null),
  };
}
