import { once } from 'node:events';
import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { csvOf } from '../bookActions';
import { drive, expect, test } from './app';
import { leaveApp, readPool, writePool } from './pool';

/** The built app on a server of the test's own, in a new profile that may keep its files. */
async function installedApp(browser, folder) {
  cpSync('dist', folder, { recursive: true });
  const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const context = await browser.newContext({ serviceWorkers: 'allow' });
  async function open(query = '') {
    const page = await context.newPage();
    await page.goto(url + query);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    return { page, app: drive(page) };
  }
  return { url, open, stop: () => server.close().closeAllConnections() };
}

async function whatShows(app, page) {
  await app.open('DEMO-22');
  await expect(app.text('3.13%')).toBeVisible();
  await expect(app.text('Latest')).toBeVisible();
  await expect(app.text('Demo animals get no figure beside your own.')).toBeVisible();
  const animal = await page.locator('body').innerText();
  await app.home();
  await app.menu('Settings');
  const farm = await app.field('Farm name').inputValue();
  await app.tap('Cancel');
  return [animal, farm, await app.text(/^\d+ of \d+$/).innerText()];
}

test('a backup moves the herd to a fresh profile, which then opens with the server stopped', async ({
  app,
  page,
  browser,
}, info) => {
  await app.tap('Load demo data');
  await app.add({ tag: 'A-1' });
  await app.menu('Settings');
  await app.field('Farm name').fill('Fundo Ñaupa');
  await app.tap('Save');
  const bytes = await app.backUp();
  const expected = await whatShows(app, page);

  const site = await installedApp(browser, info.outputPath('site'));
  const fresh = await site.open();
  await fresh.app.restore(bytes);
  expect(await whatShows(fresh.app, fresh.page)).toEqual(expected);

  const devtools = await fresh.page.context().newCDPSession(fresh.page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const cached = await fresh.page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return requests.flat().map((request) => request.url);
  });
  expect(
    cached.filter((url) => !url.startsWith(site.url) || !/\.(html|js|json|wasm|ttf|png|ico)\b/.test(url)),
  ).toEqual([]);

  await fresh.page.close();
  site.stop();
  const offline = await site.open('?from=whatsapp');
  expect(await whatShows(offline.app, offline.page)).toEqual(expected);
});

test('an update waits while a form is open, is then offered, and keeps the herd', async ({
  browser,
}, info) => {
  const folder = info.outputPath('site');
  const site = await installedApp(browser, folder);
  const { app, page } = await site.open();
  await app.add({ tag: 'A-1' });
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'A-2' });

  appendFileSync(`${folder}/index.html`, '<meta name="updated">');
  const worker = readFileSync(`${folder}/sw.js`, 'utf8');
  writeFileSync(`${folder}/sw.js`, worker.replace(/(url:"index.html",revision:")/, '$1new'));
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update());
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);
  await expect(app.field('Ear tag')).toHaveValue('A-2');
  await app.tap('Save');
  await app.home();
  await expect(page.locator('meta[name=updated]')).toHaveCount(0);
  await app.tap('Update to the new version');
  await expect(page.locator('meta[name=updated]')).toHaveCount(1);
  await expect(app.rows()).toHaveCount(2);
  site.stop();
});

test('a pool with a damaged header is replaced by a restore, and Delete all takes the safety copy', async ({
  app,
  page,
}) => {
  await app.add({ tag: 'ZQTAG' });
  const bytes = await app.backUp();
  await app.add({ tag: 'ZQLOST' });
  await leaveApp(page);
  const pool = await readPool(page);
  Object.values(pool)[0][3] ^= 1;
  await writePool(page, pool);
  await page.goto('/');
  await app.restore(bytes);
  await expect(app.rows()).toHaveText([/ZQTAG/]);
  expect(await app.storedBytes()).not.toContain('ZQLOST');

  await app.menu('Backup');
  await expect(app.text(/could erase your records/)).toBeVisible();
  await app.restore(bytes);
  expect(await app.storedBytes()).toContain('alpaca-herd-backup');
  await app.deleteAll();
  expect(await app.storedBytes()).not.toMatch(/alpaca-herd-backup|ZQ/);
});

test('the reminder comes after a week, can be put off, and goes with a backup', async ({ app, page }) => {
  const reminder = app.text('1 change is in no backup.');
  const reopenOn = async (day) => {
    await page.clock.setFixedTime(new Date(`${day}T12:00`));
    await page.reload();
    await app.text(/^\d+ of \d+$|^No animals yet$/).waitFor();
  };
  await reopenOn('2027-01-01');
  await app.add({ tag: 'A-1' });
  await expect(reminder).toBeHidden();
  await reopenOn('2027-01-09');
  await app.tap('Later');
  await expect(reminder).toBeHidden();
  await reopenOn('2030-01-09');
  await expect(reminder).toBeVisible();
  expect((await app.download('Save backup')).name).toBe('backup-2030-01-09.zip');
  await app.tap('No');
  await expect(reminder).toBeVisible();
  await app.download('Save backup');
  await app.tap('Yes, it was sent');
  await expect(app.text('Backup saved.')).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('a long export shows a moving bar, is cancelled, and then runs to its end', async ({ app, page }) => {
  await app.importCsv(csvOf('A', 5000));
  await app.menu('Backup');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await app.tap('Export to Excel');
  const bar = page.getByRole('progressbar');
  await expect
    .poll(async () => Number(await bar.getAttribute('aria-valuenow')), { intervals: [50] })
    .toBeGreaterThan(0);
  await app.tap('Cancel');
  await expect(app.text('Cancelled. Nothing was changed.')).toBeVisible();
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  expect((await app.download('Export to Excel')).name).toMatch(/\.xlsx$/);
});
