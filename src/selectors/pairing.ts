import type { ParentRole } from '@/models/enums';
import { Herd } from '@/models/herd';
import type { Issue } from '@/models/issues';
import { checkParent } from '@/models/parentRules';
import type { Animal } from '@/models/types';

/** An issue if an edit has since left the two unable to be a dam and a sire. */
export function pairingOf(herd: Herd, damId: string, sireId: string): Record<ParentRole, Animal> | Issue {
  const dam = herd.get(damId);
  const sire = herd.get(sireId);
  if (!dam || !sire) return { code: 'parentGone' };
  return checkParent('dam', dam, null) ?? checkParent('sire', sire, null) ?? { dam, sire };
}
