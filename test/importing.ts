import { randomUUID } from 'node:crypto';

import { planImport } from '@/documents/import/plan';
import { recordsOf } from '@/documents/import/planRecords';
import { readImportFile } from '@/documents/import/readFile';
import { describeProblem } from '@/documents/import/report';
import { createLocale } from '@/i18n/locale';
import { categoryOn } from '@/models/category';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { NO_CONSTRAINTS } from '@/models/herdRules';
import { NONSTOP } from '@/models/pace';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { reproStateOf } from '@/selectors/damHistories';

import { TODAY } from './animals';

export const english = createLocale('en-US');

export function importContext({ herd = Herd.empty, fiber = [], matings = [], ...preferences } = {}) {
  return {
    herd,
    preferences: { ...DEFAULT_SETTINGS, ...preferences },
    today: TODAY,
    deleted: [],
    pace: NONSTOP,
    readConstraints: async () => () => NO_CONSTRAINTS,
    readFiber: async () => groupBy(fiber, (record) => record.animalId),
    readMatings: async () => groupBy(matings, (mating) => mating.damId),
  };
}

/** Plans an import, and lays the result out by ear tag for easy assertions. */
export async function importFile(content, { encoding = 'utf-8', answers = {}, ...options } = {}) {
  const context = importContext(options);
  const sheets = await readImportFile(Buffer.from(content), encoding, context.preferences.currency);
  if ('code' in sheets) return { refusal: sheets };
  const plan = await planImport(sheets, answers, context);
  const { animals: records, fiberRecords, matings } = recordsOf(plan, randomUUID, `${TODAY}T12:00:00.000Z`);
  const herd = context.herd.changed(records, []);
  const tagOf = (id) => herd.get(id)?.earTag ?? null;
  const book = { herd, matings: groupBy(matings.save, (mating) => mating.damId), today: TODAY };
  const asShown = (animal) => {
    const { id, sireId, damId, ...fields } = animal;
    const { reproStatus, bredDate } = reproStateOf(animal, book);
    return {
      ...fields,
      category: categoryOn(animal, TODAY),
      reproStatus,
      bredDate,
      sire: tagOf(sireId),
      dam: tagOf(damId),
    };
  };
  const eachProblem = (show) => plan.rows.flatMap((row) => row.problems.map((problem) => show(row, problem)));
  return {
    plan,
    refusal: plan.blocker,
    /** Without the columns that their headings explain. */
    questions: plan.questions.filter(({ kind, assumed }) => kind !== 'column' || !assumed),
    records,
    fiberRecords,
    herd,
    matings: matings.save,
    animals: Object.fromEntries(records.map((animal) => [animal.earTag, asShown(animal)])),
    outcomes: plan.rows.map((row) => row.outcome),
    problems: eachProblem(
      (row, { level, column, issue }) => `${row.rowNumber} ${level} ${column} ${issue.code}`,
    ),
    messages: eachProblem((row, problem) => describeProblem(plan, row, problem, english)),
  };
}

/** Imports one female for each cell of a column; gives each one's field, or its first problem's code. */
export async function importColumn(heading, field, cells, { delimiter = ',', ...options } = {}) {
  const lines = cells.map((cell, index) => [`A-${index}`, 'Suri', 'F', `"${cell}"`].join(delimiter));
  const { plan, animals } = await importFile(
    [['ear_tag', 'breed', 'sex', heading].join(delimiter), ...lines].join('\n'),
    options,
  );
  return plan.rows.map((row) => (row.animal ? animals[row.earTag][field] : row.problems[0].issue.code));
}
