import { useCallback } from 'react';

import { Herd } from '@/models/herd';
import type { Completeness } from '@/models/pedigree/completeness';
import type { Inbreeding } from '@/models/pedigree/risk';
import type { Steps } from '@/models/steps';
import type { Animal } from '@/models/types';

import { useHerd } from '../useBook';
import { useSteps } from '../useSteps';

export interface OffspringFigures {
  inbreeding: Inbreeding;
  completeness: Completeness;
}

function* workOut(
  herd: Herd,
  sireId: string | null,
  damId: string | null,
  prepared: string,
): Steps<OffspringFigures> {
  const { pedigree } = herd;
  yield* pedigree.prepare([prepared]);
  return { inbreeding: pedigree.ofPair(sireId, damId), completeness: pedigree.completeness(sireId, damId) };
}

/** For an offspring of these parents. Undefined while they are being worked out. */
export function useOffspringFigures(sireId: string, damId: string): OffspringFigures | undefined {
  const herd = useHerd();
  return useSteps(
    useCallback(() => workOut(herd, sireId, damId, damId), [herd, sireId, damId]),
    { isUrgent: true },
  ).result;
}

/** An animal's own. Working them out also readies its mating check. */
export function useOwnFigures({ id, sireId, damId }: Animal): OffspringFigures | undefined {
  const herd = useHerd();
  return useSteps(useCallback(() => workOut(herd, sireId, damId, id), [herd, sireId, damId, id])).result;
}
