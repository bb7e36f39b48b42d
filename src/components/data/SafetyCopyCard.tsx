import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useSafetyCopyRemoval } from '@/hooks/backup/useSafetyCopyRemoval';
import { useBookState } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeLacking, nameLacking } from '@/i18n/backupNotes';

import { RestoreButton } from './RestoreButton';
import { Progress } from '../ui/Progress';

/** Shown while the phone keeps the book from before a restore. */
export function SafetyCopyCard(): ReactElement | null {
  const { t, format } = useLocale();
  const { backup } = t;
  const copy = useBookState((state) => state.status.safetyCopy);
  const { asking, comparing, isBusy, error, open, confirm, cancel } = useSafetyCopyRemoval();
  if (!copy) return null;
  const loss = describeLacking(asking?.onlyInCopy, 'onlyInCopy', t);
  return (
    <Card title={backup.copyTitle}>
      <AppText>{backup.aboutCopy(format.moment(copy.madeAt))}</AppText>
      <RestoreButton source="copy" />
      <Button
        variant="danger"
        icon="delete-outline"
        label={backup.deleteCopy}
        onPress={open}
        disabled={isBusy}
      />
      {comparing && <Progress label={backup.checking} running={comparing} />}
      {asking && (
        <Dialog
          title={backup.deleteCopy}
          onDismiss={cancel}
          actions={
            <Button variant="destructive" label={t.action.delete} onPress={confirm} disabled={isBusy} />
          }
        >
          {loss && <Notice tone="caution" text={`${loss} ${nameLacking(asking.onlyInCopy)}`} />}
          <AppText>{backup.deleteCopyText}</AppText>
          {error && <Notice scrollsIntoView tone="error" text={error} />}
        </Dialog>
      )}
    </Card>
  );
}
