/** `storage` is a read or write that the system refused without saying why. */
export type FailureCause = 'full' | 'storage' | 'damaged' | 'gone' | 'bookFull' | 'cancelled' | 'unexpected';

export interface Failure {
  kind: 'failed';
  cause: FailureCause;
  /** The error's own words, shown where the cause is not known. */
  detail: string;
}

export const GONE: Failure = { kind: 'failed', cause: 'gone', detail: '' };

export const CANCELLED = 'The breeder cancelled';
export const BOOK_FULL = 'The herd book would be too large';

/** SQLite's and the file systems' messages. Neither expo-sqlite nor expo-file-system passes on a code. */
const SIGNS: [FailureCause, RegExp][] = [
  ['cancelled', new RegExp(CANCELLED)],
  ['bookFull', new RegExp(BOOK_FULL)],
  ['full', /disk is full|SQLITE_FULL|quota|ENOSPC|no space left|enough space|out of space/i],
  ['damaged', /malformed|not a database|no such table|unsupported file format|SQLITE_CORRUPT/i],
  ['storage', /disk I\/O|unable to open database|readonly database|database is locked|EIO|EACCES/],
];

export function failureOf(error: unknown): Failure {
  const detail = String(error);
  return { kind: 'failed', cause: SIGNS.find(([, sign]) => sign.test(detail))?.[0] ?? 'unexpected', detail };
}
