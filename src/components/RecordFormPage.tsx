import { useState, type ReactElement, type ReactNode } from 'react';

import type { FormControl } from '@/hooks/useDraft';
import type { RecordExtras } from '@/hooks/useHistoryForms';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';

import { Action } from './Actions';
import { FormPage } from './FormPage';
import { Prompt } from './Prompt';
import { Words } from './Words';

interface Props {
  addTitle: string;
  editTitle: string;
  form: FormControl & RecordExtras;
  children: ReactNode;
}

/** The form of one dated record: it names the animal, and can delete a saved record. */
export function RecordFormPage({ addTitle, editTitle, form, children }: Props): ReactElement {
  const { t } = useLocale();
  const [isAsking, setAsking] = useState(false);
  function remove(): void {
    setAsking(false);
    form.remove?.();
  }
  return (
    <FormPage title={form.remove ? editTitle : addTitle} form={form}>
      {form.animal && <Words kind="title">{animalLabel(form.animal)}</Words>}
      {children}
      {form.remove && (
        <Action look="risky" icon="delete-outline" label={t.action.delete} onPress={() => setAsking(true)} />
      )}
      {isAsking && (
        <Prompt
          title={t.history.deleteTitle}
          onDismiss={() => setAsking(false)}
          actions={<Action look="destructive" label={t.action.delete} onPress={remove} />}
        >
          <Words>{t.history.deleteText}</Words>
        </Prompt>
      )}
    </FormPage>
  );
}
