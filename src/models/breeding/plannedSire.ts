import type { PlannedSire } from '@/models/types';

/** Her own plan among the records that name her. One who was taken for a male can be named as a sire too. */
export function planOfDam(
  damId: string,
  records: readonly PlannedSire[] | undefined,
): PlannedSire | undefined {
  return records?.find((plan) => plan.damId === damId);
}
