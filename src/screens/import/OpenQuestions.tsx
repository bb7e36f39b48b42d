import { useState, type ReactElement } from 'react';

import { Button, TextButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import type { ImportPlan } from '@/documents/import/plan';
import { isWritten } from '@/documents/import/planRecords';
import { isOpen, type Question } from '@/documents/import/questions';
import { totalsOf } from '@/documents/import/report';
import type { Import } from '@/hooks/import/useImport';
import { useLocale } from '@/hooks/useLocale';

import { ImportOptions } from './ImportOptions';
import { QuestionChoices } from './QuestionField';

/** With more than this to go, she can leave them all at once. */
const FEW = 5;

interface Props extends Pick<Import, 'answer' | 'lastAnswers' | 'commit'> {
  plan: ImportPlan;
  isBusy: boolean;
  onClose(): void;
}

/** Stands between Import and the saving: it shows each open question in turn, and then what the import comes to. */
export function OpenQuestions({ plan, answer, lastAnswers, commit, isBusy, onClose }: Props): ReactElement {
  const { t, refusal } = useLocale();
  const { csv } = t;
  const [leftOpen, setLeftOpen] = useState<readonly string[]>([]);
  const open = plan.questions.filter(isOpen);
  const waiting = open.filter(({ id }) => !leftOpen.includes(id));
  const [question] = waiting;
  const leave = (some: readonly Question[]) => setLeftOpen([...leftOpen, ...some.map(({ id }) => id)]);
  const frame = {
    dismissLabel: csv.backToRows,
    onDismiss: onClose,
    footer: isBusy && <Working label={csv.step.checking} />,
  };

  if (question) {
    return (
      <Dialog
        key={question.id}
        {...frame}
        title={csv.open(waiting.length)}
        actions={<Button label={csv.skipQuestion} onPress={() => leave([question])} />}
      >
        <QuestionChoices question={question} lastAnswer={lastAnswers.get(question)} onAnswer={answer} />
        {waiting.length > FEW && (
          <TextButton label={csv.skipAll(waiting.length)} onPress={() => leave(waiting)} />
        )}
      </Dialog>
    );
  }

  function save(): void {
    onClose();
    commit();
  }
  const { added, skipped, updated, lostLinks, heldBack } = totalsOf(plan);
  const cautions = [
    plan.blocker && refusal(plan.blocker),
    open.length > 0 && csv.leftOpen(open.length),
    lostLinks > 0 && csv.lostLinks(lostLinks),
    heldBack > 0 && csv.heldBack(heldBack),
  ].filter(Boolean);
  return (
    <Dialog
      {...frame}
      title={csv.totals(added, skipped, updated)}
      actions={
        <Button
          variant="primary"
          label={csv.importValid}
          onPress={save}
          disabled={isBusy || !plan.rows.some(isWritten)}
        />
      }
    >
      {cautions.length > 0 && <Notice tone="caution" text={cautions.join('\n')} />}
      <ImportOptions plan={plan} onAnswer={answer} />
    </Dialog>
  );
}
