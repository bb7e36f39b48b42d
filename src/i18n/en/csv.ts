import { BREEDS } from '@/models/enums';
import type { CellIssueDetails, RefusalDetails } from '@/models/importIssues';

import { alternatives, counted, firstNames, type Wording } from '../phrases';
import { terms } from './terms';

const SAVE_AS = 'In Excel, choose Save As, then "CSV UTF-8", and pick that file.';
const ISO_DATE = 'Write it as year-month-day, like 2021-03-25.';

const accepted = {
  breed: BREEDS,
  sex: ['M', 'F'],
  status: Object.values(terms.status),
  category: Object.values(terms.category),
  repro_status: Object.values(terms.reproStatus),
};

const cell: Wording<CellIssueDetails> = {
  unknownWord: ({ column }) => `Use ${alternatives(accepted[column], 'or')}.`,
  ambiguousStatus: () =>
    'This word is ambiguous: it can mean sold, dead or culled. Use Sold, Dead or Culled.',
  dateOrderUnknown: () =>
    `No date in this column shows whether the day or the month comes first. ${ISO_DATE}`,
  dateOrderMixed: ({ dayFirstRow, monthFirstRow }) =>
    `Row ${dayFirstRow} has the day first and row ${monthFirstRow} the month first. ${ISO_DATE}`,
  yearOnly: () => 'This is only a year. Write the whole date, like 2021-03-25, or leave it empty.',
  unreadableDate: () => `This is not a whole date. ${ISO_DATE}`,
  unreadableAmount: ({ decimalMark }) =>
    `Use a number of 0 or more with up to 2 decimals, like 1200${decimalMark}50.`,
  mixedDecimalMarks: () =>
    'This column uses both a point and a comma for decimals, so this number is ambiguous. Use only one.',
  foreignCurrency: ({ currency }) =>
    `The farm's currency is ${currency}. Give the value in ${currency}, or change the currency in Settings.`,
  tagInHerd: () => 'Ear tag already used in the herd. Each animal needs its own.',
  tagRepeated: ({ firstRow }) => `Ear tag already used in row ${firstRow}. Each animal needs its own.`,
  tagAlsoSkipped: ({ skippedRow }) =>
    `Row ${skippedRow}, which is skipped, has the same ear tag. Check that this row is the right one.`,
  extraCells: ({ cells, columns }) =>
    `The row has ${cells} cells for ${columns} columns. Put quotes around a cell that holds the separator.`,
  parentMissing: () => 'No animal in the herd or the file has this ear tag. Use the tag of one that does.',
  parentSkipped: ({ parentRow }) => `This parent is in row ${parentRow}, which is skipped. Fix that row.`,
  parentInLoop: ({ tags, size }) =>
    `These animals would be their own ancestors: ${firstNames(tags, size)}. Check their parents.`,
  parentTagTwice: ({ parentRow }) =>
    `This ear tag is in the file more than once. Linked to row ${parentRow}: check that it is the right one.`,
  parentLikeMark: () =>
    'This often means "no parent", but an animal has this ear tag and is linked. Check it.',
  parentDiffers: ({ parentRow }) =>
    `Linked to the herd's animal with this tag, whose sex or birth differs from row ${parentRow}. Check it.`,
};

const refusal: Wording<RefusalDetails> = {
  tooLarge: ({ megabytes }) => `The file is over ${megabytes} MB. Save only the list of animals as CSV.`,
  tooManyRows: ({ max }) =>
    `The file has more than ${max.toLocaleString('en')} rows. Split it, and import the oldest animals first.`,
  workbook: () => `This is an Excel workbook or another packed file, not CSV. ${SAVE_AS}`,
  backup: () => 'This file is a backup, not a spreadsheet. Go back and choose Backup, then Restore backup.',
  notUtf8: () => `The file is not UTF-8 text. ${SAVE_AS}`,
  notText: () => `The file is not CSV text that the app can read. ${SAVE_AS}`,
  empty: () => 'The file is empty: it has no rows with animals.',
  missingColumns: ({ columns }) =>
    `The header row lacks these columns: ${columns.join(', ')}. Name the columns as in the template, and separate them with commas, semicolons or tabs.`,
  repeatedColumn: ({ heading }) => `Two columns are named "${heading}". Rename or remove one.`,
  brokenQuote: ({ row }) =>
    `Row ${row} has a quote mark (") that does not close its cell, so later rows can't be trusted. Remove it.`,
};

const animals = counted('animal loses', 'animals lose');

export const csv = {
  cell,
  refusal,
  row: (row: number) => `Row ${row}`,
  emptyCell: 'empty',
  leftUnlinked: 'The link is left out.',
  level: { ok: 'OK', warning: 'Warning', error: 'Error' },
  errorListHeadings: ['Row', 'Level', 'Ear tag', 'Column', 'Value', 'Message'],
  templateFile: 'herd-template',
  errorListFile: 'import-errors',

  title: 'Import CSV',
  intro:
    'Bring in your herd from a spreadsheet saved as CSV. It needs columns for ear tag, breed and sex, in English or Spanish. You will see each row before anything is saved.',
  pickFile: 'Pick file',
  downloadTemplate: 'Download template',
  noFile: 'No file selected',
  unreadable: "Can't read file",
  readAsWindows: 'Read as Excel (Windows) text',
  step: { reading: 'Reading the file…', checking: 'Checking the rows…', saving: 'Saving the animals…' },
  totals: (valid: number, skipped: number) => `${valid} to add, ${skipped} to skip`,
  bySex: (females: number, males: number) =>
    `${counted('female', 'females')(females)}, ${counted('male', 'males')(males)}`,
  withWarnings: counted('row has a warning', 'rows have a warning'),
  ignoredColumns: (headings: readonly string[]) => `Ignored columns: ${firstNames(headings)}`,
  fixFirst: (row: number, role: 'sire' | 'dam', count: number) =>
    `Fix row ${row} first, or ${animals(count)} ${count === 1 ? 'its' : 'their'} ${role}.`,
  lostLinks: (count: number) =>
    `${counted('parent link', 'parent links')(count)} will be left out. Importing the file again won't add ${count === 1 ? 'it' : 'them'}.`,
  problemsOnly: 'Problems only',
  importValid: 'Import valid rows',
  summary: (added: number, skipped: number) => `${added} added, ${skipped} skipped`,
  downloadErrors: 'Download error list',
};
