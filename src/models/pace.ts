import { CANCELLED } from './failure';
import type { Steps } from './steps';

/**
 * Long work that also reads or writes awaits this between its pieces, with how much is done if it knows. It may let the
 * screen have a turn, and throws once the breeder has cancelled.
 */
export type Pace = (fraction?: number) => Promise<void>;

export const NONSTOP: Pace = async () => {};

/** Short enough for a tap or a scroll to feel unhindered. */
export const SLICE_MS = 20;

export function inSlices(onProgress: (fraction: number) => void = () => {}, isCancelled = () => false): Pace {
  let done = 0;
  let sliceEnd = performance.now() + SLICE_MS;
  return async (fraction = 0) => {
    done = Math.max(done, fraction);
    if (performance.now() >= sliceEnd) {
      onProgress(done);
      await new Promise((resolve) => setTimeout(resolve));
      sliceEnd = performance.now() + SLICE_MS;
    }
    if (isCancelled()) throw new Error(CANCELLED);
  };
}

/** For the part of a work that lies between these two fractions of it. */
export function partOf(pace: Pace, start: number, end: number): Pace {
  return (fraction = 0) => pace(start + (end - start) * fraction);
}

export async function finishAt<Result>(pace: Pace, steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
}
