import { useState } from 'react';

import { datedFileName } from '@/documents/fileName';
import { describeDamage } from '@/i18n/backupNotes';
import { messageOf, type Message } from '@/i18n/messageOf';
import { currentDay } from '@/models/dates';
import { failureOf, type Failure } from '@/models/failure';
import type { Pace } from '@/models/pace';
import type { OutgoingFile } from '@/platform/fileTypes';
import { canSaveToFolder, saveToFolder } from '@/platform/saveToFolder';
import { shareFile } from '@/platform/share';
import { makeBackup, type MadeBackup } from '@/storage/actions/backup';

import { useBook } from '../useBook';
import { useLocale } from '../useLocale';
import { useLongTask, type Running } from '../useLongTask';

export interface SaveBackup {
  isBusy: boolean;
  running: Running | null;
  /** Of the last attempt. */
  report: Message | null;
  /** No system tells whether a shared file was sent, so it counts only once the breeder says so. */
  shared: { name: string; answer(wasSent: boolean): void } | null;
  share(): void;
  /** Absent where the system has no such picker. */
  toFolder?: () => void;
}

type Send = (file: OutgoingFile & { content: Uint8Array }, made: MadeBackup) => Promise<void>;

export function useSaveBackup(onReport?: (report: Message) => void): SaveBackup {
  const book = useBook();
  const locale = useLocale();
  const { backup: text } = locale.t;
  const { isBusy, running, run } = useLongTask();
  const [lastReport, setLastReport] = useState<Message | null>(null);
  const [shared, setShared] = useState<SaveBackup['shared']>(null);

  function report(outcome: Message): void {
    setLastReport(outcome);
    onReport?.(outcome);
  }
  const fail = (failure: Failure) => report(messageOf(failure, 'share', locale));

  async function count({ markSaved, damaged, unreadable }: MadeBackup, outcome: string): Promise<void> {
    // If this fails the reminder stays, which errs on the safe side.
    await book.run(markSaved);
    const notes = describeDamage({ damaged, unreadable }, locale.t);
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

  async function save(send: Send, pace: Pace): Promise<void> {
    setShared(null);
    setLastReport(null);
    const made = await book.preview(makeBackup, pace);
    if (made.kind === 'failed') return fail(made);
    const name = datedFileName(text.fileName, book.state.settings.farmName, currentDay(), 'zip');
    await send({ name, type: 'backup', content: made.bytes }, made);
  }

  const saveWith = (send: Send) => () =>
    void run((pace) => save(send, pace)).catch((error) => fail(failureOf(error)));
  return {
    isBusy,
    running,
    report: lastReport,
    shared,
    share: saveWith(share),
    toFolder: canSaveToFolder() ? saveWith(toFolder) : undefined,
  };
}
