import type { DamHistory } from '@/models/breeding/damHistory';
import {
  daysUntilDue,
  isLongOverdue,
  placesOf,
  type WorkPart,
  type WorkPlace,
} from '@/models/breeding/workPlaces';
import { dayNumber } from '@/models/dates';
import { sortByNumber } from '@/models/groups';
import type { HerdEntry } from '@/models/herd';

import { femalesOnFarm, historyOf, type BreedingBook } from './damHistories';

export interface WorkItem extends HerdEntry {
  history: DamHistory;
  place: WorkPlace;
}

/** The long overdue are part of Due, but would keep today's births out of sight. */
export type BreedingWork = Record<WorkPart | 'longOverdue', WorkItem[]>;

export function breedingWork(book: BreedingBook): BreedingWork {
  const today = dayNumber(book.today);
  const work: BreedingWork = { toMate: [], toCheck: [], due: [], longOverdue: [] };
  femalesOnFarm(book.herd).forEach(({ animal, order, searchText }) => {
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
