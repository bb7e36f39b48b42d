import { cpSync } from 'node:fs';

import { afterEach, expect, test, vi } from 'vitest';

import { anAnimal } from '@test/animals';
import { day, on, screensOf } from '@test/breedingYear';
import { damagePage, folderDevice, launch } from '@test/folderDevice';
import { openNodeSqlite } from '@test/nodeSqlite';

import { categoryOn } from '@/models/category';

function oldAnimal(tag, savedOn, fields) {
  const { maleStatus, ...animal } = anAnimal(tag, {
    category: 'Adult Female',
    reproStatus: 'NotApplicable',
    ...fields,
  });
  return ['animals', { ...animal, updatedAt: `${day(savedOn)}T17:00:00.000Z` }];
}
const dam = (reproStatus, savedOn, bredOn) =>
  oldAnimal('D', savedOn, { reproStatus, bredDate: bredOn === undefined ? null : day(bredOn) });
const cria = (birthDate) => oldAnimal('C', 342, { damId: 'D', sireId: 'S-1', birthDate, category: 'Cria' });
const mating = (fields) => [
  'matings',
  {
    id: 'm',
    damId: 'D',
    sireId: 'S-1',
    date: day(0),
    result: 'pregnant',
    statusBefore: 'Open',
    isDemo: false,
    ...fields,
  },
];
const birth = (fields) => mating({ result: 'born', resultDate: day(342), ...fields });
const ofCria = { criaId: 'C', beforeBirth: { result: 'pregnant', resultDate: day(30) } };

function phoneInFormat2(records) {
  const device = folderDevice();
  cpSync('test/fixtures/format-2/herd.db', device.databaseFile);
  device.sql = openNodeSqlite(device.databaseFile);
  for (const [table, record] of records)
    device.sql.raw.prepare(`INSERT INTO ${table} VALUES (?, ?)`).run(record.id, JSON.stringify(record));
  return device;
}

afterEach(() => vi.useRealTimers());

const BORN = [`${day(342)} cria of S-1`, `${day(0)} S-1 born`];

// prettier-ignore
test.each([
  ['a typed pregnancy', [dam('Pregnant', 50, 0)], 350, 'Pregnant', [`${day(0)} ? pregnant`]],
  ['one with no date', [dam('Bred', 50)], 350, 'Bred', ['null ? unchecked']],
  ['a pregnancy from her mating', [dam('Pregnant', 50, 0), mating()], 350, 'Pregnant', [`${day(0)} S-1 pregnant`]],
  ['typed Lactating', [dam('Lactating', 300)], 350, 'Lactating', ['null ? born']],
  ['a cria’s birth', [dam('Lactating', 342), cria(day(342)), birth(ofCria)], 350, 'Lactating', BORN],
  ['Lactating for ever', [dam('Lactating', 730), cria(day(342)), birth(ofCria)], 740, 'Open', BORN],
  ['a birth alone', [dam('Lactating', 342), cria(day(342)), birth({ criaId: 'C', date: null })], 350, 'Lactating', [BORN[0]]],
  ['a cria known by its year', [dam('Lactating', 342), cria('2027'), birth(ofCria)], 350, 'Lactating', ['2027 cria of S-1', BORN[1]]],
  ['Open after a birth with no cria', [dam('Open', 345), birth()], 350, 'Open', ['null ? empty', BORN[1]]],
])('%s upgrades', async (_, records, today, status, timeline) => {
  on(today);
  const { book } = await launch(phoneInFormat2(records).root);
  expect(await screensOf(book)).toMatchObject({ status, timeline });
  expect(book.state.damaged).toEqual([]);
});

test('a category that only the clock gave goes, and one that she chose stays', async () => {
  on(0);
  const young = { birthDate: day(-450) };
  const { book } = await launch(
    phoneInFormat2([oldAnimal('CLOCK', 3400, young), oldAnimal('CHOSEN', 0, young)]).root,
  );
  expect(['CLOCK', 'CHOSEN'].map((id) => categoryOn(book.state.herd.get(id), day(0)))).toEqual([
    'Tui',
    'Adult Female',
  ]);
});

test.each(['matings', 'planned_sires'])('a damaged page of %s does not stop the upgrade', async (table) => {
  const device = phoneInFormat2([dam('Pregnant', 50, 0)]);
  damagePage(device, table);
  on(350);
  const { book } = await launch(device.root);
  expect(book.state.herd.animals).toHaveLength(6);
  await book.load('matings', ['D']);
  expect(book.state.histories.matings.byAnimal.get('D')).toMatchObject([{ date: day(0) }]);
});
