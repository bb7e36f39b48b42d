import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { female } from '@test/animals';
import { importFile } from '@test/importing';
import { workbookOf } from '@test/workbooks';

import { Herd } from '@/models/herd';

const HEAD = ['Arete', 'Raza', 'Sexo', 'Nacimiento', 'Madre', 'Valor'];
const day = (text, numFmt = 'dd/mm/yyyy') => ({ value: new Date(`${text}T00:00Z`), numFmt });
const padded = (value) => ({ value, numFmt: '0000' });

test('a tag is the text shown, a date its day, and a number its value', async () => {
  const bytes = await workbookOf({
    Portada: [['Fundo Alto'], ['2026']],
    Alpacas: [
      ['Inventario'],
      HEAD,
      [padded(457), 'Suri', 'H', day('2018-03-01'), null, { value: 1200.5, numFmt: '"S/" #,##0.00' }],
      [123, 'Suri', 'H', 2021, padded(457), 0.1 + 0.2],
      ['B', 'Suri', 'H', day('2021-03-01', 'mmm-yy'), null, 1.234],
      ['C', 'Suri', 'H', null, null, { value: 5, numFmt: '"US$" 0' }],
      [day('2026-09-17', 'd-mmm'), 'Suri', 'H'],
    ],
  });
  const { animals, problems, questions } = await importFile(bytes);
  expect(animals).toMatchObject({
    '0457': { birthDate: '2018-03-01', valueAmount: 1200.5 },
    123: { birthDate: '2021', dam: '0457', valueAmount: 0.3 },
    B: { birthDate: '2021-03', valueAmount: 1.23 },
  });
  expect(problems).toEqual(['6 error value foreignCurrency', '7 warning ear_tag tagLikeDate']);
  expect(questions).toEqual([]);
});

test('of several sheets it asks which, and a cell merged down counts for each row', async () => {
  const rows = (prefix) => [HEAD.slice(0, 3), [`${prefix}1`, 'Suri', 'H'], [`${prefix}2`, null, 'M']];
  const bytes = await workbookOf(
    { A: rows('A'), B: rows('B') },
    { merges: [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }] },
  );
  expect((await importFile(bytes)).questions).toMatchObject([
    { id: 'sheet', choices: ['A', 'B'], answer: 'A' },
  ]);
  expect(Object.keys((await importFile(bytes, { answers: { sheet: 'B' } })).animals)).toEqual(['B1', 'B2']);
});

test('a percentage is read as shown', async () => {
  const bytes = await workbookOf({
    Lab: [
      ['Arete', 'Fecha', 'FC'],
      ['A', day('2025-11-15'), { value: 0.951, numFmt: '0.0%' }],
    ],
  });
  expect((await importFile(bytes, { herd: Herd.of([female('A')]) })).fiberRecords).toMatchObject([
    { comfortFactorPct: 95.1 },
  ]);
});

