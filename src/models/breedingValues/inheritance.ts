import type { Herd } from '../herd';
import { UNKNOWN } from '../pedigree/lineage';
import type { Steps } from '../steps';
import type { Animal } from '../types';

/** A year with few known parents says little about its unknown ones, so these many count as average. */
const AVERAGE_PARENTS = 10;

/** Who inherits from whom, by position: 1 is the first animal, parents come first, and 0 is an unknown parent. */
export interface Inheritance {
  /** The animal at position 1 is first. */
  animals: readonly Animal[];
  sires: Int32Array;
  dams: Int32Array;
  /** Of an animal's own draw from its parents' genes, as a share of the genetic variance. */
  variances: Float64Array;
  /** Each animal's year of birth as an index of `yearWeights`. 0 is for no date. */
  years: Int32Array;
  /** An unknown parent stands for the sum of that year's known parents, times this. */
  yearWeights: Float64Array;
}

export function* inheritanceOf(herd: Herd): Steps<Inheritance> {
  const { animals, sires, dams, inbreeding } = yield* herd.pedigree.parentsFirst(herd.animals);
  const variances = new Float64Array(sires.length);
  const years = new Int32Array(sires.length);
  const indexOfYear = new Map<string, number>();
  const knownParents = [Infinity];
  for (let animal = 1; animal < sires.length; animal++) {
    const sire = sires[animal];
    const dam = dams[animal];
    const known = Number(sire !== UNKNOWN) + Number(dam !== UNKNOWN);
    variances[animal] = 1 - (known + inbreeding[sire] + inbreeding[dam]) / 4;
    const year = animals[animal - 1].birthDate?.slice(0, 4);
    if (year === undefined) continue;
    if (!indexOfYear.has(year)) indexOfYear.set(year, knownParents.push(0) - 1);
    knownParents[(years[animal] = indexOfYear.get(year)!)] += known;
  }
  const yearWeights = new Float64Array(knownParents.map((count) => 1 / (count + AVERAGE_PARENTS)));
  return { animals, sires, dams, variances, years, yearWeights };
}
