import { answeredSire, sireDoubt } from '@/models/animalDoubts';
import { unchangedInput } from '@/models/animalRules';
import { namesSire, sireEvidence, withPresentSire, type SireEvidence } from '@/models/breeding/criaSire';
import { editsOf, historyAfter, type DamHistory, type MatingEdits } from '@/models/breeding/damHistory';
import { checkMating, type MatingInput, type MatingIssues } from '@/models/breeding/matingRules';
import { firstUnanswered, type Doubt } from '@/models/doubts';
import type { MatingResult } from '@/models/enums';
import { GONE, type Failure } from '@/models/failure';
import { checkAnimal, NO_CONSTRAINTS } from '@/models/herdRules';
import { hasIssues, newIssues, type Issue } from '@/models/issues';
import type { Animal, Mating } from '@/models/types';

import { done, type ActionContext, type BookAction, type Done, type FormAction } from './action';
import { readHistory } from './readHistory';

/** A mating that is entered or corrected after the cria asks about its sire, and never decides. */
function evidenceAbout({ birthDate, sireId }: Animal, ...histories: [DamHistory, DamHistory]): SireEvidence {
  const [before, after] = histories.map((history) => sireEvidence(history, birthDate));
  if (sireId !== null) return withPresentSire(after, sireId, before);
  const hasNewSire = after.candidates.some(
    (candidate) => candidate.sireId && !namesSire(before, candidate.sireId),
  );
  return { candidates: after.candidates, sireId, doubt: hasNewSire ? 'matingFits' : undefined };
}

/** A dam's matings, with the questions that they raise about her crias and the crias as the answers leave them. */
export function enterMatings(
  history: DamHistory,
  entered: Mating[],
  context: ActionContext,
): { matings: MatingEdits; animals: Animal[]; questions: (Doubt | undefined)[]; sireIssue?: Issue } {
  const matings = editsOf(history, entered);
  const after = historyAfter(history, matings);
  const questions = history.offspring.map((cria) => sireDoubt(cria, evidenceAbout(cria, history, after)));
  const animals = history.offspring.flatMap((cria) => {
    const sireId = answeredSire(cria.id, context.answers);
    return sireId === undefined || sireId === cria.sireId ? [] : { ...cria, sireId, updatedAt: context.now };
  });
  const [sireIssue] = animals.flatMap(
    (cria) => checkAnimal(cria.id, unchangedInput(cria), context, NO_CONSTRAINTS).sireId ?? [],
  );
  return { matings, animals, questions, sireIssue };
}

/** Records or corrects a mating. */
export function saveMating(input: MatingInput): FormAction<MatingIssues> {
  return async (context) => {
    const { herd, answers } = context;
    const history = await readHistory(context, herd.get(input.damId));
    if (!history) return GONE;
    const stored = history.records.find(({ id }) => id === input.id);
    const mating: Mating = {
      ...input,
      notedDate: input.sireId === null && input.lastDate === null ? (stored?.notedDate ?? null) : null,
      resultDate: input.result === 'unchecked' ? null : input.resultDate,
      isDemo: false,
    };
    const issues = newIssues((each: Mating) => checkMating(each, history, herd), mating, stored);
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    const { matings, animals, questions, sireIssue } = enterMatings(history, [mating], context);
    if (sireIssue) return { kind: 'invalid', issues: { sireId: sireIssue } };
    return firstUnanswered(questions, answers) ?? done({ matings, animals: { save: animals } });
  };
}

/** Sets what became of a mating, today. */
export function setResult(
  { damId, id }: Pick<Mating, 'damId' | 'id'>,
  result: MatingResult,
): BookAction<Done | Failure> {
  return async (context) => {
    const history = await readHistory(context, context.herd.get(damId));
    const stored = history?.records.find((mating) => mating.id === id);
    if (!history || !stored) return GONE;
    return done({ matings: editsOf(history, [{ ...stored, result, resultDate: context.today }]) });
  };
}
