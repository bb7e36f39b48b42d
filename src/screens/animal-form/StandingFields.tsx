import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Notice } from '@/components/ui/Notice';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { endsReproduction, takesBredDate } from '@/models/animalRules';
import { STATUSES } from '@/models/enums';

import { ReproductionFields } from './ReproductionFields';

/** Where the animal stands in the herd: its status, category and reproduction. */
export function StandingFields({ form }: { form: AnimalForm }): ReactElement {
  const { t } = useLocale();
  const { input, bind } = form;
  const endsPregnancy = endsReproduction(input.status) && takesBredDate(input.reproStatus);
  return (
    <>
      <ChoiceField
        label={t.field.status}
        choices={STATUSES}
        labelOf={(status) => t.status[status]}
        {...bind('status')}
      />
      {endsPregnancy && <Notice tone="caution" text={t.form.endsPregnancy} />}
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
