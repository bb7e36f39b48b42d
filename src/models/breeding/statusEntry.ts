// The status and the bred date of the form and the import are a short way to enter matings and their results.
import { takesBredDate } from '@/models/animalRules';
import { dayNumber } from '@/models/dates';
import type { MatingResult } from '@/models/enums';
import type { CalendarDay, Mating, ReproState } from '@/models/types';

import { CHECK_AFTER_DAYS, dayOfResult, daysOfMating, SEASON_GAP_DAYS, USUAL_GESTATION } from './calendar';
import { matingNear } from './damFacts';
import { editsOf, historyAfter, unregisteredNursing, type DamHistory, type MatingEdits } from './damHistory';
import { afterBirths, hasEnded, hasLapsed, spansOf } from './spans';

export const NO_EDITS: MatingEdits = { save: [], remove: [] };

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
  // No new pregnancy can be known so soon after a result, so that result was a slip.
  const isTakenBack = (mating: Mating) =>
    hasEnded(mating) &&
    (note.result === 'pregnant' || (mating.date === null && mating.result === 'empty')) &&
    dayNumber(note.notedDate!) - dayOfResult(mating) < CHECK_AFTER_DAYS;
  return latest
    ? awaited.find(({ mating }) => mating.date === null)?.mating
    : matings.filter(isTakenBack).pop();
}

function asCarrying(history: DamHistory, note: Mating): MatingEdits {
  const meant = matingMeantBy(note, history);
  if (!meant) return editsOf(history, [note]);
  const date = meant.lastDate ? meant.date : (note.date ?? meant.date);
  return editsOf(history, [{ ...withResultOf(note, meant), date }]);
}

function asNursing(history: DamHistory, note: Mating): MatingEdits {
  const atTerm = history.awaited.find(
    ({ mating, first }) => mating.date === null || dayOfResult(note) - first >= USUAL_GESTATION.min,
  );
  if (atTerm) return editsOf(history, [withResultOf(note, atTerm.mating)]);
  const { weaning } = unregisteredNursing(history, history.today);
  return weaning ? editsOf(history, [], [weaning.id]) : editsOf(history, [note]);
}

function asOpen(history: DamHistory, note: Mating): MatingEdits {
  const emptied = history.awaited.map(({ mating }) => withResultOf(note, mating));
  const { birth, weaning } = unregisteredNursing(history, history.today);
  if (birth?.notedDate === note.notedDate && birth.date === null)
    return editsOf(history, emptied, [birth.id]);
  return editsOf(history, birth && !weaning ? [...emptied, note] : emptied);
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
  const isNewMating = date !== null && edits.save[0].id === noteId;
  const changesAnything =
    reproStatus === 'Open' || isNewMating || outlineOf(historyAfter(history, edits)) !== outlineOf(history);
  return changesAnything ? edits : NO_EDITS;
}

/** The bred date to offer with Bred or Pregnant, so that setting the status back restores her mating. */
export function likelyBredDate({ matings, births, awaited, today }: DamHistory): CalendarDay | null {
  const registered = births.filter(({ isRough }) => !isRough);
  const spans = awaited.length > 0 ? awaited : afterBirths(spansOf(matings), registered);
  return spans.filter((span) => !hasLapsed(span, dayNumber(today))).pop()?.mating.date ?? null;
}
