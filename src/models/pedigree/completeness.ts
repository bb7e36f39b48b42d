import type { ParentRole } from '../enums';

export interface Completeness {
  /** Generations in which every ancestor is known. */
  generations: number;
  /** How many of each parent's own parents are unknown, or 'self' when that parent is. */
  unknownAbove: Record<ParentRole, 'self' | number>;
}
