import { takesBredDate } from '@/models/animalRules';
import { daysBetween } from '@/models/dates';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import { blankMating, isLoss, openMatings, SHORTEST_GESTATION } from './matings';

/** A bred date moved later by this much is another mating, which may have had another sire. */
const REPEAT_AFTER_DAYS = 14;

/** The matings that agree with a status or a bred date set by hand, in the form or by an import. */
export function withStatusEdit(
  matings: readonly Mating[],
  dam: Animal,
  today: CalendarDay,
  createId: () => string,
): readonly Mating[] {
  const { reproStatus, bredDate } = dam;
  const open = openMatings(matings);
  const replace = (old: Mating, fields: Partial<Mating>) =>
    matings.map((mating) => (mating === old ? { ...old, ...fields } : mating));

  if (!takesBredDate(reproStatus)) {
    const canBeBorn = ({ date }: Mating) => date === null || daysBetween(date, today) >= SHORTEST_GESTATION;
    const birth = reproStatus === 'Lactating' ? open.find(canBeBorn) : undefined;
    return matings.map((mating) =>
      open.includes(mating)
        ? { ...mating, result: mating === birth ? 'born' : 'empty', resultDate: today }
        : mating,
    );
  }

  const result = reproStatus === 'Pregnant' ? 'pregnant' : 'unchecked';
  const latest =
    open[open.length - 1] ??
    matings.find((mating) => isLoss(mating) && bredDate !== null && mating.date === bredDate);
  if (!latest) return matings;
  const date = bredDate ?? latest.date;
  const isKnownOn = result === 'pregnant' || date === null;
  const outcome = { date, result, resultDate: isKnownOn ? today : null } as const;
  if (date && latest.date && daysBetween(latest.date, date) >= REPEAT_AFTER_DAYS) {
    return [...matings, { ...blankMating(createId(), dam.id, latest.statusBefore), ...outcome }];
  }
  return date === latest.date && result === latest.result ? matings : replace(latest, outcome);
}
