import { categoryOn, isYoung } from './category';
import type { Status } from './enums';
import { Herd } from './herd';
import type { Animal, CalendarDay } from './types';

export type Unfitness = 'tooYoung' | 'Wether' | 'ancestorOnly' | Exclude<Status, 'Active'>;

/** Why an animal of either sex can't be mated, if it can't. */
export function unfitnessOf(animal: Animal, today: CalendarDay): Unfitness | null {
  if (animal.isAncestorOnly) return 'ancestorOnly';
  if (animal.status !== 'Active') return animal.status;
  const category = categoryOn(animal, today);
  if (category === 'Wether') return category;
  return isYoung(category) ? 'tooYoung' : null;
}

export function isHerdsire({ category, maleStatus }: Animal): boolean {
  return category === 'Herdsire' || maleStatus === 'ActiveSire';
}

/** The 0.00% of such an animal's offspring proves nothing. */
export function lacksParent({ sireId, damId }: Animal, herd: Herd): boolean {
  return !herd.get(sireId) || !herd.get(damId);
}
