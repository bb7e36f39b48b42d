import type { PlanRequest } from '../breeding/matingPlan';
import type { PlanGroup } from '../breeding/planGroups';
import type { Animal } from '../types';
import { figureFrom, type Figure, type PassedOn } from './passedOn';
import type { Trait } from './traits';

/** Dams with a sire, who gets this share of them. */
interface Pen {
  dams: readonly Animal[];
  sires: readonly { sire: Animal; share: number }[];
}

export interface ExpectedCrop {
  figure: Figure | null;
  /** How many of the pairs it speaks for, since both parents need a figure. */
  pairs: number;
}

function cropOf(pens: readonly Pen[], passedOn: PassedOn): ExpectedCrop {
  const counts: number[] = [];
  function meanOf(trait: Trait): number | null {
    let sum = 0;
    let pairs = 0;
    for (const { dams, sires } of pens) {
      const ofDams = dams.map((dam) => passedOn.inTrait(dam, trait)).filter((value) => value !== null);
      const damTotal = ofDams.reduce((total, value) => total + value, 0);
      for (const { sire, share } of sires) {
        const ofSire = passedOn.inTrait(sire, trait);
        if (ofSire === null) continue;
        sum += share * (damTotal + ofSire * ofDams.length);
        pairs += share * ofDams.length;
      }
    }
    if (pairs > 0) counts.push(pairs);
    return pairs > 0 ? sum / pairs : null;
  }
  return { figure: figureFrom(meanOf), pairs: Math.round(counts[0] ?? 0) };
}

/** A cria is expected at the sum of its parents' figures. */
export function cropOfPairs(
  pairs: readonly { dam: Animal; sire: Animal }[],
  passedOn: PassedOn,
): ExpectedCrop {
  return cropOf(
    pairs.map(({ dam, sire }) => ({ dams: [dam], sires: [{ sire, share: 1 }] })),
    passedOn,
  );
}

/** Before a plan is made: as if each group's dams were shared among its sires in proportion to their limits. */
export function cropOfLimits(
  groups: readonly PlanGroup[],
  limits: PlanRequest['sires'],
  passedOn: PassedOn,
): ExpectedCrop {
  const limitOf = new Map(limits.map(({ animal, limit }) => [animal, limit || 0]));
  const pens = groups.map(({ dams, sires }) => {
    const taken = sires.map((sire) => Math.min(dams.length, limitOf.get(sire)!));
    const places = Math.max(
      dams.length,
      taken.reduce((sum, count) => sum + count, 0),
    );
    return { dams, sires: sires.map((sire, index) => ({ sire, share: taken[index] / places })) };
  });
  return cropOf(pens, passedOn);
}
