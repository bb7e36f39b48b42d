import type { Steps } from '@/models/steps';

import type { Method } from './coefficients';
import { kinshipTable } from './kinshipTable';
import { UNKNOWN, type Lineage } from './lineage';

/** Below this many sires, their columns are done before a table has been sized up. */
const FEW_SIRES = 10;
/** For each ancestor of its sire, a column costs about as much as this many of the table's entries. */
const ENTRIES_PER_ANCESTOR = 10;

/**
 * Inbreeding over all recorded generations, by Colleau's indirect method. The relationship matrix is
 * A = T D T′, so one parent's column takes one pass up its ancestors and one pass down to its mates.
 */
export function createColumnMethod(lineage: Lineage, inbreeding: Float64Array): Method {
  const scratch = new Float64Array(lineage.size);

  function offspring(parent: number, mates: readonly number[]): number[] {
    // As locals, which an interpreter reads faster than a closure's variables.
    const { sires, dams } = lineage;
    const column = scratch;
    const line = lineage.ancestry([parent, ...mates]);

    // Up: each ancestor's share of the parent's genes, times its Mendelian sampling variance.
    column[parent] = 1;
    for (let i = line.indexOf(parent); i >= 0; i--) {
      const animal = line[i];
      const sire = sires[animal];
      const dam = dams[animal];
      const half = column[animal] / 2;
      column[sire] += half;
      column[dam] += half;
      column[animal] = half * (2 - ((sire ? 1 + inbreeding[sire] : 0) + (dam ? 1 + inbreeding[dam] : 0)) / 2);
    }
    column[UNKNOWN] = 0;

    // Down: each animal takes the mean of its parents on top of its own term.
    for (let i = 0; i < line.length; i++) {
      const animal = line[i];
      column[animal] += (column[sires[animal]] + column[dams[animal]]) / 2;
    }

    const results = mates.map((mate) => column[mate] / 2);
    column.fill(0);
    return results;
  }

  /** In a deep herd with many sires, each column would pass over the same old generations again. */
  function shortcut(line: Int32Array, sires: readonly number[]): Steps<void> | undefined {
    if (sires.length < FEW_SIRES) return undefined;
    let sampled = 0;
    for (let i = 0; i < FEW_SIRES; i++)
      sampled += lineage.ancestry([sires[Math.floor(((i + 0.5) * sires.length) / FEW_SIRES)]]).length;
    const table = kinshipTable(lineage, line);
    const byColumns = (sampled / FEW_SIRES) * sires.length * ENTRIES_PER_ANCESTOR;
    return table && table.entries < byColumns ? table.fill(inbreeding) : undefined;
  }

  return { offspring, shortcut };
}
