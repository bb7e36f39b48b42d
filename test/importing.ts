import { randomUUID } from 'node:crypto';

import { planImport, recordsOf } from '@/documents/import/plan';
import { describeProblem } from '@/documents/import/report';
import { createLocale } from '@/i18n/locale';
import { Herd } from '@/models/herd';
import { DEFAULT_SETTINGS } from '@/models/settings';

import { TODAY } from './animals';

export const english = createLocale('en-US');

export function importContext({ herd = Herd.empty, ...preferences } = {}) {
  return {
    herd,
    preferences: { ...DEFAULT_SETTINGS, ...preferences },
    today: TODAY,
  };
}

/** Plans an import, and lays the result out by ear tag for easy assertions. */
export function importFile(content, { encoding = 'utf-8', ...context } = {}) {
  const reading = planImport(Buffer.from(content), encoding, importContext(context));
  if (reading.kind === 'refused') return { refusal: reading.refusal };
  const { plan } = reading;
  const animals = plan.rows
    .filter((row) => row.animal)
    .map(({ animal: { id, sireId, damId, ...fields }, sire, dam }) => [
      fields.earTag,
      { ...fields, sire: sire?.earTag ?? null, dam: dam?.earTag ?? null },
    ]);
  const eachProblem = (show) => plan.rows.flatMap((row) => row.problems.map((problem) => show(row, problem)));
  return {
    plan,
    records: recordsOf(plan, randomUUID, `${TODAY}T12:00:00.000Z`),
    animals: Object.fromEntries(animals),
    problems: eachProblem(
      (row, { level, column, issue }) => `${row.rowNumber} ${level} ${column} ${issue.code}`,
    ),
    messages: eachProblem((row, problem) => describeProblem(plan, row, problem, english)),
  };
}

/** Imports one female for each cell of a column; gives each one's field, or its first problem's code. */
export function importColumn(heading, field, cells, { delimiter = ',', ...context } = {}) {
  const lines = cells.map((cell, index) => [`A-${index}`, 'Suri', 'F', `"${cell}"`].join(delimiter));
  const { plan } = importFile(
    [['ear_tag', 'breed', 'sex', heading].join(delimiter), ...lines].join('\n'),
    context,
  );
  return plan.rows.map((row) => (row.animal ? row.animal[field] : row.problems[0].issue.code));
}
