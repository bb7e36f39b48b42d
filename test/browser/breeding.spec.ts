import { csvOf } from '../bookActions';
import { drive, expect, test } from './app';

const HERD = `ear_tag,breed,sex,category,sire_tag
G,Suri,M,Adult Male,
S,Suri,M,Herdsire,
T,Suri,M,Herdsire,G
A,Suri,F,,S
B,Suri,F,,T
K,Suri,F,,`;

/** Counts the presses that some work takes. */
async function tapsFor(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.onpointerdown = () => window.taps++;
  });
  await work();
  return page.evaluate(() => window.taps);
}

const rowOf = (page, tag) =>
  page.getByTestId('work-row').filter({ has: page.getByText(tag, { exact: true }) });
const tapInRow = (page, tag, name) => rowOf(page, tag).getByRole('button', { name, exact: true }).click();

test('two seasons give every cria its sire and figure, also after a restart and a restore', async ({
  app,
  page,
  browser,
  baseURL,
}) => {
  async function breedingOn(day, part) {
    await page.clock.setFixedTime(new Date(`${day}T12:00`));
    await page.reload();
    await app.menu('Breeding');
    if (part) await app.radio(part).click();
  }
  async function mate(tag, sire) {
    await tapInRow(page, tag, 'Record mating');
    await expect(app.button(`Sire: ${sire}`)).toBeVisible();
    await app.tap('Save');
    await expect(rowOf(page, tag)).toHaveCount(0);
  }
  async function bear(dam, tag, finishForm) {
    await tapInRow(page, dam, 'Register cria');
    await app.field('Ear tag').click();
    await app.field('Ear tag').fill(tag);
    await app.radio('Female').click();
    await finishForm?.();
    await app.tap('Save');
    await expect(app.text(`${tag} is registered.`)).toBeVisible();
  }
  async function mateFromCheck(dam, sire) {
    await app.tap('Back');
    await app.open(dam);
    await app.tap('Mating check');
    await app.open(sire);
    await app.tap('Record mating');
    await app.tap('Save');
    await expect(app.text(`Mating recorded for ${dam}.`)).toBeVisible();
  }

  await page.clock.setFixedTime(new Date('2027-02-01T12:00'));
  await app.importCsv(HERD);
  const planning = await tapsFor(page, async () => {
    await app.menu('Breeding');
    await app.tap('Mating plan');
    await app.tap('Make plan');
    await expect(app.text('3 of 3 dams placed')).toBeVisible();
    await app.tap('Save plan');
    await expect(app.radio('To mate 3')).toBeChecked();
  });
  expect(planning).toBe(5);
  const { pages } = await app.printed('Pen list');
  expect(pages[0]).toMatch(/S · .*B 0.00% Parent unknown[^]*T · .*A 0.00%/s);
  expect(await tapsFor(page, () => mate('A', 'T'))).toBe(2);
  await mate('B', 'S');

  await breedingOn('2027-02-16', 'To check 2');
  await tapInRow(page, 'A', 'Empty');
  await app.tap('Undo');
  expect(await tapsFor(page, () => tapInRow(page, 'A', 'Pregnant'))).toBe(1);
  await expect(app.radio('Due 1')).toBeVisible();
  await mateFromCheck('B', 'G');

  await breedingOn('2028-01-20');
  await expect(rowOf(page, 'A')).toContainText('11 days overdue');
  await bear('B', 'B1', async () => {
    await expect(app.button('Sire: Choose sire')).toBeVisible();
    await app.tap('Save');
    await expect(app.text('Choose the sire, or Unknown.')).toBeInViewport();
    await expect(app.radio('S · 353 days before')).toBeInViewport();
    await app.radio('G · 338 days before').click();
  });

  // A is mated again before anyone has entered her birth.
  await breedingOn('2028-02-25');
  await mateFromCheck('A', 'S');
  await breedingOn('2028-03-01');
  await expect(rowOf(page, 'A')).toContainText('What happened?');
  await bear('A', 'A1', async () => {
    await expect(app.text(/mated again on Feb 25, 2028/)).toBeInViewport();
    await app.field('Date of birth').fill('2028-01-12');
    await expect(app.button('Sire: T')).toBeVisible();
  });
  await breedingOn('2029-02-01');
  expect(await tapsFor(page, () => bear('A', 'A2'))).toBeLessThanOrEqual(5);

  async function expectCrias(shown) {
    for (const [tag, sire, figure] of [
      ['A1', 'T', '0.00%'],
      ['B1', 'G', '12.50%'],
      ['A2', 'S', '25.00%'],
    ]) {
      await shown.open(tag);
      await expect(shown.button(`Sire ${sire}`)).toBeVisible();
      await expect(shown.text(figure)).toBeVisible();
      await shown.home();
    }
  }
  await page.reload();
  await expectCrias(app);
  const otherPage = await browser.newPage();
  await otherPage.goto(baseURL);
  const other = drive(otherPage);
  await other.restore(await app.backUp());
  await expectCrias(other);
});

test('a dam can be moved, and the rest is planned around her', async ({ app }) => {
  await app.importCsv(HERD);
  await app.menu('Breeding');
  await app.tap('Mating plan');
  for (const sire of ['S', 'T']) await app.field(`Most dams for ${sire} (Suri)`).fill('1');
  await app.tap('Make plan');
  await expect(app.text('2 of 3 dams placed')).toBeVisible();
  await app.open('K');
  await app.rows().filter({ hasText: /^.?T/u }).last().click();
  await expect(app.text('Fixed')).toBeVisible();
  await app.tap('Plan the rest again');
  await expect(app.rows().first()).toContainText(/A.*Raise the limit of T/);
  await app.tap('Back');
  await expect(app.button('Make plan')).toBeVisible();
});

test('the list keeps its place while a mating is recorded', async ({ app, page }) => {
  await app.importCsv(`${csvOf('D', 60)}\nS,Suri,M`);
  await app.menu('Breeding');
  for (const name of ['Mating plan', 'Make plan', 'Save plan']) await app.tap(name);
  await expect(async () => {
    await page.getByTestId('work-row').evaluateAll((rows) => {
      const upToWanted = rows.filter((row) => Number(/\d+/.exec(row.textContent)) <= 30);
      upToWanted.at(-1).scrollIntoView();
    });
    await expect(rowOf(page, 'D-31')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await tapInRow(page, 'D-30', 'Record mating');
  await app.tap('Save');
  await expect(rowOf(page, 'D-30')).toHaveCount(0);
  await expect(rowOf(page, 'D-31')).toBeInViewport();
});

test('a dam sold pregnant has her mating on the sheet, and an early birth says why no sire is filled in', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-06T12:00'));
  await app.tap('Load demo data');
  await app.open('Sami');
  await app.tap('Register cria');
  await app.field('Date of birth').fill('2026-12-01');
  await expect(app.radio('DEMO-09 – Tupaq · 299 days before')).not.toBeChecked();
  await app.tap('Cancel');
  await app.tapInDialog('Discard');
  await app.tap('Edit');
  await app.radio('Sold').click();
  await app.tap('Save');
  expect((await app.printed()).pages[0]).toMatch(
    /Sold[^]*Mated Feb 5, 2026 with DEMO-09 – Tupaq. Due Jan 13, 2027/,
  );
});
