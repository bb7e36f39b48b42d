import type { ParentRole } from '../enums';

export interface Completeness {
  /** Generations in which every ancestor is known. */
  generations: number;
  unknownParents: ParentRole[];
}
