import { MAX_NAME_LENGTH } from './animalRules';
import { checkPastDay, daysBetween } from './dates';
import { CONDITION_SCORES, FIBER_MEASURES, type FiberMeasure, type FleeceUnit } from './enums';
import { checkLength, checkRange, type FieldIssues, type Issue, type Range } from './issues';
import { parseDecimal } from './numbers';
import { recordOf } from './recordOf';
import type { Animal, CalendarDay, ConditionEntry, FiberMeasures, FiberRecord, Treatment } from './types';
import { KG_IN, toKg, WEIGHT_DECIMALS } from './units';

/** A shearing can run over several days, and no alpaca is shorn twice in this many. */
export const SHEARING_SEASON_DAYS = 90;

/** It is stored with each animal of a flock. */
const MAX_TREATMENT_NOTE_LENGTH = 500;

export const FIBER_RANGES: Record<FiberMeasure, Range> = {
  fleeceWeightKg: { min: 0, max: 10, decimals: 3 },
  micron: { min: 10, max: 40, decimals: 2 },
  sdMicron: { min: 0, max: 20, decimals: 2 },
  comfortFactorPct: { min: 0, max: 100, decimals: 2 },
  stapleLengthMm: { min: 0, max: 1000, decimals: 2 },
};

export type ConditionInput = Omit<ConditionEntry, 'score' | 'isDemo'> & { score: number | null };
export type ConditionIssues = FieldIssues<'date' | 'score'>;
export type FiberInput = Omit<FiberRecord, 'isDemo'>;
export type FiberIssues = FieldIssues<'shearDate' | FiberMeasure>;

export type TreatmentInput = Omit<Treatment, 'isDemo'>;
export type TreatmentIssues = FieldIssues<'date' | 'product' | 'note'>;

export function checkTreatmentText({ product, note }: Pick<Treatment, 'product' | 'note'>): TreatmentIssues {
  return {
    product: product === '' ? { code: 'required' } : checkLength(product, MAX_NAME_LENGTH),
    note: checkLength(note, MAX_TREATMENT_NOTE_LENGTH),
  };
}

export function checkRecordDate(date: CalendarDay, animal: Animal, today: CalendarDay): Issue | undefined {
  return date === '' ? { code: 'required' } : checkPastDay(date, today, animal.birthDate);
}

function checkScore(score: number | null): Issue | undefined {
  return score !== null && CONDITION_SCORES.includes(score) ? undefined : { code: 'badScore' };
}

export function checkConditionEntry(
  entry: ConditionInput,
  animal: Animal,
  today: CalendarDay,
): ConditionIssues {
  return { date: checkRecordDate(entry.date, animal, today), score: checkScore(entry.score) };
}

/** A measure's range in the unit that it is typed in. */
function rangeIn(measure: FiberMeasure, unit: FleeceUnit): Range {
  const range = FIBER_RANGES[measure];
  if (measure !== 'fleeceWeightKg') return range;
  return { ...range, max: Math.floor(range.max / KG_IN[unit]), decimals: WEIGHT_DECIMALS[unit] };
}

/** A typed measure as it is stored: null when blank, NaN when unreadable. */
export function parseMeasure(text: string, measure: FiberMeasure, unit: FleeceUnit): number | null {
  const value = parseDecimal(text, rangeIn(measure, unit).decimals);
  return value !== null && measure === 'fleeceWeightKg' ? toKg(value, unit) : value;
}

/** `unit` is the one that the message about a weight uses. */
export function checkFiberRecord(
  record: FiberInput,
  animal: Animal,
  today: CalendarDay,
  unit: FleeceUnit = 'kg',
): FiberIssues {
  const issues: FiberIssues = { shearDate: checkRecordDate(record.shearDate, animal, today) };
  for (const measure of FIBER_MEASURES) {
    if (checkRange(record[measure], FIBER_RANGES[measure]))
      issues[measure] = { code: 'outOfRange', ...rangeIn(measure, unit) };
  }
  if (FIBER_MEASURES.every((measure) => record[measure] === null))
    issues.fleeceWeightKg = { code: 'noMeasure' };
  return issues;
}

export function warnOfLateRecord(
  { status, leftDate }: Animal,
  day: CalendarDay,
  storedDay: CalendarDay | undefined,
): Issue | undefined {
  return status !== 'Active' && day > (leftDate ?? '') && day !== storedDay
    ? { code: 'afterLeaving', date: leftDate }
    : undefined;
}

/** About the figures and the date that this record brings, compared with what was stored. */
export function warnOfFleece(record: FiberInput, stored: FiberRecord | undefined, animal: Animal): Issue[] {
  const weighsNothing = record.fleeceWeightKg === 0 && stored?.fleeceWeightKg !== 0;
  return [
    warnOfLateRecord(animal, record.shearDate, stored?.shearDate),
    weighsNothing ? ({ code: 'weightOfNothing' } as const) : undefined,
  ].filter((issue) => issue !== undefined);
}

/** The record that is nearest to this day, before or after it, within the season. An invented one is none. */
export function nearestOfSeason(records: readonly FiberRecord[], day: CalendarDay): FiberRecord | undefined {
  const gap = ({ shearDate }: FiberRecord) => Math.abs(daysBetween(shearDate, day));
  return records
    .filter((record) => !record.isDemo && gap(record) <= SHEARING_SEASON_DAYS)
    .sort((a, b) => gap(a) - gap(b))[0];
}

/** The same among the weighed fleeces. */
export function fleeceOfSeason(records: readonly FiberRecord[], day: CalendarDay): FiberRecord | undefined {
  return nearestOfSeason(
    records.filter(({ fleeceWeightKg }) => fleeceWeightKg !== null),
    day,
  );
}

/** The measures that would take the place of a different one. */
export function replacedMeasures(stored: FiberMeasures, added: FiberMeasures): FiberMeasure[] {
  return FIBER_MEASURES.filter(
    (measure) => added[measure] !== null && stored[measure] !== null && added[measure] !== stored[measure],
  );
}

/** An animal has one record for a shear date, which later measures complete. */
export function completeFiberRecord(stored: FiberRecord, added: FiberMeasures): FiberRecord {
  return { ...stored, ...recordOf(FIBER_MEASURES, (measure) => added[measure] ?? stored[measure]) };
}

/** The record that a further entry for that date joins. An invented one takes no real measures. */
export function recordOfShearing(records: readonly FiberRecord[], day: CalendarDay): FiberRecord | undefined {
  return records.filter(({ shearDate, isDemo }) => shearDate === day && !isDemo).pop();
}
