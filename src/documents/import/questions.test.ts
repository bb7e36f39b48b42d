import { expect, test } from 'vitest';

import { female } from '@test/animals';
import { importText, planOf } from '@test/bookActions';
import { launch } from '@test/folderDevice';
import { importColumn, importFile } from '@test/importing';
import { workbookOf } from '@test/workbooks';

import { Herd } from '@/models/herd';

import { offeredAgain } from './lastAnswers';

const FILE = `ID;Sexo;Estado;Nacimiento;Corral;Potrero
A-1;H;Saca;03/04/2021;Norte;7
A-2;M;SACA;05/06/2020;;8
A-3;H;vivo;2019;Sur;9`;

test('a clean file asks nothing', async () => {
  expect((await importFile('arete,raza,sexo,nacimiento\nA,Suri,H,2021-03-04')).questions).toEqual([]);
});

test('each answer lets more of the file in, with no edit to it', async () => {
  const answers = { 'column 0': 'ear_tag' };
  expect((await importFile(FILE)).refusal).toEqual({ code: 'missingColumns', columns: ['ear_tag'] });
  const { questions, refusal } = await importFile(FILE, { answers });
  expect(refusal).toEqual({ code: 'missingColumns', columns: ['breed'] });
  expect(questions.map(({ id, rows }) => `${id}: ${rows}`)).toEqual([
    'column 0: 0',
    'column 4: 0',
    'column 5: 0',
    'dateOrder birth_date: 2',
    'status saco: 2',
    'breed: 3',
  ]);

  Object.assign(answers, {
    breed: 'Suri',
    'status saco': 'Culled',
    'dateOrder birth_date': 'dmy',
    'column 4': 'notes',
  });
  const answered = await importFile(FILE, { answers });
  expect(answered.problems).toEqual([]);
  expect(answered.plan.ignoredColumns).toEqual(['Potrero']);
  expect(answered.records).toMatchObject([
    { breed: 'Suri', status: 'Culled', birthDate: '2021-04-03', notes: 'Corral: Norte' },
    { status: 'Culled', notes: null },
    { status: 'Active', birthDate: '2019' },
  ]);
});

test('a proven date order can still be changed', async () => {
  const answers = { 'dateOrder birth_date': 'mdy' };
  expect(await importColumn('DOB', 'birthDate', ['3/4/2021', '14/2/2018'], { answers })).toEqual([
    '2021-03-04',
    'againstDateOrder',
  ]);
});

test('a closing total is passed over, but not an animal with that tag', async () => {
  expect((await importFile('arete,raza,sexo\nA,Suri,H\nTotal:,1,')).outcomes).toEqual(['added']);
  expect((await importFile('arete,raza,sexo\nA,Suri,H\nTOTAL,Suri,H')).outcomes).toEqual(['added', 'added']);
});

test('a date that its status can’t keep, and a tag that was a date, get a warning', async () => {
  const { problems } = await importFile(
    'arete,raza,sexo,fecha de empadre\n17-sep,Suri,H,\n17-abc,Suri,H,2026-01-01',
  );
  expect(problems).toEqual(['2 warning ear_tag tagLikeDate', '3 warning bred_date bredDateNotKept']);
});

test('a column sent to the notes adds to those in the herd, once', async () => {
  const options = {
    herd: Herd.of([female('D', null, null, { notes: 'Cojea' })]),
    answers: { 'column 1': 'notes', update: 'yes' },
  };
  const { animals, herd } = await importFile('Arete;Potrero\nD;Norte', options);
  expect(animals.D.notes).toBe('Cojea\nPotrero: Norte');
  expect((await importFile('Arete;Potrero\nD;Norte', { ...options, herd })).outcomes).toEqual(['unchanged']);
});

test.each(['Valor ($)', 'Precio €', 'N° madre'])(
  '%s is asked about, not taken for what it may not be',
  async (heading) => {
    const { questions } = await importFile(`N°;Arete;Raza;Sexo;${heading}\n1;A;Suri;H;500`);
    expect(questions).toMatchObject([{ kind: 'column', heading }]);
  },
);