test('the limits hold, and a cut workbook is named', async () => {
  const refusalOf = async (bytes) => (await importFile(bytes)).refusal.code;
  const small = await workbookOf({ A: [HEAD, ['A', 'Suri', 'H']] });
  expect(await refusalOf(small.subarray(0, -40))).toBe('damagedWorkbook');
  expect(
    await refusalOf(
      zipSync({ ...unzipSync(small), 'xl/styles.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
    ),
  ).toBe('tooLargeUnpacked');
  expect(await refusalOf(await workbookOf({ A: [HEAD, ...Array(5001).fill(['A'])] }))).toBe('tooManyRows');
  expect(await refusalOf(await workbookOf({ A: [[...HEAD, ...Array(16_000).fill('x')], ['A']] }))).toBe(
    'tooManyColumns',
  );
});

test.each([
  ['a year in a column of dates', 3, { value: 2016, numFmt: 'dd/mm/yyyy' }, { birthDate: '2016' }],
  ['a month spelled out', 3, day('2021-03-01', 'mmmm" de "yyyy'), { birthDate: '2021-03' }],
  ['a year alone', 3, day('2021-01-01', 'yyyy'), { birthDate: '2021' }],
  ['a date with its language', 3, day('2021-03-01', '[$-280A]d-mmm-yy'), { birthDate: '2021-03-01' }],
  ['soles', 5, { value: 1200.5, numFmt: '[$S/-280A] #,##0.00' }, { valueAmount: 1200.5 }],
  ['soles in accounts', 5, { value: 850, numFmt: '_-[$S/.-280A]\\ * #,##0.00_-' }, { valueAmount: 850 }],
  ['a tag with a prefix', 0, { value: 457, numFmt: '"PE"General' }, { earTag: 'PE457' }],
])('%s is read as the breeder means it', async (_, position, cell, fields) => {
  const row = Object.assign(['A', 'Suri', 'H', null, null, null], { [position]: cell });
  expect((await importFile(await workbookOf({ A: [HEAD, row] }))).records).toMatchObject([fields]);
});

test('a merged tag keeps its zeros in each row', async () => {
  const rows = [HEAD, ['A', 'Suri', 'H', null, padded(7)], ['B', 'Suri', 'H'], [padded(7), 'Suri', 'H']];
  const merges = [{ startRow: 1, endRow: 2, startCol: 4, endCol: 4 }];
  expect((await importFile(await workbookOf({ A: rows }, { merges }))).animals.B.dam).toBe('0007');
});

test('a cell of four million quotes is refused before it is unpacked', async () => {
  const parts = unzipSync(await workbookOf({ A: [HEAD, ['A', 'Suri', 'H']] }));
  const strings = Buffer.from(parts['xl/sharedStrings.xml']).toString();
  parts['xl/sharedStrings.xml'] = Buffer.from(strings.replace('Suri', '&quot;'.repeat(4e6)));
  expect((await importFile(zipSync(parts))).refusal.code).toBe('notATable');
});

async function withXml(sheets, part, edit) {
  const parts = unzipSync(await workbookOf(sheets));
  for (const name of Object.keys(parts).filter((each) => part.test(each)))
    parts[name] = Buffer.from(edit(Buffer.from(parts[name]).toString()));
  return zipSync(parts);
}
const ONE = { A: [HEAD, ['A-3', 'Suri', 'H', 43114]] };

test.each([
  [
    'plain text before a rich run',
    /sharedStrings/,
    (xml) => xml.replace(/<t[^>]*>A-3<\/t>/, '<t>A-</t><r><rPr><b/></rPr><t>3</t></r>'),
    { earTag: 'A-3' },
  ],
  [
    'a reading aid',
    /sharedStrings/,
    (xml) => xml.replace('A-3</t>', 'A-3</t><rPh sb="0" eb="1"><t>x</t></rPh>'),
    { earTag: 'A-3' },
  ],
  [
    'texts with attributes',
    /sharedStrings/,
    (xml) => xml.replaceAll('<si>', '<si xml:lang="es">'),
    { earTag: 'A-3' },
  ],
  [
    'values with attributes',
    /sheet1.xml$/,
    (xml) => xml.replaceAll('<v>', '<v xml:space="preserve">'),
    { earTag: 'A-3' },
  ],
  [
    'a path through the folder above',
    /workbook.xml.rels$/,
    (xml) => xml.replaceAll('Target="', 'Target="../xl/'),
    { earTag: 'A-3' },
  ],
  [
    'a macro module',
    /workbook.xml$/,
    (xml) => xml.replace('</sheets>', '<sheet name="M" sheetId="9" state="veryHidden" r:id=""/></sheets>'),
    { earTag: 'A-3' },
  ],
  [
    'a bare day of 1904',
    /workbook.xml$/,
    (xml) => xml.replace(/<workbookPr[^>]*>/, '').replace('<sheets>', '<workbookPr date1904="1"/><sheets>'),
    { birthDate: '2022-01-15' },
  ],
  [
    'formatting in the last row',
    /sheet1.xml$/,
    (xml) => xml.replace('</sheetData>', '<row r="1048576"><c r="T1048576" s="0"/></row></sheetData>'),
    { earTag: 'A-3' },
  ],
  [
    'a formula that gives an empty text',
    /sheet1.xml$/,
    (xml) => xml.replace('</row></sheetData>', '<c r="E2" t="str"><f>""</f><v></v></c></row></sheetData>'),
    { damId: null },
  ],
])('%s is read as it shows', async (_, part, edit, fields) => {
  const { records, problems } = await importFile(await withXml(ONE, part, edit));
  expect([records, problems]).toMatchObject([[fields], []]);
});

test('a formula with no saved value gets a warning', async () => {
  const bytes = await withXml(ONE, /sheet1.xml$/, (xml) =>
    xml.replace('</row></sheetData>', '<c r="E2"><f>A1</f><v/></c></row></sheetData>'),
  );
  expect((await importFile(bytes)).problems).toEqual(['2 warning dam_tag formulaNotSaved']);
});

test('30 sheets with a stray far cell each take little memory', async () => {
  const sheets = Object.fromEntries(Array.from({ length: 30 }, (_, i) => [`S${i}`, ONE.A]));
  const bytes = await withXml(sheets, /sheet\d+.xml$/, (xml) =>
    xml.replace('</sheetData>', '<row r="1048576"><c r="IV1048576"><v>1</v></c></row></sheetData>'),
  );
  const before = process.memoryUsage().heapUsed;
  expect((await importFile(bytes)).outcomes).toEqual(['added', 'skipped']);
  expect(process.memoryUsage().heapUsed - before).toBeLessThan(50e6);
});

test.each(['0.0\\%', '0.0"%"'])('98.5 shown with the literal sign of %s is 98.5', async (numFmt) => {
  const bytes = await workbookOf({
    Lab: [
      ['Arete', 'Fecha', 'FC'],
      ['A', day('2025-11-15'), { value: 98.5, numFmt }],
    ],
  });
  expect((await importFile(bytes, { herd: Herd.of([female('A')]) })).fiberRecords).toMatchObject([
    { comfortFactorPct: 98.5 },
  ]);
});

test('a long sheet is read in pieces as a whole: shared texts, rows with no number, and a merge across pieces', async () => {
  const rows = Array.from({ length: 2500 }, (_, i) => [
    `A-${i}`,
    i ? null : 'Suri',
    i % 2 ? 'H' : 'M',
    day('2020-03-01'),
  ]);
  const parts = unzipSync(
    await workbookOf(
      { A: [HEAD, ...rows] },
      { merges: [{ startRow: 1, endRow: 2500, startCol: 1, endCol: 1 }] },
    ),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = Buffer.from(
    Buffer.from(parts[sheet])
      .toString()
      .replace(/<row r="\d+"/g, '<row'),
  );
  const { records, problems } = await importFile(zipSync(parts));
  expect(problems).toEqual([]);
  expect(records.map(({ earTag, breed, sex, birthDate }) => [earTag, breed, sex, birthDate].join())).toEqual(
    rows.map((_, i) => `A-${i},Suri,${i % 2 ? 'F' : 'M'},2020-03-01`),
  );
});

test('a sheet of too many rows is refused, and does not stop the others', async () => {
  const long = [HEAD, ...Array.from({ length: 6000 }, (_, i) => [`A-${i}`, 'Suri', 'H'])];
  const bytes = await workbookOf({ A: long, B: ONE.A });
  expect((await importFile(bytes)).refusal.code).toBe('tooManyRows');
  expect((await importFile(bytes, { answers: { sheet: 'B' } })).outcomes).toEqual(['added']);
});
