import { expect, test } from 'vitest';

import { female } from '@test/animals';
import { importFile } from '@test/importing';

import { Herd } from '@/models/herd';

const herd = Herd.of([
  female('D', null, null, { flock: 'Madres' }),
  female('N-7', null, 'D', { formerTags: 'V-7', birthDate: '2020-02-01' }),
]);

test.each(['Punta', 'Majada', 'Lote'])('%s is the flock, in the spelling that it has', async (heading) => {
  const { records } = await importFile(
    `Arete,Raza,Sexo,${heading}\nA,Suri,H,MADRES\nB,Suri,H,Tuis\nC,Suri,H,tuís`,
    { herd },
  );
  expect(records.map(({ flock }) => flock)).toEqual(['Madres', 'Tuis', 'Tuis']);
});

test('a sale and a cause go with their status, and are not dropped in silence', async () => {
  const { records, problems } = await importFile(
    'Arete;Raza;Sexo;Estado;Comprador;Precio de venta (S/);Causa\nA;Suri;H;Vendida;Feria;S/ 1.200,50;\nB;Suri;H;Muerta;;;neumonia\nC;Suri;H;Activa;Feria;;',
  );
  expect(records).toMatchObject([
    { buyer: 'Feria', salePrice: 1200.5, saleCurrency: 'PEN', valueAmount: null },
    { cause: 'Pneumonia', saleCurrency: null },
    { buyer: null },
  ]);
  expect(problems).toEqual(['4 warning buyer onlyIfLeft']);
});

test('a new cria starts in its dam’s flock, and an adult does not', async () => {
  const { records } = await importFile(
    'Arete,Raza,Sexo,Madre,Nacimiento\nC,Suri,H,D,2026-02-01\nO,Suri,H,D,2022',
    { herd },
  );
  expect(records.map(({ flock }) => flock)).toEqual(['Madres', null]);
});

test('a former tag finds its animal as a row, as a parent and in a lab’s file', async () => {
  const { animals } = await importFile('Arete,Nombre,Raza,Sexo,Madre\nv-7,Luna,,,\nC,,Suri,H,V-7', {
    herd,
    answers: { update: 'yes' },
  });
  expect(animals).toMatchObject({ 'N-7': { name: 'Luna', formerTags: 'V-7' }, C: { dam: 'N-7' } });
  const lab = await importFile('Arete,Fecha,MDF\nV-7,2025-11-15,19', { herd });
  expect(lab.fiberRecords).toMatchObject([{ animalId: 'N-7' }]);
});

test('a former tag with another birth is asked about', async () => {
  const text = 'Arete,Raza,Sexo,Nacimiento\nV-7,Suri,M,2026-03-01';
  expect((await importFile(text, { herd, answers: { update: 'yes' } })).problems).toEqual([
    '2 error ear_tag mayBeKnown',
  ]);
  expect((await importFile(text, { herd, answers: { 'same v-7': 'other' } })).outcomes).toEqual(['added']);
});

test('within a file, a parent can go by its former tag', async () => {
  const { animals } = await importFile(
    'Arete (antiguo),Arete (nuevo),Raza,Sexo,Madre\n1,N-1,Suri,H,\n2,N-2,Suri,H,1',
  );
  expect(animals['N-2']).toMatchObject({ formerTags: '2', dam: 'N-1' });
});

test.each([
  ['the dam and the birth of a known animal', 'X-1,H,2020-02-01,D', ['same x-1']],
  ['a tag that has lost its hyphen', 'N07,H,,', ['same n07']],
  ['such a tag and another sex', 'N07,M,,', []],
  ['a former tag and another sex', 'V-7,M,,', ['same v-7']],
])('a row with %s', async (_, row, asked) => {
  const { questions } = await importFile(`Raza,Arete,Sexo,Nacimiento,Madre\nSuri,${row}`, { herd });
  expect(questions.map(({ id }) => id)).toEqual(asked);
});
