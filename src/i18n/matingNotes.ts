import { dueDateOf } from '@/models/breeding/matings';
import { daysBetween } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { Herd } from '@/models/herd';
import type { CalendarDay, Mating } from '@/models/types';

import type { Locale } from './locale';

/** "Mated Feb 1, 2026 with S-1 – Inti", with whichever of the two is known. */
export function describeMating({ date, sireId }: Mating, herd: Herd, { t, format }: Locale): string {
  const sire = herd.get(sireId);
  return t.mating.mated(date && format.day(date), sire ? animalLabel(sire) : null);
}

export function describeDue(mating: Mating, today: CalendarDay, { t, format }: Locale): string {
  const due = dueDateOf(mating);
  if (due === null) return t.mating.dueUnknown;
  const day = format.day(due);
  return mating.result === 'pregnant'
    ? t.mating.due(day, daysBetween(today, due))
    : t.mating.dueIfPregnant(day);
}
