import { useState, type ReactElement } from 'react';

import { DialogTextField } from '@/components/form/DialogTextField';
import { useSaveBackup } from '@/hooks/backup/useSaveBackup';
import { useRecordCounts } from '@/hooks/settings/useRecordCounts';
import { useLocale } from '@/hooks/useLocale';
import { useSession } from '@/hooks/useSession';
import { describeCounts } from '@/i18n/recordCounts';
import { palette } from '@/theme';

import { BackupOffer } from './BackupOffer';
import { AppText } from '../ui/AppText';
import { BulletList } from '../ui/BulletList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Either works in either language. */
const CONFIRMING_WORDS = { en: 'DELETE', es: 'BORRAR' };
const confirms = (typed: string) => Object.values(CONFIRMING_WORDS).includes(typed.trim());

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t, language } = useLocale();
  const { erase } = t;
  const { phase, deleteAll } = useSession();
  const saving = useSaveBackup();
  const counts = useRecordCounts();
  const [typed, setTyped] = useState('');
  const isConfirmed = confirms(typed);
  const lacksCapitals = !isConfirmed && confirms(typed.toUpperCase());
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
          label={erase.typeWord(CONFIRMING_WORDS[language])}
          hint={lacksCapitals ? erase.useCapitals(typed.trim().toUpperCase()) : undefined}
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
