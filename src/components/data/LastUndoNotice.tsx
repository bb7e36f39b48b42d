import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useChangesOnlyInSafetyCopy } from '@/hooks/useUndo';

/** Shown before a restore or an import that would end the chance to undo an earlier restore. */
export function LastUndoNotice(): ReactElement | null {
  const { backup } = useLocale().t;
  const changes = useChangesOnlyInSafetyCopy();
  return changes > 0 ? <Notice tone="caution" text={backup.endsUndo(changes)} /> : null;
}
