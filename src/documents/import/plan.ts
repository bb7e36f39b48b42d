import { cellsAt, shownAt, type Sheet } from '@/documents/table/sheet';
import type { Herd } from '@/models/herd';
import type { Column, ImportKind } from '@/models/importColumns';
import type { Refusal } from '@/models/importIssues';
import { partOf } from '@/models/pace';
import type { Animal } from '@/models/types';

import { planAnimals } from './animals/planAnimals';
import { assignColumns } from './assignColumns';
import { chooseKind, readChosenSheet } from './chooseSheet';
import { readExportedCell } from './exportedCells';
import { planFiber } from './fiber/planFiber';
import type { Header } from './header';
import {
  addError,
  addWarning,
  type ImportContext,
  type ImportRow,
  type Offers,
  type Reading,
} from './importRow';
import { withoutOtherRows } from './otherRows';
import { Questions, type Answers, type Question } from './questions';
import { findFoldedRow } from './rowShapes';

/** What importing a file would do, given the answers so far. Making one writes nothing. */
export interface ImportPlan {
  sheets: readonly Sheet[];
  answers: Answers;
  /** The herd that the rows were checked against. */
  herd: Herd;
  kind: ImportKind;
  header: Header;
  ignoredColumns: string[];
  /** The numbers of the rows that hold headings or totals. */
  passedOverRows: number[];
  /** With one for each column that holds anything. */
  questions: Question[];
  offers: Offers;
  /** Why no row can go in as things stand. An answer may lift it. */
  blocker?: Refusal;
  rows: ImportRow[];
  /** Paper ancestors for the parents that have no row. */
  ancestors: Animal[];
}

function findBlocker(sheet: Sheet, header: Header): Refusal | undefined {
  if (header.positions.ear_tag === undefined) return { code: 'missingColumns', columns: ['ear_tag'] };
  const row = findFoldedRow(sheet, header);
  return row === undefined ? undefined : { code: 'brokenQuote', row };
}

/** Only a new animal needs a breed and a sex. */
function findMissingColumns({ header: { positions }, rows, questions }: Reading): Refusal | undefined {
  const isGiven = (column: Column) => questions.asked.some(({ kind, answer }) => kind === column && answer);
  const columns = (['breed', 'sex'] as const).filter(
    (column) => positions[column] === undefined && !isGiven(column),
  );
  return columns.length > 0 && !rows.some((row) => row.stored)
    ? { code: 'missingColumns', columns }
    : undefined;
}

function readExported({ sheet, header: { positions }, rows, context }: Reading): void {
  if (positions.as_exported === undefined) return;
  cellsAt(sheet, positions.as_exported).forEach((cell, index) => {
    const row = rows[index];
    const exported = readExportedCell(cell);
    if (exported?.earTag !== row.earTag) return void (row.copiedFrom = exported);
    row.exported = exported;
    row.stored = context.herd.get(exported.animalId) ?? row.stored;
  });
}

/** Such a cell reads as empty. Only an empty status has a meaning, which must not be assumed. */
function warnOfFormulas(reading: Reading): void {
  if (reading.sheet.delimiter !== null) return;
  const columns = Object.entries(reading.header.positions) as [Column, number][];
  reading.sheet.rows.forEach(({ uncomputed }, index) => {
    for (const [column, position] of uncomputed ? columns : [])
      if (uncomputed!.includes(position))
        (column === 'status' ? addError : addWarning)(reading, index, column, { code: 'formulaNotSaved' });
  });
}

export async function planImport(
  sheets: readonly Sheet[],
  answers: Answers,
  context: ImportContext,
): Promise<ImportPlan> {
  const { herd } = context;
  const questions = new Questions(answers);
  const offers = { updates: 0, restoredLinks: 0, missingParents: 0, nearFleeces: 0 };
  const chosen = await readChosenSheet(sheets, context, questions);
  const { sheet, passedOver: passedOverRows } = withoutOtherRows(chosen.sheet, chosen.header, context);
  const empty = {
    sheets,
    answers,
    herd,
    questions: questions.asked,
    passedOverRows,
    offers,
    rows: [],
    ancestors: [],
  };
  const refusal: Refusal | undefined =
    sheet.refusal ?? (sheet.rows.length === 0 ? { code: 'empty' } : undefined);
  if (refusal)
    return { ...empty, kind: 'animals', header: chosen.header, ignoredColumns: [], blocker: refusal };

  const kind = chooseKind(sheet, chosen.header, herd, questions);
  const { header, intoNotes, ignored } = assignColumns(sheet, chosen.header, kind, questions);
  const plan: ImportPlan = {
    ...empty,
    kind,
    header,
    ignoredColumns: ignored,
    blocker: findBlocker(sheet, header),
  };
  if (plan.blocker) return plan;

  const rows = shownAt(sheet, header.positions.ear_tag!).map((earTag, index): ImportRow => {
    const stored = herd.animals.length > 0 ? herd.knownAs(earTag) : undefined;
    return {
      rowNumber: sheet.rows[index].rowNumber,
      earTag,
      outcome: 'skipped',
      problems: [],
      stored,
      animal: null,
    };
  });
  const reading: Reading = {
    sheet,
    header,
    rows,
    questions,
    offers,
    context: { ...context, pace: partOf(context.pace, 0.7, 1) },
  };
  await context.pace();
  readExported(reading);
  warnOfFormulas(reading);
  if (kind === 'fiber') return planFiber(reading).then(() => ({ ...plan, rows }));

  const ancestors = await planAnimals(reading, intoNotes);
  const blocker = findMissingColumns(reading);
  return blocker ? { ...plan, blocker } : { ...plan, rows, ancestors };
}
