import type { Reading } from '@/documents/import/importRow';
import { UPDATE } from '@/documents/import/questions';
import { skipShiftedRows } from '@/documents/import/rowShapes';
import type { AnimalInput } from '@/models/animalRules';
import { BREEDS, SEXES } from '@/models/enums';
import { startingFlock } from '@/models/flocks';
import type { Animal } from '@/models/types';

import { admitRows } from './admitRows';
import { applyRows } from './applyRows';
import { skipAgainstKin, skipAgainstRecords } from './checkUpdates';
import { claimTags, type TagClaim } from './claimTags';
import { findDamChanges } from './damChanges';
import { enterStatuses, skipTooYoung } from './enterStatuses';
import { linkParents } from './linkParents';
import { settleMissingParents } from './missingParents';
import { readNamedParents } from './namedParents';
import { readFields } from './readFields';
import { nameSiresByMatings } from './siresByMatings';
import { warnOfKin } from './warnOfKin';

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

/** A blank breed is the flock's. A blank sex can't be, unless the whole sheet is of one. */
function askForDefaults({
  header: { positions },
  rows,
  questions,
  sheet,
}: Reading): Pick<AnimalInput, 'breed' | 'sex'> {
  function ask<Choice extends string>(kind: 'breed' | 'sex', choices: readonly Choice[]): Choice | null {
    const lacking = rows.filter(
      (row, index) => !row.stored && !sheet.rows[index].cells[positions[kind]!]?.trim(),
    ).length;
    return lacking > 0 ? questions.ask({ id: kind, kind, rows: lacking, choices }) : null;
  }
  return { breed: ask('breed', BREEDS), sex: positions.sex === undefined ? ask('sex', SEXES) : null };
}

function putCriasWithDams({ rows, context: { herd, today } }: Reading): void {
  if (herd.flocks.length === 0) return;
  for (const { animal, stored } of rows)
    if (animal && !stored) animal.flock = startingFlock(animal, herd.get(animal.damId), today);
}

/** Settles what each row does to the herd, and returns the paper ancestors that the rows need. */
export async function planAnimals(reading: Reading, intoNotes: readonly number[]): Promise<Animal[]> {
  const { rows, questions } = reading;
  const { pace } = reading.context;
  const fields = readFields(reading, intoNotes);
  skipShiftedRows(reading);
  await pace(0.3);
  applyRows(reading, fields, askForDefaults(reading));
  await pace(0.5);
  skipTooYoung(reading, fields);
  await enterStatuses(reading, fields, (row) => row.stored !== undefined);

  await pace(0.6);
  const claims = claimTags(reading);
  const parents = readNamedParents(reading, claims);
  if (!questions.isChosen(UPDATE)) doubtOtherAnimals(claims);
  admitRows(reading, parents);
  await skipAgainstRecords(reading);

  await pace(0.7);
  const ancestors = settleMissingParents(reading, parents, claims);
  do linkParents(reading, parents);
  while (skipAgainstKin(reading));
  await pace(0.8);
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

  await pace(0.9);
  warnOfKin(reading);

  await findDamChanges(reading);
  if (ancestors.length === 0) return [];
  const linked = new Set(rows.flatMap(({ animal }) => [animal?.sireId, animal?.damId]));
  return ancestors.filter(({ id }) => linked.has(id));
}
