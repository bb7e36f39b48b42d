import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintResult } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { outboxFile, watchForErase } from './files';
import { withTimeLimit } from './timeLimit';

const PAGE = {
  // A4, in points.
  width: 595,
  height: 842,
  // iOS ignores the sheet's own `@page` rule.
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android would scale the sheet's text by the phone's font size.
  textZoom: 100,
};

/** expo-print never answers if its web view dies, and can't be cancelled. */
const RENDER_LIMIT_MS = 30_000;

function discard({ uri }: FilePrintResult): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const wasErased = watchForErase();
  const rendering = printToFileAsync({ html, ...PAGE });
  const rendered = await withTimeLimit(rendering, RENDER_LIMIT_MS);
  if (rendered === 'timedOut' || wasErased()) {
    rendering.then(discard).catch(() => {});
    if (wasErased()) return;
    throw new Error('The PDF was not rendered in time');
  }
  const named = outboxFile(name);
  new File(rendered.uri).moveSync(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}

export async function printPage({ html }: { html: string }): Promise<void> {
  try {
    // Running out of time is no error here, since iOS answers only when its dialog closes.
    await withTimeLimit(printAsync({ html, ...PAGE }), RENDER_LIMIT_MS);
  } catch (error) {
    // iOS reports a dismissed print dialog as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
