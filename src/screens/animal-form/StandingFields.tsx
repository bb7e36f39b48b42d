import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { STATUSES } from '@/models/enums';

import { ReproductionFields } from './ReproductionFields';

/** Where the animal stands in the herd: its status, category and reproduction. */
export function StandingFields({ form }: { form: AnimalForm }): ReactElement {
  const { t } = useLocale();
  const { input, bind } = form;
  return (
    <>
      <ChoiceField
        label={t.field.status}
        choices={STATUSES}
        labelOf={(status) => t.status[status]}
        {...bind('status')}
      />
      {input.status !== 'Active' && <DateField label={t.field.leftDate} {...bind('leftDate')} />}
      <ChoiceField
        label={t.field.category}
        choices={form.categories}
        labelOf={(category) => t.category[category]}
        {...bind('category')}
        value={form.category}
      />
      <ReproductionFields form={form} />
    </>
  );
}
