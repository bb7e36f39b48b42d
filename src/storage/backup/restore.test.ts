import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';

import { anAnimal } from '@test/animals';
import { anyBook } from '@test/anyBook';
import {
  add,
  aFiberRecord,
  backUp,
  edit,
  recordsFor,
  restoreFile,
  setPreferences,
  undoRestore,
} from '@test/bookActions';
import { damagePage, freshFolder, launch, storedRecords } from '@test/folderDevice';

import { FIBER_MEASURES } from '@/models/enums';
import { recordOf } from '@/models/recordOf';
import { done } from '@/storage/actions/action';
import { putOffReminder } from '@/storage/actions/backup';
import { loadDemo, removeDemo } from '@/storage/actions/demo';
import { deleteSafetyCopy, findOnlyInCopy, prepareUndoRestore } from '@/storage/actions/restore';

import { readBackup } from './readBackup';
import { isBackupOverdue } from './reminder';

const tagsOf = ({ phase }) =>
  phase.book?.state.herd.animals.map(({ earTag }) => earTag).join() ?? phase.reason;
const contentsOf = ({ device, session }) => [storedRecords(device), session.phase.book.state.settings];
const fill = (book, change) => book.run(async () => done(change));

afterEach(() => vi.useRealTimers());

async function phoneWith(tag) {
  const app = await launch();
  await add(app.book, tag, {}, 3);
  await setPreferences(app.book, { farmName: tag });
  return app;
}

function copyOf({ root }) {
  const copy = freshFolder();
  cpSync(root, copy, { recursive: true });
  return copy;
}

test('any herd, restored onto an empty or a different one, is equal field for field, and so is the undo', async () => {
  await fc.assert(
    fc.asyncProperty(anyBook, fc.option(anyBook, { freq: 2 }), async (saved, other) => {
      const [source, target] = [await launch(), await launch()];
      await fill(source.book, saved);
      if (other) await fill(target.book, other);
      const before = contentsOf(target);
      expect(await restoreFile(target.session, await backUp(source.book))).toMatchObject({ kind: 'done' });
      expect(contentsOf(target)).toEqual(contentsOf(source));
      expect(target.book.state.herd.animals).toEqual(source.book.state.herd.animals);
      for (const { id } of saved.animals.save) {
        expect(await recordsFor(target.book, 'fiberRecords', id)).toEqual(
          await recordsFor(source.book, 'fiberRecords', id),
        );
      }
      const restarted = await launch(target.device.root);
      expect(contentsOf(restarted)).toEqual(contentsOf(source));
      const hadOwn = before[0].animals.some(({ isDemo }) => !isDemo);
      expect((await undoRestore(restarted.session)).kind).toBe(hadOwn ? 'done' : 'failed');
      if (hadOwn) expect(contentsOf(restarted)).toEqual(before);
    }),
    { numRuns: 25 },
  );
});

test('5,000 animals with 30,000 records take under 2 MB', async () => {
  const { book } = await launch();
  const ids = Array.from({ length: 5000 }, () => randomUUID());
  const roll = (limit) => parseInt(randomUUID().slice(0, 6), 16) % limit;
  const each = (create) => ({
    save: ids.flatMap((id) =>
      [21, 22, 23].map((year) => create(randomUUID(), id, `20${year}-11-${10 + roll(9)}`)),
    ),
  });
  const animals = ids.map((id, i) =>
    anAnimal(`A-${i}`, {
      id,
      sireId: i ? ids[roll(i)] : null,
      damId: i ? ids[roll(i)] : null,
      updatedAt: new Date(roll(1e7) * 1e5).toISOString(),
    }),
  );
  await fill(book, {
    animals: { save: animals },
    conditionEntries: each((id, animalId, date) => ({
      id,
      animalId,
      date,
      score: 1 + roll(9) / 2,
      isDemo: false,
    })),
    fiberRecords: each((id, animalId, shearDate) =>
      aFiberRecord(id, animalId, {
        shearDate,
        isDemo: false,
        ...recordOf(FIBER_MEASURES, () => roll(1000) / 100),
      }),
    ),
  });
  expect((await backUp(book)).length).toBeLessThan(2e6);
});

