import type { FiberRecord } from '@/models/types';
import { fromKg } from '@/models/units';

import { useSettings } from '../useBook';
import { useLocale } from '../useLocale';

/** Words a weighed fleece in the breeder's unit. */
export function useFleeceWeight(): (record: FiberRecord) => string {
  const { format } = useLocale();
  const { fleeceUnit } = useSettings();
  return ({ fleeceWeightKg }) => format.weight(fromKg(fleeceWeightKg!, fleeceUnit), fleeceUnit);
}
