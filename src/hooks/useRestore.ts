import { useState } from 'react';

import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/documents/backup/backupFile';
import type { BackupRefusal } from '@/models/backupRefusal';
import { failureOf } from '@/models/failure';
import type { RecordCounts } from '@/models/types';
import { pickFile } from '@/platform/filePicker';
import { countsOf, type Backup } from '@/storage/backup/backup';
import { readBackup } from '@/storage/backup/readBackup';
import type { BookState } from '@/storage/bookState';

import { nextPaint } from './nextPaint';
import { useLocale } from './useLocale';
import { useSession } from './useSession';
import { useTask } from './useTask';

const SPREADSHEET_NAME = /\.(csv|tsv|xlsx?|ods)$/i;

export interface BookSummary {
  farmName: string | null;
  /** Null while counting, or if they can't be read. */
  counts: RecordCounts | null;
}

export interface RestorePreview extends BookSummary {
  madeAt: string;
  damaged: number;
  unreadable: number;
  /** Null where the phone's book can't be opened. */
  phone: { farmName: string | null; lastChangeAt: string | null; hasNewerChanges: boolean } | null;
}

export interface Restore {
  isBusy: boolean;
  message: { text: string; isError: boolean } | null;
  preview: RestorePreview | null;
  pick(): void;
  confirm(): void;
  cancel(): void;
}

function previewOf(backup: Backup, state: BookState | undefined): RestorePreview {
  const { madeAt, settings, damaged, unreadable } = backup;
  const summary = {
    farmName: settings.farmName,
    counts: countsOf(backup),
    madeAt,
    damaged: damaged.length,
    unreadable,
  };
  if (!state) return { ...summary, phone: null };
  const { changes, lastAt } = state.status.unsaved;
  const hasNewerChanges = state.herd.animals.length > 0 && (changes > 0 || (lastAt ?? '') > madeAt);
  return { ...summary, phone: { farmName: state.settings.farmName, lastChangeAt: lastAt, hasNewerChanges } };
}

/** Needs no open book, so that it also serves where the database is damaged. */
export function useRestore(): Restore {
  const { phase, restore } = useSession();
  const locale = useLocale();
  const { t } = locale;
  const { isBusy, run } = useTask();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [message, setMessage] = useState<Restore['message']>(null);
  const complain = (text: string) => setMessage({ text, isError: true });
  const refuse = (refusal: BackupRefusal) => complain(t.backup.refusal[refusal](MAX_BACKUP_MEGABYTES));

  async function pick(): Promise<void> {
    setMessage(null);
    const picked = await pickFile(MAX_BACKUP_BYTES);
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, isError: false });
    if (picked.kind !== 'picked')
      return picked.kind === 'tooLarge' ? refuse('tooLarge') : complain(t.csv.unreadable);
    await nextPaint();
    const read = await readBackup(picked.bytes);
    if (typeof read !== 'string') return setBackup(read);
    refuse(read === 'foreign' && SPREADSHEET_NAME.test(picked.name) ? 'spreadsheet' : read);
  }

  async function confirm(): Promise<void> {
    await nextPaint();
    const outcome = await restore(backup!);
    setBackup(null);
    if (outcome.kind === 'failed') complain(locale.failure(outcome, 'restore'));
  }

  return {
    isBusy,
    message,
    preview: backup && previewOf(backup, phase.kind === 'open' ? phase.book.state : undefined),
    pick: () => void run(pick).catch((error) => complain(locale.failure(failureOf(error), 'restore'))),
    confirm: () => void run(confirm),
    cancel: () => !isBusy && setBackup(null),
  };
}
