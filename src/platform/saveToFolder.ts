import { Directory, type File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { FILE_TYPES, type OutgoingFile } from './fileTypes';

/** On iOS the share sheet has "Save to Files", and a browser downloads. */
export const canSaveToFolder = (): boolean => Platform.OS === 'android';

async function writeAndReadBack(file: File, content: Uint8Array): Promise<void> {
  file.write(content);
  const stored = await file.bytes();
  if (stored.length !== content.length || stored.some((byte, at) => byte !== content[at]))
    throw new Error('EIO: the file did not read back as written');
}

/** Writes a new file in a folder that the breeder picks, and gives its name. Null if she picks none. */
export async function saveToFolder({
  name,
  type,
  content,
}: OutgoingFile & { content: Uint8Array }): Promise<string | null> {
  // Not Directory.pickDirectoryAsync, which fails once Android has recreated the activity, as a new font size does.
  const picked = await StorageAccessFramework.requestDirectoryPermissionsAsync();
  if (!picked.granted) return null;
  // Always a new file, since writing over one may leave its old tail.
  const file = new Directory(picked.directoryUri).createFile(name, FILE_TYPES[type].mimeType);
  try {
    await writeAndReadBack(file, content);
  } catch (error) {
    // Its own failure must not hide why the write failed.
    await (async () => file.delete())().catch(() => {});
    throw error;
  }
  // Android numbers a name that is taken. Where a folder's addresses are mere ids, it does not tell.
  return file.name.startsWith(name.replace(/\.\w+$/, '')) ? file.name : name;
}
