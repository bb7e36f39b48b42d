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
  async function bear(dam, tag, settleDoubts) {
    await tapInRow(page, dam, 'Register cria');
    await app.field('Ear tag').click();
    await app.field('Ear tag').fill(tag);
    await app.radio('Female').click();
    await app.tap('Save');
    await settleDoubts?.();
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
  expect(await tapsFor(page, () => mate('A', 'T'))).toBe(2);
  await mate('B', 'S');
  await app.tap('Mating plan');
  const { pages } = await app.printed('Pen list');
  expect(pages[0]).toMatch(/3 dams.*S · .*B\sBred · If pregnant.*0.00% Parent unknown.*T · .*A\sBred/s);

  await breedingOn('2027-02-16', 'To check 2');
  await tapInRow(page, 'A', 'Empty');
  await app.tap('Undo');
  expect(await tapsFor(page, () => tapInRow(page, 'A', 'Pregnant'))).toBe(1);
  await expect(app.radio('Due 1')).toBeVisible();
  await mateFromCheck('B', 'G');

  await breedingOn('2028-01-20');
  await expect(rowOf(page, 'A')).toContainText('11 days overdue');
  await bear('B', 'B1', async () => {
    await expect(app.text('Who is the sire of B1?')).toBeInViewport();
    await expect(app.button('S 353 days before')).toBeInViewport();
    await app.tap('G 338 days before');
  });

  // A is mated again before anyone has entered her birth.
  await breedingOn('2028-02-25');
  await mateFromCheck('A', 'S');
  await breedingOn('2028-03-01', 'Due 1');
  await expect(rowOf(page, 'A')).toHaveCount(0);
  await app.tap('Long overdue: 1');
  await expect(rowOf(page, 'A')).toContainText('What happened?');
  await bear('A', 'A1', async () => {
    await expect(app.text(/mated on Feb 25, 2028/)).toBeInViewport();
    await app.tap('Go back');
    await app.field('Date of birth').fill('2028-01-12');
    await expect(app.button('Sire: T')).toBeVisible();
    await app.tap('Save');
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
  await app.tap('Clear text');
  await app.tap('Plan the rest again');
  await expect(app.rows().first()).toContainText(/A.*Raise the limit of T/);
  await app.tap('Back');
  await app.tapInDialog('Keep editing');
  await app.tap('Change dams or sires');
  await expect(app.button('Make plan')).toBeVisible();
});

test('the saved plan opens, finds a sire’s dams and is edited; All ticks only those found', async ({
  app,
  page,
}) => {
  await app.importCsv(HERD);
  await app.menu('Breeding');
  for (const name of ['Mating plan', 'Choose dams', 'None']) await app.tap(name);
  for (const tag of ['A', 'B']) {
    await app.dialog().getByRole('searchbox').fill(tag);
    await app.tap('All');
  }
  for (const name of ['Done', 'Make plan', 'Save plan', 'Mating plan']) await app.tap(name);
  await expect(app.text('2 of 2 dams placed')).toBeVisible();
  await app.field('Search').fill('T');
  await expect(app.rows()).toHaveText([/A/]);
  await app.rows().click();
  await app.dialog().getByTestId('animal-row').filter({ hasText: /^.?G/u }).click();
  await app.tap('Back');
  await app.tapInDialog('Keep editing');
  await app.tap('Save plan');
  await expect(rowOf(page, 'A')).toContainText('Planned sire: G');
});

test('at the pen a search finds any dam, and a save clears it, keeps the keyboard and keeps the date', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-03-01T12:00'));
  await app.importCsv(HERD);
  await app.menu('Breeding');
  for (const name of ['Mating plan', 'Make plan', 'Save plan']) await app.tap(name);
  await expect(app.radio('To mate 3')).toBeChecked();
  async function atPen(tag, step, finish) {
    await app.field('Search').fill(tag);
    await tapInRow(page, tag, step);
    await finish?.();
    await expect(app.field('Search')).toHaveValue('');
    await expect(app.field('Search')).toBeFocused();
  }
  await atPen('A', 'Record mating', async () => {
    await app.field('Bred date').fill('2027-02-01');
    await app.tap('Save');
  });
  await atPen('B', 'Record mating', async () => {
    await expect(app.field('Bred date')).toHaveValue('2027-02-01');
    await app.chip('He stays with her for several days').click();
    await app.field('Last day with the sire').fill('2027-04-02');
    await app.tap('Save');
  });
  await atPen('A', 'Empty');
  await app.field('Search').fill('A');
  await expect(rowOf(page, 'A')).toContainText('Planned sire: T');
  await app.field('Search').fill('B');
  await expect(rowOf(page, 'B')).toContainText('due Jan 9, 2028 – Mar 9, 2028');
});

test('a dam with two open matings has one next step, and the form says what a status will store', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-06T12:00'));
  await app.tap('Load demo data');
  await app.open('Sami');
  for (const name of ['More', 'Record mating', 'Save']) await app.tap(name);
  await expect(app.text('Bred')).toBeVisible();
  await expect(app.button(/^(Register cria|Record mating|Pregnant|Empty|Aborted)$/)).toHaveText([
    'Register cria',
  ]);

  await app.tap('Edit');
  await app.radio('Lactating').click();
  await expect(
    app.text(/Feb 5, 2026 with DEMO-09 – Tupaq: its result will be "Gave birth".*show as Bred/s),
  ).toBeInViewport({ ratio: 1 });
});

test('Register cria fits the screen, keeps the sire for a month, and takes a death or a stillbirth', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-06T12:00'));
  await app.tap('Load demo data');
  await app.open('Sami');
  await app.tap('Register cria');
  for (const part of [app.text('Cria of DEMO-11 – Sami'), app.field('Birth weight (kg)')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(app.text(/Herdsire|Value|Ancestor only/)).toHaveCount(0);
  await app.tap('No tag yet');
  for (const name of ['Male', 'Died']) await app.radio(name).click();
  await expect(app.field('Date of death')).toBeInViewport({ ratio: 1 });
  await app.chip("I don't know the day").click();
  await app.tap('Save');
  await expect(app.text('Open')).toBeVisible();
  await app.tapRow('Cria: DEMO-11-2027');
  await expect(app.button('Sire DEMO-09 – Tupaq')).toBeVisible();
  await expect(app.text('Dead')).toBeVisible();

  await app.home();
  await app.open('Urpi');
  await app.tap('Register cria');
  await app.radio('Stillborn').click();
  await app.tap('Save');
  await expect(app.text('Stillborn · Jan 2027')).toBeVisible();
  await expect(app.text('Gave a stillborn cria')).toBeVisible();
  await app.home();
  await expect(app.text('21 of 26')).toBeVisible();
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
  await expect(app.button('Sire: Choose sire')).toBeVisible();
  await expect(app.text('You will be asked when you save.')).toBeVisible();
  await app.tap('Cancel');
  await app.tapInDialog('Discard');
  await app.tap('Edit');
  await app.radio('Sold').click();
  await app.tap('Save');
  expect((await app.printed()).pages[0]).toMatch(
    /Sold[^]*Mated Feb 5, 2026 with DEMO-09 – Tupaq. Due Jan 13, 2027/,
  );
});
