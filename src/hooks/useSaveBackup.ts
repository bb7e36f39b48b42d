import { useState } from 'react';

import { datedFileName } from '@/documents/fileName';
import { describeDamage } from '@/i18n/backupNotes';
import { currentDay } from '@/models/dates';
import { failureOf, type Failure } from '@/models/failure';
import type { OutgoingFile } from '@/platform/fileTypes';
import { canSaveToFolder, saveToFolder } from '@/platform/saveToFolder';
import { shareFile } from '@/platform/share';
import { makeBackup } from '@/storage/actions/backup';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';

export interface BackupReport {
  tone: 'good' | 'caution' | 'error';
  text: string;
}

export interface SaveBackup {
  isBusy: boolean;
  /** Of the last attempt. */
  report: BackupReport | null;
  share(): void;
  /** Absent where the system has no such picker. */
  toFolder?: () => void;
}

type Send = (file: OutgoingFile & { content: Uint8Array }) => Promise<'saved' | 'cancelled' | void>;

export function useSaveBackup(onReport?: (report: BackupReport) => void): SaveBackup {
  const book = useBook();
  const locale = useLocale();
  const { backup: text } = locale.t;
  const { isBusy, run } = useTask();
  const [lastReport, setLastReport] = useState<BackupReport | null>(null);

  function report(outcome: BackupReport): void {
    setLastReport(outcome);
    onReport?.(outcome);
  }
  const fail = (failure: Failure) => report({ tone: 'error', text: locale.failure(failure, 'share') });

  async function save(send: Send): Promise<void> {
    await nextPaint();
    const made = await book.preview(makeBackup);
    if (made.kind === 'failed') return fail(made);
    const { settings, unreadable, damaged } = made.backup;
    const name = datedFileName(text.fileName, settings.farmName, currentDay(), 'zip');
    const result = await send({ name, type: 'backup', content: made.bytes });
    if (result === 'cancelled') return;
    // If this fails the reminder stays, which errs on the safe side.
    await book.run(made.markSaved);
    const notes = describeDamage({ damaged: damaged.length, unreadable }, locale.t);
    const outcome = result === 'saved' ? text.savedToFolder(name) : text.shared(name);
    report({ tone: notes.length > 0 ? 'caution' : 'good', text: [outcome, ...notes].join(' ') });
  }

  const saveWith = (send: Send) => () => void run(() => save(send)).catch((error) => fail(failureOf(error)));
  return {
    isBusy,
    report: lastReport,
    share: saveWith(shareFile),
    toFolder: canSaveToFolder() ? saveWith(saveToFolder) : undefined,
  };
}
