import { useState, type ReactElement } from 'react';

import { DialogTextField } from '@/components/form/DialogTextField';
import { useLocale } from '@/hooks/useLocale';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { useSaveBackup } from '@/hooks/useSaveBackup';
import { useSession } from '@/hooks/useSession';
import { describeCounts } from '@/i18n/recordCounts';
import { palette } from '@/theme';

import { BackupOffer } from './BackupOffer';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

const CONFIRMING_WORD = 'DELETE';

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const { erase } = t;
  const { phase, deleteAll } = useSession();
  const saving = useSaveBackup();
  const counts = useRecordCounts();
  const [typed, setTyped] = useState('');
  const isConfirmed = typed.trim() === CONFIRMING_WORD;
  const lacksCapitals = !isConfirmed && typed.trim().toUpperCase() === CONFIRMING_WORD;
  const records = counts ? describeCounts(counts, t) : [erase.everyRecord];
  return (
    <Dialog
      title={erase.title}
      onDismiss={onClose}
      actions={
        <Button
          variant="destructive"
          label={erase.confirm}
          onPress={deleteAll}
          disabled={!isConfirmed || saving.isBusy}
        />
      }
      footer={
        <DialogTextField
          label={erase.typeWord(CONFIRMING_WORD)}
          hint={lacksCapitals ? erase.useCapitals(CONFIRMING_WORD) : undefined}
          keyboard="code"
          value={typed}
          onChange={setTyped}
        />
      }
    >
      <AppText variant="strong" color={palette.error}>
        {erase.final}
      </AppText>
      {phase.kind === 'open' && counts?.animals !== 0 && <BackupOffer saving={saving} />}
      <BulletList heading={erase.willGo} lines={[...records, erase.theRest]} />
      <AppText variant="small">{erase.outOfReach}</AppText>
    </Dialog>
  );
}

export function DeleteAllButton(): ReactElement {
  const { erase } = useLocale().t;
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="delete-forever" label={erase.title} onPress={() => setAsking(true)} />
      {isAsking && <DeleteAllDialog onClose={() => setAsking(false)} />}
    </>
  );
}
