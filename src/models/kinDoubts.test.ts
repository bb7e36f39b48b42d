import { expect, test } from 'vitest';

import { add, aFiberRecord, edit, planOf } from '@test/bookActions';
import { launch } from '@test/folderDevice';

import { saveFiberRecord } from '@/storage/actions/records';

const codesOf = async (saving) => (await saving).asked.map(({ issue }) => issue.code);
const DEAD = { status: 'Dead', leftDate: '2024-01-01' };

test.each([
  ['damId', 'F', '2024-01-01', []],
  ['damId', 'F', '2024-01', []],
  ['damId', 'F', '2024-01-02', ['bornAfterDeath']],
  ['sireId', 'M', '2025-02-24', []],
  ['sireId', 'M', '2025-02-25', ['bornAfterDeath']],
])(
  'with a %s (%s) dead on 2024-01-01, a birth on %s asks %j in either order',
  async (field, sex, birthDate, codes) => {
    const { book } = await launch();
    await add(book, 'P', { sex, ...DEAD });
    expect(await codesOf(add(book, 'C', { [field]: 'P', birthDate }))).toEqual(codes);
    expect(await codesOf(edit(book, 'C', { status: 'Sold' }))).toEqual([]);
    await edit(book, 'P', { status: 'Active' });
    expect(await codesOf(edit(book, 'P', DEAD))).toEqual(codes);
  },
);

test('a grandsire younger than his grandson is asked about, whichever fact comes last', async () => {
  const { book } = await launch();
  await add(book, 'G', { sex: 'M', birthDate: '2022-01-01' });
  await add(book, 'S', { sex: 'M', sireId: 'G' });
  expect(await codesOf(add(book, 'C', { sireId: 'S', birthDate: '2020' }))).toEqual(['ancestorTooYoung']);
  for (const [id, cleared, set] of [
    ['S', { sireId: null }, { sireId: 'G' }],
    ['G', { birthDate: '2018-01-01' }, { birthDate: '2022-01-01' }],
  ]) {
    expect(await codesOf(edit(book, id, cleared))).toEqual([]);
    expect(await codesOf(edit(book, id, set))).toEqual(['ancestorTooYoung']);
  }
  const { rows } = await planOf(book, 'ear_tag,breed,sex,birth_date,sire_tag\nD,Huacaya,F,2019-05-01,S');
  expect(rows[0].problems).toMatchObject([{ level: 'warning', issue: { code: 'ancestorTooYoung' } }]);
});

test.each([
  ['status,left_date\nD,Dead,2020-01-01', 'bornAfterDeath'],
  ['birth_date\nG,2025-05-01', 'ancestorTooYoung'],
  ['status,left_date\nC,Culled,2025-01-01', 'leftBeforeRecords'],
])('an update of %j is checked against what the book holds below it', async (cells, code) => {
  const { book } = await launch();
  await add(book, 'D');
  await add(book, 'G', { sex: 'M' });
  await add(book, 'S', { sex: 'M', sireId: 'G' });
  await add(book, 'C', { sireId: 'S', damId: 'D', birthDate: '2024-02-01' });
  await book.run(saveFiberRecord(aFiberRecord('f', 'C')));
  const { rows } = await planOf(book, `ear_tag,${cells}`, { update: 'yes' });
  expect(rows[0].problems).toMatchObject([{ level: 'warning', issue: { code } }]);
});

test('a day of leaving before a fleece is asked about once', async () => {
  const { book } = await launch();
  await add(book, 'C');
  await book.run(saveFiberRecord(aFiberRecord('f', 'C', { shearDate: '2025-11-15' })));
  expect(await codesOf(edit(book, 'C', { status: 'Sold', leftDate: '2025-11-15' }))).toEqual([]);
  expect(await codesOf(edit(book, 'C', { leftDate: '2025-11-14' }))).toEqual(['leftBeforeRecords']);
  expect(await codesOf(edit(book, 'C', { birthDate: '2020' }))).toEqual([]);
});
