import { inParts } from '@/models/groups';

import { markup, type Html } from './html';
import { printedPage, type Letterhead } from './printedPage';
import { datedFileName } from '../fileName';

export interface WriteInList {
  /** Above each table, given whether it goes on from the one before. */
  titleOf(isContinued: boolean): string;
  headings: readonly string[];
  rows: readonly Html[];
  rowsPerTable: number;
  /** The class that sets its columns' widths. */
  layout: 'pairs' | 'animals';
}

/** WebKit does not repeat a table's head, so no table may run on to the next page. */
export function writeInTables({ titleOf, headings, rows, rowsPerTable, layout }: WriteInList): Html[] {
  return inParts(rows, rowsPerTable).map(
    (part, index) => markup`<div class="pen ${layout}">
      <h2>${titleOf(index > 0)}</h2>
      <table class="data">
        <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
        <tbody>${part}</tbody>
      </table>
    </div>`,
  );
}

/** Such tables as an A4 document, with a dated file name. */
export function writeInPage(
  letterhead: Letterhead,
  kind: string,
  content: { title: string; subject: string; tables: readonly Html[] },
): { name: string; html: string } {
  const name = datedFileName(kind, letterhead.settings.farmName, letterhead.today, 'pdf');
  const page = { ...content, fileName: name.replace(/\.pdf$/, ''), body: markup`${content.tables}` };
  return { name, html: printedPage(letterhead, page) };
}
