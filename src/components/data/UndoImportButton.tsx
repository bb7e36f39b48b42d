import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BulletList } from '@/components/ui/BulletList';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useUndoImport, type UndoImport, type UndoPreview } from '@/hooks/useUndoImport';
import { describeCounts } from '@/i18n/recordCounts';
import { animalLabel } from '@/models/earTag';

function UndoImportDialog({ preview, undo }: { preview: UndoPreview; undo: UndoImport }): ReactElement {
  const { t, format } = useLocale();
  const [removed, setBack] = [preview.removed, preview.setBack].map((counts) => describeCounts(counts, t));
  return (
    <Dialog
      title={t.undo.import}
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
      <AppText variant="small">{t.undo.onlyImport(format.moment(undo.madeAt!))}</AppText>
    </Dialog>
  );
}

/** Shown while the latest import can be undone. */
export function UndoImportButton({ onUndone }: { onUndone?(): void }): ReactElement | null {
  const { t } = useLocale();
  const undo = useUndoImport(onUndone);
  if (!undo.madeAt) return null;
  return (
    <>
      <Button icon="undo" label={t.undo.import} onPress={undo.open} disabled={undo.isBusy} />
      {undo.error && <Notice scrollsIntoView tone="error" text={undo.error} />}
      {undo.preview && <UndoImportDialog preview={undo.preview} undo={undo} />}
    </>
  );
}
