import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { beforeAll, expect, test } from 'vitest';

import {
  add,
  aFiberRecord,
  aMating,
  csvOf,
  importText,
  ordering,
  planOf,
  setPreferences,
} from '@test/bookActions';
import { bytesIn, filesIn, freshFolder, launch } from '@test/folderDevice';

import { DEFAULT_SETTINGS } from '@/models/settings';

import { done } from './actions/action';
import { makeBackup } from './actions/backup';
import { loadDemo } from './actions/demo';
import { importRows } from './actions/import';
import { saveConditionEntry, saveFiberRecord } from './actions/records';
import { deleteAnimal } from './actions/removal';
import { NOTHING_CACHED } from './historyCache';
import { TABLE_NAMES } from './repository';

const MARKERS = [
  'ZQTAG',
  'ZQNOTE',
  'ZQIMPORT',
  'ZQFIBER',
  'ZQSCORE',
  'ZQMATING',
  'ZQPLAN',
  'sex zqword',
  'ZQFLOCK',
  'ZQDOSE',
  'ZQBUYER',
  'ZQFARM',
  'ZQCOLOR',
  'ZQFILE',
  'ZQASIDE',
  'ZQCOPY',
  'DEMO-',
];
const markersIn = (root) => MARKERS.filter((marker) => bytesIn(root).includes(marker));
const fail = () => Promise.reject(new Error('fault'));

let filledFolder;
let steps;

async function launchFilled() {
  const root = freshFolder();
  cpSync(filledFolder, root, { recursive: true });
  const app = await launch(root);
  writeFileSync(join(app.device.setAside.path, 'herd.db'), 'ZQASIDE');
  await app.device.safetyCopies.write('copy', 'ZQCOPY');
  return app;
}

function expectAsInstalled({ session, device }) {
  const { herd, settings, histories } = session.phase.book.state;
  expect([herd.animals, settings, histories]).toEqual([[], DEFAULT_SETTINGS, NOTHING_CACHED]);
  expect(markersIn(device.root)).toEqual([]);
  expect(filesIn(device.root)).toEqual([join('database', 'herd.db')]);
}

beforeAll(async () => {
  const { book, device } = await launch();
  await add(book, 'ZQTAG', { notes: 'ZQNOTE '.repeat(1000) });
  await importText(book, csvOf('ZQIMPORT', 200));
  await importText(book, 'Arete,Raza,Sexo\nW,Suri,zqword', { 'sex zqword': 'F' });
  await book.run(saveFiberRecord(aFiberRecord('ZQFIBER', 'ZQTAG')));
  await book.run(saveConditionEntry({ id: 'ZQSCORE', animalId: 'ZQTAG', date: '2025-01-01', score: 3 }));
  const plan = {
    id: 'ZQTAG',
    damId: 'ZQTAG',
    sireId: 'ZQPLAN',
    inbreeding: 0,
    isFixed: false,
    isDemo: false,
  };
  await book.run(async () =>
    done({ matings: { save: [aMating('ZQMATING', 'ZQTAG', null)] }, plannedSires: { save: [plan] } }),
  );
  const some = book.state.herd.animals.slice(0, 5).map(({ id }) => id);
  await book.run(ordering(some, 'move', { flock: 'ZQFLOCK' }));
  await book.run(ordering(some, 'treat', { product: 'ZQDOSE' }));
  await book.run(ordering(some, 'sell', { buyer: 'ZQBUYER' }));
  await setPreferences(book, { farmName: 'ZQFARM', currency: 'BOB', fiberColors: ['ZQCOLOR'] });
  await book.run(loadDemo);
  writeFileSync(join(device.files.path, 'sheet.pdf'), 'ZQFILE');
  filledFolder = device.root;

  const rehearsal = await launchFilled();
  steps = [];
  rehearsal.device.before = (name) => steps.push(name);
  await rehearsal.session.deleteAll();
  steps.length = steps.indexOf('database open');
});

test('every marker is in the raw bytes before, and none after', async () => {
  const app = await launchFilled();
  expect(markersIn(app.device.root)).toEqual(MARKERS);
  await app.session.deleteAll();
  expect(app.session.phase.arrival).toBe('erased');
  expectAsInstalled(app);
});

