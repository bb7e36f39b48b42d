import { expect, test } from 'vitest';

import { female, male } from '@test/animals';
import { importFile } from '@test/importing';

import { animalLabel } from '@/models/earTag';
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

test('a missing tag becomes one ancestor, unless it can’t be told for one animal', async () => {
  const rows = ['A,F,OLD-1,BOTH-1,', 'B,M,old-1,,', 'C,F,BOTH-1,BAD,', 'BAD,?,,,'];
  expect((await read(rows)).plan.offers.missingParents).toBe(1);
  const { animals, problems } = await read(rows, { answers: { keepParents: 'yes' } });
  expect(animals['OLD-1']).toMatchObject({ sex: 'M', breed: 'Suri', isAncestorOnly: true });
  expect([animals.A.sire, animals.B.sire]).toEqual(['OLD-1', 'OLD-1']);
  expect(problems.map((problem) => problem.split(' ')[3])).toEqual([
    'parentInBothRoles',
    'parentInBothRoles',
    'parentSkipped',
    'unknownWord',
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

test.each(['Comprado', 'Feria 2019', 'Don Pepe'])(
  '%s is linked only once she says that it is one animal',
  async (text) => {
    const rows = [`A,F,${text},,`];
    const answering = (answer) =>
      read(rows, { answers: { keepParents: 'yes', [`sire_tag ${text.toLowerCase()}`]: answer } });
    const [open, remark, animal] = await Promise.all([undefined, '#unknown', '#ancestor'].map(answering));
    expect([open.questions, open.problems, open.records.length]).toMatchObject([
      [{ text, answer: null }],
      ['2 warning sire_tag parentMayBeRemark'],
      1,
    ]);
    expect([remark.problems, remark.records.length]).toEqual([[], 1]);
    expect(animalLabel(animal.herd.get(animal.herd.withTag('A').sireId))).toBe(text);
    const again = await read(rows, { herd: animal.herd, answers: { keepParents: 'yes', update: 'yes' } });
    expect([again.outcomes, again.questions]).toEqual([['unchanged'], []]);
  },
);

test.each(['Tupac', '45', 'm045', 'M-45 Túpac'])(
  '%s is asked about, and is linked to the animal that she names',
  async (text) => {
    const herd = Herd.of([
      male(text === '45' ? '045' : 'M-45', null, null, { name: 'Túpac' }),
      female('T', null, null, { name: 'Tupac' }),
    ]);
    const open = await read([`A,F,${text},,`], { herd, answers: { keepParents: 'yes' } });
    expect([open.problems, open.plan.ancestors]).toEqual([['2 warning sire_tag parentAlike'], []]);
    const [{ id, choices }] = open.questions;
    expect(choices).toEqual([expect.stringContaining('Túpac'), '#ancestor', '#unknown']);
    expect((await read([`A,F,${text},,`], { herd, answers: { [id]: choices[0] } })).animals.A.sire).toMatch(
      /45/,
    );
  },
);

test('two spellings of one missing parent are not taken for two animals, nor for one', async () => {
  const rows = ['A,F,V-7,,', 'B,M,V07,,'];
  expect((await read(rows, { answers: { keepParents: 'yes' } })).animals.B.sire).toBeNull();
  expect((await read(rows, { answers: { keepParents: 'yes', 'sire_tag v07': 'V-7' } })).animals.B.sire).toBe(
    'V-7',
  );
});

test.each([
  ['Nro', 'Nro Padre'],
  ['N°', 'No. padre'],
  ['ID', 'Sire (ID)'],
])('beside %s, %s is not looked up among ear tags', async (own, sire) => {
  const { animals, questions } = await importFile(
    `${own},Arete,Raza,Sexo,${sire}\n1,2,Suri,M,\n2,1,Suri,M,\n3,9,Suri,H,1`,
  );
  expect([animals[9].sire, questions.at(-1).heading]).toEqual([null, sire]);
});

test('under a heading that spans two columns, the parent is the one with the tag', async () => {
  const text = 'Arete,Raza,Sexo,Padre,\n,,,Color,Arete\nP1,Suri,M,,\nA,Suri,H,LF,P1';
  const { animals, problems } = await importFile(text);
  expect([animals.A.sire, problems]).toEqual(['P1', []]);
});

test.each([
  ['Cría,,,Madre,\nArete,Raza,Sexo,Nombre,Arete', 'D'],
  [',,,Datos de la madre,\nArete,Raza,Sexo,Nombre,Arete', 'D'],
  ['Crías,,,Madres,\nArete,Raza,Sexo,Nombre,Arete', 'D'],
  ['Cría:,,,Madre:,\nArete,Raza,Sexo,Nombre,Arete', 'D'],
  [',,,Datos madre,\n\nArete,Raza,Sexo,Nombre,Arete', 'D'],
  [',,,Mamá,\nArete,Raza,Sexo,Nombre,Chapa', null],
  [',,,Progenitores,\nArete,Raza,Sexo,Nombre,Madre', 'D'],
  [',,,Empadre,\nArete,Raza,Sexo,Nombre,Madre', null],
  ['Arete,Raza,Sexo,Madre,\n,,,Nombre,Arete', 'D'],
])('under %j the other animal’s columns are not the cria’s', async (head, dam) => {
  const { animals } = await importFile(`${head}\nC,Suri,H,Luna,D\nE,Suri,H,,`, {
    herd: Herd.of([female('D')]),
  });
  expect(animals.C).toMatchObject({ name: null, dam });
});

test.each(['Madres,,,,', 'Fundo Alto,,Madre de Dios,,', ',,,Padres,'])(
  'the title %s changes no heading',
  async (title) => {
    const { animals } = await importFile(`${title}\nArete,Nombre,Sexo,Padre,Madre\nC,Luna,H,,D`, {
      herd: Herd.of([female('D')]),
      answers: { breed: 'Suri' },
    });
    expect(animals.C).toMatchObject({ name: 'Luna', dam: 'D' });
  },
);

test('a remark that is an ancestor already links no further animal unasked', async () => {
  const herd = Herd.of([male('Comprado', null, null, { isAncestorOnly: true })]);
  expect((await read(['A,F,Comprado,,'], { herd })).problems).toEqual(['2 warning sire_tag parentAlike']);
});
