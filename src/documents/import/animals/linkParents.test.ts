import { expect, test } from 'vitest';

import { male } from '@test/animals';
import { importFile } from '@test/importing';

import { Herd } from '@/models/herd';

import { totalsOf } from '../report';

const read = (rows, context) =>
  importFile(
    `ear_tag,sex,sire_tag,dam_tag,birth_date,breed\n${rows.map((row) => `${row},Suri`).join('\n')}`,
    context,
  );

test('parents come from later rows and from the herd, whatever the case, and tags stay text', () => {
  const { animals, problems } = read(['X,F,s-1,007,', '7,F,,,', '007,F,,,'], {
    herd: Herd.of([male('S-1')]),
  });
  expect(animals.X).toMatchObject({ sire: 'S-1', dam: '007' });
  expect(problems).toEqual([]);
});

test.each(['0', '-', '?', 'NA', 'n/a', 'N.N.', 'S/A', 'Unknown', 'desconocida'])(
  '%s means no parent',
  (mark) => {
    const { animals, problems } = read([`X,F,${mark},${mark},`]);
    expect(animals.X).toMatchObject({ sire: null, dam: null });
    expect(problems).toEqual([]);
  },
);

test('a bad parent is left unlinked with a warning', () => {
  const { animals, problems } = read([
    'D,F,,,2020-03-15',
    'A,F,SA,D,',
    'B,F,D,,',
    'C,F,,D,2021-03-14',
    'E,F,,E,',
  ]);
  expect(problems).toEqual([
    '3 warning sire_tag parentMissing',
    '4 warning sire_tag parentSex',
    '5 warning dam_tag parentTooYoung',
    '6 warning dam_tag parentInLoop',
  ]);
  expect(Object.values(animals).map(({ sire, dam }) => sire ?? dam)).toEqual([null, 'D', null, null, null]);
});

test('a doubtful link is kept with a warning', () => {
  const rows = ['Q,M,,,', 'q,M,,,', 'NN,M,,,', 'H,F,,,', 'A,F,Q,,', 'B,F,NN,,', 'C,F,H,,'];
  const { animals, problems } = read(rows, { herd: Herd.of([male('H')]) });
  expect([animals.A.sire, animals.B.sire, animals.C.sire]).toEqual(['Q', 'NN', 'H']);
  expect(problems).toEqual([
    '3 error ear_tag tagRepeated',
    '5 error ear_tag tagInHerd',
    '6 warning sire_tag parentTagTwice',
    '7 warning sire_tag parentLikeMark',
    '8 warning sire_tag parentDiffers',
  ]);
});

test('a tag whose first row is skipped goes to its next row, with a warning', () => {
  const { problems } = read(['Q,x,,,', 'Q,M,,,', 'A,F,Q,,']);
  expect(problems).toEqual([
    '2 error sex unknownWord',
    '3 warning ear_tag tagAlsoSkipped',
    '4 warning sire_tag parentTagTwice',
  ]);
});

test('a long loop names its first ten animals, and links into and out of it stay', () => {
  const loop = Array.from({ length: 12 }, (_, i) => `K${i},F,S,K${(i + 1) % 12},`);
  const { animals, messages } = read([...loop, 'S,M,,,', 'X,F,,K3,']);
  expect(messages).toHaveLength(12);
  expect(messages[0]).toContain('K0, K1, K2, K3, K4, K5, K6, K7, K8, K9 (+2)');
  expect(animals.K0).toMatchObject({ sire: 'S', dam: null });
  expect(animals.X.dam).toBe('K3');
});

test('the totals say which skipped row costs the most links', () => {
  const { plan } = read(['D,?,,,', 'S,?,,,', 'A,F,S,D,', 'B,M,S,,', 'C,F,S,GHOST,']);
  expect(totalsOf(plan)).toMatchObject({
    valid: 3,
    skipped: 2,
    females: 2,
    males: 1,
    withWarnings: 3,
    lostLinks: 5,
    blockingRows: [
      { rowNumber: 3, role: 'sire', offspring: 3 },
      { rowNumber: 2, role: 'dam', offspring: 1 },
    ],
  });
});
