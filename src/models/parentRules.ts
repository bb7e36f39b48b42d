import { canBeMonthsBefore } from './birthDates';
import { categoryOn } from './category';
import { animalLabel } from './earTag';
import type { ParentRole, Sex } from './enums';
import type { Issue } from './issues';
import type { Animal, AnimalFields, BirthDate, CalendarDay } from './types';

const MIN_MATING_AGE_MONTHS = 10;
export const MIN_PARENT_AGE_MONTHS = 12;
const MIN_MONTHS_BETWEEN_BIRTHS = 10;

export const PARENT_SEX: Record<ParentRole, Sex> = { sire: 'M', dam: 'F' };
export const PARENT_FIELD = { sire: 'sireId', dam: 'damId' } as const;

export function isOldEnoughToParent(parentBirth: BirthDate | null, childBirth: BirthDate | null): boolean {
  return (
    parentBirth === null ||
    childBirth === null ||
    canBeMonthsBefore(parentBirth, childBirth, MIN_PARENT_AGE_MONTHS)
  );
}

export function checkParent(
  role: ParentRole,
  parent: AnimalFields,
  childBirth: BirthDate | null,
): Issue | undefined {
  if (parent.sex !== PARENT_SEX[role]) return { code: 'parentSex', role, parent: animalLabel(parent) };
  if (isOldEnoughToParent(parent.birthDate, childBirth)) return undefined;
  return { code: 'parentTooYoung', parent: animalLabel(parent) };
}

export function isOldEnoughToMate(birth: BirthDate, day: CalendarDay): boolean {
  return canBeMonthsBefore(birth, day, MIN_MATING_AGE_MONTHS);
}

export function checkMatingAge(dam: Animal, day: CalendarDay): Issue | undefined {
  const isOldEnough = dam.birthDate ? isOldEnoughToMate(dam.birthDate, day) : categoryOn(dam, day) !== 'Cria';
  return isOldEnough ? undefined : { code: 'tooYoungToMate' };
}

export function warnOfYoungParent(parent: AnimalFields, today: CalendarDay): Issue | undefined {
  if (isOldEnoughToParent(parent.birthDate, today)) return undefined;
  return { code: 'parentUnderAge', parent: animalLabel(parent) };
}

/** An alpaca carries one cria for over eleven months, so two births this close suggest a wrong dam or date. */
export function warnOfCloseBirths(
  birth: BirthDate | null,
  siblings: readonly AnimalFields[],
): Issue | undefined {
  const sibling = siblings.find(
    ({ birthDate }) =>
      birth !== null &&
      birthDate !== null &&
      !canBeMonthsBefore(birthDate, birth, MIN_MONTHS_BETWEEN_BIRTHS) &&
      !canBeMonthsBefore(birth, birthDate, MIN_MONTHS_BETWEEN_BIRTHS),
  );
  return sibling && { code: 'birthsTooClose', sibling: animalLabel(sibling) };
}
