import { useMemo } from 'react';

import { ancestorTree, type AncestorTree } from '@/selectors/ancestorTree';

import { useHerd } from '../useBook';

const TREE_GENERATIONS = 4;

/** Undefined once the animal has been deleted. */
export function useAncestorTree(animalId: string): AncestorTree | undefined {
  const herd = useHerd();
  return useMemo(() => {
    const animal = herd.get(animalId);
    return animal && ancestorTree(herd, animal, TREE_GENERATIONS);
  }, [herd, animalId]);
}
