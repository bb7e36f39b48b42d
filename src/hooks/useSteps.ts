import { useEffect, useState } from 'react';

import type { Steps } from '@/models/steps';

/** Short enough for a tap or a scroll to feel unhindered. */
const SLICE_MS = 25;

export interface Progress<Result> {
  /** Undefined until the work has ended. */
  result: Result | undefined;
  fraction: number;
}

const NOT_BEGUN = { result: undefined, fraction: 0 };

function advance<Result>(steps: Steps<Result>, milliseconds: number): Progress<Result> {
  const end = performance.now() + milliseconds;
  for (;;) {
    const step = steps.next();
    if (step.done) return { result: step.value, fraction: 1 };
    if (performance.now() >= end) return { result: undefined, fraction: step.value };
  }
}

/** Does long work in slices, so that the screen stays alive. A new `work` starts afresh; memoize it. */
export function useSteps<Result>(work: (() => Steps<Result>) | null): Progress<Result> {
  const [latest, setLatest] = useState<{ work: unknown; progress: Progress<Result> }>();
  useEffect(() => {
    if (!work) return;
    const steps = work();
    let timer: ReturnType<typeof setTimeout>;
    let shown = 0;
    function slice(): void {
      const progress = advance(steps, SLICE_MS);
      if (progress.result === undefined) timer = setTimeout(slice);
      // A redraw for every slice would cost more than the work.
      if (progress.result === undefined && progress.fraction < shown + 0.1) return;
      shown = progress.fraction;
      setLatest({ work, progress });
    }
    const frame = requestAnimationFrame(() => (timer = setTimeout(slice)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [work]);
  return latest?.work === work ? latest.progress : NOT_BEGUN;
}
