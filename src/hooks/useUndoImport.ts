import { useState } from 'react';

import { recordOf } from '@/models/recordOf';
import type { Animal, RecordCounts } from '@/models/types';
import { COLLECTION_NAMES } from '@/storage/format/collections';
import type { Step } from '@/storage/undo/steps';
import { canUndo, takeBackStored } from '@/storage/undo/storedUndo';
import type { TakenBack } from '@/storage/undo/takeBack';

import { nextPaint } from './nextPaint';
import { useBook, useBookState } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';
import { useToast } from './useToast';

export interface UndoPreview {
  kept: Animal[];
  removed: RecordCounts;
  setBack: RecordCounts;
}

export interface UndoImport {
  /** Null when there is no import to undo. */
  madeAt: string | null;
  preview: UndoPreview | null;
  isBusy: boolean;
  error: string | null;
  open(): void;
  confirm(): void;
  cancel(): void;
}

function previewOf({ kept, steps }: TakenBack): UndoPreview {
  const count = (wasNew: boolean) =>
    recordOf(
      COLLECTION_NAMES,
      (name) => (steps[name] as Step[]).filter(({ before }) => !before === wasNew).length,
    );
  return { kept, removed: count(true), setBack: count(false) };
}

export function useUndoImport(onUndone?: () => void): UndoImport {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  const { isBusy, run } = useTask();
  const status = useBookState((state) => state.status);
  const [preview, setPreview] = useState<UndoPreview | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function attempt(how: 'preview' | 'run'): Promise<void> {
    await nextPaint();
    const outcome = await book[how](takeBackStored);
    setError(outcome.kind === 'failed' ? locale.failure(outcome) : null);
    setPreview(outcome.kind === 'done' && how === 'preview' ? previewOf(outcome) : null);
    if (outcome.kind === 'failed' || how === 'preview') return;
    toast(locale.t.undo.importUndone(outcome.kept.length));
    onUndone?.();
  }

  return {
    madeAt: canUndo(status, new Date().toISOString()) ? status.undo!.madeAt : null,
    preview,
    isBusy,
    error,
    open: () => void run(() => attempt('preview')),
    confirm: () => void run(() => attempt('run')),
    cancel: () => !isBusy && setPreview(null),
  };
}
