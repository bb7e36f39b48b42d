import { cpSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { inputOf } from '@test/animals';
import { add, aFiberRecord, csvOf, importText } from '@test/bookActions';
import { folderDevice, freshFolder, launch } from '@test/folderDevice';

import { DEFAULT_SETTINGS } from '@/models/settings';

import { saveAnimal } from './animalActions';
import { loadDemo } from './demoActions';
import { readHistory, saveFiberRecord } from './historyActions';
import { Session } from './session';

const SETTINGS_KEY = 'alpaca-herd-records/settings';

function overwrite(file, at) {
  writeFileSync(file, readFileSync(file).fill(0xff, at, at + 100));
}

test.each([
  ['a broken header', 'damaged', ({ databaseFile }) => overwrite(databaseFile, 0)],
  ['a broken page', 'damaged', ({ databaseFile }) => overwrite(databaseFile, 4096)],
  ['a lost end', 'damaged', ({ databaseFile }) => truncateSync(databaseFile, 50_000)],
  ['a missing table', 'damaged', ({ sql }) => sql.raw.exec('DROP TABLE fiber_records')],
  ['no version', 'damaged', ({ sql }) => sql.raw.pragma('user_version = 0')],
  ['a newer version', 'newer', ({ sql }) => sql.raw.pragma('user_version = 2')],
])('a database with %s is blocked as %s and left untouched', async (_, reason, harm) => {
  const { book, device } = await launch();
  await importText(book, csvOf('A', 300));
  const sound = readFileSync(device.databaseFile);
  harm(device);
  const harmed = readFileSync(device.databaseFile);

  const { session } = await launch(device.root);
  await session.start();
  expect(session.phase).toEqual({ kind: 'blocked', reason });
  expect(readFileSync(device.databaseFile).equals(harmed)).toBe(true);

  writeFileSync(device.databaseFile, sound);
  await session.start();
  expect(session.phase.book.state.herd.animals).toHaveLength(300);
});

test('a database held by another tab cannot be deleted', async () => {
  const device = folderDevice();
  device.database.open = async () => 'inUse';
  const session = new Session(device);
  await session.start();
  await session.deleteAll();
  expect(session.phase).toEqual({ kind: 'blocked', reason: 'inUse' });
});

test('damaged records are reported and kept, with the links to them, while the rest opens', async () => {
  const first = await launch();
  await add(first.book, 'DAM');
  await add(first.book, 'CRIA', { damId: 'DAM' });
  for (const id of ['good', 'cut', 'odd']) await saveFiberRecord(first.book, aFiberRecord(id, 'CRIA'));
  const { raw } = first.device.sql;
  raw.exec(`UPDATE animals SET json = substr(json, 1, 40) WHERE id = 'DAM';
    UPDATE fiber_records SET json = '{' WHERE id = 'cut';
    UPDATE fiber_records SET json = json_set(json, '$.shearDate', 'soon') WHERE id = 'odd'`);
  const damaged = () =>
    raw.prepare("SELECT * FROM animals WHERE id = 'DAM' UNION SELECT * FROM fiber_records").all();
  const before = damaged();

  const { book } = await launch(first.device.root);
  const { history } = await readHistory(book, 'CRIA');
  expect(history.fiberRecords.map(({ id }) => id)).toEqual(['good']);
  expect([...book.state.damagedIds]).toEqual(['DAM', 'cut', 'odd']);
  await saveAnimal(book, 'CRIA', { ...inputOf(book.state.herd.get('CRIA')), name: 'Tika' });
  expect(book.state.herd.animals).toMatchObject([{ name: 'Tika', damId: 'DAM' }]);
  expect(damaged()).toEqual(before);
});

test.each(['{"farm', '{"currency":7}'])('damaged settings %s stay until new ones are saved', async (json) => {
  const { keyValues, root } = folderDevice();
  await keyValues.setItem(SETTINGS_KEY, json);
  const { book } = await launch(root);
  await loadDemo(book);
  expect(book.state).toMatchObject({
    hasDamagedSettings: true,
    settings: { currency: 'PEN', demoLoaded: true },
  });
  expect(await keyValues.getItem(SETTINGS_KEY)).toBe(json);
  await book.savePreferences(DEFAULT_SETTINGS);
  expect((await launch(root)).book.state.hasDamagedSettings).toBe(false);
});

test('the stored sample of format version 1 opens whole', async () => {
  const sample = JSON.parse(readFileSync('test/fixtures/format-1/contents.json', 'utf8'));
  const device = folderDevice(freshFolder());
  cpSync('test/fixtures/format-1/herd.db', device.databaseFile);
  await device.keyValues.setItem(SETTINGS_KEY, JSON.stringify(sample.settings));

  const { book } = await launch(device.root);
  expect(book.state.herd.animals).toEqual(sample.animals);
  for (const { id } of sample.animals)
    expect((await readHistory(book, id)).history).toEqual(sample.histories[id]);
  expect(book.state.settings).toEqual(sample.settings);
  expect(book.state.damagedIds.size).toBe(0);
});
