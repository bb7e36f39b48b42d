import { csvOf } from '../bookActions';
import { workbookOf } from '../workbooks';
import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 568 } });

const WHOLE = { ratio: 1 };

test('Undo import takes back both sheets of a workbook, and names first what stays', async ({
  app,
  page,
}) => {
  await app.menu('Import CSV');
  const sheets = {
    Animales: [['arete', 'raza', 'sexo'], ...[1, 2, 3].map((n) => [`A-${n}`, 'Suri', 'H'])],
    Fibra: [['arete', 'fecha', 'mdf'], ...[1, 2].map((n) => [`A-${n}`, '2025-11-15', 20])],
  };
  await app.pick(await workbookOf(sheets), 'Pick file', 'herd.xlsx');
  await app.tap('Import valid rows');
  await app.tapRow('Fibra');
  await app.tap('Import valid rows');
  await app.tap('Undo import');
  await expect(app.dialog()).toContainText('• 3 animals• 2 fiber records');
  await app.tapInDialog('Cancel');
  await app.tap('Done');
  await app.add({ tag: 'C-1', dam: 'A-3' });

  await page.reload();
  await app.menu('Import CSV');
  await app.tap('Undo import');
  await expect(app.text(/^A-3 has been changed or used since/)).toBeInViewport(WHOLE);
  await app.tapInDialog('Undo');
  await expect(app.text('Import undone, except for 1 animal')).toBeVisible();
  await expect(app.rows()).toHaveText([/A-3/, /C-1/]);

  await app.importCsv(csvOf('B', 2));
  await page.clock.setFixedTime(Date.now() + 38 * 864e5);
  await app.menu('Backup');
  await expect(app.button('Restore backup')).toBeVisible();
  await expect(app.button('Undo import')).toBeHidden();
});

test('Delete all shows its offer of a backup with its question, and works above a keyboard', async ({
  app,
  page,
}) => {
  await app.tap('Load demo data');
  await app.menu('Settings');
  await app.tap('Delete all data');
  for (const part of [
    app.button('Save backup first'),
    app.field('Type DELETE to confirm'),
    app.button('Delete everything'),
  ])
    await expect(part).toBeInViewport(WHOLE);
  await page.setViewportSize({ width: 320, height: 230 });
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.field('Type DELETE to confirm').hover();
  await page.mouse.wheel(0, 500);
  await expect(app.button('Delete everything')).toBeInViewport(WHOLE);
  await app.tap('Delete everything');
  await expect(app.text('All data deleted')).toBeVisible();
});

test('a restore says what a newer file lacks, and is not undone back to an empty book', async ({ app }) => {
  await app.importCsv(csvOf('A', 2));
  const older = await app.backUp();
  await app.deleteAll();
  await app.importCsv(csvOf('B', 12));
  const newer = await app.backUp();
  await app.deleteAll();
  await app.pick(newer.subarray(0, -30), 'Restore backup', 'backup.zip');
  await expect(app.text(/cut short/)).toBeInViewport(WHOLE);
  await app.restore(older);

  await app.menu('Backup');
  await app.pick(newer.subarray(0, -30), 'Restore backup', 'backup.zip');
  await expect(app.text(/cut short/)).toBeInViewport(WHOLE);
  await expect(app.button('Undo restore')).toBeHidden();
  await app.pick(newer, 'Restore backup', 'backup.zip');
  for (const text of ['2 animals and their records are not in this backup.', 'A-0, A-1'])
    await expect(app.text(text)).toBeInViewport(WHOLE);
  await expect(app.button('Restore')).toBeInViewport(WHOLE);
  await app.tapInDialog('Restore');
  await expect(app.text('12 of 12')).toBeVisible();
  for (const count of ['2 of 2', '12 of 12']) {
    await app.menu('Backup');
    await app.tap('Undo restore');
    await app.tapInDialog('Undo');
    await expect(app.text(count)).toBeVisible();
  }

  await app.menu('Backup');
  await app.tap('Delete the safety copy');
  await expect(app.dialog()).toContainText('2 animals and their records are only in the safety copy');
  await app.tapInDialog('Delete');
  await expect(app.text('Safety copy deleted')).toBeVisible();
  expect(await app.storedBytes()).not.toContain('alpaca-herd-backup');
});
