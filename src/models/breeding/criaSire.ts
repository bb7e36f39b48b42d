// What a dam's matings say about the sire of her cria, for the forms and the import alike.
import { hasMonth, isBirthDate, isExactBirth } from '@/models/birthDates';
import { groupBy } from '@/models/groups';
import type { SireCandidate, SireDoubt } from '@/models/issues';
import type { BirthDate } from '@/models/types';

import { canLeadTo, daysOfDate, POSSIBLE_GESTATION, USUAL_GESTATION } from './calendar';
import type { DamFacts } from './damFacts';
import { afterBirths, afterLosses, spansOf } from './spans';

export interface SireEvidence {
  candidates: SireCandidate[];
  /** The only sire that may be filled in unasked. */
  sireId: string | null;
  /** Why the breeder has to say who he is. */
  doubt?: SireDoubt;
}

export const NO_EVIDENCE: SireEvidence = { candidates: [], sireId: null };

export const withoutMatings = (sireId: string | null): SireCandidate => ({
  sireId,
  dates: [],
  days: [],
  wasEmpty: false,
});

export function sireEvidence({ matings, births }: DamFacts, birth: BirthDate | null): SireEvidence {
  if (birth === null || !isBirthDate(birth)) return NO_EVIDENCE;
  const born = daysOfDate(birth);
  const earlierBirths = births.filter(({ last }) => born.last - last >= POSSIBLE_GESTATION.min);
  const spans = spansOf(matings);
  const [unlost, all] = [afterLosses(spans), spans].map((some) => afterBirths(some, earlierBirths));
  const tiers = [
    { fitting: unlost.filter((span) => canLeadTo(span, born, USUAL_GESTATION)), doubt: undefined },
    { fitting: all.filter((span) => canLeadTo(span, born)), doubt: 'noMatingFits' },
  ] as const;
  const { fitting, doubt: weakness } = tiers.find((tier) => tier.fitting.length > 0) ?? tiers[0];

  const candidates = [...groupBy(fitting, ({ mating }) => mating.sireId)].map(([sireId, own]) => ({
    sireId,
    dates: own.flatMap(({ mating }) => mating.date ?? []),
    days: own.flatMap(({ mating, first }) =>
      mating.date && !mating.lastDate && isExactBirth(birth) ? born.first - first : [],
    ),
    wasEmpty: !unlost.some((span) => span.mating.sireId === sireId && canLeadTo(span, born)),
  }));
  if (candidates.every(({ sireId }) => sireId === null)) return { candidates, sireId: null };
  const doubt = hasMonth(birth)
    ? (weakness ?? (candidates.length > 1 ? 'severalSires' : undefined))
    : 'onlyYear';
  return { candidates, sireId: doubt ? null : candidates[0].sireId, doubt };
}

export function namesSire({ candidates }: SireEvidence, sireId: string | null): boolean {
  return candidates.some((candidate) => candidate.sireId === sireId);
}

/** Whether the matings that fit the birth leave no room for this sire. */
export function rulesOut(evidence: SireEvidence, sireId: string | null): boolean {
  const fits = evidence.sireId !== null || evidence.doubt === 'severalSires';
  return fits && sireId !== null && !namesSire(evidence, sireId) && !namesSire(evidence, null);
}

/**
 * For an animal that has a sire already, and whose birth or matings have changed. He stays, and is asked about if he
 * is not the only one that they point to, or if they pointed to him before and now point to nobody.
 */
export function withPresentSire(
  evidence: SireEvidence,
  sireId: string | null,
  before = NO_EVIDENCE,
): SireEvidence {
  if (sireId === null) return evidence;
  const { candidates } = evidence;
  const isNamed = namesSire(evidence, sireId);
  const hasNewRival = candidates.some((other) => other.sireId !== sireId && !namesSire(before, other.sireId));
  const isUnsettled = hasNewRival && (isNamed || candidates.some((other) => other.sireId !== null));
  if (!isUnsettled && (isNamed || !namesSire(before, sireId))) return { candidates, sireId };
  return isNamed
    ? { candidates, sireId, doubt: 'severalSires' }
    : { candidates: [...candidates, withoutMatings(sireId)], sireId, doubt: 'otherSire' };
}
