import { useEffect, useEffectEvent, useState } from 'react';

import type { FieldIssues } from '@/models/issues';
import type { SaveResult } from '@/storage/herdBook';

import { useTask } from './useTask';

/** What a form's frame needs, whatever its fields. */
export interface FormControl {
  hasUnsavedChanges: boolean;
  isBusy: boolean;
  failure: 'invalid' | 'failed' | null;
  save(): void;
}

export interface Form<Draft, Field extends string> extends FormControl {
  draft: Draft;
  issues: FieldIssues<Field>;
  change(fields: Partial<Draft>): void;
  /** Ends the form with another write than Save, such as Delete. */
  finishWith(write: () => Promise<SaveResult<FieldIssues<Field>>>): void;
}

/** A form's typed values and their issues. They stay as typed until a write succeeds. */
export function useDraft<Draft extends object, Field extends string>(
  createDraft: () => Draft,
  write: (draft: Draft) => Promise<SaveResult<FieldIssues<Field>>>,
  onDone: () => void,
): Form<Draft, Field> {
  const [initial] = useState(createDraft);
  const [draft, setDraft] = useState(initial);
  const [result, setResult] = useState<SaveResult<FieldIssues<Field>> | null>(null);
  const { isBusy, run } = useTask();
  const isDone = result?.kind === 'done';

  // Leaves one render later, once the guard against losing changes has stood down.
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  function change(fields: Partial<Draft>): void {
    setDraft((before) => ({ ...before, ...fields }));
    setResult((before) => {
      if (before?.kind !== 'invalid') return before;
      const left = Object.entries(before.issues).filter(([field, issue]) => issue && !(field in fields));
      return left.length > 0
        ? { kind: 'invalid', issues: Object.fromEntries(left) as FieldIssues<Field> }
        : null;
    });
  }

  const finishWith: Form<Draft, Field>['finishWith'] = (work) =>
    void run(async () => setResult(await work()));

  return {
    draft,
    issues: result?.kind === 'invalid' ? result.issues : {},
    hasUnsavedChanges: !isDone && JSON.stringify(draft) !== JSON.stringify(initial),
    isBusy: isBusy || isDone,
    failure: result && result.kind !== 'done' ? result.kind : null,
    change,
    finishWith,
    save: () => finishWith(() => write(draft)),
  };
}
