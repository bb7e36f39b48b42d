import { tagKey } from '@/models/earTag';
import { PARENT_ROLES } from '@/models/enums';
import { PARENT_FIELD } from '@/models/parentRules';
import { lineageOf } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';
import { COLLECTION_NAMES, HISTORY_NAMES, linkedId, linksOf } from '@/storage/format/collections';

import type { AllRecords } from './backup';

function repeats<Item>(items: readonly Item[], keyOf: (item: Item) => string): string[] {
  const keys = items.map(keyOf);
  if (new Set(keys).size === keys.length) return [];
  const seen = new Set<string>();
  return keys.filter((key) => seen.size === seen.add(key).size);
}

/**
 * What no sound book has: an id or a tag used twice, a link to nothing, a loop. The rules of the forms are not
 * among them, since those depend on the clock and may change.
 */
export function flawsOf(records: AllRecords): string[] {
  const { animals } = records;
  const ids = new Set(animals.map(({ id }) => id));
  const flaws = repeats(animals, ({ earTag }) => tagKey(earTag)).map((tag) => `tag ${tag}`);

  function checkLinks(linked: readonly object[], field: string): void {
    for (const record of linked) {
      const id = linkedId(record, field);
      if (id !== null && !ids.has(id)) flaws.push(`link ${id}`);
    }
  }
  for (const name of COLLECTION_NAMES) {
    for (const id of repeats<{ id: string }>(records[name], (record) => record.id)) flaws.push(`id ${id}`);
  }
  for (const name of HISTORY_NAMES) for (const [field] of linksOf(name)) checkLinks(records[name], field);

  for (const role of PARENT_ROLES) checkLinks(animals, PARENT_FIELD[role]);
  for (const animal of findLoops(lineageOf(animals)).keys()) flaws.push(`loop ${animals[animal - 1].id}`);
  return [...new Set(flaws)];
}
