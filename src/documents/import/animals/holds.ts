// What would undo newer work, and so goes in only if the breeder ticks its row.

import { historyAfter } from '@/models/breeding/damHistory';
import type { Hold } from '@/models/importIssues';
import type { Mating } from '@/models/types';

import { shortId } from '../exportedCells';
import { cellOf, type ImportRow, type Reading } from '../importRow';

/** Only an export says which version of the animal its row is about. */
export function hasChangedSince(reading: Reading, index: number): boolean {
  const stamp = cellOf(reading, index, 'last_changed');
  return stamp !== '' && stamp !== reading.rows[index].stored?.updatedAt;
}

function altersMating({ before, edits }: NonNullable<ImportRow['breeding']>): boolean {
  if (edits.save.length + edits.remove.length === 0) return false;
  const { matings, open } = historyAfter(before, edits);
  const outline = (mating: Mating | undefined) => mating && `${mating.date} ${mating.result}`;
  return (
    before.matings.some(
      (mating) => outline(mating) !== outline(matings.find(({ id }) => id === mating.id)),
    ) || before.open.some(({ mating }) => !open.some((span) => span.mating.id === mating.id))
  );
}

/** For a row that changes something. */
export function holdOf(reading: Reading, index: number): Hold | undefined {
  const { stored, animal, breeding, exported } = reading.rows[index];
  if (!stored && exported && reading.context.deleted.includes(shortId(exported.animalId))) return 'deleted';
  if (!stored) return animal!.isDemo && reading.context.herd.animals.length > 0 ? 'demo' : undefined;
  if (stored.status !== 'Active' && animal!.status === 'Active') return 'returns';
  if (reading.header.positions.last_changed !== undefined && hasChangedSince(reading, index))
    return 'changedSince';
  return breeding && altersMating(breeding) ? 'altersMating' : undefined;
}
