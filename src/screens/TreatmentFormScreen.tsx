import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { NameField } from '@/components/form/NameField';
import { PendingPage } from '@/components/form/PendingPage';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { TextField } from '@/components/form/TextField';
import { useEditedRecord } from '@/hooks/animal-detail/useEditedRecord';
import { useTreatmentForm } from '@/hooks/animal-detail/useTreatmentForm';
import { useProducts } from '@/hooks/group/useProducts';
import { useLocale } from '@/hooks/useLocale';
import type { Treatment } from '@/models/types';

import type { RecordFormProps, ScreenProps } from './screenProps';

function TreatmentFields({ title, edited, onDone }: RecordFormProps<Treatment>): ReactElement {
  const { field } = useLocale().t;
  const form = useTreatmentForm(edited.record!, onDone);
  return (
    <RecordFormPage title={title} animal={edited.animal} form={form}>
      <NameField isRequired label={field.product} offered={useProducts()} {...form.bind('product')} />
      <DateField isRequired label={field.date} {...form.bind('date')} />
      <TextField label={field.note} keyboard="phrase" {...form.bind('note')} />
    </RecordFormPage>
  );
}

export function TreatmentFormScreen({ navigation, route }: ScreenProps<'TreatmentForm'>): ReactElement {
  const title = useLocale().t.history.editTreatment;
  const edited = useEditedRecord('treatments', route.params);
  if (edited === 'loading' || 'cause' in edited) return <PendingPage title={title} state={edited} />;
  return <TreatmentFields title={title} edited={edited} onDone={navigation.goBack} />;
}
