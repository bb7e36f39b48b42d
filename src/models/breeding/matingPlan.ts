import { tagOrder } from '@/models/earTag';
import { lacksParent } from '@/models/fitness';
import { groupBy } from '@/models/groups';
import type { Herd } from '@/models/herd';
import { memoize } from '@/models/memoize';
import type { Pedigree } from '@/models/pedigree/pedigree';
import { inbreedingAt, isAtWarningLevel, type Figures, type Inbreeding } from '@/models/pedigree/risk';
import { asPart, type Steps } from '@/models/steps';
import { compareText } from '@/models/text';
import type { Animal } from '@/models/types';

import { assignDams, UNPLACED } from './assign';
import { planGroups } from './planGroups';

/** Past this a cheap phone would run out of memory. */
export const MAX_PAIRS = 1_000_000;
export const MAX_SIRES = 500;

export interface PlanRequest {
  dams: readonly Animal[];
  sires: readonly { animal: Animal; limit: number }[];
  /** The sire's id by the dam's, for the pairs that the breeder has chosen. */
  fixed: ReadonlyMap<string, string>;
  mixesColors: boolean;
}

export interface Pair {
  dam: Animal;
  sire: Animal;
  inbreeding: Inbreeding;
}

export interface UnplacedDam {
  dam: Animal;
  /** The last two are a saved plan's. */
  reason: 'noSire' | 'tooClose' | 'tooCloseInColor' | 'full' | 'sireGone' | 'notYet';
  /** Her best sire, if all hers are full. */
  sire?: Animal;
}

export interface MatingPlan {
  pairs: Pair[];
  unplaced: UnplacedDam[];
  /** Of a new plan: the mean over all pairs within a group. Like the plan's own mean, it is over all generations. */
  byChance?: number;
}

export function meanInbreeding(pairs: readonly Pair[]): number {
  return pairs.reduce((sum, { inbreeding }) => sum + inbreeding.allGenerations, 0) / (pairs.length || 1);
}

export function isUnproven({ dam, sire }: Pair, herd: Herd): boolean {
  return lacksParent(dam, herd) || lacksParent(sire, herd);
}

export function isTooLarge({ dams, sires }: Pick<PlanRequest, 'dams' | 'sires'>): boolean {
  return sires.length > MAX_SIRES || dams.length * sires.length > MAX_PAIRS;
}

function* planGroup(
  pedigree: Pedigree,
  { dams, sires, fixed }: PlanRequest,
  hasOtherColor: boolean,
): Steps<MatingPlan & { total: number }> {
  const damIds = dams.map(({ id }) => id);
  const costs = dams.map(() => new Float64Array(sires.length));
  const figures: Figures[] = [];
  let total = 0;
  yield* asPart(pedigree.prepare(sires.map(({ animal }) => animal.id)), 0, 0.1);
  for (const [sire, { animal }] of sires.entries()) {
    const { sixGenerations, allGenerations } = (figures[sire] = pedigree.figuresWith(animal.id, damIds));
    for (let dam = 0; dam < dams.length; dam++) {
      total += allGenerations[dam];
      costs[dam][sire] = isAtWarningLevel(sixGenerations[dam]) ? Infinity : allGenerations[dam];
    }
    yield 0.1 + (0.4 * sire) / sires.length;
  }

  const sireOf = damIds.map((id) =>
    fixed.has(id) ? sires.findIndex(({ animal }) => animal.id === fixed.get(id)) : UNPLACED,
  );
  const limits = sires.map(({ limit }, sire) =>
    Math.max(0, limit - sireOf.filter((chosen) => chosen === sire).length),
  );
  const free = [...dams.keys()].filter((dam) => sireOf[dam] === UNPLACED);
  const assigned = yield* asPart(
    assignDams(
      free.map((dam) => costs[dam]),
      limits,
    ),
    0.5,
    0.5,
  );
  free.forEach((dam, index) => (sireOf[dam] = assigned[index]));

  const pairs: Pair[] = [];
  const unplaced: UnplacedDam[] = [];
  dams.forEach((dam, index) => {
    const sire = sireOf[index];
    if (sire !== UNPLACED)
      return pairs.push({ dam, sire: sires[sire].animal, inbreeding: inbreedingAt(figures[sire], index) });
    const lowest = Math.min(...costs[index]);
    const tooClose = hasOtherColor ? 'tooCloseInColor' : 'tooClose';
    if (lowest === Infinity) return unplaced.push({ dam, reason: sires.length > 0 ? tooClose : 'noSire' });
    unplaced.push({ dam, reason: 'full', sire: sires[costs[index].indexOf(lowest)].animal });
  });
  return { pairs, unplaced, total };
}

/** Within each group and under the warning level, it places as many dams as can be, with the lowest total inbreeding. */
export function* makePlan(pedigree: Pedigree, whole: PlanRequest): Steps<MatingPlan> {
  const { dams, sires, fixed, mixesColors } = whole;
  const groups = planGroups(
    dams,
    sires.map(({ animal }) => animal),
    mixesColors,
  );
  // A pair that the breeder has fixed may cross the colors.
  const fixedIn = ({ id, breed }: Animal) =>
    fixed.has(id) &&
    groups.find((group) => group.breed === breed && group.sires.some((sire) => sire.id === fixed.get(id)));
  let plan: MatingPlan = { pairs: [], unplaced: [] };
  let total = 0;
  let possiblePairs = 0;
  for (const group of groups) {
    const request = {
      ...whole,
      dams: groups.flatMap((own) => own.dams.filter((dam) => (fixedIn(dam) || own) === group)),
      sires: sires.filter(({ animal }) => group.sires.includes(animal)),
    };
    const planned = plan.pairs.length + plan.unplaced.length;
    const part = yield* asPart(
      planGroup(
        pedigree,
        request,
        sires.filter(({ animal }) => animal.breed === group.breed).length > request.sires.length,
      ),
      planned / (dams.length || 1),
      request.dams.length / (dams.length || 1),
    );
    plan = { pairs: plan.pairs.concat(part.pairs), unplaced: plan.unplaced.concat(part.unplaced) };
    total += part.total;
    possiblePairs += request.dams.length * request.sires.length;
  }
  return { ...plan, byChance: total / (possiblePairs || 1) };
}

/** The plan with one dam given this sire or none, and the rest as it is. */
export function withPlace(plan: MatingPlan, place: Pair | UnplacedDam): MatingPlan {
  const isOther = ({ dam }: { dam: Animal }) => dam.id !== place.dam.id;
  const [pairs, unplaced] = [plan.pairs.filter(isOther), plan.unplaced.filter(isOther)];
  return 'reason' in place
    ? { ...plan, pairs, unplaced: [...unplaced, place] }
    : { ...plan, pairs: [...pairs, place], unplaced };
}

/** Sires and their dams, both in tag order. */
export function pairsBySire(pairs: readonly Pair[]): [Animal, Pair[]][] {
  const orderOf = memoize(({ earTag }: Animal) => tagOrder(earTag));
  const sorted = [...pairs].sort(
    (a, b) => compareText(orderOf(a.sire), orderOf(b.sire)) || compareText(orderOf(a.dam), orderOf(b.dam)),
  );
  return [...groupBy(sorted, ({ sire }) => sire)];
}
