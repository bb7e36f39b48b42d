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

/** Work that goes on from where it was left, whoever takes it up, and is done only once. */
export function resumable<Result>(steps: Steps<Result>): () => Steps<Result> {
  let last: IteratorResult<number, Result> | undefined;
  return function* () {
    while (!last?.done) {
      last = steps.next();
      if (!last.done) yield last.value;
    }
    return last.value;
  };
}

const ITEMS_PER_STEP = 500;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visit(items[index], index);
  }
}
