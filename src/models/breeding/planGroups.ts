import { BREEDS, type Breed } from '@/models/enums';
import type { Animal } from '@/models/types';

import { COLOR_GROUPS, colorGroupOf, type ColorGroup } from './colorGroups';

/** Dams with the sires that a plan may give them. */
export interface PlanGroup {
  breed: Breed;
  /** Null where the breed's white and colored dams are together. */
  color: ColorGroup | null;
  /** The dams of this color are here because they have no sire of their own. */
  joined?: ColorGroup;
  dams: Animal[];
  sires: Animal[];
}

/** By breed and, unless they may mix, by color. Only groups with dams. */
export function planGroups(
  dams: readonly Animal[],
  sires: readonly Animal[],
  mixesColors: boolean,
): PlanGroup[] {
  return BREEDS.flatMap((breed): PlanGroup[] => {
    const groupOf = (color: ColorGroup | null): PlanGroup => {
      const isIn = (animal: Animal) => animal.breed === breed && (!color || colorGroupOf(animal) === color);
      return { breed, color, dams: dams.filter(isIn), sires: sires.filter(isIn) };
    };
    const whole = groupOf(null);
    if (mixesColors || whole.sires.length === 0) return [whole];
    const apart = COLOR_GROUPS.map(groupOf);
    const lacking = apart.find((group) => group.dams.length > 0 && group.sires.length === 0);
    return lacking ? [{ ...whole, joined: lacking.color! }] : apart;
  }).filter((group) => group.dams.length > 0);
}
