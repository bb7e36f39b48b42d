import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { endsReproduction, suitsSex, takesBredDate } from '@/models/animalRules';
import { REPRO_STATUSES } from '@/models/enums';

export function ReproductionFields({ form: { draft, issues, change } }: { form: AnimalForm }): ReactElement {
  const { t } = useLocale();
  const hasEnded = endsReproduction(draft.status);
  const shown = hasEnded ? 'NotApplicable' : draft.reproStatus;
  return (
    <>
      <ChoiceField
        label={t.field.reproStatus}
        choices={hasEnded ? [shown] : REPRO_STATUSES.filter((choice) => suitsSex(choice, draft.sex))}
        value={shown}
        issue={issues.reproStatus}
        labelOf={(choice) => t.reproStatus[choice]}
        onChange={(reproStatus) => change({ reproStatus })}
      />
      {takesBredDate(shown) && (
        <DateField
          label={t.field.bredDate}
          value={draft.bredDate}
          issue={issues.bredDate}
          onChange={(bredDate) => change({ bredDate })}
        />
      )}
    </>
  );
}
