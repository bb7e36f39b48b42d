import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { inSlices, type Pace } from '@/models/pace';

import { useTask } from './useTask';

export interface Running {
  /** A store of its own, so that only the bar is drawn again. */
  fraction: StoreApi<number>;
  cancel(): void;
}

export interface LongTask {
  isBusy: boolean;
  /** Set while work can be cancelled. */
  running: Running | null;
  /** Once the breeder cancels or leaves, the pace throws at the work's next pause. */
  run(work: (pace: Pace) => Promise<unknown>): Promise<void>;
}

export function useLongTask(): LongTask {
  const { isBusy, run } = useTask();
  const [fraction] = useState(() => createStore(() => 0));
  const isCancelled = useRef(false);
  const cancel = () => void (isCancelled.current = true);
  useEffect(() => cancel, []);

  const showProgress = (done: number) => fraction.setState(Math.floor(100 * done) / 100);
  return {
    isBusy,
    running: isBusy ? { fraction, cancel } : null,
    run: (work) =>
      run(() => {
        isCancelled.current = false;
        showProgress(0);
        return work(inSlices(showProgress, () => isCancelled.current));
      }),
  };
}
