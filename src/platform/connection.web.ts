// expo-sqlite cleans up after a failed statement in a way that throws again and hides the cause.
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqlDatabase } from './sqlDatabase';

/** A private window reports a spent quota as a short write, which is the only I/O error that the pool returns. */
function rethrowWithCause(error: unknown): never {
  if (!String(error).includes('disk I/O error')) throw error;
  throw new Error('database or disk is full', { cause: error });
}

/** The same database, with errors that say what went wrong. */
export function toConnection(db: SQLiteDatabase): SqlDatabase {
  const execAsync = (sql: string) => db.execAsync(sql).catch(rethrowWithCause);

  async function withStatement<Result>(
    sql: string,
    run: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = await db.prepareAsync(sql);
    return run(statement)
      .catch(rethrowWithCause)
      .finally(() => statement.finalizeAsync().catch(() => {}));
  }

  return {
    execAsync,
    runAsync: (sql, values) => withStatement(sql, (statement) => statement.executeAsync(values)),
    getAllAsync: <Row>(sql: string, values: (string | null)[]) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>(values)).getAllAsync()),

    closeAsync: () => db.closeAsync(),
  };
}
