import type { Column } from '@/models/importColumns';

/** The breeder's answers, by the id of each question. */
export type Answers = Readonly<Record<string, string | undefined>>;

export const UPDATE = 'update';
export const KEEP_PARENTS = 'keepParents';
export const SHEET = 'sheet';
/** The choice that leaves a column or a word unread. */
export const LEAVE_OUT = 'leaveOut';

/** For one column. Beyond this many, it is not what its heading says. */
export const MAX_WORD_QUESTIONS = 20;

interface Asked<Choice extends string> {
  id: string;
  kind:
    | 'sheet'
    | 'importKind'
    | 'column'
    | 'word'
    | 'parentWord'
    | 'sameAnimal'
    | 'criaSire'
    | 'breed'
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
  /** What the file itself shows, which holds until the breeder says otherwise. */
  assumed?: Choice;
}

export interface Question extends Asked<string> {
  answer: string | null;
}

/** Collects what a reading could not settle alone, and hands it the answers given so far. */
export class Questions {
  readonly asked: Question[] = [];

  constructor(private readonly answers: Answers) {}

  ask<Choice extends string>(question: Asked<Choice>): Choice | null {
    const given = this.answers[question.id] as Choice | undefined;
    const fits = given !== undefined && (question.choices.length === 0 || question.choices.includes(given));
    const answer = fits ? given : (question.assumed ?? null);
    this.asked.push({ ...question, answer });
    return answer;
  }

  isChosen(option: typeof UPDATE | typeof KEEP_PARENTS): boolean {
    return this.answers[option] !== undefined;
  }
}
