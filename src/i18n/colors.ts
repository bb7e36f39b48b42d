import { NATURAL_COLORS, type NaturalColor } from '@/models/enums';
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

/** The stored form of a typed color: the list's spelling, a natural color in either language, or the text itself. */
export function colorSpeller(listed: readonly string[]): (typed: string) => string {
  const spellings = new Map<string, string>();
  for (const [name, color] of Object.entries(OTHER_NAMES)) spellings.set(wordKey(name), color);
  for (const color of NATURAL_COLORS) spellings.set(wordKey(spanish.color[color]), color);
  for (const color of [...NATURAL_COLORS, ...listed]) spellings.set(wordKey(color), color);
  spellings.delete('');
  return (typed) => spellings.get(wordKey(typed)) ?? singleLine(tidy(typed));
}
