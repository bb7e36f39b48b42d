import type { Method } from './coefficients';
import { UNKNOWN, type Lineage } from './lineage';

/**
 * Inbreeding over all recorded generations, by Colleau's indirect method. The relationship matrix is
 * A = T D T′, so one parent's column takes one pass up its ancestors and one pass down to its mates.
 */
export function createColumnMethod(
  { size, sires, dams, ancestry }: Lineage,
  inbreeding: Float64Array,
): Method {
  const column = new Float64Array(size);

  function offspring(parent: number, mates: readonly number[]): number[] {
    const order = ancestry([parent, ...mates]);
    const parentAt = order.indexOf(parent);

    // Up: each ancestor's share of the parent's genes, times its Mendelian sampling variance.
    column[parent] = 1;
    for (let i = parentAt; i >= 0; i--) {
      const animal = order[i];
      const sire = sires[animal];
      const dam = dams[animal];
      const half = column[animal] / 2;
      column[sire] += half;
      column[dam] += half;
      column[animal] = half * (2 - ((sire ? 1 + inbreeding[sire] : 0) + (dam ? 1 + inbreeding[dam] : 0)) / 2);
    }
    column[UNKNOWN] = 0;

    // Down: each animal takes the mean of its parents on top of its own term.
    for (let i = 0; i < order.length; i++) {
      const animal = order[i];
      column[animal] += (column[sires[animal]] + column[dams[animal]]) / 2;
    }

    const results = mates.map((mate) => column[mate] / 2);
    for (let i = 0; i < order.length; i++) column[order[i]] = 0;
    return results;
  }

  return { offspring };
}
