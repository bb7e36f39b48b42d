/** Long work that pauses often, each time yielding how much of it is done, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** The steps as one part of a larger work, which runs from `start` for `share` of it. */
export function* asPart<Result>(steps: Steps<Result>, start: number, share: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield start + share * step.value;
  }
}
