import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** Android would copy a file of any size before we could refuse it, so there the breeder's own file is read. */
export const IS_COPIED = Platform.OS === 'ios';

export function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}

export function discardPicked({ uri }: DocumentPickerAsset): void {
  if (!IS_COPIED) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
