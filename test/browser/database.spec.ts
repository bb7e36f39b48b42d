import { chromium } from '@playwright/test';

import { drive, expect, test } from './app';
import { leaveApp, markDeleteAll, readPool, writePool } from './pool';

const HEADER_BYTES = 4096;
const WORKER = '**/worker-*.js';
const WASM = '**/*.wasm';
/** A journal's path, then its flags and the digest that expo-sqlite computes for the two. */
const JOURNAL_HEADER = Buffer.alloc(HEADER_BYTES);
JOURNAL_HEADER.write('/herd.db-journal');
JOURNAL_HEADER.write('00000806dd327f815c4f79c1', 512, 'hex');

const journalOf = (size) => Buffer.concat([JOURNAL_HEADER, Buffer.alloc(size, 'ZQ')]);

/** Saves one animal, leaves the app, and returns the pool file that holds it. */
async function savedDatabase(app, page) {
  await app.add({ tag: 'ZQTAG' });
  await leaveApp(page);
  return Object.values(await readPool(page))[0];
}

/** Back to a site that has never been opened, but for this pool. */
async function resetTo(page, files) {
  await leaveApp(page);
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('entries', { recursive: true }).catch(() => {}),
  );
  await writePool(page, files);
}

async function expectRefusal(app, reason, { offersDeleteAll }) {
  await expect(app.text("Can't open the herd book")).toBeVisible();
  await expect(app.text(reason)).toBeVisible();
  await expect(app.button('Delete all data')).toHaveCount(offersDeleteAll ? 1 : 0);
}

async function expectWorkingHerd(app, page) {
  await app.add({ tag: 'NEW-1' });
  await page.reload();
  await expect(app.rows()).toHaveText([/NEW-1/]);
}

async function limitQuota(page, origin, quotaSize) {
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

test('a changed byte in the header is reported, and nothing is overwritten', async ({ app, page }) => {
  const database = await savedDatabase(app, page);
  // The path's first byte, its middle and its padding; the flags; and both halves of the digest.
  for (const offset of [0, 3, 300, 514, 515, 516, 523]) {
    const damaged = Buffer.from(database);
    damaged[offset] = offset === 0 ? 0 : damaged[offset] ^ 0x09;
    await writePool(page, { damaged });
    await page.goto('/');
    await app.tap('Retry');
    await expectRefusal(app, /records are missing/, { offersDeleteAll: true });
    expect(await readPool(page)).toEqual({ damaged });
  }
  await writePool(page, { database });
  await app.tap('Retry');
  await expect(app.rows()).toHaveText([/ZQTAG/]);
});

const STRANDED = {
  'a zeroed header': (database) => ({ database: database.fill(0, 0, HEADER_BYTES) }),
  'a lone journal': () => ({ journal: journalOf(20_000) }),
  'a journal beside an emptied database': (database) => ({
    database: database.subarray(0, HEADER_BYTES),
    journal: journalOf(20_000),
  }),
  'a journal with a damaged header': (database) => ({ database, journal: journalOf(20_000).fill(1, 3, 4) }),
};

for (const [state, poolFrom] of Object.entries(STRANDED)) {
  test(`${state} is kept until Delete all, which needs no reload`, async ({ app, page }) => {
    const pool = poolFrom(await savedDatabase(app, page));
    await writePool(page, pool);
    await page.goto('/');
    await expectRefusal(app, /records are missing/, { offersDeleteAll: true });
    expect(await readPool(page)).toEqual(pool);

    await page.evaluate(() => (window.isSamePage = true));
    await app.tap('Delete all data');
    await app.field('Type DELETE to confirm').fill('DELETE');
    await app.tap('Delete everything');
    await expect(app.text('All data deleted')).toBeVisible();
    expect(await app.storedBytes()).not.toMatch(/ZQTAG|ZQZQ/);
    expect(await page.evaluate(() => window.isSamePage)).toBe(true);
    await expectWorkingHerd(app, page);
  });
}

test('a journal that was being freed when the tab closed is not damage', async ({ app, page }) => {
  const database = await savedDatabase(app, page);
  await writePool(page, { database, journal: journalOf(20_000).fill(0, 0, 516) });
  await page.goto('/');
  await expect(app.rows()).toHaveText([/ZQTAG/]);
});

test('a first start that was cut short at any step opens the next time', async ({ app, page }) => {
  const named = (await savedDatabase(app, page)).subarray(0, HEADER_BYTES);
  for (const pool of [
    {},
    { unwritten: Buffer.alloc(0) },
    { halfWritten: Buffer.alloc(516) },
    { named },
    { named, journal: journalOf(4096) },
  ]) {
    await resetTo(page, pool);
    await page.goto('/');
    await expectWorkingHerd(app, page);
  }
});

test('in a private window, a first start without space says so, and Retry opens it', async ({
  app,
  page,
  baseURL,
}) => {
  await expect(app.text('No animals yet')).toBeVisible();
  for (const quota of [1, 1000, 10_000, 30_000, 50_000]) {
    await resetTo(page, {});
    const liftQuota = await limitQuota(page, baseURL, quota);
    await page.goto('/');
    await expect(app.text(/storage is full/)).toBeVisible();
    await liftQuota();
    await app.tap('Retry');
    await expectWorkingHerd(app, page);
  }
});

// Chromium keeps a profile's files on disk, and reports a lack of space there in another way.
test('in a saved profile, a first start without space says so, and Retry opens it', async ({
  baseURL,
  launchOptions,
}) => {
  const context = await chromium.launchPersistentContext('', { ...launchOptions, baseURL });
  const page = await context.newPage();
  const app = drive(page);
  for (const quota of [1000, 199_000, 3_000_000]) {
    await resetTo(page, {});
    const liftQuota = await limitQuota(page, baseURL, quota);
    await page.goto('/');
    await expect(app.text(/storage is full/)).toBeVisible();
    await liftQuota();
    await app.tap('Retry');
    await expectWorkingHerd(app, page);
  }
  await context.close();
});

const LOAD_FAULTS = {
  'is unreachable': (route) => route.abort(),
  'is not found': (route) => route.fulfill({ status: 404 }),
  'comes as a web page': (route) => route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
  'is cut off': async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.body()).subarray(0, 50_000) });
  },
};

