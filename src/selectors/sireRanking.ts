import { colorGroupOf } from '@/models/breeding/colorGroups';
import { isHerdsire, lacksParent, unfitnessOf, type Unfitness } from '@/models/fitness';
import { sortByNumber } from '@/models/groups';
import { Herd, type HerdEntry } from '@/models/herd';
import { asDisplayed, inbreedingAt, isAtWarningLevel, type Inbreeding } from '@/models/pedigree/risk';
import type { Steps } from '@/models/steps';
import type { Animal, CalendarDay } from '@/models/types';

const GROUPS = ['fit', 'otherColor', 'otherBreed', 'tooClose', 'unfit'] as const;
export type SireGroup = (typeof GROUPS)[number];

export interface RankedSire extends HerdEntry {
  inbreeding: Inbreeding;
  group: SireGroup;
  unfitness: Unfitness | null;
  isParentUnknown: boolean;
}

/** Above any displayed figure, so that these decide before the figure does. */
const LATER_GROUP = 400_000;
const NOT_HERDSIRE = 200_000;
const PARENT_UNKNOWN = 100_000;

function groupOf(sire: Animal, dam: Animal, sixGenerations: number, unfitness: Unfitness | null): SireGroup {
  if (unfitness) return 'unfit';
  if (isAtWarningLevel(sixGenerations)) return 'tooClose';
  if (sire.breed !== dam.breed) return 'otherBreed';
  return colorGroupOf(sire) === colorGroupOf(dam) ? 'fit' : 'otherColor';
}

/** The herd's males, best first. Among the usable: herdsires, then known parents, then the lowest figure. */
export function* rankSires(herd: Herd, dam: Animal, today: CalendarDay): Steps<RankedSire[]> {
  yield* herd.pedigree.prepare([dam.id]);
  const males = herd.members.filter(({ animal }) => animal.sex === 'M');
  const figures = herd.pedigree.figuresWith(
    dam.id,
    males.map(({ animal }) => animal.id),
  );
  // One number for each, with the all-generations figure as its fraction.
  const ranks = new Float64Array(males.length);
  const sires = males.map(({ animal, order, searchText }, index): RankedSire => {
    const inbreeding = inbreedingAt(figures, index);
    const unfitness = unfitnessOf(animal, today);
    const isParentUnknown = lacksParent(animal, herd);
    const group = groupOf(animal, dam, inbreeding.sixGenerations, unfitness);
    const isUsable = group !== 'tooClose' && group !== 'unfit';
    const standing = isUsable
      ? (isHerdsire(animal) ? 0 : NOT_HERDSIRE) + (isParentUnknown ? PARENT_UNKNOWN : 0)
      : 0;
    ranks[index] =
      GROUPS.indexOf(group) * LATER_GROUP +
      standing +
      asDisplayed(inbreeding.sixGenerations) +
      inbreeding.allGenerations / 2;
    return { animal, order, searchText, inbreeding, group, unfitness, isParentUnknown };
  });
  return sortByNumber(sires, (_, index) => ranks[index]);
}
