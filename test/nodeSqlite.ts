import Database from 'better-sqlite3';

/** Real SQLite behind the calls that the app makes to expo-sqlite. `before` sees each call and can fail it. */
export function openNodeSqlite(path, before = () => {}) {
  const raw = new Database(path);
  const call = (work) => async (sql, values) => {
    await before(sql.trim().split(/\s+/).slice(0, 3).join(' '));
    return work(sql, values);
  };
  const execAsync = call((sql) => void raw.exec(sql));
  const close = call(() => void raw.close());
  return {
    raw,
    execAsync,
    runAsync: call((sql, values) => raw.prepare(sql).run(values)),
    getAllAsync: call((sql, values) => raw.prepare(sql).all(values)),
    closeAsync: () => close('CLOSE'),
  };
}