test('side columns cost no animal, even repeated or unreadable', async () => {
  const { outcomes, problems } = await importFile(
    'Arete;Raza;Sexo;Fecha;Fecha;Peso al nacer (kg);Fecha de baja\nA;Suri;H;x;y;0;2023',
  );
  expect([outcomes, problems]).toEqual([
    ['added'],
    ['2 warning left_date unreadableDate', '2 warning birth_weight outOfRange'],
  ]);
});

test('dates that Excel has half converted are asked about', async () => {
  const cell = (day) => ({ value: new Date(`${day}T00:00Z`), numFmt: 'm/d/yyyy' });
  const rows = ['25/03/2021', cell('2021-05-03'), cell('2021-11-02')].map((date, index) => [
    `A${index}`,
    'Suri',
    'H',
    date,
  ]);
  const bytes = await workbookOf({ Hoja: [['Arete', 'Raza', 'Sexo', 'Nacimiento'], ...rows] });
  expect((await importFile(bytes)).outcomes).toEqual(['added', 'skipped', 'skipped']);
  const { records } = await importFile(bytes, { answers: { 'swappedDates birth_date': 'swapped' } });
  expect(records.map(({ birthDate }) => birthDate)).toEqual(['2021-03-25', '2021-03-05', '2021-02-11']);
});

test('of two tag columns, the breeder chooses', async () => {
  const text = 'Arete (izquierdo),Arete (derecho),Raza,Sexo\n1,N-1,Suri,H';
  expect((await importFile(text)).refusal.code).toBe('missingColumns');
  expect((await importFile(text, { answers: { 'column 1': 'ear_tag' } })).records).toMatchObject([
    { earTag: 'N-1' },
  ]);
});

test('an order spelled out in the heading settles the dates', async () => {
  const { records } = await importFile('Arete,Raza,Sexo,Nacimiento (aa/mm/dd)\nA,Suri,H,21/03/05');
  expect(records).toMatchObject([{ birthDate: '2021-03-05' }]);
});

test('a heading’s order is not forced on dates that Excel has rewritten', async () => {
  const { problems } = await importFile('Arete,Raza,Sexo,Nacimiento (aaaa-mm-dd)\nA,Suri,H,05/03/21');
  expect(problems).toEqual(['2 error birth_date dateOrderUnknown']);
});

test('subheadings join their heading, and a first animal is not taken for them', async () => {
  const split = 'Arete,Raza,Sexo,Nacimiento,\n,,,Fecha,Peso\nA,Suri,M,2021-03-04,7 kg';
  expect((await importFile(split)).records).toMatchObject([{ birthDate: '2021-03-04', birthWeightKg: 7 }]);
  const plain = 'Chapa,Raza,Sexo,Categoría,\nA1,Suri,H,Madre,coja\nA2,Suri,H,Madre,';
  expect((await importFile(plain, { answers: { 'column 0': 'ear_tag' } })).records).toHaveLength(2);
});

test('Preñada under Estado counts beside an empty reproductive status', async () => {
  const { animals } = await importFile('Arete,Raza,Sexo,Estado,Estado reproductivo\nA,Suri,H,Preñada,');
  expect(animals.A.reproStatus).toBe('Pregnant');
});

test('each symbol is a word of its own', async () => {
  const text = 'Arete,Raza,Sexo,Estado\nA,Suri,♀,✓\nB,Suri,♂️,†';
  expect((await importFile(text)).questions.map(({ text: word }) => word)).toEqual(['✓', '†']);
  expect((await importFile(text, { answers: { 'status ✓': 'Active' } })).outcomes).toEqual([
    'added',
    'skipped',
  ]);
  expect(
    (await importFile(text, { answers: { 'status ✓': 'Active', 'status †': 'Dead' } })).records,
  ).toMatchObject([
    { sex: 'F', status: 'Active' },
    { sex: 'M', status: 'Dead' },
  ]);
});

test('a missing tag column or sex has a question that mends it', async () => {
  const text = 'N°,Nombre,Raza\n001,Max,Suri';
  expect((await importFile(text)).questions).toMatchObject([{ id: 'tagColumn', choices: ['A: N°'] }]);
  expect((await importFile(text, { answers: { tagColumn: 'A: N°' } })).questions.at(-1).id).toBe('sex');
  expect((await importFile(text, { answers: { tagColumn: 'A: N°', sex: 'F' } })).records).toMatchObject([
    { earTag: '001', name: 'Max', sex: 'F' },
  ]);
});

