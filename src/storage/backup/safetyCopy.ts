import { finishAt, partOf } from '@/models/pace';
import type { ActionContext } from '@/storage/actions/action';
import type { SafetyCopies } from '@/storage/device';
import type { SafetyCopy } from '@/storage/format/bookStatus';

import type { Backup } from './backup';
import { gatherBook } from './gather';
import { writeBackup } from './writeBackup';

/** A book with nothing of the breeder's own is not worth going back to. */
export function isWorthACopy({ herd, damaged }: ActionContext): boolean {
  return damaged.length > 0 || herd.animals.some(({ isDemo }) => !isDemo);
}

/**
 * Writes the book as it is now under a new name, and reads it back. The copy counts only once a commit has
 * recorded it, so the earlier one holds until then.
 */
export async function writeSafetyCopy(
  context: ActionContext,
  files: SafetyCopies,
  gathered?: Backup,
): Promise<SafetyCopy | undefined> {
  if (!isWorthACopy(context)) return undefined;
  const name = context.createId();
  const book = gathered ?? (await gatherBook(context, partOf(context.pace, 0, 0.5)));
  const bytes = await finishAt(context.pace, writeBackup(book, { staysOnPhone: true }));
  await files.write(name, bytes);
  if ((await files.read(name)).length !== bytes.length) throw new Error('No space left for the safety copy');
  return { name, madeAt: context.now, unsaved: context.status.unsaved };
}
