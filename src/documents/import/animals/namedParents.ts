import { isNoParentMark } from '@/documents/import/cells/words';
import type { Reading } from '@/documents/import/importRow';
import { readShown, shownAt } from '@/documents/table/sheet';
import { tagKey } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import { tagsIn } from '@/models/formerTags';
import { addTo } from '@/models/groups';
import type { Column } from '@/models/importColumns';
import type { ImportIssue } from '@/models/importIssues';
import { memoize } from '@/models/memoize';
import type { Animal } from '@/models/types';

import type { TagClaim } from './claimTags';
import { hasChangedSince } from './holds';
import { isAsExported } from '../exportedCells';

/** A parent as the file names it. Rows that spell its tag alike share one. */
export interface NamedParent {
  tag: string;
  column: Column;
  /** Its row, if it has one. */
  claim: TagClaim | undefined;
  stored: Animal | undefined;
  /** Why it is not linked, though it may be some animal's. */
  notKin: ImportIssue | undefined;
  /** The paper ancestor that the import adds for it. */
  standIn?: Animal;
}

/** For each role, the parent that each row names. */
export type NamedParents = Record<ParentRole, (NamedParent | null)[]>;

/** These can be real tags, but where no animal has one they only fill the cell. */
const NONE_UNLESS_A_TAG = /^(n\.?d|s\.?[admp]|x+|0+|no|s[ií]|yes|unk|desc|varios|ningun[oa])\.?$/i;

export const isMissing = (named: NamedParent | null): named is NamedParent =>
  named !== null && !named.claim && !named.stored && !named.notKin;

function withoutRecipients({ sheet, header }: Reading, dams: NamedParents['dam']): NamedParents['dam'] {
  if (header.recipient === undefined) return dams;
  const recipients = shownAt(sheet, header.recipient);
  return dams.map((dam, index) =>
    dam && tagKey(dam.tag) === tagKey(recipients[index])
      ? { ...dam, notKin: { code: 'parentIsRecipient' } }
      : dam,
  );
}

export function readNamedParents(reading: Reading, claims: Map<string, TagClaim>): NamedParents {
  const { sheet, header, rows, context } = reading;

  const byFormerTag = memoize<void, Map<string, TagClaim[]>>(() => {
    const wearers = new Map<string, TagClaim[]>();
    if (header.positions.former_tags !== undefined)
      for (const claim of claims.values())
        for (const tag of tagsIn(claim.row.animal?.formerTags ?? null)) addTo(wearers, tagKey(tag), claim);
    return wearers;
  });
  function formerClaim(tag: string): TagClaim | undefined {
    const wearers = byFormerTag().get(tagKey(tag));
    return wearers?.length === 1 ? wearers[0] : undefined;
  }

  function lookUp(tag: string, column: Column): NamedParent {
    const claim = claims.get(tagKey(tag)) ?? (context.herd.withTag(tag) ? undefined : formerClaim(tag));
    return {
      tag,
      column,
      claim,
      stored: claim ? claim.row.stored : context.herd.knownAs(tag),
      notKin: undefined,
    };
  }

  function namedIn(column: Column, field?: 'sireId' | 'damId'): (NamedParent | null)[] {
    const position = header.positions[column];
    if (position === undefined) return rows.map(() => null);
    const parents = readShown(sheet, position, (tag): NamedParent | null => {
      if (tag === '') return null;
      const named = lookUp(tag, column);
      const { claim, stored } = named;
      if (!claim && !stored && NONE_UNLESS_A_TAG.test(tag)) return null;
      // An earlier file can have made an ancestor of a remark.
      if (!claim && stored?.isAncestorOnly && !/\d/.test(tag)) return { ...named, stored: undefined };
      if (!isNoParentMark(tag)) return named;
      return (stored ?? claim?.row.animal) ? { ...named, notKin: { code: 'parentLikeMark' } } : null;
    });
    if (!field || header.positions.as_exported === undefined) return parents;
    // The export writes only tags, and a parent's may have changed since without any change to its offspring.
    return shownAt(sheet, position).map((tag, index) => {
      if (tag === '' || !isAsExported(rows[index].exported, field, tag)) return parents[index];
      return rows[index].stored && !hasChangedSince(reading, index) ? null : lookUp(tag, column);
    });
  }

  const dam = withoutRecipients(reading, namedIn('dam_tag', 'damId'));
  if (header.positions.genetic_dam !== undefined) {
    namedIn('genetic_dam').forEach((genetic, index) => genetic && !genetic.notKin && (dam[index] = genetic));
  }
  return { sire: namedIn('sire_tag', 'sireId'), dam };
}
