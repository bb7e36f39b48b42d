import { earliestDayOf, latestDayOf } from '@/models/birthDates';
import { checkPastDay, daysBetween, isCalendarDay } from '@/models/dates';
import type { Herd } from '@/models/herd';
import type { FieldIssues, Issue } from '@/models/issues';
import { checkMatingAge, checkParent } from '@/models/parentRules';
import { checkRecordDate } from '@/models/recordRules';
import type { Mating } from '@/models/types';

import { canLeadTo, daysOfDate, daysOfMating } from './calendar';
import type { DamHistory } from './damHistory';

/** A sire who stays longer is entered again for the next year. */
const MAX_DAYS_TOGETHER = 366;

export type MatingInput = Omit<Mating, 'notedDate' | 'isDemo'>;
export type MatingIssues = FieldIssues<'sireId' | 'date' | 'lastDate' | 'result' | 'resultDate'>;

export function checkLastDate({ date, lastDate }: Pick<Mating, 'date' | 'lastDate'>): Issue | undefined {
  if (lastDate === null || date === null) return undefined;
  if (!isCalendarDay(lastDate)) return { code: 'notADate' };
  const days = daysBetween(date, lastDate);
  return days < 0 || days > MAX_DAYS_TOGETHER ? { code: 'badLastDay' } : undefined;
}

function checkAgainstResult(mating: Mating): Issue | undefined {
  const { date, result, resultDate } = mating;
  if (date === null || resultDate === null) return undefined;
  if (latestDayOf(resultDate) < date) return { code: 'afterResult', resultDate };
  const isAgainstBirth = result === 'born' && !canLeadTo(daysOfMating(mating), daysOfDate(resultDate));
  return isAgainstBirth ? { code: 'againstBirth', resultDate } : undefined;
}

export function checkMating(mating: Mating, { dam, records, today }: DamHistory, herd: Herd): MatingIssues {
  const { id, sireId, date, lastDate, notedDate, resultDate } = mating;
  const sire = herd.get(sireId);
  const isRepeated = records.some(
    (other) => other.id !== id && other.sireId === sireId && other.date === date,
  );
  const resultIssue =
    resultDate === null ? undefined : checkPastDay(earliestDayOf(resultDate), today, dam.birthDate);
  const needsDate = date !== null || notedDate === null || sireId !== null || lastDate !== null;
  return {
    sireId: sire ? checkParent('sire', sire, null) : sireId === null ? undefined : { code: 'parentGone' },
    date: needsDate
      ? (checkRecordDate(date ?? '', dam, today) ??
        checkMatingAge(dam, date!) ??
        checkPastDay(date, today, sire?.birthDate) ??
        (isRepeated ? { code: 'matingRepeated' } : undefined) ??
        (resultIssue ? undefined : checkAgainstResult(mating)))
      : undefined,
    lastDate: checkLastDate(mating),
    resultDate: resultIssue,
  };
}
