import type { ImportContext } from '@/documents/import/importRow';
import { planTable, recordsOf, type ImportPlan } from '@/documents/import/plan';
import { completeAnimal, type AnimalInput, type AnimalIssues } from '@/models/animalRules';
import { DEMO_TAG_PREFIX } from '@/models/earTag';
import { checkAnimal } from '@/models/herdRules';
import { checkScore, NO_HISTORY } from '@/models/historyRules';
import { hasIssues, type FieldIssues } from '@/models/issues';
import type { Animal } from '@/models/types';
import { conditionNewestFirst } from '@/selectors/history';

import type { Change } from './change';
import type { Done, Failed, HerdBook, SaveResult, Turn } from './herdBook';

export type AnimalFormIssues = AnimalIssues & FieldIssues<'score'>;

/** Adds or edits an animal. A score other than its latest becomes a condition entry dated today. */
export function saveAnimal(
  book: HerdBook,
  id: string,
  input: AnimalInput,
  score: number | null = null,
): Promise<SaveResult<AnimalFormIssues>> {
  return book.act<SaveResult<AnimalFormIssues>>(async ({ herd, today, now, createId, historyOf, commit }) => {
    const existing = herd.get(id);
    const history = existing ? await historyOf(id) : NO_HISTORY;
    const issues: AnimalFormIssues = checkAnimal(id, input, { herd, history, today });
    if (score !== null) issues.score = checkScore(score);
    if (hasIssues(issues)) return { kind: 'invalid', issues };

    // A demo animal given a tag of the breeder's own is theirs, and must outlive the demo data.
    const isDemo = Boolean(existing?.isDemo) && input.earTag.toUpperCase().startsWith(DEMO_TAG_PREFIX);
    const animal = completeAnimal(
      input,
      { id, isDemo, createdAt: existing?.createdAt ?? now, updatedAt: now },
      today,
    );
    const isNewScore = score !== null && score !== conditionNewestFirst(history)[0]?.score;
    await commit({
      animals: { save: [animal] },
      conditionEntries: { save: isNewScore ? [{ id: createId(), animalId: id, date: today, score }] : [] },
    });
    return { kind: 'done' };
  });
}

/** The change that removes animals together with their records. */
export async function removalOf(animals: readonly Animal[], { historyOf }: Turn): Promise<Change> {
  const histories = await Promise.all(animals.map((animal) => historyOf(animal.id)));
  return {
    animals: { remove: animals },
    conditionEntries: { remove: histories.flatMap((history) => history.conditionEntries) },
    fiberRecords: { remove: histories.flatMap((history) => history.fiberRecords) },
  };
}

export function deleteAnimal(book: HerdBook, id: string): Promise<Done | Failed | { kind: 'isParent' }> {
  return book.act<Done | { kind: 'isParent' }>(async (turn) => {
    if (turn.herd.offspringOf(id).length > 0) return { kind: 'isParent' };
    const animal = turn.herd.get(id);
    if (animal) await turn.commit(await removalOf([animal], turn));
    return { kind: 'done' };
  });
}

export function importContextOf({ herd, settings, today }: Turn): ImportContext {
  return { herd, preferences: settings, today };
}

/** Adds a plan's valid rows. If the herd has changed since the preview, the rows are checked again. */
export function importAnimals(
  book: HerdBook,
  previewed: ImportPlan,
): Promise<{ kind: 'done'; plan: ImportPlan } | Failed> {
  return book.act(async (turn) => {
    const plan = previewed.herd === turn.herd ? previewed : planTable(previewed.table, importContextOf(turn));
    await turn.commit({ animals: { save: recordsOf(plan, turn.createId, turn.now) } });
    return { kind: 'done' as const, plan };
  });
}
