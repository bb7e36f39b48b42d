import { checkBirthDate, latestDayOf } from '@/models/birthDates';
import {
  matingJustBefore,
  notedPregnancyDoubt,
  outdatedPregnancy,
  warnOfSecondBirth,
} from '@/models/breeding/birthDoubts';
import { editsOf } from '@/models/breeding/damHistory';
import { noteOf } from '@/models/breeding/statusEntry';
import { firstUnanswered, toConfirm, YES, type Doubt } from '@/models/doubts';
import { GONE } from '@/models/failure';
import type { FieldIssues } from '@/models/issues';
import { checkParent } from '@/models/parentRules';
import type { BirthDate } from '@/models/types';

import { done, type FormAction } from './action';
import { readHistory } from './readHistory';

const EARLY = 'early';

/** It is stored as a note, which finds its mating whether that is entered before or after. */
export function saveStillbirth(
  id: string,
  damId: string,
  date: BirthDate,
): FormAction<FieldIssues<'birthDate'>> {
  return async (context) => {
    const { herd, today, answers } = context;
    const history = await readHistory(context, herd.get(damId));
    if (!history) return GONE;
    const issue = checkBirthDate(date, today) ?? checkParent('dam', history.dam, date);
    if (issue) return { kind: 'invalid', issues: { birthDate: issue } };

    const recent = matingJustBefore(history, date);
    const isEarly: Doubt | undefined = recent && {
      key: EARLY,
      issue: { code: 'earlyStillbirth', date: recent.date! },
      asks: 'yesOrNo',
    };
    const day = latestDayOf(date) < today ? latestDayOf(date) : today;
    const mating =
      recent && answers[EARLY] === YES
        ? recent
        : (outdatedPregnancy(history, date, answers) ?? noteOf(id, damId, 'stillborn', day));
    return (
      firstUnanswered(
        [toConfirm(warnOfSecondBirth(history, date)), isEarly, notedPregnancyDoubt(history, date)],
        answers,
      ) ?? done({ matings: editsOf(history, [{ ...mating, result: 'stillborn', resultDate: date }]) })
    );
  };
}
