import { isOnFarm } from '@/models/animalRules';
import { tagKey } from '@/models/earTag';
import type { HerdEntry } from '@/models/herd';
import { searchKey, tidy } from '@/models/text';

/** The entries whose tag or name holds every word typed. A tag typed in full comes first. */
export function search<Entry extends HerdEntry>(entries: readonly Entry[], query: string): readonly Entry[] {
  const words = searchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  const found = words.reduce(
    (left, word) => left.filter((entry) => entry.searchText.includes(word)),
    entries,
  );
  const whole = withWholeTag(found, query);
  return whole.length > 0 ? [...whole, ...found.filter((entry) => !whole.includes(entry))] : found;
}

/** Those whose tag is what was typed, hyphens and accents aside. The one spelled exactly so comes first. */
function withWholeTag<Entry extends HerdEntry>(entries: readonly Entry[], query: string): Entry[] {
  const [typed] = tidy(query).split(' – ');
  const start = `${searchKey(typed).replace(/\s/g, '')} `;
  const isExact = ({ animal }: Entry) => Number(tagKey(animal.earTag) === tagKey(typed));
  return entries
    .filter((entry) => entry.searchText.startsWith(start))
    .sort((a, b) => isExact(b) - isExact(a));
}

/** The one animal that a typed tag means or, if it could be several, all of them. A tag typed in full wins. */
export function matchTag(entries: readonly HerdEntry[], typed: string): readonly HerdEntry[] {
  const found = searchKey(typed).trim() === '' ? [] : search(entries, typed);
  const whole = withWholeTag(found, typed);
  if (whole.length > 0) return tagKey(whole[0].animal.earTag) === tagKey(tidy(typed)) ? [whole[0]] : whole;
  return found.filter(({ animal }) => isOnFarm(animal));
}
