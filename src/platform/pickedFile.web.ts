import type { DocumentPickerAsset } from 'expo-document-picker';

export const IS_COPIED = false;

export async function readPicked({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await file!.arrayBuffer());
}

export function discardPicked({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
