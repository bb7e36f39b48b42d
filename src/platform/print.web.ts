import { holdUntilErased } from './files.web';

/** expo-print would print the app's own page, so the sheet goes in a hidden frame. */
export function printPage({ html }: { html: string }): Promise<void> {
  document.querySelector('iframe')?.remove();
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  holdUntilErased(() => frame.remove());
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** A browser makes a PDF through its print dialog. */
export const sharePdf = printPage;
