import type { ParentRole, Sex } from './enums';
import type { CalendarDay } from './types';

export type NoDetails = object;

/** Every way to break a rule, with the details its message needs. `i18n/` words them. */
export interface IssueDetails {
  required: NoDetails;
  tooLong: { max: number };
  tagCharacters: NoDetails;
  tagUsed: NoDetails;
  notADate: NoDetails;
  futureDate: NoDetails;
  beforeBirth: { birthDate: CalendarDay };
  bornAfterRecords: { earliest: CalendarDay };
  onlyForSex: { sex: Sex };
  badAmount: NoDetails;
  badScore: NoDetails;
  outOfRange: { min: number; max: number; decimals: number };
  parentGone: NoDetails;
  parentSex: { role: ParentRole; parent: string };
  parentTooYoung: { parent: string };
  parentLoop: NoDetails;
  sexAgainstOffspring: { role: ParentRole; offspring: readonly string[] };
  birthAgainstOffspring: { offspring: readonly string[] };
  colorListed: NoDetails;
}

/** The union of `{ code, ...details }` for a table of details. */
export type Coded<Details> = { [Code in keyof Details]: { code: Code } & Details[Code] }[keyof Details];

export type Issue = Coded<IssueDetails>;

export type FieldIssues<Field extends string> = { [Key in Field]?: Issue };

export function hasIssues(issues: FieldIssues<string>): boolean {
  return Object.values(issues).some(Boolean);
}

export function checkLength(text: string | null, max: number): Issue | undefined {
  return text !== null && text.length > max ? { code: 'tooLong', max } : undefined;
}
