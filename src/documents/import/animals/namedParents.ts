import { isNoParentMark } from '@/documents/import/cells/words';
import type { Reading } from '@/documents/import/importRow';
import { readShown } from '@/documents/table/sheet';
import { tagKey } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import type { Column } from '@/models/importColumns';
import type { Animal } from '@/models/types';

import type { TagClaim } from './claimTags';

/** A parent as the file names it. Rows that spell its tag alike share one. */
export interface NamedParent {
  tag: string;
  column: Column;
  /** Its row, if it has one. */
  claim: TagClaim | undefined;
  stored: Animal | undefined;
  /** A mark for "none" that is also some animal's tag. */
  isMark: boolean;
}

/** For each role, the parent that each row names. */
export type NamedParents = Record<ParentRole, (NamedParent | null)[]>;

/** These can be real tags, but where no animal has one they only fill the cell. */
const NONE_UNLESS_A_TAG = /^(n\.?d|s\.?[adn]|x+|0+|no|s[ií]|yes|ningun[oa])\.?$/i;

export function readNamedParents(
  { sheet, header, rows, context }: Reading,
  claims: Map<string, TagClaim>,
): NamedParents {
  function namedIn(column: Column): (NamedParent | null)[] {
    const position = header.positions[column];
    if (position === undefined) return rows.map(() => null);
    return readShown(sheet, position, (tag): NamedParent | null => {
      if (tag === '') return null;
      const claim = claims.get(tagKey(tag));
      const stored = claim ? claim.row.stored : context.herd.withTag(tag);
      if (!claim && !stored && NONE_UNLESS_A_TAG.test(tag)) return null;
      const isMark = isNoParentMark(tag);
      return isMark && !stored && !claim?.row.animal ? null : { tag, column, claim, stored, isMark };
    });
  }

  const dam = namedIn('dam_tag');
  if (header.positions.genetic_dam !== undefined) {
    namedIn('genetic_dam').forEach((genetic, index) => genetic && !genetic.isMark && (dam[index] = genetic));
  }
  return { sire: namedIn('sire_tag'), dam };
}
