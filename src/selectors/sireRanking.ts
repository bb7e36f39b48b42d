import type { Status } from '@/models/enums';
import type { Herd, HerdEntry } from '@/models/herd';
import { asDisplayed, type Inbreeding } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';

/** A blank pedigree gives 0.00%, so it ranks below every documented sire. */
const GROUPS = ['documented', 'undocumented', 'unfit'] as const;
export type SireGroup = (typeof GROUPS)[number];

export type Unfitness = 'tooYoung' | 'Wether' | Exclude<Status, 'Active'>;

export interface RankedSire extends HerdEntry {
  inbreeding: Inbreeding;
  group: SireGroup;
  unfitness: Unfitness | null;
  lacksParent: boolean;
  /** The displayed figure, by which a group is sorted. */
  rank: number;
}

export function unfitnessOf({ status, category }: Animal): Unfitness | null {
  if (status !== 'Active') return status;
  if (category === 'Wether') return category;
  return category === 'Cria' || category === 'Tui' ? 'tooYoung' : null;
}

/** Every male, by group and then by the inbreeding of its offspring with the dam, lowest first. */
export function rankSires(herd: Herd, damId: string): RankedSire[] {
  const males = herd.entries.filter(({ animal }) => animal.sex === 'M');
  const matings = herd.pedigree.matings(
    damId,
    males.map(({ animal }) => animal.id),
  );
  const groups: Record<SireGroup, RankedSire[]> = { documented: [], undocumented: [], unfit: [] };
  males.forEach(({ animal, order, searchText }, index) => {
    const unfitness = unfitnessOf(animal);
    const lacksParent = !herd.get(animal.sireId) || !herd.get(animal.damId);
    const group = unfitness ? 'unfit' : lacksParent ? 'undocumented' : 'documented';
    const inbreeding = matings[index];
    const rank = asDisplayed(inbreeding.sixGenerations);
    groups[group].push({ animal, order, searchText, inbreeding, group, unfitness, lacksParent, rank });
  });
  return GROUPS.flatMap((group) =>
    groups[group].sort(
      (a, b) => a.rank - b.rank || a.inbreeding.allGenerations - b.inbreeding.allGenerations,
    ),
  );
}
