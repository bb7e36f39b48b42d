import type { DamHistory } from '@/models/breeding/damHistory';
import {
  daysUntilDue,
  isLongOverdue,
  placesOf,
  WORK_PARTS,
  type WorkPart,
  type WorkPlace,
} from '@/models/breeding/workPlaces';
import { dayNumber } from '@/models/dates';
import { inFlock } from '@/models/flocks';
import { inParts, sortByNumber } from '@/models/groups';
import type { HerdEntry } from '@/models/herd';
import { recordOf } from '@/models/recordOf';
import type { Steps } from '@/models/steps';

import { femalesOnFarm, historyOf, type BreedingBook } from './damHistories';

export interface WorkItem extends HerdEntry {
  history: DamHistory;
  place: WorkPlace;
}

/** The long overdue are part of Due, but would keep today's births out of sight. */
export type BreedingWork = Record<WorkPart | 'longOverdue', WorkItem[]>;

export function breedingWork(book: BreedingBook, flock: string | null = null): BreedingWork {
  const today = dayNumber(book.today);
  const work: BreedingWork = { toMate: [], toCheck: [], due: [], longOverdue: [] };
  inFlock(femalesOnFarm(book.herd), flock).forEach(({ animal, order, searchText }) => {
    const history = historyOf(animal, book);
    placesOf(history).forEach((place) => {
      const isFolded = place.span && isLongOverdue(place.span, today);
      work[isFolded ? 'longOverdue' : place.part].push({ animal, order, searchText, history, place });
    });
  });
  const readyOn = ({ place }: WorkItem) => place.readyOn;
  const nearness = ({ place }: WorkItem) => Math.abs(daysUntilDue(place.span!, today));
  return {
    toMate: sortByNumber(work.toMate, readyOn),
    toCheck: sortByNumber(work.toCheck, readyOn),
    due: sortByNumber(work.due, nearness),
    longOverdue: sortByNumber(work.longOverdue, nearness),
  };
}

const DAMS_PER_STEP = 25;

/** How many rows each part has. */
export function* countWork(book: BreedingBook, flock: string | null): Steps<Record<WorkPart, number>> {
  const counts = recordOf(WORK_PARTS, () => 0);
  for (const dams of inParts(inFlock(femalesOnFarm(book.herd), flock), DAMS_PER_STEP)) {
    yield 0;
    for (const { animal } of dams) for (const { part } of placesOf(historyOf(animal, book))) counts[part]++;
  }
  return counts;
}
