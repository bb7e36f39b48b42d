import { failureOf, type FailureCause } from '@/models/failure';
import type { OpenRefusal, SqlDatabase } from '@/platform/sqlDatabase';

import type { Device } from './device';
import { HerdBook } from './herdBook';
import { formatOf, migrate } from './prepareDatabase';
import { settingsEntry } from './settingsEntry';
import { createSqliteRepository } from './sqliteRepository';

export type BlockReason = OpenRefusal | 'newer' | Exclude<FailureCause, 'gone' | 'bookFull' | 'cancelled'>;

export interface Blocked {
  kind: 'blocked';
  reason: BlockReason;
  detail?: string;
}

/** Only then is there nothing to wait for, and a way on that gives up the stored records. */
export function isBeyondRetry(reason: BlockReason): boolean {
  return reason === 'damaged' || reason === 'missing';
}

export function blockedBy(error: unknown): Blocked {
  const { cause, detail } = failureOf(error);
  return { kind: 'blocked', reason: cause as BlockReason, detail };
}

/** `interrupted`: the database is blank, because a restore that had set the old one aside did not finish. */
async function openOn(db: SqlDatabase, device: Device): Promise<HerdBook | Blocked | 'interrupted'> {
  const format = await formatOf(db);
  if (typeof format === 'string') return { kind: 'blocked', reason: format };
  if (format === 0) {
    if (await device.setAside.exists()) return 'interrupted';
    if (await settingsEntry(device.keyValues).exists()) return { kind: 'blocked', reason: 'missing' };
  }
  const repository = createSqliteRepository(db);
  await migrate(db, repository, format);
  const book = await HerdBook.open(repository, device);
  await device.setAside.destroy().catch(() => {});
  return book;
}

/** Writes only to a sound database, to set it up or to upgrade it. */
export async function openBook(device: Device): Promise<HerdBook | Blocked> {
  const db = await device.database.open().catch(blockedBy);
  if (typeof db === 'string') return { kind: 'blocked', reason: db };
  if ('reason' in db) return db;
  const opened = await openOn(db, device).catch(blockedBy);
  if (opened instanceof HerdBook) return opened;
  await db.closeAsync().catch(() => {});
  return opened === 'interrupted'
    ? device.setAside.putBack().then(() => openBook(device), blockedBy)
    : opened;
}
