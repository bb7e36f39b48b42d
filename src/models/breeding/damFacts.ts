// One mating or birth can be on record twice: as a status that was noted, and as the mating or the cria itself.
// They are matched here and not when saving, so that the order of entry can't matter.
import { hasMonth } from '@/models/birthDates';
import { dayNumber } from '@/models/dates';
import { compareText } from '@/models/text';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import {
  canLeadTo,
  CHECK_AFTER_DAYS,
  dayOfResult,
  daysOfDate,
  daysOfMating,
  POSSIBLE_GESTATION,
  type Days,
} from './calendar';
import { openSpans, type Birth } from './spans';

export interface DamFacts {
  /** Each with the latest result that any of its records has. */
  matings: Mating[];
  /** Oldest first. */
  births: Birth[];
  /** The id of the mating that a note tells of, by the note's. */
  matingOfNote: Map<string, string>;
}

export const isFuture = ({ date, notedDate }: Mating, today: CalendarDay): boolean =>
  (date ?? notedDate!) > today;

/** The nearest mating that a noted bred date can stand for. After a result, a new date is a new mating. */
export function matingNear(note: Mating, matings: readonly Mating[]): Mating | undefined {
  const day = dayNumber(note.date!);
  function gapTo(mating: Mating): number {
    const { first, last } = daysOfMating(mating);
    if (day >= first && day <= last) return 0;
    const [earlier, laterDay] = day < first ? [note, first] : [mating, day];
    const isSettled = earlier.result !== 'unchecked' && dayOfResult(earlier) <= laterDay;
    return isSettled ? Infinity : Math.max(first - day, day - last);
  }
  return matings
    .filter((mating) => mating.date !== null && gapTo(mating) <= CHECK_AFTER_DAYS)
    .sort((a, b) => gapTo(a) - gapTo(b))[0];
}

function isBirthOf(mating: Mating, cria: Days): boolean {
  return mating.date
    ? canLeadTo(daysOfMating(mating), cria)
    : Math.abs(cria.first - dayOfResult(mating)) < POSSIBLE_GESTATION.min;
}

/** What had happened by that day. A registered cria takes the place of a "born, no cria registered". */
function asOf(
  day: CalendarDay,
  records: readonly Mating[],
  crias: readonly Days[],
): Omit<DamFacts, 'matingOfNote'> {
  const births: Birth[] = crias.filter(({ first }) => first <= dayNumber(day));
  const matings = records.flatMap((mating): Mating[] => {
    if (isFuture(mating, day)) return [];
    if ((mating.resultDate ?? '') > day) return [{ ...mating, result: 'unchecked', resultDate: null }];
    if (mating.result !== 'born' || !births.some((cria) => isBirthOf(mating, cria))) return [mating];
    return mating.date ? [{ ...mating, result: 'pregnant', resultDate: null }] : [];
  });
  for (const mating of matings) {
    if (mating.result !== 'born' && mating.result !== 'stillborn') continue;
    const first = dayOfResult(mating);
    const last = Math.max(first, daysOfMating(mating).first + POSSIBLE_GESTATION.min);
    births.push({ first, last, isRough: mating.result === 'born' });
  }
  return { matings, births: births.sort((a, b) => a.first - b.first) };
}

/** The latest mating that was open, and old enough, when this was noted with no date. */
function matingBehind(note: Mating, dated: readonly Mating[], crias: readonly Days[]): Mating | undefined {
  const { matings, births } = asOf(note.notedDate!, dated, crias);
  const span = openSpans(matings, births, dayNumber(note.notedDate!))
    .filter(({ first }) => first <= daysOfMating(note).last)
    .pop();
  return dated.find(({ id }) => id === span?.mating.id);
}

const notingOrder = ({ date, notedDate }: Mating) => `${date ? 0 : 1} ${notedDate}`;

export function damFacts(
  records: readonly Mating[],
  offspring: readonly Animal[],
  today: CalendarDay,
): DamFacts {
  // A year can't tell one season's birth from the next.
  const crias = offspring.flatMap(({ birthDate }) => (hasMonth(birthDate) ? daysOfDate(birthDate) : []));
  const notes = records.filter(({ notedDate }) => notedDate !== null);
  const dated = records.filter(({ notedDate }) => notedDate === null);
  const undated: Mating[] = [];
  const matingOfNote = new Map<string, string>();

  for (const note of notes.sort((a, b) => compareText(notingOrder(a), notingOrder(b)))) {
    if (isFuture(note, today)) continue;
    const mating = note.date ? matingNear(note, dated) : matingBehind(note, dated, crias);
    if (!mating) {
      (note.date ? dated : undated).push(note);
      continue;
    }
    matingOfNote.set(note.id, mating.id);
    const { result, resultDate } = note;
    if (mating.result === 'unchecked' || (result !== 'unchecked' && dayOfResult(note) >= dayOfResult(mating)))
      dated[dated.indexOf(mating)] = { ...mating, result, resultDate };
  }
  return { ...asOf(today, dated.concat(undated), crias), matingOfNote };
}
