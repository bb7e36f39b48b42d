import {
  answeredSire,
  isOtherBirth,
  parentDoubts,
  sireByMatings,
  sireDoubt,
  type DamHistories,
} from '@/models/animalDoubts';
import { checkStatusAge, completeAnimal, type AnimalInput, type AnimalIssues } from '@/models/animalRules';
import { birthDoubts, outdatedPregnancy } from '@/models/breeding/birthDoubts';
import { enterStatus } from '@/models/breeding/statusEntry';
import { firstUnanswered, toConfirm } from '@/models/doubts';
import { isDemoTag } from '@/models/earTag';
import { flockAsInUse } from '@/models/flocks';
import { checkAnimal, NO_CONSTRAINTS, touchesRecords, warnOfLeaving } from '@/models/herdRules';
import { hasIssues } from '@/models/issues';
import { kinWarner } from '@/models/kinDoubts';
import { checkPaperName, tagToStore } from '@/models/paperTags';

import { done, inSequence, type ActionContext, type FormAction } from './action';
import { readHistory } from './readHistory';
import { readConstraints } from './recordConstraints';

/** An edit that leaves the parents and the birth alone reads no record, so a damaged page of those can't stop it. */
async function readDams(context: ActionContext, id: string, input: AnimalInput): Promise<DamHistories> {
  const { herd } = context;
  const stored = herd.get(id);
  if (!isOtherBirth(input, stored) && input.sireId === stored!.sireId) return [undefined, undefined];
  const historyOf = (damId: string | null) => readHistory(context, herd.get(damId), id);
  return [await historyOf(input.damId), await historyOf(stored?.damId ?? null)];
}

function saveFields(id: string, input: AnimalInput, isSireChosen: boolean): FormAction<AnimalIssues> {
  return async (context) => {
    const { herd, today, now, answers } = context;
    const stored = herd.get(id);
    const histories = await readDams(context, id, input);
    const evidence = isSireChosen
      ? { candidates: [], sireId: input.sireId }
      : sireByMatings(input, stored, histories);
    const answered = answeredSire(id, answers);
    const sireId = answered === undefined ? evidence.sireId : answered;
    const flock = input.flock === stored?.flock ? input.flock : flockAsInUse(input.flock, herd, [id]);
    const filledIn = { ...input, earTag: tagToStore(id, input, herd), sireId, flock };

    const needsRecords = stored && touchesRecords(stored, input, today);
    const constraints = needsRecords ? (await readConstraints(context, [id]))(id) : NO_CONSTRAINTS;
    const issues = { ...checkAnimal(id, filledIn, context, constraints), ...checkPaperName(id, input, herd) };
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    // A demo animal given a tag of the breeder's own is theirs, and must outlive the demo data.
    const isDemo = Boolean(stored?.isDemo) && isDemoTag(input.earTag);
    const identity = { id, isDemo, createdAt: stored?.createdAt ?? now, updatedAt: now };
    const animal = completeAnimal(filledIn, identity, stored, today);

    const ofDam = isOtherBirth(animal, stored) ? histories[0] : undefined;
    const doubts = [
      ...(ofDam ? birthDoubts(ofDam, animal.birthDate) : []),
      sireDoubt(animal, evidence),
      ...kinWarner(herd, (other) => (other === id ? animal : herd.get(other)))(animal).map(toConfirm),
      toConfirm(warnOfLeaving(animal, stored, constraints)),
      ...parentDoubts(animal, histories[0], context),
    ];
    const outdated = ofDam && outdatedPregnancy(ofDam, animal.birthDate, answers);
    return (
      firstUnanswered(doubts, answers) ??
      done({
        animals: { save: [animal] },
        matings: { save: outdated ? [{ ...outdated, result: 'born', resultDate: animal.birthDate }] : [] },
      })
    );
  };
}

function saveStatus(id: string, { reproStatus, bredDate }: AnimalInput): FormAction<AnimalIssues> {
  return async (context) => {
    const history = reproStatus && (await readHistory(context, context.herd.get(id)));
    if (!history) return done();
    const matings = enterStatus(history, { reproStatus, bredDate }, context.createId());
    const issues =
      matings.save.length > 0 ? checkStatusAge(history.dam, { reproStatus, bredDate }, context.today) : {};
    return hasIssues(issues) ? { kind: 'invalid', issues } : done({ matings });
  };
}

/** Adds or edits an animal. Unless the breeder has chosen its sire, the dam's matings may name him. */
export function saveAnimal(
  id: string,
  input: AnimalInput,
  { isSireChosen = false } = {},
): FormAction<AnimalIssues> {
  return inSequence(saveFields(id, input, isSireChosen), saveStatus(id, input));
}
