import type { SqlDatabase } from '@/platform/sqlDatabase';

import {
  eachCollection,
  type Collection,
  type CollectionName,
  type Listing,
  type Records,
  type Repository,
} from './repository';
import { parseStored, RECORD_SCHEMAS } from './schemas';

const FORMAT_VERSION = 1;

const TABLES: Record<CollectionName, string> = {
  animals: 'animals',
  conditionEntries: 'condition_entries',
  fiberRecords: 'fiber_records',
};

/** Indexed, so that an animal's records are read when it is opened and not at start-up. */
const OWNER = `CASE WHEN json_valid(json) THEN json_extract(json, '$.animalId') END`;

const SCHEMA = [
  ...Object.values(TABLES).map(
    (table) => `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)`,
  ),
  ...[TABLES.conditionEntries, TABLES.fiberRecords].map(
    (table) => `CREATE INDEX ${table}_owner ON ${table} (${OWNER})`,
  ),
  `PRAGMA user_version = ${FORMAT_VERSION}`,
].join(';');

/** EXTRA keeps an acknowledged write through a power cut; secure_delete zeroes what is removed. */
const CONNECTION_SETTINGS = 'PRAGMA synchronous = EXTRA; PRAGMA secure_delete = ON';

function createCollection<Name extends CollectionName>(
  db: SqlDatabase,
  name: Name,
): Collection<Records[Name]> {
  const table = TABLES[name];

  async function select(where: string, ...values: (string | null)[]): Promise<Listing<Records[Name]>> {
    const sql = `SELECT id, json FROM ${table} ${where} ORDER BY rowid`;
    const listing: Listing<Records[Name]> = { records: [], damagedIds: [] };
    for (const { id, json } of await db.getAllAsync<{ id: string; json: string }>(sql, values)) {
      const record = parseStored(RECORD_SCHEMAS[name], json);
      if (record?.id === id) listing.records.push(record);
      else listing.damagedIds.push(id);
    }
    return listing;
  }

  // A whole list crosses to SQLite as one JSON value: a call for each row would dominate an import.
  async function runOnEach(sql: string, items: readonly unknown[]): Promise<void> {
    if (items.length > 0) await db.runAsync(sql, [JSON.stringify(items)]);
  }

  return {
    list: (animalId) => (animalId === undefined ? select('') : select(`WHERE ${OWNER} IS ?`, animalId)),
    get: async (id) => (await select('WHERE id = ?', id)).records[0],
    count: () => selectNumber(db, `SELECT count(*) FROM ${table}`),
    save: (records) =>
      runOnEach(
        `INSERT INTO ${table} SELECT json_extract(value, '$.id'), value FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
        records,
      ),
    remove: (ids) => runOnEach(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, ids),
    clear: () => db.execAsync(`DELETE FROM ${table}`),
  };
}

async function selectNumber(db: SqlDatabase, sql: string): Promise<number> {
  const [row] = await db.getAllAsync<Record<string, number>>(sql, []);
  return Object.values(row)[0];
}

/** Creates the tables in a new database. Writes nothing to any other, whatever its state. */
export async function openSqliteRepository(db: SqlDatabase): Promise<Repository | 'newer'> {
  const version = await selectNumber(db, 'PRAGMA user_version');
  if (version > FORMAT_VERSION) return 'newer';
  await db.execAsync(CONNECTION_SETTINGS);
  if (version !== FORMAT_VERSION) {
    if (await selectNumber(db, 'SELECT count(*) FROM sqlite_master'))
      throw new Error('The database has no version');
    await db.withTransactionAsync(() => db.execAsync(SCHEMA));
  }
  return {
    ...eachCollection((name) => createCollection(db, name)),
    transaction: (work) => db.withTransactionAsync(work),
    close: () => db.closeAsync(),
  };
}
