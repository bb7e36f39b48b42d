import type { ParentRole } from '@/models/enums';
import type { Completeness } from '@/models/pedigree/completeness';

import type { Messages } from './en';

/** Says how much of the pedigree stands behind a coefficient, so that 0.00% is not read as "unrelated". */
export function describeCompleteness(
  { generations, unknownParents }: Completeness,
  { breeding }: Messages,
): string {
  if (generations === 0)
    return breeding.unknownParent[unknownParents.length > 1 ? 'both' : unknownParents[0]];
  return generations === 1
    ? `${breeding.complete(1)}\n${breeding.unknownGrandparents}`
    : breeding.complete(generations);
}

export function describeAncestor(
  { role, isRepeated }: { role: ParentRole; isRepeated: boolean },
  t: Messages,
): string {
  return isRepeated ? `${t.field[role]} · ${t.pedigree.repeated}` : t.field[role];
}
