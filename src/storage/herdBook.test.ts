import { describe, expect, test, vi } from 'vitest';

import { anAnimal, inputOf } from '@test/animals';
import {
  add,
  aFiberRecord,
  aMating,
  csvOf,
  importText,
  planOf,
  recordsFor,
  setPreferences,
} from '@test/bookActions';
import { bytesIn, launch, storedCounts, storedRecords } from '@test/folderDevice';
import { english } from '@test/importing';

import { done, inSequence } from './actions/action';
import { saveAnimal } from './actions/animals';
import { makeBackup } from './actions/backup';
import { loadDemo, removeDemo } from './actions/demo';
import { importRows } from './actions/import';
import { deleteRecord, saveConditionEntry, saveFiberRecord, setTodaysScore } from './actions/records';
import { deleteAnimal } from './actions/removal';
import { HISTORY_NAMES } from './format/collections';

const ACTIONS = {
  save: (book) => add(book, 'NEW', {}, 3),
  import: (book) => importText(book, csvOf('I', 20)),
  delete: (book) => book.run(deleteAnimal('A')),
  fiber: (book) => book.run(saveFiberRecord(aFiberRecord('g', 'A', { shearDate: '2024-11-01' }))),
  condition: (book) => book.run(saveConditionEntry({ id: 'c', animalId: 'A', date: '2025-01-01', score: 2 })),
  'delete record': (book) => book.run(deleteRecord('fiberRecords', 'f')),
  settings: (book) => setPreferences(book, { farmName: 'Fundo' }),
  'load demo': (book) => book.run(loadDemo),
  'remove demo': (book) => book.run(removeDemo),
};

describe('a failed write changes neither memory nor disk', () => {
  const snapshot = ({ book, device }) => {
    const { herd, settings, histories } = book.state;
    return [herd.animals, settings, histories, bytesIn(device.root)];
  };

  test.each(Object.keys(ACTIONS))('%s, failing at each write in turn', async (name) => {
    const app = await launch();
    await add(app.book, 'A', {}, 3);
    await app.book.run(saveFiberRecord(aFiberRecord('f', 'A')));
    if (name === 'remove demo') await app.book.run(loadDemo);
    for (const history of HISTORY_NAMES) await app.book.loadAll(history);
    const before = snapshot(app);
    let faulty = 0;
    for (; ; faulty++) {
      let count = 0;
      app.device.before = (step) =>
        /^(BEGIN|INSERT|DELETE|COMMIT)/.test(step) &&
        count++ === faulty &&
        Promise.reject(new Error('fault'));
      if ((await ACTIONS[name](app.book)).kind === 'done') break;
      expect(snapshot(app)).toEqual(before);
    }
    expect(faulty).toBeGreaterThan(2);
    expect(snapshot(app)).not.toEqual(before);
  });

  test('on a full database, which works again once there is room', async () => {
    const app = await launch();
    const { raw } = app.device.sql;
    raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true }) + 2}`);
    await app.book.preview(makeBackup);
    const before = snapshot(app);
    expect(await importText(app.book, csvOf('I', 500))).toMatchObject({ kind: 'failed', cause: 'full' });
    expect(await app.book.run(loadDemo)).toMatchObject({ kind: 'failed', cause: 'full' });
    expect(snapshot(app)).toEqual(before);
    raw.pragma('max_page_count = 100000');
    expect((await importText(app.book, csvOf('I', 500))).plan.rows).toHaveLength(500);
  });
});

test('a bug is reported in its own words, and not as a full disk', async () => {
  const { book } = await launch();
  const failure = await book.run(async () => null.kind);
  expect(failure.cause).toBe('unexpected');
  expect(english.failure(failure)).toMatch(/^Can't save.*TypeError/);
  expect(english.failure(failure)).not.toContain('full');
});

test('saved settings survive even if their own store refuses them', async () => {
  const { book, device } = await launch();
  device.before = (step) => step === 'value set' && Promise.reject(new Error('fault'));
  await setPreferences(book, { farmName: 'Fundo' });
  await book.run(loadDemo);
  const again = await launch(device.root);
  expect(again.book.state.settings).toMatchObject({ farmName: 'Fundo', demoLoaded: true });
  expect(again.book.state.status.pendingSettings).toBeNull();
  expect(await device.keyValues.getItem('alpaca-herd-records/settings')).toContain('Fundo');
});

test('a double tap saves once', async () => {
  const { book, device } = await launch();
  const plan = await planOf(book, csvOf('I', 3));
  const twice = (action) => Promise.all([action(), action()]);
  await twice(() => book.run(importRows(plan, 'import')));
  await twice(() => add(book, 'A', {}, 3));
  await twice(() => book.run(saveFiberRecord(aFiberRecord('f', 'A'))));
  expect(storedCounts(device)).toEqual([4, 1, 1, 0, 0, 0]);
  await twice(() => book.run(loadDemo));
  expect(storedRecords(device).animals).toHaveLength(29);
});

describe('actions in sequence', () => {
  const save = (tag, fields) => saveAnimal(tag, inputOf(anAnimal(tag, fields)));

  test('see each other’s changes, and are one transaction', async () => {
    const { book, device } = await launch();
    const steps = [];
    device.before = (step) => steps.push(step);
    const scores = inSequence(setTodaysScore('CRIA', 2), setTodaysScore('CRIA', 4));
    await book.run(inSequence(save('DAM'), save('CRIA', { damId: 'DAM' }), scores));
    expect(storedRecords(device)).toMatchObject({
      animals: [{ damId: 'DAM' }, {}],
      conditionEntries: [{ score: 4 }],
    });
    expect(steps.filter((step) => step === 'COMMIT')).toHaveLength(1);
  });

  test('write nothing if a later one is refused', async () => {
    const { book, device } = await launch();
    const outcome = await book.run(inSequence(save('DAM'), save('CRIA', { sireId: 'DAM' })));
    expect(outcome.issues.sireId.code).toBe('parentSex');
    expect(storedRecords(device).animals).toEqual([]);
  });
});

describe('reading records', () => {
  test('takes one query for many animals, by index, and none the second time', async () => {
    const first = await launch();
    await add(first.book, 'A', {}, 3);
    const { book, device } = await launch(first.device.root);
    const getAll = vi.spyOn(device.sql, 'getAllAsync');
    const loadAll = () =>
      Promise.all(HISTORY_NAMES.flatMap((name) => ['A', 'B', 'C'].map((id) => book.load(name, [id]))));
    await loadAll();
    await add(book, 'A', {}, 4);
    await loadAll();
    expect(await recordsFor(book, 'conditionEntries', 'A')).toMatchObject([{ score: 4 }]);
    expect(getAll.mock.calls.filter(([sql]) => sql.includes('json'))).toHaveLength(HISTORY_NAMES.length);
    for (const [sql, values] of getAll.mock.calls) {
      const steps = device.sql.raw.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(values);
      expect(steps.filter(({ detail }) => /^SCAN (?!json_each|\(subquery)/.test(detail))).toEqual([]);
    }
  });

  test('files a record under every animal that it names, and moves it when it is edited', async () => {
    const { book } = await launch();
    const saveMating = (sireId) =>
      book.run(async () => done({ matings: { save: [aMating('m', 'D', sireId)] } }));
    const counts = () =>
      Promise.all(['D', 'S1', 'S2'].map(async (id) => (await recordsFor(book, 'matings', id)).length));
    await saveMating('S1');
    expect(await counts()).toEqual([1, 1, 0]);
    await saveMating('S2');
    expect(await counts()).toEqual([1, 0, 1]);
  });
});
