import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { english, importFile } from '@test/importing';

import { createLocale } from '@/i18n/locale';

import { errorListFile, templateFile } from './writeFiles';

const HEADER =
  'ear_tag,name,breed,sex,fiber_color,birth_date,status,category,sire_tag,dam_tag,repro_status,value';

test('the template is marked as UTF-8, uses the region’s separator and imports once filled in', async () => {
  expect(templateFile(english, 'en').text).toBe(`\ufeff${HEADER}\r\n`);
  expect(templateFile(createLocale('es-PE'), 'en').text).toBe(`\ufeff${HEADER}\r\n`);
  const bolivian = templateFile(createLocale('es-BO'), 'en').text;
  expect(bolivian).toBe(`\ufeff${HEADER.replaceAll(',', ';')}\r\n`);
  expect((await importFile(`${bolivian}A-1;Killa;Suri;H`)).animals['A-1'].name).toBe('Killa');
});

test('the error list carries errors and warnings', async () => {
  const { plan } = await importFile('arete,raza,sexo,padre\nA,"Lla""ma",H,\nB,Suri,H,Z');
  expect(Papa.parse(errorListFile(plan, createLocale('es-PE')).text.trim()).data).toEqual([
    ['Fila', 'Tipo', 'Arete', 'Columna', 'Dato', 'Mensaje'],
    ['2', 'Con error', 'A', 'raza', 'Lla"ma', 'Fila 2, raza "Lla"ma": Use Huacaya o Suri.'],
    ['3', 'Aviso', 'B', 'padre', 'Z', expect.stringContaining('Queda sin enlazar')],
  ]);
});

test.each([',', ';', '\t'])('no cell of the error list is a formula when split at %j', async (delimiter) => {
  const cells = ['=1+1', '+1', '-2+3', '@SUM(A1)', ' \n=1', 'x;=1+1', 'x,=1+1', 'x;""=1'];
  const { plan } = await importFile(
    `ear_tag,breed,sex\n${cells.map((cell) => `"${cell}","${cell}",F`).join('\n')}`,
  );
  const lines = errorListFile(plan, english).text.trim().split('\r\n');
  expect(lines.length).toBeGreaterThan(cells.length);
  for (const cell of lines.flatMap((line) => line.split(delimiter)))
    expect(cell).not.toMatch(/^[\s"]*[=+\-@]/);
});

test('the Spanish template is understood in every column', async () => {
  const { text } = templateFile(createLocale('es-PE'), 'es');
  const { animals, plan } = await importFile(`${text}A-1,Killa,Suri,Hembra,Blanco,2020,Vendida,,,,,300`);
  expect([text.split(',')[0], plan.ignoredColumns, plan.questions.filter(({ answer }) => !answer)]).toEqual([
    '\ufeffArete',
    [],
    [],
  ]);
  expect(animals['A-1']).toMatchObject({ name: 'Killa', sex: 'F', status: 'Sold', valueAmount: 300 });
});
