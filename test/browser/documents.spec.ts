import { expect, test } from './app';

test('a Spanish sheet saved by Excel on Windows imports by the breeder’s choice', async ({ app, page }) => {
  const sheet = [
    'Inventario de alpacas;;;;;;',
    'N° Arete;Nombre;Raza;Sexo;F. Nac.;Padre;Precio;Corral',
    'P-2;Ñusta;Huacayo;H;3/04/2021;p-1;1.200,50;2',
    'P-1;Cóndor;SURI;Macho;14/02/2018;S/A;S/ 4.500;1',
  ];
  await app.tap('Import CSV');
  await app.pick(Buffer.from(sheet.join('\r\n'), 'latin1'));
  await expect(app.text(/not UTF-8/)).toBeVisible();
  await app.tap('Read as Excel (Windows) text');
  await expect(app.text('1 female, 1 male')).toBeVisible();
  await expect(app.text('Ignored columns: Corral')).toBeVisible();
  await expect(page.getByTestId('import-row').first()).toContainText(
    /P-2 – Ñusta.*Apr 3, 2021.*1,200.50 · Sire: P-1 – Cóndor/,
  );
  await app.importRows(1);
  await expect(app.text('2 added, 0 skipped')).toBeVisible();
});

test('the preview scrolls through 5,000 rows, and can show the problems alone', async ({ app, page }) => {
  const rows = Array.from({ length: 4999 }, (_, i) => `A-${i},Suri,F,${i < 120 ? 'S' : ''}`);
  await app.tap('Import CSV');
  await app.pick(['ear_tag,breed,sex,sire_tag', ...rows, 'S,Llama,M,'].join('\n'));
  await expect(app.text(/Fix row 5001 first, or 120 animals lose their sire/)).toBeVisible();
  const shownRows = page.getByTestId('import-row');
  const scrollUntil = (check) =>
    expect(async () => {
      await shownRows.last().evaluate((row) => row.scrollIntoView());
      check(Number(/Row (\d+)/.exec(await shownRows.last().innerText())[1]));
    }).toPass({ intervals: [20], timeout: 60_000 });
  await app.chip('Problems only').click();
  await scrollUntil((row) => expect(row).toBe(5001));
  await app.chip('Problems only').click();
  await scrollUntil((row) => expect(row).toBeGreaterThan(300));
  expect(await shownRows.count()).toBeLessThan(100);
  await app.importRows(1);
  await expect(app.text('4999 added, 1 skipped')).toBeInViewport();
});

test('the template downloads with the spec’s header', async ({ app }) => {
  await app.tap('Import CSV');
  expect(await app.download('Download template')).toEqual({
    name: 'herd-template.csv',
    text: '\ufeffear_tag,name,breed,sex,fiber_color,birth_date,status,category,sire_tag,dam_tag,repro_status,value\r\n',
  });
});

test('the sheet has the farm and the pedigree but not the value or notes, and flows on for many shearings', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-06T12:00'));
  await app.tap('Load demo data');
  await app.menu('Settings');
  await app.field('Farm name').fill('Fundo <Alto> & Co');
  await app.tap('Save');
  await app.open('DEMO-22');
  await app.tap('Edit');
  await app.field('Value (PEN)').fill('7777');
  await app.field('Notes').fill('Private remark');
  await app.tap('Save');
  const { pages } = await app.printed();
  expect(pages).toHaveLength(1);
  for (const text of ['Fundo <Alto> & Co', 'DEMO-16 – Rumi', 'DEMO-09 – Tupaq', 'DEMO-01 – Inti', '3.13%']) {
    expect(pages[0]).toContain(text);
  }
  expect(pages[0]).not.toMatch(/7,?777|Private/);

  for (let micron = 20; micron < 39; micron++) {
    await app.tap('Add fiber record');
    await app.field('Shear date').fill(`2026-12-${micron - 10}`);
    await app.field('Micron (µm)').fill(micron % 2 ? `${micron}.25` : `${micron}`);
    await app.tap('Save');
  }
  const long = await app.printed();
  expect(long.pages).toHaveLength(2);
  expect(long.pages[1]).toMatch(/DEMO-22 – Mayu[^]*Shear date/);
  expect(long.pages.join().match(/ \d\d\.(25|00) /g)).toHaveLength(19);
  expect(long.pages[0]).toMatch(/^1 \/ 2[^]*Shear date[^]*Dec 28, 2026/);
  expect(long.pages[1]).toContain('2 / 2');
  expect(long.pages[0]).toContain('Repeated: Marked ancestors');
  await expect(app.button(/^Dec \d+, 2026/)).toHaveCount(3);
  await app.tap('Show more (18)');
  await expect(app.button(/^Dec \d+, 2026/)).toHaveCount(19);
});
