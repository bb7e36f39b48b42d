import { useRef, useState } from 'react';

/** Runs one piece of work at a time. A second tap lands before the next render, so a ref guards it. */
export function useTask(): { isBusy: boolean; run(work: () => Promise<unknown>): Promise<void> } {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return { isBusy, run };
}
