import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { FILE_TYPES, type OutgoingFile } from './fileTypes';

/** On iOS the share sheet has "Save to Files", and a browser downloads. */
export const canSaveToFolder = (): boolean => Platform.OS === 'android';

/** Writes a new file in a folder that the breeder picks, and reads it back. */
export async function saveToFolder({
  name,
  type,
  content,
}: OutgoingFile & { content: Uint8Array }): Promise<'saved' | 'cancelled'> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return 'cancelled';
  // Always a new file, since writing over one may leave its old tail. Android numbers a name that is taken.
  const file = folder.createFile(name, FILE_TYPES[type].mimeType);
  try {
    file.write(content);
    const stored = await file.bytes();
    if (stored.length !== content.length || stored.some((byte, at) => byte !== content[at])) {
      throw new Error('EIO: the file did not read back as written');
    }
    return 'saved';
  } catch (error) {
    file.delete();
    throw error;
  }
}
