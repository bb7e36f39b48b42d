import { getDocumentAsync } from 'expo-document-picker';

import { discardPicked, IS_COPIED, readPicked } from './pickedFile';

export type PickResult =
  { kind: 'picked'; name: string; bytes: Uint8Array } | { kind: 'cancelled' | 'unreadable' | 'tooLarge' };

export async function pickFile(maxBytes: number): Promise<PickResult> {
  try {
    // Android gives CSV several MIME types, so any file can be picked and its content is judged.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      base64: false,
      copyToCacheDirectory: IS_COPIED,
    });
    if (canceled || assets.length === 0) return { kind: 'cancelled' };
    const [asset] = assets;
    try {
      if ((asset.size ?? 0) > maxBytes) return { kind: 'tooLarge' };
      // An Android provider, such as a cloud drive, may not know the size until the file is read.
      const bytes = await readPicked(asset);
      return bytes.length > maxBytes ? { kind: 'tooLarge' } : { kind: 'picked', name: asset.name, bytes };
    } finally {
      discardPicked(asset);
    }
  } catch {
    return { kind: 'unreadable' };
  }
}
