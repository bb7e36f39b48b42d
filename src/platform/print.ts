import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { inFileTurn, outboxFile } from './files';

/** In points. The margins are for iOS, which ignores the sheet's own `@page` rule. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const uri = await inFileTurn(async () => {
    const rendered = await printToFileAsync({ html, ...A4 });
    const named = outboxFile(name);
    await new File(rendered.uri).move(named);
    return named.uri;
  });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}

export async function printPage({ html }: { html: string }): Promise<void> {
  try {
    await printAsync({ html, ...A4 });
  } catch (error) {
    // iOS reports a dismissed print dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
