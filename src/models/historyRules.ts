import { checkPastDay } from './dates';
import { CONDITION_SCORES, FIBER_MEASURES, type FiberMeasure } from './enums';
import type { FieldIssues, Issue } from './issues';
import type { Animal, CalendarDay, ConditionEntry, FiberRecord, History } from './types';

export const FIBER_RANGES: Record<FiberMeasure, { min: number; max: number; decimals: number }> = {
  fleeceWeightKg: { min: 0, max: 10, decimals: 3 },
  micron: { min: 10, max: 40, decimals: 2 },
  sdMicron: { min: 0, max: 20, decimals: 2 },
  comfortFactorPct: { min: 0, max: 100, decimals: 2 },
  stapleLengthMm: { min: 0, max: 1000, decimals: 2 },
};

export const NO_HISTORY: History = { conditionEntries: [], fiberRecords: [] };

export type ConditionInput = Omit<ConditionEntry, 'score'> & { score: number | null };
export type ConditionIssues = FieldIssues<'date' | 'score'>;
export type FiberInput = Omit<FiberRecord, 'isDemo'>;
export type FiberIssues = FieldIssues<'shearDate' | FiberMeasure>;

function checkRecordDate(date: CalendarDay, animal: Animal, today: CalendarDay): Issue | undefined {
  return date === '' ? { code: 'required' } : checkPastDay(date, today, animal.birthDate);
}

export function checkScore(score: number | null): Issue | undefined {
  return score !== null && CONDITION_SCORES.includes(score) ? undefined : { code: 'badScore' };
}

export function checkConditionEntry(
  entry: ConditionInput,
  animal: Animal,
  today: CalendarDay,
): ConditionIssues {
  return { date: checkRecordDate(entry.date, animal, today), score: checkScore(entry.score) };
}

export function checkFiberRecord(record: FiberInput, animal: Animal, today: CalendarDay): FiberIssues {
  const issues: FiberIssues = { shearDate: checkRecordDate(record.shearDate, animal, today) };
  for (const measure of FIBER_MEASURES) {
    const value = record[measure];
    const range = FIBER_RANGES[measure];
    if (value !== null && !(value >= range.min && value <= range.max)) {
      issues[measure] = { code: 'outOfRange', ...range };
    }
  }
  return issues;
}
