import type { Sheet } from '@/documents/table/sheet';
import type { DamHistory, MatingEdits } from '@/models/breeding/damHistory';
import type { ParentRole, ReproStatus } from '@/models/enums';
import type { Herd } from '@/models/herd';
import type { RecordConstraints } from '@/models/herdRules';
import { COLUMN_OF_FIELD, type Column } from '@/models/importColumns';
import type { Hold, ImportIssue } from '@/models/importIssues';
import type { Pace } from '@/models/pace';
import type {
  Animal,
  ByAnimal,
  CalendarDay,
  FiberRecord,
  Mating,
  Preferences,
  ReproState,
} from '@/models/types';

import type { Exported } from './exportedCells';
import type { Header } from './header';
import { Questions } from './questions';

/** What an import needs besides the file. */
export interface ImportContext {
  herd: Herd;
  preferences: Preferences;
  today: CalendarDay;
  /** The short ids of the animals and fleeces that the breeder has deleted. */
  deleted: readonly string[];
  pace: Pace;
  readConstraints(animalIds: readonly string[]): Promise<(animalId: string) => RecordConstraints>;
  readFiber(animalIds: readonly string[]): Promise<ByAnimal<FiberRecord>>;
  readMatings(animalIds: readonly string[]): Promise<ByAnimal<Mating>>;
}

export interface Problem {
  /** An error skips the row; a warning keeps it. */
  level: 'error' | 'warning';
  /** Null when the row as a whole is at fault. */
  column: Column | null;
  value: string;
  issue: ImportIssue;
  dropsLink?: boolean;
  dropsCell?: boolean;
}

export interface ImportRow {
  rowNumber: number;
  /** As written, even if the row is skipped. */
  earTag: string;
  outcome: 'added' | 'updated' | 'unchanged' | 'skipped' | 'unticked';
  problems: Problem[];
  /** The herd's animal with this tag. */
  stored: Animal | undefined;
  /** The animal as the row leaves it; null if it is skipped. A new one has no real id until it is saved. */
  animal: Animal | null;
  /** For a female whose status or bred date the row gives: what that enters, and how she then stands. */
  breeding?: { before: DamHistory; edits: MatingEdits; after: ReproState };
  isSireByMatings?: boolean;
  /** It gives its animal a new ear tag. */
  isRetagging?: boolean;
  /** For a row of the app's own export. */
  exported?: Exported;
  /** The same where its tag has been edited, so that it may be a copy made for another animal. */
  copiedFrom?: Exported;
  /** Why it goes in only if the breeder ticks it. */
  hold?: Hold;
  /** What it would have made of its animal, with the parents as the file names them. */
  unticked?: { animal: Animal; parents: Partial<Record<ParentRole, string>> };
  /** What its birth or its leaving does to its dam. */
  damChanges?: { dam: Animal; before: ReproStatus; after: ReproStatus }[];
  /** For a row of fiber results. */
  fiber?: { before: FiberRecord | undefined; after: FiberRecord };
}

/** How much each choice would do. */
export interface Offers {
  updates: number;
  /** Of parents that the herd lacks and an update would set. */
  restoredLinks: number;
  missingParents: number;
  /** Fiber rows that complete a fleece of another date. */
  nearFleeces: number;
}

/** One sheet while it is being read. */
export interface Reading {
  sheet: Sheet;
  header: Header;
  /** One for each of the sheet's rows. */
  rows: ImportRow[];
  questions: Questions;
  offers: Offers;
  context: ImportContext;
}

/** A wrong cell in one of these is not worth losing the animal over. */
export const SIDE_FIELDS = [
  'birthWeightKg',
  'formerTags',
  'flock',
  'arrivalDate',
  'leftDate',
  'buyer',
  'salePrice',
  'cause',
] as const;
const LEAVING_COLUMNS = ['left_date', 'sale_date', 'death_date'] as const;
const SIDE_COLUMNS: readonly Column[] = [
  ...SIDE_FIELDS.map((field) => COLUMN_OF_FIELD[field]),
  ...LEAVING_COLUMNS,
  'bred_date',
];

export function cellOf({ sheet, header }: Reading, index: number, column: Column): string {
  return sheet.rows[index].cells[header.positions[column]!]?.trim() ?? '';
}

export function addWarning(
  reading: Reading,
  index: number,
  about: Column,
  issue: ImportIssue,
  effect?: { dropsCell: true },
): void {
  const column =
    (about === 'left_date' && LEAVING_COLUMNS.find((each) => cellOf(reading, index, each))) || about;
  const value = cellOf(reading, index, column);
  reading.rows[index].problems.push({ level: 'warning', column, value, issue, ...effect });
}

export function leaveCellOut(reading: Reading, index: number, column: Column, issue: ImportIssue): void {
  addWarning(reading, index, column, issue, { dropsCell: true });
}

export function addError(reading: Reading, index: number, column: Column, issue: ImportIssue): void {
  const row = reading.rows[index];
  const cell = cellOf(reading, index, column);
  row.problems.push({ level: 'error', column, value: column === 'ear_tag' ? row.earTag : cell, issue });
  row.outcome = 'skipped';
  row.animal = null;
}

export function hasError({ problems }: ImportRow): boolean {
  return problems.length > 0 && problems.some(({ level }) => level === 'error');
}

/** A cell's value, null if it is empty, or why it can't be read. */
export type CellReading<Value> = Value | null | ImportIssue;

/** Reports a column's unreadable cells, and leaves null in their place. */
export function valuesOf<Value extends string | number | boolean>(
  reading: Reading,
  column: Column,
  cells: CellReading<Value>[],
): (Value | null)[] {
  for (let index = 0; index < cells.length; index++) {
    const cell = cells[index];
    if (typeof cell !== 'object' || cell === null) continue;
    if (SIDE_COLUMNS.includes(column)) leaveCellOut(reading, index, column, cell);
    else addError(reading, index, column, cell);
    cells[index] = null;
  }
  return cells as (Value | null)[];
}
