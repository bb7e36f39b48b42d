import { packBackup, type BackupPage } from '@/documents/backup/backupFile';
import { toColumn } from '@/documents/backup/columns';
import { isTooLargeABook, MAX_BOOK_BYTES } from '@/models/bookLimits';
import { BOOK_FULL } from '@/models/failure';
import { inParts } from '@/models/groups';
import { recordOf } from '@/models/recordOf';
import { asPart, type Steps } from '@/models/steps';
import type { CollectionName } from '@/models/types';

import { countsOf, type Backup } from './backup';
import { flawsOf } from './flaws';
import { animalFieldsOf, COLLECTION_NAMES, type AnyRecord } from '../format/collections';
import { FORMAT_VERSION } from '../format/migrations';

const RECORDS_PER_PAGE = { animals: 500, others: 2000 };

/** A link is written as the animal's place among the animals, which is far shorter than its id. */
function pageOf(
  name: CollectionName,
  records: readonly AnyRecord[],
  places: ReadonlyMap<unknown, number>,
): BackupPage {
  const links = animalFieldsOf(name);
  const columns = recordOf(
    Object.keys(records[0]).filter((field) => field !== 'id'),
    (field) => {
      const values = records.map((record) => record[field as keyof AnyRecord]);
      return toColumn(links.includes(field) ? values.map((id) => places.get(id) ?? id) : values);
    },
  );
  return { collection: name, ids: records.map(({ id }) => id), columns };
}

/** The flaws that damage has left in the book are declared, so that any backup that the app wrote restores. */
export function* writeBackup(backup: Backup, { staysOnPhone = false } = {}): Steps<Uint8Array> {
  const { records, ...rest } = backup;
  if (isTooLargeABook(countsOf(backup))) throw new Error(BOOK_FULL);
  const knownFlaws = yield* asPart(flawsOf(records), 0, 0.1);
  const places = new Map(records.animals.map(({ id }, place) => [id, place]));
  const pages = COLLECTION_NAMES.flatMap((name) =>
    inParts<AnyRecord>(records[name], RECORDS_PER_PAGE[name === 'animals' ? name : 'others']).map(
      (part) => () => pageOf(name, part, places),
    ),
  );
  // Packing takes most of the time, so a file that stays on the phone goes without if it then fits.
  const isPacked = !staysOnPhone;
  const bytes = yield* asPart(
    packBackup({ format: FORMAT_VERSION, ...rest, knownFlaws }, pages, { isPacked }),
    0.1,
    0.9,
  );
  if (bytes.length <= MAX_BOOK_BYTES) return bytes;
  if (isPacked) throw new Error(BOOK_FULL);
  return yield* writeBackup(backup);
}
