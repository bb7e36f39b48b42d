import { latestDayOf, likelyDayOf } from '@/models/birthDates';
import { dayOfResult, POSSIBLE_GESTATION } from '@/models/breeding/calendar';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { categoryOn, isYoung } from '@/models/category';
import { dayNumber, daysAfter, monthsBefore } from '@/models/dates';
import { groupBy, sortByNumber } from '@/models/groups';
import { OLD_DAM_YEARS, type ReviewReason } from '@/models/shortlists';
import { categoryThen, entryDayOf } from '@/models/stay';
import type { Animal, CalendarDay } from '@/models/types';

import { femalesOnFarm, historyOf, type BreedingBook } from './damHistories';

/** The solver can't tell closer figures apart. */
const SAME_MICRON = 0.001;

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
    if ((entryDayOf(dam, today) ?? '') > threeAgo || isYoung(categoryThen(dam, threeAgo, today)))
      return false;
    if (herd.offspringOf(dam.id).some(mayBeRecent)) return false;
    const { reproStatus, matings } = historyOf(dam, book);
    return (
      reproStatus !== 'Pregnant' &&
      !matings.some((mating) => mating.result === 'born' && dayOfResult(mating) > dayNumber(twoAgo))
    );
  };
}

/** Equal figures are all in or all out, so that none is named by chance. */
function coarsestTenth(dams: readonly Animal[], passedOn: PassedOn): Animal[] {
  const micronOf = (dam: Animal) => passedOn.inTrait(dam, 'micron');
  const known = dams.filter((dam) => micronOf(dam) !== null);
  return [...groupBy(known, ({ breed }) => breed).values()].flatMap((own) => {
    const sorted = sortByNumber(own, (dam) => -micronOf(dam)!);
    const cut = micronOf(sorted[Math.floor(own.length / 10)])!;
    return sorted.filter((dam) => micronOf(dam)! > cut + SAME_MICRON);
  });
}

/** The adult females on the farm that have a reason, by id. Without the figures, none is named as coarse. */
export function damsToReview(
  book: BreedingBook,
  passedOn: PassedOn | undefined,
): Map<string, ReviewReason[]> {
  const { today } = book;
  const dams = femalesOnFarm(book.herd.counted)
    .map(({ animal }) => animal)
    .filter((female) => !isYoung(categoryOn(female, today)));
  const lacksCrias = lackOfCrias(book);
  const oldIfBornBy = yearsAgo(today, OLD_DAM_YEARS);
  const coarse = new Set(passedOn && coarsestTenth(dams, passedOn));
  const reasons = new Map<string, ReviewReason[]>();
  for (const dam of dams) {
    const own: ReviewReason[] = [];
    if (lacksCrias(dam)) own.push('noCria');
    if (dam.birthDate && likelyDayOf(dam.birthDate, today) < oldIfBornBy) own.push('old');
    if (coarse.has(dam)) own.push('coarse');
    if (own.length > 0) reasons.set(dam.id, own);
  }
  return reasons;
}
