import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function openPicked({ uri }: DocumentPickerAsset): { size: number; bytes(): Promise<Uint8Array> } {
  return new File(uri);
}

/** The URI is the picker's copy in the cache, never the breeder's own file. */
export function discardPicked({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
