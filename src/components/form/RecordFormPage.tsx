import { useState, type ReactElement, type ReactNode } from 'react';

import type { FormControl } from '@/hooks/useDraft';
import type { RecordExtras } from '@/hooks/useHistoryForms';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';

import { FormPage } from './FormPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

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
      {form.animal && <AppText variant="title">{animalLabel(form.animal)}</AppText>}
      {children}
      {form.remove && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={t.action.delete}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <Dialog
          title={t.history.deleteTitle}
          onDismiss={() => setAsking(false)}
          actions={<Button variant="destructive" label={t.action.delete} onPress={remove} />}
        >
          <AppText>{t.history.deleteText}</AppText>
        </Dialog>
      )}
    </FormPage>
  );
}
