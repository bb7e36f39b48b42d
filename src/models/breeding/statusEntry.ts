// The status and the bred date of the form and the import are a short way to enter matings and their results.
import { takesBredDate } from '@/models/animalRules';
import { dayNumber } from '@/models/dates';
import type { MatingResult } from '@/models/enums';
import type { CalendarDay, Mating, ReproState } from '@/models/types';

import { CHECK_AFTER_DAYS, dayOfResult, daysOfMating, SEASON_GAP_DAYS } from './calendar';
import { isStillbirth, matingNear } from './damFacts';
import { editsOf, historyAfter, unregisteredNursing, type DamHistory, type MatingEdits } from './damHistory';
import { hasEnded } from './spans';

const NO_EDITS: MatingEdits = { save: [], remove: [] };

/** A mating that is known only by what came of it. */
export function noteOf(id: string, damId: string, result: MatingResult, day: CalendarDay): Mating {
  const resultDate = result === 'unchecked' ? null : day;
  return {
    id,
    damId,
    sireId: null,
    date: null,
    lastDate: null,
    notedDate: day,
    result,
    resultDate,
    isDemo: false,
  };
}

const withResultOf = ({ result, resultDate }: Mating, mating: Mating): Mating => ({
  ...mating,
  result,
  resultDate,
});

/** A date that was only typed moves with the field, unless a later one can be a repeat. */
function isCorrectionOf(mating: Mating, note: Mating): boolean {
  if (mating.notedDate === null || mating.result !== note.result) return false;
  const shift = daysOfMating(note).first - daysOfMating(mating).first;
  return (
    mating.date === null || (Math.abs(shift) < SEASON_GAP_DAYS && (shift < 0 || note.result === 'pregnant'))
  );
}

function matingMeantBy(note: Mating, { matings, awaited }: DamHistory): Mating | undefined {
  const latest = awaited[awaited.length - 1]?.mating;
  if (note.date)
    return matingNear(note, matings) ?? (latest && isCorrectionOf(latest, note) ? latest : undefined);
  return awaited.find(({ mating }) => mating.date === null)?.mating;
}

/**
 * What takes back her latest ending, which this note says was a slip. Open can be taken back at any time. A result or
 * a birth can only while no new pregnancy could be known.
 */
function takingBack(history: DamHistory, note: Mating): MatingEdits & { isRecent: boolean } {
  const today = dayNumber(note.notedDate!);
  const endings = history.records.filter(
    (record) => hasEnded(record) && !isStillbirth(record) && dayOfResult(record) <= today,
  );
  const day = Math.max(...endings.map(dayOfResult));
  const isRecent = today - day < CHECK_AFTER_DAYS;
  const matched = new Set([...history.notesOf.values()].flat());
  const latest = history.awaited.length > 0 ? [] : endings.filter((record) => dayOfResult(record) === day);
  return {
    isRecent,
    save: latest
      .filter((record) => isRecent && !matched.has(record))
      .map((record) => ({ ...withResultOf(note, record), isDemo: false })),
    remove: latest
      .filter((record) => matched.has(record) && (isRecent || record.result === 'empty'))
      .map(({ id }) => id),
  };
}

function asCarrying(history: DamHistory, note: Mating): MatingEdits {
  const back = takingBack(history, note);
  const restored = historyAfter(history, back);
  const latest = history.awaited.length === 0 && restored.awaited[restored.awaited.length - 1]?.mating;
  const isUndatedSlip =
    back.isRecent && (note.result === 'pregnant' || (restored.bredDate === null && !history.isNursing));
  if (latest && (note.date ? note.date === latest.date : isUndatedSlip)) {
    const more = editsOf(
      restored,
      latest.result === note.result ? [] : [withResultOf(note, latest)],
      back.remove,
    );
    return {
      save: [...back.save.filter(({ id }) => id !== more.save[0]?.id), ...more.save],
      remove: more.remove,
    };
  }
  const meant = matingMeantBy(note, history);
  if (!meant) return editsOf(history, [note]);
  const date = meant.lastDate ? meant.date : (note.date ?? meant.date);
  return editsOf(history, [{ ...withResultOf(note, meant), date }]);
}

function asNursing(history: DamHistory, note: Mating): MatingEdits {
  const undated = history.awaited.find(({ mating }) => mating.date === null);
  if (undated) return editsOf(history, [withResultOf(note, undated.mating)]);
  const { weaning } = unregisteredNursing(history, history.today);
  return weaning ? editsOf(history, [], [weaning.id]) : editsOf(history, [note]);
}

/** The note ends her matings and leaves their checks on record. One that it can't tell of takes the result itself. */
function asOpen(history: DamHistory, note: Mating): MatingEdits {
  const { notesOf } = historyAfter(history, { save: [note], remove: [] });
  const emptied = history.awaited
    .filter(({ mating }) => !notesOf.get(mating.id)?.includes(note))
    .map(({ mating }) => withResultOf(note, mating));
  const { birth, weaning } = unregisteredNursing(history, history.today);
  const isSlip = birth?.notedDate === note.notedDate && birth.date === null;
  const isNeeded = emptied.length < history.awaited.length || (birth && !weaning && !isSlip);
  return editsOf(history, isNeeded ? [...emptied, note] : emptied, isSlip ? [birth.id] : []);
}

const ENTRIES = {
  Bred: ['unchecked', asCarrying],
  Pregnant: ['pregnant', asCarrying],
  Lactating: ['born', asNursing],
  Open: ['empty', asOpen],
} as const;

const outlineOf = ({ isNursing, awaited }: DamHistory) =>
  JSON.stringify([isNursing, awaited.map(({ mating }) => [mating.date, mating.result === 'pregnant'])]);

/** What to store for a status that is set by hand. Nothing, if her history says as much already. */
export function enterStatus(
  history: DamHistory,
  { reproStatus, bredDate }: ReproState,
  noteId: string,
): MatingEdits {
  const date = takesBredDate(reproStatus) ? bredDate : null;
  const isShown = reproStatus === history.reproStatus && (date ?? history.bredDate) === history.bredDate;
  if (isShown || reproStatus === 'NotApplicable' || reproStatus === 'ActiveSire') return NO_EDITS;

  const { dam, today } = history;
  const [result, editsFor] = ENTRIES[reproStatus];
  const note = { ...noteOf(noteId, dam.id, result, date ? today : (dam.leftDate ?? today)), date };
  const edits = editsFor(history, note);
  const isNewMating = date !== null && edits.save[0]?.id === noteId;
  const changesAnything =
    reproStatus === 'Open' || isNewMating || outlineOf(historyAfter(history, edits)) !== outlineOf(history);
  return changesAnything ? edits : NO_EDITS;
}

/** The bred date to offer with Bred or Pregnant, so that setting the status back restores her mating. */
export function likelyBredDate(history: DamHistory): CalendarDay | null {
  return historyAfter(history, takingBack(history, noteOf('', '', 'pregnant', history.today))).bredDate;
}
