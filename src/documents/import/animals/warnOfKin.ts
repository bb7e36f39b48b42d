import { addWarning, type Reading } from '@/documents/import/importRow';
import { warnOfDeadParent, youngAncestorWarner, type FindAnimal } from '@/models/kinDoubts';
import type { Animal } from '@/models/types';

/** Each animal as the import would leave it. */
export function finderOf({ rows, context }: Reading): FindAnimal {
  const inFile = new Map<string | null, Animal>();
  for (const { animal } of rows) if (animal) inFile.set(animal.id, animal);
  return (id) => inFile.get(id) ?? context.herd.get(id);
}

/** What the form would ask about a birth is a warning in a file. */
export function warnOfKin(reading: Reading): void {
  const find = finderOf(reading);
  const warnOfAncestor = youngAncestorWarner(find);
  reading.rows.forEach(({ animal, outcome }, index) => {
    if (!animal?.birthDate || outcome === 'unchanged') return;
    const issue =
      warnOfDeadParent(animal, find(animal.damId)) ??
      warnOfDeadParent(animal, find(animal.sireId)) ??
      warnOfAncestor(animal);
    if (issue) addWarning(reading, index, 'birth_date', issue);
  });
}
