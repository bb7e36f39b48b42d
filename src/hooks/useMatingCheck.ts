import { useMemo } from 'react';

import type { Completeness } from '@/models/pedigree/completeness';
import type { Inbreeding } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';
import { rankSires, unfitnessOf, type RankedSire, type Unfitness } from '@/selectors/sireRanking';

import { useHerd } from './useBook';

export function useSireRanking(damId: string): { dam: Animal; sires: RankedSire[] } | undefined {
  const herd = useHerd();
  return useMemo(() => {
    const dam = herd.get(damId);
    return dam && { dam, sires: rankSires(herd, damId) };
  }, [herd, damId]);
}

export interface Mating {
  dam: Animal;
  sire: Animal;
  unfitness: Unfitness | null;
  inbreeding: Inbreeding;
  completeness: Completeness;
  commonAncestors: { animal: Animal; share: number }[];
}

export function useMating(damId: string, sireId: string): Mating | undefined {
  const herd = useHerd();
  return useMemo(() => {
    const dam = herd.get(damId);
    const sire = herd.get(sireId);
    if (!dam || !sire) return undefined;
    const { pedigree } = herd;
    return {
      dam,
      sire,
      unfitness: unfitnessOf(sire),
      inbreeding: pedigree.matings(damId, [sireId])[0],
      completeness: pedigree.completeness(sireId, damId),
      commonAncestors: pedigree
        .commonAncestors(damId, sireId)
        .map(({ id, share }) => ({ animal: herd.get(id)!, share })),
    };
  }, [herd, damId, sireId]);
}
