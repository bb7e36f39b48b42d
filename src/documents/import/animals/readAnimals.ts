import { colorSpeller } from '@/i18n/colors';
import { blankAnimal, checkOwnFields, completeAnimal, type AnimalInput } from '@/models/animalRules';
import type { ImportIssue, WordColumn } from '@/models/importIssues';
import { hasIssues } from '@/models/issues';
import { singleLine } from '@/models/text';

import { readAmounts } from '../amountColumn';
import type { Column } from '../columns';
import { readDates } from '../dateColumn';
import type { ImportContext, ImportRow } from '../importRow';
import { cellsAt, readCells, type Table } from '../table';
import {
  breedOf,
  categoryOf,
  isAmbiguousStatus,
  isUnknownMark,
  reproStatusOf,
  sexOf,
  statusOf,
} from '../words';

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

const NO_NAME = /^[-–—?]*$/;

type Reading<Value> = Value | null | ImportIssue;

/** A required column has no empty cell, and an unknown status must not pass for Active. */
function readWord<Value>(
  column: WordColumn,
  find: (text: string) => Value | undefined,
  cell: string,
): Reading<Value> {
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
  if (rows[0].cells.length <= columns) return columns;
  const shortest = Math.min(...rows.map(({ cells }) => cells.length));
  const isPadded =
    shortest > columns && rows.every(({ cells }) => cells.slice(columns, shortest).join('').trim() === '');
  return isPadded ? shortest : columns;
}

/** Each row as an animal without parents, or with the errors that skip it. Reads column by column. */
export function readAnimals(table: Table, { preferences, today }: ImportContext): ImportRow[] {
  const { positions, headings } = table.header;
  const cellsOf = (column: Column) => cellsAt(table, positions[column]);
  const rows = table.rows.map(({ rowNumber, cells }): ImportRow => {
    const earTag = cells[positions.ear_tag!]?.trim() ?? '';
    return { rowNumber, earTag, animal: null, sire: null, dam: null, problems: [] };
  });

  function report(index: number, column: Column, issue: ImportIssue): void {
    const value = table.rows[index].cells[positions[column]!]?.trim() ?? '';
    rows[index].problems.push({ level: 'error', column, value, issue });
  }

  /** Reports a column's unreadable cells, and leaves null in their place. */
  function valuesOf<Value extends string | number>(
    column: Column,
    readings: Reading<Value>[],
  ): (Value | null)[] {
    for (let index = 0; index < readings.length; index++) {
      const reading = readings[index];
      if (typeof reading !== 'object' || reading === null) continue;
      report(index, column, reading);
      readings[index] = null;
    }
    return readings as (Value | null)[];
  }

  const wordsOf = <Value extends string>(column: WordColumn, find: (text: string) => Value | undefined) =>
    valuesOf<Value>(
      column,
      readCells(table, positions[column], (cell) => readWord(column, find, cell)),
    );
  const spellColor = colorSpeller(preferences.fiberColors);

  const names = readCells(table, positions.name, (cell) => (NO_NAME.test(cell) ? null : singleLine(cell)));
  const breeds = wordsOf('breed', breedOf);
  const sexes = wordsOf('sex', sexOf);
  const colors = readCells(table, positions.fiber_color, (cell) =>
    isUnknownMark(cell) ? '' : spellColor(cell),
  );
  const birthDates = valuesOf('birth_date', readDates(cellsOf('birth_date'), table.rows, today));
  const statuses = wordsOf('status', statusOf);
  const categories = wordsOf('category', categoryOf);
  const reproStatuses = wordsOf('repro_status', reproStatusOf);
  const amounts = valuesOf('value', readAmounts(cellsOf('value'), table.delimiter, preferences.currency));
  const notes = cellsOf('notes');
  const width = rowWidth(table);

  rows.forEach((row, index) => {
    const { cells } = table.rows[index];
    if (cells.length > width) {
      // Its cells have shifted, so whatever else seems wrong with them would mislead.
      const issue: ImportIssue = { code: 'extraCells', cells: cells.length, columns: headings.length };
      row.problems = [
        { level: 'error', column: null, value: cells.slice(width).join(table.delimiter), issue },
      ];
      return;
    }
    const input: AnimalInput = {
      ...blankAnimal(preferences.currency),
      earTag: row.earTag,
      name: names[index],
      breed: breeds[index],
      sex: sexes[index],
      fiberColor: colors[index],
      birthDate: birthDates[index],
      status: statuses[index] ?? 'Active',
      category: categories[index],
      sireId: null,
      damId: null,
      reproStatus: reproStatuses[index] ?? 'NotApplicable',
      bredDate: null,
      valueAmount: amounts[index],
      valueCurrency: preferences.currency,
      notes: notes[index] || null,
    };
    const issues = checkOwnFields(input, today);
    if (hasIssues(issues)) {
      for (const [field, issue] of Object.entries(issues)) {
        // A missing breed or sex has its error already, which lists the accepted words.
        if (issue && COLUMN_OF[field]) report(index, COLUMN_OF[field], issue);
      }
    } else if (row.problems.length === 0) {
      row.animal = completeAnimal(
        input,
        { id: String(row.rowNumber), isDemo: false, createdAt: '', updatedAt: '' },
        undefined,
        today,
      );
    }
  });
  return rows;
}
