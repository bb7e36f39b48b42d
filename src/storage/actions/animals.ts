import { completeAnimal, unchangedInput, type AnimalInput, type AnimalIssues } from '@/models/animalRules';
import { followsMatings, sireByMatings } from '@/models/breeding/criaSire';
import { matingsOfDam } from '@/models/breeding/matings';
import { DEMO_TAG_PREFIX } from '@/models/earTag';
import type { Status } from '@/models/enums';
import { GONE } from '@/models/failure';
import { checkAnimal, NO_COMMITMENTS, touchesRecords } from '@/models/herdRules';
import { hasIssues } from '@/models/issues';
import type { Mating } from '@/models/types';

import { done, inSequence, readFor, type FormAction } from './action';
import { readCommitments } from './commitments';
import { followBirths, followStatusEdits } from './followEdits';

/** Adds or edits an animal. */
export function saveAnimal(id: string, input: AnimalInput): FormAction<AnimalIssues> {
  return async (context) => {
    const { herd, today, now } = context;
    const stored = herd.get(id);
    // Other edits read no record, so a damaged page of those can't stop them.
    const needsRecords = stored && touchesRecords(stored, input);
    const commitments = needsRecords ? (await readCommitments(context, [id]))(id) : NO_COMMITMENTS;
    const issues = checkAnimal(id, input, context, commitments);
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    // A demo animal given a tag of the breeder's own is theirs, and must outlive the demo data.
    const isDemo = Boolean(stored?.isDemo) && input.earTag.toUpperCase().startsWith(DEMO_TAG_PREFIX);
    const identity = { id, isDemo, createdAt: stored?.createdAt ?? now, updatedAt: now };
    const edit = { before: stored, after: completeAnimal(input, identity, stored, today) };
    const save = async () => done({ animals: { save: [edit.after] } });
    return inSequence(save, followStatusEdits([edit]), followBirths([edit], { isNews: true }))(context);
  };
}

/** Marks an animal as gone from the farm, today unless it had left already. */
export function markAsLeft(id: string, status: Status): FormAction<AnimalIssues> {
  return async (context) => {
    const animal = context.herd.get(id);
    if (!animal) return GONE;
    const leftDate = animal.status === 'Active' ? context.today : animal.leftDate;
    return saveAnimal(id, { ...unchangedInput(animal), status, leftDate })(context);
  };
}

/** For a form in which the breeder has not chosen the sire herself. */
export function saveWithSireByMatings(id: string, input: AnimalInput): FormAction<AnimalIssues> {
  return async (context) => {
    const { herd, today } = context;
    const stored = herd.get(id);
    if (!followsMatings(input, stored)) return saveAnimal(id, input)(context);
    async function matingsOf(damId: string | null): Promise<Mating[]> {
      const dam = herd.get(damId);
      return dam ? matingsOfDam(dam, await readFor(context, 'matings', dam.id), today) : [];
    }
    const matings = [
      ...(await matingsOf(input.damId)),
      ...(stored && stored.damId !== input.damId ? await matingsOf(stored.damId) : []),
    ];
    const { sireId, needsChoice } = sireByMatings(input, stored, matings);
    const outcome = await saveAnimal(id, { ...input, sireId })(context);
    if (!needsChoice || outcome.kind === 'failed') return outcome;
    const others = outcome.kind === 'invalid' ? outcome.issues : {};
    return { kind: 'invalid', issues: { ...others, sireId: { code: 'sireUndecided' } } };
  };
}
