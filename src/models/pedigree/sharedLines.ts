import type { Lineage } from './lineage';

/** Searching for an ancestor costs about this many times as much as passing over one. */
const SEARCH_COST = 4;

/**
 * Lists the parents among these animals by generation, once. Any start of that list holds its own ancestors, so it
 * can serve a mating in place of a search. Undefined where the mating has so few ancestors that searching is quicker.
 */
export function sharedLines(
  { size, sires, dams }: Lineage,
  order: Int32Array,
): (parent: number, mates: readonly number[]) => Int32Array | undefined {
  const generation = new Int32Array(size);
  const isParent = new Uint8Array(size);
  for (let i = 0; i < order.length; i++) {
    const animal = order[i];
    generation[animal] = 1 + Math.max(generation[sires[animal]], generation[dams[animal]]);
    isParent[sires[animal]] = isParent[dams[animal]] = 1;
  }
  const parents = order.filter((animal) => isParent[animal]).sort((a, b) => generation[a] - generation[b]);
  const place = new Int32Array(size);
  for (let i = 0; i < parents.length; i++) place[parents[i]] = i;

  return (parent, mates) => {
    let last = place[parent];
    let mostAncestors = 2 ** generation[parent];
    for (let i = 0; i < mates.length; i++) {
      last = Math.max(last, place[mates[i]]);
      mostAncestors += 2 ** generation[mates[i]];
    }
    return mostAncestors * SEARCH_COST < last ? undefined : parents.subarray(0, last + 1);
  };
}
