import { readFileSync } from 'node:fs';

import { workbookOf } from '../workbooks';
import { expect, test } from './app';

test.describe('in Spanish', () => {
  test.use({ locale: 'es-PE' });

  test('a workbook with years, an unknown word, no breed and parents without rows goes in whole', async ({
    app,
  }) => {
    const rows = [
      ['N° Arete', 'Sexo', 'Nacimiento', 'Estado', 'Padre', 'Madre'],
      ['S-1', 'M', 2016, 'Activo', 'V-1', 'NN'],
      ['D-1', 'H', 2017, 'Saca', 'V-1', 'V-2'],
      ['X-1', 'H', 2021, 'Activo', 'S-1', 'D-1'],
    ];
    await app.pick(
      await app.tap('Importar Excel o CSV').then(() => workbookOf({ Hoja1: rows })),
      'Elegir archivo',
      'alpacas.xlsx',
    );
    await app.radio('Huacaya').click();
    await expect(app.text('2 por agregar, 1 por omitir')).toBeVisible();
    await app.radio('Saca (descarte)').click();
    await expect(app.text(/^3 padres o madres quedarán sin enlazar/)).toBeVisible();
    await app.chip('Guardar como ancestros a los padres que faltan (2)').click();
    await expect(app.text(/sin enlazar/)).toHaveCount(0);
    await app.tap('Importar filas válidas');
    await expect(app.text('3 agregados, 0 omitidos')).toBeVisible();
    await app.tap('Listo');
    await expect(app.text('2 de 3')).toBeVisible();
    await app.open('X-1');
    await expect(app.text('12.50%')).toBeVisible();
  });
});

test('a skipped sire is mended by a second import, which can be undone', async ({ app }) => {
  const file = (breed) =>
    `ear_tag,breed,sex,sire_tag,dam_tag\nS,${breed},M,,\nD,Suri,F,S,\nX,Suri,F,S,D\nY,Suri,F,,`;
  await app.importCsv(file(''), { openQuestions: 1 });
  await app.menu('Import CSV');
  await app.pick(file('Suri'));
  await expect(app.text(/can restore 2 parent links/)).toBeVisible();
  await app.chip('Update animals already in the herd (2)').click();
  await expect(app.text('Sire: – → S')).toHaveCount(2);
  await expect(app.text('Already in the herd')).toHaveCount(1);
  await app.tap('Import valid rows');
  await expect(app.text('1 added, 2 updated, 0 skipped')).toBeVisible();
  await app.tap('Done');
  await app.open('X');
  await expect(app.text('25.00%')).toBeVisible();
  await app.home();
  await app.menu('Backup');
  await app.tap('Undo import');
  await app.tapInDialog('Undo');
  await app.tap('Back');
  await expect(app.text('3 of 3')).toBeVisible();
});

test('the export comes back into an empty herd, sheet by sheet', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-10T12:00'));
  await app.tap('Load demo data');
  await app.menu('Backup');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export to Excel')]);
  await download.saveAs('.build/screens/herd.xlsx');
  await app.tap('Back');
  await app.deleteAll();
  await app.tap('Import CSV');
  await app.pick(readFileSync(await download.path()), 'Pick file', download.suggestedFilename());
  await app.tap('Import valid rows');
  await expect(app.text('25 added, 0 skipped')).toBeVisible();
  await app.tap('Go on to the sheet "Fiber"');
  await app.tap('Import valid rows');
  await expect(app.text('108 added, 0 skipped')).toBeVisible();
});

test('the parent picker adds an ancestor on the spot', async ({ app, page }) => {
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'A-1' });
  await app.button(/^Sire:/).click();
  await page.getByRole('searchbox').last().fill('OLD-1');
  await app.tap('Add an ancestor');
  await app.dialog().getByLabel('Name').fill('Inti');
  await app.tapInDialog('Save');
  await expect(app.button('Sire: OLD-1 – Inti')).toBeVisible();
  await app.tap('Save');
  await app.home();
  await expect(app.text('1 of 1')).toBeVisible();
});

