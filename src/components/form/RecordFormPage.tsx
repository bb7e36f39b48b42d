import { useState, type ReactElement, type ReactNode } from 'react';

import type { FormControl } from '@/hooks/form/useDraft';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';

import { FormPage } from './FormPage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

interface Props {
  title: string;
  animal: Animal;
  /** `remove` is absent for a new record. */
  form: FormControl & { remove?: () => void };
  children: ReactNode;
}

/** The form of one dated record: it names the animal, and can delete a saved record. */
export function RecordFormPage({ title, animal, form, children }: Props): ReactElement {
  const { t } = useLocale();
  const [isAsking, setAsking] = useState(false);
  function remove(): void {
    setAsking(false);
    form.remove?.();
  }
  return (
    <FormPage title={title} form={form}>
      <AppText variant="title">{animalLabel(animal)}</AppText>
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
