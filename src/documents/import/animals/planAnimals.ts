import { addError, type Reading } from '@/documents/import/importRow';
import { UPDATE } from '@/documents/import/questions';
import { skipShiftedRows } from '@/documents/import/rowShapes';
import { BREEDS, PARENT_ROLES, type Breed } from '@/models/enums';
import { startingFlock } from '@/models/flocks';
import { checkParent } from '@/models/parentRules';
import type { Animal } from '@/models/types';

import { applyRows } from './applyRows';
import { skipAgainstKin, skipAgainstRecords } from './checkUpdates';
import { claimTags, type TagClaim } from './claimTags';
import { enterStatuses, skipTooYoung } from './enterStatuses';
import { linkParents } from './linkParents';
import { missingParents } from './missingParents';
import { readNamedParents, type NamedParents } from './namedParents';
import { readFields } from './readFields';
import { nameSiresByMatings } from './siresByMatings';
import { warnOfKin } from './warnOfKin';

/**
 * Counts what an update would do and, unless it is chosen, takes the herd's own animals out of the import. The links
 * that the herd has already are taken out of `parents`.
 */
function offerUpdates(reading: Reading, parents: NamedParents): void {
  const { rows, offers, questions } = reading;
  const isUpdating = questions.isChosen(UPDATE);
  rows.forEach((row, index) => {
    const { stored, animal } = row;
    if (!stored || !animal) return;
    let isRelinked = false;
    let namesMissingParent = false;
    for (let side = 0; side < 2; side++) {
      const column = side === 0 ? parents.sire : parents.dam;
      const named = column[index];
      const current = side === 0 ? stored.sireId : stored.damId;
      if (named?.stored?.id === current) column[index] = null;
      if (!named || named.notKin || !column[index]) continue;
      const parent = named.claim?.row.animal ?? named.stored;
      // A link that would be left out again is no difference from the herd.
      if (parent && (parent.id === stored.id || checkParent(PARENT_ROLES[side], parent, animal.birthDate)))
        continue;
      const isFound = Boolean(parent);
      isRelinked ||= isFound;
      namesMissingParent ||= !isFound;
      if (current === null && (isFound || !named.claim)) offers.restoredLinks++;
    }
    const isEdited = animal !== stored;
    if (isEdited || isRelinked || namesMissingParent) offers.updates++;
    if (isUpdating) {
      if (isEdited) row.outcome = 'updated';
      return;
    }

    if (isEdited || isRelinked) addError(reading, index, 'ear_tag', { code: 'tagInHerd' });
    else row.outcome = 'unchanged';
    row.animal = null;
  });
}

/** Without an update, a row that disagrees with the herd may be another animal under a used tag. */
function doubtOtherAnimals(claims: Map<string, TagClaim>): void {
  claims.forEach((claim) => {
    const { stored, animal, rowNumber } = claim.row;
    if (!stored || !animal) return;
    const isOtherBirth = stored.birthDate !== null && stored.birthDate !== animal.birthDate;
    if (stored.sex !== animal.sex || isOtherBirth)
      claim.doubt = { code: 'parentDiffers', parentRow: rowNumber };
  });
}

function askForBreed({ header, rows, questions, sheet }: Reading): Breed | null {
  const position = header.positions.breed;
  const lacking = rows.filter(
    (row, index) => !row.stored && !sheet.rows[index].cells[position!]?.trim(),
  ).length;
  return lacking > 0 ? questions.ask({ id: 'breed', kind: 'breed', rows: lacking, choices: BREEDS }) : null;
}

function putCriasWithDams({ rows, context: { herd, today } }: Reading): void {
  if (herd.flocks.length === 0) return;
  for (const { animal, stored } of rows)
    if (animal && !stored) animal.flock = startingFlock(animal, herd.get(animal.damId), today);
}

/** Settles what each row does to the herd, and returns the paper ancestors that the rows need. */
export async function planAnimals(reading: Reading, intoNotes: readonly number[]): Promise<Animal[]> {
  const { rows, offers, questions } = reading;
  const breed = askForBreed(reading);
  const fields = readFields(reading, intoNotes);
  skipShiftedRows(reading);
  applyRows(reading, fields, breed);
  skipTooYoung(reading, fields);
  await enterStatuses(reading, fields, (row) => row.stored !== undefined);

  const claims = claimTags(reading);
  const parents = readNamedParents(reading, claims);
  if (!questions.isChosen(UPDATE)) doubtOtherAnimals(claims);
  offerUpdates(reading, parents);
  await skipAgainstRecords(reading);

  const missing = missingParents(reading, parents);
  do linkParents({ reading, parents, missing });
  while (skipAgainstKin(reading));
  await nameSiresByMatings(reading, parents);
  if (!fields.flock) putCriasWithDams(reading);
  // Only now do the new dams have their crias, which a status of Lactating may stand for.
  await enterStatuses(reading, fields, (row) => row.stored === undefined);

  for (const row of rows) {
    const { animal, stored } = row;
    if (!animal) continue;
    if (!stored) row.outcome = 'added';
    else if (row.outcome !== 'updated')
      row.outcome =
        animal.sireId === stored.sireId && animal.damId === stored.damId ? 'unchanged' : 'updated';
  }

  warnOfKin(reading);

  const ancestors = [...missing.values()].filter((standIn): standIn is Animal => !('code' in standIn));
  offers.missingParents = ancestors.length;
  if (ancestors.length === 0) return [];
  const linked = new Set(rows.flatMap(({ animal }) => [animal?.sireId, animal?.damId]));
  return ancestors.filter(({ id }) => linked.has(id));
}
