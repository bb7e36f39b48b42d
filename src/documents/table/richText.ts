// A cell can hold plain text and then runs in another style. The library reads only the runs: "3" of "A-3".

import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { unzipSync, zipSync } from 'fflate';
import type { Sheet as WorkbookSheet } from 'hucre';

const TEXT_BEFORE_RUN = /(<(?:\w+:)?(?:si|is)>\s*)(<(\w+:|)t\b[^>]*>[^<]*<\/\3t>)(?=\s*<\3r>)/g;

export function hasRichText({ cells }: WorkbookSheet): boolean {
  let isFound = false;
  cells?.forEach(({ richText }) => (isFound ||= richText !== undefined));
  return isFound;
}

/** The workbook with each such text made a run of its own, or undefined if it has none. */
export function withWholeRuns(bytes: Uint8Array): Uint8Array | undefined {
  const parts = unzipSync(bytes);
  let isMended = false;
  for (const name of Object.keys(parts).filter((each) =>
    /(sharedStrings|worksheets\/[^/]+)\.xml$/i.test(each),
  )) {
    const xml = utf8toString(parts[name]);
    const mended = xml.replace(TEXT_BEFORE_RUN, '$1<$3r>$2</$3r>');
    isMended ||= mended !== xml;
    parts[name] = utf8fromString(mended);
  }
  // A zip can't hold a date before 1980, which a phone's clock can show.
  return isMended ? zipSync(parts, { level: 0, mtime: '2000-06-15' }) : undefined;
}
