import { useState } from 'react';

import type { Pace } from '@/models/pace';
import type { Lacking } from '@/models/types';
import { deleteSafetyCopy, findOnlyInCopy } from '@/storage/actions/restore';

import { useBook } from '../useBook';
import { useBookAction } from '../useBookAction';
import { useLocale } from '../useLocale';
import { useLongTask, type Running } from '../useLongTask';
import { useToast } from '../useToast';

export interface SafetyCopyRemoval {
  /** Set while the breeder is being asked. What would go is unknown if the books can't be compared. */
  asking: { onlyInCopy?: Lacking } | null;
  comparing: Running | null;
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
  const comparing = useLongTask();
  const { isBusy, error, run } = useBookAction();
  const [asking, setAsking] = useState<SafetyCopyRemoval['asking']>(null);

  async function open(pace: Pace): Promise<void> {
    const outcome = await book.preview(findOnlyInCopy, pace);
    if (outcome.kind === 'failed' && outcome.cause === 'cancelled') return;
    setAsking(outcome.kind === 'compared' ? outcome : {});
  }
  return {
    asking,
    comparing: comparing.running,
    isBusy: isBusy || comparing.isBusy,
    error,
    open: () => void comparing.run(open),
    confirm: () => run(deleteSafetyCopy, () => toast(t.backup.copyDeleted)),
    cancel: () => setAsking(null),
  };
}
