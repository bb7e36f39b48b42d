import { File, Paths } from 'expo-file-system';

// An empty file needs next to no space, and does not depend on a database that may be damaged.
const marker = () => new File(Paths.document, 'delete-all-pending');

export const eraseMarker = {
  async create(): Promise<void> {
    if (!marker().exists) marker().create();
    // iOS does not report a file that it failed to create.
    if (!marker().exists) throw new Error('The Delete all marker was not created');
  },
  async destroy(): Promise<void> {
    if (marker().exists) marker().delete();
  },
  exists: async (): Promise<boolean> => marker().exists,
};
