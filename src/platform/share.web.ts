import { holdUntilErased } from './files.web';
import { FILE_TYPES, type OutgoingFile } from './fileTypes';

export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: FILE_TYPES[type].mimeType }));
  holdUntilErased(() => URL.revokeObjectURL(href));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
