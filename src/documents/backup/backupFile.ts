// A backup's bytes: a zip with a head in JSON, that head's checksum, and the records in pages.
import { utf8toString } from '@exodus/bytes/utf8.js';

import type { BackupRefusal } from '@/models/backupRefusal';
import { MAX_BOOK_BYTES } from '@/models/bookLimits';
import type { Steps } from '@/models/steps';

import { idsAsBytes, idsFromBytes, type Columns } from './columns';
import { isTooRepetitive, unpack, zipEntries, type ZipEntry } from '../zip/readZip';
import { ZipWriter } from '../zip/writeZip';

/** A backup of format 2 has all its records in the head. */
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
const MAX_PACKING = 500;

const HEAD = 'alpaca-herd-backup.json';
/** The zip has checksums too, but a zip tool renews them after an edit. */
const CHECKSUM = 'crc32.txt';
const PAGE_LIST = 'pages.json';
/** Where a zip holds the name of its first entry. */
const FIRST_NAME_AT = 30;

export interface BackupPage {
  collection: string;
  ids: readonly string[];
  columns: Columns;
}

/** What the list at the end says of a page. */
export interface PageListing {
  collection: string;
  count: number;
  /** Of its columns and, if they stand apart, of its ids. */
  checksums: number[];
}

const entriesOf = (page: number) => [`${page}.json`, `${page}.ids`];

/** Also true of a backup that was cut short. */
export function startsAsBackup(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(FIRST_NAME_AT, FIRST_NAME_AT + HEAD.length)) === HEAD;
}

/** Each page is made only when its turn comes. */
export function* packBackup(
  head: object,
  pages: readonly (() => BackupPage)[],
  { isPacked = true } = {},
): Steps<Uint8Array> {
  const zip = new ZipWriter();
  const checksum = zip.add(HEAD).end(JSON.stringify({ ...head, pageCount: pages.length }));
  zip.add(CHECKSUM, { isPacked: false }).end(String(checksum));
  const listings: PageListing[] = [];
  for (const [index, makePage] of pages.entries()) {
    yield index / pages.length;
    const { collection, ids, columns } = makePage();
    const [columnsName, idsName] = entriesOf(index);
    const idBytes = idsAsBytes(ids);
    const checksums = [
      zip.add(columnsName, { isPacked }).end(JSON.stringify(idBytes ? columns : { id: ids, ...columns })),
    ];
    if (idBytes) checksums.push(zip.add(idsName, { isPacked: false }).end(idBytes));
    listings.push({ collection, count: ids.length, checksums });
  }
  zip.add(PAGE_LIST).end(JSON.stringify(listings));
  return zip.end();
}

export interface OpenBackup {
  head: unknown;
  pageList: unknown;
  readPage(index: number, listing: PageListing): Steps<Columns | 'altered'>;
}

/** The bytes that were written, or undefined. */
function* unaltered(entry: ZipEntry | undefined, checksum = entry?.crc): Steps<Uint8Array | undefined> {
  try {
    return entry && entry.crc === checksum ? yield* unpack(entry) : undefined;
  } catch {
    return undefined;
  }
}

function parsed(bytes: Uint8Array | undefined): unknown {
  try {
    return bytes && JSON.parse(utf8toString(bytes));
  } catch {
    return undefined;
  }
}

export function* openBackup(bytes: Uint8Array): Steps<OpenBackup | BackupRefusal> {
  if (bytes.length > MAX_BOOK_BYTES) return 'tooLarge';
  const entries = zipEntries(bytes);
  if (!entries?.has(HEAD)) {
    if (bytes.length > 0 && !startsAsBackup(bytes)) return 'foreign';
    return entries ? 'altered' : 'cut';
  }
  const total = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
  if (total > MAX_UNPACKED_BYTES || isTooRepetitive(entries.get(HEAD)!, MAX_PACKING)) return 'tooManyRecords';

  const checksum = Number(parsed(yield* unaltered(entries.get(CHECKSUM))));
  const head = parsed(yield* unaltered(entries.get(HEAD), checksum));
  if (head === undefined) return 'altered';
  return {
    head,
    pageList: parsed(yield* unaltered(entries.get(PAGE_LIST))) ?? [],
    *readPage(index, { checksums }) {
      const [columnsEntry, idsEntry] = entriesOf(index).map((name) => entries.get(name));
      const columns = parsed(yield* unaltered(columnsEntry, checksums[0])) as Columns | undefined;
      if (checksums.length === 1) return columns ?? 'altered';
      const ids = yield* unaltered(idsEntry, checksums[1]);
      return columns && ids ? { id: idsFromBytes(ids), ...columns } : 'altered';
    },
  };
}
