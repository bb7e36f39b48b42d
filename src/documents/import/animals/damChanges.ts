import { isOtherBirth } from '@/models/animalDoubts';
import { POSSIBLE_GESTATION } from '@/models/breeding/calendar';
import { damHistory } from '@/models/breeding/damHistory';
import { daysAfter } from '@/models/dates';
import { groupBy } from '@/models/groups';
import type { Animal } from '@/models/types';

import { finderOf } from './warnOfKin';
import type { ImportRow, Reading } from '../importRow';

/** Notes for each cria what it does to the status of a dam in the herd, which no row of the file shows. */
export async function findDamChanges(reading: Reading): Promise<void> {
  const { rows, context } = reading;
  const { herd, today } = context;
  if (herd.animals.length === 0) return;
  const since = daysAfter(today, -POSSIBLE_GESTATION.max).slice(0, 4);
  const isRecent = (animal: Animal | undefined) => animal && (animal.birthDate ?? since) >= since;
  const crias = rows.filter(
    ({ animal, stored }) =>
      animal &&
      (isRecent(animal) || isRecent(stored)) &&
      (isOtherBirth(animal, stored) || animal.status !== stored!.status),
  );
  const damsOf = ({ animal, stored }: ImportRow) =>
    [...new Set([animal!.damId, stored?.damId ?? null])].flatMap((id) => herd.get(id) ?? []);
  const dams = new Set(crias.flatMap(damsOf));
  // A dam whose own row gives her status shows it there.
  for (const { stored, breeding, outcome } of rows)
    if (breeding && outcome === 'updated') dams.delete(stored!);
  if (dams.size === 0) return;

  const matings = await context.readMatings([...dams].map(({ id }) => id));
  const find = finderOf(reading);
  const arriving = groupBy(crias, ({ animal }) => animal!.damId);
  for (const row of crias) {
    row.damChanges = damsOf(row)
      .filter((dam) => dams.has(dam))
      .flatMap((dam) => {
        const known = herd.offspringOf(dam.id);
        const all = new Set([
          ...known.map(({ id }) => find(id)!),
          ...(arriving.get(dam.id) ?? []).map(({ animal }) => animal!),
        ]);
        const [before, after] = [known, [...all].filter(({ damId }) => damId === dam.id)].map(
          (offspring) => damHistory(dam, matings.get(dam.id) ?? [], offspring, context).reproStatus,
        );
        return before === after ? [] : { dam, before, after };
      });
  }
}