test('a known column can be given another use, and the one that had it gives way', async () => {
  const text = 'Arete,Nombre,Raza,Sexo,Color,Precio\n1,A-1,Suri,H,Rojo,5';
  const answers = { 'column 1': 'ear_tag', 'column 4': 'notes', 'column 5': 'leaveOut' };
  const { records, plan } = await importFile(text, { answers });
  expect(records).toMatchObject([
    { earTag: 'A-1', name: null, fiberColor: '', notes: 'Color: Rojo', valueAmount: null },
  ]);
  expect(plan.ignoredColumns).toEqual(['Arete', 'Precio']);
});

test('an unticked row stays out, and so does the link to it', async () => {
  const { outcomes, problems } = await importFile('Arete,Raza,Sexo,Madre\nD,Suri,H,\nC,Suri,H,D', {
    answers: { 'row 2': 'no', keepParents: 'yes' },
  });
  expect([outcomes, problems]).toEqual([['unticked', 'added'], ['3 warning dam_tag parentSkipped']]);
});

test('a date of sale or of death says that the animal has left, and a wrong one costs only itself', async () => {
  const { records, problems } = await importFile(
    'Arete;Raza;Sexo;Nacimiento;Fecha de venta;Fecha de muerte\nA;Suri;H;aprox. 2018;25/04/2024;\nB;Suri;H;2018?;;2017-08-13\nC;Suri;H;~2019;-;',
  );
  expect(records).toMatchObject([
    { birthDate: '2018', status: 'Sold', leftDate: '2024-04-25' },
    { birthDate: '2018', status: 'Dead', leftDate: null },
    { birthDate: '2019', status: 'Active' },
  ]);
  expect(problems).toEqual(['3 warning death_date beforeBirth']);
});

test('her answers are offered with the next file, also after a restart, and are never applied unasked', async () => {
  const first = await launch();
  await importText(first.book, 'Arete,Raza,Sexo,Estado,Corral\nA,Suri,H,Saca,1', {
    'status saco': 'Sold',
    'column 4': 'flock',
  });
  await first.device.sql.closeAsync();
  const { book } = await launch(first.device.root);
  const { questions } = await planOf(book, 'CORRAL,Arete,Raza,Sexo,Estado\n2,B,Suri,H,SACA');
  expect(
    [...offeredAgain(questions, book.state.status.importAnswers)].map(([{ id, answer }, last]) => [
      id,
      answer,
      last,
    ]),
  ).toEqual([
    ['column 0', null, 'flock'],
    ['status saco', null, 'Sold'],
  ]);
});

test.each([
  ['00/00/0000', 'Active'],
  ['2023', 'Dead'],
  ['murió', 'statusUnclear'],
  ['2041-01-01', 'statusUnclear'],
])('%s under the date of death gives %s', async (cell, expected) => {
  const { records, plan } = await importFile(`Arete,Raza,Sexo,Fecha de muerte\nA,Suri,H,${cell}`);
  expect(records[0]?.status ?? plan.rows[0].problems.at(-1).issue.code).toBe(expected);
});

test.each([
  ['Arete,Raza,Sexo,Madre,Padre', { code: 'otherHeadings', row: 3 }],
  ['VENDIDAS', { code: 'sections', row: 3, label: 'VENDIDAS' }],
  ['HEMBRAS', undefined],
])('the row %s in the middle of a sheet gives %j', async (row, refusal) => {
  expect((await importFile(`Arete,Raza,Sexo,Padre,Madre\nA,Suri,H,,\n${row}\nB,Suri,H,,`)).refusal).toEqual(
    refusal,
  );
});

test('a word with a symbol is another word', async () => {
  expect((await importFile('Arete,Raza,Sexo,Estado\nA,Suri,H,Activo †')).outcomes).toEqual(['skipped']);
});

test('a sheet whose tag column has an unknown heading is offered too', async () => {
  const sheet = (heading) => [
    [heading, 'Raza', 'Sexo'],
    ['A', 'Suri', 'H'],
  ];
  const bytes = await workbookOf({
    Notas: [['Fundo'], ['2026']],
    Crías: sheet('N°'),
    Machos: sheet('Arete'),
  });
  expect((await importFile(bytes)).questions).toMatchObject([
    { choices: ['Crías', 'Machos'], answer: 'Machos' },
  ]);
});
