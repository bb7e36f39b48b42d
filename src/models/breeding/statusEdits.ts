import { takesBredDate } from '@/models/animalRules';
import { daysBetween } from '@/models/dates';
import type { FieldIssues } from '@/models/issues';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import { blankMating, dayOfMating, openMatings, SHORTEST_GESTATION, type ReproState } from './matings';

/** An unchecked bred date moved later by this much is another mating, which may have had another sire. */
const REPEAT_AFTER_DAYS = 14;

const canBeBorn = ({ date }: Mating, today: CalendarDay) =>
  date === null || daysBetween(date, today) >= SHORTEST_GESTATION;

export function isStatusEdit(before: ReproState, after: ReproState): boolean {
  return before.reproStatus !== after.reproStatus || before.bredDate !== after.bredDate;
}

/** Refuses a status or a bred date that could be followed only by falsifying one of her matings. */
export function checkStatusEdit(
  matings: readonly Mating[],
  { reproStatus, bredDate }: ReproState,
  today: CalendarDay,
): FieldIssues<keyof ReproState> {
  const earlier = openMatings(matings);
  const latest = earlier.pop();
  // Found empty, last season's pregnancy would no longer name its cria's sire.
  const atTerm = earlier.find(
    (mating) => mating.result === 'pregnant' && mating.date && canBeBorn(mating, dayOfMating(latest!)),
  );
  if (atTerm && !takesBredDate(reproStatus))
    return { reproStatus: { code: 'birthPending', date: atTerm.date! } };
  if (reproStatus === 'Lactating' && latest && !canBeBorn(latest, today))
    return { reproStatus: { code: 'matingOpen', date: latest.date! } };
  if (!takesBredDate(reproStatus) || bredDate === null || bredDate === latest?.date) return {};
  const later = matings
    .filter((mating) => mating !== latest && (latest || mating.result === 'born'))
    .map((mating) => (mating.criaId ? mating.resultDate! : dayOfMating(mating)))
    .find((day) => day >= bredDate);
  return later ? { bredDate: { code: 'beforeLaterRecord', date: later } } : {};
}

/** The matings that agree with a status or a bred date set by hand, in the form or by an import. */
export function withStatusEdit(
  matings: readonly Mating[],
  dam: Animal,
  today: CalendarDay,
  createId: () => string,
): readonly Mating[] {
  const { reproStatus, bredDate } = dam;
  const open = openMatings(matings);
  const current = open[open.length - 1];
  const replace = (old: Mating, fields: Partial<Mating>) =>
    matings.map((mating) => (mating === old ? { ...old, ...fields } : mating));

  if (reproStatus === 'Lactating')
    return current ? replace(current, { result: 'born', resultDate: today }) : matings;
  if (!takesBredDate(reproStatus))
    return matings.map((mating) =>
      open.includes(mating) ? { ...mating, result: 'empty', resultDate: today } : mating,
    );

  const result = reproStatus === 'Pregnant' ? 'pregnant' : 'unchecked';
  const latest =
    current ??
    matings.find((mating) => mating.result !== 'born' && bredDate !== null && mating.date === bredDate);
  if (!latest) return matings;
  const date = bredDate ?? latest.date;
  const outcome = {
    date,
    result,
    resultDate: result === 'pregnant' || date === null ? today : null,
  } as const;
  // One pregnancy can't follow another within the season, so that is a correction.
  const isNewFrom =
    result === 'pregnant' && latest.result === 'pregnant' ? SHORTEST_GESTATION : REPEAT_AFTER_DAYS;
  if (date && latest.date && daysBetween(latest.date, date) >= isNewFrom) {
    return [...matings, { ...blankMating(createId(), dam.id, latest.statusBefore), ...outcome }];
  }
  return current && date === latest.date && result === latest.result ? matings : replace(latest, outcome);
}
