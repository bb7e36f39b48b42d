import { tagKey } from '@/models/earTag';
import { lineageOf } from '@/models/pedigree/lineage';
import { findLoops } from '@/models/pedigree/loops';
import { asPart, forEachInSteps, type Steps } from '@/models/steps';
import { animalFieldsOf, COLLECTION_NAMES, linkedId, type AnyRecord } from '@/storage/format/collections';

import type { AllRecords } from './backup';

function* findRepeats<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  note: (key: string) => void,
): Steps<void> {
  const seen = new Set<string>();
  yield* forEachInSteps(items, (item) => seen.size === seen.add(keyOf(item)).size && note(keyOf(item)));
}

/**
 * What no sound book has: an id or a tag used twice, a link to nothing, a loop. The rules of the forms are not
 * among them, since those depend on the clock and may change.
 */
export function* flawsOf(records: AllRecords): Steps<string[]> {
  const { animals } = records;
  const ids = new Set(animals.map(({ id }) => id));
  const flaws = new Set<string>();
  yield* asPart(
    findRepeats(
      animals,
      ({ earTag }) => tagKey(earTag),
      (tag) => flaws.add(`tag ${tag}`),
    ),
    0,
    0,
  );
  for (const [index, name] of COLLECTION_NAMES.entries()) {
    const own: readonly AnyRecord[] = records[name];
    const checks = animalFieldsOf(name).map((field) =>
      forEachInSteps(own, (record) => {
        const id = linkedId(record, field);
        if (id !== null && !ids.has(id)) flaws.add(`link ${id}`);
      }),
    );
    for (const check of [
      findRepeats(
        own,
        ({ id }) => id,
        (id) => flaws.add(`id ${id}`),
      ),
      ...checks,
    ])
      yield* asPart(check, index / COLLECTION_NAMES.length, 0);
  }
  for (const animal of findLoops(lineageOf(animals)).keys()) flaws.add(`loop ${animals[animal - 1].id}`);
  return [...flaws];
}
