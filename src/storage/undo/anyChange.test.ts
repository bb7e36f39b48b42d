import fc from 'fast-check';
import { expect, test } from 'vitest';

import { backUp, importText } from '@test/bookActions';
import { launch, storedRecords } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';
import { actAtRandom, anyRolls } from '@test/randomActions';

import { currentDay } from '@/models/dates';
import { finish } from '@/models/steps';
import { loadDemo, removeDemo } from '@/storage/actions/demo';
import { findDemoLosses } from '@/storage/actions/demoLosses';
import {
  deleteSafetyCopy,
  findOnlyInCopy,
  prepareRestore,
  prepareUndoRestore,
} from '@/storage/actions/restore';
import { flawsOf } from '@/storage/backup/flaws';
import { readBackup } from '@/storage/backup/readBackup';

import { undoable } from './inverse';
import { takeBackStored } from './storedUndo';
import { takeBack } from './takeBack';

const RUNS = { numRuns: import.meta.env.MODE === 'long' ? 400 : 25, endOnFailure: true };
const steps = (count) => fc.array(anyRolls, { minLength: count, maxLength: count });

async function smallFarm() {
  const app = await launch();
  const rows = Array.from({ length: 12 }, (_, n) => `T-${n * 3},Suri,${n % 2 ? 'M' : 'F'}`);
  await importText(app.book, ['ear_tag,breed,sex', ...rows].join('\n'));
  return app;
}

/** Every row of the database, as text under its table and id. */
const rowsOf = (device) =>
  new Map(
    Object.entries(storedRecords(device)).flatMap(([name, records]) =>
      records.map((record) => [`${name} ${record.id}`, JSON.stringify(record, Object.keys(record).sort())]),
    ),
  );
const differing = (a, b) =>
  [...new Set([...a.keys(), ...b.keys()])].filter((key) => a.get(key) !== b.get(key));

test('any change and then its undo leave the book as it was, and the undo can be undone', async () => {
  const undone = new Set();
  await fc.assert(
    fc.asyncProperty(steps(30), async (rolls) => {
      const { book, device } = await smallFarm();
      const contents = () => [storedRecords(device), book.state.status.unsaved.changes, book.state.settings];
      for (const roll of rolls) {
        const before = contents();
        const { name, undo } = await actAtRandom(book, roll, { wrap: undoable });
        if (!undo) continue;
        const after = contents();
        const back = await book.run(undoable(takeBack(undo)));
        expect([back.kept, contents()]).toEqual([[], before]);
        await book.run(takeBack(back.undo));
        expect(contents()).toEqual(after);
        undone.add(name);
      }
    }),
    RUNS,
  );
  expect(undone.size).toBe(15);
});

test('an undo after other work touches none of it, and leaves a sound book', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps(45), async (rolls) => {
      const { book, device } = await smallFarm();
      const made = [];
      for (const roll of rolls) {
        const before = rowsOf(device);
        if (roll[0] % 3 > 0 || made.length === 0) {
          const { undo } = await actAtRandom(book, [...roll].reverse(), {
            wrap: undoable,
            only: roll[1] % 5 ? undefined : 'import',
          });
          if (undo) made.push({ undo, before, after: rowsOf(device) });
          continue;
        }
        const [change] = made.splice(roll[1] % made.length, 1);
        const { kept } = await book.run(takeBack(change.undo));
        const now = rowsOf(device);
        for (const key of differing(before, now))
          expect([before.get(key), now.get(key)]).toEqual([change.after.get(key), change.before.get(key)]);
        if (kept.length === 0)
          expect(
            differing(change.before, change.after).filter(
              (key) => before.has(key) && now.get(key) !== change.before.get(key),
            ),
          ).toEqual([]);
        const stored = storedRecords(device);
        expect(finish(flawsOf(stored))).toEqual([]);
        expectSoundHerd(stored.animals, currentDay());
        const { herd } = book.state;
        expect(
          stored.matings.filter(
            ({ damId, sireId }) => herd.get(damId).sex !== 'F' || herd.get(sireId)?.sex === 'F',
          ),
        ).toEqual([]);
        expect(new Set(stored.fiberRecords.map(({ animalId, shearDate }) => animalId + shearDate)).size).toBe(
          stored.fiberRecords.length,
        );
        seen.add(kept.length > 0);
      }
    }),
    RUNS,
  );
  expect(seen.size).toBe(2);
});

