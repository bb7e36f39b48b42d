import { checkPastDay } from '@/models/dates';
import type { Herd } from '@/models/herd';
import type { FieldIssues } from '@/models/issues';
import { checkParent } from '@/models/parentRules';
import { checkRecordDate } from '@/models/recordRules';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import { isPossibleGestation } from './matings';

export type MatingInput = Pick<Mating, 'id' | 'damId' | 'sireId' | 'date' | 'result' | 'resultDate'>;
export type MatingIssues = FieldIssues<'sireId' | 'date' | 'result' | 'resultDate'>;

export function checkMating(
  mating: MatingInput,
  dam: Animal,
  others: readonly Mating[],
  herd: Herd,
  today: CalendarDay,
): MatingIssues {
  const { sireId, date, result, resultDate } = mating;
  const sire = herd.get(sireId);
  const isRepeated = others.some(
    (other) => other.id !== mating.id && other.sireId === sireId && other.date === date,
  );
  const isAfterResult = date !== null && resultDate !== null && result !== 'unchecked' && resultDate < date;
  const isTooFarFromBirth = result === 'born' && date && resultDate && !isPossibleGestation(date, resultDate);
  return {
    sireId: sire ? checkParent('sire', sire, null) : { code: sireId === null ? 'required' : 'parentGone' },
    date:
      checkRecordDate(date ?? '', dam, today) ??
      checkPastDay(date, today, sire?.birthDate) ??
      (isRepeated ? { code: 'matingRepeated' } : undefined) ??
      (isAfterResult ? { code: 'afterResult', resultDate } : undefined) ??
      (isTooFarFromBirth ? { code: 'againstBirth', resultDate } : undefined),
    resultDate: result === 'unchecked' ? undefined : checkPastDay(resultDate, today, dam.birthDate),
  };
}
