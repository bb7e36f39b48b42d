import { addWarning, type Reading } from '@/documents/import/importRow';
import { kinWarner, type FindAnimal } from '@/models/kinDoubts';
import { memoize } from '@/models/memoize';
import type { Animal } from '@/models/types';

/** Each animal as the import would leave it. */
export function finderOf({ rows, context }: Reading): FindAnimal {
  const inFile = memoize<void, Map<string | null, Animal>>(() => {
    const animals = new Map<string | null, Animal>();
    for (const { animal } of rows) if (animal) animals.set(animal.id, animal);
    return animals;
  });
  return (id) => inFile().get(id) ?? context.herd.get(id);
}

/** What the form would ask about a birth or a death is a warning in a file. */
export function warnOfKin(reading: Reading): void {
  const warningsOf = kinWarner(reading.context.herd, finderOf(reading));
  reading.rows.forEach(({ animal, stored, outcome }, index) => {
    if (!animal || outcome === 'unchanged') return;
    const column = stored && stored.leftDate !== animal.leftDate ? 'left_date' : 'birth_date';
    for (const issue of warningsOf(animal)) addWarning(reading, index, column, issue);
  });
}
