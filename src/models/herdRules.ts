import { checkOwnFields, type AnimalInput, type AnimalIssues } from './animalRules';
import { animalLabel } from './earTag';
import { PARENT_ROLES, type ParentRole } from './enums';
import type { Herd } from './herd';
import type { Issue } from './issues';
import { checkParent, isOldEnoughToParent, PARENT_FIELD, PARENT_SEX } from './parentRules';
import type { Animal, CalendarDay, History } from './types';

interface Surroundings {
  herd: Herd;
  history: History;
  today: CalendarDay;
}

function checkLink(role: ParentRole, id: string, input: AnimalInput, herd: Herd): Issue | undefined {
  const parentId = input[PARENT_FIELD[role]];
  if (parentId === null) return undefined;
  const isUnchanged = parentId === herd.get(id)?.[PARENT_FIELD[role]];
  const parent = herd.get(parentId);
  // A link to a damaged record is kept as it is, in case that record is recovered.
  if (!parent) return isUnchanged ? undefined : { code: 'parentGone' };
  if (!isUnchanged && herd.pedigree.lineOf(id).has(parentId)) return { code: 'parentLoop' };
  return checkParent(role, parent, input.birthDate);
}

function checkSexOfParent(id: string, input: AnimalInput, offspring: Animal[]): Issue | undefined {
  const role = input.sex === PARENT_SEX.sire ? 'dam' : 'sire';
  const against = offspring.filter((child) => child[PARENT_FIELD[role]] === id).map(animalLabel);
  return against.length > 0 ? { code: 'sexAgainstOffspring', role, offspring: against } : undefined;
}

function checkBirth(birthDate: CalendarDay | null, offspring: Animal[], history: History): Issue | undefined {
  if (birthDate === null) return undefined;
  const against = offspring.filter((child) => !isOldEnoughToParent(birthDate, child.birthDate));
  if (against.length > 0) return { code: 'birthAgainstOffspring', offspring: against.map(animalLabel) };
  const [earliest] = [
    ...history.conditionEntries.map((entry) => entry.date),
    ...history.fiberRecords.map((record) => record.shearDate),
  ].sort();
  return earliest < birthDate ? { code: 'bornAfterRecords', earliest } : undefined;
}

/** Every rule for saving one animal, new or edited, into a herd. */
export function checkAnimal(
  id: string,
  input: AnimalInput,
  { herd, history, today }: Surroundings,
): AnimalIssues {
  const issues = checkOwnFields(input, today);
  const offspring = herd.offspringOf(id);
  const namesake = herd.withTag(input.earTag);
  if (namesake && namesake.id !== id) issues.earTag = { code: 'tagUsed' };
  issues.sex ??= checkSexOfParent(id, input, offspring);
  issues.birthDate ??= checkBirth(input.birthDate, offspring, history);
  for (const role of PARENT_ROLES) issues[PARENT_FIELD[role]] = checkLink(role, id, input, herd);
  return issues;
}
