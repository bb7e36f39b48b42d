import type { Evidence, Figure } from '@/models/breedingValues/passedOn';
import { TRAITS } from '@/models/breedingValues/traits';
import type { FleeceUnit } from '@/models/enums';
import { KG_IN, roundTo } from '@/models/units';

import type { Messages } from './en';
import type { Locale } from './locale';

const DECIMALS = { micron: 1, fleeceWeightKg: 2 };

/** "Crias 0.8 µm finer and 0.05 kg lighter". */
export function describeFigure(figure: Figure, unit: FleeceUnit, { t, format }: Locale): string {
  const parts = TRAITS.flatMap((trait) => {
    const value = figure[trait];
    if (value === null) return [];
    const amount = roundTo(Math.abs(value) / (trait === 'micron' ? 1 : KG_IN[unit]), DECIMALS[trait]);
    const words = t.passedOn[trait][amount === 0 ? 'same' : value < 0 ? 'less' : 'more'];
    return words(`${format.fixed(amount, DECIMALS[trait])}\u00a0${trait === 'micron' ? 'µm' : unit}`);
  });
  return t.passedOn.crias(parts);
}

export function describeAgainstHerd(figure: Figure, unit: FleeceUnit, locale: Locale): string {
  return locale.t.passedOn.thanHerd(describeFigure(figure, unit, locale));
}

/** The parents are named only where they are all that there is. */
export function describeEvidence(
  { trait, ownTests, offspring, parents }: Evidence,
  { passedOn }: Messages,
): string {
  const own = [
    ownTests > 0 ? passedOn.own[trait](ownTests) : [],
    offspring > 0 ? passedOn.offspring(offspring) : [],
  ];
  return passedOn.from(ownTests + offspring > 0 ? own.flat() : parents.map((role) => passedOn.parent[role]));
}
