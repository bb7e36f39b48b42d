import type { FleeceUnit } from '@/models/enums';
import type { BirthDate } from '@/models/types';

/** How the phone's locale writes a value. */
interface Show {
  day(date: BirthDate): string;
  number(value: number): string;
  weight(value: number, unit: FleeceUnit): string;
  color(stored: string): string;
}

/** One message for each code, given its details. */
export type Wording<Details> = { [Code in keyof Details]: (details: Details[Code], show: Show) => string };

const MAX_NAMED = 10;

export function counted(one: string, many: string): (count: number) => string {
  return (count) => `${count} ${count === 1 ? one : many}`;
}

export function listed(words: readonly string[], beforeLast: string): string {
  return [words.slice(0, -1).join(', '), words[words.length - 1]].filter(Boolean).join(` ${beforeLast} `);
}

/** "A, B, C", or the first ten and "(+5)". */
export function firstNames(names: readonly string[], total = names.length): string {
  const named = names.slice(0, MAX_NAMED);
  return named.join(', ') + (total > named.length ? ` (+${total - named.length})` : '');
}
