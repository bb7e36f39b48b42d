import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const OUTBOX = 'Outbox';
/** expo-document-picker and expo-print choose the other two names. */
const CACHE_FOLDERS = [OUTBOX, 'DocumentPicker', 'Print'];

/** Android often ends the app behind a share sheet, and Bluetooth may still be sending when it starts again. */
const IN_USE_MS = 10 * 60 * 1000;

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
  /** They may hold animals that have since been deleted. */
  async removeOld(): Promise<void> {
    const entries = [...cacheFolders().flatMap((folder) => folder.list()), ...inboxContents()];
    const isOld = (entry: Directory | File) =>
      Math.abs(Date.now() - (entry.info().modificationTime ?? 0)) > IN_USE_MS;
    await Promise.allSettled(entries.map(async (entry) => isOld(entry) && entry.delete()));
  },
  exists: async (): Promise<boolean> =>
    cacheFolders().some((folder) => folder.list().length > 0) || inboxContents().length > 0,
};
