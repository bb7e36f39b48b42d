import { isOnFarm } from '../animalRules';
import { GROUP_ACTIONS, type GroupAction } from '../enums';
import { checkMatingAge } from '../parentRules';
import type { Animal, CalendarDay } from '../types';

/** Why an action can't be done to an animal. */
export type Unsuited =
  | 'notOnFarm'
  | 'notYetHere'
  | 'male'
  | 'tooYoungToMate'
  | 'inFlock'
  | 'recorded'
  | 'notMated'
  | 'laterResult';

/** Why it is left out unless the breeder insists, the gravest first. */
export const GROUP_DOUBTS = [
  'closeKin',
  'otherBreed',
  'young',
  'pregnant',
  'withSire',
  'otherLastDay',
  'foundEmpty',
  'tooEarly',
  'noMatingOnRecord',
  'laterRecords',
] as const;
export type GroupDoubt = (typeof GROUP_DOUBTS)[number];

export interface Screening {
  suited: Animal[];
  unsuited: [reason: Unsuited, animals: Animal[]][];
  /** Also those that she has insisted on. An animal is under each of its doubts. */
  doubted: [doubt: GroupDoubt, animals: Animal[]][];
}

const BREEDING: readonly GroupAction[] = ['mate', 'pregnant', 'empty'];

/** By the animal's own record. What is entered late can still be for one that has left since. */
export function unsuitedFor(action: GroupAction, animal: Animal, day: CalendarDay): Unsuited | undefined {
  const isDatedRecord = action === 'treat' || BREEDING.includes(action);
  const wasHere = isDatedRecord && !animal.isAncestorOnly && day < (animal.leftDate ?? '');
  if (!isOnFarm(animal) && !wasHere) return 'notOnFarm';
  if (action !== 'move' && day < (animal.arrivalDate ?? animal.birthDate ?? '')) return 'notYetHere';
  if (!BREEDING.includes(action)) return undefined;
  if (animal.sex === 'M') return 'male';
  return checkMatingAge(animal, day) && 'tooYoungToMate';
}

/** Those that suit at least one of the animals today. */
export function actionsFor(animals: readonly Animal[], today: CalendarDay): GroupAction[] {
  return GROUP_ACTIONS.filter((action) => animals.some((animal) => !unsuitedFor(action, animal, today)));
}

/** On its own screen, where a dam's card handles her matings and their checks. */
export function actionsForOne(animal: Animal, today: CalendarDay): GroupAction[] {
  return actionsFor([animal], today).filter((action) => !BREEDING.includes(action));
}
