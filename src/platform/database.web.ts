import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, OPEN_OPTIONS, type SqlDatabase } from './sqlDatabase';

/** expo-sqlite keeps a pool of files here, each of which is only this header while it holds nothing. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

let isWorkerBroken = false;

export const database = {
  async open(): Promise<SqlDatabase | 'inUse'> {
    if (isWorkerBroken) {
      // After one failed start expo-sqlite's worker stays broken, so a retry needs a new page.
      location.reload();
      return new Promise(() => {});
    }
    try {
      return await openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS);
    } catch (error) {
      isWorkerBroken = true;
      if (/NoModificationAllowed|Access Handle/i.test(String(error))) return 'inUse';
      throw error;
    }
  },

  async destroy(): Promise<void> {
    for (const suffix of ['', '-journal', '-wal']) await deleteDatabaseAsync(DATABASE_NAME + suffix);
  },

  async exists(): Promise<boolean> {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
    for await (const entry of pool.values()) {
      if (entry.kind === 'file' && (await entry.getFile()).size > POOL_HEADER_BYTES) return true;
    }
    return false;
  },
};
