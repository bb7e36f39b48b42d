import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { COLLECTIONS } from '@/storage/format/collections';
import { Session } from '@/storage/session';

import { openNodeSqlite } from './nodeSqlite';

export const freshFolder = () => fs.mkdtempSync(join(process.env.TEST_FOLDER ?? tmpdir(), 'herd-'));

export function filesIn(folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(join(folder, name)).isFile())
    .sort();
}

export function bytesIn(folder) {
  return filesIn(folder)
    .map((name) => fs.readFileSync(join(folder, name), 'latin1'))
    .join('\n');
}

/** A phone's storage as real files in a folder. `device.before(name)` runs ahead of every operation. */
export function folderDevice(root = freshFolder()) {
  const step =
    (name, work) =>
    async (...values) => {
      await device.before(name);
      return work(...values);
    };
  const folder = (name) => {
    const path = join(root, name);
    fs.mkdirSync(path, { recursive: true });
    return {
      path,
      destroy: step(`${name} destroy`, () =>
        fs.readdirSync(path).forEach((file) => fs.rmSync(join(path, file))),
      ),
      exists: step(`${name} exists`, () => fs.readdirSync(path).length > 0),
    };
  };
  const [database, aside, copies, files, marker, values] = [
    'database',
    'aside',
    'copies',
    'files',
    'marker',
    'values',
  ].map(folder);
  const move = (from, to) => fs.renameSync(join(from.path, 'herd.db'), join(to.path, 'herd.db'));
  const valueFile = (key) => join(values.path, encodeURIComponent(key));
  const device = {
    root,
    databaseFile: join(database.path, 'herd.db'),
    before: () => {},
    createId: randomUUID,
    files: { ...files, removeOld: async () => {} },
    database: {
      ...database,
      open: step(
        'database open',
        () => (device.sql = openNodeSqlite(device.databaseFile, (sql) => device.before(sql))),
      ),
    },
    setAside: {
      ...aside,
      take: step('aside take', async () => {
        move(database, aside);
        await database.destroy();
      }),
      putBack: step('aside put back', async () => {
        await database.destroy();
        move(aside, database);
      }),
    },
    safetyCopies: {
      ...copies,
      write: step('copy write', (name, bytes) => fs.writeFileSync(join(copies.path, name), bytes)),
      read: step('copy read', (name) => fs.readFileSync(join(copies.path, name))),
      removeAllBut: step('copy remove', (kept) =>
        fs.readdirSync(copies.path).forEach((name) => name !== kept && fs.rmSync(join(copies.path, name))),
      ),
    },
    eraseMarker: {
      ...marker,
      create: step('marker create', () => fs.writeFileSync(join(marker.path, 'pending'), '')),
    },
    keyValues: {
      getItem: step('value get', (key) =>
        fs.existsSync(valueFile(key)) ? fs.readFileSync(valueFile(key), 'utf8') : null,
      ),
      setItem: step('value set', (key, value) => {
        // Whole or absent, as AsyncStorage writes.
        fs.writeFileSync(join(root, 'value.tmp'), value);
        fs.renameSync(join(root, 'value.tmp'), valueFile(key));
      }),
      removeItem: step('value remove', (key) => fs.rmSync(valueFile(key), { force: true })),
    },
  };
  return device;
}

export async function launch(root) {
  const device = folderDevice(root);
  const session = new Session(device);
  await session.start();
  return { device, session, book: session.phase.book };
}

/** Every record as the database holds it, read past the app. */
export function storedRecords({ sql: { raw } }) {
  const read = (table) =>
    raw
      .prepare(`SELECT json FROM ${table} ORDER BY id`)
      .pluck()
      .all()
      .map((json) => JSON.parse(json));
  return Object.fromEntries(Object.entries(COLLECTIONS).map(([name, { table }]) => [name, read(table)]));
}

export const storedCounts = (device) => Object.values(storedRecords(device)).map((records) => records.length);

/** Garbles the first page of a table, as a failing memory card would. */
export function damagePage({ sql: { raw }, databaseFile }, table) {
  const page = raw.prepare('SELECT rootpage FROM sqlite_master WHERE name = ?').pluck().get(table);
  const start = (page - 1) * raw.pragma('page_size', { simple: true });
  fs.writeFileSync(databaseFile, fs.readFileSync(databaseFile).fill(0xff, start, start + 100));
}
