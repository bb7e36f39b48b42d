import { expect, test } from 'vitest';

import { female } from '@test/animals';
import { add, aFiberRecord, planOf } from '@test/bookActions';
import { launch, storedRecords } from '@test/folderDevice';
import { importFile } from '@test/importing';

import { Herd } from '@/models/herd';
import { importRows } from '@/storage/actions/import';

const herd = Herd.of([female('A'), female('B')]);
const fiber = [aFiberRecord('f', 'A', { fleeceWeightKg: 2.4, micron: null, isDemo: false })];
const read = (text, options) => importFile(text, { herd, ...options });

test.each([
  ['Peso vellón (lb)', '5,5', { fleeceWeightKg: 2.495 }],
  ['Peso de vellón g', '2.495', { fleeceWeightKg: 2.495 }],
  ['Fleece weight', '3 kg', { fleeceWeightKg: 3 }],
  ['Mic Ave', '21.456', { micron: 21.46 }],
  ['CF %', '95,1%', { comfortFactorPct: 95.1 }],
  ['Mecha (cm)', '9,8', { stapleLengthMm: 98 }],
  ['Mecha', '98', { stapleLengthMm: 98 }],
])('%s of %s', async (heading, cell, measures) => {
  const { fiberRecords } = await read(`Animal Eartag;Fecha;CV;${heading}\na;2025-11-15;20;${cell}`);
  expect(fiberRecords).toMatchObject([{ animalId: 'A', sdMicron: null, ...measures }]);
});

test('it asks for the date and for a unit that the heading lacks', async () => {
  const text = 'Arete,Peso vellón,Mecha\nA,5,9';
  expect((await read(text)).problems).toEqual([
    '2 error fleece_weight unitUnknown',
    '2 error staple_length unitUnknown',
  ]);
  const answers = { shearDate: '2025-11-15', 'unit fleece_weight': 'lb', 'unit staple_length': 'cm' };
  expect((await read(text, { answers })).fiberRecords).toMatchObject([
    { shearDate: '2025-11-15', fleeceWeightKg: 2.268, stapleLengthMm: 90 },
  ]);
});

test('a row completes the record of its date, and replaces a figure only with Update', async () => {
  const rows = (...lines) => ['Arete,Fecha,Finura,Peso vellón kg', ...lines].join('\n');
  expect((await read(rows('A,2025-11-15,20,'), { fiber })).fiberRecords).toEqual([
    { ...fiber[0], micron: 20 },
  ]);
  const replacing = rows('A,2025-11-15,,3', 'A,2025-11-15,,4', 'Z,2025-11-15,20,');
  expect((await read(replacing, { fiber })).problems[0]).toBe('2 error fleece_weight measureInHerd');
  const updated = await read(replacing, { fiber, answers: { update: 'yes' } });
  expect(updated.problems).toEqual(['3 error fleece_weight measureRepeated', '4 error ear_tag tagUnknown']);
  expect(updated.fiberRecords).toMatchObject([{ id: 'f', fleeceWeightKg: 3 }]);
  expect(
    (await read(replacing, { fiber: updated.fiberRecords, answers: { update: 'yes' } })).fiberRecords,
  ).toEqual([]);
});

test('two rows of one shearing make one record, and a second tap on Import adds nothing', async () => {
  const { book, device } = await launch();
  await add(book, 'A');
  const plan = await planOf(book, 'Arete,Fecha,MDF,DE\nA,2025-11-15,20,\nA,2025-11-15,,4');
  await Promise.all([book.run(importRows(plan, 'import')), book.run(importRows(plan, 'import'))]);
  expect(storedRecords(device).fiberRecords).toMatchObject([{ micron: 20, sdMicron: 4 }]);
});

test('new animals with a micron column are animals, unless the breeder switches', async () => {
  const text = 'Arete,Raza,Sexo,Finura\nN,Suri,H,20';
  expect((await read(text)).plan).toMatchObject({ kind: 'animals', ignoredColumns: ['Finura'] });
  expect((await read(text, { answers: { importKind: 'fiber' } })).plan.kind).toBe('fiber');
});

