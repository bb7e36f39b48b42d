import { afterEach, describe, expect, test, vi } from 'vitest';

import { inputOf } from '@test/animals';
import { add, aFiberRecord, csvOf, importText, planOf } from '@test/bookActions';
import { bytesIn, folderDevice, launch, storedRecords } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';

import { currentDay } from '@/models/dates';
import { checkConditionEntry, checkFiberRecord } from '@/models/historyRules';
import { hasIssues } from '@/models/issues';
import { DEFAULT_SETTINGS } from '@/models/settings';

import { deleteAnimal, importAnimals, saveAnimal } from './animalActions';
import { loadDemo, removeDemo } from './demoActions';
import { HerdBook } from './herdBook';
import { deleteHistoryRecord, readHistory, saveConditionEntry, saveFiberRecord } from './historyActions';
import { createMemoryRepository } from './memoryRepository';
import { settingsEntry } from './settingsEntry';

afterEach(() => vi.useRealTimers());

const ACTIONS = {
  save: (book) => add(book, 'NEW', {}, 3),
  import: (book) => importText(book, csvOf('I', 20)),
  delete: (book) => deleteAnimal(book, 'A'),
  fiber: (book) => saveFiberRecord(book, aFiberRecord('g', 'A')),
  condition: (book) => saveConditionEntry(book, { id: 'c', animalId: 'A', date: '2025-01-01', score: 2 }),
  'delete record': (book) => deleteHistoryRecord(book, 'fiberRecords', aFiberRecord('f', 'A')),
  settings: (book) => book.savePreferences({ ...DEFAULT_SETTINGS, farmName: 'Fundo' }),
  'load demo': loadDemo,
  'remove demo': removeDemo,
};

describe('a failed write changes neither memory nor disk', () => {
  const snapshot = ({ book, device }) => {
    const { herd, settings, histories } = book.state;
    return [herd.animals, settings, histories.get('A'), bytesIn(device.root)];
  };

  test.each(Object.keys(ACTIONS))('%s, failing at each write in turn', async (name) => {
    const app = await launch();
    await add(app.book, 'A', {}, 3);
    await saveFiberRecord(app.book, aFiberRecord('f', 'A'));
    await readHistory(app.book, 'A');
    if (name === 'remove demo') await loadDemo(app.book);
    const before = snapshot(app);
    const writes = name === 'settings' ? /^value set/ : /^(BEGIN|INSERT|DELETE|COMMIT)/;
    let faulty = 0;
    for (; ; faulty++) {
      let count = 0;
      app.device.before = (step) =>
        writes.test(step) && count++ === faulty && Promise.reject(new Error('fault'));
      const { kind } = await ACTIONS[name](app.book);
      if (count <= faulty) break;
      expect(kind).toBe('failed');
      expect(snapshot(app)).toEqual(before);
    }
    expect(faulty).toBeGreaterThan(0);
    expect(snapshot(app)).not.toEqual(before);
  });

  test('on a full database, which works again once there is room', async () => {
    const app = await launch();
    const { raw } = app.device.sql;
    raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true }) + 2}`);
    const before = snapshot(app);
    expect(await importText(app.book, csvOf('I', 500))).toEqual({ kind: 'failed' });
    expect(await loadDemo(app.book)).toEqual({ kind: 'failed' });
    expect(snapshot(app)).toEqual(before);
    raw.pragma('max_page_count = 100000');
    expect((await importText(app.book, csvOf('I', 500))).plan.animals).toHaveLength(500);
  });
});

test('a double tap saves once', async () => {
  const { book, device } = await launch();
  const plan = await planOf(book, csvOf('I', 3));
  const twice = (action) => Promise.all([action(), action()]);
  await twice(() => importAnimals(book, plan));
  await twice(() => add(book, 'A', {}, 3));
  await twice(() => saveFiberRecord(book, aFiberRecord('f', 'A')));
  expect(Object.values(storedRecords(device)).map((records) => records.length)).toEqual([4, 1, 1]);
  await twice(() => loadDemo(book));
  expect(storedRecords(device).animals).toHaveLength(29);
});

test('each record is read from storage at most once, and by index', async () => {
  const first = await launch();
  await add(first.book, 'A', {}, 3);
  const { book, device } = await launch(first.device.root);
  const getAll = vi.spyOn(device.sql, 'getAllAsync');
  await readHistory(book, 'A');
  await add(book, 'A', {}, 4);
  expect((await readHistory(book, 'A')).history.conditionEntries.map(({ score }) => score)).toEqual([3, 4]);
  expect(getAll).toHaveBeenCalledTimes(2);
  for (const [sql, values] of getAll.mock.calls) {
    expect(device.sql.raw.prepare(`EXPLAIN QUERY PLAN ${sql}`).get(values).detail).toContain('USING INDEX');
  }
});

describe('demo data', () => {
  test.each(['2027-01-01', '2027-03-31', '2027-04-01', '2028-02-29', '2030-12-31'])(
    'passes the rules on %s',
    async (day) => {
      vi.setSystemTime(new Date(`${day}T12:00`));
      const { keyValues, createId } = folderDevice();
      const repository = createMemoryRepository();
      const book = await HerdBook.open(repository, settingsEntry(keyValues), createId);
      await loadDemo(book);
      const { herd } = book.state;
      expect(herd.animals).toHaveLength(25);
      expectSoundHerd(herd.animals, currentDay());
      for (const [name, check] of Object.entries({
        fiberRecords: checkFiberRecord,
        conditionEntries: checkConditionEntry,
      })) {
        const { records } = await repository[name].list();
        expect(records.length).toBeGreaterThan(25);
        expect(records.filter((record) => hasIssues(check(record, herd.get(record.animalId), day)))).toEqual(
          [],
        );
      }
    },
  );

  test('avoids real tags, and goes without harming a real offspring', async () => {
    const { book, device } = await launch();
    await add(book, 'demo-02');
    await loadDemo(book);
    const sire = book.state.herd.withTag('DEMO-03');
    await saveAnimal(book, sire.id, { ...inputOf(sire), name: 'Renamed' }, 5);
    await add(book, 'REAL', { sireId: sire.id, damId: 'demo-02' }, 3);
    await removeDemo(book);
    expect(storedRecords(device)).toMatchObject({
      animals: [{ earTag: 'REAL', sireId: null, damId: 'demo-02' }, { earTag: 'demo-02' }],
      conditionEntries: [{ animalId: 'REAL' }],
      fiberRecords: [],
    });
  });

  test('an animal retagged as the breeder’s own stays, with its records', async () => {
    const { book, device } = await launch();
    await loadDemo(book);
    const adopted = book.state.herd.withTag('DEMO-10');
    await saveAnimal(book, adopted.id, { ...inputOf(adopted), earTag: 'A-101' });
    await removeDemo(book);
    const { animals, fiberRecords } = storedRecords(device);
    expect(animals).toMatchObject([{ earTag: 'A-101', sireId: null, isDemo: false }]);
    expect(fiberRecords).toHaveLength(3);
  });

  test('the flag agrees with the herd even if it could not be written', async () => {
    const { book, device } = await launch();
    device.before = (step) => step === 'value set' && Promise.reject(new Error('fault'));
    expect(await loadDemo(book)).toEqual({ kind: 'done' });
    expect((await launch(device.root)).book.state.settings.demoLoaded).toBe(true);
  });
});
