import { addError, addWarning, type ImportRow, type Reading } from '@/documents/import/importRow';
import { PARENT_ROLES } from '@/models/enums';
import { addTo } from '@/models/groups';
import {
  checkBirthChange,
  checkSexChange,
  NO_CONSTRAINTS,
  touchesRecords,
  warnOfLeaving,
  type RecordConstraints,
} from '@/models/herdRules';
import { checkParent, PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';

const changesWhatOthersRelyOn = ({ animal, stored }: ImportRow) =>
  Boolean(animal && stored && (animal.sex !== stored.sex || animal.birthDate !== stored.birthDate));

/** Skips the updates that go against the animal's own fiber, condition or mating records. */
export async function skipAgainstRecords(reading: Reading): Promise<void> {
  const { rows, context } = reading;
  const needsRecords = ({ animal, stored }: ImportRow) =>
    Boolean(animal && stored && touchesRecords(stored, animal, context.today));
  const ids = rows.filter(needsRecords).map((row) => row.stored!.id);
  if (ids.length === 0) return;
  const constraintsOf = await context.readConstraints(ids);
  rows.forEach((row, index) => {
    if (!needsRecords(row)) return;
    const constraints = constraintsOf(row.stored!.id);
    const doubt = warnOfLeaving(row.animal!, row.stored, constraints);
    if (!skipIfAgainst(reading, index, [], constraints) && doubt)
      addWarning(reading, index, 'left_date', doubt);
  });
}

function skipIfAgainst(
  reading: Reading,
  index: number,
  offspring: readonly Animal[],
  constraints: RecordConstraints,
): boolean {
  const { animal, stored } = reading.rows[index];
  const sex = checkSexChange(stored!, animal!.sex, offspring, constraints);
  const birth = checkBirthChange(stored!, animal!.birthDate, offspring, constraints);
  if (sex) addError(reading, index, 'sex', sex);
  if (birth) addError(reading, index, 'birth_date', birth);
  return Boolean(sex ?? birth);
}

/**
 * Skips the updates that would break a link which the herd has and the file leaves in place. True if it skipped
 * any, since the other rows must then be linked and checked again.
 */
export function skipAgainstKin(reading: Reading): boolean {
  const { rows, context } = reading;
  if (!rows.some(changesWhatOthersRelyOn)) return false;
  const updates = new Map(
    rows.flatMap(({ stored, animal }) => (stored && animal ? [[stored.id, animal] as const] : [])),
  );
  const keptOffspring = new Map<string, Animal[]>();
  for (const stored of context.herd.animals) {
    const child = updates.get(stored.id) ?? stored;
    for (const role of PARENT_ROLES) {
      const parentId = stored[PARENT_FIELD[role]];
      if (parentId !== null && parentId === child[PARENT_FIELD[role]]) addTo(keptOffspring, parentId, child);
    }
  }

  function skipIfAgainstParents(index: number): boolean {
    const { animal, stored } = rows[index];
    const issues = PARENT_ROLES.flatMap((role) => {
      const parent = context.herd.get(stored![PARENT_FIELD[role]]);
      if (!parent || parent.id !== animal![PARENT_FIELD[role]] || animal!.birthDate === stored!.birthDate)
        return [];
      return (
        checkParent(
          role,
          { ...parent, birthDate: (updates.get(parent.id) ?? parent).birthDate },
          animal!.birthDate,
        ) ?? []
      );
    });
    if (issues.length > 0) addError(reading, index, 'birth_date', issues[0]);
    return issues.length > 0;
  }

  const skipped = rows.filter(
    (row, index) =>
      changesWhatOthersRelyOn(row) &&
      (skipIfAgainst(reading, index, keptOffspring.get(row.stored!.id) ?? [], NO_CONSTRAINTS) ||
        skipIfAgainstParents(index)),
  );
  return skipped.length > 0;
}
