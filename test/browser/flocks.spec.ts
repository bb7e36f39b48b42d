import { createLocale } from '@/i18n/locale';

import { drive, expect, test } from './app';

const DAMS = Array.from(
  { length: 30 },
  (_, i) => `D-${i + 1},Huacaya,F,2013,${i < 2 ? 'S-1' : ''},Alta,Active`,
);
const OTHERS = Array.from({ length: 368 }, (_, i) => `T-${i + 1},Huacaya,F,2021,,Baja,Active`);
const FARM = [
  'ear_tag,breed,sex,birth_date,sire_tag,flock,status',
  'S-1,Huacaya,M,2010,,Machos,Active',
  'S-2,Huacaya,M,2015,,Machos,Active',
  'A-1,Huacaya,F,2015,,,Sold',
  ...DAMS,
  ...OTHERS,
].join('\n');

/** Counts every press on the page, whatever the test does to cause it. */
async function tapsOf(page, task) {
  await page.evaluate(() => {
    if (window.taps === undefined) addEventListener('pointerdown', () => window.taps++, true);
    window.taps = 0;
  });
  await task();
  return page.evaluate(() => window.taps);
}

const search = (page) => page.getByRole('searchbox').filter({ visible: true });
const item = (page, name) => page.getByRole('menuitem', { name, exact: true });

async function act(app, page, name) {
  await app.tap('Choose action');
  await item(page, name).click();
}

test.beforeEach(async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.importCsv(FARM);
});

for (const locale of ['en-US', 'es-PE']) {
  test(`in ${locale} the first screen shows the active animals, the work and four rows under the reminder`, async ({
    browser,
    app,
    baseURL,
  }) => {
    await app.importCsv(`tag,date,micron\n${[1, 2, 3, 4].map((n) => `D-${n},2025-11-15,21.5`).join('\n')}`);
    const backup = await app.backUp();
    const { t } = createLocale(locale);
    const page = await (
      await browser.newContext({ locale, baseURL, viewport: { width: 360, height: 640 } })
    ).newPage();
    const phone = drive(page);
    await page.goto('/');
    await phone.pick(backup, t.backup.from.file.start);
    await phone.tapInDialog(t.backup.from.file.confirm);
    await expect(phone.text(t.backup.restored)).toBeVisible();
    await phone.tap(t.group.select);
    await phone.tap(t.group.selectAll);
    await phone.tap(t.group.chooseAction);
    await item(page, t.group.action.move).click();
    await phone.radio('Alta').click();
    await phone.tapInDialog(t.group.saveFor(370));
    await expect(phone.button(t.action.undo)).toBeVisible();
    await page.reload();

    await expect(phone.text(t.list.count(400, 401))).toBeVisible();
    await expect(phone.chip(t.status.Active)).toBeChecked();
    const whole = [
      phone.chip(t.status.Active),
      phone.button(t.backup.save),
      phone.button(`398 ${t.mating.part.toMate}`),
      phone.rows().nth(3),
    ];
    await expect(phone.rows().nth(3)).toContainText('µm');
    for (const part of whole) await expect(part).toBeInViewport({ ratio: 1 });
    await page.context().close();
  });
}

test('every filter in force is in view, and a search tells of those that they hide', async ({
  app,
  page,
}) => {
  await search(page).fill('a-1');
  await expect(app.rows()).toHaveCount(0);
  await app.tap('Show 1 hidden by the filters');
  await expect(app.rows()).toHaveText([/A-1.*Sold/]);
  await app.tap('Clear text');
  await app.tap('Filter and sort');
  const chosen = ['Alta', 'Female', 'Huacaya', 'Adult Female', 'Open'];
  for (const name of chosen) await app.radio(name).click();
  await app.tapInDialog('Show 30');
  for (const name of [...chosen, 'Active']) await expect(app.chip(name)).toBeInViewport({ ratio: 1 });
  await app.tap('30 To mate');
  await expect(app.radio('To mate 30')).toBeChecked();
  await app.chip('Alta').click();
  await expect(app.radio('To mate 398')).toBeChecked();
  await app.tap('Back');
  await app.tap('Shearing');
  await expect(app.button('Still to shear: 30')).toBeVisible();
});

