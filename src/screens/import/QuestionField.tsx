import { useState, type ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { LinkRow } from '@/components/ui/LinkRow';
import { LEAVE_OUT, type Question } from '@/documents/import/questions';
import { excerpt } from '@/documents/import/report';
import { useLocale } from '@/hooks/useLocale';
import type { Messages } from '@/i18n/en';
import { columnLabels, wordLabels } from '@/i18n/labels';
import type { WordColumn } from '@/models/importIssues';

/** More choices than this wait behind a button. */
const MAX_CHIPS = 7;

interface Props {
  question: Question;
  onAnswer(id: string, value: string | undefined): void;
}

function choiceLabels({ kind, column }: Question, t: Messages): Record<string, string | undefined> {
  if (kind === 'word') return { ...wordLabels(t)[column as WordColumn], [LEAVE_OUT]: t.csv.leaveOut };
  if (kind === 'criaSire') return Object.assign(Object.create(null), { [LEAVE_OUT]: t.unknown });
  if (kind === 'column') return { ...columnLabels(t), notes: t.csv.addToNotes, [LEAVE_OUT]: t.csv.leaveOut };
  if (kind === 'dateOrder' || kind === 'swappedDates' || kind === 'parentWord' || kind === 'sameAnimal')
    return t.csv[kind];
  return kind === 'importKind' ? t.csv.kind : Object.create(null);
}

export function QuestionField({ question, onAnswer }: Props): ReactElement {
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const { id, kind, choices, answer, assumed, heading = '', text = '', other = '', rows } = question;
  const label = t.csv.question[kind]({ heading: excerpt(heading), text: excerpt(text), other, rows });
  const labels = choiceLabels(question, t);
  const labelOf = (choice: string) => labels[choice] ?? choice;

  function choose(choice: string | null): void {
    setChoosing(false);
    onAnswer(id, choice ?? undefined);
  }

  if (kind === 'shearDate') return <DateField label={label} value={answer} onChange={choose} />;
  if (kind === 'dateOrder' && assumed && !isChoosing) {
    return (
      <LinkRow icon="pencil-outline" onPress={() => setChoosing(true)}>
        <AppText variant="small">{t.csv.readInOrder(excerpt(heading), labelOf(answer!))}</AppText>
      </LinkRow>
    );
  }
  const chips = (
    <ChoiceField
      label={label}
      choices={choices}
      value={answer}
      labelOf={labelOf}
      onChange={choose}
      onClear={() => choose(null)}
    />
  );
  if (choices.length <= MAX_CHIPS && kind !== 'column') return chips;
  return (
    <Field label={label}>
      <PickerBox
        label={excerpt(heading) || label}
        icon="menu-down"
        value={answer && labelOf(answer)}
        placeholder={t.csv.leaveOut}
        onOpen={() => setChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={excerpt(heading) || t.csv.title} onDismiss={() => setChoosing(false)}>
          {chips}
        </Dialog>
      )}
    </Field>
  );
}
