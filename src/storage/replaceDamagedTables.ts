import type { SqlDatabase } from '@/platform/sqlDatabase';

import { linkFieldsOf, TABLE_NAMES, type Repository } from './repository';
import { salvage } from './salvage';
import { sqlNameOf } from './sqliteRepository';

/**
 * A table with a damaged page can't be upgraded, or even dropped. So it is renamed, and what can be read goes into a
 * new one. SQLite writes no more in a transaction that has met damage, so this reads now and returns the writing.
 */
export async function replaceDamagedTables(
  db: SqlDatabase,
  repository: Repository,
): Promise<() => Promise<void>> {
  const animalIds = (await repository.animals.list()).map(({ id }) => id);
  const steps: (() => Promise<void>)[] = [];
  for (const name of TABLE_NAMES.filter((each) => each !== 'animals')) {
    const table = sqlNameOf(name);
    const [owner] = linkFieldsOf(name);
    const parts = await db.getAllAsync<{ name: string; sql: string }>(
      'SELECT name, sql FROM sqlite_master WHERE tbl_name = ? AND sql IS NOT NULL ORDER BY type DESC',
      [table],
    );
    const unreadable = new Set<string>();
    if (parts.length === 0 || (await repository[name].list().then(Boolean, () => false))) continue;
    const rows = owner ? await salvage(repository[name].list, animalIds, unreadable) : [];
    const sql = [
      ...parts.slice(1).map((index) => `DROP INDEX ${index.name}`),
      `ALTER TABLE ${table} RENAME TO damaged_${table}_${Date.now()}`,
      ...parts.map((part) => part.sql),
    ];
    // These count as damaged records, so that the loss is not passed over in silence.
    const marks = [...unreadable].map((id) => ({
      id: `unreadable ${id}`,
      json: JSON.stringify({ [owner]: id }),
    }));
    steps.push(
      () => db.execAsync(sql.join(';')),
      () => repository[name].save([...rows, ...marks]),
    );
  }
  return async () => {
    for (const step of steps) await step();
  };
}
