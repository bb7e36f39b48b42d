import { shareAsync } from 'expo-sharing';

import { outboxFile } from './files';
import { FILE_TYPES, type OutgoingFile } from './fileTypes';

export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const file = outboxFile(name);
  file.write(content);
  // Android writes as many bytes as fit, and reports no error.
  if (typeof content !== 'string' && file.size !== content.length) {
    file.delete();
    throw new Error('No space left for the file');
  }
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}
