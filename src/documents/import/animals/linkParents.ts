import { tagKey } from '@/models/earTag';
import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { Herd } from '@/models/herd';
import type { ImportIssue } from '@/models/importIssues';
import { checkParent, PARENT_FIELD } from '@/models/parentRules';
import { createLineage } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';

import type { TagClaim } from './claimTags';
import type { ImportRow } from '../importRow';
import { readCells, type Table } from '../table';
import { isNoParentMark } from '../words';

export const PARENT_COLUMN = { sire: 'sire_tag', dam: 'dam_tag' } as const;
const MAX_NAMED_IN_LOOP = 10;

function dropLink(row: ImportRow, role: ParentRole, value: string, issue: ImportIssue): void {
  row.problems.push({ level: 'warning', column: PARENT_COLUMN[role], value, issue, dropsLink: true });
}

/** Links each row to its parents, in the herd or anywhere in the file. A link that the form would refuse is left out. */
export function linkParents(
  table: Table,
  rows: readonly ImportRow[],
  claims: Map<string, TagClaim>,
  herd: Herd,
): void {
  function lookUp(tag: string) {
    if (tag === '') return null;
    const claim = claims.get(tagKey(tag));
    const parent = claim ? claim.animal : herd.withTag(tag);
    const isMark = isNoParentMark(tag);
    if (isMark && !parent) return null;
    const doubt: ImportIssue | undefined = isMark ? { code: 'parentLikeMark' } : claim?.doubt;
    // The herd's animals have no parent in the file, so only links between rows can close a loop.
    const parentNumber = claim && parent === rows[claim.index].animal ? claim.index + 1 : 0;
    return { tag, claim, parent, doubt, parentNumber };
  }

  const [sires, dams] = PARENT_ROLES.map((role) => {
    const column = PARENT_COLUMN[role];
    const field = PARENT_FIELD[role];
    const parentNumbers = new Int32Array(rows.length + 1);
    readCells(table, table.header.positions[column], lookUp).forEach((named, index) => {
      const row = rows[index];
      if (!named || !row.animal) return;
      const { tag, claim, parent, doubt } = named;
      if (!parent) {
        const issue: ImportIssue = claim
          ? { code: 'parentSkipped', parentRow: rows[claim.index].rowNumber }
          : { code: 'parentMissing' };
        return dropLink(row, role, tag, issue);
      }
      const issue = checkParent(role, parent, row.animal.birthDate);
      if (issue) return dropLink(row, role, tag, issue);
      row[role] = parent;
      row.animal[field] = parent.id;
      parentNumbers[index + 1] = named.parentNumber;
      if (doubt) row.problems.push({ level: 'warning', column, value: tag, issue: doubt });
    });
    return parentNumbers;
  });
  unlinkLoops(rows, sires, dams);
}

/** Nothing shows which link of a loop is the wrong one, so all of them go. */
function unlinkLoops(rows: readonly ImportRow[], sires: Int32Array, dams: Int32Array): void {
  const loops = findLoops(createLineage(sires, dams));
  for (const [member, loop] of loops) {
    const row = rows[member - 1];
    const tags = loop.slice(0, MAX_NAMED_IN_LOOP).map((other) => rows[other - 1].earTag);
    for (const role of PARENT_ROLES) {
      const parent = (role === 'sire' ? sires : dams)[member];
      if (loops.get(parent) !== loop) continue;
      row[role] = null;
      row.animal![PARENT_FIELD[role]] = null;
      row.problems = row.problems.filter(({ column }) => column !== PARENT_COLUMN[role]);
      dropLink(row, role, rows[parent - 1].earTag, { code: 'parentInLoop', tags, size: loop.length });
    }
  }
}
