import { currentDay } from '@/models/dates';
import type { BirthDate, CalendarDay, Mating } from '@/models/types';
import type { HerdBook } from '@/storage/herdBook';

import { useBook } from '../useBook';

interface LastUsed {
  mating?: Pick<Mating, 'date' | 'lastDate' | 'sireId'>;
  birthDate?: BirthDate | null;
}

/** Only in memory, and only for the day, so that no stale date waits for her at the pen. */
const remembered = new WeakMap<HerdBook, LastUsed & { day: CalendarDay }>();

/** What the last new records had, for entering several at the pen or from a notebook. */
export function useLastUsed(): [used: LastUsed, remember: (dates: LastUsed) => void] {
  const book = useBook();
  const todays = () => (remembered.get(book)?.day === currentDay() ? remembered.get(book)! : {});
  return [todays(), (dates) => remembered.set(book, { ...todays(), ...dates, day: currentDay() })];
}
