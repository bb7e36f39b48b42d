import { expect, test } from './app';

const FAMILY = `ear_tag,breed,sex,sire_tag,dam_tag
GS,Suri,M,,
GD,Suri,F,,
GD2,Suri,F,,
S,Suri,M,GS,GD
D,Suri,F,GS,GD
H,Suri,M,GS,GD2`;

test('1. the first animal is listed, and survives a reload', async ({ app, page }) => {
  await expect(app.text('No animals yet')).toBeVisible();
  await app.add({ tag: 'A-101', breed: 'Suri' });
  await expect(app.text('1 of 1')).toBeVisible();
  await page.reload();
  await expect(app.rows()).toHaveText([/A-101.*Active.*Suri/]);
  await expect(app.text('1 of 1')).toBeVisible();
});

test('2. a tag in another case is a duplicate', async ({ app, page }) => {
  await app.add({ tag: 'A-101' });
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'a-101' });
  await app.field('Notes').fill('Typed at the far end of the form');
  await app.tap('Save');
  await expect(app.text('Ear tag already used')).toBeInViewport();
  await page.reload();
  await expect(app.text('1 of 1')).toBeVisible();
});

test('3. search follows each key', async ({ app }) => {
  await app.add({ tag: 'A-101', name: 'Luna' }, { tag: 'B-7' });
  await app.field('Search').pressSequentially('lun');
  await expect(app.rows()).toHaveText([/A-101 – Luna/]);
  await expect(app.text('1 of 2')).toBeVisible();
});

test('4. filters combine with AND', async ({ app }) => {
  await app.add({ tag: 'H-1', sex: 'Male' }, { tag: 'H-2' }, { tag: 'S-1', breed: 'Suri' });
  await app.chip('Suri').click();
  await expect(app.rows()).toHaveText([/S-1/]);
  await app.chip('Male').click();
  await expect(app.text('No animals match')).toBeVisible();
  await app.tap('Clear filters');
  await expect(app.text('3 of 3')).toBeVisible();
});

test('5. the sire picker lists males, less the animal and its descendants', async ({ app }) => {
  await app.importCsv(`${FAMILY}\nSON,Suri,M,S,`);
  await app.open('S');
  await app.tap('Edit');
  await app.tap('Sire: GS');
  await expect(app.dialog().getByTestId('animal-row')).toHaveText([/GSActive/, /HActive/]);
});

test('6. the offspring of full siblings is 25.00% inbred', async ({ app }) => {
  const parents = { sire: 'GS', dam: 'GD' };
  await app.add({ tag: 'GS', sex: 'Male' }, { tag: 'GD' }, { tag: 'S', sex: 'Male', ...parents });
  await app.add({ tag: 'D', ...parents }, { tag: 'X', sire: 'S', dam: 'D' });
  await app.open('X');
  await expect(app.text('25.00%')).toBeVisible();
});

test('7. a half brother gives 12.50% and a warning', async ({ app, page }) => {
  await app.importCsv(FAMILY);
  await app.open('D');
  await app.tap('Mating check');
  await expect(app.rows()).toHaveText([/HSuri12.50%Too close/, /GS.*25.00%.*Parent unknown/, /SSuri25.00%/]);
  await app.rows().first().click();
  await expect(page.getByRole('alert')).toContainText('Warning');
  await expect(app.text('12.50%')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'GS 12.50%' })).toBeVisible();
});

test('8. a dam with offspring cannot be deleted', async ({ app }) => {
  await app.importCsv(FAMILY);
  await app.open('GD');
  await app.tap('Delete');
  await expect(app.dialog()).toContainText('It is a parent of D, S');
  await app.tapInDialog('Set to Sold');
  await app.tapInDialog('Save');
  await expect(app.text('Sold')).toBeVisible();
  await app.home();
  await expect(app.text('5 of 6')).toBeVisible();
});

test('9. one llama among ten rows is skipped and reported', async ({ app }) => {
  const rows = Array.from({ length: 10 }, (_, i) => `B-${i},${i === 3 ? 'Llama' : 'Suri'},F`);
  await app.tap('Import CSV');
  await app.pick(['ear_tag,breed,sex', ...rows].join('\n'));
  await app.button('Import valid rows').dblclick();
  await app.tapInDialog('Leave it open');
  await app.dialog().getByRole('button', { name: 'Import valid rows' }).dblclick();
  await expect(app.text('9 added, 1 skipped')).toBeVisible();
  await expect(app.text('Row 5, breed "Llama": Use Huacaya or Suri.')).toBeVisible();
  expect((await app.download('Download error list')).text).toContain('5,Error,B-3,breed,Llama,');
  await app.tap('Done');
  await expect(app.text('9 of 9')).toBeVisible();
});

test('10. a parent is linked from a later row', async ({ app, page }) => {
  await app.importCsv('ear_tag,name,breed,sex,dam_tag\nC-1,,Suri,M,M-1\nM-1,Killa,Suri,F,');
  await app.open('C-1');
  await app.tap('Dam M-1 – Killa');
  await expect(page.getByRole('heading', { name: 'M-1 – Killa' })).toBeVisible();
  await expect(app.button('C-1')).toBeVisible();
});

test('11. removing demo data leaves the real animal', async ({ app, page }) => {
  await app.tap('Load demo data');
  await app.add({ tag: 'REAL-1', dam: 'DEMO-10' });
  await expect(app.text('22 of 26')).toBeVisible();
  await app.menu('Settings');
  await app.tap('Remove demo data');
  await expect(app.dialog()).toContainText('REAL-1 loses its dam');
  await app.tapInDialog('Remove');
  await expect(app.text('Demo data removed.')).toBeVisible();
  await page.reload();
  await expect(app.rows()).toHaveText([/REAL-1/]);
});

test('12. the PDF shows the tag, the name as typed and the fiber row', async ({ app }) => {
  await app.add({ tag: 'A-101', name: '<b>&"Ñusta"' });
  await app.open('A-101');
  await app.tap('Add fiber record');
  await app.field('Shear date').fill('2024-11-15');
  await app.field('Fleece weight (kg)').fill('2,4');
  await app.field('Micron (µm)').fill('19.5');
  await app.tap('Save');
  const { pages } = await app.printed();
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('A-101 – <b>&"Ñusta"');
  expect(pages[0]).toContain('Nov 15, 2024 2.4 19.5');
});
