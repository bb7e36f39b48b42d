import { holdUntilErased } from './files.web';

export async function shareCsv({ name, text }: { name: string; text: string }): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  holdUntilErased(() => URL.revokeObjectURL(href));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
