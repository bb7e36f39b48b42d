import { drive, expect, test } from './app';
import { markDeleteAll } from './pool';

const MARKERS = ['TAG', 'NAME', 'NOTE', 'COLOR', 'FARM', 'LISTED', 'IMPORTED'].map((kind) => `ZQ${kind}`);
const MARKED_RECORDS = ['2011-11-11', '2012-12-12'];

test('Delete all leaves no marker in the browser’s storage or on the page', async ({ app, page }) => {
  await app.tap('Load demo data');
  await app.importCsv('ear_tag,breed,sex\nZQIMPORTED,Suri,M');
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'ZQTAG', name: 'ZQNAME' });
  await app.radio('Other').click();
  await app.field('Other color').fill('ZQCOLOR');
  await app.field('Notes').fill('ZQNOTE');
  await app.tap('Save');
  await app.tap('Add fiber record');
  await app.field('Shear date').fill(MARKED_RECORDS[0]);
  await app.field('Micron (µm)').fill('20');
  await app.tap('Save');
  await app.tap('Add condition entry');
  await app.field('Date').fill(MARKED_RECORDS[1]);
  await app.radio('3.5').click();
  await app.tap('Save');
  await app.printed('Print');
  await app.home();
  await app.menu('Settings');
  await app.field('Farm name').fill('ZQFARM');
  await app.field('New color').fill('ZQLISTED');
  await app.tap('Save');
  await app.field('Search').fill('ZQ');
  const found = async () => {
    const everything = (await app.storedBytes()) + (await page.content());
    return [...MARKERS, ...MARKED_RECORDS, 'DEMO-01'].filter((marker) => everything.includes(marker));
  };
  expect(await found()).toEqual([...MARKERS, ...MARKED_RECORDS, 'DEMO-01']);

  await app.menu('Settings');
  await app.tap('Delete all data');
  await expect(app.dialog()).toContainText('27 animals');
  await app.field('Type DELETE to confirm').fill('delete');
  await expect(app.text('Type it in capitals: DELETE')).toBeVisible();
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.text('All data deleted')).toBeVisible();

  expect(await found()).toEqual([]);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await app.add({ tag: 'NEW-1' });
  await page.reload();
  await expect(app.rows()).toHaveText([/NEW-1/]);
});

test('a Delete all that was cut short finishes at the next start', async ({ app, page }) => {
  await app.add({ tag: 'ZQTAG' });
  await markDeleteAll(page);
  await page.reload();
  await expect(app.text('All data deleted')).toBeVisible();
  expect(await app.storedBytes()).not.toContain('ZQTAG');
});

test('a second tab is turned away without Delete all, and opens once the first is closed', async ({
  app,
  page,
  context,
}) => {
  await app.add({ tag: 'A-1' });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  const second = drive(secondPage);
  await expect(second.text(/open in another browser tab/)).toBeVisible();
  await expect(second.button('Delete all data')).toHaveCount(0);
  await page.close();
  await expect(async () => {
    await second.tap('Retry');
    await expect(second.rows()).toHaveText([/A-1/], { timeout: 5000 });
  }).toPass();
});

test('a damaged database is left as it is until the breeder deletes it', async ({ app, page }) => {
  await app.add({ tag: 'ZQTAG' });
  await page.goto('/metadata.json');
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const entry of pool.values()) {
        if ((await entry.getFile()).size <= 4096) continue;
        const file = await entry.createWritable({ keepExistingData: true });
        await file.write({ type: 'write', position: 4096, data: 'not a database at all' });
        await file.close();
      }
    }),
  ).toPass();
  await page.goto('/');
  await app.tap('Retry');
  await expect(app.text("Can't open the herd book")).toBeVisible();
  expect(await app.storedBytes()).toContain('ZQTAG');
  await app.tap('Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete everything');
  await expect(app.text('All data deleted')).toBeVisible();
  expect(await app.storedBytes()).not.toContain('ZQTAG');
});
