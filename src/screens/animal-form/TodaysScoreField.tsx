import type { ReactElement } from 'react';

import { ScoreField } from '@/components/form/ScoreField';
import type { AnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { currentDay } from '@/models/dates';
import { datedNewestFirst } from '@/selectors/history';

/** Starts with today's score, if there is one. An earlier one is only quoted, so that any choice is a new entry. */
export function TodaysScoreField({
  form: { id, draft, issues, change },
}: {
  form: AnimalForm;
}): ReactElement {
  const { t, format } = useLocale();
  const today = currentDay();
  const [latest] = datedNewestFirst(useRecords('conditionEntries', id).records ?? [], today);
  const todays = latest?.date === today ? latest.score : null;
  const quoted =
    latest && todays === null
      ? t.form.lastScore(t.history.scoreOn(format.number(latest.score), format.day(latest.date)))
      : '';
  return (
    <ScoreField
      label={t.form.todaysScore}
      hint={`${t.history.scoreHint} ${quoted}`.trim()}
      value={draft.score === undefined ? todays : draft.score}
      issue={issues.score}
      onChange={(score) => change({ score })}
      onClear={() => change({ score: todays === null ? undefined : null })}
    />
  );
}
