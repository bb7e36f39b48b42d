import { Directory, File, Paths } from 'expo-file-system';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

const OUTBOX = 'Outbox';
/** expo-document-picker and expo-print choose the other two names. */
const CACHE_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

/** Whatever writes a file takes its turn here, so that none appears just after Delete all has looked. */
export const inFileTurn = pLimit(1);

/** iOS leaves its own copy of each picked file in tmp/<bundle id>-Inbox. */
function systemInboxes(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return temporary.exists ? temporary.list().filter((entry) => entry.name.endsWith('-Inbox')) : [];
}

function existingFolders(): (Directory | File)[] {
  const cached = CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name));
  return [...cached.filter((folder) => folder.exists), ...systemInboxes()];
}

/** A free place for a file that is about to be shared. */
export function outboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, OUTBOX);
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  if (file.exists) file.delete();
  return file;
}

/** Every file that the app wrote or copied. */
export const files = {
  // A folder that won't go must not shield the others; `exists` tells whether any is left.
  destroy: (): Promise<void> =>
    inFileTurn(
      async () => void (await Promise.allSettled(existingFolders().map(async (folder) => folder.delete()))),
    ),
  exists: (): Promise<boolean> => inFileTurn(() => existingFolders().length > 0),
};