test.each(['1970-01-02', '2140-01-01'])('a backup made with the clock at %s restores', async (day) => {
  const { book, session } = await phoneWith('A');
  vi.useFakeTimers({ now: new Date(day), toFake: ['Date'] });
  const bytes = await backUp(book);
  vi.useRealTimers();
  expect(await restoreFile(session, bytes)).toMatchObject({ kind: 'done' });
});

test('damaged rows are carried, with the links to them', async () => {
  const { book, device } = await launch();
  await add(book, 'S', { sex: 'M', category: null }, 3);
  await add(book, 'A', { sireId: 'S' });
  device.sql.raw.exec(`UPDATE animals SET json = '{"cut' WHERE id = 'S'`);
  const target = await launch();
  await restoreFile(target.session, await backUp((await launch(device.root)).book));
  const { state } = (await launch(target.device.root)).book;
  expect(state.damaged).toEqual([{ collection: 'animals', id: 'S', json: '{"cut' }]);
  expect(state.herd.animals).toMatchObject([{ id: 'A', sireId: 'S' }]);
  expect(await recordsFor(target.book, 'conditionEntries', 'S')).toHaveLength(1);
});

test('with any sector lost outside the animals, the book opens and its backup restores', async () => {
  const { book, device } = await launch();
  await book.run(loadDemo);
  const pages = device.sql.raw
    .prepare("SELECT pageno FROM dbstat WHERE name NOT IN ('animals', 'sqlite_schema')")
    .pluck()
    .all();
  const target = await launch();
  for (const page of pages) {
    const root = copyOf(device);
    const file = `${root}/database/herd.db`;
    writeFileSync(file, readFileSync(file).fill(0, page * 4096 - 512, page * 4096));
    const damaged = await launch(root);
    expect(await restoreFile(target.session, await backUp(damaged.book))).toMatchObject({ kind: 'done' });
    expect(target.book.state.herd.animals).toHaveLength(25);
  }
});

test('around a damaged page, a backup saves what can be read and counts the rest', async () => {
  const { book, device } = await launch();
  const animals = Array.from({ length: 200 }, (_, i) => anAnimal(`A-${i}`));
  await fill(book, {
    animals: { save: animals },
    fiberRecords: { save: animals.map(({ id }) => aFiberRecord(`f-${id}`, id, { isDemo: false })) },
  });
  const bytes = readFileSync(device.databaseFile);
  const page = Math.floor(bytes.lastIndexOf('"id":"f-A-100"') / 4096) * 4096;
  writeFileSync(device.databaseFile, bytes.fill(0xff, page, page + 100));
  const { records, unreadable } = await readBackup(await backUp((await launch(device.root)).book));
  expect(unreadable).toBeGreaterThan(0);
  expect(unreadable).toBeLessThan(50);
  expect(records.fiberRecords.length + unreadable).toBe(200);
});

test('there is one safety copy, which changes places with the book, and can be deleted', async () => {
  const { book, session, device } = await phoneWith('OLD');
  const bytes = await backUp((await phoneWith('NEW')).book);
  await restoreFile(session, bytes);
  await add(book, 'B');
  await restoreFile(session, bytes);
  await add(book, 'C');
  await book.run(loadDemo);
  await edit(book, 'C', { name: 'Sisa' });
  expect(readdirSync(device.safetyCopies.path)).toHaveLength(1);
  const prepared = await book.preview(prepareUndoRestore);
  expect(prepared.phone.lacking).toMatchObject({ animals: [{ id: 'C' }], edited: [], records: 0 });
  const results = await Promise.all([session.restore(prepared), session.restore(prepared)]);
  expect(results.map(({ kind }) => kind)).toEqual(['done', 'failed']);
  expect(tagsOf(session)).toBe('B,NEW');
  expect(book.state.status.unsaved.changes).toBe(1);
  await undoRestore(session);
  expect(book.state.herd.get('C').name).toBe('Sisa');
  expect((await book.preview(findOnlyInCopy)).onlyInCopy.animals).toMatchObject([{ id: 'B' }]);
  await book.run(deleteSafetyCopy);
  expect(readdirSync(device.safetyCopies.path)).toEqual([]);
});

