import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { anAnimal } from '@test/animals';
import { freshFolder } from '@test/folderDevice';
import { openNodeSqlite } from '@test/nodeSqlite';

import { rowOf } from './format/rows';
import { createMemoryRepository } from './memoryRepository';
import { migrate } from './prepareDatabase';
import { createSqliteRepository } from './sqliteRepository';

const entry = (id, animalId, score = 3) => rowOf({ id, animalId, date: '2025-01-01', score });
const animal = (tag, fields) => rowOf(anAnimal(tag, fields));

async function openOnSqlite() {
  const db = openNodeSqlite(join(freshFolder(), 'herd.db'));
  const repository = createSqliteRepository(db);
  await migrate(db, repository, 0);
  return repository;
}

describe.each([
  ['in memory', createMemoryRepository],
  ['on SQLite', openOnSqlite],
])('a repository %s', (_, open) => {
  test('gives back exactly what was saved', async () => {
    const { animals } = await open();
    const row = animal("'); DROP TABLE animals;--", {
      notes: 'Ñ "q" \\ \n\u0000 🦙 \ud800',
      valueAmount: 0.1,
    });
    await animals.save([row]);
    expect(await animals.get([row.id])).toEqual([row]);
    expect(await animals.list()).toEqual([row]);
    expect(await animals.get(['other'])).toEqual([]);
  });

  test('replaces by id, keeps the order first saved, and lists by animal', async () => {
    const { conditionEntries } = await open();
    await conditionEntries.save([entry('z', 'A'), entry('m', 'B'), entry('a', 'A')]);
    await conditionEntries.save([entry('z', 'A', 5)]);
    expect(await conditionEntries.list(['A'])).toEqual([entry('z', 'A', 5), entry('a', 'A')]);
    expect(await conditionEntries.listOwnerless()).toEqual([]);
    expect(await conditionEntries.count()).toBe(3);
  });

  test('removes and clears within one collection', async () => {
    const { animals, conditionEntries } = await open();
    await animals.save([animal('007'), animal('7')]);
    await conditionEntries.save([entry('7', '7')]);
    await animals.remove(['7', 'missing']);
    expect(await animals.list()).toEqual([animal('007')]);
    await animals.clear();
    expect([await animals.count(), await conditionEntries.count()]).toEqual([0, 1]);
  });

  test('keeps all of a transaction or none', async () => {
    const repository = await open();
    await repository.transaction(() => repository.animals.save([animal('A')]));
    const failing = repository.transaction(async () => {
      await repository.animals.clear();
      await repository.conditionEntries.save([entry('e', 'A')]);
      throw new Error('stop');
    });
    await expect(failing).rejects.toThrow('stop');
    expect([await repository.animals.count(), await repository.conditionEntries.count()]).toEqual([1, 0]);
  });
});
