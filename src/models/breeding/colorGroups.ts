import type { Animal } from '@/models/types';

export const COLOR_GROUPS = ['white', 'colored'] as const;
export type ColorGroup = (typeof COLOR_GROUPS)[number];

/** Colored fiber spoils a white clip, so the two are bred apart. No color recorded counts as white. */
export function colorGroupOf({ fiberColor }: Animal): ColorGroup {
  return fiberColor === '' || fiberColor === 'White' ? 'white' : 'colored';
}
