import { planImport, type ImportPlan } from '@/documents/import/plan';
import { recordsOf } from '@/documents/import/planRecords';
import type { Answers } from '@/documents/import/questions';
import type { Sheet } from '@/documents/table/sheet';
import type { Change } from '@/storage/change';

import { done, inSequence, type BookAction, type Done } from './action';
import { readCommitments } from './commitments';
import { followBirths, followStatusEdits, type AnimalEdit } from './followEdits';

export function planWith(
  sheets: readonly Sheet[],
  answers: Answers,
): BookAction<{ kind: 'planned'; plan: ImportPlan }> {
  return async (context) => ({
    kind: 'planned',
    plan: await planImport(sheets, answers, {
      herd: context.herd,
      preferences: context.settings,
      today: context.today,
      readCommitments: (animalIds) => readCommitments(context, animalIds),
      readFiber: (animalIds) => context.read('fiberRecords', animalIds),
    }),
  });
}

/** Only a dam that was in the herd has matings to close, and what the file itself says of her stands. */
function birthsToFollow(edits: readonly AnimalEdit[], { herd, rows }: ImportPlan): AnimalEdit[] {
  const isStated = new Set(rows.filter((row) => row.animal && row.hasReproStatus).map((row) => row.stored));
  return edits.filter(({ before, after }) => {
    const dam = herd.get(after!.damId);
    return before !== undefined || (dam !== undefined && !isStated.has(dam));
  });
}

/** Writes a plan's valid rows. Where the book may have changed since the preview, they are checked again. */
export function importRows(previewed: ImportPlan): BookAction<Done & { plan: ImportPlan }> {
  return async (context) => {
    const isCurrent = previewed.kind === 'animals' && previewed.herd === context.herd;
    const { plan } = isCurrent
      ? { plan: previewed }
      : await planWith(previewed.sheets, previewed.answers)(context);
    const { animals, fiberRecords } = recordsOf(plan, context.createId, context.now);
    const countsAs = animals.length + fiberRecords.length;
    const change: Change = { animals: { save: animals }, fiberRecords: { save: fiberRecords }, countsAs };
    if (countsAs === 0) return { ...done(change), plan };
    const write = async () => done({ ...change, undoable: 'import' });
    const edits = animals.map((after) => ({ before: context.herd.get(after.id), after }));
    const births = followBirths(birthsToFollow(edits, plan), { isNews: false });
    return { ...(await inSequence(write, followStatusEdits(edits), births)(context)), plan };
  };
}
