import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { useSession } from '@/hooks/useSession';
import { describeCounts } from '@/i18n/recordCounts';
import { palette } from '@/theme';
import { TextField } from '../form/TextField';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SaveBackupButtons } from './SaveBackupButtons';

const CONFIRMING_WORD = 'DELETE';

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useLocale();
  const { erase } = t;
  const { deleteAll } = useSession();
  const counts = useRecordCounts();
  const [isConfirmed, setConfirmed] = useState(false);
  const records = counts ? describeCounts(counts, t) : [erase.everyRecord];
  return (
    <Dialog
      title={erase.title}
      onDismiss={onClose}
      actions={
        <Button variant="destructive" label={erase.confirm} onPress={deleteAll} disabled={!isConfirmed} />
      }
    >
      <View>
        <AppText>{erase.willGo}</AppText>
        {[...records, erase.theRest].map((line) => (
          <AppText key={line} variant="strong">{`• ${line}`}</AppText>
        ))}
      </View>
      <AppText variant="strong" color={palette.error}>
        {erase.final}
      </AppText>
      <AppText variant="small">{erase.outOfReach}</AppText>
      {Boolean(counts?.animals) && <SaveBackupButtons isOffer />}
      <ConfirmingField label={erase.typeWord(CONFIRMING_WORD)} onMatch={setConfirmed} />
    </Dialog>
  );
}

/** Holds its own text: a value passed through the dialog's portal arrives late and moves the cursor. */
function ConfirmingField({
  label,
  onMatch,
}: {
  label: string;
  onMatch(matches: boolean): void;
}): ReactElement {
  const { erase } = useLocale().t;
  const [typed, setTyped] = useState('');
  const lacksCapitals = typed.trim() !== CONFIRMING_WORD && typed.trim().toUpperCase() === CONFIRMING_WORD;
  const hint = lacksCapitals ? erase.useCapitals(CONFIRMING_WORD) : undefined;
  function change(text: string): void {
    setTyped(text);
    onMatch(text.trim() === CONFIRMING_WORD);
  }
  return <TextField label={label} hint={hint} keyboard="code" value={typed} onChange={change} />;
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
