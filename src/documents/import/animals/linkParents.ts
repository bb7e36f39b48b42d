import type { ImportRow, Problem, Reading } from '@/documents/import/importRow';
import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { ImportIssue } from '@/models/importIssues';
import { checkParent, PARENT_FIELD } from '@/models/parentRules';
import { lineageOf } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';
import type { Animal } from '@/models/types';

import type { NamedParent, NamedParents } from './namedParents';

const MAX_NAMED_IN_LOOP = 10;

const isLinkProblem = ({ issue, level }: Problem) => level === 'warning' && issue.code.startsWith('parent');

/** The row's own copy, so that the herd's record is never written to. */
function setLink(row: ImportRow, role: ParentRole, id: string | null): void {
  const field = PARENT_FIELD[role];
  if (row.animal![field] === id) return;
  if (row.animal === row.stored) row.animal = { ...row.stored! };
  row.animal![field] = id;
}

function dropLink(row: ImportRow, role: ParentRole, { column, tag }: NamedParent, issue: ImportIssue): void {
  row.problems.push({
    level: 'warning',
    column,
    value: tag,
    issue,
    dropsLink: issue.code !== 'parentLikeMark',
  });
  setLink(row, role, row.stored?.[PARENT_FIELD[role]] ?? null);
}

/** Nothing shows which link of a loop is the wrong one, so all that the file brings go. The herd's own stay. */
function unlinkLoops({ rows, context }: Reading, parents: NamedParents): void {
  const isRelinked = ({ animal, stored }: ImportRow) =>
    animal !== null && (animal.sireId !== stored?.sireId || animal.damId !== stored.damId);
  const changed = rows.filter(isRelinked);
  const animals = changed.map((row) => row.animal!);
  // A loop can pass through the herd only where one of its animals gets another parent.
  if (changed.some((row) => row.stored)) {
    const replaced = new Set(changed.map((row) => row.stored));
    for (const animal of context.herd.animals) if (!replaced.has(animal)) animals.push(animal);
  }

  // A dropped link gives way to the stored one, which can close another loop.
  for (let isDropping = true; isDropping;) {
    isDropping = false;
    const lineage = lineageOf(animals);
    const loops = findLoops(lineage);
    const indexes = loops.size > 0 ? new Map(rows.map((row, index) => [row, index])) : undefined;
    for (const [member, loop] of loops) {
      const row = changed[member - 1];
      const tags = loop.slice(0, MAX_NAMED_IN_LOOP).map((other) => animals[other - 1].earTag);
      for (const role of row ? PARENT_ROLES : []) {
        const isStored = row.animal![PARENT_FIELD[role]] === row.stored?.[PARENT_FIELD[role]];
        if (isStored || loops.get((role === 'sire' ? lineage.sires : lineage.dams)[member]) !== loop)
          continue;
        const named = parents[role][indexes!.get(row)!]!;
        row.problems = row.problems.filter(({ column }) => column !== named.column);
        dropLink(row, role, named, { code: 'parentInLoop', tags, size: loop.length });
        isDropping = true;
      }
    }
  }
}

/** Links each row to its parents, in the herd or anywhere in the file. A link that the form would refuse is left out. */
export function linkParents(reading: Reading, parents: NamedParents): void {
  const { rows } = reading;

  function resolve({ claim, stored, standIn, notKin }: NamedParent): Animal | ImportIssue {
    if (notKin) return notKin;
    if (claim) return claim.row.animal ?? stored ?? { code: 'parentSkipped', parentRow: claim.row.rowNumber };
    return stored ?? standIn!;
  }

  for (const row of rows)
    if (row.problems.length > 0) row.problems = row.problems.filter((problem) => !isLinkProblem(problem));
  // Links that each lead from a new animal to the herd or to an earlier row can't close a loop.
  let canLoop = false;
  for (const role of PARENT_ROLES) {
    parents[role].forEach((named, index) => {
      const row = rows[index];
      if (!named || !row.animal) return;
      const parent = resolve(named);
      const issue = 'code' in parent ? parent : checkParent(role, parent, row.animal.birthDate);
      if (issue) return dropLink(row, role, named, issue);
      setLink(row, role, (parent as Animal).id);
      canLoop ||= row.stored !== undefined || (named.claim !== undefined && named.claim.index >= index);
      const doubt = named.claim?.doubt;
      if (doubt)
        row.problems.push({ level: 'warning', column: named.column, value: named.tag, issue: doubt });
    });
  }
  if (canLoop) unlinkLoops(reading, parents);
}