/** The breeder's own rows that none of the other books has. An animal's time of saving is no part of it. */
function lostRows(rows, ...others) {
  const facts = (json) => json?.replace(/"updatedAt":"[^"]*"/, '');
  return [...rows]
    .filter(([key, json]) => !others.some((other) => facts(other?.get(key)) === facts(json)))
    .map(([key, json]) => ({ ...JSON.parse(json), table: key.split(' ')[0] }))
    .filter(({ isDemo }) => !isDemo);
}

function expectCounted(lost, { animals = [], edited = [], records = 0 } = {}) {
  const idsOf = (list) => new Set(list.map(({ id }) => id));
  expect(idsOf(lost.filter(({ table }) => table === 'animals'))).toEqual(idsOf([...animals, ...edited]));
  expect(
    lost.filter((row) => row.table !== 'animals' && !idsOf(animals).has(row.animalId ?? row.damId)),
  ).toHaveLength(records);
}

test('no restore, import, undo or demo step loses a record that its dialog did not count', async () => {
  const losing = new Set();
  await fc.assert(
    fc.asyncProperty(steps(40), async (rolls) => {
      const { book, device, session } = await smallFarm();
      const files = [await backUp((await launch()).book)];
      let copy;
      for (const roll of rolls) {
        const before = rowsOf(device);
        const lost = () => lostRows(before, rowsOf(device));

        async function replace(prepare) {
          const prepared = await book.preview(prepare);
          if (prepared.kind === 'failed') return expect(copy).toBeUndefined();
          await session.restore(prepared);
          expectCounted(lost(), prepared.phone.lacking);
          if (prepared.copy) expect(rowsOf(device)).toEqual(copy);
          const next = prepared.phone.isKept ? before : prepared.copy ? undefined : copy;
          expect(lostRows(before, rowsOf(device), next).filter(({ table }) => table === 'animals')).toEqual(
            [],
          );
          expectCounted(lostRows(copy ?? [], rowsOf(device), next), prepared.phone.onlyInCopy);
          copy = next;
        }
        const moves = {
          backUp: async () => files.push(await backUp(book)),
          restore: async () => replace(prepareRestore(await readBackup(files[roll[1] % files.length]))),
          undoRestore: () => replace(prepareUndoRestore),
          async deleteCopy() {
            expectCounted(lostRows(copy ?? [], before), (await book.preview(findOnlyInCopy)).onlyInCopy);
            copy = void (await book.run(deleteSafetyCopy));
          },
          async import() {
            await actAtRandom(book, roll, { only: roll[1] % 3 ? 'import' : 'lab' });
            const now = rowsOf(device);
            expect([...before.keys()].filter((key) => !now.has(key))).toEqual([]);
          },
          async undoImport() {
            const { steps = {} } = await book.preview(takeBackStored);
            await book.run(takeBackStored);
            expect(differing(before, rowsOf(device)).length).toBeLessThanOrEqual(
              Object.values(steps).flat().length,
            );
          },
          loadDemo: async () => expect([(await book.run(loadDemo)).kind, lost()]).toEqual(['done', []]),
          async removeDemo() {
            const { ownRecords, links } = (await book.preview(findDemoLosses)).losses;
            await book.run(removeDemo);
            const now = rowsOf(device);
            const isGone = ({ table, id }) => !now.has(`${table} ${id}`);
            expect(lost().filter(isGone)).toHaveLength(ownRecords);
            expect(
              lost().filter((row) => !isGone(row) && !links.some(({ id }) => id.endsWith(row.id))),
            ).toEqual([]);
          },
        };
        const name = Object.keys(moves)[roll[0] % 16];
        await (name ? moves[name]() : actAtRandom(book, [...roll].reverse()));
        if (name && lost().length > 0) losing.add(name);
        expect(finish(flawsOf(storedRecords(device)))).toEqual([]);
      }
    }),
    RUNS,
  );
  expect([...losing].sort()).toEqual(['import', 'removeDemo', 'restore', 'undoImport', 'undoRestore']);
});
