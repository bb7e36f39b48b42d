// One mating or birth can be on record twice: as a status that was noted, and as the mating or the cria itself.
// They are matched here and not when saving, so that the order of entry can't matter.
import { hasMonth } from '@/models/birthDates';
import { dayNumber } from '@/models/dates';
import { addTo } from '@/models/groups';
import { compareText } from '@/models/text';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import {
  canLeadTo,
  CHECK_AFTER_DAYS,
  dayOfResult,
  daysOfDate,
  daysOfMating,
  POSSIBLE_GESTATION,
  USUAL_GESTATION,
  type Days,
} from './calendar';
import { openSpans, type Birth } from './spans';

export interface DamFacts {
  /** Each with the latest result that any of its records has. */
  matings: Mating[];
  /** Oldest first. */
  births: Birth[];
  /** The notes that tell of a mating, by its id. */
  notesOf: Map<string, Mating[]>;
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
): Omit<DamFacts, 'notesOf'> {
  const births: Birth[] = crias.filter(({ first }) => first <= dayNumber(day));
  const matings = records.flatMap((mating): Mating[] => {
    if (isFuture(mating, day)) return [];
    if ((mating.resultDate ?? '') > day) return [{ ...mating, result: 'unchecked', resultDate: null }];
    if (mating.result !== 'born' || !births.some((cria) => isBirthOf(mating, cria))) return [mating];
    return mating.date ? [{ ...mating, result: 'pregnant', resultDate: null }] : [];
  });
  for (const mating of matings) {
    if (mating.result !== 'born' && mating.result !== 'stillborn') continue;
    const isRough = mating.result === 'born';
    const first = dayOfResult(mating);
    const ownTerm = daysOfMating(mating).first + (isRough ? USUAL_GESTATION : POSSIBLE_GESTATION).min;
    births.push({
      first,
      last: Math.max(mating.resultDate ? daysOfDate(mating.resultDate).last : first, ownTerm),
      isRough,
    });
  }
  return { matings, births: births.sort((a, b) => a.first - b.first) };
}

/** Of the matings that were open, and old enough, when this was noted with no date. Only Open tells of them all. */
function matingsBehind(note: Mating, dated: readonly Mating[], crias: readonly Days[]): Mating[] {
  const { matings, births } = asOf(note.notedDate!, dated, crias);
  const open = openSpans(matings, births, dayNumber(note.notedDate!))
    .filter(({ first }) => first <= daysOfMating(note).last)
    .map(({ mating }) => mating);
  const carried = note.result === 'born' ? open.filter(({ result }) => result === 'pregnant') : [];
  const meant = note.result === 'empty' ? open : [...open, ...carried].slice(-1);
  return dated.filter(({ id }) => meant.some((mating) => mating.id === id));
}

/** A birth in its own right, as a cria is. */
export const isStillbirth = ({ date, result }: Mating): boolean => date === null && result === 'stillborn';

const SAME_DAY_ORDER = ['pregnant', 'born', 'empty'];
const isNote = (mating: Mating) => mating.notedDate !== null && !isStillbirth(mating);
const notingOrder = (note: Mating) =>
  `${note.date ? 0 : 1} ${note.notedDate} ${SAME_DAY_ORDER.indexOf(note.result) + 1}`;

export function damFacts(
  records: readonly Mating[],
  offspring: readonly Animal[],
  today: CalendarDay,
): DamFacts {
  // A year can't tell one season's birth from the next.
  const crias = offspring.flatMap(({ birthDate }) => (hasMonth(birthDate) ? daysOfDate(birthDate) : []));
  const notes = records.filter(isNote);
  const dated = records.filter((mating) => !isNote(mating));
  const undated: Mating[] = [];
  const notesOf = new Map<string, Mating[]>();

  for (const note of notes.sort((a, b) => compareText(notingOrder(a), notingOrder(b)))) {
    if (isFuture(note, today)) continue;
    const matings = note.date ? [matingNear(note, dated) ?? []].flat() : matingsBehind(note, dated, crias);
    if (matings.length === 0) (note.date ? dated : undated).push(note);
    const { result, resultDate } = note;
    for (const mating of matings) {
      addTo(notesOf, mating.id, note);
      if (
        mating.result === 'unchecked' ||
        (result !== 'unchecked' && dayOfResult(note) >= dayOfResult(mating))
      )
        dated[dated.indexOf(mating)] = { ...mating, result, resultDate };
    }
  }
  return { ...asOf(today, dated.concat(undated), crias), notesOf };
}
