import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const OUTBOX = 'Outbox';
/** expo-document-picker and expo-print choose the other two names. */
const CACHE_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

let eraseCount = 0;

/** For work that ends in a file: tells whether Delete all has run since this call. */
export function watchForErase(): () => boolean {
  const countAtStart = eraseCount;
  return () => eraseCount !== countAtStart;
}

function cacheFolders(): Directory[] {
  return CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)).filter((folder) => folder.exists);
}

/** iOS leaves its own copy of each picked file in tmp/<bundle id>-Inbox. The folder is the system's, so it stays. */
function inboxContents(): (Directory | File)[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  return (temporary.exists ? temporary.list() : []).flatMap((entry) =>
    entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : [],
  );
}

/** A free place for a file that is about to be shared. Fill it synchronously, so that Delete all can't come between. */
export function outboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, OUTBOX);
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  if (file.exists) file.delete();
  return file;
}

/** Every file that the app wrote or copied. */
export const files = {
  async destroy(): Promise<void> {
    eraseCount++;
    // An entry that won't go must not shield the others; `exists` tells whether any is left.
    await Promise.allSettled([...cacheFolders(), ...inboxContents()].map(async (entry) => entry.delete()));
  },
  exists: async (): Promise<boolean> =>
    cacheFolders().some((folder) => folder.list().length > 0) || inboxContents().length > 0,
};
