import { femalesOnFarm } from '@/selectors/damHistories';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';

/** Starts reading the breeding list's records, so that they are there by the time that it is tapped. */
export function useBreedingPrefetch(): () => void {
  const book = useBook();
  // The list reads again whatever fails here, and says why.
  return () =>
    void nextPaint().then(() => {
      void book.load(
        'matings',
        femalesOnFarm(book.state.herd).map(({ animal }) => animal.id),
      );
      void book.loadAll('plannedSires');
    });
}
