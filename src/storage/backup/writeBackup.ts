import { packBackup } from '@/documents/backup/backupFile';
import { toColumns } from '@/documents/backup/columns';
import { recordOf } from '@/models/recordOf';
import { COLLECTION_NAMES } from '@/storage/format/collections';
import { FORMAT_VERSION } from '@/storage/format/migrations';

import type { Backup } from './backup';
import { flawsOf } from './flaws';

/** The flaws that damage has left in the book are declared, so that any backup that the app wrote restores. */
export function writeBackup({ records, ...rest }: Backup, options?: { staysOnPhone: boolean }): Uint8Array {
  const contents = {
    format: FORMAT_VERSION,
    ...rest,
    knownFlaws: flawsOf(records),
    records: recordOf(COLLECTION_NAMES, (name) => toColumns(records[name])),
  };
  return packBackup(contents, options);
}
