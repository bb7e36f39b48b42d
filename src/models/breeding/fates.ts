import { hasMonth } from '@/models/birthDates';
import type { MatingFate } from '@/models/enums';
import type { Animal, Mating } from '@/models/types';

import { canLeadTo, daysOfDate, GESTATION_DAYS, likelyGestation, POSSIBLE_GESTATION } from './calendar';
import { isFuture, isStillbirth } from './damFacts';
import { isConfirmed, type DamHistory } from './damHistory';
import { afterBirths, afterLosses, hasEnded, spansOf, type Span } from './spans';

export interface FatedMating {
  mating: Mating;
  fate: MatingFate;
  cria?: Animal;
}

/** Only a mating with the cria's own sire, or with none named, gets the credit for it. */
function sourceOf(
  { birthDate, sireId }: Pick<Animal, 'birthDate'> & Partial<Animal>,
  spans: readonly Span[],
): Mating | undefined {
  if (!hasMonth(birthDate)) return undefined;
  const born = daysOfDate(birthDate);
  const fits = (span: Span) =>
    canLeadTo(
      span,
      born,
      span.mating.date ? undefined : { ...POSSIBLE_GESTATION, min: span.birthFrom - span.first },
    );
  const standing = (span: Span) =>
    4 * Number(span.mating.sireId === sireId) + Number(isConfirmed(span)) - Number(hasEnded(span.mating));
  const offBy = (span: Span) => Math.abs(likelyGestation(span, born) - GESTATION_DAYS);
  return spans
    .filter((span) => (sireId === undefined || (span.mating.sireId ?? sireId) === sireId) && fits(span))
    .sort((a, b) => standing(b) - standing(a) || offBy(a) - offBy(b))[0]?.mating;
}

/** What became of each of her matings. */
export function fatesOf({
  matings,
  records,
  births,
  offspring,
  open,
  awaited,
  today,
}: DamHistory): FatedMating[] {
  const spans = spansOf(matings);
  const crias = new Map(
    offspring.filter(({ birthDate }) => birthDate! <= today).map((cria) => [sourceOf(cria, spans), cria]),
  );
  const unlost = afterLosses(spans);
  const stillborn = matings
    .filter(isStillbirth)
    .map(({ resultDate }) => sourceOf({ birthDate: resultDate }, unlost));
  const notEmpty = afterLosses(spans, ({ result }) => result === 'empty');
  const unended = unlost.flatMap((span) =>
    afterBirths(
      [span],
      births.filter(({ first }) => first - span.last <= POSSIBLE_GESTATION.max),
    ),
  );

  function fateOf(mating: Mating): MatingFate {
    const isAmong = (some: readonly Span[]) => some.some((span) => span.mating === mating);
    if (records.some(({ id, resultDate }) => id === mating.id && resultDate! > today)) return 'future';
    if (isAmong(awaited)) return mating.result === 'pregnant' ? 'pregnant' : 'unchecked';
    if (crias.has(mating)) return 'born';
    if (hasEnded(mating)) return mating.result;
    if (stillborn.includes(mating)) return 'stillborn';
    if (isAmong(open)) return 'repeated';
    if (isAmong(unended)) return 'lapsed';
    return isAmong(notEmpty) ? 'closed' : 'empty';
  }
  return [
    ...matings.map((mating) => ({ mating, fate: fateOf(mating), cria: crias.get(mating) })),
    ...records
      .filter((mating) => isFuture(mating, today))
      .map((mating) => ({ mating, fate: 'future' as const })),
  ];
}
