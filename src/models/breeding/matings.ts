import { endsReproduction, takesBredDate } from '@/models/animalRules';
import { daysAfter, daysBetween } from '@/models/dates';
import type { ReproStatus } from '@/models/enums';
import { compareText } from '@/models/text';
import type { Animal, CalendarDay, Mating, MatingOutcome } from '@/models/types';

// What a dam's matings say about her now.
export const CHECK_FROM_DAYS = 14;
export const GESTATION_DAYS = 342;
export const SHORTEST_GESTATION = 310;
export const LONGEST_GESTATION = 385;

/** An unchecked mating is of no more interest once she is mated again after a whole season without. */
const FORGOTTEN_AFTER_DAYS = 550;

/** The id of a mating that only the dam's own fields tell of. It gets a real one when it is first stored. */
export const NOTED = 'noted';

export type ReproState = Pick<Animal, 'reproStatus' | 'bredDate'>;

export function dayOfMating({ date, resultDate }: Mating): CalendarDay {
  return date ?? resultDate ?? '';
}

export function dueDateOf({ date }: Mating): CalendarDay | null {
  return date && daysAfter(date, GESTATION_DAYS);
}

export function isLoss({ result }: MatingOutcome): boolean {
  return result === 'empty' || result === 'aborted';
}

export function oldestFirst(matings: readonly Mating[]): Mating[] {
  return matings.slice().sort((a, b) => compareText(dayOfMating(a), dayOfMating(b)));
}

/** A birth without its cria has only a rough date, so it ends no mating that may have followed it. */
function endsMatingOf(day: CalendarDay, { result, resultDate, criaId }: Mating): boolean {
  if (result !== 'born' || resultDate === null) return false;
  return criaId === null ? daysBetween(day, resultDate) >= SHORTEST_GESTATION : day < resultDate;
}

/**
 * Those that may still bring a cria, oldest first. A birth ends every mating before it. A repeat in the same season
 * takes the place of an unchecked one, but never of a pregnancy.
 */
export function openMatings(matings: readonly Mating[]): Mating[] {
  const sorted = oldestFirst(matings);
  return sorted.filter((mating, index) => {
    if (mating.result === 'born' || isLoss(mating)) return false;
    const day = dayOfMating(mating);
    if (sorted.some((other) => endsMatingOf(day, other))) return false;
    const gaps = sorted.slice(index + 1).flatMap(({ date }) => (date === null ? [] : daysBetween(day, date)));
    return (
      mating.result === 'pregnant' ||
      gaps.every((gap) => gap >= SHORTEST_GESTATION && gap <= FORGOTTEN_AFTER_DAYS)
    );
  });
}

export function blankMating(id: string, damId: string, statusBefore: ReproStatus): Mating {
  return {
    id,
    damId,
    sireId: null,
    date: null,
    result: 'unchecked',
    resultDate: null,
    criaId: null,
    statusBefore,
    beforeBirth: null,
    isDemo: false,
  };
}

/** Her own matings among these, and one more if she was set to Bred or Pregnant without any. */
export function matingsOfDam(dam: Animal, records: readonly Mating[], today: CalendarDay): Mating[] {
  const own = records.filter(({ damId }) => damId === dam.id);
  if (!takesBredDate(dam.reproStatus) || openMatings(own).length > 0) return own;
  const result = dam.reproStatus === 'Pregnant' ? 'pregnant' : 'unchecked';
  // Without a date of its own, it counts as her latest.
  return [
    ...own,
    {
      ...blankMating(NOTED, dam.id, 'Open'),
      date: dam.bredDate,
      result,
      resultDate: dam.bredDate ? null : today,
    },
  ];
}

/** Undefined if no mating is open, when the breeder's own choice stands. */
export function stateOfOpen(matings: readonly Mating[]): ReproState | undefined {
  const latest = openMatings(matings).pop();
  return latest && { reproStatus: latest.result === 'pregnant' ? 'Pregnant' : 'Bred', bredDate: latest.date };
}

/** A birth counts on its own day, so that it comes after the repeats of its mating. */
function lastEvent(matings: readonly Mating[]): Mating | undefined {
  const dayOfEvent = (mating: Mating) =>
    mating.result === 'born' ? (mating.resultDate ?? '') : dayOfMating(mating);
  return [...matings].sort((a, b) => compareText(dayOfEvent(a), dayOfEvent(b))).pop();
}

/** Her status and bred date once her matings have changed. */
export function stateAfterMatings(
  dam: Animal,
  before: readonly Mating[],
  after: readonly Mating[],
): ReproState {
  if (endsReproduction(dam.status)) return dam;
  const open = stateOfOpen(after);
  if (open) return open;

  const [previous, last] = [lastEvent(before), lastEvent(after)];
  const isSame = previous?.id === last?.id && previous?.result === last?.result;
  if (isSame && !stateOfOpen(before)) return dam;
  const isTakenBack = previous && !after.some(({ id }) => id === previous.id);
  if (isTakenBack && (last?.resultDate ?? '') <= dayOfMating(previous))
    return { reproStatus: previous.statusBefore, bredDate: null };
  return { reproStatus: last?.result === 'born' ? 'Lactating' : 'Open', bredDate: null };
}

/** What deleting a record that is added now should put back. */
export function statusToKeep(dam: Animal, matings: readonly Mating[]): ReproStatus {
  return openMatings(matings)[0]?.statusBefore ?? dam.reproStatus;
}
