import { currentDay } from '@/models/dates';
import { latestMicron } from '@/selectors/history';

import { useRecords } from './useRecords';

/** Null until the records have been read, and where none has a micron. */
export function useLatestMicron(animalId: string): number | null {
  const { records } = useRecords('fiberRecords', animalId);
  return records ? latestMicron(records, currentDay()) : null;
}