test('every table in the database is cleared', async () => {
  const { device } = await launchFilled();
  const tables = device.sql.raw.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
  expect(tables).toHaveLength(TABLE_NAMES.length);
  for (const table of tables) expect(steps).toContain(`DELETE FROM ${table}`);
});

test('a single deleted animal leaves no bytes in the database', async () => {
  const { book, device } = await launchFilled();
  await book.run(deleteAnimal('ZQTAG'));
  expect(bytesIn(device.database.path)).not.toMatch(/ZQTAG|ZQNOTE|ZQFIBER|ZQSCORE|ZQMATING|ZQPLAN/);
});

test('with a fault at any step it succeeds truthfully, or says so and succeeds on Retry', async () => {
  const unfinished = [];
  for (const [faulty, name] of steps.entries()) {
    const app = await launchFilled();
    let count = 0;
    app.device.before = () => count++ === faulty && fail();
    await app.session.deleteAll();
    if (app.session.phase.kind === 'eraseUnfinished') {
      unfinished.push(`${name}: ${app.session.phase.left}`);
      await app.session.start();
    }
    expectAsInstalled(app);
  }
  expect(unfinished).toEqual([
    'files destroy: files',
    'database destroy: records',
    'aside destroy: setAside',
    'copies destroy: safetyCopies',
    'value remove: settings',
    'database exists: records',
    'aside exists: setAside',
    'copies exists: safetyCopies',
    'value get: settings',
    'files exists: files',
    'marker destroy: ',
    'marker exists: ',
  ]);
});

test('cut short at any step after the marker, it finishes at the next start before showing anything', async () => {
  expect(steps[0]).toBe('marker create');
  for (let cut = 1; cut < steps.length; cut++) {
    const { device, session } = await launchFilled();
    await new Promise((stop) => {
      let count = 0;
      device.before = () => count++ === cut && new Promise(() => stop());
      void session.deleteAll();
    });
    // A copy keeps a half-done transaction and its journal as a killed process would leave them.
    const root = freshFolder();
    cpSync(device.root, root, { recursive: true });
    expectAsInstalled(await launch(root));
  }
});

test('a step that quietly does nothing is caught', async () => {
  const { device, session } = await launchFilled();
  device.files.destroy = async () => {};
  await session.deleteAll();
  expect(session.phase).toEqual({ kind: 'eraseUnfinished', left: ['files'] });
});

test('it works on a disk that takes no write until the database is gone', async () => {
  const app = await launchFilled();
  let isFull = true;
  app.device.before = (name) => {
    if (name === 'database destroy') isFull = false;
    return isFull && /^(marker create|value set|DELETE|COMMIT)/.test(name) && fail();
  };
  await app.session.deleteAll();
  expectAsInstalled(app);
});

test('a save or import in flight cannot bring data back', async () => {
  const app = await launchFilled();
  const plan = await planOf(app.book, csvOf('ZQIMPORT-B', 50));
  let erasing;
  app.device.before = (name) => void (name.startsWith('INSERT') && (erasing ??= app.session.deleteAll()));
  const results = await Promise.all([
    app.book.run(importRows(plan, 'import')),
    add(app.book, 'ZQTAG-2'),
    setPreferences(app.book, { farmName: 'ZQFARM' }),
  ]);
  await erasing;
  expect(results.map(({ kind }) => kind)).toEqual(['done', 'failed', 'failed']);
  expect(await add(app.book, 'ZQTAG-3')).toMatchObject({ kind: 'failed' });
  expectAsInstalled(app);
});

test('a backup in flight is dropped, so no file is written after the deletion', async () => {
  const app = await launch((await launchFilled()).device.root);
  let erasing;
  app.device.before = (name) => void (name.startsWith('SELECT') && (erasing ??= app.session.deleteAll()));
  expect(await app.book.preview(makeBackup)).toMatchObject({ kind: 'failed' });
  await erasing;
  expectAsInstalled(app);
});

test('it removes a damaged database with its journal', async () => {
  const { device } = await launchFilled();
  rmSync(device.databaseFile);
  writeFileSync(device.databaseFile, 'ZQTAG '.repeat(2000));
  const app = await launch(device.root);
  writeFileSync(`${device.databaseFile}-journal`, 'ZQNOTE');
  expect(app.session.phase).toMatchObject({ kind: 'blocked', reason: 'damaged' });
  await app.session.deleteAll();
  expectAsInstalled(app);
});
