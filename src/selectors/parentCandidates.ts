import type { ParentRole } from '@/models/enums';
import { isHerdsire, unfitnessOf } from '@/models/fitness';
import { Herd, type HerdEntry } from '@/models/herd';
import { PARENT_SEX } from '@/models/parentRules';
import type { Animal, CalendarDay } from '@/models/types';

/**
 * Those of the parent's sex, less the animal itself and its descendants. The likely ones come first: those named,
 * then herdsires, then the other adults on the farm.
 */
export function parentCandidates(
  herd: Herd,
  animalId: string,
  role: ParentRole,
  today: CalendarDay,
  named: readonly (string | null)[] = [],
): HerdEntry[] {
  const line = herd.get(animalId) ? herd.pedigree.lineOf(animalId) : undefined;
  const tiers: HerdEntry[][] = [[], [], [], []];
  function tierOf(animal: Animal): number {
    if (named.includes(animal.id)) return 0;
    if (unfitnessOf(animal, today) !== null) return 3;
    return isHerdsire(animal) ? 1 : 2;
  }
  for (const entry of herd.entries) {
    const { animal } = entry;
    if (animal.sex === PARENT_SEX[role] && !line?.has(animal.id)) tiers[tierOf(animal)].push(entry);
  }
  return tiers.flat();
}
