import { likelyDayOf } from './birthDates';
import { isMonthsBefore } from './dates';
import { CATEGORIES, type Category, type Sex } from './enums';
import { suitsSex } from './sexRules';
import type { AnimalFields, BirthDate, CalendarDay } from './types';

const TUI_FROM_MONTHS = 8;
/** Until then no choice can make an animal grown. */
const CHOICE_FROM_MONTHS = 12;
const ADULT_FROM_MONTHS = 24;

/** What a category depends on, besides the choice. */
export type Growth = Pick<AnimalFields, 'sex' | 'birthDate' | 'status' | 'leftDate'>;

const adult = (sex: Sex): Category => (sex === 'M' ? 'Adult Male' : 'Adult Female');

function categoryAt(
  chosen: Category,
  sex: Sex,
  birthDate: BirthDate | null,
  day: CalendarDay | null,
): Category {
  // A birth after that day means a wrong clock, which says nothing about the age.
  if (birthDate === null || day === null || birthDate > day || chosen === 'Wether') return chosen;
  const born = likelyDayOf(birthDate, day);
  if (isMonthsBefore(born, day, ADULT_FROM_MONTHS)) return chosen === 'Herdsire' ? chosen : adult(sex);
  if (isMonthsBefore(born, day, CHOICE_FROM_MONTHS)) return chosen === 'Cria' ? 'Tui' : chosen;
  return isMonthsBefore(born, day, TUI_FROM_MONTHS) ? 'Tui' : 'Cria';
}

/** An animal stops moving up on the day that it leaves. */
function grown(chosen: Category, { sex, birthDate, status, leftDate }: Growth, today: CalendarDay): Category {
  return categoryAt(chosen, sex, birthDate, status === 'Active' ? today : leftDate);
}

/** The category to show and to decide by. */
export function categoryOn(animal: Growth & { category: Category }, today: CalendarDay): Category {
  return grown(animal.category, animal, today);
}

/** Those that the age would not override. */
export function offeredCategories(animal: Growth, today: CalendarDay): Category[] {
  return CATEGORIES.filter(
    (choice) => suitsSex(choice, animal.sex) && grown(choice, animal, today) === choice,
  );
}

/** The category to store, given the breeder's choice in this edit, if any, and the animal before it. */
export function categoryToStore(
  chosen: Category | null,
  animal: Growth,
  stored: AnimalFields | undefined,
  today: CalendarDay,
): Category {
  const { sex, birthDate, status, leftDate } = animal;
  if (chosen) return grown(chosen, animal, today);
  if (stored && suitsSex(stored.category, sex)) {
    const isRole = stored.category === 'Herdsire' || stored.category === 'Wether';
    // With no day left to work it out from, it keeps what it has reached.
    if (birthDate === null || (status !== 'Active' && leftDate === null && stored.birthDate === birthDate)) {
      return categoryOn(stored, today);
    }
    if (stored.birthDate === birthDate) return stored.category;
    if (isRole) return grown(stored.category, animal, today);
  }
  return birthDate === null ? adult(sex) : categoryAt('Cria', sex, birthDate, leftDate ?? today);
}
