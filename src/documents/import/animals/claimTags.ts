import { looksLikeExcelDate } from '@/documents/import/cells/dateText';
import { addError, type ImportRow, type Reading } from '@/documents/import/importRow';
import { tagKey } from '@/models/earTag';
import type { ImportIssue } from '@/models/importIssues';

/** The row that stands for an ear tag in the file. */
export interface TagClaim {
  /** The row that is used, or else the first one with the tag. */
  row: ImportRow;
  index: number;
  /** Why a link to this tag may reach the wrong animal. */
  doubt?: ImportIssue;
}

/** Gives each tag to its first valid row, and skips the other rows with it. */
export function claimTags(reading: Reading): Map<string, TagClaim> {
  const claims = new Map<string, TagClaim>();
  const { rows, sheet, header } = reading;
  const skip = (index: number, other: ImportRow) =>
    addError(reading, index, 'ear_tag', { code: 'tagRepeated', otherRow: other.rowNumber });
  // An update needs no sex or breed, but a row with them goes first, so that a second import picks the same row.
  const fitness = (index: number) =>
    rows[index].animal
      ? 1 +
        Number(
          [header.positions.sex, header.positions.breed].every(
            (at) => sheet.rows[index].cells[at!]?.trim() !== '',
          ),
        )
      : 0;

  rows.forEach((row, index) => {
    const { earTag: value } = row;
    if (value === '') return;
    if (!row.stored && looksLikeExcelDate(value)) {
      row.problems.push({ level: 'warning', column: 'ear_tag', value, issue: { code: 'tagLikeDate' } });
    }
    const key = tagKey(value);
    const earlier = claims.get(key);
    if (!earlier) {
      claims.set(key, { row, index });
    } else if (fitness(index) <= fitness(earlier.index)) {
      skip(index, earlier.row);
      earlier.doubt = { code: 'parentTagTwice', parentRow: earlier.row.rowNumber };
    } else {
      if (earlier.row.animal) skip(earlier.index, row);
      claims.set(key, { row, index, doubt: { code: 'parentTagTwice', parentRow: row.rowNumber } });
      const issue: ImportIssue = { code: 'tagAlsoSkipped', skippedRow: earlier.row.rowNumber };
      row.problems.push({ level: 'warning', column: 'ear_tag', value, issue });
    }
  });
  return claims;
}
