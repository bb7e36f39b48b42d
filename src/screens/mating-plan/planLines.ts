import type { Messages } from '@/i18n/en';
import {
  pairsBySire,
  type MatingPlan,
  type Pair,
  type PlanRequest,
  type UnplacedDam,
} from '@/models/breeding/matingPlan';
import { animalLabel } from '@/models/earTag';
import type { Herd, HerdEntry } from '@/models/herd';

export interface PlanLine extends HerdEntry {
  heading: string;
  place: Pair | UnplacedDam;
}

/** The unplaced dams, then each sire's. A search for a sire finds his dams. */
export function planLines(
  plan: MatingPlan,
  sires: PlanRequest['sires'] | undefined,
  herd: Herd,
  t: Messages,
): PlanLine[] {
  const entries = new Map(herd.entries.map((entry) => [entry.animal.id, entry]));
  const limits = new Map(sires?.map(({ animal, limit }) => [animal.id, limit]));
  return [
    ...plan.unplaced.map((place) => ({ ...entries.get(place.dam.id)!, heading: t.plan.notPlaced, place })),
    ...pairsBySire(plan.pairs).flatMap(([sire, pairs]) => {
      const heading = t.plan.sireLoad(animalLabel(sire), pairs.length, limits.get(sire.id));
      return pairs.map((place) => {
        const entry = entries.get(place.dam.id)!;
        return {
          ...entry,
          searchText: `${entry.searchText} ${entries.get(sire.id)!.searchText}`,
          heading,
          place,
        };
      });
    }),
  ];
}
