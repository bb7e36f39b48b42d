import { recordOf } from '@/models/recordOf';
import type { SqlDatabase } from '@/platform/sqlDatabase';

import { COLLECTIONS } from './format/collections';
import type { Row } from './format/rows';
import { linkSql } from './format/tableSql';
import { linkFieldsOf, TABLE_NAMES, type Repository, type Table, type TableName } from './repository';

/** Keeps a restore's memory flat. */
const ROWS_AT_ONCE = 5000;

export function sqlNameOf(name: TableName): string {
  return name === 'bookStatus' ? 'book_status' : COLLECTIONS[name].table;
}

export async function selectNumber(db: SqlDatabase, sql: string): Promise<number> {
  const [row] = await db.getAllAsync<Record<string, number>>(sql, []);
  return Object.values(row)[0];
}

function createTable(db: SqlDatabase, name: TableName): Table {
  const table = sqlNameOf(name);
  const links = linkFieldsOf(name).map(linkSql);
  const namesAnimal = links.map((link) => `${link} IN (SELECT value FROM json_each(?))`).join(' OR ');

  // The rows come back as one JSON value, in a fraction of the time of a call for each. The plus keeps SQLite from
  // scanning the whole table just to save a sort.
  async function select(clauses: string, values: string[]): Promise<{ rows: Row[]; place: number }> {
    const [{ packed, place }] = await db.getAllAsync<{ packed: string; place: number }>(
      `SELECT json_group_array(json_object('id', CAST(id AS TEXT), 'json', CAST(json AS TEXT))) AS packed,
        max(place) AS place FROM (SELECT rowid AS place, id, json FROM ${table} ${clauses})`,
      values,
    );
    return { rows: JSON.parse(packed), place };
  }
  const selectWhere = async (condition: string, values: string[]) =>
    (await select(`WHERE ${condition} ORDER BY +rowid`, values)).rows;

  // A list crosses to SQLite as one JSON value: a call for each row would dominate an import.
  async function runOnEach(sql: string, items: readonly unknown[]): Promise<void> {
    for (let start = 0; start < items.length; start += ROWS_AT_ONCE) {
      await db.runAsync(sql, [JSON.stringify(items.slice(start, start + ROWS_AT_ONCE))]);
    }
  }

  return {
    list: (animalIds) =>
      animalIds
        ? selectWhere(namesAnimal, Array(links.length).fill(JSON.stringify(animalIds)))
        : db.getAllAsync<Row>(`SELECT id, json FROM ${table} ORDER BY rowid`, []),
    listAfter: (place, count) => select(`WHERE rowid > ${place} ORDER BY rowid LIMIT ${count}`, []),
    listBetween: (field, first, last) => selectWhere(`${linkSql(field)} BETWEEN ? AND ?`, [first, last]),
    listOwnerless: () => selectWhere(`${links[0]} IS NULL`, []),
    async listValues(field) {
      const sql = `SELECT ${linkSql(field)} AS value FROM ${table} GROUP BY 1 ORDER BY max(rowid) DESC`;
      const rows = await db.getAllAsync<{ value: unknown }>(sql, []);
      return rows.flatMap(({ value }) => (typeof value === 'string' ? value : []));
    },
    get: async (ids) =>
      ids.length > 0 ? selectWhere('id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]) : [],
    count: () => selectNumber(db, `SELECT count(*) FROM ${table}`),
    countAtMost: () => selectNumber(db, `SELECT coalesce(max(rowid), 0) FROM ${table}`),
    save: (rows) =>
      runOnEach(
        `INSERT INTO ${table} SELECT json_extract(value, '$.id'), json_extract(value, '$.json') FROM json_each(?)
         WHERE true ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
        rows,
      ),
    remove: (ids) => runOnEach(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, ids),
    clear: () => db.execAsync(`DELETE FROM ${table}`),
  };
}

export function createSqliteRepository(db: SqlDatabase): Repository {
  let isInTransaction = false;
  return {
    ...recordOf(TABLE_NAMES, (name) => createTable(db, name)),
    // Not withTransactionAsync: on a full disk SQLite has rolled back already, and its ROLLBACK's error hides the cause.
    async transaction(work) {
      if (isInTransaction) return work();
      isInTransaction = true;
      try {
        await db.execAsync('BEGIN');
        await work();
        await db.execAsync('COMMIT');
      } catch (error) {
        await db.execAsync('ROLLBACK').catch(() => {});
        throw error;
      } finally {
        isInTransaction = false;
      }
    },
    close: () => db.closeAsync(),
  };
}
