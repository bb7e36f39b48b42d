import { useState } from 'react';

import { changesOnlyInSafetyCopy, type SafetyCopy } from '@/storage/format/bookStatus';

import { nextPaint } from './nextPaint';
import { useBookState } from './useBook';
import { useLocale } from './useLocale';
import { useSession } from './useSession';
import { useTask } from './useTask';

export interface Undo {
  /** Null when there is nothing to undo. */
  copy: SafetyCopy | null;
  isBusy: boolean;
  error: string | null;
  confirm(): void;
}

/** Going back to the book as it was before the last restore or import. */
export function useUndo(): Undo {
  const { undo } = useSession();
  const locale = useLocale();
  const { isBusy, run } = useTask();
  const [error, setError] = useState<string | null>(null);

  async function confirm(): Promise<void> {
    await nextPaint();
    const outcome = await undo();
    if (outcome.kind === 'failed') setError(locale.failure(outcome, 'restore'));
  }

  return {
    copy: useBookState((state) => state.status.safetyCopy),
    isBusy,
    error,
    confirm: () => void run(confirm),
  };
}

export function useChangesOnlyInSafetyCopy(): number {
  return useBookState((state) => changesOnlyInSafetyCopy(state.status));
}