for (const [part, url] of Object.entries({ worker: WORKER, wasm: WASM })) {
  test(`a ${part} that fails to load is not damage, and Retry opens the herd`, async ({
    app,
    page,
    context,
  }) => {
    await app.add({ tag: 'A-1' });
    for (const [fault, answer] of Object.entries(LOAD_FAULTS)) {
      await test.step(fault, async () => {
        await context.route(url, answer);
        await page.reload();
        await expectRefusal(app, /did not load/, { offersDeleteAll: false });
        await context.unroute(url);
        await app.tap('Retry');
        await expect(app.rows()).toHaveText([/A-1/]);
      });
    }
  });

  test(`a ${part} that never arrives is given up on`, async ({ app, page, context }) => {
    await app.add({ tag: 'A-1' });
    await page.clock.install();
    await context.route(url, () => {});
    await Promise.all([
      context.waitForEvent('request', (request) => request.url().includes(part)),
      page.reload(),
    ]);
    await page.clock.fastForward(60_000);
    await expectRefusal(app, /did not load/, { offersDeleteAll: false });
    await context.unroute(url);
    await app.tap('Retry');
    await expect(app.rows()).toHaveText([/A-1/]);
  });
}

test('an unfinished Delete all empties the pool even if the worker can’t load', async ({
  app,
  page,
  context,
}) => {
  await app.add({ tag: 'ZQTAG' });
  await markDeleteAll(page);
  await context.route(WORKER, (route) => route.abort());
  await page.reload();
  await expectRefusal(app, /did not load/, { offersDeleteAll: false });
  expect(await app.storedBytes()).not.toContain('ZQTAG');
  await context.unroute(WORKER);
  await app.tap('Retry');
  await expectWorkingHerd(app, page);
});

test('the worker starts again on a cross-origin isolated site', async ({ app, page, context }) => {
  const isolation = {
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-embedder-policy': 'require-corp',
  };
  await context.route('/', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), ...isolation } });
  });
  await page.reload();
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  await app.add({ tag: 'ZQTAG' });
  await app.deleteAll();
  await expectWorkingHerd(app, page);
});
