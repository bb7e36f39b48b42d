import { readAmounts } from '@/documents/import/cells/amountColumn';
import { readDates, readDays } from '@/documents/import/cells/dateColumn';
import { readMeasures } from '@/documents/import/cells/measureColumn';
import { readWords } from '@/documents/import/cells/wordColumn';
import { isUnknownMark, meaningOf } from '@/documents/import/cells/words';
import { valuesOf, type Reading } from '@/documents/import/importRow';
import { readShown, shownAt } from '@/documents/table/sheet';
import { colorSpeller } from '@/i18n/colors';
import { BIRTH_WEIGHT_RANGE, type AnimalInput } from '@/models/animalRules';
import type { Currency } from '@/models/enums';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import { checkRange } from '@/models/issues';
import { singleLine } from '@/models/text';

export type OwnField = Exclude<keyof AnimalInput, 'earTag' | 'sireId' | 'damId'>;

/** A field with its value in each row, or null where the cell gives none. */
export type FieldColumn = [field: OwnField, values: readonly unknown[]];

const NO_NAME = /^[-–—?]*$/;

/** Further columns add their lines to the notes, be those the file's or the herd's. */
function readNotes({ sheet, header, rows }: Reading, intoNotes: readonly number[]): (string | null)[] {
  const own = header.positions.notes === undefined ? [] : shownAt(sheet, header.positions.notes);
  const others = intoNotes.map((position) =>
    shownAt(sheet, position).map((cell) => cell && `${header.headings[position]}: ${cell}`),
  );
  return rows.map(({ stored }, index) => {
    const notes = own[index] || (stored?.notes ?? '');
    const added = others
      .map((cells) => cells[index])
      .filter((line) => !`\n${notes}\n`.includes(`\n${line}\n`));
    return [notes, ...added].filter(Boolean).join('\n') || null;
  });
}

/** A sex of "Gelding" is a category too. */
function withWethers(
  { sheet, header }: Reading,
  categories?: readonly unknown[],
): readonly unknown[] | undefined {
  const isWether = readShown(
    sheet,
    header.positions.sex!,
    (cell) => meaningOf('category', cell) === 'Wether',
  );
  return isWether.includes(true)
    ? isWether.map((is, index) => (is ? 'Wether' : (categories?.[index] ?? null)))
    : categories;
}

/** The fields that the file has, read column by column. */
export function readFields(reading: Reading, intoNotes: readonly number[]): FieldColumn[] {
  const { sheet, header, context } = reading;
  const { positions } = header;
  const fields: Partial<Record<OwnField, readonly unknown[]>> = {};
  function read(field: OwnField, valuesAt: (position: number) => readonly unknown[]): void {
    const position = positions[COLUMN_OF_FIELD[field]];
    if (position !== undefined) fields[field] = valuesAt(position);
  }
  const texts = (readText: (cell: string) => string | null) => (position: number) =>
    readShown(sheet, position, readText);
  const spellColor = colorSpeller(context.preferences.fiberColors);

  read(
    'name',
    texts((cell) => (NO_NAME.test(cell) ? null : singleLine(cell))),
  );
  read('breed', () => readWords(reading, 'breed'));
  read('sex', () => readWords(reading, 'sex'));
  read(
    'fiberColor',
    texts((cell) => (cell === '' || isUnknownMark(cell) ? null : spellColor(cell))),
  );
  read('birthDate', () => readDates(reading, 'birth_date'));
  read('birthWeightKg', () => {
    const weights = readMeasures(reading, 'birth_weight', BIRTH_WEIGHT_RANGE);
    return valuesOf<number>(
      reading,
      'birth_weight',
      weights.map((weight) => checkRange(weight, BIRTH_WEIGHT_RANGE) ?? weight),
    );
  });
  read('status', () => readWords(reading, 'status'));
  read('leftDate', () => readDays(reading, 'left_date'));
  read('category', () => readWords(reading, 'category'));
  read('reproStatus', () => readWords(reading, 'repro_status'));
  read('bredDate', () => readDays(reading, 'bred_date'));
  read('valueCurrency', () => readWords(reading, 'currency'));
  read('valueAmount', () => readAmounts(reading, fields.valueCurrency as Currency[]));
  read('isAncestorOnly', () => readWords(reading, 'ancestor_only').map((word) => word && word === 'yes'));
  // A row with a sex is a herd animal's, also where an earlier sheet left a paper ancestor in its place.
  if (reading.rows.some(({ stored }) => stored?.isAncestorOnly))
    fields.isAncestorOnly ??= fields.sex?.map((sex) => (sex ? false : null));
  if (fields.status)
    fields.reproStatus ??= readShown(
      sheet,
      positions.status!,
      (cell) => meaningOf('repro_status', cell) ?? null,
    );
  if (fields.sex) fields.category = withWethers(reading, fields.category);
  if (positions.notes !== undefined || intoNotes.length > 0) fields.notes = readNotes(reading, intoNotes);
  return Object.entries(fields).filter(([, values]) => values) as FieldColumn[];
}
