import { shownAt, type Sheet } from '@/documents/table/sheet';
import type { Herd } from '@/models/herd';
import type { ImportKind } from '@/models/importColumns';
import type { Refusal } from '@/models/importIssues';
import type { Animal } from '@/models/types';

import { planAnimals } from './animals/planAnimals';
import { assignColumns } from './assignColumns';
import { chooseKind, chooseSheet } from './chooseSheet';
import { planFiber } from './fiber/planFiber';
import type { Header } from './header';
import type { ImportContext, ImportRow, Offers, Reading } from './importRow';
import { Questions, type Answers, type Question } from './questions';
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
  const reading: Reading = { sheet, header, rows, questions, offers, context };
  if (kind === 'fiber') return planFiber(reading).then(() => ({ ...plan, rows }));

  const ancestors = await planAnimals(reading, intoNotes);
  const blocker = findMissingColumns(reading);
  return blocker ? { ...plan, blocker } : { ...plan, rows, ancestors };
}
