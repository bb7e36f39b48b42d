import { useState } from 'react';

import type { Lacking } from '@/models/types';
import { deleteSafetyCopy, findOnlyInCopy } from '@/storage/actions/restore';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';
import { useBookAction } from './useBookAction';
import { useLocale } from './useLocale';
import { useTask } from './useTask';
import { useToast } from './useToast';

export interface SafetyCopyRemoval {
  /** Set while the breeder is being asked. What would go is unknown if the books can't be compared. */
  asking: { onlyInCopy?: Lacking } | null;
  isBusy: boolean;
  error: string | null;
  open(): void;
  confirm(): void;
  cancel(): void;
}

export function useSafetyCopyRemoval(): SafetyCopyRemoval {
  const book = useBook();
  const toast = useToast();
  const { t } = useLocale();
  const comparing = useTask();
  const { isBusy, error, run } = useBookAction();
  const [asking, setAsking] = useState<SafetyCopyRemoval['asking']>(null);

  async function open(): Promise<void> {
    await nextPaint();
    const outcome = await book.preview(findOnlyInCopy);
    setAsking(outcome.kind === 'compared' ? outcome : {});
  }
  return {
    asking,
    isBusy: isBusy || comparing.isBusy,
    error,
    open: () => void comparing.run(open),
    confirm: () => run(deleteSafetyCopy, () => toast(t.backup.copyDeleted)),
    cancel: () => setAsking(null),
  };
}
