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
/** Beyond the usual range, a birth goes to a mating only on the breeder's word, and beyond this one never. */
const POSSIBLE_GESTATION = { min: 270, max: 420 };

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

export function isPossibleGestation(mated: CalendarDay, born: CalendarDay): boolean {
  const days = daysBetween(mated, born);
  return days >= POSSIBLE_GESTATION.min && days <= POSSIBLE_GESTATION.max;
}

function isNextSeason(earlier: CalendarDay, later: CalendarDay): boolean {
  const days = daysBetween(earlier, later);
  return days >= SHORTEST_GESTATION && days <= FORGOTTEN_AFTER_DAYS;
}

/** Whether she was mated again after this birth, whose date is then the day of entering it and not the true one. */
export function followsBirth(mating: Mating, birth: CalendarDay, matings: readonly Mating[]): boolean {
  const { date } = mating;
  if (date === null || daysBetween(date, birth) >= POSSIBLE_GESTATION.min) return false;
  return matings.some(
    (other) =>
      other.date !== null &&
      isNextSeason(other.date, date) &&
      (other.result === 'born' ? other.resultDate === birth : !isLoss(other)),
  );
}

/** A birth without its cria has only a rough date, so it ends no mating that may have followed it. */
function isEndedByBirth(mating: Mating, matings: readonly Mating[]): boolean {
  const day = dayOfMating(mating);
  return matings.some(({ result, resultDate: birth, criaId }) => {
    if (result !== 'born' || birth === null || birth <= day) return false;
    return criaId === null
      ? daysBetween(day, birth) >= SHORTEST_GESTATION
      : !followsBirth(mating, birth, matings);
  });
}

/** A repeat in the same season takes the place of an unchecked mating at once, and of a pregnancy by its own result. */
function isReplacedBy(mating: Mating, later: Mating): boolean {
  if (later.date === null) return false;
  const day = dayOfMating(mating);
  if (mating.result !== 'pregnant') return !isNextSeason(day, later.date);
  if (mating.id === NOTED || daysBetween(day, later.date) >= SHORTEST_GESTATION) return false;
  const [found, foundLater] = [mating.resultDate ?? day, later.resultDate ?? later.date];
  // Pregnant and empty on one day say which of the two matings took.
  return isLoss(later) ? foundLater > found : later.result === 'pregnant' && foundLater >= found;
}

/** Those that may still bring a cria, oldest first. */
export function openMatings(matings: readonly Mating[]): Mating[] {
  const sorted = matings.length > 1 ? oldestFirst(matings) : matings;
  return sorted.filter(
    (mating, index) =>
      (mating.result === 'pregnant' || mating.result === 'unchecked') &&
      !isEndedByBirth(mating, sorted) &&
      !sorted.some((later, laterIndex) => laterIndex > index && isReplacedBy(mating, later)),
  );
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
    planBefore: null,
    isDemo: false,
  };
}

/** The mating that a dam's own fields tell of, if she was set to Bred or Pregnant. */
function notedMatings(dam: Animal, today: CalendarDay): Mating[] {
  if (!takesBredDate(dam.reproStatus)) return [];
  const result = dam.reproStatus === 'Pregnant' ? 'pregnant' : 'unchecked';
  // Without a date of its own, it counts as her latest.
  const resultDate = dam.bredDate && result === 'unchecked' ? null : today;
  return [{ ...blankMating(NOTED, dam.id, 'Open'), date: dam.bredDate, result, resultDate }];
}

/** Her own matings among these, and the noted one if none is open. */
export function matingsOfDam(dam: Animal, records: readonly Mating[], today: CalendarDay): Mating[] {
  const own = records.filter(({ damId }) => damId === dam.id);
  return openMatings(own).length > 0 ? own : own.concat(notedMatings(dam, today));
}

/** The open ones among those. */
export function openMatingsOfDam(dam: Animal, records: readonly Mating[], today: CalendarDay): Mating[] {
  const open = openMatings(records.filter(({ damId }) => damId === dam.id));
  return open.length > 0 ? open : openMatings(matingsOfDam(dam, records, today));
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
