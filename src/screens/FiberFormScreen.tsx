import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { PendingPage } from '@/components/form/PendingPage';
import { RecordFormPage } from '@/components/form/RecordFormPage';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { useEditedRecord } from '@/hooks/animal-detail/useEditedRecord';
import { useFiberForm } from '@/hooks/animal-detail/useFiberForm';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { measureLabel } from '@/i18n/labels';
import { FIBER_MEASURES } from '@/models/enums';
import type { FiberRecord } from '@/models/types';
import { shownMeasure } from '@/models/units';

import type { RecordFormProps, ScreenProps } from './screenProps';

function FiberFields({ title, edited, onDone }: RecordFormProps<FiberRecord>): ReactElement {
  const { t, format } = useLocale();
  const form = useFiberForm(edited, onDone);
  const { fleeceUnit } = useSettings();
  const { sameDay } = form;
  return (
    <RecordFormPage title={title} animal={edited.animal} form={form}>
      <DateField isRequired label={t.field.shearDate} {...form.bind('shearDate')} />
      {sameDay && <Notice tone="muted" text={t.history.completesRecord} />}
      {FIBER_MEASURES.map((measure) => (
        <TextField
          key={measure}
          label={measureLabel(measure, fleeceUnit, t)}
          hint={
            sameDay?.[measure]
              ? t.history.recorded(format.number(shownMeasure(sameDay, measure, fleeceUnit)))
              : undefined
          }
          keyboard="number"
          {...form.bind(measure)}
        />
      ))}
    </RecordFormPage>
  );
}

export function FiberFormScreen({ navigation, route }: ScreenProps<'FiberForm'>): ReactElement {
  const { history } = useLocale().t;
  const title = route.params.recordId ? history.editFiber : history.addFiber;
  const edited = useEditedRecord('fiberRecords', route.params);
  if (edited === 'loading' || 'cause' in edited) return <PendingPage title={title} state={edited} />;
  return <FiberFields title={title} edited={edited} onDone={navigation.goBack} />;
}
