import type { Currency, ReproStatus, Status } from './enums';
import type { Coded, IssueDetails, NoDetails } from './issues';
import type { CalendarDay } from './types';

export type WordColumn =
  | 'breed'
  | 'sex'
  | 'status'
  | 'category'
  | 'repro_status'
  | 'currency'
  | 'sale_currency'
  | 'ancestor_only'
  | 'demo';

/** Why a row goes in only if the breeder ticks it. */
export type Hold = 'changedSince' | 'returns' | 'altersMating' | 'deleted' | 'demo';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What can be wrong with a spreadsheet's cell, besides breaking a rule of the form. */
export interface CellIssueDetails {
  unknownWord: { column: WordColumn };
  ambiguousStatus: NoDetails;
  dateOrderUnknown: NoDetails;
  againstDateOrder: { order: DateOrder };
  shortYear: NoDetails;
  bredDateNotKept: NoDetails;
  onlyIfLeft: { statuses: readonly Status[] };
  tagOfAnother: { animal: string };
  statusUnclear: NoDetails;
  dateInHerd: { date: CalendarDay };
  mayBeKnown: { animal: string };
  formulaNotSaved: NoDetails;
  statusNotKept: { shown: ReproStatus };
  sireUndecided: NoDetails;
  unreadableDate: NoDetails;
  unreadableAmount: { decimalMark: string };
  mixedDecimalMarks: NoDetails;
  foreignCurrency: { currency: Currency };
  unreadableNumber: NoDetails;
  unitUnknown: NoDetails;
  tagIsMark: NoDetails;
  tagLikeDate: NoDetails;
  tagInHerd: NoDetails;

  tagRepeated: { otherRow: number };
  tagAlsoSkipped: { skippedRow: number };
  extraCells: { cells: number; columns: number };
  parentMissing: NoDetails;
  parentAlike: { animals: readonly string[] };
  parentMayBeRemark: NoDetails;
  parentInBothRoles: NoDetails;
  parentSkipped: { parentRow: number };
  parentInLoop: { tags: readonly string[]; size: number };
  parentTagTwice: { parentRow: number };
  parentLikeMark: NoDetails;
  parentIsRecipient: NoDetails;
  shornAtBirth: NoDetails;
  parentDiffers: { parentRow: number };
  measureInHerd: { date: CalendarDay };
  measureRepeated: { otherRow: number };
}

export type ImportIssue = Coded<IssueDetails & CellIssueDetails>;

/** Why a whole file or sheet is turned away. */
export interface RefusalDetails {
  tooLarge: { megabytes: number };
  tooLargeUnpacked: { megabytes: number };
  tooManyRows: { max: number };
  tooManyColumns: { max: number };
  notATable: NoDetails;
  lockedWorkbook: NoDetails;
  damagedWorkbook: NoDetails;
  backup: NoDetails;
  notUtf8: NoDetails;
  notText: NoDetails;
  empty: NoDetails;
  missingColumns: { columns: readonly ('ear_tag' | 'breed' | 'sex')[] };
  otherHeadings: { row: number };
  sections: { row: number; label: string };
  brokenQuote: { row: number };
}

export type Refusal = Coded<RefusalDetails>;
