import { useEffect, useEffectEvent, useState } from 'react';

import type { Failure } from '@/models/failure';
import { hasIssues, type FieldIssues, type Issue } from '@/models/issues';
import { recordOf } from '@/models/recordOf';
import type { BookAction, Done, FormAction, Refusal } from '@/storage/actions/action';

import { useBook } from '../useBook';
import { useDoubts, type Asking } from './useDoubts';
import { useTask } from '../useTask';

/** What a form's frame needs, whatever its fields. */
export interface FormControl {
  hasUnsavedChanges: boolean;
  isBusy: boolean;
  hasIssues: boolean;
  failure: Failure | null;
  /** Counts the refused saves, each of which brings the first issue into view. */
  refusals: number;
  /** The doubt that the save is waiting on. */
  asking: Asking | null;
  save(): void;
}

export interface Form<Draft, Field extends string> extends FormControl {
  draft: Draft;
  issues: FieldIssues<Field>;
  change(fields: Partial<Draft>): void;
  /** A field's value, issue and change handler, as its component takes them. */
  bind<Key extends keyof Draft & Field>(
    key: Key,
  ): { value: Draft[Key]; issue?: Issue; onChange(value: Draft[Key]): void };
  /** Ends the form with another action than Save, such as Delete. */
  finishWith(action: FormAction<FieldIssues<Field>>): void;
}

/** A form's typed values and their issues. They stay as typed until a write succeeds. */
export function useDraft<Draft extends object, Field extends string, Result extends Done = Done>(
  createDraft: () => Draft,
  actionOf: (draft: Draft) => BookAction<Result | Refusal<FieldIssues<Field>>>,
  onDone: (draft: Draft, result: Result) => void,
): Form<Draft, Field> {
  const book = useBook();
  const [initial] = useState(createDraft);
  const [draft, setDraft] = useState(initial);
  const [issues, setIssues] = useState<FieldIssues<Field>>({});
  const [failure, setFailure] = useState<Failure | null>(null);
  const [refusals, setRefusals] = useState(0);
  const [result, setResult] = useState<Result | null>(null);
  const isDone = result !== null;
  const { isBusy, run } = useTask();
  const { asking, runAsking } = useDoubts();

  // Leaves one render later, once the guard against losing changes has stood down.
  const leave = useEffectEvent(() => onDone(draft, result!));
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  // Any field can settle another's issue, so each change checks them all again. New ones wait for Save.
  const recheck = useEffectEvent(async () => {
    if (!hasIssues(issues)) return;
    const outcome = await book.preview(actionOf(draft));
    if (outcome.kind === 'failed') return;
    const found: FieldIssues<Field> = outcome.kind === 'invalid' ? outcome.issues : {};
    setIssues((shown) => recordOf(Object.keys(shown) as Field[], (field) => shown[field] && found[field]));
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the state is set after the book has answered
  useEffect(() => void recheck(), [draft]);

  const change = (fields: Partial<Draft>) => setDraft((before) => ({ ...before, ...fields }));

  const finishWith: Form<Draft, Field>['finishWith'] = (action) =>
    void run(async () => {
      const outcome = await runAsking(action);
      setIssues(outcome.kind === 'invalid' ? outcome.issues : {});
      setFailure(outcome.kind === 'failed' ? outcome : null);
      setResult(outcome.kind === 'done' ? (outcome as Result) : null);
      if (outcome.kind === 'invalid') setRefusals((count) => count + 1);
    });

  return {
    draft,
    issues,
    hasUnsavedChanges: !isDone && JSON.stringify(draft) !== JSON.stringify(initial),
    isBusy: isBusy || isDone,
    hasIssues: hasIssues(issues),
    failure,
    refusals,
    asking,
    change,
    bind: (key) => ({
      value: draft[key],
      issue: issues[key],
      onChange: (value) => setDraft((before) => ({ ...before, [key]: value })),
    }),
    finishWith,
    save: () => finishWith(actionOf(draft)),
  };
}
