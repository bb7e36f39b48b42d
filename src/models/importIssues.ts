import type { Currency } from './enums';
import type { Coded, IssueDetails, NoDetails } from './issues';

export type WordColumn = 'breed' | 'sex' | 'status' | 'category' | 'repro_status';

/** What can be wrong with a spreadsheet's cell, besides breaking a rule of the form. */
export interface CellIssueDetails {
  unknownWord: { column: WordColumn };
  ambiguousStatus: NoDetails;
  dateOrderUnknown: NoDetails;
  dateOrderMixed: { dayFirstRow: number; monthFirstRow: number };
  yearOnly: NoDetails;
  unreadableDate: NoDetails;
  unreadableAmount: { decimalMark: string };
  mixedDecimalMarks: NoDetails;
  foreignCurrency: { currency: Currency };
  tagInHerd: NoDetails;
  tagRepeated: { firstRow: number };
  tagAlsoSkipped: { skippedRow: number };
  extraCells: { cells: number; columns: number };
  parentMissing: NoDetails;
  parentSkipped: { parentRow: number };
  parentInLoop: { tags: readonly string[]; size: number };
  parentTagTwice: { parentRow: number };
  parentLikeMark: NoDetails;
  parentDiffers: { parentRow: number };
}

export type ImportIssue = Coded<IssueDetails & CellIssueDetails>;

/** Why a whole file is turned away. */
export interface RefusalDetails {
  tooLarge: { megabytes: number };
  tooManyRows: { max: number };
  workbook: NoDetails;
  backup: NoDetails;
  notUtf8: NoDetails;
  notText: NoDetails;
  empty: NoDetails;
  missingColumns: { columns: readonly ('ear_tag' | 'breed' | 'sex')[] };
  repeatedColumn: { heading: string };
  brokenQuote: { row: number };
}

export type Refusal = Coded<RefusalDetails>;
