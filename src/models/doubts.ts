import type { Issue, SireCandidate } from './issues';

/** What is unlikely or undecided, and so is put to the breeder when she saves. Its answer is filed under `key`. */
export type Doubt = { key: string; issue: Issue } & (
  | { asks: 'toGoOn' | 'yesOrNo' }
  | { asks: 'forSire'; candidates: readonly SireCandidate[]; presentSireId: string | null }
);

/** A sire's id, or one of these. */
export const YES = 'yes';
export const NO = 'no';
export const UNKNOWN_SIRE = 'unknown';

export type DoubtAnswers = Readonly<Record<string, string | undefined>>;

export interface Doubtful {
  kind: 'doubtful';
  doubt: Doubt;
}

export function toConfirm(issue: Issue | undefined): Doubt | undefined {
  return issue && { key: JSON.stringify(issue), issue, asks: 'toGoOn' };
}

export function firstUnanswered(
  doubts: readonly (Doubt | undefined)[],
  answers: DoubtAnswers,
): Doubtful | undefined {
  const doubt = doubts.find((each) => each && answers[each.key] === undefined);
  return doubt && { kind: 'doubtful', doubt };
}
