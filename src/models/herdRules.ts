import { checkOwnFields, endsReproduction, type AnimalInput, type AnimalIssues } from './animalRules';
import { isBirthDate } from './birthDates';
import type { ReproState } from './breeding/matings';
import { checkStatusEdit, isStatusEdit } from './breeding/statusEdits';
import { animalLabel } from './earTag';
import { PARENT_ROLES, type ParentRole, type Sex } from './enums';
import { Herd } from './herd';
import { newIssues, type Issue } from './issues';
import {
  checkParent,
  isOldEnoughToParent,
  PARENT_FIELD,
  PARENT_SEX,
  warnOfCloseBirths,
  warnOfYoungParent,
} from './parentRules';
import type { Animal, AnimalFields, BirthDate, CalendarDay, Mating } from './types';

/** What an animal's other records demand of it. */
export interface Commitments {
  earliestRecord: CalendarDay | null;
  /** Matings, or offspring whose records are damaged. */
  isSexFixed: boolean;
  /** Those in which it is the dam. */
  matings: readonly Mating[];
}

export const NO_COMMITMENTS: Commitments = { earliestRecord: null, isSexFixed: false, matings: [] };

/** Only then does an edit need the animal's other records. */
export function touchesRecords(
  stored: AnimalFields,
  edited: Pick<AnimalInput, 'sex' | 'birthDate' | keyof ReproState>,
): boolean {
  return stored.sex !== edited.sex || stored.birthDate !== edited.birthDate || isStatusEdit(stored, edited);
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
  { isSexFixed }: Commitments,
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
  { earliestRecord: earliest }: Commitments,
): Issue | undefined {
  if (birthDate === null || birthDate === stored.birthDate) return undefined;
  const against = offspring.filter((child) => !isOldEnoughToParent(birthDate, child.birthDate));
  if (against.length > 0) return { code: 'birthAgainstOffspring', offspring: against.map(animalLabel) };
  return earliest !== null && earliest < birthDate ? { code: 'bornAfterRecords', earliest } : undefined;
}

/** Every rule for saving one animal, new or edited, into a herd. */
export function checkAnimal(
  id: string,
  input: AnimalInput,
  { herd, today }: { herd: Herd; today: CalendarDay },
  commitments: Commitments,
): AnimalIssues {
  const stored = herd.get(id);
  const issues = newIssues<AnimalInput, AnimalIssues>(
    (fields) => ({
      ...checkOwnFields(fields, today),
      sireId: checkLink('sire', id, fields, herd),
      damId: checkLink('dam', id, fields, herd),
    }),
    input,
    stored,
  );
  const namesake = input.earTag === stored?.earTag ? stored : herd.withTag(input.earTag);
  if (namesake && namesake.id !== id) issues.earTag = { code: 'tagUsed' };
  if (stored && (input.sex !== stored.sex || input.birthDate !== stored.birthDate)) {
    const offspring = herd.offspringOf(id);
    issues.sex ??= checkSexChange(stored, input.sex, offspring, commitments);
    issues.birthDate ??= checkBirthChange(stored, input.birthDate, offspring, commitments);
  }
  if (stored && isStatusEdit(stored, input) && !endsReproduction(input.status)) {
    const againstMatings = checkStatusEdit(commitments.matings, input, today);
    issues.reproStatus ??= againstMatings.reproStatus;
    issues.bredDate ??= againstMatings.bredDate;
  }
  return issues;
}

/** What is unlikely but possible, and so is pointed out without being refused. */
export function warningsAbout(
  id: string,
  input: Pick<AnimalInput, 'sireId' | 'damId' | 'birthDate'>,
  herd: Herd,
  today: CalendarDay,
): AnimalIssues {
  const [sire, dam] = PARENT_ROLES.map((role) => herd.get(input[PARENT_FIELD[role]]));
  const birth = input.birthDate !== null && isBirthDate(input.birthDate) ? input.birthDate : null;
  const siblings = dam && birth ? herd.offspringOf(dam.id).filter((child) => child.id !== id) : [];
  return {
    sireId: sire && warnOfYoungParent(sire, today),
    damId: dam && (warnOfYoungParent(dam, today) ?? warnOfCloseBirths(birth, siblings)),
  };
}
