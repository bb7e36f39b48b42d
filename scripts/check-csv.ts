import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { ImportPlan } from '@/documents/import/plan';
import { KEEP_PARENTS, UPDATE, type Answers } from '@/documents/import/questions';
import { readImportFile } from '@/documents/import/readFile';
import { describeProblem, totalsOf } from '@/documents/import/report';
import { TOO_LARGE, type Encoding } from '@/documents/table/readSheets';
import { createLocale } from '@/i18n/locale';
import { MAX_BOOK_BYTES } from '@/models/bookLimits';
import { solveHerd } from '@/models/breedingValues/solution';
import { TRAITS } from '@/models/breedingValues/traits';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { FIBER_MEASURES } from '@/models/enums';
import type { Failure } from '@/models/failure';
import { tagsIn } from '@/models/formerTags';
import type { Refusal } from '@/models/importIssues';
import { recordOf } from '@/models/recordOf';
import { finish } from '@/models/steps';
import { compareText } from '@/models/text';
import { reproStateOf } from '@/selectors/damHistories';
import { importRows, planWith } from '@/storage/actions/import';
import type { Device } from '@/storage/device';
import { HerdBook } from '@/storage/herdBook';
import { createMemoryRepository } from '@/storage/memoryRepository';

// Runs the app's import on a file, in a book that is only in memory, and prints the result as JSON.

const USAGE =
  'Usage: npm run -s check-csv -- FILE [--encoding windows-1252] [--onto HERD_FILE] [--update] [--keep-parents]';
const locale = createLocale('en-US');
const today = currentDay();

/** Nothing is kept, and an import makes no safety copy. */
const DEVICE = {
  keyValues: { getItem: async () => null, setItem: async () => {}, removeItem: async () => {} },
  safetyCopies: { removeAllBut: async () => {} },
  createId: randomUUID,
} as unknown as Device;

function succeeded<Outcome extends { kind: string }>(outcome: Outcome | Failure): Outcome {
  if (outcome.kind === 'failed') throw new Error((outcome as Failure).detail);
  return outcome as Outcome;
}

async function importInto(
  book: HerdBook,
  file: string,
  encoding: Encoding,
  answers: Answers,
): Promise<ImportPlan | Refusal> {
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (statSync(path).size > MAX_BOOK_BYTES) return TOO_LARGE;
  const sheets = await readImportFile(readFileSync(path), encoding, book.state.settings.currency);
  if ('code' in sheets) return sheets;
  const { plan } = succeeded(await book.preview(planWith(sheets, answers)));
  return plan.blocker ?? succeeded(await book.run(importRows(plan, book.createId()))).plan;
}

/** In the file's order, then the rest of the herd. */
async function listAnimals(book: HerdBook, plan: ImportPlan): Promise<object[]> {
  await Promise.all([book.loadAll('fiberRecords'), book.loadAll('matings')]);
  const { herd, histories } = book.state;
  const animals = [
    ...new Set([...plan.rows.flatMap((row) => herd.withTag(row.earTag) ?? []), ...herd.animals]),
  ];
  const ids = animals.map((animal) => animal.id);
  const [inbreeding, inbreedingAll] = [herd.pedigree.sixGenerations(ids), herd.pedigree.allGenerations(ids)];
  const fiber = histories.fiberRecords.byAnimal;
  const solution = finish(solveHerd(herd, fiber, today));
  const breeding = { herd, matings: histories.matings.byAnimal, today };
  return animals.map((animal, index) => {
    const { reproStatus, bredDate } = reproStateOf(animal, breeding);
    const { id, sireId, damId, maleStatus, isDemo, createdAt, updatedAt, ...fields } = animal;
    return {
      ...fields,
      formerTags: tagsIn(fields.formerTags),
      fiberColor: fields.fiberColor || null,
      category: categoryOn(animal, today),
      reproStatus,
      bredDate,
      sireTag: herd.get(sireId)?.earTag ?? null,
      damTag: herd.get(damId)?.earTag ?? null,
      inbreeding: inbreeding[index],
      inbreedingAll: inbreedingAll[index],
      breedingValue: recordOf(TRAITS, (trait) => solution[trait].values[solution.positions.get(id)!]),
      fiber: [...(fiber.get(id) ?? [])]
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

  const book = await HerdBook.open(createMemoryRepository(), DEVICE);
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
    heldBack: plan.rows.flatMap(({ rowNumber, hold }) =>
      hold ? { row: rowNumber, message: locale.t.csv.hold[hold] } : [],
    ),
    ignoredColumns: plan.ignoredColumns,
    animals: await listAnimals(book, plan),
  };
}

check().then(
  (result) => console.log(JSON.stringify(result, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
