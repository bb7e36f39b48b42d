import { useMemo } from 'react';

import type { ParentRole } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import type { Completeness } from '@/models/pedigree/completeness';
import type { Inbreeding } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';
import { entriesOf } from '@/selectors/search';

import { useHerd } from './useBook';

export interface AnimalDetail {
  animal: Animal;
  parents: Record<ParentRole, Animal | undefined>;
  offspring: HerdEntry[];
  inbreeding: Inbreeding;
  completeness: Completeness;
}

/** Undefined once the animal has been deleted. */
export function useAnimalDetail(animalId: string): AnimalDetail | undefined {
  const herd = useHerd();
  return useMemo(() => {
    const animal = herd.get(animalId);
    return (
      animal && {
        animal,
        parents: { sire: herd.get(animal.sireId), dam: herd.get(animal.damId) },
        offspring: entriesOf(herd, herd.offspringOf(animalId)),
        inbreeding: herd.pedigree.inbreedingOf(animalId),
        completeness: herd.pedigree.completeness(animal.sireId, animal.damId),
      }
    );
  }, [herd, animalId]);
}
