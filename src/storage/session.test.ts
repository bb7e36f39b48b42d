import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { add, aFiberRecord, csvOf, edit, importText, recordsFor, setPreferences } from '@test/bookActions';
import { folderDevice, launch } from '@test/folderDevice';

import { loadDemo } from './actions/demo';
import { saveFiberRecord } from './actions/records';
import { FORMAT_VERSION } from './format/migrations';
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
  ['nothing left in it', 'missing', ({ databaseFile }) => truncateSync(databaseFile, 0)],
  ['a newer version', 'newer', ({ sql }) => sql.raw.pragma(`user_version = ${FORMAT_VERSION + 1}`)],
])('a database with %s is blocked as %s and left untouched', async (_, reason, harm) => {
  const { book, device } = await launch();
  await importText(book, csvOf('A', 300));
  const sound = readFileSync(device.databaseFile);
  harm(device);
  const harmed = readFileSync(device.databaseFile);

  const { session } = await launch(device.root);
  await session.start();
  expect(session.phase).toMatchObject({ kind: 'blocked', reason });
  expect(readFileSync(device.databaseFile).equals(harmed)).toBe(true);

  writeFileSync(device.databaseFile, sound);
  await session.start();
  expect(session.phase.book.state.herd.animals).toHaveLength(300);
});

test.each([
  ['inUse', async () => 'inUse'],
  ['notLoaded', async () => 'notLoaded'],
  ['unexpected', () => Promise.reject(new TypeError('a bug'))],
])('a database that is blocked as %s cannot be deleted', async (reason, open) => {
  const device = folderDevice();
  device.database.open = open;
  const session = new Session(device);
  await session.start();
  await session.deleteAll();
  expect(session.phase).toMatchObject({ kind: 'blocked', reason });
});

test('the connection syncs fully, which iOS needs asking for', async () => {
  const { raw } = (await launch()).device.sql;
  expect(['fullfsync', 'synchronous'].map((name) => raw.pragma(name, { simple: true }))).toEqual([1, 3]);
});

test('damaged records are reported and kept, with the links to them, while the rest opens', async () => {
  const first = await launch();
  await add(first.book, 'DAM');
  await add(first.book, 'CRIA', { damId: 'DAM' });
  for (const [year, id] of ['good', 'cut', 'odd'].entries()) {
    await first.book.run(saveFiberRecord(aFiberRecord(id, 'CRIA', { shearDate: `202${year}-11-15` })));
  }
  const { raw } = first.device.sql;
  raw.exec(`UPDATE animals SET json = substr(json, 1, 40) WHERE id = 'DAM';
    UPDATE fiber_records SET json = '{' WHERE id = 'cut';
    UPDATE fiber_records SET json = json_set(json, '$.shearDate', 'soon') WHERE id = 'odd'`);
  const damaged = () =>
    raw.prepare("SELECT * FROM animals WHERE id = 'DAM' UNION SELECT * FROM fiber_records").all();
  const before = damaged();

  const { book } = await launch(first.device.root);
  expect(await recordsFor(book, 'fiberRecords', 'CRIA')).toMatchObject([{ id: 'good' }]);
  expect(book.state.damaged.map(({ id }) => id)).toEqual(['DAM', 'cut', 'odd']);
  await edit(book, 'CRIA', { name: 'Tika' });
  expect(book.state.herd.animals).toMatchObject([{ name: 'Tika', damId: 'DAM' }]);
  expect(damaged()).toEqual(before);
});

test.each(['{"farm', '{"currency":7}'])('damaged settings %s stay until new ones are saved', async (json) => {
  const { keyValues, root } = (await launch()).device;
  await keyValues.setItem(SETTINGS_KEY, json);
  const { book } = await launch(root);
  await book.run(loadDemo);
  expect(book.state).toMatchObject({
    settingsEntry: 'damaged',
    settings: { currency: 'PEN', demoLoaded: true },
  });
  expect(await keyValues.getItem(SETTINGS_KEY)).toBe(json);
  await setPreferences(book, {});
  expect((await launch(root)).book.state.settingsEntry).toBe('stored');
});
