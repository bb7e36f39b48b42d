import { ancestorTree, type AncestorTree } from '@/selectors/ancestorTree';

import { useHerd } from './useBook';

export function useAncestorTree(animalId: string): AncestorTree | undefined {
  const herd = useHerd();
  const animal = herd.get(animalId);
  return animal && ancestorTree(herd, animal, 4);
}
