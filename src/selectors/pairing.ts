import { Herd } from '@/models/herd';
import type { Issue } from '@/models/issues';
import { checkParent } from '@/models/parentRules';
import type { Completeness } from '@/models/pedigree/completeness';
import type { Inbreeding } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';

/** What mating a dam and a sire would give. */
export interface Pairing {
  dam: Animal;
  sire: Animal;
  inbreeding: Inbreeding;
  completeness: Completeness;
  commonAncestors: { animal: Animal; share: number }[];
}

/** An issue if an edit has since left the two unable to be a dam and a sire. */
export function pairingOf(herd: Herd, damId: string, sireId: string): Pairing | Issue {
  const dam = herd.get(damId);
  const sire = herd.get(sireId);
  if (!dam || !sire) return { code: 'parentGone' };
  const { pedigree } = herd;
  return (
    checkParent('dam', dam, null) ??
    checkParent('sire', sire, null) ?? {
      dam,
      sire,
      inbreeding: pedigree.matings(damId, [sireId])[0],
      completeness: pedigree.completeness(sireId, damId),
      commonAncestors: pedigree
        .commonAncestors(damId, sireId)
        .map(({ id, share }) => ({ animal: herd.get(id)!, share })),
    }
  );
}
