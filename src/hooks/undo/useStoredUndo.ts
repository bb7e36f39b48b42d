import { useState } from 'react';

import { recordOf } from '@/models/recordOf';
import type { Animal, RecordCounts } from '@/models/types';
import { COLLECTION_NAMES } from '@/storage/format/collections';
import type { Step } from '@/storage/undo/steps';
import { canUndo, takeBackStored } from '@/storage/undo/storedUndo';
import type { TakenBack } from '@/storage/undo/takeBack';

import { nextPaint } from '../nextPaint';
import { useBook, useBookState } from '../useBook';
import { useLocale } from '../useLocale';
import { useTask } from '../useTask';
import { useToast } from '../useToast';

export interface UndoPreview {
  kept: Animal[];
  removed: RecordCounts;
  setBack: RecordCounts;
}

export interface StoredUndo {
  /** Null when there is nothing to undo. */
  latest: { label: string; madeAt: string; isImport: boolean } | null;
  preview: UndoPreview | null;
  isBusy: boolean;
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

export function useStoredUndo(onUndone?: () => void): StoredUndo {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  const { isBusy, run } = useTask();
  const status = useBookState((state) => state.status);
  const [preview, setPreview] = useState<UndoPreview | null>(null);

  const { undo: text } = locale.t;
  const group = status.undo?.group;
  const label = group ? text.change(locale.t.group.action[group.action], group.animals) : text.import;

  async function attempt(how: 'preview' | 'run'): Promise<void> {
    await nextPaint();
    const outcome = await book[how](takeBackStored);
    if (outcome.kind === 'failed') toast(locale.failure(outcome));
    setPreview(outcome.kind === 'done' && how === 'preview' ? previewOf(outcome) : null);
    if (outcome.kind === 'failed' || how === 'preview') return;
    toast(text.undone[group ? 'change' : 'import'](outcome.kept.length));
    onUndone?.();
  }

  return {
    latest: canUndo(status, new Date().toISOString())
      ? { label, madeAt: status.undo!.madeAt, isImport: !group }
      : null,
    preview,
    isBusy,
    open: () => void run(() => attempt('preview')),
    confirm: () => void run(() => attempt('run')),
    cancel: () => !isBusy && setPreview(null),
  };
}
