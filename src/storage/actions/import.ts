import { withAnswersOf } from '@/documents/import/lastAnswers';
import { planImport, type ImportPlan } from '@/documents/import/plan';
import { recordsOf } from '@/documents/import/planRecords';
import type { Answers } from '@/documents/import/questions';
import type { Sheet } from '@/documents/table/sheet';
import { withStoredUndo } from '@/storage/undo/storedUndo';

import { done, type BookAction, type Done } from './action';
import { readConstraints } from './recordConstraints';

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
      pace: context.pace,
      deleted: context.status.deleted,
      readConstraints: (animalIds) => readConstraints(context, animalIds),
      readFiber: (animalIds) => context.read('fiberRecords', animalIds),
      readMatings: (animalIds) => context.read('matings', animalIds),
    }),
  });
}

/** Where the book may have changed since the preview, the rows are checked again. */
function writeRows(previewed: ImportPlan): BookAction<Done & { plan: ImportPlan }> {
  return async (context) => {
    const isCurrent = previewed.kind === 'animals' && previewed.herd === context.herd;
    const { plan } = isCurrent
      ? { plan: previewed }
      : await planWith(previewed.sheets, previewed.answers)(context);
    await context.pace();
    const { animals, fiberRecords, matings } = recordsOf(plan, context.createId, context.now);
    await context.pace();
    const status = { importAnswers: withAnswersOf(plan.questions, context.status.importAnswers) };
    return {
      ...done({ animals: { save: animals }, fiberRecords: { save: fiberRecords }, matings, status }),
      plan,
    };
  };
}

/** Writes a plan's valid rows. The sheets that are imported under one id are undone together. */
export function importRows(previewed: ImportPlan, importId: string): BookAction<Done & { plan: ImportPlan }> {
  return withStoredUndo(writeRows(previewed), importId);
}
