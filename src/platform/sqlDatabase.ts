export const DATABASE_NAME = 'herd.db';

/** Without this, expo-sqlite can hand back its connection to a file that Delete all has removed. */
export const OPEN_OPTIONS = { useNewConnection: true };

/**
 * Why a browser left the database unopened and untouched: another tab has it, its files hold data that can't be
 * found as a database, or SQLite's own code did not arrive.
 */
export type OpenRefusal = 'inUse' | 'missing' | 'notLoaded';

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: (string | null)[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: (string | null)[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}
