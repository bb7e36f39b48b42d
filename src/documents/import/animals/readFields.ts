import { readAmounts } from '@/documents/import/cells/amountColumn';
import { readDates, readDays } from '@/documents/import/cells/dateColumn';
import { readMeasures } from '@/documents/import/cells/measureColumn';
import { readWords } from '@/documents/import/cells/wordColumn';
import { isFormulaError, isUnknownMark, meaningOf } from '@/documents/import/cells/words';
import { valuesOf, type CellReading, type Reading } from '@/documents/import/importRow';
import { readShown, shownAt } from '@/documents/table/sheet';
import { causeSpeller, colorSpeller } from '@/i18n/spellers';
import { BIRTH_WEIGHT_RANGE, type AnimalInput } from '@/models/animalRules';
import { checkEarTag } from '@/models/earTag';
import type { Currency } from '@/models/enums';
import { listedTags, withoutTag, withTags } from '@/models/formerTags';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import { nameSpeller, singleLine, tidy } from '@/models/text';

import { identifyRows } from './identifyRows';
import { readSalesAndDeaths } from './salesAndDeaths';
import { isAsExported } from '../exportedCells';

export type OwnField = Exclude<keyof AnimalInput, 'earTag' | 'sireId' | 'damId'>;

/** Each field's value in each row, or null where the cell gives none. */
export type FieldValues = Partial<Record<OwnField, readonly unknown[]>>;

type LineField = 'name' | 'fiberColor' | 'flock' | 'buyer' | 'cause';

const isMark = (text: string) => isUnknownMark(text) || isFormulaError(text);

/**
 * One line of text for each row. A mark such as "S/N" stands for nothing, and replaces nothing. It is a new animal's
 * own text only in the app's export or, if it is a word such as "Na", as a name.
 */
function readLines(
  { sheet, header, rows }: Reading,
  field: LineField,
  position: number,
  spell: (line: string) => string,
): (string | null)[] {
  const marks = new Set<string | null>();
  const lines = readShown(sheet, position, (cell) => {
    if (cell === '') return null;
    const line = spell(singleLine(cell));
    if (isMark(cell)) marks.add(line);
    return line;
  });
  if (marks.size === 0 && header.positions.as_exported === undefined) return lines;
  return lines.map((line, index) => {
    const { stored, exported } = rows[index];
    if (exported && stored?.[field] && spell(tidy(stored[field])) === line) return null;
    const isOwnText = !stored && (exported ?? (field === 'name' && /^\p{L}+$/u.test(line!)));
    return marks.has(line) && !isOwnText ? null : line;
  });
}

/** They are added to those that the animal has. */
function readFormerTags(reading: Reading, position: number): (string | null)[] {
  const cells = shownAt(reading.sheet, position).map((cell, index): CellReading<string> => {
    const { stored, exported } = reading.rows[index];
    const tags = isMark(cell) && !exported ? [] : listedTags(cell);
    const added = tags.filter(
      (tag) => withoutTag(stored?.formerTags ?? null, tag) === (stored?.formerTags ?? null),
    );
    return tags.map(checkEarTag).find(Boolean) ?? withTags(stored?.formerTags ?? null, added);
  });
  return valuesOf(reading, 'former_tags', cells);
}

