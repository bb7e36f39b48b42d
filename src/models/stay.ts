import { isExactBirth, likelyDayOf } from './birthDates';
import { categoryOn, CHOICE_FROM_MONTHS } from './category';
import { dayOfMoment, isMonthsBefore } from './dates';
import type { Category } from './enums';
import type { Animal, BirthDate, CalendarDay } from './types';

/** A rough birth was by the day that it was registered. Were it held back only by today, it would move from month to month. */
function birthDayOf(birth: BirthDate, createdAt: string, today: CalendarDay): CalendarDay {
  const likely = likelyDayOf(birth, today);
  const registered = isExactBirth(birth) ? null : dayOfMoment(createdAt);
  return registered && registered >= birth && registered < likely ? registered : likely;
}

/** The day on which it joined the herd, which is never after it left. Null if it has always been there. */
export function entryDayOf(
  { arrivalDate, birthDate, leftDate, createdAt }: Animal,
  today: CalendarDay,
): CalendarDay | null {
  const day = arrivalDate ?? (birthDate && birthDayOf(birthDate, createdAt, today));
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
