import { PARENT_ROLES } from '@/models/enums';
import { checkParent } from '@/models/parentRules';
import { recordOf } from '@/models/recordOf';

import { holdOf } from './holds';
import { looseKey, looseKeysOf } from './likeness';
import { isMissing, type NamedParents } from './namedParents';
import { addError, type Reading } from '../importRow';
import { UPDATE } from '../questions';

/** Takes the links that the herd has already out of `parents`, and tells what the row's other links would do. */
function compareLinks(
  { rows, offers, context }: Reading,
  parents: NamedParents,
  index: number,
): 'relinks' | 'mayRelink' | undefined {
  const { stored, animal } = rows[index];
  let effect: ReturnType<typeof compareLinks>;
  for (let side = 0; side < 2; side++) {
    const column = side === 0 ? parents.sire : parents.dam;
    const named = column[index];
    if (!named) continue;
    const current = side === 0 ? stored!.sireId : stored!.damId;
    const present = isMissing(named) && context.herd.get(current);
    if (named.stored?.id === current || (present && looseKeysOf(present).includes(looseKey(named.tag))))
      column[index] = null;
    if (named.notKin || !column[index]) continue;
    const parent = named.claim?.row.animal ?? named.stored;
    // A link that would be left out again is no difference from the herd.
    if (parent && (parent.id === stored!.id || checkParent(PARENT_ROLES[side], parent, animal!.birthDate)))
      continue;
    effect = parent ? 'relinks' : (effect ?? 'mayRelink');
    if (current === null && (parent ?? !named.claim)) offers.restoredLinks++;
  }
  return effect;
}

/** Takes out of the import the herd's own animals, unless Update is chosen, and the rows that are not ticked. */
export function admitRows(reading: Reading, parents: NamedParents): void {
  const { rows, offers, questions } = reading;
  const isUpdating = questions.isChosen(UPDATE);
  rows.forEach((row, index) => {
    const { stored, animal } = row;
    if (!animal) return;
    const links = stored && compareLinks(reading, parents, index);
    const isEdited = animal !== stored;
    if (stored && (isEdited || links)) offers.updates++;
    if (stored && !isUpdating) {
      if (isEdited || links === 'relinks') addError(reading, index, 'ear_tag', { code: 'tagInHerd' });
      else row.outcome = 'unchanged';
      return void (row.animal = null);
    }
    if (!isEdited && !links) return;

    row.hold = holdOf(reading, index);
    if (questions.isTicked(row.rowNumber, row.hold !== undefined)) {
      if (stored && isEdited) row.outcome = 'updated';
      return;
    }
    const named = recordOf(PARENT_ROLES, (role) => parents[role][index]?.tag);
    Object.assign(row, { outcome: 'unticked', animal: null, unticked: { animal, parents: named } });
  });
}
