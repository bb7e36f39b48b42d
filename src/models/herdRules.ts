import { checkOwnFields, unchangedInput, type AnimalInput, type AnimalIssues } from './animalRules';
import { isBirthDate } from './birthDates';
import { animalLabel } from './earTag';
import type { ParentRole, Sex } from './enums';
import { Herd } from './herd';
import { newIssues, type Issue } from './issues';
import { checkParent, isOldEnoughToMate, isOldEnoughToParent, PARENT_FIELD, PARENT_SEX } from './parentRules';
import type { Animal, AnimalFields, BirthDate, CalendarDay } from './types';

/** What an animal's other records demand of it. */
export interface RecordConstraints {
  earliestRecord: CalendarDay | null;
  latestRecord: CalendarDay | null;
  /** Matings, or offspring whose records are damaged. */
  isSexFixed: boolean;
  /** As a dam. */
  firstMating: CalendarDay | null;
}

export const NO_CONSTRAINTS: RecordConstraints = {
  earliestRecord: null,
  latestRecord: null,
  isSexFixed: false,
  firstMating: null,
};

/** Only then does an edit need the animal's other records. */
export function touchesRecords(
  stored: AnimalFields,
  { sex, birthDate, status, leftDate }: Pick<AnimalInput, 'sex' | 'birthDate' | 'status' | 'leftDate'>,
  today: CalendarDay,
): boolean {
  const leavesEarlier = status !== 'Active' && leftDate !== null && leftDate < (stored.leftDate ?? today);
  return stored.sex !== sex || stored.birthDate !== birthDate || leavesEarlier;
}

export function warnOfLeaving(
  { leftDate }: Animal,
  stored: Animal | undefined,
  { latestRecord: latest }: RecordConstraints,
): Issue | undefined {
  return leftDate && latest && leftDate < latest && leftDate !== stored?.leftDate
    ? { code: 'leftBeforeRecords', latest }
    : undefined;
}

function checkLink(role: ParentRole, id: string, input: AnimalInput, herd: Herd): Issue | undefined {
  const parentId = input[PARENT_FIELD[role]];
  if (parentId === null) return undefined;
  const isUnchanged = parentId === herd.get(id)?.[PARENT_FIELD[role]];
  const parent = herd.get(parentId);
  // A link to a damaged record is kept as it is, in case that record is recovered.
  if (!parent) return isUnchanged ? undefined : { code: 'parentGone' };
  if (!isUnchanged && herd.pedigree.isInLineOf(id, parentId)) return { code: 'parentLoop' };
  return checkParent(role, parent, hasValidBirth(input) ? input.birthDate : null);
}

const hasValidBirth = ({ birthDate }: AnimalInput) => birthDate !== null && isBirthDate(birthDate);

export function checkSexChange(
  stored: Animal,
  sex: Sex | null,
  offspring: readonly AnimalFields[],
  { isSexFixed }: RecordConstraints,
): Issue | undefined {
  if (sex === stored.sex) return undefined;
  const role = stored.sex === PARENT_SEX.sire ? 'sire' : 'dam';
  if (offspring.length > 0)
    return { code: 'sexAgainstOffspring', role, offspring: offspring.map(animalLabel) };
  return isSexFixed ? { code: 'sexAgainstRecords' } : undefined;
}

export function checkBirthChange(
  stored: Animal,
  birthDate: BirthDate | null,
  offspring: readonly AnimalFields[],
  { earliestRecord: earliest, firstMating }: RecordConstraints,
): Issue | undefined {
  if (birthDate === null || birthDate === stored.birthDate) return undefined;
  const against = offspring.filter((child) => !isOldEnoughToParent(birthDate, child.birthDate));
  if (against.length > 0) return { code: 'birthAgainstOffspring', offspring: against.map(animalLabel) };
  if (earliest !== null && earliest < birthDate) return { code: 'bornAfterRecords', earliest };
  return firstMating && !isOldEnoughToMate(birthDate, firstMating)
    ? { code: 'matedTooYoung', date: firstMating }
    : undefined;
}

/** Every rule for saving one animal, new or edited, into a herd. */
export function checkAnimal(
  id: string,
  input: AnimalInput,
  { herd, today }: { herd: Herd; today: CalendarDay },
  constraints: RecordConstraints,
): AnimalIssues {
  const stored = herd.get(id);
  const issues = newIssues<AnimalInput, AnimalIssues>(
    (fields) => ({
      ...checkOwnFields(fields, today),
      sireId: checkLink('sire', id, fields, herd),
      damId: checkLink('dam', id, fields, herd),
    }),
    input,
    stored && unchangedInput(stored),
  );
  const namesake = input.earTag === stored?.earTag ? stored : herd.withTag(input.earTag);
  if (namesake && namesake.id !== id) issues.earTag = { code: 'tagUsed', animal: animalLabel(namesake) };
  if (stored && (input.sex !== stored.sex || input.birthDate !== stored.birthDate)) {
    const offspring = herd.offspringOf(id);
    issues.sex ??= checkSexChange(stored, input.sex, offspring, constraints);
    issues.birthDate ??= checkBirthChange(stored, input.birthDate, offspring, constraints);
  }
  return issues;
}
