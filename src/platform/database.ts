import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, OPEN_OPTIONS, type OpenRefusal, type SqlDatabase } from './sqlDatabase';

const folder = () => new Directory(Paths.document, 'SQLite');
const contents = () => (folder().exists ? folder().list() : []);

export const database = {
  open: (): Promise<SqlDatabase | OpenRefusal> =>
    openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS, folder().uri),

  // deleteDatabaseAsync leaves the journal. The folder stays, because it carries iOS's no-backup flag.
  async destroy(): Promise<void> {
    for (const entry of contents()) entry.delete();
  },

  exists: async (): Promise<boolean> => contents().length > 0,
};
