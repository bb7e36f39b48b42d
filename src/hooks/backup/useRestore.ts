import { useState } from 'react';

import { messageOf, type Message } from '@/i18n/messageOf';
import type { BackupRefusal } from '@/models/backupRefusal';
import { MAX_BOOK_BYTES, MAX_BOOK_MEGABYTES } from '@/models/bookLimits';
import { failureOf, type Failure } from '@/models/failure';
import { partOf, type Pace } from '@/models/pace';
import type { Lacking, RecordCounts } from '@/models/types';
import { pickFile } from '@/platform/filePicker';
import { prepareRestore, prepareUndoRestore, type Replacement } from '@/storage/actions/restore';
import { countsOf, type Backup } from '@/storage/backup/backup';
import { readBackup } from '@/storage/backup/readBackup';

import { useLocale } from '../useLocale';
import { useLongTask, type Running } from '../useLongTask';
import { useSession } from '../useSession';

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
  running: Running | null;
  message: Message | null;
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
  const { running, run } = useLongTask();
  const [replacement, setReplacement] = useState<Replacement | null>(null);
  const [message, setMessage] = useState<Restore['message']>(null);
  const complain = (text: string) => setMessage({ text, tone: 'error' });
  const fail = (failure: Failure) => setMessage(messageOf(failure, 'restore', locale));
  const refuse = (refusal: BackupRefusal) => complain(t.backup.refusal[refusal](MAX_BOOK_MEGABYTES));

  const offer = (outcome: Replacement | Failure) =>
    outcome.kind === 'failed' ? fail(outcome) : setReplacement(outcome);

  async function start(pace: Pace): Promise<void> {
    setMessage(null);
    if (source === 'file') return pick(pace);
    offer(await book!.preview(prepareUndoRestore, pace));
  }

  async function pick(pace: Pace): Promise<void> {
    const picked = await pickFile(MAX_BOOK_BYTES);
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, tone: 'muted' });
    if (picked.kind !== 'picked')
      return picked.kind === 'tooLarge' ? refuse('tooLarge') : complain(t.csv.unreadable);
    const read = await readBackup(picked.bytes, partOf(pace, 0, 0.4));
    if (typeof read !== 'string')
      return offer(
        book
          ? await book.preview(prepareRestore(read), partOf(pace, 0.4, 1))
          : { kind: 'prepared', backup: read },
      );
    refuse(read === 'foreign' && SPREADSHEET_NAME.test(picked.name) ? 'spreadsheet' : read);
  }

  async function confirm(pace: Pace): Promise<void> {
    const outcome = await restore(replacement!, pace);
    setReplacement(null);
    if (outcome.kind === 'failed') fail(outcome);
  }

  return {
    running,
    message,
    preview: replacement && previewOf(replacement, book?.state.status.unsaved.lastAt ?? null),
    start: () => void run(start).catch((error) => fail(failureOf(error))),
    confirm: () => void run(confirm),
    cancel: running?.cancel ?? (() => setReplacement(null)),
  };
}
