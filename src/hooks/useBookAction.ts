import { useState } from 'react';

import type { Locale } from '@/i18n/locale';
import type { FieldIssues } from '@/models/issues';
import type { BookAction, Done, Refusal } from '@/storage/actions/action';

import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';

type Outcome = Done | Refusal<FieldIssues<string>>;

export interface BookActionRunner {
  isBusy: boolean;
  /** Why the last action changed nothing. */
  error: string | null;
  run(action: BookAction<Outcome>, onDone?: () => void): void;
}

/** Runs an action that has no form to show its issues in. */
export function useBookAction(): BookActionRunner {
  const book = useBook();
  const locale = useLocale();
  const { isBusy, run } = useTask();
  const [error, setError] = useState<string | null>(null);
  return {
    isBusy,
    error,
    run: (action, onDone) =>
      void run(async () => {
        const outcome = await book.run(action);
        setError(errorOf(outcome, locale));
        if (outcome.kind === 'done') onDone?.();
      }),
  };
}

export function errorOf(outcome: Outcome, locale: Locale): string | null {
  if (outcome.kind === 'done') return null;
  if (outcome.kind === 'failed') return locale.failure(outcome);
  const issues = (
    outcome.kind === 'doubtful' ? [outcome.doubt.issue] : Object.values(outcome.issues)
  ).flatMap((issue) => (issue ? locale.issue(issue) : []));
  return [locale.t.errors.attempt.save, ...issues].join(' ');
}
