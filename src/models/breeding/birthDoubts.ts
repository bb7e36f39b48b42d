// What makes the date of a birth unlikely, by the rest of its dam's history.
import { hasMonth } from '@/models/birthDates';
import { NO, toConfirm, type Doubt, type DoubtAnswers } from '@/models/doubts';
import type { Issue } from '@/models/issues';
import { warnOfCloseBirths } from '@/models/parentRules';
import type { BirthDate, Mating } from '@/models/types';

import { daysOfDate, GESTATION_DAYS, POSSIBLE_GESTATION } from './calendar';
import { isConfirmed, type DamHistory } from './damHistory';
import { afterLosses, spansOf } from './spans';

/** The latest mating before the birth that is too recent to be its own. */
export function matingJustBefore({ matings }: DamHistory, birth: BirthDate): Mating | undefined {
  const born = daysOfDate(birth);
  return (
    afterLosses(spansOf(matings))
      .filter(({ mating, first, birthFrom }) => mating.date && first < born.first && born.last < birthFrom)
      // A sire left with the flock is there before, during and after the births.
      .filter(({ mating, last }) => mating.lastDate === null || last < born.first)
      .pop()?.mating
  );
}

/** A pregnancy with no date that was noted well after this birth, and so is either out of date or her next. */
function pregnancyNotedAfter({ awaited }: DamHistory, birth: BirthDate | null): Mating | undefined {
  if (!hasMonth(birth)) return undefined;
  const { last } = daysOfDate(birth);
  return awaited.find(
    (span) =>
      !span.mating.date && isConfirmed(span) && last < span.birthFrom && span.last - last < GESTATION_DAYS,
  )?.mating;
}

const PREGNANT_AGAIN = 'pregnant again';

export function notedPregnancyDoubt(history: DamHistory, birth: BirthDate | null): Doubt | undefined {
  const noted = pregnancyNotedAfter(history, birth);
  return (
    noted && {
      key: PREGNANT_AGAIN,
      issue: { code: 'pregnantSinceBirth', date: noted.notedDate! },
      asks: 'yesOrNo',
    }
  );
}

/** That pregnancy, once the breeder has said that this birth ended it. */
export function outdatedPregnancy(
  history: DamHistory,
  birth: BirthDate | null,
  answers: DoubtAnswers,
): Mating | undefined {
  return answers[PREGNANT_AGAIN] === NO ? pregnancyNotedAfter(history, birth) : undefined;
}

export function birthDoubts(history: DamHistory, birth: BirthDate | null): (Doubt | undefined)[] {
  const mating = hasMonth(birth) ? matingJustBefore(history, birth) : undefined;
  return [
    toConfirm(warnOfSecondBirth(history, birth)),
    toConfirm(mating && { code: 'bornAfterNextMating', date: mating.date! }),
    notedPregnancyDoubt(history, birth),
  ];
}

/** `history` is without this birth. */
export function warnOfSecondBirth(
  { offspring, matings }: DamHistory,
  birth: BirthDate | null,
): Issue | undefined {
  const isNear = (date: BirthDate) =>
    hasMonth(birth) && Math.abs(daysOfDate(date).first - daysOfDate(birth).first) < POSSIBLE_GESTATION.min;
  const lost = matings.find(
    ({ result, resultDate }) => result === 'stillborn' && resultDate && isNear(resultDate),
  );
  return (
    warnOfCloseBirths(birth, offspring) ?? (lost && { code: 'stillbirthTooClose', date: lost.resultDate! })
  );
}