test('30 animals, found by tag, are sold in 36 taps, and Undo gives the ticks back', async ({
  app,
  page,
}) => {
  const taps = await tapsOf(page, async () => {
    await app.tap('Select');
    await search(page).click();
    for (let number = 301; number <= 330; number++) {
      await page.keyboard.type(`t-${number}`);
      await app
        .rows()
        .filter({ hasText: `T-${number}` })
        .click();
      await expect(search(page)).toHaveValue('');
    }
    await act(app, page, 'Sell');
    await app.field('Buyer').fill('Feria');
    await app.field('Price each (PEN)').fill('420,50');
    await app.tapInDialog('Save for 30');
    await expect(app.text('370 of 401')).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(36);
  await app.tap('Undo');
  await expect(app.text('30 selected')).toBeVisible();
  await expect(app.text('400 of 401')).toBeVisible();
  const { pages } = await app.tap('Choose action').then(() => app.printed(item(page, 'Print list')));
  expect(pages.map((text) => text.match(/T-3\d\d/g).length)).toEqual([20, 10]);
  await app.tap('Back');
  await expect(app.text('The ticks on 30 animals will be cleared.')).toBeVisible();
});

test('a flock is put with a sire for 60 days in 12 taps, without his daughters', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-02-01T12:00-05:00');
  const taps = await tapsOf(page, async () => {
    await app.tap('Flock');
    await app.tapInDialog('Alta');
    await app.tap('Select');
    await app.tap('Select all');
    await act(app, page, 'Put with a sire');
    await app.tapRow('S-1');
    await expect(app.text('Close kin to the sire: 2')).toBeInViewport();
    await expect(app.text('D-1, D-2')).toBeInViewport();
    await app.radio('60 days').click();
    await app.tapInDialog('Save for 28');
    await expect(app.button('28 To check')).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(12);
  await app.open('D-30');
  await expect(app.text('With S-1 from Feb 1, 2027 to Apr 2, 2027').first()).toBeVisible();
});

test('400 are dosed in 6 taps; one dose is corrected, and the rest undone after a restart', async ({
  app,
  page,
}) => {
  const taps = await tapsOf(page, async () => {
    await app.tap('Select');
    await app.tap('Select all');
    await act(app, page, 'Treatment');
    await app.field('Product').click();
    await page.keyboard.type('Ivermectina');
    await app.tapInDialog('Save for 400');
    await expect(app.text('Treatment recorded for 400 animals.')).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(6);
  await app.open('S-2');
  await app.tapRow('Ivermectina');
  await expect(app.radio('Ivermectina')).toBeChecked();
  await app.field('Note').fill('2 ml');
  await app.tap('Save');
  await expect(app.text(/· 2 ml/)).toBeVisible();

  await page.reload();
  await app.menu('Undo: Treatment, 400 animals');
  await expect(app.text('• 399 treatments')).toBeVisible();
  await app.tapInDialog('Undo');
  await app.open('S-2');
  await app.tapRow('Ivermectina');
  await app.tap('Delete');
  await app.tapInDialog('Delete');
  await expect(app.text('Treatments')).toBeHidden();
});

test('a death with its cause takes 6 taps, and a dead animal is offered nothing more', async ({
  app,
  page,
}) => {
  const taps = await tapsOf(page, async () => {
    await search(page).click();
    await app.open('D-7');
    await app.tap('Actions');
    await item(page, 'Died').click();
    await app.radio('Fox').click();
    await app.tapInDialog('Save');
    await expect(app.text('Cause: Fox')).toBeVisible();
  });
  expect(taps).toBeLessThanOrEqual(6);
  for (const name of ['Mating check', 'Record mating', 'Actions'])
    await expect(app.button(name)).toBeHidden();
});

test('at the pen each further mating takes 2 taps, a check 1 and a birth 4', async ({ app, page }) => {
  async function further(days, tag, entry) {
    await page.clock.setFixedTime(Date.UTC(2027, 1, days, 17));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(search(page)).toBeFocused();
    return tapsOf(page, async () => {
      await page.keyboard.type(tag);
      await expect(page.getByTestId('work-row')).toHaveCount(1);
      await entry();
      await expect(search(page)).toHaveValue('');
    });
  }
  await page.clock.setFixedTime(Date.UTC(2027, 1, 1, 17));
  await app.tap('398 To mate');
  await search(page).fill('d-29');
  await app.tap('Record mating');
  await app.tap('Sire: Choose sire');
  await app.open('S-2');
  await app.tap('Save');

  const mate = () => app.tap('Record mating').then(() => app.tap('Save'));
  async function register() {
    await app.tap('Register cria');
    await app.field('Ear tag').click();
    await page.keyboard.type('C-1');
    await app.radio('Female').click();
    await app.tap('Save');
  }
  expect([
    await further(1, 'd-30', mate),
    await further(20, 'd-30', () => app.tap('Pregnant')),
    await further(343, 'd-30', register),
  ]).toEqual([2, 1, 4]);
  await app.tap('Back');
  await app.open('C-1');
  await expect(app.text('Flock: Alta')).toBeVisible();
  await expect(app.button(/^Sire.*S-2/)).toBeVisible();
});

test('a saved plan’s pen is started for one flock', async ({ app }) => {
  await app.menu('Breeding');
  await app.tap('Mating plan');
  await app.radio('Alta').click();
  await app.tap('Make plan');
  await app.tap('Save plan');
  await app.tap('Mating plan');
  await app.tap('Put them with him: S-1');
  await app.radio('45 days').click();
  await app.tapInDialog('Save for 15');
  await app.tap('Back');
  await expect(app.radio('To check 15')).toBeVisible();
});

test('a changed tag still finds its animal, unless it is removed as a slip', async ({ app, page }) => {
  await app.open('D-30');
  for (const tag of ['N-55', 'N-5']) {
    await app.tap('Edit');
    await app.field('Ear tag').fill(tag);
    if (tag === 'N-5') await app.tap('Clear: N-55');
    await app.tap('Save');
  }
  await app.home();
  await search(page).fill('n-55');
  await expect(app.rows()).toHaveCount(0);
  await search(page).fill('d-30');
  await expect(app.rows()).toHaveText([/N-5.*formerly D-30/]);
  await app.rows().click({ delay: 800 });
  await expect(app.text('Last: N-5')).toBeVisible();
  await app.tap('Back');
  await app.tap('Shearing');
  await app.field('Ear tag').fill('D-30');
  await app.field('Fleece weight (kg)').fill('2');
  await app.tap('Save and next');
  await expect(app.text(/^Saved N-5/)).toBeVisible();
});

test('a flock’s filter outlasts a birth in it but not the flock, and typing is not lost without a word', async ({
  app,
  page,
}) => {
  await app.tap('Flock');
  await app.tapInDialog('Alta');
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'C-1', born: new Date(Date.now() - 864e6).toJSON().slice(0, 10), dam: 'D-30' });
  await app.tap('Save');
  await app.home();
  await expect(app.text('31 of 402')).toBeVisible();
  await app.tap('Select');
  await app.tap('Select all');
  await act(app, page, 'Move to flock');
  await app.field('Flock').last().fill('Cumbre');
  await app.tapInDialog('Cancel');
  await app.tapInDialog('Keep editing');
  await app.tapInDialog('Save for 31');
  await expect(app.text('401 of 402')).toBeVisible();
  await app.tap('Select');
  await search(page).fill('s-2');
  await app.rows().click();
  await app.tap('Undo');
  await expect(app.text('31 selected')).toBeVisible();
});
