import { shownAt, type Sheet } from '@/documents/table/sheet';
import type { Currency } from '@/models/enums';
import { Herd } from '@/models/herd';
import { COLUMN_OF_MEASURE, IMPORT_KINDS, type ImportKind } from '@/models/importColumns';
import type { Refusal } from '@/models/importIssues';
import type { Animal } from '@/models/types';

import { planAnimals } from './animals/planAnimals';
import { assignColumns } from './assignColumns';
import { planFiber } from './fiber/planFiber';
import { readHeader, type Header } from './header';
import type { ImportContext, ImportRow, Offers, Reading } from './importRow';
import { Questions, SHEET, type Answers, type Question } from './questions';
import { findFoldedRow, withoutTotalRow } from './rowShapes';

/** What importing a file would do, given the answers so far. Making one writes nothing. */
export interface ImportPlan {
  sheets: readonly Sheet[];
  answers: Answers;
  /** The herd that the rows were checked against. */
  herd: Herd;
  kind: ImportKind;
  header: Header;
  ignoredColumns: string[];
  questions: Question[];
  offers: Offers;
  /** Why no row can go in as things stand. An answer may lift it. */
  blocker?: Refusal;
  rows: ImportRow[];
  /** Paper ancestors for the parents that have no row. */
  ancestors: Animal[];
}

/** Those with an ear tag column or, if none has one, all. The first with the most known columns is assumed. */
function chooseSheet(
  sheets: readonly Sheet[],
  currency: Currency,
  questions: Questions,
): { sheet: Sheet; header: Header } {
  const all = sheets.map((sheet) => ({ sheet, header: readHeader(sheet.headings, currency) }));
  const tagged = all.filter(({ header }) => header.positions.ear_tag !== undefined);
  const candidates = tagged.length > 0 ? tagged : all;
  const known = ({ header }: (typeof all)[number]) => Object.keys(header.positions).length;
  const best = candidates.reduce((sofar, next) => (known(next) > known(sofar) ? next : sofar));
  if (candidates.length === 1) return best;
  const choices = candidates.map(({ sheet }) => sheet.name);
  const name = questions.ask({ id: SHEET, kind: 'sheet', rows: 0, choices, assumed: best.sheet.name });
  return candidates[choices.indexOf(name!)];
}

function chooseKind(sheet: Sheet, { positions }: Header, herd: Herd, questions: Questions): ImportKind {
  const hasMeasure = Object.values(COLUMN_OF_MEASURE).some((column) => positions[column] !== undefined);
  const tags = positions.ear_tag === undefined ? [] : shownAt(sheet, positions.ear_tag);
  const isMostlyInHerd = () => tags.filter((tag) => herd.withTag(tag)).length * 2 > tags.length;
  const canBeAnimals = positions.sex !== undefined;
  // Without a known measure it may still be a lab's file, under headings of its own.
  if (
    !hasMeasure &&
    (canBeAnimals || Object.keys(positions).length === sheet.headings.length || !isMostlyInHerd())
  )
    return 'animals';
  const assumed = hasMeasure && (!canBeAnimals || isMostlyInHerd()) ? 'fiber' : 'animals';
  return questions.ask({ id: 'importKind', kind: 'importKind', rows: 0, choices: IMPORT_KINDS, assumed })!;
}

function findBlocker(sheet: Sheet, header: Header): Refusal | undefined {
  for (const [column, heading] of header.repeated)
    if (header.positions[column] !== undefined) return { code: 'repeatedColumn', heading };
  if (header.positions.ear_tag === undefined) return { code: 'missingColumns', columns: ['ear_tag'] };
  const row = findFoldedRow(sheet, header);
  return row === undefined ? undefined : { code: 'brokenQuote', row };
}

/** Only a new animal needs a breed and a sex. */
function findMissingColumns({ header: { positions }, rows, questions }: Reading): Refusal | undefined {
  const isBreedGiven = questions.asked.some(({ kind, answer }) => kind === 'breed' && answer);
  const columns = (['breed', 'sex'] as const).filter(
    (column) => positions[column] === undefined && !(column === 'breed' && isBreedGiven),
  );
  return columns.length > 0 && !rows.some((row) => row.stored)
    ? { code: 'missingColumns', columns }
    : undefined;
}

export async function planImport(
  sheets: readonly Sheet[],
  answers: Answers,
  context: ImportContext,
): Promise<ImportPlan> {
  const { herd } = context;
  const questions = new Questions(answers);
  const offers = { updates: 0, restoredLinks: 0, missingParents: 0 };
  const chosen = chooseSheet(sheets, context.preferences.currency, questions);
  const empty = { sheets, answers, herd, questions: questions.asked, offers, rows: [], ancestors: [] };
  if (chosen.sheet.refusal)
    return {
      ...empty,
      kind: 'animals',
      header: chosen.header,
      ignoredColumns: [],
      blocker: chosen.sheet.refusal,
    };

  const sheet = withoutTotalRow(chosen.sheet, chosen.header);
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
    const stored = herd.animals.length > 0 ? herd.withTag(earTag) : undefined;
    return {
      rowNumber: sheet.rows[index].rowNumber,
      earTag,
      outcome: 'skipped',
      problems: [],
      stored,
      animal: null,
    };
  });
  const reading: Reading = { sheet, header, rows, questions, offers, context };
  if (kind === 'fiber') return planFiber(reading).then(() => ({ ...plan, rows }));

  const ancestors = await planAnimals(reading, intoNotes);
  const blocker = findMissingColumns(reading);
  return blocker ? { ...plan, blocker } : { ...plan, rows, ancestors };
}
