import { firstNames, listed, type Wording } from '@/i18n/phrases';
import { BREEDS, CURRENCIES } from '@/models/enums';
import type { CellIssueDetails, RefusalDetails, WordColumn } from '@/models/importIssues';

import { csv } from './csv';
import { terms } from './terms';

const SAVE_AS = 'In Excel, choose Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8", and pick that file.';
const ISO_DATE = 'Write it as year-month-day, like 2021-03-25.';

const accepted: Record<WordColumn, readonly string[]> = {
  breed: BREEDS,
  sex: ['M', 'F'],
  status: Object.values(terms.status),
  category: Object.values(terms.category),
  repro_status: Object.values(terms.reproStatus),
  currency: CURRENCIES,
  sale_currency: CURRENCIES,
  ancestor_only: [terms.yes, terms.no],
  demo: [terms.yes, terms.no],
};
const requiredColumn = { ear_tag: terms.field.earTag, breed: terms.field.breed, sex: terms.field.sex };

const cell: Wording<CellIssueDetails> = {
  unknownWord: ({ column }) => `Use ${listed(accepted[column], 'or')}.`,
  ambiguousStatus: () =>
    'This word is ambiguous: it can mean sold, dead or culled. Say which above, or use Sold, Dead or Culled.',
  dateOrderUnknown: () =>
    `This column does not show whether the day or the month comes first. Choose the order above. ${ISO_DATE}`,
  againstDateOrder: ({ order }) =>
    `The dates in this column are read as ${csv.dateOrder[order].toLowerCase()}, and this one can't be. ${ISO_DATE}`,
  bredDateNotKept: () => 'This date is left out, since the animal is not Bred or Pregnant.',
  onlyIfLeft: ({ statuses }) =>
    `This is left out, since the animal is not ${listed(
      statuses.map((status) => terms.status[status]),
      'or',
    )}.`,
  statusNotKept: ({ shown }) => `By her matings and crias she shows as ${terms.reproStatus[shown]}.`,
  sireUndecided: () => "Its dam's matings leave a doubt about the sire. Choose him above.",
  shortYear: () => 'A two-digit year must fall within the last 50 years. Write all four digits.',
  unreadableDate: () => `This is not a whole date. ${ISO_DATE}`,
  unreadableAmount: ({ decimalMark }) =>
    `Use a number of 0 or more with up to 2 decimals, like 1200${decimalMark}50.`,
  mixedDecimalMarks: () =>
    'This column uses both a point and a comma for decimals, so this number is ambiguous. Use only one.',
  foreignCurrency: ({ currency }) =>
    `The farm's currency is ${currency}. Give the value in ${currency}, or change the currency in Settings.`,
  unreadableNumber: () => 'Use a plain number, like 21.4.',
  unitUnknown: () => 'The heading gives no unit. Choose it above, or add it to the heading in brackets.',
  tagIsMark: () => 'This means "no ear tag". Give the animal a tag of its own.',
  tagLikeDate: () => 'Excel may have turned this ear tag into a date. Check it.',
  tagInHerd: () =>
    'Ear tag already used in the herd, with other details. If it is the same animal, tick Update.',

  tagRepeated: ({ otherRow }) =>
    `Ear tag already used in row ${otherRow}. Each animal needs its own, and one row.`,
  tagAlsoSkipped: ({ skippedRow }) =>
    `Row ${skippedRow}, which is skipped, has the same ear tag. Check that this row is the right one.`,
  extraCells: ({ cells, columns }) =>
    `The row has ${cells} cells for ${columns} columns. Put quotes around a cell that holds the separator.`,
  parentMissing: () => 'No animal in the herd or in this sheet has this ear tag.',
  parentMayBeRemark: () => 'This may be a remark and not an animal. Say above whether it is one animal.',
  parentSkipped: ({ parentRow }) => `This parent is in row ${parentRow}, which is not imported.`,
  formulaNotSaved: () =>
    'This formula was saved without its value. Open the workbook in Excel and save it again.',
  measureInHerd: ({ date }, { day }) =>
    `The record of ${day(date)} has another figure. To replace it, tick Update.`,
  parentAlike: ({ animals }) => `This may be ${listed(animals, 'or')}. Say above whether it is.`,
  mayBeKnown: ({ animal }) => `This may be ${animal}, or another animal. Say above which.`,
  tagOfAnother: ({ animal }) =>
    `In this herd that is ${animal}, another animal. Give this one a tag of its own.`,
  statusUnclear: () =>
    'This is no past date, so the row does not tell whether the animal has left. Give a date or a status.',
  dateInHerd: ({ date }, { day }) =>
    `This fleece is recorded for ${day(date)}. Correct its date on the animal's screen.`,
  parentInBothRoles: () => 'No animal has this ear tag, and the file uses it for both a sire and a dam.',
  parentInLoop: ({ tags, size }) =>
    `These animals would be their own ancestors: ${firstNames(tags, size)}. Check their parents.`,
  parentTagTwice: ({ parentRow }) =>
    `This ear tag is in the file more than once. Linked to row ${parentRow}: check that it is the right one.`,
  parentLikeMark: () =>
    'This is read as "no parent", although an animal has this ear tag. If it is the parent, choose it in the form.',
  parentIsRecipient: () => 'She is the recipient, and so no kin of this animal. Give the genetic dam.',
  shornAtBirth: () => `This is the animal's date of birth. If the file lists animals, choose Animals above.`,
  parentDiffers: ({ parentRow }) =>
    `Linked to the herd's animal with this tag, whose sex or birth differs from row ${parentRow}. Check it.`,
  measureRepeated: ({ otherRow }) => `Row ${otherRow} gives another figure for the same animal and date.`,
};

const refusal: Wording<RefusalDetails> = {
  tooLarge: ({ megabytes }) =>
    `The file is over ${megabytes} MB. Save only the list of animals, without pictures.`,
  tooLargeUnpacked: ({ megabytes }) =>
    `The workbook is over ${megabytes} MB when unpacked. Copy the list of animals to a new one.`,
  tooManyRows: ({ max }) =>
    `The file has more than ${max.toLocaleString('en')} rows. Split it, and import the oldest animals first.`,
  tooManyColumns: ({ max }) => `The file has more than ${max} columns. Keep only those about the animals.`,
  notATable: () =>
    `The file has a line or a cell far too long, or far too many quotes, to be a list of animals. ${SAVE_AS}`,
  lockedWorkbook: () =>
    `This is an old .xls workbook, or one with a password. Remove any password. ${SAVE_AS}`,
  damagedWorkbook: () => `This is a damaged workbook, or another kind of packed file. ${SAVE_AS}`,
  backup: () => 'This file is a backup, not a spreadsheet. Go back and choose Backup, then Restore backup.',
  notUtf8: () => `The file is not UTF-8 text. ${SAVE_AS}`,
  empty: () => 'The file is empty: it has no rows with animals.',
  notText: () =>
    `This is not a spreadsheet that the app can read. A photo or a PDF of a list can't be imported. ${SAVE_AS}`,
  missingColumns: ({ columns }) =>
    `No column was found for: ${columns.map((column) => requiredColumn[column]).join(', ')}. Answer below.`,
  otherHeadings: ({ row }) =>
    `Row ${row} starts a table with other columns. Put it in a sheet or a file of its own.`,
  sections: ({ row, label }) =>
    `Row ${row} says "${label}" for the rows below it. Write that in a column of each row, and remove this one.`,
  brokenQuote: ({ row }) =>
    `Row ${row} has a quote mark (") that does not close its cell, so later rows can't be trusted. Remove it.`,
};

export const csvIssues = { cell, refusal };