test('a lab’s habits are not misread: a long staple, a fraction, a percent of spread, the date of analysis', async () => {
  const rows = [12, 18, 32].map((staple, index) => `A;2026-01-20;202${3 + index}-11-15;0,95;14;${staple}`);
  const text = ['Arete;Fecha;F. esquila;FC;DE (%);Mecha', ...rows].join('\n');
  expect((await read(text)).problems).toHaveLength(3);
  const { fiberRecords } = await read(text, { answers: { 'unit staple_length': 'cm' } });
  expect(fiberRecords[2]).toMatchObject({
    shearDate: '2025-11-15',
    comfortFactorPct: 95,
    sdMicron: null,
    stapleLengthMm: 320,
  });
});

test('a result completes the nearest fleece within 90 days, unless she chooses new records', async () => {
  const shorn = [...fiber, aFiberRecord('g', 'B', { shearDate: '2025-11-16', micron: null, isDemo: false })];
  const completed = [
    { id: 'f', shearDate: '2025-11-15', fleeceWeightKg: 2.4, micron: 19.5 },
    { id: 'g', shearDate: '2025-11-16', micron: 21 },
  ];
  const dated = 'Arete,Fecha de análisis,Micras\nA,2026-02-13,19.5\nB,2026-02-13,21';
  const first = await read(dated, { fiber: shorn });
  expect(first.fiberRecords).toMatchObject(completed);
  expect((await read(dated, { fiber: first.fiberRecords })).outcomes).toEqual(['unchanged', 'unchanged']);
  expect(
    (await read('Arete,Micras\nA,19.5\nB,21', { fiber: shorn, answers: { shearDate: '2025-11-15' } }))
      .fiberRecords,
  ).toMatchObject(completed);
  expect((await read(dated, { fiber: shorn, answers: { newRecords: 'yes' } })).outcomes).toEqual([
    'added',
    'added',
  ]);
  expect((await read(dated.replaceAll('13', '14'), { fiber: shorn })).outcomes).toEqual(['added', 'updated']);
});

test('a lab’s long headings are read, and its statistics and repeated headings passed over', async () => {
  const head =
    'Ear tag,Shear date,Mean Fibre Diameter (MFD) µm,DS,Coefficient of Variation (CV),Comfort Factor (CF)';
  const { fiberRecords, questions, plan } = await read(
    [
      head,
      'A,2025-01-10,19.5,4.2,21,98.5',
      head,
      'B,2025-01-10,20,4,20,97',
      'Average,,19.7,4.1,,',
      'Max,,20,,,',
    ].join('\n'),
  );
  expect([questions.filter(({ answer }) => !answer), plan.passedOverRows]).toEqual([[], [3, 5, 6]]);
  expect(fiberRecords).toMatchObject([
    { micron: 19.5, sdMicron: 4.2, comfortFactorPct: 98.5 },
    { micron: 20 },
  ]);
});

test('a herd’s own sheet with a micron column adds no shearing the second time', async () => {
  const born = Herd.of([female('A', null, null, { birthDate: '2020-02-03' })]);
  expect((await read('Arete,Raza,Sexo,Padre,Finura\nA,Huacaya,H,,21')).outcomes).toEqual(['unchanged']);
  expect(
    (await read('Arete,Raza,Sexo,Fecha,Finura\nA,Huacaya,H,2020-02-03,21', { herd: born })).problems,
  ).toEqual(['2 error shear_date shornAtBirth']);
});

test('the spread of another measure is not the micron’s', async () => {
  const { fiberRecords } = await read(
    ',,Finura,,Longitud de mecha,\nArete,Fecha,Micras,DE,Media,DS\nA,2025-11-15,20,4,90,8',
  );
  expect(fiberRecords).toMatchObject([{ micron: 20, sdMicron: 4 }]);
});
