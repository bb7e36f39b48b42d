import { isUnknownMark } from '@/documents/import/cells/words';
import {
  addError,
  addWarning,
  hasError,
  leaveCellOut,
  SIDE_FIELDS,
  type ImportContext,
  type ImportRow,
  type Reading,
} from '@/documents/import/importRow';
import {
  blankAnimal,
  checkOwnFields,
  completeAnimal,
  LEAVING_FIELDS,
  stateOfMale,
  unchangedInput,
  type AnimalIdentity,
  type AnimalInput,
  type AnimalIssues,
} from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { isDemoTag } from '@/models/earTag';
import type { Category } from '@/models/enums';
import { formerTagsIfRetagged } from '@/models/formerTags';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import { hasIssues, newIssues } from '@/models/issues';
import type { Animal, CalendarDay } from '@/models/types';

import type { FieldValues, OwnField } from './readFields';
import { readWords } from '../cells/wordColumn';

type FieldColumn = [field: OwnField, values: readonly unknown[]];

/** Stands for an id until the animal is saved. */
export const draftIdentity = (id: string, isDemo = false): AnimalIdentity => ({
  id,
  isDemo,
  createdAt: '',
  updatedAt: '',
});

/** On screen, which is not always the stored value. A female's status is no part of her record. */
export function readsDifferently(
  field: keyof AnimalInput,
  before: Animal,
  after: Animal,
  today: CalendarDay,
): boolean {
  if (field === 'reproStatus' || field === 'bredDate')
    return stateOfMale(before)[field] !== stateOfMale(after)[field];
  return field === 'category'
    ? categoryOn(before, today) !== categoryOn(after, today)
    : before[field] !== after[field];
}

function fill(input: AnimalInput, fields: readonly FieldColumn[], index: number): AnimalInput {
  for (let i = 0; i < fields.length; i++) {
    const value = fields[i][1][index];
    if (value !== null) (input as Record<OwnField, unknown>)[fields[i][0]] = value;
  }
  return input;
}

/** The stored animal with the row's filled cells, and the fields that they differ in; undefined if there is none. */
function editOf(
  stored: Animal,
  fields: readonly FieldColumn[],
  byField: FieldValues,
  index: number,
  context: ImportContext,
): { input: AnimalInput; differing: OwnField[] } | undefined {
  let input: AnimalInput | undefined;
  const differing: OwnField[] = [];
  for (let i = 0; i < fields.length; i++) {
    const column = fields[i];
    const value = column[1][index];
    if (value === null || value === (stored as Partial<AnimalInput>)[column[0]]) continue;
    if (column[0] === 'category' && value === categoryOn(stored, context.today)) continue;
    ((input ??= unchangedInput(stored)) as Record<OwnField, unknown>)[column[0]] = value;
    differing.push(column[0]);
  }
  if (!input) return undefined;
  // A new birth date would otherwise suggest the category again.
  if (input.birthDate !== stored.birthDate)
    input.category = (byField.category?.[index] ?? null) as Category | null;
  if (input.valueAmount !== stored.valueAmount && !byField.valueCurrency?.[index])
    input.valueCurrency = context.preferences.currency;
  // A year that agrees with a known day must not replace it.
  if (stored.birthDate?.startsWith(input.birthDate!)) input.birthDate = stored.birthDate;
  return { input, differing };
}

function reportIssues(reading: Reading, index: number, issues: AnimalIssues): void {
  for (const [field, issue] of Object.entries(issues)) {
    const column = COLUMN_OF_FIELD[field as keyof AnimalInput];
    if (
      !issue ||
      reading.rows[index].problems.some((problem) => problem.column === column && problem.level === 'error')
    )
      continue;
    // This lists the accepted words, which "required" would not.
    addError(
      reading,
      index,
      column,
      column === 'breed' || column === 'sex' ? { code: 'unknownWord', column } : issue,
    );
  }
}

/**
 * Gives each row its animal, under the rules that need no other animal. Its links are still those of the herd, and it
 * is the stored animal itself if no other field changes.
 */
export function applyRows(
  reading: Reading,
  byField: FieldValues,
  defaults: Pick<AnimalInput, 'breed' | 'sex'>,
): void {
  const { rows, context } = reading;
  const { today, preferences } = context;
  const isDemo = reading.header.positions.demo === undefined ? [] : readWords(reading, 'demo');
  const check = (input: AnimalInput) => checkOwnFields(input, today);
  const fields = Object.entries(byField).filter(([, values]) =>
    values?.some((value) => value !== null),
  ) as FieldColumn[];

  const leaving = (Object.keys(LEAVING_FIELDS) as (keyof typeof LEAVING_FIELDS)[]).filter(
    (field) => byField[field],
  );

  function complete(row: ImportRow, index: number, input: AnimalInput): void {
    const { stored } = row;
    const animal = (row.animal = completeAnimal(
      input,
      stored ?? draftIdentity(`row ${row.rowNumber}`, isDemo[index] === 'yes' && isDemoTag(row.earTag)),
      stored,
      today,
    ));
    for (let i = 0; i < leaving.length; i++) {
      const field = leaving[i];
      if (input[field] === animal[field] || input[field] === stored?.[field]) continue;
      addWarning(reading, index, COLUMN_OF_FIELD[field], {
        code: 'onlyIfLeft',
        statuses: LEAVING_FIELDS[field],
      });
    }
  }

  /** Leaves out the side cells that break a rule, and reports any other. */
  function passes(index: number, input: AnimalInput, stored: Animal | undefined): boolean {
    if (!hasIssues(check(input))) return true;
    const before = stored && unchangedInput(stored);
    const issues = newIssues(check, input, before);
    if (!hasIssues(issues)) return true;
    const side = SIDE_FIELDS.find((field) => issues[field] && input[field] !== (before?.[field] ?? null));
    if (side) {
      leaveCellOut(reading, index, COLUMN_OF_FIELD[side], issues[side]!);
      return passes(index, Object.assign(input, { [side]: before?.[side] ?? null }), stored);
    }
    reportIssues(reading, index, issues);
    return false;
  }

  function add(row: ImportRow, index: number): void {
    const input = fill(blankAnimal(preferences.currency), fields, index);
    input.earTag = row.earTag;
    input.breed ??= defaults.breed;
    input.sex ??= defaults.sex;
    if (row.earTag !== '' && !row.exported && isUnknownMark(row.earTag))
      addError(reading, index, 'ear_tag', { code: 'tagIsMark' });
    if (passes(index, input, undefined) && !hasError(row)) complete(row, index, input);
  }

  function update(row: ImportRow, index: number, stored: Animal): void {
    if (hasError(row)) return;
    const edit =
      editOf(stored, fields, byField, index, context) ??
      (row.isRetagging ? { input: unchangedInput(stored), differing: [] } : undefined);
    if (!edit) return void (row.animal = stored);
    if (row.isRetagging) {
      edit.input.formerTags = formerTagsIfRetagged({ ...stored, formerTags: edit.input.formerTags });
      edit.input.earTag = row.earTag;
    }
    if (!passes(index, edit.input, stored)) return;
    complete(row, index, edit.input);
    // The rules may override a cell, as the age does a category.
    if (
      !row.isRetagging &&
      !edit.differing.some((field) => readsDifferently(field, stored, row.animal!, today))
    )
      row.animal = stored;
  }

  rows.forEach((row, index) => {
    if (row.problems[0]?.issue.code === 'extraCells') return;
    if (row.stored) update(row, index, row.stored);
    else add(row, index);
  });
}
