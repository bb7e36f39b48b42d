import { passedOnIn, type PassedOn } from '@/models/breedingValues/passedOn';
import { haveSameValues, solveHerd, type Solution } from '@/models/breedingValues/solution';
import type { Herd } from '@/models/herd';
import { resumable, type Steps } from '@/models/steps';
import type { ByAnimal, CalendarDay, FiberRecord } from '@/models/types';

/** `fiber` must hold every animal's records. */
export interface FiberBook {
  herd: Herd;
  fiber: ByAnimal<FiberRecord>;
  today: CalendarDay;
}

interface Work {
  herd: Herd;
  today: CalendarDay;
  solving(): Steps<Solution>;
  passedOn?: PassedOn;
}

/** Under the fleeces that it rests on, so that it goes when they change or are deleted. */
const kept = new WeakMap<ByAnimal<FiberRecord>, Work>();

/** The figures, if they have been worked out for just this book. */
export function knownPassedOn({ herd, fiber, today }: FiberBook): PassedOn | undefined {
  const work = kept.get(fiber);
  return work?.herd === herd && work.today === today ? work.passedOn : undefined;
}

/** A sale or a move shifts the herd's mean, but leaves the solution as it is. Work that was begun is taken up again. */
export function* workOutPassedOn({ herd, fiber, today }: FiberBook): Steps<PassedOn> {
  let work = kept.get(fiber);
  if (work?.herd !== herd || work.today !== today) {
    const holds = work?.today === today && haveSameValues(herd.counted, work.herd.counted);
    work = { herd, today, solving: holds ? work!.solving : resumable(solveHerd(herd.counted, fiber, today)) };
    kept.set(fiber, work);
  }
  return (work.passedOn ??= yield* passedOnIn(herd.counted, yield* work.solving()));
}
