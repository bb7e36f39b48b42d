import type { RecordCounts } from './types';

/** The largest book, the sold and the dead included: ten years of about 14,000 living. */
export const MAX_ANIMALS = 60_000;
export const MAX_OTHER_RECORDS = 1_200_000;
/** Room for such a book as a backup or as a workbook. */
export const MAX_BOOK_MEGABYTES = 60;
export const MAX_BOOK_BYTES = MAX_BOOK_MEGABYTES * 2 ** 20;

export function otherRecordsIn({ animals, ...others }: RecordCounts): number {
  return Object.values(others).reduce((sum, count) => sum + count, 0);
}

export function isTooLargeABook(counts: RecordCounts): boolean {
  return counts.animals > MAX_ANIMALS || otherRecordsIn(counts) > MAX_OTHER_RECORDS;
}
