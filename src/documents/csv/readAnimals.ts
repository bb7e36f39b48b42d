import { colorSpeller } from '@/i18n/colors';
import { checkOwnFields, completeFields, type AnimalInput } from '@/models/animalRules';
import type { ImportIssue, WordColumn } from '@/models/importIssues';
import { memoize, singleLine } from '@/models/text';
import type { Animal } from '@/models/types';

import { readAmounts } from './amountColumn';
import type { Column } from './columns';
import { readDates } from './dateColumn';
import type { ImportContext, ImportRow } from './importRow';
import { cellsAt, type Table } from './table';
import {
  breedOf,
  categoryOf,
  isAmbiguousStatus,
  isUnknownMark,
  reproStatusOf,
  sexOf,
  statusOf,
} from './words';

const COLUMN_OF: Partial<Record<string, Column>> = {
  earTag: 'ear_tag',
  name: 'name',
  fiberColor: 'fiber_color',
  birthDate: 'birth_date',
  category: 'category',
  reproStatus: 'repro_status',
  valueAmount: 'value',
  notes: 'notes',
} satisfies Partial<Record<keyof AnimalInput, Column>>;

/** A required column has no empty cell, and an unknown status must not pass for Active. */
function readWord<Value>(
  column: WordColumn,
  find: (text: string) => Value | undefined,
  cell: string,
): Value | null | ImportIssue {
  const isRequired = column === 'breed' || column === 'sex';
  if (cell === '' && !isRequired) return null;
  const value = find(cell);
  if (value !== undefined) return value;
  if (column === 'status' && isAmbiguousStatus(cell)) return { code: 'ambiguousStatus' };
  if (!isRequired && column !== 'status' && isUnknownMark(cell)) return null;
  return { code: 'unknownWord', column };
}

/** A separator at the end of every row is only a way of saving; on some rows, it means that cells have shifted. */
function rowWidth({ header, rows }: Table): number {
  const columns = header.headings.length;
  const shortest = rows.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const isPadded =
    shortest > columns && rows.every(({ cells }) => cells.slice(columns, shortest).join('').trim() === '');
  return isPadded ? shortest : columns;
}

/** Each row as an animal without parents, or with the errors that skip it. Reads column by column. */
export function readAnimals(table: Table, { preferences, today, now, createId }: ImportContext): ImportRow[] {
  const { positions, headings } = table.header;
  const cellsOf = (column: Column) => cellsAt(table, positions[column]);
  const wordsOf = <Value>(column: WordColumn, find: (text: string) => Value | undefined) =>
    cellsOf(column).map(memoize((cell) => readWord(column, find, cell)));

  const earTags = cellsOf('ear_tag');
  const names = cellsOf('name');
  const notes = cellsOf('notes');
  const breeds = wordsOf('breed', breedOf);
  const sexes = wordsOf('sex', sexOf);
  const statuses = wordsOf('status', statusOf);
  const categories = wordsOf('category', categoryOf);
  const reproStatuses = wordsOf('repro_status', reproStatusOf);
  const colors = cellsOf('fiber_color').map(memoize(colorSpeller(preferences.fiberColors)));
  const birthDates = readDates(cellsOf('birth_date'), table.rows, today);
  const amounts = readAmounts(cellsOf('value'), table.delimiter, preferences.currency);
  const width = rowWidth(table);

  return table.rows.map(({ rowNumber, cells }, index) => {
    const row: ImportRow = {
      rowNumber,
      earTag: earTags[index],
      animal: null,
      sire: null,
      dam: null,
      problems: [],
    };
    if (cells.length > width) {
      const issue: ImportIssue = { code: 'extraCells', cells: cells.length, columns: headings.length };
      row.problems.push({
        level: 'error',
        column: null,
        value: cells.slice(width).join(table.delimiter),
        issue,
      });
      return row;
    }

    function valueOrError<Value extends string | number>(
      column: Column,
      read: Value | null | ImportIssue,
    ): Value | null {
      if (read === null || typeof read !== 'object') return read;
      row.problems.push({
        level: 'error',
        column,
        value: cells[positions[column]!]?.trim() ?? '',
        issue: read,
      });
      return null;
    }

    const input: AnimalInput = {
      earTag: earTags[index],
      name: names[index] === '' ? null : singleLine(names[index]),
      breed: valueOrError('breed', breeds[index]),
      sex: valueOrError('sex', sexes[index]),
      fiberColor: colors[index],
      birthDate: valueOrError('birth_date', birthDates[index]),
      status: valueOrError('status', statuses[index]) ?? 'Active',
      category: valueOrError('category', categories[index]),
      sireId: null,
      damId: null,
      reproStatus: valueOrError('repro_status', reproStatuses[index]) ?? 'NotApplicable',
      bredDate: null,
      valueAmount: valueOrError('value', amounts[index]),
      valueCurrency: preferences.currency,
      notes: notes[index] || null,
    };
    const issues = checkOwnFields(input, today);
    for (const field in issues) {
      const issue = issues[field as keyof AnimalInput];
      // A missing breed or sex has its error already, which lists the accepted words.
      if (issue && COLUMN_OF[field]) valueOrError(COLUMN_OF[field], issue);
    }
    if (row.problems.length === 0) {
      const identity = { id: createId(), isDemo: false, createdAt: now, updatedAt: now };
      row.animal = Object.assign(completeFields(input, today), identity) satisfies Animal;
    }
    return row;
  });
}
