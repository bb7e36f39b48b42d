import type { ReactElement } from 'react';

import { CheckboxField } from '@/components/form/CheckboxField';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import type { ImportPlan } from '@/documents/import/plan';
import { KEEP_PARENTS, UPDATE, type Question } from '@/documents/import/questions';
import { excerpt, type ImportTotals } from '@/documents/import/report';
import { useLocale } from '@/hooks/useLocale';

import { QuestionField } from './QuestionField';

const BLOCKING_ROWS_NAMED = 3;

interface Props {
  plan: ImportPlan;
  totals: ImportTotals;
  onAnswer(id: string, value: string | undefined): void;
}

/** What the breeder can decide about a file. Links about to be lost come first, and unknown columns last. */
export function ImportChoices({ plan, totals, onAnswer }: Props): ReactElement {
  const { t, refusal } = useLocale();
  const { csv } = t;
  const { offers, answers, blocker } = plan;
  const option = (id: string) => ({
    value: answers[id] !== undefined,
    onChange: (isChosen: boolean) => onAnswer(id, isChosen ? id : undefined),
  });
  const fixes = totals.blockingRows
    .slice(0, BLOCKING_ROWS_NAMED)
    .map((row) => csv.fixFirst(row.rowNumber, row.role, row.offspring));
  const columns = plan.questions.filter(({ kind }) => kind === 'column');
  const field = (question: Question) => (
    <QuestionField key={question.id} question={question} onAnswer={onAnswer} />
  );

  return (
    <>
      {blocker && (
        <Notice tone={blocker.code === 'missingColumns' ? 'caution' : 'error'} text={refusal(blocker)} />
      )}
      {totals.lostLinks > 0 && (
        <Notice tone="caution" text={[csv.lostLinks(totals.lostLinks), ...fixes].join('\n')} />
      )}
      {offers.missingParents > 0 && (
        <CheckboxField
          label={csv.keepParents(offers.missingParents)}
          hint={csv.keepParentsHint}
          {...option(KEEP_PARENTS)}
        />
      )}
      {offers.updates > 0 && (
        <CheckboxField
          label={csv.update[plan.kind](offers.updates)}
          hint={[offers.restoredLinks > 0 && csv.restoresLinks(offers.restoredLinks), csv.updateHint]
            .filter(Boolean)
            .join(' ')}
          {...option(UPDATE)}
        />
      )}
      {plan.questions.filter(({ kind }) => kind !== 'column' && kind !== 'criaSire').map(field)}
      <ShortList items={plan.questions.filter(({ kind }) => kind === 'criaSire')} renderItem={field} />
      <ShortList items={columns} renderItem={field} />
      {plan.ignoredColumns.length > 0 && (
        <AppText variant="small">{csv.ignoredColumns(plan.ignoredColumns.map(excerpt))}</AppText>
      )}
    </>
  );
}
