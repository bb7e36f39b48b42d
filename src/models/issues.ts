import type { FleeceUnit, ParentRole, Sex } from './enums';
import type { BirthDate, CalendarDay } from './types';

export type NoDetails = object;

export interface Range {
  min: number;
  max: number;
  decimals: number;
}

/** Why a dam's matings do not settle who her cria's sire is. */
export type SireDoubt = 'severalSires' | 'noMatingFits' | 'onlyYear' | 'otherSire' | 'matingFits';

export interface SireCandidate {
  /** Null for a mating whose sire was not recorded. */
  sireId: string | null;
  /** Of his matings. */
  dates: CalendarDay[];
  /** From each of those to the birth, where both are one day. */
  days: number[];
  wasEmpty: boolean;
}

/** Every way to break a rule, with the details its message needs. `i18n/` words them. */
export interface IssueDetails {
  required: NoDetails;
  tooLong: { max: number };
  tagCharacters: NoDetails;
  tagOnlyHyphens: NoDetails;
  tagUsed: { animal: string };
  nameUsed: { animal: string; id: string };
  tagUnknown: NoDetails;
  tagAmbiguous: NoDetails;
  notADate: NoDetails;
  futureDate: NoDetails;
  beforeBirth: { birthDate: BirthDate };
  beforeArrival: { arrivalDate: CalendarDay };
  dateTaken: NoDetails;
  bornAfterRecords: { earliest: CalendarDay };
  onlyForSex: { sex: Sex };
  badAmount: NoDetails;
  badScore: NoDetails;
  outOfRange: Range;
  noMeasure: NoDetails;
  matingRepeated: NoDetails;
  afterResult: { resultDate: BirthDate };
  againstBirth: { resultDate: BirthDate };
  badLastDay: NoDetails;
  tooYoungToMate: NoDetails;
  matedTooYoung: { date: CalendarDay };
  badLimit: NoDetails;
  parentGone: NoDetails;
  parentSex: { role: ParentRole; parent: string };
  parentTooYoung: { parent: string };
  parentLoop: NoDetails;
  sexAgainstOffspring: { role: ParentRole; offspring: readonly string[] };
  birthAgainstOffspring: { offspring: readonly string[] };
  sexAgainstRecords: NoDetails;
  colorListed: { color: string };
  /** The rest are doubts, which are put to the breeder and refuse nothing. */
  sireInDoubt: { doubt: SireDoubt; cria: string };
  pregnantSinceBirth: { date: CalendarDay };
  earlyStillbirth: { date: CalendarDay };
  stillbirthTooClose: { date: BirthDate };
  bornAfterDeath: { child: string; parent: string; date: CalendarDay };
  ancestorTooYoung: { ancestor: string; descendant: string };
  replacesWeight: { weight: number; unit: FleeceUnit };
  replacesMeasures: NoDetails;
  shornNearby: { weight: number; unit: FleeceUnit; date: CalendarDay };
  afterLeaving: { date: CalendarDay | null };
  leftBeforeRecords: { latest: CalendarDay };
  weightOfNothing: NoDetails;
  newDay: { today: CalendarDay; chosen: CalendarDay };
  sireAgainstMatings: NoDetails;
  bornAfterNextMating: { date: CalendarDay };
  parentUnderAge: { parent: string };
  birthsTooClose: { sibling: string };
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

export function checkRange(value: number | null, range: Range): Issue | undefined {
  return value === null || (value >= range.min && value <= range.max)
    ? undefined
    : { code: 'outOfRange', ...range };
}

/**
 * The issues that an edit brings about. One that the stored record has too, in a field left as it was, comes
 * from a wrong clock or a later rule, and must not stand in the way of other changes.
 */
export function newIssues<Fields extends object, Issues extends FieldIssues<string>>(
  check: (fields: Fields) => Issues,
  edited: Fields,
  stored: Fields | undefined,
): Issues {
  const issues = check(edited);
  if (!stored) return issues;
  if (!hasIssues(issues)) return {} as Issues;
  const before = check(stored);
  const isNew = ([field, issue]: [string, Issue | undefined]) =>
    issue?.code !== before[field]?.code || edited[field as keyof Fields] !== stored[field as keyof Fields];
  return Object.fromEntries(Object.entries(issues).filter(isNew)) as Issues;
}
