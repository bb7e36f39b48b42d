import { isOnFarm } from '@/models/animalRules';
import { animalLabel, tagKey } from '@/models/earTag';
import type { HerdEntry } from '@/models/herd';
import { searchKey, tidy } from '@/models/text';
import type { Animal } from '@/models/types';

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

/** Those whose tag is or was what was typed, hyphens and accents aside. The one spelled exactly so comes first. */
function withWholeTag<Entry extends HerdEntry>(entries: readonly Entry[], query: string): Entry[] {
  const [typed] = tidy(query).split(' – ');
  const start = `${searchKey(typed).replace(/\s/g, '')} `;
  const isExact = ({ animal }: Entry) => Number(tagKey(animal.earTag) === tagKey(typed));
  return entries
    .filter((entry) => entry.searchText.startsWith(start) || entry.searchText.includes(`\n${start}`))
    .sort((a, b) => isExact(b) - isExact(a));
}

export interface TagMatch {
  /** The one animal that it can only mean. */
  animal?: Animal;
  /** Otherwise, those that it could. */
  offers: readonly HerdEntry[];
}

/** Each run of letters, and each number whatever its leading zeros. */
export const partsOf = (text: string): string[] =>
  (searchKey(text.replaceAll('-', ' ')).match(/\d+|\p{L}+/gu) ?? []).map((part) =>
    part.replace(/^0+(?=\d)/, ''),
  );

/** A-040 for A-40. They are different tags, so it is only offered. */
function withOtherZeros(entries: readonly HerdEntry[], typed: string): HerdEntry[] {
  if (!/\d/.test(typed)) return [];
  const tag = new RegExp(
    `(^|\n)${partsOf(typed)
      .map((part) => part.replace(/^\d/, '0*$&'))
      .join('')} `,
  );
  return entries.filter((entry) => tag.test(entry.searchText));
}

/** A tag typed in full wins. Part of a number or a word is no match: B-14 may be unregistered, and not AB-1145. */
export function matchTag(entries: readonly HerdEntry[], typed: string): TagMatch {
  const found = searchKey(typed).trim() === '' ? [] : search(entries, typed);
  const whole = withWholeTag(found, typed);
  const isExact = whole.length > 0 && tagKey(whole[0].animal.earTag) === tagKey(tidy(typed));
  if (isExact || whole.length === 1) return { animal: whole[0].animal, offers: [] };
  const offers = whole.length > 0 ? whole : found.filter(({ animal }) => isOnFarm(animal));
  // Without a number, only a name can tell one animal.
  const known = ({ animal }: HerdEntry) =>
    partsOf(/\d/.test(typed) ? animalLabel(animal) : (animal.name ?? ''));
  const isSure = offers.length === 1 && partsOf(typed).every((part) => known(offers[0]).includes(part));
  if (isSure) return { animal: offers[0].animal, offers: [] };
  return { offers: [...new Set([...withOtherZeros(entries, typed), ...offers])] };
}
