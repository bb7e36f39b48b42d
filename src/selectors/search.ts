import { tagKey } from '@/models/earTag';
import type { Breed, Sex, Status } from '@/models/enums';
import type { Herd, HerdEntry } from '@/models/herd';
import { searchKey, tidy } from '@/models/text';
import type { Animal } from '@/models/types';

export interface Filters {
  status: Status | null;
  sex: Sex | null;
  breed: Breed | null;
}

export const NO_FILTERS: Filters = { status: null, sex: null, breed: null };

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
export function withWholeTag<Entry extends HerdEntry>(entries: readonly Entry[], query: string): Entry[] {
  const [typed] = tidy(query).split(' – ');
  const start = `${searchKey(typed).replace(/\s/g, '')} `;
  const isExact = ({ animal }: Entry) => Number(tagKey(animal.earTag) === tagKey(typed));
  return entries
    .filter((entry) => entry.searchText.startsWith(start))
    .sort((a, b) => isExact(b) - isExact(a));
}

export function filterHerd(
  entries: readonly HerdEntry[],
  { status, sex, breed }: Filters,
): readonly HerdEntry[] {
  if (!status && !sex && !breed) return entries;
  return entries.filter(
    ({ animal }) =>
      (!status || animal.status === status) &&
      (!sex || animal.sex === sex) &&
      (!breed || animal.breed === breed),
  );
}

export function entriesOf(herd: Herd, animals: readonly Animal[]): HerdEntry[] {
  const wanted = new Set(animals);
  return herd.entries.filter((entry) => wanted.has(entry.animal));
}
