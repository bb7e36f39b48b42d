import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, OPEN_OPTIONS, type OpenRefusal, type SqlDatabase } from './sqlDatabase';

/** On iOS this folder is kept out of cloud backups, so every copy of the herd lives inside it. */
export const privateFolder = (): Directory => new Directory(Paths.document, 'SQLite');

const contents = () =>
  privateFolder().exists
    ? privateFolder()
        .list()
        .filter((entry) => entry instanceof File)
    : [];

export const database = {
  open: (): Promise<SqlDatabase | OpenRefusal> =>
    openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS, privateFolder().uri),

  // deleteDatabaseAsync leaves the journal. The folder stays, because it carries iOS's no-backup flag.
  async destroy(): Promise<void> {
    for (const entry of contents()) entry.delete();
  },

  exists: async (): Promise<boolean> => contents().length > 0,
};
