import type { ReactElement } from 'react';

import { useStoredUndo, type StoredUndo } from '@/hooks/undo/useStoredUndo';
import { useLocale } from '@/hooks/useLocale';
import { describeCounts } from '@/i18n/recordCounts';
import { animalLabel } from '@/models/earTag';

import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Working } from '../ui/Working';

/** Shown once the undo has been opened. */
export function StoredUndoDialog({ undo }: { undo: StoredUndo }): ReactElement | null {
  const { t, format } = useLocale();
  const { preview, latest } = undo;
  if (!preview || !latest) return null;
  const [removed, setBack] = [preview.removed, preview.setBack].map((counts) => describeCounts(counts, t));
  return (
    <Dialog
      title={latest.label}
      onDismiss={undo.cancel}
      footer={undo.isBusy && <Working label={t.undo.working} />}
      actions={
        removed.length + setBack.length > 0 && (
          <Button variant="destructive" label={t.action.undo} onPress={undo.confirm} disabled={undo.isBusy} />
        )
      }
    >
      {preview.kept.length > 0 && <Notice tone="caution" text={t.undo.kept(preview.kept.map(animalLabel))} />}
      <BulletList heading={t.undo.removes} lines={removed} />
      <BulletList heading={t.undo.setsBack} lines={setBack} />
      <AppText variant="small">{t.undo.nothingElse(format.moment(latest.madeAt))}</AppText>
    </Dialog>
  );
}

/** Shown while the latest import can be undone. */
export function UndoImportButton({ onUndone }: { onUndone?(): void }): ReactElement | null {
  const undo = useStoredUndo(onUndone);
  if (!undo.latest?.isImport) return null;
  return (
    <>
      <Button icon="undo" label={undo.latest.label} onPress={undo.open} disabled={undo.isBusy} />
      <StoredUndoDialog undo={undo} />
    </>
  );
}
