import type { Lacking } from '@/models/types';
import { HISTORY_NAMES, ownerOf, type AnyRecord } from '@/storage/format/collections';
import { isSameRecord } from '@/storage/undo/steps';

import type { AllRecords } from './backup';

/** Gives each record's counterparts in the other books. */
function counterparts<Item extends AnyRecord>(lists: readonly (readonly Item[])[]): (record: Item) => Item[] {
  const indexes = lists.map((records) => new Map(records.map((record) => [record.id, record])));
  return ({ id }) => indexes.flatMap((index) => index.get(id) ?? []);
}

/** What the breeder has in one book that none of the others holds. It goes by the records, since a clock can be wrong. */
export function lackedBy(others: readonly AllRecords[], book: AllRecords): Lacking {
  const versionsOf = counterparts(others.map(({ animals }) => animals));
  const own = book.animals.filter(({ isDemo }) => !isDemo);
  const animals = own.filter((animal) => versionsOf(animal).length === 0);
  const absent = new Set(animals.map(({ id }) => id));
  const edited = own.filter(
    (animal) =>
      !absent.has(animal.id) &&
      !versionsOf(animal).some((other) => isSameRecord(animal, { ...other, updatedAt: animal.updatedAt })),
  );

  let records = 0;
  for (const name of HISTORY_NAMES) {
    const othersOf = counterparts<AnyRecord>(others.map((other) => other[name]));
    for (const record of book[name]) {
      const isCounted = record.isDemo || absent.has(ownerOf(name, record));
      if (!isCounted && !othersOf(record).some((other) => isSameRecord(record, other))) records++;
    }
  }
  return { animals, edited, records };
}
