import { useState } from 'react';

import { useBook } from '../useBook';

/** Fixed from a form's start, so that saving twice can only save the same record. */
export function useRecordId(record: { id: string } | undefined): string {
  const book = useBook();
  const [id] = useState(() => record?.id ?? book.createId());
  return id;
}
