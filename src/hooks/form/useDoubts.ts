import { useState } from 'react';

import type { Doubt, DoubtAnswers, Doubtful } from '@/models/doubts';
import type { Failure } from '@/models/failure';
import { withAnswers, type BookAction } from '@/storage/actions/action';

import { useBook } from '../useBook';

export interface Asking {
  doubt: Doubt;
  answer(value: string): void;
  dismiss(): void;
}

export interface DoubtRunner {
  asking: Asking | null;
  /** Gives no answer if the breeder goes back. */
  ask(doubt: Doubt): Promise<string | void>;
  /** Runs the action again with each answer. It ends as doubtful only if the breeder goes back. */
  runAsking<Outcome extends { kind: string }>(action: BookAction<Outcome>): Promise<Outcome | Failure>;
}

export function useDoubts(): DoubtRunner {
  const book = useBook();
  const [asking, setAsking] = useState<Asking | null>(null);

  const ask = (doubt: Doubt) =>
    new Promise<string | void>((settle) =>
      setAsking({ doubt, answer: settle, dismiss: () => settle() }),
    ).finally(() => setAsking(null));

  async function runAsking<Outcome extends { kind: string }>(
    action: BookAction<Outcome>,
    answers: DoubtAnswers = {},
  ): Promise<Outcome | Failure> {
    const outcome = await book.run(withAnswers(action, answers));
    if (outcome.kind !== 'doubtful') return outcome;
    const { doubt } = outcome as Outcome & Doubtful;
    const value = await ask(doubt);
    return value ? runAsking(action, { ...answers, [doubt.key]: value }) : outcome;
  }
  return { asking, ask, runAsking };
}
