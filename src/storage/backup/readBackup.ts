import * as v from 'valibot';

import { openBackup, type OpenBackup } from '@/documents/backup/backupFile';
import { fromColumns, type StoredColumn } from '@/documents/backup/columns';
import type { BackupRefusal } from '@/models/backupRefusal';
import { isTooLargeABook } from '@/models/bookLimits';
import { currentDay, dayOfMoment } from '@/models/dates';
import { inParts } from '@/models/groups';
import { finishAt, NONSTOP, partOf, type Pace } from '@/models/pace';
import { recordOf } from '@/models/recordOf';
import { asPart, forEachInSteps, type Steps } from '@/models/steps';
import type { CollectionName, RecordCounts } from '@/models/types';
import { animalFieldsOf, COLLECTION_NAMES, COLLECTIONS } from '@/storage/format/collections';
import { FORMAT_VERSION, MIGRATIONS, upgradeSettings } from '@/storage/format/migrations';
import { rowOf } from '@/storage/format/rows';
import { conform } from '@/storage/format/schemas';
import { createMemoryRepository } from '@/storage/memoryRepository';

import type { AllRecords, Backup } from './backup';
import { flawsOf } from './flaws';
import { quickConform } from '../format/quickConform';

const ROWS_PER_STEP = 1000;
const FORMAT = v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const collection = v.picklist(COLLECTION_NAMES);
const COLUMNS = v.record(
  v.string(),
  v.custom<StoredColumn>(
    (column) => Array.isArray(column) || Array.isArray((column as { values?: unknown } | null)?.values),
  ),
);
const HEAD = v.object({
  madeAt: v.pipe(v.string(), v.isoTimestamp()),
  settings: v.unknown(),
  /** Format 2 has these and no pages. */
  records: v.optional(v.record(collection, COLUMNS), {}),
  pages: v.array(
    v.object({
      collection,
      count: v.pipe(v.number(), v.integer(), v.minValue(0)),
      checksums: v.array(v.number()),
    }),
  ),
  pageCount: v.optional(v.number(), 0),
  damaged: v.array(v.object({ collection, id: v.string(), json: v.string() })),
  unreadable: v.number(),
  knownFlaws: v.array(v.string()),
});

type Head = v.InferOutput<typeof HEAD>;
type Unchecked = Record<CollectionName, Record<string, unknown>[]>;

/** Through the same migrations as a database of that format. */
async function upgraded(records: Unchecked, format: number, madeAt: string, pace: Pace): Promise<Unchecked> {
  const tables = createMemoryRepository();
  for (const name of COLLECTION_NAMES)
    for (const part of inParts(records[name] as { id: string }[], ROWS_PER_STEP))
      await pace().then(() => tables[name].save(part.map(rowOf)));
  for (const { upgradeRecords } of MIGRATIONS.slice(format))
    await upgradeRecords?.(tables, dayOfMoment(madeAt) ?? currentDay());
  const result: Unchecked = recordOf(COLLECTION_NAMES, () => []);
  for (const name of COLLECTION_NAMES)
    await finishAt(
      partOf(pace, 0, 0),
      forEachInSteps(await tables[name].list(), ({ json }) => result[name].push(JSON.parse(json))),
    );
  return result;
}

const countInHead = ({ records }: Head, name: CollectionName) =>
  (records[name]?.id as unknown[] | undefined)?.length ?? 0;

function declaredCounts(head: Head): RecordCounts {
  const counts = recordOf(COLLECTION_NAMES, (name) => countInHead(head, name));
  for (const { collection: name, count } of head.pages) counts[name] += count;
  return counts;
}

function* unpackRecords(file: OpenBackup, head: Head): Steps<Unchecked | BackupRefusal> {
  const records = recordOf(COLLECTION_NAMES, (name) =>
    fromColumns(head.records[name] ?? {}, countInHead(head, name)),
  );
  for (const [index, listing] of head.pages.entries()) {
    const read = yield* asPart(file.readPage(index, listing), index / head.pages.length, 0);
    const columns = read !== 'altered' && conform(COLUMNS, read);
    if (!columns) return read === 'altered' ? read : 'unsound';
    records[listing.collection].push(...fromColumns(columns, listing.count));
  }
  for (const name of COLLECTION_NAMES)
    for (const field of animalFieldsOf(name))
      yield* forEachInSteps(records[name], (record) => {
        const link = record[field];
        if (typeof link === 'number') record[field] = records.animals[link]?.id ?? link;
      });
  return records;
}

function* checkRecords(records: Unchecked, knownFlaws: readonly string[]): Steps<AllRecords | undefined> {
  let isSound = true;
  for (const name of COLLECTION_NAMES) {
    const conformed = quickConform<unknown>(COLLECTIONS[name].schema);
    const own: unknown[] = records[name];
    yield* asPart(
      forEachInSteps(own, (record, index) => (isSound &&= Boolean((own[index] = conformed(record))))),
      0,
      0,
    );
  }
  if (!isSound) return undefined;
  const checked = records as unknown as AllRecords;
  const known = new Set(knownFlaws);
  return (yield* flawsOf(checked)).every((flaw) => known.has(flaw)) ? checked : undefined;
}

/** Checks the whole file, and writes nothing. */
export async function readBackup(bytes: Uint8Array, pace = NONSTOP): Promise<Backup | BackupRefusal> {
  const file = await finishAt(partOf(pace, 0, 0.05), openBackup(bytes));
  if (typeof file === 'string') return file;
  const format = conform(FORMAT, file.head)?.format;
  if (format !== undefined && format > FORMAT_VERSION) return 'newer';
  const head = conform(HEAD, { ...(file.head as object), pages: file.pageList });
  const settings = head && format && upgradeSettings(head.settings, format);
  if (!settings) return 'unsound';
  if (head.pages.length !== head.pageCount) return 'altered';
  if (isTooLargeABook(declaredCounts(head))) return 'tooManyRecords';

  const { madeAt, damaged, unreadable } = head;
  const stored = await finishAt(partOf(pace, 0.05, 0.7), unpackRecords(file, head));
  if (typeof stored === 'string') return stored;
  const current = format < FORMAT_VERSION ? await upgraded(stored, format, madeAt, pace) : stored;
  const records = await finishAt(partOf(pace, 0.7, 1), checkRecords(current, head.knownFlaws));
  return records ? { madeAt, settings, records, damaged, unreadable } : 'unsound';
}
