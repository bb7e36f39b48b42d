import type { CollectionName, RecordCounts } from '@/models/types';

import type { Messages } from './en';

/** "25 animals", and a line for each other kind of record that there is. */
export function describeCounts(counts: RecordCounts, { records }: Messages): string[] {
  return (Object.keys(counts) as CollectionName[])
    .filter((name) => name === 'animals' || counts[name] > 0)
    .map((name) => records[name](counts[name]));
}
