import { isMonthsBefore } from './dates';
import { animalLabel } from './earTag';
import type { ParentRole, Sex } from './enums';
import type { Issue } from './issues';
import type { AnimalFields, CalendarDay } from './types';

const MIN_PARENT_AGE_MONTHS = 12;

export const PARENT_SEX: Record<ParentRole, Sex> = { sire: 'M', dam: 'F' };
export const PARENT_FIELD = { sire: 'sireId', dam: 'damId' } as const;

export function isOldEnoughToParent(
  parentBirth: CalendarDay | null,
  childBirth: CalendarDay | null,
): boolean {
  return (
    parentBirth === null ||
    childBirth === null ||
    isMonthsBefore(parentBirth, childBirth, MIN_PARENT_AGE_MONTHS)
  );
}

export function checkParent(
  role: ParentRole,
  parent: AnimalFields,
  childBirth: CalendarDay | null,
): Issue | undefined {
  if (parent.sex !== PARENT_SEX[role]) return { code: 'parentSex', role, parent: animalLabel(parent) };
  if (isOldEnoughToParent(parent.birthDate, childBirth)) return undefined;
  return { code: 'parentTooYoung', parent: animalLabel(parent) };
}
