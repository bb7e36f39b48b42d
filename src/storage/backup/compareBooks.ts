import { recordOf } from '@/models/recordOf';
import { asPart, forEachInSteps, type Steps } from '@/models/steps';
import type { Lacking } from '@/models/types';
import { COLLECTION_NAMES, HISTORY_NAMES, ownerOf, type AnyRecord } from '@/storage/format/collections';

import type { AllRecords } from './backup';
import { isSameRecord } from '../undo/steps';

/** Gives each record's counterparts in the other books. */
function* counterparts<Item extends AnyRecord>(
  lists: readonly (readonly Item[])[],
): Steps<(record: Item) => (Item | undefined)[]> {
  const indexes = lists.map(() => new Map<string, Item>());
  for (const [at, records] of lists.entries())
    yield* asPart(
      forEachInSteps(records, (record) => indexes[at].set(record.id, record)),
      0,
      0,
    );
  return ({ id }) => indexes.map((index) => index.get(id));
}

/** The part of a book that the other does not hold just so. Nothing else of it can be lacking there. */
export function* differingFrom(other: AllRecords, book: AllRecords): Steps<AllRecords> {
  const differing = recordOf(COLLECTION_NAMES, (): AnyRecord[] => []);
  for (const name of COLLECTION_NAMES) {
    const othersOf = yield* counterparts<AnyRecord>([other[name]]);
    const sift = forEachInSteps<AnyRecord>(
      book[name],
      (record) => isSameRecord(record, othersOf(record)[0]) || differing[name].push(record),
    );
    yield* asPart(sift, 0, 0);
  }
  return differing as unknown as AllRecords;
}

/** What the breeder has in one book that none of the others holds. It goes by the records, since a clock can be wrong. */
export function* lackedBy(others: readonly AllRecords[], book: AllRecords): Steps<Lacking> {
  const lacking: Lacking = { animals: [], edited: [], records: 0 };
  const versionsOf = yield* counterparts(others.map(({ animals }) => animals));
  const compareAnimals = forEachInSteps(book.animals, (animal) => {
    if (animal.isDemo) return;
    const versions = versionsOf(animal).filter((other) => other !== undefined);
    if (versions.length === 0) lacking.animals.push(animal);
    else if (!versions.some((other) => isSameRecord(animal, { ...other, updatedAt: animal.updatedAt })))
      lacking.edited.push(animal);
  });
  const share = 1 / COLLECTION_NAMES.length;
  yield* asPart(compareAnimals, 0, share);
  const absent = new Set(lacking.animals.map(({ id }) => id));
  for (const [index, name] of HISTORY_NAMES.entries()) {
    const othersOf = yield* counterparts<AnyRecord>(others.map((other) => other[name]));
    const compareRecords = forEachInSteps<AnyRecord>(book[name], (record) => {
      const isCounted = record.isDemo || absent.has(ownerOf(name, record));
      if (!isCounted && !othersOf(record).some((other) => isSameRecord(record, other))) lacking.records++;
    });
    yield* asPart(compareRecords, (index + 1) * share, share);
  }
  return lacking;
}
