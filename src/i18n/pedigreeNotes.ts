import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { Completeness } from '@/models/pedigree/completeness';

import type { Messages } from './en';

/** Says how much of the pedigree stands behind a coefficient, so that 0.00% is not read as "unrelated". */
export function describeCompleteness(
  { generations, unknownAbove }: Completeness,
  { breeding }: Messages,
): string {
  const unknownParents = PARENT_ROLES.filter((role) => unknownAbove[role] === 'self');
  const gaps =
    unknownParents.length === 2
      ? [breeding.unknownParent.both]
      : PARENT_ROLES.flatMap((role) => {
          const unknown = unknownAbove[role];
          if (unknown === 'self') return breeding.unknownParent[role];
          return unknown > 0 ? breeding.unknownGrandparents[role](unknown) : [];
        });
  return [
    ...(generations > 0 ? [breeding.complete(generations)] : []),
    ...gaps,
    ...(gaps.length > 0 ? [breeding.mayBeHigher] : []),
  ].join(' ');
}

export function describeAncestor(
  { role, isRepeated }: { role: ParentRole; isRepeated: boolean },
  t: Messages,
): string {
  return isRepeated ? `${t.field[role]} · ${t.pedigree.repeated}` : t.field[role];
}
