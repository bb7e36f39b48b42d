import { useEffect, useMemo, useState } from 'react';

import type { Steps } from '@/models/steps';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';

/** Short enough for a tap or a scroll to feel unhindered. */
const SLICE_MS = 20;
/** For work that is the point of its screen: what ends within this shows with the screen, and never as pending. */
const URGENT_MS = 60;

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

/**
 * Does long work in slices, once the screen and its records are showing. A new `work` starts afresh; memoize it.
 */
export function useSteps<Result>(
  work: (() => Steps<Result>) | null,
  { isUrgent = false } = {},
): Progress<Result> {
  const book = useBook();
  const begun = useMemo(() => {
    const steps = work?.();
    return steps && { steps, first: isUrgent ? advance(steps, URGENT_MS) : NOT_BEGUN };
  }, [work, isUrgent]);
  const [latest, setLatest] = useState<{ begun: unknown; progress: Progress<Result> }>();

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

/** The same for work that a tap starts. */
export async function finishInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const { result, fraction } = advance(steps, SLICE_MS);
    if (fraction === 1) return result as Result;
    await new Promise((resolve) => setTimeout(resolve));
  }
}

function* nothing(): Steps<boolean> {
  yield 0;
  return true;
}

/** True once the screen and its own records are showing, for reading that must not hold them up. */
export function useIsDrawn(isWanted = true): boolean {
  return useSteps(isWanted ? nothing : null).result ?? false;
}
