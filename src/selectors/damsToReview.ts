import { latestDayOf, likelyDayOf } from '@/models/birthDates';
import { dayOfResult, POSSIBLE_GESTATION } from '@/models/breeding/calendar';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { categoryOn, isYoung } from '@/models/category';
import { dayNumber, daysAfter, monthsBefore } from '@/models/dates';
import { groupBy, sortByNumber } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { OLD_DAM_YEARS, type ReviewReason } from '@/models/shortlists';
import { categoryThen, entryDayOf } from '@/models/stay';
import type { Animal, CalendarDay } from '@/models/types';

import { femalesOnFarm, historyOf, type BreedingBook } from './damHistories';

/** The solver can't tell closer figures apart. */
const SAME_MICRON = 0.001;
const SHOWS_AS_COARSER = 0.05;

const yearsAgo = (today: CalendarDay, years: number) => monthsBefore(today, 12 * years);

/** The first day of a mating that can bear on a birth of the last two years. */
export const reviewedMatingsSince = (today: CalendarDay): CalendarDay =>
  daysAfter(yearsAgo(today, 2), -POSSIBLE_GESTATION.max);

/** Tells whether a dam has had two seasons' chance of a cria and has none, born or on its way. */
function lackOfCrias(book: BreedingBook): (dam: Animal) => boolean {
  const { today } = book;
  const herd = book.herd.counted;
  const [oneAgo, twoAgo, threeAgo] = [1, 2, 3].map((years) => yearsAgo(today, years));
  const hasBirthsIn = (after: CalendarDay, until: CalendarDay) =>
    herd.members.some(({ animal: { birthDate, damId, arrivalDate } }) => {
      const born = damId !== null && arrivalDate === null && birthDate && likelyDayOf(birthDate, today);
      return born && born > after && born <= until;
    });
  if (!hasBirthsIn(twoAgo, oneAgo) || !hasBirthsIn(oneAgo, today)) return () => false;
  // A rough or missing date gives her the benefit of the doubt.
  const mayBeRecent = (cria: Animal) =>
    cria.birthDate ? latestDayOf(cria.birthDate) > twoAgo : isYoung(categoryOn(cria, today));
  return (dam) => {
    const offspring = herd.offspringOf(dam.id);
    // With no date of her own, only her record or an earlier cria shows that she was here.
    const signs = [dam.createdAt, ...offspring.map(({ birthDate }) => birthDate && latestDayOf(birthDate))];
    const entered = entryDayOf(dam, today);
    const wasHere = (entered ? [entered] : signs).some((day) => day && day <= threeAgo);
    if (!wasHere || isYoung(categoryThen(dam, threeAgo, today)) || offspring.some(mayBeRecent)) return false;
    const { reproStatus, matings } = historyOf(dam, book);
    return (
      reproStatus !== 'Pregnant' &&
      !matings.some((mating) => mating.result === 'born' && dayOfResult(mating) > dayNumber(twoAgo))
    );
  };
}

function adultFemales(herd: Herd, today: CalendarDay): Animal[] {
  return femalesOnFarm(herd.counted)
    .map(({ animal }) => animal)
    .filter((female) => !isYoung(categoryOn(female, today)));
}

/** The ids of each breed's coarsest tenth. Equal figures are all in or all out, so that none is named by chance. */
export function coarsestDams(herd: Herd, passedOn: PassedOn, today: CalendarDay): Set<string> {
  const micronOf = (dam: Animal) => passedOn.inTrait(dam, 'micron');
  const known = adultFemales(herd, today).filter((dam) => micronOf(dam) !== null);
  const coarse = [...groupBy(known, ({ breed }) => breed).values()].flatMap((own) => {
    const sorted = sortByNumber(own, (dam) => -micronOf(dam)!);
    const cut = Math.max(SHOWS_AS_COARSER, micronOf(sorted[Math.floor(own.length / 10)])! + SAME_MICRON);
    return sorted.filter((dam) => micronOf(dam)! > cut);
  });
  return new Set(coarse.map(({ id }) => id));
}

/** The adult females on the farm that have a reason, by id. */
export function damsToReview(book: BreedingBook, coarse?: ReadonlySet<string>): Map<string, ReviewReason[]> {
  const { herd, today } = book;
  const lacksCrias = lackOfCrias(book);
  const oldIfBornBy = yearsAgo(today, OLD_DAM_YEARS);
  const reasons = new Map<string, ReviewReason[]>();
  for (const dam of adultFemales(herd, today)) {
    const own: ReviewReason[] = [];
    if (lacksCrias(dam)) own.push('noCria');
    if (dam.birthDate && likelyDayOf(dam.birthDate, today) < oldIfBornBy) own.push('old');
    if (coarse?.has(dam.id)) own.push('coarse');
    if (own.length > 0) reasons.set(dam.id, own);
  }
  return reasons;
}
