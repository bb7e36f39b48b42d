import { planImport, type ImportPlan } from '@/documents/import/plan';
import { recordsOf } from '@/documents/import/planRecords';
import type { Answers } from '@/documents/import/questions';
import type { Sheet } from '@/documents/table/sheet';
import type { Change } from '@/storage/change';

import { done, type BookAction, type Done } from './action';
import { readCommitments } from './commitments';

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
      readMatings: (animalIds) => context.read('matings', animalIds),
    }),
  });
}

/** Writes a plan's valid rows. Where the book may have changed since the preview, they are checked again. */
export function importRows(previewed: ImportPlan): BookAction<Done & { plan: ImportPlan }> {
  return async (context) => {
    const isCurrent = previewed.kind === 'animals' && previewed.herd === context.herd;
    const { plan } = isCurrent
      ? { plan: previewed }
      : await planWith(previewed.sheets, previewed.answers)(context);
    const { animals, fiberRecords, matings } = recordsOf(plan, context.createId, context.now);
    const countsAs = animals.length + fiberRecords.length;
    const change: Change = {
      animals: { save: animals },
      fiberRecords: { save: fiberRecords },
      matings,
      countsAs,
    };
    return { ...done(countsAs === 0 ? change : { ...change, undoable: 'import' }), plan };
  };
}
