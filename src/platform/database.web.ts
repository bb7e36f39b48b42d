import { openDatabaseAsync } from 'expo-sqlite';

import { toConnection } from './connection.web';
import { filePool } from './filePool.web';
import { DATABASE_NAME, OPEN_OPTIONS, type OpenRefusal, type SqlDatabase } from './sqlDatabase';
import { startWorker, stopWorker } from './sqliteWorker.web';

const RELEASE_WAITS_MS = [50, 150, 600, 1500];

/** Another worker holds the files, or wrote to one while it was being read. */
function isHeldElsewhere(error: unknown): boolean {
  return /NoModificationAllowed|Access Handle|NotReadableError/i.test(String(error));
}

/** Stops our worker, and allows time for its files, or those of a tab that is closing, to come free. */
export async function withFilesReleased<Result>(work: () => Promise<Result>): Promise<Result> {
  stopWorker();
  for (const wait of RELEASE_WAITS_MS) {
    try {
      return await work();
    } catch (error) {
      if (!isHeldElsewhere(error)) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, wait));
  }
  return work();
}

async function openPool(): Promise<SqlDatabase | OpenRefusal> {
  if (await filePool.hasStrandedData()) return 'missing';
  await filePool.fill();
  return startWorker(() => openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS).then(toConnection));
}

export const database = {
  /** Ends any earlier connection. */
  async open(): Promise<SqlDatabase | OpenRefusal> {
    try {
      return await withFilesReleased(openPool);
    } catch (error) {
      if (isHeldElsewhere(error)) return 'inUse';
      throw error;
    }
  },

  destroy: (): Promise<void> => withFilesReleased(filePool.remove),
  exists: filePool.hasData,
};
