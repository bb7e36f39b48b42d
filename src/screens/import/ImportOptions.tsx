import type { ReactElement } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import type { ImportPlan } from '@/documents/import/plan';
import { KEEP_PARENTS, NEW_RECORDS, UPDATE, type Answers } from '@/documents/import/questions';
import { useLocale } from '@/hooks/useLocale';

/** The choices that bear on many rows, each shown only where it would do something. */
export function ImportOptions({
  plan: { offers, answers, kind },
  onAnswer,
}: {
  plan: ImportPlan;
  onAnswer(answers: Answers): void;
}): ReactElement {
  const { csv } = useLocale().t;
  const option = (id: string, count: number, label: (count: number) => string, hint: string) =>
    (count > 0 || answers[id] !== undefined) && (
      <CheckboxField
        label={label(count)}
        hint={hint}
        value={answers[id] !== undefined}
        onChange={(isChosen) => onAnswer({ [id]: isChosen ? id : undefined })}
      />
    );
  const restores = offers.restoredLinks > 0 ? `${csv.restoresLinks(offers.restoredLinks)} ` : '';
  return (
    <>
      {option(KEEP_PARENTS, offers.missingParents, csv.keepParents, csv.keepParentsHint)}
      {option(UPDATE, offers.updates, csv.update[kind], restores + csv.updateHint)}
      {option(NEW_RECORDS, offers.nearFleeces, csv.newRecords, csv.newRecordsHint)}
    </>
  );
}
