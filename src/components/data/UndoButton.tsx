import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useSaveBackup } from '@/hooks/useSaveBackup';
import { useUndo } from '@/hooks/useUndo';

import { BackupOffer } from './BackupOffer';

/** Shown while there is a safety copy to go back to. */
export function UndoButton(): ReactElement | null {
  const { t, format } = useLocale();
  const { backup } = t;
  const { copy, isBusy, error, confirm } = useUndo();
  const saving = useSaveBackup();
  const [isAsking, setAsking] = useState(false);
  if (!copy) return null;
  return (
    <>
      <Button icon="undo" label={backup.undo[copy.reason]} onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={backup.undo[copy.reason]}
          onDismiss={() => setAsking(isBusy)}
          actions={
            <Button
              variant="destructive"
              label={t.action.undo}
              onPress={confirm}
              disabled={isBusy || saving.isBusy}
            />
          }
        >
          <AppText>{backup.undoText(format.moment(copy.madeAt))}</AppText>
          {copy.laterChanges > 0 ? (
            <>
              <Notice tone="caution" text={backup.undoLoses(copy.laterChanges)} />
              <BackupOffer saving={saving} disabled={isBusy} />
            </>
          ) : (
            <AppText>{backup.undoLosesNothing}</AppText>
          )}
          {isBusy && <Working label={backup.restoring} />}
          {error && <Notice tone="error" text={error} />}
        </Dialog>
      )}
    </>
  );
}
