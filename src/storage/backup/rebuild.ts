import { partOf, type Pace } from '@/models/pace';
import { statusAfter, writeRecords, type Change } from '@/storage/change';
import type { Device } from '@/storage/device';
import { firstStatus, writeBookStatus, type SafetyCopy } from '@/storage/format/bookStatus';
import { HerdBook } from '@/storage/herdBook';
import { formatOf, migrate } from '@/storage/prepareDatabase';
import { createSqliteRepository } from '@/storage/sqliteRepository';

import { writeSafetyCopy } from './safetyCopy';

/** Closes a partly damaged book, after making a safety copy of what can be read. */
async function retire(book: HerdBook, device: Device, pace: Pace): Promise<SafetyCopy | undefined> {
  const copied = await book.preview(
    async (context) => ({
      kind: 'copied' as const,
      copy: await writeSafetyCopy(context, device.safetyCopies),
    }),
    pace,
  );
  await (await book.stop()).close();
  if (copied.kind === 'failed') throw new Error(copied.detail);
  return copied.copy;
}

/**
 * Restores where the database can't be written to: sets it aside, and fills a new one in one transaction.
 * The next opening keeps the new one if it was filled, and otherwise puts the old one back.
 */
export async function rebuildDatabase(
  device: Device,
  change: Change,
  pace: Pace,
  book?: HerdBook,
): Promise<void> {
  const copy = book && (await retire(book, device, partOf(pace, 0, 0.3)));
  await device.setAside.take();
  const db = await device.database.open();
  if (typeof db === 'string') throw new Error(`Unable to open database: ${db}`);
  try {
    if ((await formatOf(db)) !== 0) throw new Error('The database was not set aside');
    const repository = createSqliteRepository(db);
    await repository.transaction(async () => {
      await migrate(db, repository, 0);
      await writeRecords(repository, change, pace);
      await writeBookStatus(repository, statusAfter(firstStatus([]), change, new Date().toISOString(), copy));
    });
  } finally {
    await db.closeAsync().catch(() => {});
  }
}
