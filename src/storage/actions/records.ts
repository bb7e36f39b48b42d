import { firstUnanswered, toConfirm } from '@/models/doubts';
import { GONE } from '@/models/failure';
import { hasIssues, newIssues } from '@/models/issues';
import {
  checkConditionEntry,
  checkFiberRecord,
  checkRecordDate,
  checkTreatmentText,
  completeFiberRecord,
  fleeceOfSeason,
  recordOfShearing,
  replacedMeasures,
  warnOfFleece,
  warnOfLateRecord,
  type ConditionInput,
  type ConditionIssues,
  type FiberInput,
  type FiberIssues,
  type TreatmentInput,
  type TreatmentIssues,
} from '@/models/recordRules';
import type { FiberRecord, HistoryName } from '@/models/types';
import { fromKg } from '@/models/units';

import { done, inSequence, readFor, type BookAction, type FormAction } from './action';
import { rememberDeleted } from './removal';

/** An animal has one score for a day, so a second one corrects the first. */
export function saveConditionEntry(input: ConditionInput): FormAction<ConditionIssues> {
  return async (context) => {
    const animal = context.herd.get(input.animalId);
    if (!animal) return GONE;
    const entries = await readFor(context, 'conditionEntries', animal.id);
    const stored = entries.find(({ id }) => id === input.id);
    const sameDay = entries.filter(({ date }) => date === input.date).pop();
    const issues = newIssues(
      (entry: ConditionInput) => checkConditionEntry(entry, animal, context.today),
      input,
      stored,
    );
    if (stored && sameDay && stored.date !== input.date) issues.date ??= { code: 'dateTaken' };
    if (hasIssues(issues)) return { kind: 'invalid', issues };
    const { id } = stored ?? sameDay ?? input;
    return done({ conditionEntries: { save: [{ ...input, id, score: input.score!, isDemo: false }] } });
  };
}

/** The score as the animal's form takes it: today's entry, which null takes back. */
export function setTodaysScore(animalId: string, score: number | null): FormAction<ConditionIssues> {
  return async (context) => {
    const { today, createId } = context;
    if (score === null) {
      const entries = await readFor(context, 'conditionEntries', animalId);
      return done({
        conditionEntries: { remove: entries.filter(({ date }) => date === today).map(({ id }) => id) },
      });
    }
    const outcome = await saveConditionEntry({ id: createId(), animalId, date: today, score })(context);
    if (outcome.kind !== 'invalid') return outcome;
    return { kind: 'invalid', issues: { score: outcome.issues.score ?? outcome.issues.date } };
  };
}

/** A new record for a date that has one completes it. */
export function saveFiberRecord(input: FiberInput): FormAction<FiberIssues> {
  return async (context) => {
    const animal = context.herd.get(input.animalId);
    if (!animal) return GONE;
    const records = await readFor(context, 'fiberRecords', animal.id);
    const stored = records.find(({ id }) => id === input.id);
    const sameDay = recordOfShearing(records, input.shearDate);
    const issues = newIssues(
      (record: FiberInput) => checkFiberRecord(record, animal, context.today, context.settings.fleeceUnit),
      input,
      stored,
    );
    if (stored && sameDay && stored.shearDate !== input.shearDate) issues.shearDate ??= { code: 'dateTaken' };
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    const before = stored ?? sameDay;
    const record = !stored && sameDay ? completeFiberRecord(sameDay, input) : { ...input, isDemo: false };
    const { fleeceUnit: unit } = context.settings;
    const weightOf = ({ fleeceWeightKg }: FiberRecord) => ({ weight: fromKg(fleeceWeightKg!, unit), unit });
    const warnings = warnOfFleece(record, before, animal);

    const replaced = !stored && sameDay ? replacedMeasures(sameDay, input) : [];
    if (replaced.length > 0)
      warnings.push(
        replaced.includes('fleeceWeightKg')
          ? { code: 'replacesWeight', ...weightOf(sameDay!) }
          : { code: 'replacesMeasures' },
      );
    const isNewFleece =
      record.fleeceWeightKg !== null && (!before?.fleeceWeightKg || before.shearDate !== record.shearDate);
    const other =
      isNewFleece &&
      fleeceOfSeason(
        records.filter(({ id }) => id !== record.id),
        record.shearDate,
      );
    if (other) warnings.push({ code: 'shornNearby', date: other.shearDate, ...weightOf(other) });
    return (
      firstUnanswered(warnings.map(toConfirm), context.answers) ?? done({ fiberRecords: { save: [record] } })
    );
  };
}

export function saveTreatment(input: TreatmentInput): FormAction<TreatmentIssues> {
  return async (context) => {
    const animal = context.herd.get(input.animalId);
    if (!animal) return GONE;
    const stored = (await readFor(context, 'treatments', animal.id)).find(({ id }) => id === input.id);
    const issues = newIssues(
      (each: TreatmentInput) => ({
        ...checkTreatmentText(each),
        date: checkRecordDate(each.date, animal, context.today),
      }),
      input,
      stored,
    );
    if (hasIssues(issues)) return { kind: 'invalid', issues };
    const doubt = toConfirm(warnOfLateRecord(animal, input.date, stored?.date));
    return (
      firstUnanswered([doubt], context.answers) ??
      done({ treatments: { save: [{ ...input, isDemo: false }] } })
    );
  };
}

export function deleteRecord(name: HistoryName, id: string): BookAction {
  const remove: BookAction = async () => done({ [name]: { remove: [id] } });
  return name === 'fiberRecords' ? inSequence(remove, rememberDeleted(id)) : remove;
}
