import { useState } from 'react';

import { datedFileName } from '@/documents/fileName';
import { describeDamage } from '@/i18n/backupNotes';
import { currentDay } from '@/models/dates';
import { failureOf, type Failure } from '@/models/failure';
import type { OutgoingFile } from '@/platform/fileTypes';
import { canSaveToFolder, saveToFolder } from '@/platform/saveToFolder';
import { shareFile } from '@/platform/share';
import { makeBackup, type MadeBackup } from '@/storage/actions/backup';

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
  /** No system tells whether a shared file was sent, so it counts only once the breeder says so. */
  shared: { name: string; answer(wasSent: boolean): void } | null;
  share(): void;
  /** Absent where the system has no such picker. */
  toFolder?: () => void;
}

type Send = (file: OutgoingFile & { content: Uint8Array }, made: MadeBackup) => Promise<void>;

export function useSaveBackup(onReport?: (report: BackupReport) => void): SaveBackup {
  const book = useBook();
  const locale = useLocale();
  const { backup: text } = locale.t;
  const { isBusy, run } = useTask();
  const [lastReport, setLastReport] = useState<BackupReport | null>(null);
  const [shared, setShared] = useState<SaveBackup['shared']>(null);

  function report(outcome: BackupReport): void {
    setLastReport(outcome);
    onReport?.(outcome);
  }
  const fail = (failure: Failure) => report({ tone: 'error', text: locale.failure(failure, 'share') });

  async function count(
    { markSaved, backup: { damaged, unreadable } }: MadeBackup,
    outcome: string,
  ): Promise<void> {
    // If this fails the reminder stays, which errs on the safe side.
    await book.run(markSaved);
    const notes = describeDamage({ damaged: damaged.length, unreadable }, locale.t);
    report({ tone: notes.length > 0 ? 'caution' : 'good', text: [outcome, ...notes].join(' ') });
  }

  const share: Send = async (file, made) => {
    await shareFile(file);
    function answer(wasSent: boolean): void {
      setShared(null);
      if (wasSent) void run(() => count(made, text.sent));
      else report({ tone: 'caution', text: text.notSent });
    }
    setShared({ name: file.name, answer });
  };

  const toFolder: Send = async (file, made) => {
    const name = await saveToFolder(file);
    if (name) await count(made, text.savedToFolder(name));
  };

  async function save(send: Send): Promise<void> {
    setShared(null);
    setLastReport(null);
    await nextPaint();
    const made = await book.preview(makeBackup);
    if (made.kind === 'failed') return fail(made);
    const name = datedFileName(text.fileName, made.backup.settings.farmName, currentDay(), 'zip');
    await send({ name, type: 'backup', content: made.bytes }, made);
  }

  const saveWith = (send: Send) => () => void run(() => save(send)).catch((error) => fail(failureOf(error)));
  return {
    isBusy,
    report: lastReport,
    shared,
    share: saveWith(share),
    toFolder: canSaveToFolder() ? saveWith(toFolder) : undefined,
  };
}
