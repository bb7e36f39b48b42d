import { isOnFarm } from '@/models/animalRules';
import { damHistory, penSiresOf, type DamHistory } from '@/models/breeding/damHistory';
import { sireState } from '@/models/breeding/sireState';
import type { Herd, HerdEntry } from '@/models/herd';
import type { Animal, ByAnimal, CalendarDay, Mating, ReproState } from '@/models/types';

/** Enough to give any dam's history. `matings` must hold those of each dam that is asked about. */
export interface BreedingBook {
  herd: Herd;
  matings: ByAnimal<Mating>;
  today: CalendarDay;
}

const NONE: readonly Mating[] = [];
/** So that a list of all dams works out again only those whose facts a save has changed. */
const worked = new WeakMap<Animal, { named: readonly Mating[]; history: DamHistory }>();

const areSame = (a: readonly Animal[], b: readonly Animal[]) =>
  a.length === b.length && a.every((animal, index) => animal === b[index]);

export function historyOf(dam: Animal, { herd, matings, today }: BreedingBook): DamHistory {
  const named = matings.get(dam.id) ?? NONE;
  const offspring = herd.offspringOf(dam.id);
  const known = worked.get(dam);
  if (known?.named === named && known.history.today === today) {
    const { history } = known;
    if (areSame(history.offspring, offspring) && areSame(history.penSires, penSiresOf(named, herd)))
      return history;
  }
  const history = damHistory(dam, named, offspring, { herd, today });
  worked.set(dam, { named, history });
  return history;
}

export function reproStateOf(animal: Animal, book: BreedingBook): ReproState {
  return animal.sex === 'F'
    ? historyOf(animal, book)
    : sireState(animal, book.matings.get(animal.id) ?? NONE, book.today);
}

export function femalesOnFarm({ members }: Herd): HerdEntry[] {
  return members.filter(({ animal }) => animal.sex === 'F' && isOnFarm(animal));
}
