import { YES } from '@/models/doubts';
import type { Column } from '@/models/importColumns';

/** The breeder's answers, by the id of each question. */
export type Answers = Readonly<Record<string, string | undefined>>;

export const UPDATE = 'update';
export const KEEP_PARENTS = 'keepParents';
export const NEW_RECORDS = 'newRecords';
export const SHEET = 'sheet';
/** The choice that leaves a column or a word unread. */
export const LEAVE_OUT = 'leaveOut';

/** The id of a row's tick, which is YES or NO. */
export const tickOf = (rowNumber: number): string => `row ${rowNumber}`;

interface Asked<Choice extends string> {
  id: string;
  /** Under which the answer is offered again for a later file. */
  memoryKey?: string;
  kind:
    | 'sheet'
    | 'importKind'
    | 'tagColumn'
    | 'column'
    | 'word'
    | 'parent'
    | 'sameAnimal'
    | 'criaSire'
    | 'breed'
    | 'sex'
    | 'dateOrder'
    | 'swappedDates'
    | 'shearDate'
    | 'unit';
  /** The column that a word, a date or a unit stands in. */
  column?: Column;
  /** The heading that it is about, and the word or a sample cell. */
  heading?: string;
  text?: string;
  /** The animal that it may be. */
  other?: string;
  /** How many rows depend on it. */
  rows: number;
  /** Empty where the answer is a day. */
  choices: readonly Choice[];
  /** What the file itself shows. It is then no open question, but a reading that the breeder can change. */
  assumed?: Choice;
}

export interface Question extends Asked<string> {
  answer: string | null;
  /** By the breeder herself. */
  isAnswered: boolean;
}

export const isOpen = ({ answer }: Question): boolean => answer === null;

/** Collects what a reading could not settle alone, and hands it the answers given so far. */
export class Questions {
  readonly asked: Question[] = [];

  private readonly hasTicks: boolean;

  constructor(readonly answers: Answers) {
    this.hasTicks = Object.keys(answers).some((id) => id.startsWith('row '));
  }

  ask<Choice extends string>(question: Asked<Choice>): Choice | null {
    const given = this.answers[question.id] as Choice | undefined;
    const fits = given !== undefined && (question.choices.length === 0 || question.choices.includes(given));
    const answer = fits ? given : (question.assumed ?? null);
    this.asked.push({ ...question, answer, isAnswered: fits });
    return answer;
  }

  /** A row goes in unless the breeder has unticked it, or it is held back and she has not ticked it. */
  isTicked(rowNumber: number, isHeldBack: boolean): boolean {
    const given = this.hasTicks ? this.answers[tickOf(rowNumber)] : undefined;
    return given === undefined ? !isHeldBack : given === YES;
  }

  isChosen(option: typeof UPDATE | typeof KEEP_PARENTS | typeof NEW_RECORDS): boolean {
    return this.answers[option] !== undefined;
  }
}
