import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { MAX_BOOK_BYTES, MAX_BOOK_MEGABYTES } from '@/models/bookLimits';
import type { Refusal } from '@/models/importIssues';
import type { Pace } from '@/models/pace';

import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { HeaderScore, Sheet } from './sheet';

export type Encoding = 'utf-8' | 'windows-1252';

const MAX_TEXT_MEGABYTES = 10;
export const TOO_LARGE: Refusal = { code: 'tooLarge', megabytes: MAX_BOOK_MEGABYTES };

const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
/** Both an old .xls and a workbook with a password begin so. */
const OLE_START = [0xd0, 0xcf, 0x11, 0xe0];

/** Strict, with no guessing: a guess would turn a Windows "Ñ" into another letter without a word. */
function decode(bytes: Uint8Array, encoding: Encoding): string | undefined {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

export async function readSheets(
  bytes: Uint8Array,
  encoding: Encoding,
  scoreOf: HeaderScore,
  pace: Pace,
): Promise<Sheet[] | Refusal> {
  const startsWith = (start: number[]) => start.every((byte, at) => bytes[at] === byte);
  if (bytes.length > MAX_BOOK_BYTES) return TOO_LARGE;
  if (startsWith(OLE_START)) return { code: 'lockedWorkbook' };
  if (startsWith(ZIP_START)) return readWorkbook(bytes, scoreOf, pace);
  if (bytes.length > MAX_TEXT_MEGABYTES * 2 ** 20) return { code: 'tooLarge', megabytes: MAX_TEXT_MEGABYTES };
  if (bytes.includes(0)) return { code: 'notText' };
  const text = decode(bytes, encoding);
  const sheet = text === undefined ? ({ code: 'notUtf8' } as const) : readCsv(text, scoreOf);
  return 'code' in sheet ? sheet : [sheet];
}
