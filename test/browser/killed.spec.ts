// The browser's processes are really killed, with the profile on disk, so only what has reached the disk is left.
import { chromium } from '@playwright/test';

import { csvOf } from '../bookActions';
import { drive, expect, test } from './app';

async function startBrowser(info) {
  const { baseURL, viewport, locale, launchOptions } = info.project.use;
  const options = { ...launchOptions, baseURL, viewport, locale, serviceWorkers: 'block' };
  const context = await chromium.launchPersistentContext(info.outputPath('profile'), options);
  const page = await context.newPage();
  await page.goto('/');
  await page.getByRole('heading', { name: 'Herd', exact: true }).waitFor();
  const devtools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  async function killAndStart() {
    const closed = new Promise((resolve) => context.once('close', resolve));
    for (const { id } of processInfo) await (async () => process.kill(id, 'SIGKILL'))().catch(() => {});
    await closed;
    return startBrowser(info);
  }
  return { app: drive(page), page, killAndStart };
}

async function nameFarm(app, name) {
  await app.menu('Settings');
  await app.field('Farm name').fill(name);
  await app.tap('Save');
  await app.text('Settings saved.').waitFor();
}

async function expectFarm({ app }, name) {
  await app.menu('Settings');
  await expect(app.field('Farm name')).toHaveValue(name);
  await app.tap('Cancel');
}

for (const moment of [/^Deleting|^All data deleted/, 'All data deleted']) {
  test(`killed at ${moment}, nothing comes back`, async () => {
    const first = await startBrowser(test.info());
    await first.app.importCsv(csvOf('ZQ', 5000));
    await nameFarm(first.app, 'ZQFARM');
    const { app, page, killAndStart } = await first.killAndStart();
    await expectFarm({ app }, 'ZQFARM');

    await app.menu('Settings');
    await app.tap('Delete all data');
    await app.field('Type DELETE to confirm').fill('DELETE');
    const shown = page.waitForFunction(
      (source) => new RegExp(source, 'm').test(document.body.innerText),
      moment.source ?? moment,
    );
    await Promise.all([shown, app.button('Delete everything').click({ noWaitAfter: true })]);
    const after = await killAndStart();
    await expect(after.app.text('No animals yet')).toBeVisible();
    expect(await after.app.storedBytes()).not.toContain('ZQ');
  });
}

test('killed at "Backup restored", the settings are the backup’s', async ({ app }, info) => {
  await app.add({ tag: 'A-1' });
  await nameFarm(app, 'Fundo');
  const other = await startBrowser(info);
  await other.app.restore(await app.backUp());
  await expectFarm(await other.killAndStart(), 'Fundo');
});

test('settings that format 2 left in localStorage are taken over', async ({ app, page }) => {
  await app.add({ tag: 'A-1' });
  await nameFarm(app, 'Fundo');
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for await (const entry of (await root.getDirectoryHandle('entries')).values())
      localStorage.setItem(decodeURIComponent(entry.name), await (await entry.getFile()).text());
    await root.removeEntry('entries', { recursive: true });
  });
  for (let start = 0; start < 2; start++) {
    await page.reload();
    await expectFarm({ app }, 'Fundo');
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  }
});
