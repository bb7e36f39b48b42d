import type { ActionContext } from '@/storage/actions/action';
import type { SafetyCopies } from '@/storage/device';
import type { SafetyCopy, UndoReason } from '@/storage/format/bookStatus';

import { gatherBook } from './gather';
import { writeBackup } from './writeBackup';

/**
 * Writes the book as it is now under a new name, and reads it back. The copy counts only once a commit has
 * recorded it, so the earlier one holds until then.
 */
export async function writeSafetyCopy(
  context: ActionContext,
  files: SafetyCopies,
  reason: UndoReason,
): Promise<SafetyCopy> {
  const name = context.createId();
  const bytes = writeBackup(await gatherBook(context), { staysOnPhone: true });
  await files.write(name, bytes);
  if ((await files.read(name)).length !== bytes.length) throw new Error('No space left for the safety copy');
  return { name, reason, madeAt: context.now, laterChanges: 0, unsaved: context.status.unsaved };
}
