import { likelyDayOf } from './birthDates';
import { categoryOn, CHOICE_FROM_MONTHS } from './category';
import { isMonthsBefore } from './dates';
import type { Category } from './enums';
import type { Animal, CalendarDay } from './types';

/** The day on which it joined the herd, which is never after it left. Null if it has always been there. */
export function entryDayOf(
  { arrivalDate, birthDate, leftDate }: Animal,
  today: CalendarDay,
): CalendarDay | null {
  const day = arrivalDate ?? (birthDate && likelyDayOf(birthDate, today));
  return day && leftDate && leftDate < day ? leftDate : day;
}

export function hasLeftUndated({ status, leftDate, isAncestorOnly }: Animal): boolean {
  return status !== 'Active' && leftDate === null && !isAncestorOnly;
}

export function isBornWithNoDam({ birthDate, arrivalDate, damId, isAncestorOnly }: Animal): boolean {
  return birthDate !== null && arrivalDate === null && damId === null && !isAncestorOnly;
}

/** Its category on a day of its stay. No day of gelding is recorded, so a wether is one from the age of choice. */
export function categoryThen(animal: Animal, day: CalendarDay, today: CalendarDay): Category {
  const { sex, birthDate, createdAt, leftDate } = animal;
  const isNotYetGelded =
    animal.category === 'Wether' &&
    birthDate !== null &&
    day < (leftDate ?? today) &&
    !isMonthsBefore(likelyDayOf(birthDate, day), day, CHOICE_FROM_MONTHS);
  const category = isNotYetGelded ? null : animal.category;
  return categoryOn({ sex, birthDate, createdAt, category, status: 'Active', leftDate: null }, day);
}
