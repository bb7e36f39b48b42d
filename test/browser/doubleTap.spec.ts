import { expect, test } from './app';

/** Two real clicks on one spot. A locator's own click would wait until nothing covers its target. */
async function doubleTap(page, control, gapMs) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2] as const;
  if (gapMs === 0) {
    await page.mouse.dblclick(...spot);
  } else {
    await page.mouse.click(...spot);
    await page.waitForTimeout(gapMs);
    await page.mouse.click(...spot);
  }
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

for (const gapMs of [0, 50, 250]) {
  test.describe(`two taps ${gapMs} ms apart are one action`, () => {
    test('on "+", a parent field, a color and Save', async ({ app, page }) => {
      await app.tap('Load demo data');
      await expect(app.text('21 of 25')).toBeVisible();
      await doubleTap(page, app.button('Add animal'), gapMs);
      await expect(app.field('Ear tag')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);

      await app.fillAnimal({ tag: 'A-1' });
      await doubleTap(page, page.getByRole('button', { name: /^Sire:/ }), gapMs);
      await expect(app.dialog().getByRole('searchbox')).toBeVisible();
      await app.tapInDialog('Back');
      await doubleTap(page, app.radio('White'), gapMs);
      await expect(app.radio('White')).toBeChecked();

      await doubleTap(page, app.button('Save'), gapMs);
      await expect(page.getByRole('heading', { name: 'A-1', level: 2 })).toBeVisible();
      await expect(app.dialog()).toHaveCount(0);
      await app.tap('Herd list');
      await expect(app.text('22 of 26')).toBeVisible();
    });

    test('on a removable color, Delete all data and Delete everything', async ({ app, page }) => {
      await app.add({ tag: 'A-1' });
      await app.menu('Settings');
      const colors = page.getByRole('button', { name: /^Remove (?!demo)/ });
      await expect(colors).toHaveCount(11);
      await doubleTap(page, colors.first(), gapMs);
      await expect(colors).toHaveCount(10);

      await doubleTap(page, app.button('Delete all data'), gapMs);
      await app.field('Type DELETE to confirm').fill('DELETE');
      await doubleTap(page, app.button('Delete everything'), gapMs);
      await expect(app.text('All data deleted')).toBeVisible();
      await expect(app.text('No animals yet')).toBeVisible();
    });
  });
}

test('the second tap leaves the focus in a text field', async ({ app, page }) => {
  await app.tap('Add animal');
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.radio('Female').click();
  await app.field('Name').focus();
  await page.getByTestId('tap-shield').click();
  await expect(app.field('Name')).toBeFocused();
});
