// Runs the app's import on a file, in a book that is only in memory, and prints the result as JSON.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { planImport, type ImportPlan } from '@/documents/import/plan';
import { recordsOf } from '@/documents/import/planRecords';
import { KEEP_PARENTS, UPDATE, type Answers } from '@/documents/import/questions';
import { readImportFile } from '@/documents/import/readFile';
import { describeProblem, totalsOf } from '@/documents/import/report';
import { MAX_FILE_BYTES, TOO_LARGE, type Encoding } from '@/documents/table/readSheets';
import { createLocale } from '@/i18n/locale';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { FIBER_MEASURES } from '@/models/enums';
import { groupBy } from '@/models/groups';
import { Herd } from '@/models/herd';
import { NO_COMMITMENTS } from '@/models/herdRules';
import type { Refusal } from '@/models/importIssues';
import { recordOf } from '@/models/recordOf';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { compareText } from '@/models/text';
import type { FiberRecord, Mating } from '@/models/types';
import { reproStateOf } from '@/selectors/damHistories';

const USAGE =
  'Usage: npm run -s check-csv -- FILE [--encoding windows-1252] [--onto HERD_FILE] [--update] [--keep-parents]';
const locale = createLocale('en-US');
const today = currentDay();

interface Book {
  herd: Herd;
  fiber: FiberRecord[];
  matings: Mating[];
}

const fiberByAnimal = ({ fiber }: Book) => groupBy(fiber, (record) => record.animalId);

const matingsByDam = ({ matings }: Book) => groupBy(matings, (mating) => mating.damId);

/** Imports the file into the book. */
async function importInto(
  book: Book,
  file: string,
  encoding: Encoding,
  answers: Answers,
): Promise<ImportPlan | Refusal> {
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (statSync(path).size > MAX_FILE_BYTES) return TOO_LARGE;
  const sheets = await readImportFile(readFileSync(path), encoding, DEFAULT_SETTINGS.currency);
  if ('code' in sheets) return sheets;
  const plan = await planImport(sheets, answers, {
    herd: book.herd,
    preferences: DEFAULT_SETTINGS,
    today,
    // One earlier file brings either animals or records of animals that are not there, so there are no records yet.
    readCommitments: async () => () => NO_COMMITMENTS,
    readFiber: async () => fiberByAnimal(book),
    readMatings: async () => matingsByDam(book),
  });
  const { animals, fiberRecords, matings } = recordsOf(plan, randomUUID, new Date().toISOString());
  book.herd = book.herd.changed(animals, []);
  book.fiber = fiberRecords;
  const replaced = new Set([...matings.remove, ...matings.save.map(({ id }) => id)]);
  book.matings = [...book.matings.filter(({ id }) => !replaced.has(id)), ...matings.save];
  return plan.blocker ?? plan;
}

/** In the file's order, then the rest of the herd. */
function listAnimals(book: Book, plan: ImportPlan): object[] {
  const { herd } = book;
  const animals = [
    ...new Set([...plan.rows.flatMap((row) => herd.withTag(row.earTag) ?? []), ...herd.animals]),
  ];
  const ids = animals.map((animal) => animal.id);
  const [inbreeding, inbreedingAll] = [herd.pedigree.sixGenerations(ids), herd.pedigree.allGenerations(ids)];
  const fiber = fiberByAnimal(book);
  const breeding = { herd, matings: matingsByDam(book), today };
  return animals.map((animal, index) => {
    const { reproStatus, bredDate } = reproStateOf(animal, breeding);
    const { id, sireId, damId, maleStatus, isDemo, createdAt, updatedAt, ...fields } = animal;
    return {
      ...fields,
      fiberColor: fields.fiberColor || null,
      category: categoryOn(animal, today),
      reproStatus,
      bredDate,
      sireTag: herd.get(sireId)?.earTag ?? null,
      damTag: herd.get(damId)?.earTag ?? null,
      inbreeding: inbreeding[index],
      inbreedingAll: inbreedingAll[index],
      fiber: (fiber.get(id) ?? [])
        .sort((a, b) => compareText(a.shearDate, b.shearDate))
        .map((record) => ({
          shearDate: record.shearDate,
          ...recordOf(FIBER_MEASURES, (measure) => record[measure]),
        })),
    };
  });
}

async function check(): Promise<object> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string', default: 'utf-8' },
      onto: { type: 'string' },
      update: { type: 'boolean' },
      'keep-parents': { type: 'boolean' },
    },
  });
  const { encoding } = values;
  if (positionals.length !== 1 || (encoding !== 'utf-8' && encoding !== 'windows-1252'))
    throw new Error(USAGE);

  const book: Book = { herd: Herd.empty, fiber: [], matings: [] };
  const first = values.onto ? await importInto(book, values.onto, encoding, {}) : undefined;
  if (first && 'code' in first) throw new Error(`${values.onto}: ${locale.refusal(first)}`);
  const plan = await importInto(book, positionals[0], encoding, {
    [UPDATE]: values.update ? UPDATE : undefined,
    [KEEP_PARENTS]: values['keep-parents'] ? KEEP_PARENTS : undefined,
  });
  if ('code' in plan)
    return { refusal: locale.refusal(plan), added: 0, updated: 0, skipped: 0, problems: [], animals: [] };

  const { added, updated, skipped } = totalsOf(plan);
  const problems = plan.rows.flatMap((row) =>
    row.problems.map((problem) => ({
      row: row.rowNumber,
      level: problem.level,
      field: problem.column,
      message: describeProblem(plan, row, problem, locale),
    })),
  );
  return {
    refusal: null,
    added,
    updated,
    skipped,
    problems,
    ignoredColumns: plan.ignoredColumns,
    animals: listAnimals(book, plan),
  };
}

check().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
