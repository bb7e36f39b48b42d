import { isNoParentMark } from '@/documents/import/cells/words';
import type { Reading } from '@/documents/import/importRow';
import { KEEP_PARENTS, MAX_WORD_QUESTIONS } from '@/documents/import/questions';
import { readShown, shownAt } from '@/documents/table/sheet';
import { checkEarTag, tagKey } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import { tagsIn } from '@/models/formerTags';
import { addTo, groupBy } from '@/models/groups';
import type { Column } from '@/models/importColumns';
import type { ImportIssue } from '@/models/importIssues';
import { memoize } from '@/models/memoize';
import type { Animal } from '@/models/types';

import type { TagClaim } from './claimTags';

/** A parent as the file names it. Rows that spell its tag alike share one. */
export interface NamedParent {
  tag: string;
  column: Column;
  /** Its row, if it has one. */
  claim: TagClaim | undefined;
  stored: Animal | undefined;
  /** Why it is never linked, though it may be some animal's tag. */
  notKin: ImportIssue | undefined;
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

/** A word such as "comprado" would become an ancestor, and make half siblings of its rows. So each is asked about. */
function withoutRemarks({ header, questions }: Reading, parents: NamedParents['dam']): NamedParents['dam'] {
  if (!questions.isChosen(KEEP_PARENTS)) return parents;
  const words = groupBy(
    parents.filter(isMissing).filter(({ tag }) => !/\d/.test(tag) && !checkEarTag(tag)),
    ({ tag }) => tagKey(tag),
  );
  const remarks = [...words]
    .filter(([, uses]) => uses.length > 1)
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MAX_WORD_QUESTIONS)
    .filter(([key, uses]) => {
      const [{ tag: text, column }] = uses;
      const subject = { heading: header.headings[header.positions[column]!], text, rows: uses.length };
      const choices = ['animal', 'remark'];
      return (
        questions.ask({
          id: `${column} ${key}`,
          kind: 'parentWord',
          choices,
          assumed: 'animal',
          ...subject,
        }) === 'remark'
      );
    })
    .map(([key]) => key);
  return parents.map((parent) => (parent && remarks.includes(tagKey(parent.tag)) ? null : parent));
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

  function namedIn(column: Column): (NamedParent | null)[] {
    const position = header.positions[column];
    if (position === undefined) return rows.map(() => null);
    return readShown(sheet, position, (tag): NamedParent | null => {
      if (tag === '') return null;
      const claim = claims.get(tagKey(tag)) ?? (context.herd.withTag(tag) ? undefined : formerClaim(tag));
      const stored = claim ? claim.row.stored : context.herd.knownAs(tag);
      if (!claim && !stored && NONE_UNLESS_A_TAG.test(tag)) return null;
      const isMark = isNoParentMark(tag);
      if (isMark && !stored && !claim?.row.animal) return null;
      return { tag, column, claim, stored, notKin: isMark ? { code: 'parentLikeMark' } : undefined };
    });
  }

  const dam = withoutRecipients(reading, namedIn('dam_tag'));
  if (header.positions.genetic_dam !== undefined) {
    namedIn('genetic_dam').forEach((genetic, index) => genetic && !genetic.notKin && (dam[index] = genetic));
  }
  return { sire: withoutRemarks(reading, namedIn('sire_tag')), dam: withoutRemarks(reading, dam) };
}
