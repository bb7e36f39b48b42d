import { Directory, File } from 'expo-file-system';

import { database, privateFolder } from './database';
import { DATABASE_NAME } from './sqlDatabase';

const folder = () => new Directory(privateFolder(), 'set-aside');
const current = () => new File(privateFolder(), DATABASE_NAME);
const aside = () => new File(folder(), DATABASE_NAME);

// Only the database moves, in one step. Its journal was played back when it was last opened.
export const setAside = {
  async take(): Promise<void> {
    folder().create({ idempotent: true });
    if (current().exists) current().moveSync(aside(), { overwrite: true });
    await database.destroy();
  },
  async putBack(): Promise<void> {
    await database.destroy();
    aside().moveSync(current());
  },
  async destroy(): Promise<void> {
    if (folder().exists) folder().delete();
  },
  exists: async (): Promise<boolean> => aside().exists,
};
