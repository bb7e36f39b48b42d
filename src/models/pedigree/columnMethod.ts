import type { Method } from './coefficients';
import { UNKNOWN, type Lineage } from './lineage';

const OF_PARENT = 1;
const OF_MATE = 2;

/**
 * Inbreeding over all recorded generations, by Colleau's indirect method. The relationship matrix is
 * A = T D T′, so one parent's column takes one pass up its ancestors and one pass down to its mates.
 */
export function createColumnMethod(lineage: Lineage, inbreeding: Float64Array): Method {
  const { size } = lineage;
  const scratch = {
    column: new Float64Array(size),
    variance: new Float64Array(size),
    sides: new Uint8Array(size),
    down: new Int32Array(size),
  };

  function offspring(
    parent: number,
    mates: readonly number[],
    line = lineage.ancestry([parent, ...mates]),
  ): number[] {
    // As locals, which an interpreter reads faster than a closure's variables.
    const { sires, dams } = lineage;
    const { column, variance, sides, down } = scratch;
    column[parent] = 1;
    sides[parent] = OF_PARENT;
    for (let i = 0; i < mates.length; i++) sides[mates[i]] |= OF_MATE;

    // Up: each ancestor's share of the parent's genes, times its Mendelian sampling variance.
    let count = 0;
    for (let i = line.length - 1; i >= 0; i--) {
      const animal = line[i];
      const side = sides[animal];
      if (side === 0) continue;
      const sire = sires[animal];
      const dam = dams[animal];
      sides[sire] |= side;
      sides[dam] |= side;
      if (side >= OF_MATE) down[count++] = animal;
      if (side === OF_MATE) continue;
      const half = column[animal] / 2;
      column[sire] += half;
      column[dam] += half;
      if (side === OF_PARENT) continue;
      column[animal] =
        half *
        (variance[animal] ||= 2 - ((sire ? 1 + inbreeding[sire] : 0) + (dam ? 1 + inbreeding[dam] : 0)) / 2);
    }
    column[UNKNOWN] = 0;

    // Down: each of the mates' ancestors takes the mean of its parents on top of its own term.
    while (count > 0) {
      const animal = down[--count];
      column[animal] += (column[sires[animal]] + column[dams[animal]]) / 2;
    }

    const results = mates.map((mate) => column[mate] / 2);
    column.fill(0);
    sides.fill(0);
    return results;
  }

  return { offspring, takesLine: true };
}
