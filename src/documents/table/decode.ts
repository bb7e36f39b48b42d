import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { startsAsBackup } from '@/documents/backup/backupFile';
import type { Refusal } from '@/models/importIssues';

export type Encoding = 'utf-8' | 'windows-1252';

const MAX_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const TOO_LARGE: Refusal = { code: 'tooLarge', megabytes: MAX_MEGABYTES };

/** How .xlsx and .ods (zip) and the older .xls begin. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** Strict, with no guessing: a guess would turn a Windows "Ñ" into another letter without a word. */
export function decodeFile(bytes: Uint8Array, encoding: Encoding): string | Refusal {
  if (startsAsBackup(bytes)) return { code: 'backup' };
  if (bytes.length > MAX_FILE_BYTES) return TOO_LARGE;
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, at) => bytes[at] === byte))) {
    return { code: 'workbook' };
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return { code: 'notUtf8' };
  }
}
