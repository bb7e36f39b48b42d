import { useMemo } from 'react';

import type { Issue } from '@/models/issues';
import { pairingOf, type Pairing } from '@/selectors/pairing';

import { useHerd } from './useBook';

export function usePairing(damId: string, sireId: string): Pairing | Issue {
  const herd = useHerd();
  return useMemo(() => pairingOf(herd, damId, sireId), [herd, damId, sireId]);
}
