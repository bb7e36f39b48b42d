import { isOnFarm } from './animalRules';
import { categoryOn } from './category';
import { tagOrder } from './earTag';
import type { Herd } from './herd';
import { compareText, nameSpeller } from './text';
import type { Animal, CalendarDay } from './types';

/** Those of the animals on the farm, in order. */
export function flocksAmong(animals: readonly Animal[]): string[] {
  const flocks = new Set<string>();
  for (const animal of animals) if (animal.flock !== null && isOnFarm(animal)) flocks.add(animal.flock);
  return [...flocks].sort((a, b) => compareText(tagOrder(a), tagOrder(b)));
}

/** "madres" joins the flock "Madres", unless the animals that move are all that it has. */
export function flockAsInUse(
  typed: string | null,
  { animals }: Herd,
  movingIds: readonly string[],
): string | null {
  const moving = new Set(movingIds);
  return typed && nameSpeller(flocksAmong(animals.filter(({ id }) => !moving.has(id))))(typed);
}

/** Without a flock, all of them. */
export function inFlock<Entry extends { animal: Animal }>(
  entries: readonly Entry[],
  flock: string | null,
): readonly Entry[] {
  return flock === null ? entries : entries.filter(({ animal }) => animal.flock === flock);
}

/** A cria starts in its dam's. An older animal may have been weaned into any. */
export function startingFlock(animal: Animal, dam: Animal | undefined, today: CalendarDay): string | null {
  return dam?.flock && categoryOn(animal, today) === 'Cria' ? dam.flock : null;
}
