import type { DocumentPickerAsset } from 'expo-document-picker';

export function openPicked({ file }: DocumentPickerAsset): { size: number; bytes(): Promise<Uint8Array> } {
  return { size: file!.size, bytes: async () => new Uint8Array(await file!.arrayBuffer()) };
}

export function discardPicked({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
