// Which of a file's sheets is read, and as what.

import { MAX_COLUMNS, shownAt, type Sheet } from '@/documents/table/sheet';
import { english } from '@/i18n/en';
import { spanish } from '@/i18n/es';
import type { Currency } from '@/models/enums';
import type { Herd } from '@/models/herd';
import { COLUMN_OF_MEASURE, IMPORT_KINDS, type Column, type ImportKind } from '@/models/importColumns';
import { partOf } from '@/models/pace';

import { withGroupedHeadings, type HeadedSheet } from './groupedHeadings';
import { readHeader, type Header } from './header';
import type { ImportContext } from './importRow';
import { SHEET, type Questions } from './questions';

const NEVER_FROM_A_LAB: readonly Column[] = ['sire_tag', 'dam_tag', 'status', 'repro_status', 'value'];

/** The export's sheets of condition scores, matings and treatments, which no import reads. */
const isOnlyExported = ({ headings }: Header) =>
  [english, spanish].some(
    ({ field, workbook }) =>
      headings[2] === field.score || headings[2] === field.product || headings.includes(workbook.fate),
  );

function headed(written: Sheet, currency: Currency): { sheet: HeadedSheet; header: Header } {
  const sheet = withGroupedHeadings(written, currency);
  return { sheet, header: readHeader(sheet.headings, currency) };
}

/**
 * Among those with an ear tag column or two other known ones or, if there are none, all. The first list of animals is
 * assumed, since later ones often name its animals as parents, or else the one with the most known columns.
 */
function chooseSheet(sheets: readonly Sheet[], currency: Currency, questions: Questions): Sheet {
  const all = sheets.map((sheet) => ({ sheet, header: headed(sheet, currency).header }));
  const known = ({ header: { positions } }: (typeof all)[number]) =>
    Object.keys(positions).length + (positions.ear_tag === undefined ? 0 : MAX_COLUMNS);
  const likely = all.filter((each) => known(each) >= 2 && !isOnlyExported(each.header));
  const candidates = likely.length > 0 ? likely : all;
  const best =
    candidates.find(
      ({ header: { positions } }) => positions.ear_tag !== undefined && positions.sex !== undefined,
    ) ?? candidates.reduce((sofar, next) => (known(next) > known(sofar) ? next : sofar));
  if (candidates.length === 1) return best.sheet;
  const choices = candidates.map(({ sheet }) => sheet.name);
  const name = questions.ask({ id: SHEET, kind: 'sheet', rows: 0, choices, assumed: best.sheet.name });
  return candidates[choices.indexOf(name!)].sheet;
}

/** The one sheet of each file that was last read whole. Keeping them all would fill the memory. */
const lastRead = new WeakMap<readonly Sheet[], { top: Sheet; whole: Sheet }>();

export async function readChosenSheet(
  sheets: readonly Sheet[],
  { preferences: { currency }, pace }: ImportContext,
  questions: Questions,
): Promise<{ sheet: HeadedSheet; header: Header }> {
  const top = sheets.length === 1 ? sheets[0] : chooseSheet(sheets, currency, questions);
  if (lastRead.get(sheets)?.top !== top) {
    const read = (await top.readWhole?.(partOf(pace, 0, 0.7))) ?? top;
    lastRead.set(sheets, { top, whole: 'code' in read ? { ...top, refusal: read } : read });
  }
  return headed(lastRead.get(sheets)!.whole, currency);
}

export function chooseKind(
  sheet: Sheet,
  { positions }: Header,
  herd: Herd,
  questions: Questions,
): ImportKind {
  const hasMeasure = Object.values(COLUMN_OF_MEASURE).some((column) => positions[column] !== undefined);
  const isMostlyInHerd = () =>
    positions.ear_tag !== undefined &&
    shownAt(sheet, positions.ear_tag).filter((tag) => herd.knownAs(tag)).length * 2 > sheet.rows.length;
  const canBeAnimals = positions.sex !== undefined;
  // Without a known measure it may still be a lab's file, under headings of its own.
  if (
    !hasMeasure &&
    (canBeAnimals || Object.keys(positions).length === sheet.headings.length || !isMostlyInHerd())
  )
    return 'animals';
  // Or a herd's own sheet with a micron column would turn into lab results the second time.
  const isHerdSheet =
    positions.shear_date === undefined && NEVER_FROM_A_LAB.some((column) => positions[column] !== undefined);
  const assumed = hasMeasure && (!canBeAnimals || (!isHerdSheet && isMostlyInHerd())) ? 'fiber' : 'animals';
  return questions.ask({ id: 'importKind', kind: 'importKind', rows: 0, choices: IMPORT_KINDS, assumed })!;
}
