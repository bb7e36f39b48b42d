import { expect, test } from 'vitest';

import { female, male } from '@test/animals';
import { importFile } from '@test/importing';

import { Herd } from '@/models/herd';

import { totalsOf } from '../report';

const read = async (rows, context) =>
  await importFile(
    `ear_tag,sex,sire_tag,dam_tag,birth_date,breed\n${rows.map((row) => `${row},Suri`).join('\n')}`,
    context,
  );

test('parents come from later rows and from the herd, whatever the case, and tags stay text', async () => {
  const { animals, problems } = await read(['X,F,s-1,007,', '7,F,,,', '007,F,,,'], {
    herd: Herd.of([male('S-1')]),
  });
  expect(animals.X).toMatchObject({ sire: 'S-1', dam: '007' });
  expect(problems).toEqual([]);
});

test.each(['0', '-', '?', 'NA', 'n/a', 'N.N.', 'S/A', 'Unknown', 'desconocida', 'ND', 'SN', '00', 'No'])(
  '%s means no parent',
  async (mark) => {
    const { animals, problems } = await read([`X,F,${mark},${mark},`]);
    expect(animals.X).toMatchObject({ sire: null, dam: null });
    expect(problems).toEqual([]);
  },
);

test('a bad parent is left unlinked with a warning', async () => {
  const { animals, problems } = await read([
    'D,F,,,2020-03-15',
    'A,F,SA-1,D,',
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

test('a doubtful link gets a warning, and a mark never links', async () => {
  const rows = ['Q,M,,,', 'q,M,,,', '0,M,,,', 'H,F,,,', 'A,F,Q,,', 'B,F,0,,', 'C,F,H,,'];
  const { animals, problems } = await read(rows, { herd: Herd.of([male('H')]) });
  expect([animals.A.sire, animals.B.sire, animals.C.sire]).toEqual(['Q', null, 'H']);
  expect(problems).toEqual([
    '3 error ear_tag tagRepeated',
    '5 error ear_tag tagInHerd',
    '6 warning sire_tag parentTagTwice',
    '7 warning sire_tag parentLikeMark',
    '8 warning sire_tag parentDiffers',
  ]);
});

test('a tag whose first row is skipped goes to its next row, with a warning', async () => {
  const { problems } = await read(['Q,x,,,', 'Q,M,,,', 'A,F,Q,,']);
  expect(problems).toEqual([
    '2 error sex unknownWord',
    '3 warning ear_tag tagAlsoSkipped',
    '4 warning sire_tag parentTagTwice',
  ]);
});

test('a long loop names its first ten animals, and links into and out of it stay', async () => {
  const loop = Array.from({ length: 12 }, (_, i) => `K${i},F,S,K${(i + 1) % 12},`);
  const { animals, messages } = await read([...loop, 'S,M,,,', 'X,F,,K3,']);
  expect(messages).toHaveLength(12);
  expect(messages[0]).toContain('K0, K1, K2, K3, K4, K5, K6, K7, K8, K9 (+2)');
  expect(animals.K0).toMatchObject({ sire: 'S', dam: null });
  expect(animals.X.dam).toBe('K3');
});

test('the totals say which skipped row costs the most links', async () => {
  const { plan } = await read(['D,?,,,', 'S,?,,,', 'A,F,S,D,', 'B,M,S,,', 'C,F,S,GHOST,']);
  expect(totalsOf(plan)).toMatchObject({
    added: 3,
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

test('a row tagged NN is refused, and is no one’s dam', async () => {
  const { problems, animals } = await read(['NN,F,,,', 'A,F,,NN,']);
  expect([problems, animals.A.dam]).toEqual([['2 error ear_tag tagIsMark'], null]);
});

test('the genetic dam wins row by row, and a recipient is never linked', async () => {
  const rows = ['G,Suri,F,,,', 'B,Suri,F,,,', 'X,Suri,F,B,G,B', 'Y,Suri,F,B,-,', 'Z,Suri,F,,,B'];
  const { animals } = await importFile(
    ['tag,breed,sex,Dam (birth),Dam (genetic),Dam (recipient)', ...rows].join('\n'),
  );
  expect([animals.X.dam, animals.Y.dam, animals.Z.dam]).toEqual(['G', 'B', null]);
});

test('missing parents become one ancestor each, unless they can’t be told for one animal', async () => {
  const rows = ['A,F,OLD,BOTH,', 'B,M,old,Killa,', 'C,F,BOTH,BAD,', 'BAD,?,,,', 'E,F,x y,,'];
  const herd = Herd.of([female('K-1', null, null, { name: 'Killa' })]);
  expect((await read(rows, { herd })).plan.offers.missingParents).toBe(1);
  const { animals, problems } = await read(rows, { herd, answers: { keepParents: 'yes' } });
  expect(animals.OLD).toMatchObject({ sex: 'M', breed: 'Suri', isAncestorOnly: true });
  expect([animals.A.sire, animals.B.sire]).toEqual(['OLD', 'OLD']);
  expect(problems.map((problem) => problem.split(' ')[3])).toEqual([
    'parentInBothRoles',
    'parentIsName',
    'parentInBothRoles',
    'parentSkipped',
    'unknownWord',
    'parentMissing',
  ]);
});

test('a dam who is that row’s recipient is not linked', async () => {
  const { animals, problems } = await importFile(
    'Arete,Raza,Sexo,Madre,Receptora\nR,Suri,H,,\nC,Suri,H,R,r\nD,Suri,H,R,',
  );
  expect([animals.C.dam, animals.D.dam, problems]).toEqual([
    null,
    'R',
    ['3 warning dam_tag parentIsRecipient'],
  ]);
});

test.each(['SN', 'S-N', 'none', 'ignorado', 'varios'])('%s makes no one kin', async (mark) => {
  const { records } = await read([`A,F,${mark},,`, `B,M,${mark},,`], { answers: { keepParents: 'yes' } });
  expect(records.map(({ sireId }) => sireId)).toEqual([null, null]);
});

test('a word that would be the ancestor of several rows is asked about', async () => {
  const rows = ['A,F,comprado,,', 'B,M,Comprado,,', 'C,M,P-1,,', 'D,M,P-1,,'];
  const answers = { keepParents: 'yes' };
  expect((await read(rows, { answers })).plan.questions).toMatchObject([{ text: 'comprado', rows: 2 }]);
  const { plan } = await read(rows, { answers: { ...answers, 'sire_tag comprado': 'remark' } });
  expect(plan.ancestors).toMatchObject([{ earTag: 'P-1' }]);
});

test.each([
  ['Nro', 'Nro Padre'],
  ['N°', 'No. padre'],
  ['ID', 'Sire (ID)'],
])('beside %s, %s is not looked up among ear tags', async (own, sire) => {
  const { animals, plan } = await importFile(
    `${own},Arete,Raza,Sexo,${sire}\n1,2,Suri,M,\n2,1,Suri,M,\n3,9,Suri,H,1`,
  );
  expect([animals[9].sire, plan.questions.at(-1).heading]).toEqual([null, sire]);
});

test('under a heading that spans two columns, the parent is the one with the tag', async () => {
  const text = 'Arete,Raza,Sexo,Padre,\n,,,Color,Arete\nP1,Suri,M,,\nA,Suri,H,LF,P1';
  const { animals, problems } = await importFile(text);
  expect([animals.A.sire, problems]).toEqual(['P1', []]);
});
