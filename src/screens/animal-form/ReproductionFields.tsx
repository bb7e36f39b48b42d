import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Notice } from '@/components/ui/Notice';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { endsReproduction, takesBredDate } from '@/models/animalRules';
import { REPRO_STATUSES } from '@/models/enums';
import { suitsSex } from '@/models/sexRules';

export function ReproductionFields({ form: { input, bind, stored } }: { form: AnimalForm }): ReactElement {
  const { t } = useLocale();
  const hasEnded = endsReproduction(input.status);
  const shown = hasEnded ? 'NotApplicable' : input.reproStatus;
  const field = bind('reproStatus');
  const closesMating =
    stored && takesBredDate(stored.reproStatus) && input.sex === 'F' && !hasEnded && !takesBredDate(shown);
  return (
    <>
      <ChoiceField
        label={t.field.reproStatus}
        choices={hasEnded ? [shown] : REPRO_STATUSES.filter((choice) => suitsSex(choice, input.sex))}
        labelOf={(choice) => t.reproStatus[choice]}
        value={shown}
        issue={field.issue}
        onChange={(choice) => choice !== shown && field.onChange(choice)}
      />
      {closesMating && <Notice tone="caution" text={t.mating.closedByStatus} />}
      {takesBredDate(shown) && <DateField label={t.field.bredDate} {...bind('bredDate')} />}
    </>
  );
}
