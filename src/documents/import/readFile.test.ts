import { describe, expect, test } from 'vitest';

import { importFile } from '@test/importing';

const HEAD = 'ear_tag,breed,sex';
const tagsOf = async (content, options) => Object.keys((await importFile(content, options)).animals);

describe('text', () => {
  test('a Windows file is refused as UTF-8 and read on request', async () => {
    const bytes = Buffer.from('Arete;Raza;Sexo\r\nÑ-1;Suri;H\r\n', 'latin1');
    expect((await importFile(bytes)).refusal).toEqual({ code: 'notUtf8' });
    expect(await tagsOf(bytes, { encoding: 'windows-1252' })).toEqual(['Ñ-1']);
  });

  test('decomposed accents and invisible characters do not change a tag', async () => {
    expect(await tagsOf(`\ufeff${HEAD}\nN\u0303-1\u200b\u00a0,Suri,F`)).toEqual(['Ñ-1']);
  });

  test.each([
    ['damagedWorkbook', Buffer.from([0x50, 0x4b, 3, 4, 0xff])],
    ['notATable', `${HEAD}\n${'a'.repeat(9e6)}`],
    ['notATable', `${HEAD}\n${'""\n'.repeat(2e6)}`],
    ['tooManyColumns', `${HEAD}${',x'.repeat(16_384)}\nA,Suri,F`],
    ['lockedWorkbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
    ['notText', Buffer.from(`${HEAD}\nA,Suri,F`, 'utf16le')],
    ['notText', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46])],
    ['tooLarge', Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
    ['empty', ''],
    ['empty', ' \n;;;\n'],
    ['empty', `${HEAD}\n,,\n`],
  ])('refuses as %s', async (code, content) => {
    expect((await importFile(content)).refusal.code).toBe(code);
  });

  test('takes 5,000 rows, not counting empty ones, and refuses 5,001', async () => {
    const file = (count) =>
      `${HEAD}\n${Array.from({ length: count }, (_, i) => `A${i},Suri,F\n,,\n`).join('')}`;
    expect((await importFile(file(5000))).records).toHaveLength(5000);
    expect((await importFile(file(5001))).refusal).toEqual({ code: 'tooManyRows', max: 5000 });
  });
});

describe('the header', () => {
  test.each([
    'EAR TAG,Breed,SEX',
    'N° Arete,Raza,Sexo',
    'Nº de arete,RAZA ,Sexo (M/H)',
    'Código,raza,sexo',
    '"Nro.\nArete",Raza:,Sexo*',
  ])('can be %j', async (header) => {
    expect(await tagsOf(`${header}\nA-1,Suri,F`)).toEqual(['A-1']);
  });

  test('gives the separator, whatever the title and the cells hold', async () => {
    const { animals } = await importFile(
      'Fundo, Puno, 2026, a, b\narete;raza;sexo;notas\nA-1;Suri;H;a, b, c, d, e',
    );
    expect(animals['A-1'].notes).toBe('a, b, c, d, e');
  });

  test('of two columns for one field the first name wins, and the rest are named as ignored', async () => {
    const { plan, animals } = await importFile('código,arete,raza,sexo,corral,,\n9,A-1,Suri,H,3,x,');
    expect(Object.keys(animals)).toEqual(['A-1']);
    expect(plan.ignoredColumns).toEqual(['código', 'corral', '(F)']);
  });

  test('a remark in brackets is dropped unless it changes what the column holds', async () => {
    const ignored = async (heading) =>
      (await importFile(`${HEAD},${heading}\nA,Suri,F,x`)).plan.ignoredColumns;
    for (const heading of [
      'Valor (S/)',
      'Precio S/.',
      'Madre (N° arete)',
      'Fecha de nacimiento (dd/mm/aaaa)',
    ]) {
      expect(await ignored(heading)).toEqual([]);
    }
    for (const heading of [
      'Valor (USD)',
      'Madre (raza)',
      'Madre (nombre)',
      'Padre (ficha)',
      'Dam (recipient)',
      'Receptora',
    ])
      expect(await ignored(heading)).toEqual([heading]);
  });

  test('a parent’s code is not looked up among ear tags', async () => {
    const rows = '1;2;Suri;M;\n2;3;Suri;M;\n3;4;Suri;H;2';
    const { plan, animals } = await importFile(`Código;Arete (N°);Raza;Sexo;Código padre\n${rows}`);
    expect(animals['4'].sire).toBeNull();
    expect(plan.ignoredColumns).toEqual(['Código', 'Código padre']);
    expect(
      (await importFile(`Código (N°);Arete;Raza;Sexo;Código padre\n${rows}`)).animals['4'].sire,
    ).toBeNull();
    expect((await importFile(`Código;Corral;Raza;Sexo;Código padre\n${rows}`)).animals['3'].sire).toBe('2');
  });

  test('must have the required columns, each once', async () => {
    expect((await importFile('Mi rebaño\narete;raza\nA;Suri')).refusal).toEqual({
      code: 'missingColumns',
      columns: ['sex'],
    });
    const { questions, animals } = await importFile(`${HEAD},Padre,padre\nS,Suri,M,,\nA,Suri,F,S,T`);
    expect([questions.map(({ heading }) => heading), animals.A.sire]).toEqual([['Padre', 'padre'], null]);
  });
});

describe('rows', () => {
  test('are numbered as the spreadsheet shows them', async () => {
    const file = `sep=,\r\nTitle\r\r${HEAD},notes\n\nA,Suri,F,"two\r\nlines"\r\n,,,\nB,Llama,F,`;
    const { problems, animals } = await importFile(file);
    expect(problems).toEqual(['7 error breed unknownWord']);
    expect(animals.A.notes).toBe('two\nlines');
  });

  test('with more cells than columns are errors, even if the last cell is empty', async () => {
    const { problems } = await importFile(`${HEAD},value,notes\nA,Suri,F,1200,50,\nB,Suri,F,900,\nC,Suri,F`);
    expect(problems).toEqual(['2 error null extraCells']);
  });

  test('may all end in a separator', async () => {
    expect(await tagsOf(`${HEAD}\nA,Suri,F,\nB,Suri,M,\n`)).toEqual(['A', 'B']);
  });

  test.each([
    ['never closed', 'B,Suri,F,"Luna\nC,Suri,F,Nube'],
    ['closed by a later stray', 'B,Suri,F,"Luna\nC,Suri,F,Nube"\nD,Suri,F,'],
    ['followed by text', 'B,Suri,F,"Luna" blanca\nC,Suri,F,"Nube"'],
    ['used as a ditto mark', 'B,",F,\nC,",F,'],
  ])('are never lost to a quote %s', async (_, rows) => {
    expect((await importFile(`${HEAD},name\nA,Suri,F,\n${rows}`)).refusal).toEqual({
      code: 'brokenQuote',
      row: 3,
    });
  });

  test('may hold line breaks and quotes in any column', async () => {
    const { animals } = await importFile(`notes,${HEAD},name\n"a\nb",A,Suri,F,"La ""Negra"""`);
    expect(animals.A).toMatchObject({ notes: 'a\nb', name: 'La "Negra"' });
  });
});

test('any number of empty rows may close a file, but a row far below them is not lost silently', async () => {
  const text = `${HEAD}\nA,Suri,F\n${',,\n'.repeat(100_000)}`;
  expect((await importFile(text)).outcomes).toEqual(['added']);
  expect((await importFile(`${text}B,Suri,F`)).refusal.code).toBe('tooManyRows');
});
