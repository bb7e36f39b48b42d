import { useState } from 'react';

import type { Locale } from '@/i18n/locale';
import type { FieldIssues } from '@/models/issues';
import type { BookAction, Done, Refusal } from '@/storage/actions/action';

import { useDoubts, type Asking } from './form/useDoubts';
import { useLocale } from './useLocale';
import { useTask } from './useTask';

type Refused = Refusal<FieldIssues<string>>;

export interface BookActionRunner {
  isBusy: boolean;
  /** Why the last action changed nothing. */
  error: string | null;
  asking: Asking | null;
  run<Result extends Done>(action: BookAction<Result | Refused>, onDone?: (result: Result) => void): void;
}

/** Runs an action that has no form to show its issues in. */
export function useBookAction(): BookActionRunner {
  const locale = useLocale();
  const { isBusy, run } = useTask();
  const { asking, runAsking } = useDoubts();
  const [error, setError] = useState<string | null>(null);
  return {
    isBusy,
    error,
    asking,
    run: (action, onDone) =>
      void run(async () => {
        const outcome = await runAsking(action);
        setError(errorOf(outcome, locale));
        if (outcome.kind === 'done') onDone?.(outcome);
      }),
  };
}

export function errorOf(outcome: Done | Refused, locale: Locale): string | null {
  if (outcome.kind === 'failed') return locale.failure(outcome);
  if (outcome.kind !== 'invalid') return null;
  const issues = Object.values(outcome.issues).flatMap((issue) => (issue ? locale.issue(issue) : []));
  return [locale.t.errors.attempt.save, ...issues].join(' ');
}
