import { currentDay } from '@/models/dates';
import { failureOf } from '@/models/failure';
import type { SqlDatabase } from '@/platform/sqlDatabase';

import { FORMAT_VERSION, MIGRATIONS } from './format/migrations';
import { replaceDamagedTables } from './replaceDamagedTables';
import { TABLE_NAMES, type Repository, type TableName } from './repository';
import { selectNumber, sqlNameOf } from './sqliteRepository';

/** Up to 48 MB. With the usual 2, a large restore writes each page of its indexes to the disk hundreds of times. */
const CACHE = 'PRAGMA cache_size = -49152';

/**
 * EXTRA keeps an acknowledged write through a power cut, and on iOS so must fullfsync, since a plain sync
 * there stops at the drive's cache. secure_delete zeroes what is removed.
 */
const CONNECTION_SETTINGS =
  'PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; PRAGMA secure_delete = ON; ' + CACHE;

export type DatabaseFormat = number | 'newer' | 'damaged';

/** The stored format, where 0 is a blank database. Writes nothing. */
export async function formatOf(db: SqlDatabase): Promise<DatabaseFormat> {
  const version = await selectNumber(db, 'PRAGMA user_version');
  if (version > FORMAT_VERSION) return 'newer';
  await db.execAsync(CONNECTION_SETTINGS);
  const tables = await db.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
    [],
  );
  const lacks = (table: TableName) => !tables.some(({ name }) => name === sqlNameOf(table));
  if (version === FORMAT_VERSION) return TABLE_NAMES.some(lacks) ? 'damaged' : version;
  return version < 0 || (version === 0 && tables.length > 0) ? 'damaged' : version;
}

/** Brings a database to today's format in one transaction, so that a kill or a full disk leaves it as it was. */
export async function migrate(db: SqlDatabase, repository: Repository, from: number): Promise<void> {
  if (from === FORMAT_VERSION) return;
  const upgrade = (repair?: () => Promise<void>) =>
    repository.transaction(async () => {
      await repair?.();
      for (const { sql, upgradeRecords } of MIGRATIONS.slice(from)) {
        await db.execAsync(sql.join(';'));
        if (from > 0) await upgradeRecords?.(repository, currentDay());
      }
      await db.execAsync(`PRAGMA user_version = ${FORMAT_VERSION}`);
    });
  await upgrade().catch(async (error) => {
    if (from === 0 || failureOf(error).cause !== 'damaged') throw error;
    await upgrade(await replaceDamagedTables(db, repository));
  });
}
