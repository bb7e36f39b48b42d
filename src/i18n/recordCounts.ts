import type { CollectionName, RecordCounts } from '@/models/types';

import type { Messages } from './en';

/** A line such as "25 animals" for each kind of record that there is. */
export function describeCounts(counts: RecordCounts, { records }: Messages): string[] {
  return (Object.keys(counts) as CollectionName[])
    .filter((name) => counts[name] > 0)
    .map((name) => records[name](counts[name]));
}
