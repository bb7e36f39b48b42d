import type { Reading } from '@/documents/import/importRow';
import { blankAnimal, completeAnimal } from '@/models/animalRules';
import { checkEarTag, tagKey } from '@/models/earTag';
import { PARENT_ROLES, type ParentRole } from '@/models/enums';
import type { ImportIssue } from '@/models/importIssues';
import { PARENT_SEX } from '@/models/parentRules';
import type { Animal } from '@/models/types';

import { draftIdentity } from './applyRows';
import { isMissing, type NamedParents } from './namedParents';

/**
 * For each parent that is neither in the herd nor in the file, by tag key: the paper ancestor that could stand
 * for it, or why none can.
 */
export function missingParents(
  { rows, context }: Reading,
  parents: NamedParents,
): Map<string, Animal | ImportIssue> {
  const missing = new Map<string, Animal | ImportIssue>();
  if (!parents.sire.some(isMissing) && !parents.dam.some(isMissing)) return missing;

  const named = [...context.herd.animals, ...rows.flatMap((row) => row.animal ?? [])];
  const byName = new Map(
    named.flatMap((animal) => (animal.name ? [[tagKey(animal.name), animal] as const] : [])),
  );
  const sires = new Set(parents.sire.filter(isMissing).map(({ tag }) => tagKey(tag)));
  const dams = new Set(parents.dam.filter(isMissing).map(({ tag }) => tagKey(tag)));

  function standIn(earTag: string, role: ParentRole, { breed }: Animal): Animal | ImportIssue {
    const key = tagKey(earTag);
    const namesake = byName.get(key);
    if (namesake) return { code: 'parentIsName', earTag: namesake.earTag };
    if (sires.has(key) && dams.has(key)) return { code: 'parentInBothRoles' };
    if (checkEarTag(earTag)) return { code: 'parentMissing' };
    const input = {
      ...blankAnimal(context.preferences.currency),
      earTag,
      breed,
      sex: PARENT_SEX[role],
      isAncestorOnly: true,
    };
    return completeAnimal(input, draftIdentity(`ancestor ${key}`), undefined, context.today);
  }

  for (const role of PARENT_ROLES) {
    parents[role].forEach((parent, index) => {
      const child = rows[index].animal;
      if (child && isMissing(parent) && !missing.has(tagKey(parent.tag)))
        missing.set(tagKey(parent.tag), standIn(parent.tag, role, child));
    });
  }
  return missing;
}
