import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { anAnimal, female, male } from '@test/animals';
import { aMating } from '@test/bookActions';

import { packBackup } from '@/documents/backup/backupFile';
import { datedFileName } from '@/documents/fileName';
import { MAX_ANIMALS, MAX_BOOK_BYTES } from '@/models/bookLimits';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { finish } from '@/models/steps';
import { FORMAT_VERSION } from '@/storage/format/migrations';

import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const toColumns = (records) =>
  Object.fromEntries(
    Object.keys(records[0] ?? {}).map((field) => [field, records.map((record) => record[field])]),
  );

const contentsOf = (animals, fields = {}) => ({
  format: FORMAT_VERSION,
  madeAt: '2026-06-15T12:00:00.000Z',
  settings: DEFAULT_SETTINGS,
  records: { animals: toColumns(animals) },
  damaged: [],
  unreadable: 0,
  knownFlaws: [],
  ...fields,
});
const read = (animals, fields) => readBackup(finish(packBackup(contentsOf(animals, fields), [])));
const backupOf = (records) => ({
  ...contentsOf([]),
  records: {
    conditionEntries: [],
    fiberRecords: [],
    matings: [],
    plannedSires: [],
    treatments: [],
    ...records,
  },
});
const SIRE_ID = randomUUID();
const good = finish(
  writeBackup(
    backupOf({ animals: [male('S', null, null, { id: SIRE_ID })], matings: [aMating('m', SIRE_ID, null)] }),
  ),
);

test('a file cut at any length is named as cut', async () => {
  for (let length = 60; length < good.length; length++)
    expect(await readBackup(good.subarray(0, length))).toBe('cut');
  expect(await readBackup(new Uint8Array())).toBe('cut');
});

test('a changed byte is refused, or lies outside the records', async () => {
  const whole = await readBackup(good);
  const outcomes = new Set();
  for (let at = 0; at < good.length; at++) {
    const result = await readBackup(good.map((byte, index) => (index === at ? byte ^ 0x55 : byte)));
    if (typeof result === 'string') outcomes.add(result);
    else expect(result).toEqual(whole);
  }
  expect(outcomes).toContain('altered');
});

test('a file that was unzipped, edited and zipped again is altered', async () => {
  for (const [name, from, to] of [
    ['alpaca-herd-backup.json', 'PEN', 'USD'],
    ['0.json', 'Huacaya', 'Suri'],
    ['pages.json', /.*/s, ''],
    ['0.ids', /^./s, ''],
  ]) {
    const entries = unzipSync(good);
    entries[name] = Buffer.from(Buffer.from(entries[name]).toString('latin1').replace(from, to), 'latin1');
    expect(await readBackup(zipSync(entries))).toBe('altered');
  }
});

test('other files are foreign', async () => {
  expect(await readBackup(zipSync({ 'photo.jpg': new Uint8Array(9) }))).toBe('foreign');
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ minLength: 1, size: 'medium' }),
      async (bytes) => (await readBackup(bytes)) === 'foreign',
    ),
  );
});

test('a file or its contents over the limit is refused before unpacking', async () => {
  expect(await readBackup(new Uint8Array(MAX_BOOK_BYTES + 1))).toBe('tooLarge');
  const claimsMore = Buffer.from(zipSync({ 'alpaca-herd-backup.json': randomBytes(2 ** 20) }));
  claimsMore.writeUInt32LE(2 ** 29, claimsMore.indexOf('PK\x01\x02') + 24);
  expect(await readBackup(claimsMore)).toBe('tooManyRecords');
});

test('a small file that declares millions of records is refused before any is made', async () => {
  const page = (collection, length) => () => ({
    collection,
    ids: { length, every: () => false },
    columns: {},
  });
  for (const pages of [[page('treatments', 12e6)], [page('animals', MAX_ANIMALS), page('animals', 1)]])
    expect(await readBackup(finish(packBackup(contentsOf([]), pages)))).toBe('tooManyRecords');
  for (const length of [1.3e6, 12e6]) {
    const records = { matings: { id: Array.from({ length }, (_, i) => (length > 2e6 ? 0 : i % 1000)) } };
    expect(await read([], { format: 2, records })).toBe('tooManyRecords');
  }
});

test('many pages come back as they were, with any ids, and with links to records that are damaged', async () => {
  const animals = Array.from({ length: 1200 }, (_, i) =>
    anAnimal(`A${i}`, { id: i === 700 ? 'odd' : randomUUID(), notes: i % 3 ? null : `Ñ ${i}` }),
  );
  animals[0].damId = animals[1100].id;
  animals[1].sireId = 'lost';
  const matings = Array.from({ length: 4100 }, (_, i) =>
    aMating(randomUUID(), animals[i % 1200].id, i % 2 ? null : 'odd'),
  );
  const backup = backupOf({ animals, matings });
  expect((await readBackup(finish(writeBackup(backup)))).records).toEqual(backup.records);
});

test.each([
  ['a newer format', [], { format: FORMAT_VERSION + 1, records: 'anything' }, 'newer'],
  ['a record outside its schema', [anAnimal('A', { breed: 'Llama' })], {}, 'unsound'],
  ['a tag used twice', [anAnimal('A'), anAnimal('a')], {}, 'unsound'],
  ['an id used twice', [anAnimal('A'), anAnimal('B', { id: 'A' })], {}, 'unsound'],
  ['a parent that is not there', [female('A', 'S')], {}, 'unsound'],
  ['a loop', [male('A', 'B'), male('B', 'A')], {}, 'unsound'],
  ['a record of no animal', [], { records: { matings: toColumns([aMating('m', 'D', null)]) } }, 'unsound'],
  ['no settings', [], { settings: null }, 'unsound'],
])('%s is refused', async (_, animals, fields, refusal) => {
  expect(await read(animals, fields)).toBe(refusal);
});

test('an earlier format goes through the migrations', async () => {
  const { animals, settings } = JSON.parse(readFileSync('test/fixtures/format-1/contents.json', 'utf8'));
  const backup = await read(animals, { format: 1, settings });
  expect(backup.records).toMatchObject({
    animals: animals.map(({ reproStatus, bredDate, category, ...animal }) => ({
      ...animal,
      isAncestorOnly: false,
    })),
    matings: [{ date: '2026-02-10', result: 'pregnant' }],
  });
  expect(backup.settings).toEqual({ ...DEFAULT_SETTINGS, ...settings });
});

test('a file name holds the farm and the day, and nothing that a system would read as a path', () => {
  expect(datedFileName('copia', '../Fundo "Ñaupa": C\\D', '2027-01-06', 'zip')).toBe(
    'copia-Fundo-Ñaupa-C-D-2027-01-06.zip',
  );
  expect(datedFileName('backup', null, '2027-01-06', 'zip')).toBe('backup-2027-01-06.zip');
});