test.describe('in Spanish on a small phone', () => {
  test.use({ locale: 'es-PE', viewport: { width: 360, height: 640 } });

  test('every open question of a two-sheet workbook comes into view before it is imported', async ({
    app,
    page,
  }) => {
    const head = ['N°', 'Nombre', 'Sexo', 'Estado', 'Padre', 'Corral'];
    const bytes = await workbookOf({
      Machos: [head, ['M-1', 'Túpac', '♂', '✓', 'Comprado', 'Alto'], ['M-2', '', '♂', '†', '', 'Alto']],
      Hembras: [head, ['H-1', '', '♀', '✓', 'Comprado', 'Bajo'], ['H-2', '', '♀', '✓', 'Tupac', 'Bajo']],
    });
    const inDialog = (role, name) => app.dialog().getByRole(role, { name, exact: true });
    async function answer(question, choice) {
      await expect(app.dialog().getByText(question)).toBeInViewport();
      await inDialog('radio', choice).click();
    }
    await app.tap('Importar Excel o CSV');
    await app.pick(bytes, 'Elegir archivo', 'alpacas.xlsx');
    await expect(app.text('2 preguntas sin responder')).toBeInViewport();
    await app.tap('Importar filas válidas');
    await answer('¿En qué columna están los aretes?', 'A: N°');
    await answer('"Corral"', 'Punta');
    await answer('"✓"', 'Activo');
    await answer('"†"', 'Muerto');
    await answer('¿De qué raza son', 'Suri');
    await inDialog('checkbox', 'Guardar como ancestros a los padres que faltan (1)').click();
    await answer('¿"Comprado" en Padre es un solo animal?', 'No se sabe cuál');
    await app.tapInDialog('Importar filas válidas');
    await expect(app.text('2 agregados, 0 omitidos')).toBeVisible();

    await app.tap('Seguir con la hoja "Hembras"');
    await app.tap('Responder como la última vez (2)');
    await app.tap('Responder como la última vez (1)');
    await app.tap('Importar filas válidas');
    await answer('¿De qué raza son', 'Suri');
    await answer('¿Quién es "Tupac" en Padre?', 'M-1 – Túpac');
    await expect(app.dialog().getByText(/1 padre o madre quedará sin enlazar/)).toBeInViewport();
    await app.tapInDialog('Importar filas válidas');
    await app.tap('Listo');
    await app.open('H-2');
    await expect(app.button('Padre M-1 – Túpac')).toBeVisible();
    await expect(app.text('Punta: Bajo')).toBeVisible();
    await app.tap('Lista del rebaño');
    await page.getByRole('searchbox').fill('comprado');
    await expect(app.rows()).toHaveCount(0);
  });
});

test('a row is unticked, a held one ticked, and a false ancestor is found and removed', async ({ app }) => {
  await app.menu('Import CSV');
  await app.pick('tag,breed,sex,sire,status\nA,Suri,F,Bought,Sold\nB,Suri,M,Bought,Active\nC,Suri,F,,Active');
  await app.chip('Keep missing parents as ancestors (1)').click();
  await app.radio('Yes, one animal').click();
  await app.chip('Import this row: 4').click();
  await app.tap('Import valid rows');
  await expect(app.text('2 added, 1 skipped')).toBeVisible();
  await app.pick('tag,status\nA,Active');
  await app.chip('Update animals already in the herd (1)').click();
  await expect(app.button('Import valid rows')).toBeDisabled();
  await expect(app.text('Status: Sold → Active')).toBeVisible();
  await app.chip('Import this row: 2').click();
  await app.tap('Import valid rows');
  await app.tap('Done');

  await app.tap('Filter and sort');
  await app.radio('Ancestor only').click();
  await app.tapInDialog('Show 1');
  await app.rows().click();
  await app.tap('Delete');
  await expect(app.dialog()).toContainText('These lose it as their parent: A, B.');
  await app.tapInDialog('Delete');
  await app.tap('Clear filters');
  await expect(app.text('2 of 2')).toBeVisible();
});
