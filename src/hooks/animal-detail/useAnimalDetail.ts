import { useMemo } from 'react';

import type { ParentRole } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import type { Animal } from '@/models/types';

import { useHerd } from '../useBook';

export interface AnimalDetail {
  animal: Animal;
  parents: Record<ParentRole, Animal | undefined>;
  offspring: HerdEntry[];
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
        offspring: herd.entries.filter(
          ({ animal: { sireId, damId } }) => sireId === animalId || damId === animalId,
        ),
      }
    );
  }, [herd, animalId]);
}
