import { describe, expect, test } from 'vitest';

import { importColumn, importFile } from '@test/importing';

import { meaningOf } from '@/documents/import/cells/words';
import { english } from '@/i18n/en';
import { spanish } from '@/i18n/es';
import { wordLabels } from '@/i18n/labels';

describe('words', () => {
  test.each([
    [
      'status',
      ['VIVA', 'vendida', 'Muerto(a)', 'beneficiada', ''],
      ['Active', 'Sold', 'Dead', 'Culled', 'Active'],
    ],
    ['status', ['Saca', 'BAJA', '?'], ['ambiguousStatus', 'ambiguousStatus', 'unknownWord']],
    [
      'category',
      ['cria', 'Tuis', 'Madre', 'Padre', '-'],
      ['Cria', 'Tui', 'Adult Female', 'onlyForSex', 'Adult Female'],
    ],
    [
      'reproStatus',
      ['vacia', 'Servida', 'gestante', 'con cría', 'N/A'],
      ['Open', 'Bred', 'Pregnant', 'Lactating', 'Open'],
    ],
    ['fiberColor', ['BLANCA', 'cafe', 'white', 'Api  claro'], ['White', 'Brown', 'White', 'Api claro']],
    ['fiberColor', ['N/A', '?'], ['', '']],
    ['name', ['-', 'Na'], [null, 'Na']],
    ['category', ['Tui hembra', 'Reproductora'], ['Tui', 'Adult Female']],
  ])('%s %j', async (field, cells, expected) => {
    expect(await importColumn(field, field, cells)).toEqual(expected);
  });

  test('a color joins the farm’s own spelling', async () => {
    expect(await importColumn('color', 'fiberColor', ['APÍ'], { fiberColors: ['Api'] })).toEqual(['Api']);
  });

  test('every word that the app shows can be imported', async () => {
    for (const labels of [english, spanish].map(wordLabels)) {
      for (const [column, words] of Object.entries(labels)) {
        for (const [value, word] of Object.entries(words)) expect(meaningOf(column, word)).toBe(value);
      }
    }
  });

  test('a message names the row, the column, the value and what is accepted', async () => {
    expect((await importFile('arete,Raza,sexo\nA,Llama,\nB,wakaya,h')).messages).toEqual([
      'Row 2, Raza "Llama": Use Huacaya or Suri.',
      'Row 2, sexo (empty): Use M or F.',
    ]);
  });
});

test.each([
  [
    ['2021-03-04', '2021/3/4', '2021.03.04 00:00:00'],
    ['2021-03-04', '2021-03-04', '2021-03-04'],
  ],
  [
    ['3/4/2021', '14.02.2018'],
    ['2021-04-03', '2018-02-14'],
  ],
  [
    ['3/4/2021', '2-14-2018 12:00 AM', '2/15/2018'],
    ['2021-03-04', '2018-02-14', '2018-02-15'],
  ],
  [
    ['18-03-05', '19-02-28', '21-01-31'],
    ['2018-03-05', '2019-02-28', '2021-01-31'],
  ],
  [
    ['18-03-05', '19-02-12'],
    ['dateOrderUnknown', 'dateOrderUnknown'],
  ],
  [
    ['25/2/2016', '18/3/2017', '30/1/2020', '12/3/2022', '2/15/2021'],
    ['2016-02-25', '2017-03-18', '2020-01-30', '2022-03-12', 'againstDateOrder'],
  ],
  [
    ['1/2/2016', '5/13/2021'],
    ['dateOrderUnknown', 'dateOrderUnknown'],
  ],
  [
    ['3/4/2021', '5/5/2021', '2021-03-25'],
    ['dateOrderUnknown', '2021-05-05', '2021-03-25'],
  ],
  [
    ['3/4/2021', '14/2/2018', '2/14/2018'],
    ['dateOrderUnknown', 'dateOrderUnknown', 'dateOrderUnknown'],
  ],
  [
    ['3/4/2021', '13/13/2021'],
    ['dateOrderUnknown', 'notADate'],
  ],
  [
    ['14/2/26', '14/2/27', '14/12/26'],
    ['2026-02-14', 'shortYear', 'futureDate'],
  ],
  [
    ['14-feb-18', '1 de setiembre de 2020', 'Aug 3, 2019'],
    ['2018-02-14', '2020-09-01', '2019-08-03'],
  ],
  [
    ['2019', '43145', 'feb-18', '30/2/2021', '1-xyz-2020'],
    ['2019', '2018-02-14', '2018-02', 'notADate', 'notADate'],
  ],
  [
    ['', '-', 'S/F'],
    [null, null, null],
  ],
])('the dates %j are %j', async (cells, expected) => {
  expect(await importColumn('F. Nac.', 'birthDate', cells)).toEqual(expected);
});

test.each([
  [',', ['1200.5', '4,500', 'S/ 1,200.50', 'S/.80', '1 200 soles'], [1200.5, 4500, 1200.5, 80, 1200]],
  [',', ['950,75', '4.500', '1.200,5', '1\u00a0200'], [950.75, 4500, 1200.5, 1200]],
  [';', ['4.500', '4,500', 'S/ 4,500'], [4500, 'unreadableAmount', 4500]],
  [';', ['4.500', '9.50'], ['unreadableAmount', 9.5]],
  [',', ['9.50', '9,5', '4.500', '4500'], [9.5, 9.5, 'mixedDecimalMarks', 4500]],
  [
    ',',
    ['$ 100', '100 USD', 'Bs 5', '€5'],
    ['foreignCurrency', 'foreignCurrency', 'foreignCurrency', 'foreignCurrency'],
  ],
  [
    ',',
    ['-5', '12,34,56', '1e3', 'caro'],
    ['unreadableAmount', 'unreadableAmount', 'unreadableAmount', 'unreadableAmount'],
  ],
  [',', ['0', '', 'S/ -', '99999999999'], [0, null, null, 'badAmount']],
])('with "%s" the values %j are %j', async (delimiter, cells, expected) => {
  expect(await importColumn('precio', 'valueAmount', cells, { delimiter })).toEqual(expected);
});

test('the accepted sign follows the farm’s currency', async () => {
  expect(await importColumn('valor', 'valueAmount', ['Bs. 50', 'S/ 50'], { currency: 'BOB' })).toEqual([
    50,
    'foreignCurrency',
  ]);
});
