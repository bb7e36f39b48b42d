import * as v from 'valibot';

import { unpackBackup } from '@/documents/backup/backupFile';
import { fromColumns } from '@/documents/backup/columns';
import type { BackupRefusal } from '@/models/backupRefusal';
import { currentDay, dayOfMoment } from '@/models/dates';
import { recordOf } from '@/models/recordOf';
import type { CollectionName } from '@/models/types';
import { COLLECTION_NAMES, COLLECTIONS } from '@/storage/format/collections';
import { FORMAT_VERSION, MIGRATIONS, upgradeSettings } from '@/storage/format/migrations';
import { rowOf } from '@/storage/format/rows';
import { conform, parseJson } from '@/storage/format/schemas';
import { createMemoryRepository } from '@/storage/memoryRepository';

import type { AllRecords, Backup } from './backup';
import { flawsOf } from './flaws';

const FORMAT = v.object({ format: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const collection = v.picklist(COLLECTION_NAMES);
const CONTENTS = v.object({
  madeAt: v.pipe(v.string(), v.isoTimestamp()),
  settings: v.unknown(),
  records: v.record(collection, v.record(v.string(), v.custom<unknown[]>(Array.isArray))),
  damaged: v.array(v.object({ collection, id: v.string(), json: v.string() })),
  unreadable: v.number(),
  knownFlaws: v.array(v.string()),
});

type Unchecked = Record<CollectionName, unknown[]>;

/** Through the same migrations as a database of that format. */
async function upgraded(records: Unchecked, format: number, madeAt: string): Promise<Unchecked> {
  const tables = createMemoryRepository();
  for (const name of COLLECTION_NAMES)
    await tables[name].save((records[name] as { id: string }[]).map(rowOf));
  for (const { upgradeRecords } of MIGRATIONS.slice(format))
    await upgradeRecords?.(tables, dayOfMoment(madeAt) ?? currentDay());
  const result = { ...records };
  for (const name of COLLECTION_NAMES)
    result[name] = (await tables[name].list()).map(({ json }) => parseJson(json));
  return result;
}

/** Checks the whole file, and writes nothing. */
export async function readBackup(bytes: Uint8Array): Promise<Backup | BackupRefusal> {
  const unpacked = unpackBackup(bytes);
  if (typeof unpacked === 'string') return unpacked;
  const format = conform(FORMAT, unpacked.contents)?.format;
  if (format !== undefined && format > FORMAT_VERSION) return 'newer';
  const contents = conform(CONTENTS, unpacked.contents);
  if (!format || !contents) return 'unsound';

  const stored: Unchecked = recordOf(COLLECTION_NAMES, (name) => fromColumns(contents.records[name] ?? {}));
  const current = format < FORMAT_VERSION ? await upgraded(stored, format, contents.madeAt) : stored;
  const checked = recordOf(COLLECTION_NAMES, (name) =>
    conform(v.array<v.GenericSchema>(COLLECTIONS[name].schema), current[name]),
  );
  const settings = upgradeSettings(contents.settings, format);
  if (!settings || Object.values(checked).includes(undefined)) return 'unsound';

  const records = checked as AllRecords;
  const known = new Set(contents.knownFlaws);
  if (!flawsOf(records).every((flaw) => known.has(flaw))) return 'unsound';
  const { madeAt, damaged, unreadable } = contents;
  return { madeAt, settings, records, damaged, unreadable };
}
