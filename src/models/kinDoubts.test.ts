import { expect, test } from 'vitest';

import { add, edit, planOf } from '@test/bookActions';
import { launch } from '@test/folderDevice';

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
