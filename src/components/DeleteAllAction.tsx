import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useRecordCounts } from '@/hooks/useRecordCounts';
import { useSession } from '@/hooks/useSession';
import { palette } from '@/theme';

import { Action } from './Actions';
import { Prompt } from './Prompt';
import { TextField } from './TextField';
import { Words } from './Words';

const CONFIRMING_WORD = 'DELETE';

function DeleteAllPrompt({ onClose }: { onClose(): void }): ReactElement {
  const { erase } = useLocale().t;
  const { deleteAll } = useSession();
  const counts = useRecordCounts();
  const [isConfirmed, setConfirmed] = useState(false);
  const records = counts
    ? [
        erase.animals(counts.animals),
        erase.fiberRecords(counts.fiberRecords),
        erase.conditionEntries(counts.conditionEntries),
      ]
    : [erase.everyRecord];
  return (
    <Prompt
      title={erase.title}
      onDismiss={onClose}
      actions={
        <Action look="destructive" label={erase.confirm} onPress={deleteAll} disabled={!isConfirmed} />
      }
    >
      <View>
        <Words>{erase.willGo}</Words>
        {[...records, erase.theRest].map((line) => (
          <Words key={line} kind="strong">{`• ${line}`}</Words>
        ))}
      </View>
      <Words kind="strong" color={palette.error}>
        {erase.final}
      </Words>
      <Words kind="small">{erase.outOfReach}</Words>
      <ConfirmingField label={erase.typeWord(CONFIRMING_WORD)} onMatch={setConfirmed} />
    </Prompt>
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
  const [typed, setTyped] = useState('');
  function change(text: string): void {
    setTyped(text);
    onMatch(text.trim() === CONFIRMING_WORD);
  }
  return <TextField label={label} keyboard="code" value={typed} onChange={change} />;
}

export function DeleteAllAction(): ReactElement {
  const { erase } = useLocale().t;
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Action look="risky" icon="delete-forever" label={erase.title} onPress={() => setAsking(true)} />
      {isAsking && <DeleteAllPrompt onClose={() => setAsking(false)} />}
    </>
  );
}
