import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { ScoreField } from '@/components/form/ScoreField';
import { useConditionForm } from '@/hooks/useHistoryForms';
import { useLocale } from '@/hooks/useLocale';

import type { ScreenProps } from './screenProps';

export function ConditionFormScreen({ navigation, route }: ScreenProps<'ConditionForm'>): ReactElement {
  const { t } = useLocale();
  const form = useConditionForm(route.params, navigation.goBack);
  const { draft, issues, change } = form;
  return (
    <RecordFormPage addTitle={t.history.addCondition} editTitle={t.history.editCondition} form={form}>
      <DateField
        isRequired
        label={t.field.date}
        value={draft.date}
        issue={issues.date}
        onChange={(date) => change({ date })}
      />
      <ScoreField
        isRequired
        value={draft.score}
        issue={issues.score}
        onChange={(score) => change({ score })}
      />
    </RecordFormPage>
  );
}
