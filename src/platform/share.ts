import { shareAsync } from 'expo-sharing';

import { outboxFile } from './files';
import { FILE_TYPES, type OutgoingFile } from './fileTypes';

export async function shareFile({ name, type, content }: OutgoingFile): Promise<void> {
  const file = outboxFile(name);
  file.write(content);
  await shareAsync(file.uri, { ...FILE_TYPES[type], dialogTitle: name });
}
