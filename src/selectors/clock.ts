import { isFuture } from '@/models/breeding/damFacts';
import { daysAfter } from '@/models/dates';
import type { Herd } from '@/models/herd';
import type { ByAnimal, CalendarDay, Mating } from '@/models/types';

/**
 * Most animals were saved after today. That alone may come from a clock that was once ahead, so some birth or one of
 * these matings must also be still to come.
 */
export function isClockBehind({ animals }: Herd, matings: ByAnimal<Mating>, today: CalendarDay): boolean {
  // A timestamp is in UTC, which can be on the next day.
  const limit = daysAfter(today, 2);
  const later = animals.filter(({ updatedAt }) => updatedAt > limit);
  const all = [...matings.values()].flat();
  const future = all.filter((mating) => isFuture(mating, today));
  const dams = (some: Mating[]) => new Set(some.map(({ damId }) => damId)).size;
  if (dams(future) > 1 && future.length > all.length / 2) return true;
  return (
    later.length > animals.length / 2 &&
    (future.length > 0 || later.some(({ birthDate }) => birthDate! > today))
  );
}
