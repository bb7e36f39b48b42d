import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { PendingPage } from '@/components/form/PendingPage';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { ScoreField } from '@/components/form/ScoreField';
import { Notice } from '@/components/ui/Notice';
import { useConditionForm } from '@/hooks/animal-detail/useConditionForm';
import { useEditedRecord } from '@/hooks/animal-detail/useEditedRecord';
import { useLocale } from '@/hooks/useLocale';
import type { ConditionEntry } from '@/models/types';

import type { RecordFormProps, ScreenProps } from './screenProps';

function ConditionFields({ title, edited, onDone }: RecordFormProps<ConditionEntry>): ReactElement {
  const { t, format } = useLocale();
  const form = useConditionForm(edited, onDone);
  return (
    <RecordFormPage title={title} animal={edited.animal} form={form}>
      <DateField isRequired label={t.field.date} {...form.bind('date')} />
      {form.sameDay && (
        <Notice tone="muted" text={t.history.replacesScore(format.number(form.sameDay.score))} />
      )}
      <ScoreField isRequired {...form.bind('score')} />
    </RecordFormPage>
  );
}

export function ConditionFormScreen({ navigation, route }: ScreenProps<'ConditionForm'>): ReactElement {
  const { history } = useLocale().t;
  const title = route.params.recordId ? history.editCondition : history.addCondition;
  const edited = useEditedRecord('conditionEntries', route.params);
  if (edited === 'loading' || 'cause' in edited) return <PendingPage title={title} state={edited} />;
  return <ConditionFields title={title} edited={edited} onDone={navigation.goBack} />;
}
