/** An id that a row's JSON holds. Queries must spell it as the index does, or SQLite will not use that. */
export function linkSql(field: string): string {
  return `CASE WHEN json_valid(json) THEN json_extract(json, '$.${field}') END`;
}

export function createTableSql(table: string): string {
  return `CREATE TABLE ${table} (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)`;
}

export function createIndexSql(table: string, name: string, field: string): string {
  return `CREATE INDEX ${table}_${name} ON ${table} (${linkSql(field)})`;
}
