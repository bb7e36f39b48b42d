import { useEffect, useMemo, useState } from 'react';

import { SLICE_MS } from '@/models/pace';
import type { Steps } from '@/models/steps';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';

/** For work that is the point of its screen: what ends within this shows with the screen, and never as pending. */
const URGENT_MS = 60;

export interface Advance<Result> {
  /** Undefined until the work has ended. */
  result: Result | undefined;
  fraction: number;
}

const NOT_BEGUN = { result: undefined, fraction: 0 };

function advance<Result>(steps: Steps<Result>, milliseconds: number): Advance<Result> {
  const end = performance.now() + milliseconds;
  for (;;) {
    const step = steps.next();
    if (step.done) return { result: step.value, fraction: 1 };
    if (performance.now() >= end) return { result: undefined, fraction: step.value };
  }
}

/**
 * Does long work in slices, once the screen and its records are showing. A new `work` starts afresh; memoize it.
 */
export function useSteps<Result>(
  work: (() => Steps<Result>) | null,
  { isUrgent = false } = {},
): Advance<Result> {
  const book = useBook();
  const begun = useMemo(() => {
    const steps = work?.();
    return steps && { steps, first: isUrgent ? advance(steps, URGENT_MS) : NOT_BEGUN };
  }, [work, isUrgent]);
  const [latest, setLatest] = useState<{ begun: unknown; progress: Advance<Result> }>();

  useEffect(() => {
    if (!begun || begun.first.result !== undefined) return;
    let isWanted = true;
    let shown = 0;
    function slice(): void {
      if (!isWanted) return;
      const progress = advance(begun!.steps, SLICE_MS);
      if (progress.result === undefined) setTimeout(slice);
      // A redraw for every slice would cost more than the work.
      if (progress.result === undefined && progress.fraction < shown + 0.1) return;
      shown = progress.fraction;
      setLatest({ begun, progress });
    }
    void nextPaint()
      .then(() => book.whenIdle())
      .then(nextPaint)
      .then(slice);
    return () => void (isWanted = false);
  }, [book, begun]);
  return latest && latest.begun === begun ? latest.progress : (begun?.first ?? NOT_BEGUN);
}

function* nothing(): Steps<boolean> {
  yield 0;
  return true;
}

/** True once the screen and its own records are showing, for reading that must not hold them up. */
export function useIsDrawn(isWanted = true): boolean {
  return useSteps(isWanted ? nothing : null).result ?? false;
}
