import { BEARS_ON_TODAY_DAYS } from './calendar';
import { isOnFarm, stateOfMale } from '../animalRules';
import { daysAfter } from '../dates';
import type { Animal, CalendarDay, Mating, ReproState } from '../types';

/** Whether he is on the farm and has a mating of the last seasons. `named` are the matings that name him. */
export function isServing(male: Animal, named: readonly Mating[], today: CalendarDay): boolean {
  const since = daysAfter(today, -BEARS_ON_TODAY_DAYS);
  return (
    isOnFarm(male) &&
    male.category !== 'Wether' &&
    named.some(({ sireId, date }) => sireId === male.id && date !== null && date >= since && date <= today)
  );
}

/** His matings make him an active sire, whether or not that was also set by hand. */
export function sireState(male: Animal, named: readonly Mating[], today: CalendarDay): ReproState {
  return isServing(male, named, today) ? { reproStatus: 'ActiveSire', bredDate: null } : stateOfMale(male);
}
