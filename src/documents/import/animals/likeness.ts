import { tagsIn } from '@/models/formerTags';
import type { Animal } from '@/models/types';
import { partsOf } from '@/selectors/search';

/** Equal for 45 and 045, A1 and A-1, Tupac and Túpac. */
export const looseKey = (text: string): string => partsOf(text).join('');

/** Under which a file may name this animal without giving its tag exactly. */
export function looseKeysOf({ earTag, name, formerTags }: Animal): string[] {
  const [tag, called] = [looseKey(earTag), looseKey(name ?? '')];
  const keys = [tag, ...tagsIn(formerTags).map(looseKey)];
  return called === '' ? keys : [...new Set([...keys, called, tag + called, called + tag])];
}
