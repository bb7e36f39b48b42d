import { failureOf, type FailureCause } from '@/models/failure';
import type { OpenRefusal, SqlDatabase } from '@/platform/sqlDatabase';

import type { Device } from './device';
import { HerdBook } from './herdBook';
import { formatOf, migrate } from './prepareDatabase';
import { settingsEntry } from './settingsEntry';
import { createSqliteRepository } from './sqliteRepository';

export type BlockReason = OpenRefusal | 'newer' | Exclude<FailureCause, 'gone'>;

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

async function openOn(db: SqlDatabase, device: Device): Promise<HerdBook | Blocked> {
  const entry = settingsEntry(device.keyValues);
  const format = await formatOf(db);
  if (typeof format === 'string') return { kind: 'blocked', reason: format };
  if (format === 0 && (await entry.exists())) return { kind: 'blocked', reason: 'missing' };
  const repository = createSqliteRepository(db);
  await migrate(db, repository, format);
  return HerdBook.open(repository, entry, device.createId);
}

/** Writes only to a sound database, to set it up or to upgrade it. */
export async function openBook(device: Device): Promise<HerdBook | Blocked> {
  const db = await device.database.open().catch(blockedBy);
  if (typeof db === 'string') return { kind: 'blocked', reason: db };
  if ('reason' in db) return db;
  const opened = await openOn(db, device).catch(blockedBy);
  if ('reason' in opened) await db.closeAsync().catch(() => {});
  return opened;
}
