import { isHerdsire, lacksParent, unfitnessOf, type Unfitness } from '@/models/fitness';
import { Herd, type HerdEntry } from '@/models/herd';
import { asDisplayed, matingRisk, type Inbreeding } from '@/models/pedigree/risk';
import { recordOf } from '@/models/recordOf';
import type { Animal, CalendarDay } from '@/models/types';

const GROUPS = ['fit', 'otherBreed', 'tooClose', 'unfit'] as const;
export type SireGroup = (typeof GROUPS)[number];

export interface RankedSire extends HerdEntry {
  inbreeding: Inbreeding;
  group: SireGroup;
  unfitness: Unfitness | null;
  isParentUnknown: boolean;
  /** The place within the group, lowest first. */
  rank: number;
}

/** Above any displayed figure, so that these decide before the figure does. */
const NOT_HERDSIRE = 200_000;
const PARENT_UNKNOWN = 100_000;

function groupOf(sire: Animal, dam: Animal, inbreeding: Inbreeding, unfitness: Unfitness | null): SireGroup {
  if (unfitness) return 'unfit';
  if (matingRisk(inbreeding) === 'warning') return 'tooClose';
  return sire.breed === dam.breed ? 'fit' : 'otherBreed';
}

/** The herd's males, best first. Among the usable: herdsires, then known parents, then the lowest figure. */
export function rankSires(herd: Herd, dam: Animal, today: CalendarDay): RankedSire[] {
  const males = herd.members.filter(({ animal }) => animal.sex === 'M');
  const matings = herd.pedigree.matings(
    dam.id,
    males.map(({ animal }) => animal.id),
  );
  const groups = recordOf(GROUPS, (): RankedSire[] => []);
  males.forEach(({ animal, order, searchText }, index) => {
    const inbreeding = matings[index];
    const unfitness = unfitnessOf(animal, today);
    const isParentUnknown = lacksParent(animal, herd);
    const group = groupOf(animal, dam, inbreeding, unfitness);
    let rank = asDisplayed(inbreeding.sixGenerations);
    if (group === 'fit' || group === 'otherBreed') {
      rank += (isHerdsire(animal) ? 0 : NOT_HERDSIRE) + (isParentUnknown ? PARENT_UNKNOWN : 0);
    }
    groups[group].push({ animal, order, searchText, inbreeding, group, unfitness, isParentUnknown, rank });
  });
  return GROUPS.flatMap((group) =>
    groups[group].sort(
      (a, b) => a.rank - b.rank || a.inbreeding.allGenerations - b.inbreeding.allGenerations,
    ),
  );
}
