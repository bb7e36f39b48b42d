import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Notice } from '@/components/ui/Notice';
import type { AnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeEntry } from '@/i18n/matingNotes';
import { endsReproduction, takesBredDate } from '@/models/animalRules';
import { likelyBredDate } from '@/models/breeding/statusEntry';
import { REPRO_STATUSES, type ReproStatus } from '@/models/enums';
import { suitsSex } from '@/models/sexRules';

/** They show what her records say. A change enters a record, and the notice says which. */
export function ReproductionFields({
  form: { input, draft, issues, change, statusEntry },
}: {
  form: AnimalForm;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const { recorded, isDerived, history, effect } = statusEntry;
  const hasEnded = endsReproduction(input.status);
  const shown = hasEnded ? 'NotApplicable' : (input.reproStatus ?? recorded.reproStatus);
  const bredDate = draft.reproStatus || !history ? draft.bredDate : likelyBredDate(history);
  const isOffered = (choice: ReproStatus) =>
    choice === shown ||
    (!hasEnded &&
      suitsSex(choice, input.sex) &&
      (choice !== 'NotApplicable' || !isDerived || choice === recorded.reproStatus));

  const notes = effect && [
    ...describeEntry(effect.edits, history!, herd, locale),
    ...(effect.shown === shown ? [] : [t.mating.showsAs(t.reproStatus[effect.shown])]),
  ];
  return (
    <>
      <ChoiceField
        label={t.field.reproStatus}
        choices={REPRO_STATUSES.filter(isOffered)}
        labelOf={(choice) => t.reproStatus[choice]}
        value={shown}
        issue={issues.reproStatus}
        onChange={(reproStatus) => reproStatus !== shown && change({ reproStatus, bredDate })}
      />
      {(takesBredDate(shown) || issues.bredDate) && (
        <DateField
          label={t.field.bredDate}
          value={bredDate}
          issue={issues.bredDate}
          onChange={(day) => change({ reproStatus: input.reproStatus ?? shown, bredDate: day })}
        />
      )}
      {notes && notes.length > 0 && <Notice scrollsIntoView tone="caution" text={notes.join('\n')} />}
    </>
  );
}
