import type { MatingPlan, PlanRequest } from '@/models/breeding/matingPlan';
import { checkMating, type MatingInput, type MatingIssues } from '@/models/breeding/matingRules';
import {
  blankMating,
  CHECK_FROM_DAYS,
  matingsOfDam,
  NOTED,
  oldestFirst,
  statusToKeep,
} from '@/models/breeding/matings';
import { planOfDam } from '@/models/breeding/plannedSire';
import { daysBetween } from '@/models/dates';
import type { MatingResult } from '@/models/enums';
import { GONE, type Failure } from '@/models/failure';
import { hasIssues, newIssues, type Issue } from '@/models/issues';
import { checkParent } from '@/models/parentRules';
import type { Animal, CalendarDay, Mating } from '@/models/types';
import type { Change } from '@/storage/change';

import {
  done,
  inSequence,
  readFor,
  type ActionContext,
  type BookAction,
  type Done,
  type FormAction,
} from './action';
import { damChange } from './damChange';

async function readDam(
  context: ActionContext,
  damId: string,
): Promise<{ dam: Animal; matings: Mating[] } | undefined> {
  const dam = context.herd.get(damId);
  return dam?.sex === 'F'
    ? { dam, matings: matingsOfDam(dam, await readFor(context, 'matings', damId), context.today) }
    : undefined;
}

async function addMating(
  context: ActionContext,
  dam: Animal,
  matings: readonly Mating[],
  input: MatingInput,
): Promise<Change> {
  // What was only noted on the dam is this mating, if its day is the same or unknown. But one of these last days
  // can't be behind a known pregnancy.
  const couldBeKnown = daysBetween(input.date!, context.today) >= CHECK_FROM_DAYS;
  const noted = matings.find(
    ({ id, date, result }) =>
      id === NOTED && (date === input.date || (date === null && (result === 'unchecked' || couldBeKnown))),
  );
  const kept = matings.filter((mating) => mating !== noted);
  const statusBefore = noted?.date ? noted.statusBefore : statusToKeep(dam, kept);
  const added = {
    ...blankMating(input.id, dam.id, statusBefore),
    ...input,
    result: noted?.result ?? input.result,
  };
  const isLatest = oldestFirst([...kept, added]).pop() === added;
  const planBefore =
    planOfDam(dam.id, isLatest ? await readFor(context, 'plannedSires', dam.id) : []) ?? null;
  const change = damChange(context, dam, matings, [...kept, { ...added, planBefore }]);
  return planBefore ? { ...change, plannedSires: { remove: [dam.id] } } : change;
}

/** Another sire for a mating that has its cria is the cria's too. */
function followSire(stored: Mating, sireId: string | null): FormAction<MatingIssues> {
  return async ({ herd, now }) => {
    const [cria, sire] = [herd.get(stored.criaId), herd.get(sireId)];
    if (!cria || !sire || cria.sireId === sireId) return done();
    const issue: Issue | undefined = herd.pedigree.isInLineOf(cria.id, sire.id)
      ? { code: 'parentLoop' }
      : checkParent('sire', sire, cria.birthDate);
    return issue
      ? { kind: 'invalid', issues: { sireId: issue } }
      : done({ animals: { save: [{ ...cria, sireId, updatedAt: now }] } });
  };
}

/** Records or corrects a mating. */
export function saveMating(given: MatingInput): FormAction<MatingIssues> {
  return async (context) => {
    const found = await readDam(context, given.damId);
    if (!found) return GONE;
    const { dam, matings } = found;
    const stored = matings.find(({ id }) => id === given.id);
    const input =
      given.result === 'unchecked' && given.date !== null ? { ...given, resultDate: null } : given;
    const issues = newIssues(
      (mating: MatingInput) => checkMating(mating, dam, matings, context.herd, context.today),
      input,
      stored,
    );
    if (hasIssues(issues)) return { kind: 'invalid', issues };
    if (!stored) return done(await addMating(context, dam, matings, input));

    const after = matings.map((mating) => (mating === stored ? { ...stored, ...input } : mating));
    const write = async () => done(damChange(context, dam, matings, after));
    return inSequence(
      write,
      ...(input.sireId === stored.sireId ? [] : [followSire(stored, input.sireId)]),
    )(context);
  };
}

/** Sets what became of a mating, today. `undo` sets it back. */
export function setResult(
  { damId, id }: Pick<Mating, 'damId' | 'id'>,
  result: MatingResult,
  resultDate?: CalendarDay | null,
): BookAction<(Done & { undo: BookAction<Done | Failure> }) | Failure> {
  return async (context) => {
    const found = await readDam(context, damId);
    const stored = found?.matings.find((mating) => mating.id === id);
    if (!found || !stored || stored.criaId !== null) return GONE;
    // A noted mating gets its id now, for the undo to find it by.
    const current = id === NOTED ? { ...stored, id: context.createId() } : stored;
    const edited = { ...current, result, resultDate: resultDate === undefined ? context.today : resultDate };
    const [before, after] = [current, edited].map((version) =>
      found.matings.map((mating) => (mating === stored ? version : mating)),
    );
    return {
      ...done(damChange(context, found.dam, before, after)),
      undo: setResult(edited, stored.result, stored.resultDate),
    };
  };
}

/** Her cria's birth stays on record, and the plan that the mating carried out comes back. */
export function deleteMating({ damId, id }: Pick<Mating, 'damId' | 'id'>): BookAction<Done | Failure> {
  return async (context) => {
    const found = await readDam(context, damId);
    if (!found) return GONE;
    const { dam, matings } = found;
    const after = matings.flatMap((mating) => {
      if (mating.id !== id) return mating;
      return mating.criaId && mating.date
        ? { ...mating, date: null, beforeBirth: null, planBefore: null }
        : [];
    });
    const change = damChange(context, dam, matings, after);

    const latest = oldestFirst(matings).pop();
    const plan = latest?.id === id && !latest.criaId ? latest.planBefore : null;
    const comesBack =
      plan &&
      context.herd.get(plan.sireId) &&
      !planOfDam(damId, await readFor(context, 'plannedSires', damId));
    return done(comesBack ? { ...change, plannedSires: { save: [plan] } } : change);
  };
}

/** Replaces the planned sires of the dams in this plan, and of no others. */
export function savePlan({ pairs, unplaced }: MatingPlan, fixed: PlanRequest['fixed']): BookAction {
  return async ({ herd }) => {
    const save = pairs
      .filter(({ dam, sire }) => herd.get(dam.id) && herd.get(sire.id))
      .map(({ dam, sire, inbreeding }) => ({
        id: dam.id,
        damId: dam.id,
        sireId: sire.id,
        inbreeding: inbreeding.allGenerations,
        isFixed: fixed.get(dam.id) === sire.id,
        isDemo: dam.isDemo,
      }));
    return done({ plannedSires: { save, remove: unplaced.map(({ dam }) => dam.id) } });
  };
}

export function unplan(damIds: readonly string[]): BookAction {
  return async () => done({ plannedSires: { remove: damIds } });
}