describe.each([
  ['a restore', () => {}, 'OLD'],
  [
    'an undo',
    async ({ book, session }, bytes) => {
      const old = await backUp(book);
      await restoreFile(session, bytes);
      await restoreFile(session, old);
    },
    'OLD',
  ],
  ['a restore over a damaged page', ({ device }) => damagePage(device, 'fiber_records'), 'OLD'],
  [
    'a restore over a damaged database',
    ({ device }) => writeFileSync(device.databaseFile, 'ZQ'.repeat(900)),
    'damaged',
  ],
])('%s', (name, prepare, old) => {
  let start, act, steps;

  beforeAll(async () => {
    const bytes = await backUp((await phoneWith('NEW')).book);
    const app = await phoneWith('OLD');
    await prepare(app, bytes);
    start = () => launch(copyOf(app.device));
    act = (session) => (name === 'an undo' ? undoRestore(session) : restoreFile(session, bytes));
    const { device, session } = await start();
    steps = [];
    device.before = (step) => steps.push(step);
    await act(session);
    expect(tagsOf(session)).toBe('NEW');
    expect(readdirSync(device.setAside.path)).toEqual([]);
  });

  async function expectOldOrNew(device) {
    const { session, book, device: restarted } = await launch(copyOf(device));
    const found = tagsOf(session);
    expect([old, 'NEW']).toContain(found);
    if (!book) expect(readFileSync(restarted.databaseFile, 'latin1')).toBe('ZQ'.repeat(900));
    else {
      expect(book.state.settings.farmName).toBe(found);
      expect(await recordsFor(book, 'conditionEntries', found)).toHaveLength(1);
    }
    if (found === 'NEW' && name !== 'an undo' && old === 'OLD') await undoRestore(session);
    else if (found !== 'NEW') await act(session);
    expect(tagsOf(session)).toBe(found === 'NEW' && name !== 'an undo' && old === 'OLD' ? 'OLD' : 'NEW');
    return found;
  }

  test('killed at any step, it leaves the old herd or the new one', async () => {
    const found = new Set();
    for (let cut = 0; cut < steps.length; cut++) {
      const { device, session } = await start();
      await new Promise((stop) => {
        let count = 0;
        device.before = () => count++ === cut && new Promise(() => stop());
        void act(session);
      });
      found.add(await expectOldOrNew(device));
    }
    expect(found).toEqual(new Set([old, 'NEW']));
  });

  test('with the disk full from any step on, it says truthfully which herd is left', async () => {
    for (let full = 0; full < steps.length; full++) {
      const { device, session } = await start();
      let count = 0;
      device.before = (step) => {
        if (count++ >= full && /^(INSERT|DELETE|CREATE|COMMIT|copy write|value set)/.test(step))
          throw new Error('ENOSPC');
      };
      const outcome = await act(session);
      expect(await expectOldOrNew(device)).toBe(outcome.kind === 'done' ? 'NEW' : old);
      if (outcome.kind !== 'done') expect(outcome.cause).toBe('full');
    }
  });
});

test('the reminder waits for a week or 50 changes, can be put off, and ignores the demo herd', async () => {
  const { book, device } = await launch();
  const isDue = (days, { state } = book) =>
    isBackupOverdue(state.status.unsaved, new Date(Date.now() + days * 864e5));
  await book.run(loadDemo);
  await book.run(removeDemo);
  expect(isDue(30)).toBe(false);
  await add(book, 'A');
  expect([isDue(6), isDue(7.1), isDue(-900)]).toEqual([false, true, true]);
  for (let i = 0; i < 49; i++) await edit(book, 'A', { name: `N${i}` });
  expect(isDue(0)).toBe(true);
  await book.run(putOffReminder);
  expect([isDue(0, (await launch(device.root)).book), isDue(8)]).toEqual([false, true]);
  await backUp(book);
  expect([isDue(1100), book.state.status.unsaved.changes]).toEqual([false, 0]);
});
