import type { NaturalColor } from '@/models/enums';
import { singleLine, tidy, wordKey } from '@/models/text';

import { terms as spanish } from './es/terms';

const OTHER_NAMES: Record<string, NaturalColor> = {
  grey: 'Gray',
  plomo: 'Gray',
  'rose grey': 'Rose gray',
  marrón: 'Brown',
  'marrón claro': 'Light brown',
  'marrón oscuro': 'Dark brown',
  LF: 'Light fawn',
};

/** Of two words with one key, the later counts. A text that is none of them is stored as typed. */
function speller(words: readonly (readonly [word: string, stored: string])[]): (typed: string) => string {
  const spellings = new Map(words.map(([word, stored]) => [wordKey(word), stored]));
  spellings.delete('');
  return (typed) => spellings.get(wordKey(typed)) ?? singleLine(tidy(typed));
}

const inBothLanguages = (inSpanish: Record<string, string>) =>
  Object.entries(inSpanish).flatMap(
    ([stored, word]) =>
      [
        [word, stored],
        [stored, stored],
      ] as const,
  );

/** The stored form of a typed color: the list's spelling, or a natural color in either language. */
export function colorSpeller(listed: readonly string[]): (typed: string) => string {
  return speller([
    ...Object.entries(OTHER_NAMES),
    ...inBothLanguages(spanish.color),
    ...listed.map((color) => [color, color] as const),
  ]);
}

export function causeSpeller(): (typed: string) => string {
  return speller(inBothLanguages(spanish.cause));
}
