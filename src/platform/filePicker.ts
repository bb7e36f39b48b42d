import { getDocumentAsync } from 'expo-document-picker';

import { discardPicked, openPicked } from './pickedFile';

export type PickResult =
  { kind: 'picked'; name: string; bytes: Uint8Array } | { kind: 'cancelled' | 'unreadable' | 'tooLarge' };

export async function pickFile(maxBytes: number): Promise<PickResult> {
  try {
    // Android gives CSV several MIME types, so any file can be picked and its content is judged.
    const { canceled, assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (canceled || assets.length === 0) return { kind: 'cancelled' };
    const [asset] = assets;
    try {
      const file = openPicked(asset);
      return file.size > maxBytes
        ? { kind: 'tooLarge' }
        : { kind: 'picked', name: asset.name, bytes: await file.bytes() };
    } finally {
      discardPicked(asset);
    }
  } catch {
    return { kind: 'unreadable' };
  }
}
