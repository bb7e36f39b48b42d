import { Directory, File } from 'expo-file-system';

import { privateFolder } from './database';

const folder = () => new Directory(privateFolder(), 'safety-copies');
const contents = () => (folder().exists ? folder().list() : []);

async function removeAllBut(name?: string): Promise<void> {
  for (const entry of contents()) if (entry.name !== name) entry.delete();
}

export const safetyCopies = {
  async write(name: string, bytes: Uint8Array): Promise<void> {
    folder().create({ idempotent: true });
    new File(folder(), name).write(bytes);
  },
  read: (name: string): Promise<Uint8Array> => new File(folder(), name).bytes(),
  removeAllBut,
  destroy: (): Promise<void> => removeAllBut(),
  exists: async (): Promise<boolean> => contents().length > 0,
};
