import { tagKey } from '@/models/earTag';
import type { Herd } from '@/models/herd';
import type { ImportIssue } from '@/models/importIssues';
import type { Animal } from '@/models/types';

import type { ImportRow, Problem } from '../importRow';

/** Who holds an ear tag that stands in the file. */
export interface TagClaim {
  /** The row that is added under the tag, or else the first one with it. */
  index: number;
  /** That row's animal, the herd's own if it has the tag, or null if every row with it is skipped. */
  animal: Animal | null;
  /** Why a link to this tag may reach the wrong animal. */
  doubt?: ImportIssue;
}

function report(row: ImportRow, level: Problem['level'], issue: ImportIssue): void {
  row.problems.push({ level, column: 'ear_tag', value: row.earTag, issue });
  if (level === 'error') row.animal = null;
}

function contradicts(written: Animal | null, held: Animal): boolean {
  if (!written) return false;
  return (
    written.sex !== held.sex ||
    Boolean(written.birthDate && held.birthDate && written.birthDate !== held.birthDate)
  );
}

/** Gives each tag to the herd's animal or to its first valid row, and skips the other rows with it. */
export function claimTags(rows: readonly ImportRow[], herd: Herd): Map<string, TagClaim> {
  const claims = new Map<string, TagClaim>();
  rows.forEach((row, index) => {
    if (row.earTag === '') return;
    const key = tagKey(row.earTag);
    const earlier = claims.get(key);
    const held = herd.withTag(row.earTag);
    if (held) {
      const differs = contradicts(row.animal, held);
      const doubt = differs ? ({ code: 'parentDiffers', parentRow: row.rowNumber } as const) : earlier?.doubt;
      claims.set(key, { index, animal: held, doubt });
      report(row, 'error', { code: 'tagInHerd' });
    } else if (!earlier) {
      claims.set(key, { index, animal: row.animal });
    } else if (earlier.animal || !row.animal) {
      const firstRow = rows[earlier.index].rowNumber;
      earlier.doubt = { code: 'parentTagTwice', parentRow: firstRow };
      report(row, 'error', { code: 'tagRepeated', firstRow });
    } else {
      claims.set(key, {
        index,
        animal: row.animal,
        doubt: { code: 'parentTagTwice', parentRow: row.rowNumber },
      });
      report(row, 'warning', { code: 'tagAlsoSkipped', skippedRow: rows[earlier.index].rowNumber });
    }
  });
  return claims;
}
