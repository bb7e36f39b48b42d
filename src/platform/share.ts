import { shareAsync } from 'expo-sharing';

import { inFileTurn, outboxFile } from './files';

export async function shareCsv({ name, text }: { name: string; text: string }): Promise<void> {
  const uri = await inFileTurn(() => {
    const file = outboxFile(name);
    file.create();
    file.write(text);
    return file.uri;
  });
  await shareAsync(uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
    dialogTitle: name,
  });
}
