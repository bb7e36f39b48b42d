import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { NameField } from '@/components/form/NameField';
import { TextField } from '@/components/form/TextField';
import type { AnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { statusLabel } from '@/i18n/labels';
import { LEAVING_FIELDS } from '@/models/animalRules';
import { STATUSES, USUAL_CAUSES } from '@/models/enums';

import { ReproductionFields } from './ReproductionFields';

export const STANDING_FIELDS = [
  'flock',
  'arrivalDate',
  'leftDate',
  'buyer',
  'salePrice',
  'cause',
  'reproStatus',
  'bredDate',
] as const;

/** Where the animal stands in the herd: its flock, status, category and reproduction. */
export function StandingFields({ form }: { form: AnimalForm }): ReactElement {
  const { t, cause } = useLocale();
  const { flocks } = useHerd();
  const { input, draft, bind } = form;
  const { status } = input;
  return (
    <>
      <NameField
        label={t.field.flock}
        offered={flocks}
        {...bind('flock')}
        value={draft.flock ?? input.flock ?? ''}
      />
      <DateField label={t.field.arrivalDate} hint={t.form.arrivalHint} {...bind('arrivalDate')} />
      <ChoiceField
        label={t.field.status}
        choices={STATUSES}
        labelOf={(choice) => statusLabel({ status: choice, sex: input.sex }, t)}
        {...bind('status')}
      />
      {status !== 'Active' && <DateField label={t.field.leftDate} {...bind('leftDate')} />}
      {(status === 'Dead' || status === 'Culled') && (
        <NameField label={t.field.cause} offered={USUAL_CAUSES[status]} labelOf={cause} {...bind('cause')} />
      )}
      {LEAVING_FIELDS.buyer.includes(status) && (
        <>
          <TextField label={t.field.buyer} keyboard="name" {...bind('buyer')} />
          <TextField
            label={`${t.field.salePrice} (${draft.saleCurrency})`}
            keyboard="number"
            {...bind('salePrice')}
          />
        </>
      )}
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
