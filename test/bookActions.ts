import { readImportFile } from '@/documents/import/readFile';
import { unchangedInput } from '@/models/animalRules';
import { currentDay } from '@/models/dates';
import { UNKNOWN_SIRE, YES } from '@/models/doubts';
import { blankOrder } from '@/models/group/order';
import { inSequence, withAnswers } from '@/storage/actions/action';
import { saveAnimal } from '@/storage/actions/animals';
import { makeBackup } from '@/storage/actions/backup';
import { actOnGroup } from '@/storage/actions/group/group';
import { importRows, planWith } from '@/storage/actions/import';
import { setTodaysScore } from '@/storage/actions/records';
import { prepareRestore, prepareUndoRestore } from '@/storage/actions/restore';
import { savePreferences } from '@/storage/actions/settings';
import { readBackup } from '@/storage/backup/readBackup';
import { cachedRecords } from '@/storage/historyCache';

import { anAnimal, inputOf } from './animals';

/** Runs an action and gives each doubt the answer of `choose`, by default to go on. `asked` lists the doubts. */
export async function answering(book, action, choose = () => YES) {
  const [answers, asked] = [{}, []];
  for (;;) {
    const outcome = await book.run(withAnswers(action, answers));
    if (outcome.kind !== 'doubtful') return { ...outcome, asked };
    asked.push(outcome.doubt);
    answers[outcome.doubt.key] = choose(outcome.doubt);
  }
}

const keepingSire = (doubt) => (doubt.asks === 'forSire' ? (doubt.presentSireId ?? UNKNOWN_SIRE) : YES);

/** Saves an animal whose id is its tag, with today's score if one is given. */
export const add = (book, tag, fields = {}, score = null) =>
  answering(
    book,
    inSequence(
      saveAnimal(tag, inputOf(anAnimal(tag, fields))),
      ...(score ? [setTodaysScore(tag, score)] : []),
    ),
    keepingSire,
  );

export const editing = (book, id, fields) =>
  saveAnimal(id, { ...unchangedInput(book.state.herd.get(id)), ...fields });

export const edit = (book, id, fields) => answering(book, editing(book, id, fields), keepingSire);

export const setPreferences = (book, fields) =>
  book.run(savePreferences({ ...book.state.settings, ...fields }));

export async function recordsFor(book, name, animalId) {
  await book.load(name, [animalId]);
  return cachedRecords(book.state.histories[name], animalId);
}

export async function planOf(book, content, answers = {}) {
  const sheets = await readImportFile(Buffer.from(content), 'utf-8', 'PEN');
  return (await book.preview(planWith(sheets, answers))).plan;
}

export const importText = async (book, content, answers, importId = book.createId()) =>
  book.run(importRows(await planOf(book, content, answers), importId));

export const csvOf = (prefix, count) =>
  ['ear_tag,breed,sex', ...Array.from({ length: count }, (_, i) => `${prefix}-${i},Suri,F`)].join('\n');

export const aFiberRecord = (id, animalId, fields = {}) => ({
  id,
  animalId,
  shearDate: '2025-11-15',
  fleeceWeightKg: 2.4,
  micron: 19.5,
  sdMicron: null,
  comfortFactorPct: null,
  stapleLengthMm: null,
  isDemo: false,
  ...fields,
});

export const aMating = (id, damId, sireId, fields = {}) => ({
  id,
  damId,
  sireId,
  date: '2026-02-01',
  result: 'unchecked',
  resultDate: null,
  lastDate: null,
  notedDate: null,
  isDemo: false,
  ...fields,
});

/** Makes a backup and marks it as saved. */
export async function backUp(book) {
  const { bytes, markSaved } = await book.preview(makeBackup);
  await book.run(markSaved);
  return bytes;
}

export async function restoreFile(session, bytes) {
  const backup = await readBackup(bytes);
  return session.restore((await session.phase.book?.preview(prepareRestore(backup))) ?? { backup });
}

export async function undoRestore(session) {
  const prepared = await session.phase.book.preview(prepareUndoRestore);
  return prepared.kind === 'prepared' ? session.restore(prepared) : prepared;
}

export const ordering = (ids, action, fields = {}) =>
  actOnGroup(ids, { ...blankOrder(action, currentDay()), ...fields });
