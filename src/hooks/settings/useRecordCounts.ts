import { useEffect, useState } from 'react';

import type { RecordCounts } from '@/models/types';

import { useSession } from '../useSession';

/** What Delete all would remove; null while counting, or if the database can't be read. */
export function useRecordCounts(): RecordCounts | null {
  const { phase } = useSession();
  const [counts, setCounts] = useState<RecordCounts | null>(null);
  useEffect(() => {
    if (phase.kind !== 'open') return;
    void phase.book
      .countRecords()
      .then((result) => setCounts(result.kind === 'counted' ? result.counts : null));
  }, [phase]);
  return counts;
}
