import { cpSync, readFileSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { anAnimal } from '@test/animals';
import { aMating, recordsFor, restoreFile } from '@test/bookActions';
import { breedingBook } from '@test/breedingYear';
import { bytesIn, damagePage, folderDevice, launch, storedRecords } from '@test/folderDevice';
import { openNodeSqlite } from '@test/nodeSqlite';

import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { compareText } from '@/models/text';
import { reproStateOf } from '@/selectors/damHistories';
import { makeBackup } from '@/storage/actions/backup';
import { readBackup } from '@/storage/backup/readBackup';
import { isBackupOverdue } from '@/storage/backup/reminder';
import { takeBackStored } from '@/storage/undo/storedUndo';

import { Session } from '../../session';
import { readRows, rowOf } from '../rows';

const SETTINGS_KEY = 'alpaca-herd-records/settings';
const sample = JSON.parse(readFileSync('test/fixtures/format-1/contents.json', 'utf8'));

async function phoneInFormat1(sql = '') {
  const device = folderDevice();
  cpSync('test/fixtures/format-1/herd.db', device.databaseFile);
  await device.keyValues.setItem(SETTINGS_KEY, JSON.stringify(sample.settings));
  device.sql = openNodeSqlite(device.databaseFile);
  device.sql.raw.exec(sql);
  return device;
}

/** The animals with the fields of formats 1 and 2, as the screens show them on that day. */
async function asShownOn(book, today) {
  const breeding = { ...(await breedingBook(book)), today };
  return breeding.herd.animals.map((animal) => {
    const { maleStatus, formerTags, flock, arrivalDate, buyer, salePrice, saleCurrency, cause, ...fields } =
      animal;
    expect(new Set([formerTags, flock, arrivalDate, buyer, salePrice, saleCurrency, cause])).toEqual(
      new Set([null]),
    );
    const { reproStatus, bredDate } = reproStateOf(animal, breeding);
    return { ...fields, category: categoryOn(animal, today), reproStatus, bredDate };
  });
}

async function expectWhole(root) {
  const { book } = await launch(root);
  const added = { birthWeightKg: null, leftDate: null, isAncestorOnly: false };
  expect(await asShownOn(book, '2027-01-06')).toEqual(
    sample.animals.map((animal) => ({ ...animal, ...added })),
  );
  for (const [id, { conditionEntries, fiberRecords }] of Object.entries(sample.histories)) {
    expect(await recordsFor(book, 'fiberRecords', id)).toEqual(fiberRecords);
    expect(await recordsFor(book, 'conditionEntries', id)).toEqual(
      conditionEntries.map((entry) => ({ ...entry, isDemo: false })),
    );
  }
  expect(book.state.settings).toEqual({ ...DEFAULT_SETTINGS, ...sample.settings });
  expect(book.state.damaged).toEqual([]);
}

test('the sample of format 1 opens whole, and again once upgraded', async () => {
  const { root } = await phoneInFormat1();
  await expectWhole(root);
  await expectWhole(root);
});

test('the samples of format 2, a database and a backup, open whole', async () => {
  const folder = 'test/fixtures/format-2';
  const { records, settingsEntry: entry } = JSON.parse(readFileSync(`${folder}/contents.json`, 'utf8'));
  const { format, ...settings } = entry;
  const device = folderDevice();
  cpSync(`${folder}/herd.db`, device.databaseFile);
  await device.keyValues.setItem(SETTINGS_KEY, JSON.stringify(entry));
  const restored = await launch();
  await restoreFile(restored.session, readFileSync(`${folder}/backup.zip`));

  for (const { book } of [await launch(device.root), restored]) {
    const backup = await readBackup((await book.preview(makeBackup)).bytes);
    // His mating now shows the sire as active.
    expect(new Set(await asShownOn(book, '2027-01-06'))).toEqual(
      new Set(
        records.animals.map((animal) =>
          animal.id === 'S-1' ? { ...animal, reproStatus: 'ActiveSire' } : animal,
        ),
      ),
    );
    expect(backup.records.matings).toEqual([aMating('m-1', 'Ñ-2', 'S-1', { date: '2026-01-20' })]);
    expect(backup.records.plannedSires[0].plannedDate).toBe(
      book === restored.book ? '2027-01-06' : currentDay(),
    );
    for (const name of ['conditionEntries', 'fiberRecords', 'plannedSires']) {
      expect([...backup.records[name]].sort((a, b) => compareText(a.id, b.id))).toMatchObject(records[name]);
    }
    expect(book.state).toMatchObject({ settings, damaged: [] });
  }
});

test('the samples of format 3, a database with an undo and a backup, open whole', async () => {
  const folder = 'test/fixtures/format-3';
  const { records, settingsEntry: entry } = JSON.parse(readFileSync(`${folder}/contents.json`, 'utf8'));
  const { format, ...settings } = entry;
  vi.setSystemTime(new Date('2027-01-11T12:00'));
  const device = folderDevice();
  cpSync(`${folder}/herd.db`, device.databaseFile);
  await device.keyValues.setItem(SETTINGS_KEY, JSON.stringify(entry));
  const [opened, restored] = [await launch(device.root), await launch()];
  await restoreFile(restored.session, readFileSync(`${folder}/backup.zip`));

  for (const { book } of [opened, restored]) {
    const backup = await readBackup((await book.preview(makeBackup)).bytes);
    for (const [name, expected] of Object.entries(records))
      expect([...backup.records[name]].sort((a, b) => compareText(a.id, b.id))).toEqual(expected);
    expect(book.state).toMatchObject({ settings, damaged: [] });
  }
  await opened.book.run(takeBackStored);
  expect(opened.book.state.herd.animals).toHaveLength(records.animals.length - 1);
  vi.useRealTimers();
});

test('a herd from format 1 counts as being in no backup', async () => {
  const { book } = await launch((await phoneInFormat1()).root);
  expect(isBackupOverdue(book.state.status.unsaved, new Date('2030-01-01'))).toBe(true);
});

test('an upgraded database has the tables and indexes of a new one', async () => {
  const layoutOf = ({ device }) =>
    device.sql.raw.prepare('SELECT sql FROM sqlite_master ORDER BY name').all();
  expect(layoutOf(await launch((await phoneInFormat1()).root))).toEqual(layoutOf(await launch()));
});

test('killed at any step of the upgrade, the database is still format 1 and opens whole', async () => {
  let isFinished = false;
  let cut = 0;
  for (; !isFinished; cut++) {
    const device = await phoneInFormat1();
    await new Promise((stop) => {
      let count = 0;
      device.before = (step) => {
        if (count++ < cut) return;
        isFinished = step === 'COMMIT';
        return new Promise(() => stop());
      };
      void new Session(device).start();
    });
    const copy = folderDevice();
    cpSync(device.root, copy.root, { recursive: true });
    expect(openNodeSqlite(copy.databaseFile).raw.pragma('user_version', { simple: true })).toBe(1);
    await expectWhole(copy.root);
  }
  expect(cut).toBeGreaterThan(8);
});

test('on a full disk it says so, leaves every byte, offers no deletion, and works on Retry', async () => {
  const device = await phoneInFormat1();
  const before = bytesIn(device.root);
  device.before = (step) => step === 'BEGIN' && device.sql.raw.pragma('max_page_count = 1');
  const session = new Session(device);
  await session.start();
  await session.deleteAll();
  expect(session.phase).toMatchObject({ kind: 'blocked', reason: 'full' });
  expect(bytesIn(device.root)).toBe(before);
  device.before = () => {};
  await session.start();
  await expectWhole(device.root);
});

test('damaged rows and pages do not stop it, and the rows stay as they were', async () => {
  const device = await phoneInFormat1(`UPDATE animals SET json = '{"cut' WHERE rowid = 1`);
  damagePage(device, 'condition_entries');
  const { book } = await launch(device.root);
  expect(book.state.herd.animals).toHaveLength(2);
  expect(book.state.damaged).toMatchObject([{ json: '{"cut' }]);
});

test('a demo animal’s entries are marked as invented, and fiber records that share a date are all kept', async () => {
  const device = await phoneInFormat1(`
    UPDATE animals SET json = json_set(json, '$.isDemo', json('true')) WHERE json LIKE '%"A-3"%';
    INSERT INTO fiber_records SELECT id || '2', json_set(json, '$.id', id || '2') FROM fiber_records`);
  const { conditionEntries, fiberRecords } = storedRecords((await launch(device.root)).device);
  expect(conditionEntries.filter(({ isDemo }) => isDemo)).toMatchObject([{ score: 2 }]);
  expect(fiberRecords).toHaveLength(4);
});

test('an absent nullable field reads as null, but a garbled key is damage', () => {
  const { notes, ...older } = anAnimal('A');
  const { sireId, ...garbled } = { ...anAnimal('B'), sireJd: 'S' };
  const { records, damaged } = readRows('animals', [older, garbled].map(rowOf));
  expect(records).toEqual([anAnimal('A')]);
  expect(damaged).toMatchObject([{ id: 'B' }]);
});
