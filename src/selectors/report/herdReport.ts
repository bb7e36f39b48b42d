import type { FleeceUnit } from '@/models/enums';
import type { Period } from '@/models/period';
import type { Steps } from '@/models/steps';

import type { FiberBook } from '../breedingValues';
import type { BreedingBook } from '../damHistories';
import { clipOf, type Clip } from './clip';
import { countHerd, type HerdCount } from './count';
import { conceptionsIn, type Conceptions } from './rates';
import { firstFleeceTrend, inheritedTrend, type Trend } from './trends';

export interface HerdReport {
  count: HerdCount;
  conceptions: Conceptions;
  clip: Clip;
  firstFleeces: Trend;
  inherited: Trend;
}

/** Every part at once. The screen works each out as its records arrive. */
export function* herdReport(
  book: FiberBook & BreedingBook,
  period: Period,
  unit: FleeceUnit,
): Steps<HerdReport> {
  return {
    count: yield* countHerd(book.herd, period, book.today),
    conceptions: yield* conceptionsIn(book, period),
    clip: yield* clipOf(book, period, unit),
    firstFleeces: yield* firstFleeceTrend(book),
    inherited: yield* inheritedTrend(book),
  };
}
