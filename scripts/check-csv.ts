// Runs the app's import on a file against an empty herd and prints the result as JSON.

import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { planImport, type ImportPlan, type ImportReading } from '@/documents/import/plan';
import { describeProblem } from '@/documents/import/report';
import { MAX_FILE_BYTES, TOO_LARGE, type Encoding } from '@/documents/table/decode';
import { createLocale } from '@/i18n/locale';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { Herd } from '@/models/herd';
import { Pedigree } from '@/models/pedigree/pedigree';
import { DEFAULT_SETTINGS } from '@/models/settings';

const USAGE = 'Usage: npm run -s check-csv -- FILE [--encoding windows-1252]';
const locale = createLocale('en-US');

function readArguments(): { path: string; encoding: Encoding } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { encoding: { type: 'string', default: 'utf-8' } },
  });
  const { encoding } = values;
  if (positionals.length !== 1 || (encoding !== 'utf-8' && encoding !== 'windows-1252'))
    throw new Error(USAGE);
  return { path: resolve(process.env.INIT_CWD ?? '.', positionals[0]), encoding };
}

function read(path: string, encoding: Encoding): ImportReading {
  if (statSync(path).size > MAX_FILE_BYTES) return { kind: 'refused', refusal: TOO_LARGE };
  return planImport(readFileSync(path), encoding, {
    herd: Herd.empty,
    preferences: DEFAULT_SETTINGS,
    today: currentDay(),
  });
}

function listAnimals({ rows, animals }: ImportPlan): object[] {
  const pedigree = new Pedigree(animals);
  const ids = animals.map((animal) => animal.id);
  const inbreeding = pedigree.sixGenerations(ids);
  const inbreedingAll = pedigree.allGenerations(ids);
  return rows
    .filter((row) => row.animal)
    .map(({ sire, dam }, index) => {
      const { earTag, name, breed, sex, fiberColor, birthDate, status, reproStatus, valueAmount, notes } =
        animals[index];
      return {
        ...{
          earTag,
          name,
          breed,
          sex,
          fiberColor: fiberColor || null,
          birthDate,
          status,
          category: categoryOn(animals[index], currentDay()),
        },
        ...{ sireTag: sire?.earTag ?? null, damTag: dam?.earTag ?? null, reproStatus, valueAmount, notes },
        ...{ inbreeding: inbreeding[index], inbreedingAll: inbreedingAll[index] },
      };
    });
}

function describe(reading: ImportReading): object {
  if (reading.kind === 'refused') {
    return { refusal: locale.refusal(reading.refusal), added: 0, skipped: 0, problems: [], animals: [] };
  }
  const { plan } = reading;
  return {
    refusal: null,
    added: plan.animals.length,
    skipped: plan.rows.length - plan.animals.length,
    problems: plan.rows.flatMap((row) =>
      row.problems.map((problem) => ({
        row: row.rowNumber,
        level: problem.level,
        field: problem.column,
        message: describeProblem(plan, row, problem, locale),
      })),
    ),
    animals: listAnimals(plan),
  };
}

try {
  const { path, encoding } = readArguments();
  console.log(JSON.stringify(describe(read(path, encoding)), null, 2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
