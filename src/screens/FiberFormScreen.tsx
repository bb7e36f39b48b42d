import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { TextField } from '@/components/form/TextField';
import { useFiberForm } from '@/hooks/useHistoryForms';
import { useLocale } from '@/hooks/useLocale';
import { FIBER_MEASURES } from '@/models/enums';

import type { ScreenProps } from './screenProps';

export function FiberFormScreen({ navigation, route }: ScreenProps<'FiberForm'>): ReactElement {
  const { t } = useLocale();
  const form = useFiberForm(route.params, navigation.goBack);
  const { draft, issues, change } = form;
  return (
    <RecordFormPage addTitle={t.history.addFiber} editTitle={t.history.editFiber} form={form}>
      <DateField
        isRequired
        label={t.field.shearDate}
        value={draft.shearDate}
        issue={issues.shearDate}
        onChange={(shearDate) => change({ shearDate })}
      />
      {FIBER_MEASURES.map((measure) => (
        <TextField
          key={measure}
          label={t.measure[measure]}
          keyboard="number"
          value={draft[measure]}
          issue={issues[measure]}
          onChange={(text) => change({ [measure]: text })}
        />
      ))}
    </RecordFormPage>
  );
}
