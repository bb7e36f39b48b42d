import { likelyDayOf } from './birthDates';
import { dayOfMoment, isMonthsBefore, monthsBefore } from './dates';
import { CATEGORIES, type Category, type Sex } from './enums';
import { suitsSex } from './sexRules';
import type { Animal, CalendarDay } from './types';

export const TUI_FROM_MONTHS = 8;
/** Until then no choice can make an animal grown. */
export const CHOICE_FROM_MONTHS = 12;
export const ADULT_FROM_MONTHS = 24;

/** What a category depends on, besides the choice. `createdAt` is empty until the animal is saved. */
export type Growth = Pick<Animal, 'sex' | 'birthDate' | 'status' | 'leftDate' | 'createdAt'>;

const adult = (sex: Sex): Category => (sex === 'M' ? 'Adult Male' : 'Adult Female');

export const isYoung = (category: Category | null): boolean => category === 'Cria' || category === 'Tui';
const isRole = (category: Category | null): boolean => category === 'Herdsire' || category === 'Wether';

/** With no date of birth, a young animal was at least the least age of its category when it was registered. */
function bornBy(
  chosen: Category | null,
  { birthDate, createdAt }: Growth,
  day: CalendarDay,
): CalendarDay | null {
  if (birthDate !== null) return likelyDayOf(birthDate, day);
  if (!isYoung(chosen)) return null;
  const registered = dayOfMoment(createdAt) ?? day;
  return monthsBefore(registered < day ? registered : day, chosen === 'Tui' ? TUI_FROM_MONTHS : 0);
}

function grown(chosen: Category | null, animal: Growth, today: CalendarDay): Category {
  const { sex, birthDate, status, leftDate, createdAt } = animal;
  // An animal stops moving up on the day that it leaves.
  let day = status === 'Active' ? today : leftDate;
  // A clock that is behind the birth says nothing about the age.
  if (day !== null && birthDate !== null && birthDate > day) day = dayOfMoment(createdAt);
  const born = day && chosen !== 'Wether' && bornBy(chosen, animal, day);
  if (!day || !born) return chosen ?? adult(sex);
  if (isMonthsBefore(born, day, ADULT_FROM_MONTHS)) return chosen === 'Herdsire' ? chosen : adult(sex);
  if (chosen && !isYoung(chosen) && isMonthsBefore(born, day, CHOICE_FROM_MONTHS)) return chosen;
  return isMonthsBefore(born, day, TUI_FROM_MONTHS) ? 'Tui' : 'Cria';
}

/** The category to show and to decide by. */
export function categoryOn(animal: Growth & Pick<Animal, 'category'>, today: CalendarDay): Category {
  return grown(animal.category, animal, today);
}

/** Those that the age would not override. */
export function offeredCategories(animal: Growth, today: CalendarDay): Category[] {
  return CATEGORIES.filter(
    (choice) => suitsSex(choice, animal.sex) && grown(choice, animal, today) === choice,
  );
}

/**
 * What to store, given the breeder's choice in this edit, if any, and the animal before it. A choice that only
 * repeats what the age gives is not stored, so that a wrong clock leaves no trace.
 */
export function categoryToStore(
  chosen: Category | null,
  animal: Growth,
  stored: Animal | undefined,
  today: CalendarDay,
): Category | null {
  const { sex, birthDate, status, leftDate } = animal;
  const isAgeLost = status !== 'Active' && leftDate === null;
  // With no day left to work it out from, it keeps what it has reached.
  const keepsReached = isAgeLost || (birthDate === null && stored?.birthDate !== null);
  const earlier = stored && keepsReached ? categoryOn(stored, today) : (stored?.category ?? null);
  const holds =
    earlier && suitsSex(earlier, sex) && (isRole(earlier) || !birthDate || birthDate === stored!.birthDate);
  if (!chosen && holds) return earlier;
  if (isAgeLost) return chosen ?? grown(null, { ...animal, status: 'Active' }, today);
  return chosen && grown(chosen, animal, today) !== grown(null, animal, today) ? chosen : null;
}