/** Further columns add their lines to the notes, be those the file's or the herd's. */
function readNotes({ sheet, header, rows }: Reading, intoNotes: readonly number[]): (string | null)[] {
  const own = header.positions.notes === undefined ? [] : shownAt(sheet, header.positions.notes);
  const others = intoNotes.map((position) =>
    shownAt(sheet, position).map((cell) => cell && `${header.headings[position]}: ${cell}`),
  );
  return rows.map(({ stored }, index) => {
    const isNew = own[index] && !(stored && (isMark(own[index]) || own[index] === tidy(stored.notes ?? '')));
    const notes = isNew ? own[index] : (stored?.notes ?? '');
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

/** A status of "Preñada" is a reproductive one too. */
function withStatusWords({ sheet, header }: Reading, stated?: readonly unknown[]): readonly unknown[] {
  if (stated && !stated.includes(null)) return stated;
  const implied = readShown(
    sheet,
    header.positions.status!,
    (cell) => meaningOf('repro_status', cell) ?? null,
  );
  return stated?.map((word, index) => word ?? implied[index]) ?? implied;
}

/** These follow from other records, and have moved on since. One that she has not edited enters nothing. */
function dropAsExported({ rows }: Reading, fields: FieldValues): void {
  for (const field of ['category', 'reproStatus', 'bredDate'] as const)
    fields[field] &&= fields[field].map((value, index) =>
      rows[index].stored && isAsExported(rows[index].exported, field, value) ? null : value,
    );
}

/** The fields that the file has, read column by column. */
export function readFields(reading: Reading, intoNotes: readonly number[]): FieldValues {
  const { header, context } = reading;
  const { positions } = header;
  const fields: FieldValues = {};
  function read(field: OwnField, valuesAt: (position: number) => readonly unknown[]): void {
    const position = positions[COLUMN_OF_FIELD[field]];
    if (position !== undefined) fields[field] = valuesAt(position);
  }
  const readLine = (field: LineField, spell: (line: string) => string = String) =>
    read(field, (position) => readLines(reading, field, position, spell));

  // First, since what a row means depends on whose it is.
  read('birthDate', () => readDates(reading, 'birth_date'));
  read('sex', () => readWords(reading, 'sex'));
  identifyRows(reading, fields);

  readLine('name');
  read('breed', () => readWords(reading, 'breed'));
  read('formerTags', (position) => readFormerTags(reading, position));
  readLine('fiberColor', colorSpeller(context.preferences.fiberColors));
  readLine('flock', nameSpeller(context.herd.flocks));
  readLine('buyer');
  readLine('cause', causeSpeller());
  read('arrivalDate', () => readDays(reading, 'arrival_date'));
  read('birthWeightKg', () => readMeasures(reading, 'birth_weight', BIRTH_WEIGHT_RANGE));
  read('status', () => readWords(reading, 'status'));
  read('leftDate', () => readDays(reading, 'left_date'));
  read('category', () => readWords(reading, 'category'));
  read('reproStatus', () => readWords(reading, 'repro_status'));
  read('bredDate', () => readDays(reading, 'bred_date'));
  read('valueCurrency', () => readWords(reading, 'currency'));
  read('valueAmount', () => readAmounts(reading, 'value', fields.valueCurrency as Currency[]));
  read('saleCurrency', () => readWords(reading, 'sale_currency'));
  // One column of currencies serves both amounts.
  const saleCurrencies = (fields.saleCurrency ?? fields.valueCurrency) as Currency[] | undefined;
  read('salePrice', () => readAmounts(reading, 'sale_price', saleCurrencies));
  if (fields.salePrice)
    fields.saleCurrency = fields.salePrice.map((price, index) => {
      const { stored } = reading.rows[index];
      const unstated = price === stored?.salePrice ? null : context.preferences.currency;
      return price === null ? null : (saleCurrencies?.[index] ?? unstated);
    });
  read('isAncestorOnly', () => readWords(reading, 'ancestor_only').map((word) => word && word === 'yes'));
  // A row with a sex is a herd animal's, also where an earlier sheet left a paper ancestor in its place.
  if (reading.rows.some(({ stored }) => stored?.isAncestorOnly))
    fields.isAncestorOnly ??= fields.sex?.map((sex) => (sex ? false : null));
  if (fields.status) fields.reproStatus = withStatusWords(reading, fields.reproStatus);
  readSalesAndDeaths(reading, fields);
  if (fields.sex) fields.category = withWethers(reading, fields.category);
  if (positions.notes !== undefined || intoNotes.length > 0) fields.notes = readNotes(reading, intoNotes);
  if (positions.as_exported !== undefined) dropAsExported(reading, fields);
  return fields;
}
