// A backup's bytes: a zip with the book as JSON, and that JSON's checksum.
import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { unzipSync, zipSync, type Unzipped } from 'fflate';

import type { BackupRefusal } from '@/models/backupRefusal';

export const MAX_BACKUP_MEGABYTES = 40;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 2 ** 20;
const MAX_UNPACKED_BYTES = 200 * 2 ** 20;

const MAX_UNCOMPRESSED_BYTES = 10 * 2 ** 20;
/** Higher levels take longer and gain next to nothing on ids. */
export const COMPRESSION_LEVEL = 2;

const BOOK = 'alpaca-herd-backup.json';
/** The zip has a checksum too, but fflate does not verify it, and a zip tool renews it after an edit. */
const CHECKSUM = 'crc32.txt';
/** Where a zip holds the name of its first entry. */
const FIRST_NAME_AT = 30;

/** Also true of a backup that was cut short. */
export function startsAsBackup(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(FIRST_NAME_AT, FIRST_NAME_AT + BOOK.length)) === BOOK;
}

/** Compressing takes most of the time, so a file that stays on the phone goes without, unless it is large. */
export function packBackup(contents: object, { staysOnPhone = false } = {}): Uint8Array {
  const book = utf8fromString(JSON.stringify(contents));
  const checksum = utf8fromString(String(crc32(book)));
  const level = staysOnPhone && book.length <= MAX_UNCOMPRESSED_BYTES ? 0 : COMPRESSION_LEVEL;
  // A zip can't hold a date before 1980, which a phone's clock can show.
  const bytes = zipSync({ [BOOK]: book, [CHECKSUM]: checksum }, { level, mtime: '2000-06-15' });
  if (book.length > MAX_UNPACKED_BYTES || bytes.length > MAX_BACKUP_BYTES) {
    throw new Error('The herd book is too large for a backup');
  }
  return bytes;
}

function unzip(bytes: Uint8Array): Unzipped | BackupRefusal {
  let refusal: BackupRefusal | undefined;
  let isListed = false;
  try {
    const entries = unzipSync(bytes, {
      filter({ name, originalSize }) {
        isListed = true;
        if (name !== BOOK && name !== CHECKSUM) return false;
        if (originalSize > MAX_UNPACKED_BYTES) refusal = 'tooLarge';
        return !refusal;
      },
    });
    return refusal ?? entries;
  } catch {
    if (!startsAsBackup(bytes)) return 'foreign';
    // The list of entries stands at a zip's end.
    return isListed ? 'altered' : 'cut';
  }
}

export function unpackBackup(bytes: Uint8Array): { contents: unknown } | BackupRefusal {
  if (bytes.length > MAX_BACKUP_BYTES) return 'tooLarge';
  const entries = bytes.length === 0 ? 'cut' : unzip(bytes);
  if (typeof entries === 'string') return entries;
  const { [BOOK]: book, [CHECKSUM]: checksum } = entries;
  if (!book) return startsAsBackup(bytes) ? 'altered' : 'foreign';
  try {
    return utf8toString(checksum) === String(crc32(book))
      ? { contents: JSON.parse(utf8toString(book)) }
      : 'altered';
  } catch {
    return 'altered';
  }
}
