import { expect, test } from './app';

const numbers = (page) => page.getByTestId('number-row').filter({ visible: true });

const HERD = `ear_tag,breed,sex,birth_date,status,dam_tag,left_date
D-1,Suri,F,2020,Active,,
C-1,Suri,M,2026-02-10,Active,D-1,
C-2,Suri,F,2026-03-05,Active,,
V-1,Suri,M,2021,Sold,,`;

test('the count leads to its animals and to what is missing, and follows each mend', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2026-12-20T12:00'));
  await app.menu('Herd report');
  await expect(app.text(/^No animals in this period/)).toBeVisible();
  await expect(app.text(/^Weigh the fleeces under Shearing/)).toBeVisible();
  await app.tap('Back');
  await app.importCsv(HERD);
  await app.menu('Herd report');
  const total = async () =>
    (await numbers(page).allTextContents())
      .slice(0, 7)
      .map((row) => row.match(/\d+/)[0])
      .join(' ');
  await expect.poll(total).toBe('1 2 0 0 0 0 3');

  await app.tapRow('Add each date');
  await app.rows().click();
  await app.tap('Edit');
  await app.field('Date left').fill('2026-03-31');
  await app.tap('Save');
  await expect(app.text(/^Date left/)).toBeVisible();
  await expect(app.button('Save')).toBeHidden();
  await app.tap('Back');
  await expect(app.rows()).toHaveCount(0);
  await app.tap('Back');
  await expect.poll(total).toBe('2 2 0 0 1 0 3');
  await expect(app.text('Add each date')).toBeHidden();

  await app.tap('Whole year');
  await app.radio('Mar').click();
  await expect.poll(total).toBe('3 1 0 0 1 0 3');
  await app.tapRow(/^Born/);
  await expect(app.text('Born · Mar 2026')).toBeVisible();
  await expect(app.rows()).toHaveText([/C-2/]);
  await app.tap('Back');
  const { pages } = await app.printed();
  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('Total 3 1 0 0 0 0 1 0 3');
});

test('a sire’s figure is the same everywhere, follows a corrected test, and moves the plan with his limit', async ({
  app,
  page,
}) => {
  await app.tap('Load demo data');
  await app.menu('Herd report');
  await expect(page.getByRole('img', { name: /^Inherited fineness/ })).toBeVisible();
  await app.tapRow('Best sires');
  await expect(app.rows().first()).toContainText('finer');
  const [, tag, figure] = (await app.rows().first().innerText()).match(/(DEMO-\d+).*\n(Crias [^\n]*)/s);
  await app.rows().first().click();
  const onCard = app.text(`${figure} than the herd's`);
  await expect(onCard).toBeVisible();
  expect((await app.printed()).pages.join(' ')).toContain(figure.normalize('NFKC'));
  await page.getByTestId('fiber-row').first().click();
  await app.field(/^Micron/).fill('39');
  await app.tap('Save');
  await expect(app.text(/^Crias .* coarser/)).toBeVisible();
  await expect(onCard).toBeHidden();
  await app.home();

  await app.menu('Breeding');
  await app.tap('Mating plan');
  await app.tap('New plan');
  await app.tap(/^Show more/);
  const estimate = app.text(/^Estimate: Crias/);
  const before = await estimate.textContent();
  for (const other of await app.field(new RegExp(`^Most dams for (?!${tag})`)).all()) await other.fill('0');
  await expect(estimate).not.toHaveText(before);
  await app.tap('Make plan');
  await expect(app.text('Expected crias')).toBeVisible();
});

test('Dams to review gives its reasons, and Select culls just those', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2027-06-15T12:00'));
  await app.tap('Load demo data');
  await app.menu('Herd report');
  await app.tapRow('Dams to review');
  await expect(app.rows().filter({ hasText: 'Sisa' })).toContainText(
    'No cria in two seasons · Over 11 years',
  );
  const count = await app.rows().count();
  await app.tap('Select');
  await app.tap('Select all');
  await app.tap('Choose action');
  await page.getByRole('menuitem', { name: 'Cull' }).click();
  await app.tapInDialog(`Save for ${count}`);
  await expect(app.rows()).toHaveCount(0);
  await app.tap('Back');
  await expect(numbers(page).filter({ hasText: /^Culled/ })).toContainText(`−${count}`);
});
