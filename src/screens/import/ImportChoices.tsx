import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import type { ImportPlan } from '@/documents/import/plan';
import type { Question } from '@/documents/import/questions';
import { excerpt, type ImportTotals } from '@/documents/import/report';
import type { Import } from '@/hooks/import/useImport';
import { useLocale } from '@/hooks/useLocale';
import { sortByNumber } from '@/models/groups';

import { ImportOptions } from './ImportOptions';
import { QuestionField } from './QuestionField';

const BLOCKING_ROWS_NAMED = 3;

interface Props extends Pick<Import, 'answer' | 'lastAnswers'> {
  plan: ImportPlan;
  totals: ImportTotals;
}

/** What the breeder can decide about a file. What is about to be lost comes first, and the columns last. */
export function ImportChoices({ plan, totals, answer, lastAnswers }: Props): ReactElement {
  const { t, refusal } = useLocale();
  const { csv } = t;
  const { blocker, questions } = plan;
  const [showsColumns, setShowsColumns] = useState(false);
  const fixes = totals.blockingRows
    .slice(0, BLOCKING_ROWS_NAMED)
    .map((row) => csv.fixFirst(row.rowNumber, row.role, row.offspring));
  const readings = questions.filter(
    ({ assumed, kind, isAnswered }) => assumed && (kind !== 'column' || isAnswered),
  );
  const knownColumns = questions.filter((question) => question.assumed && !readings.includes(question));
  const asked = sortByNumber(
    questions.filter(({ assumed }) => !assumed),
    ({ kind }) => Number(kind === 'column'),
  );
  const field = (question: Question) => (
    <QuestionField
      key={question.id}
      question={question}
      lastAnswer={lastAnswers.get(question)}
      onAnswer={answer}
    />
  );
  const asLastTime = () => answer(Object.fromEntries([...lastAnswers].map(([{ id }, last]) => [id, last])));

  return (
    <>
      {readings.map(field)}
      {blocker && (
        <Notice tone={blocker.code === 'missingColumns' ? 'caution' : 'error'} text={refusal(blocker)} />
      )}
      {totals.lostLinks > 0 && (
        <Notice tone="caution" text={[csv.lostLinks(totals.lostLinks), ...fixes].join('\n')} />
      )}
      <ImportOptions plan={plan} onAnswer={answer} />
      {totals.heldBack > 0 && <Notice tone="caution" text={csv.heldBack(totals.heldBack)} />}
      {lastAnswers.size > 0 && (
        <Button icon="history" label={csv.useLast(lastAnswers.size)} onPress={asLastTime} />
      )}
      <ShortList items={asked} atFirst={8} renderItem={field} />
      {plan.ignoredColumns.length > 0 && (
        <AppText variant="small">{csv.ignoredColumns(plan.ignoredColumns.map(excerpt))}</AppText>
      )}
      {knownColumns.length > 0 && (
        <TextButton
          icon={showsColumns ? 'chevron-up' : 'chevron-down'}
          label={csv.columns(knownColumns.length)}
          onPress={() => setShowsColumns(!showsColumns)}
        />
      )}
      {showsColumns && <ShortList items={knownColumns} atFirst={30} renderItem={field} />}
    </>
  );
}
