import { sortByNumber } from '@/models/groups';
import type { Steps } from '@/models/steps';

import { UNKNOWN, type Lineage } from './lineage';

/** A table this wide takes 50 MB. */
const MAX_WIDTH = 2500;

export interface KinshipTable {
  /** How many entries it has to work out. */
  entries: number;
  fill(inbreeding: Float64Array): Steps<void>;
}

/** Generation by generation, but a founder only just before its first offspring. */
function byGeneration({ size, sires, dams, ancestry }: Lineage, line: Int32Array): Int32Array {
  const generation = new Int32Array(size);
  const bred: number[] = [];
  for (let i = 0; i < line.length; i++) {
    const animal = line[i];
    generation[animal] = 1 + Math.max(generation[sires[animal]], generation[dams[animal]]);
    if (generation[animal] > 1) bred.push(animal);
  }
  return ancestry(sortByNumber(bred, (animal) => generation[animal]));
}

/** A parent holds a place from its own turn to that of its last offspring. Place 0 is an unknown parent's. */
function assignPlaces(
  { size, sires, dams }: Lineage,
  order: Int32Array,
): { places: Int32Array; width: number; parents: number } {
  const lastOffspring = new Int32Array(size);
  for (let i = 0; i < order.length; i++)
    lastOffspring[sires[order[i]]] = lastOffspring[dams[order[i]]] = order[i];
  lastOffspring[UNKNOWN] = UNKNOWN;

  const places = new Int32Array(size);
  const free: number[] = [];
  let width = 1;
  let parents = 0;
  for (let i = 0; i < order.length; i++) {
    const animal = order[i];
    const sire = sires[animal];
    const dam = dams[animal];
    if (lastOffspring[animal]) {
      places[animal] = free.pop() ?? width++;
      parents++;
    }
    if (lastOffspring[sire] === animal) free.push(places[sire]);
    if (lastOffspring[dam] === animal && dam !== sire) free.push(places[dam]);
  }
  return { places, width, parents };
}

/**
 * The tabular method for a line (animals with all their ancestors, parents first): each one's row of relationships is
 * the mean of its parents'. Only parents with offspring still to come keep a row, so the cost follows the herd's width
 * and not its depth. Undefined if it is too wide.
 */
export function kinshipTable(lineage: Lineage, line: Int32Array): KinshipTable | undefined {
  const order = byGeneration(lineage, line);
  const assigned = assignPlaces(lineage, order);

  function* fill(inbreeding: Float64Array): Steps<void> {
    const { sires, dams } = lineage;
    const { places, width } = assigned;
    const rows = Array.from({ length: width }, () => new Float64Array(width));
    for (let i = 0; i < order.length; i++) {
      const animal = order[i];
      const place = places[animal];
      const ofSire = rows[places[sires[animal]]];
      const ofDam = rows[places[dams[animal]]];
      inbreeding[animal] = ofSire[places[dams[animal]]] / 2;
      if (!place) continue;
      const own = rows[place];
      for (let other = 1; other < width; other++)
        rows[other][place] = own[other] = (ofSire[other] + ofDam[other]) * 0.5;
      own[place] = 1 + inbreeding[animal];
      yield i / order.length;
    }
  }

  return assigned.width > MAX_WIDTH ? undefined : { entries: assigned.parents * assigned.width, fill };
}
