import { useEffect, useState } from 'react';

import type { History } from '@/models/types';
import { readHistory } from '@/storage/historyActions';

import { useBook, useBookState } from './useBook';

/** An animal's fiber and condition records, read from storage the first time that they are needed. */
export function useHistory(animalId: string): History | 'loading' | 'failed' {
  const book = useBook();
  const history = useBookState((state) => state.histories.get(animalId));
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    void readHistory(book, animalId).then(({ kind }) => setFailed(kind === 'failed'));
  }, [book, animalId]);
  return history ?? (hasFailed ? 'failed' : 'loading');
}
