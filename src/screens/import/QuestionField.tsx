import { useState, type ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { LinkRow } from '@/components/ui/LinkRow';
import type { Answers, Question } from '@/documents/import/questions';
import { useLocale } from '@/hooks/useLocale';
import { isCalendarDay } from '@/models/dates';

import { wordsOf } from './questionWords';

/** More choices than this wait behind a button. */
const MAX_CHIPS = 7;

interface Props {
  question: Question;
  lastAnswer: string | undefined;
  onAnswer(answers: Answers): void;
}

/** A question with all its choices. What she said last time comes first, and is not chosen for her. */
export function QuestionChoices({ question, lastAnswer, onAnswer }: Props): ReactElement {
  const { t } = useLocale();
  const { id, kind, choices, answer } = question;
  const { text, labelOf } = wordsOf(question, t);
  if (kind === 'shearDate')
    return (
      <DateField
        label={text}
        value={answer}
        onChange={(day) => (day === null || isCalendarDay(day)) && onAnswer({ [id]: day ?? undefined })}
      />
    );
  return (
    <ChoiceField
      label={text}
      choices={lastAnswer ? [lastAnswer, ...choices.filter((choice) => choice !== lastAnswer)] : choices}
      value={answer}
      labelOf={(choice) => (choice === lastAnswer ? t.csv.lastTime(labelOf(choice)) : labelOf(choice))}
      onChange={(choice) => onAnswer({ [id]: choice })}
      onClear={() => onAnswer({ [id]: undefined })}
    />
  );
}

/** What the file itself shows is a line that can be changed, and not a question. */
export function QuestionField(props: Props): ReactElement {
  const { t } = useLocale();
  const [isChoosing, setChoosing] = useState(false);
  const { kind, choices, answer, assumed } = props.question;
  const { text, topic, labelOf } = wordsOf(props.question, t);
  if (!assumed && choices.length <= MAX_CHIPS && kind !== 'column') return <QuestionChoices {...props} />;

  function choose(answers: Answers): void {
    setChoosing(false);
    props.onAnswer(answers);
  }
  const open = () => setChoosing(true);
  return (
    <>
      {assumed ? (
        <LinkRow isOutlined icon="pencil-outline" onPress={open}>
          <AppText>{t.csv.readAs(kind === 'column' ? t.csv.column(topic) : topic, labelOf(answer!))}</AppText>
        </LinkRow>
      ) : (
        <Field label={text}>
          <PickerBox
            label={topic}
            icon="menu-down"
            value={answer && labelOf(answer)}
            placeholder={t.form.choose}
            onOpen={open}
          />
        </Field>
      )}
      {isChoosing && (
        <Dialog title={t.csv.title} onDismiss={() => setChoosing(false)}>
          <QuestionChoices {...props} onAnswer={choose} />
        </Dialog>
      )}
    </>
  );
}
