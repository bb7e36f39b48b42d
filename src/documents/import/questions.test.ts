import { expect, test } from 'vitest';

import { female } from '@test/animals';
import { importColumn, importFile } from '@test/importing';
import { workbookOf } from '@test/workbooks';

import { Herd } from '@/models/herd';

const FILE = `ID;Sexo;Estado;Nacimiento;Corral;Potrero
A-1;H;Saca;03/04/2021;Norte;7
A-2;M;SACA;05/06/2020;;8
A-3;H;vivo;2019;Sur;9`;

test('a clean file asks nothing', async () => {
  expect((await importFile('arete,raza,sexo,nacimiento\nA,Suri,H,2021-03-04')).plan.questions).toEqual([]);
});

test('each answer lets more of the file in, with no edit to it', async () => {
  const answers = { 'column 0': 'ear_tag' };
  expect((await importFile(FILE)).refusal).toEqual({ code: 'missingColumns', columns: ['ear_tag'] });
  const { plan, refusal } = await importFile(FILE, { answers });
  expect(refusal).toEqual({ code: 'missingColumns', columns: ['breed'] });
  expect(plan.questions.map(({ id, rows }) => `${id}: ${rows}`)).toEqual([
    'column 0: 3',
    'column 4: 2',
    'column 5: 3',
    'breed: 3',
    'dateOrder birth_date: 2',
    'status saco: 2',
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
    const { plan } = await importFile(`N°;Arete;Raza;Sexo;${heading}\n1;A;Suri;H;500`);
    expect(plan.questions).toMatchObject([{ kind: 'column', heading }]);
  },
);

test('side columns cost no animal, even repeated or unreadable', async () => {
  const { outcomes, problems } = await importFile(
    'Arete;Raza;Sexo;Fecha;Fecha;Peso al nacer (kg);Fecha de baja\nA;Suri;H;x;y;0;2023',
  );
  expect([outcomes, problems]).toEqual([
    ['added'],
    ['2 warning birth_weight outOfRange', '2 warning left_date unreadableDate'],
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
