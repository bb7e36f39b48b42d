import { recordOf } from '@/models/recordOf';
import type { CollectionName, RecordCounts, Records, Settings } from '@/models/types';
import { COLLECTION_NAMES } from '@/storage/format/collections';
import type { DamagedRow } from '@/storage/format/rows';

export type AllRecords = { [Name in CollectionName]: readonly Records[Name][] };

/** The whole book at one moment, in today's format. */
export interface Backup {
  madeAt: string;
  settings: Settings;
  records: AllRecords;
  /** Carried as they are. */
  damaged: readonly DamagedRow[];
  /** How many animals had records on a damaged page, which could not be read. */
  unreadable: number;
}

export function countsOf({ records }: Backup): RecordCounts {
  return recordOf(COLLECTION_NAMES, (name) => records[name].length);
}
