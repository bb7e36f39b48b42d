import { createLocale } from '@/i18n/locale';

import { expect, test } from './app';

const LONG_NAME = 'Snowmass Peruvian Legacy';

/** Four generations above animal 1. Animal n has the sire 2n and the dam 2n + 1. */
function family({ tag = (n) => `A-${n}`, name = 'Sumaq', parentOf = (n) => n } = {}) {
  const parent = (n) => (n < 32 && parentOf(n) ? tag(parentOf(n)) : '');
  const rows = Array.from({ length: 31 }, (_, index) => index + 1).map((n) =>
    [tag(n), name, 'Suri', n % 2 ? 'F' : 'M', parent(2 * n), parent(2 * n + 1)].join(),
  );
  return ['ear_tag,name,breed,sex,sire_tag,dam_tag', ...rows].join('\n');
}

async function openPedigree(app, t, csv, tag) {
  await app.menu(t.csv.title);
  await app.pick(csv, t.csv.pickFile);
  await app.tap(t.csv.importValid);
  await app.tap(t.action.done);
  await app.open(tag);
  await app.tap(t.pedigree.title);
}

test.use({ viewport: { width: 320, height: 640 } });

for (const locale of ['en-US', 'es-PE']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('long tags leave the names whole, and two generations in view', async ({ app }) => {
      const { t } = createLocale(locale);
      const tag = (n) => `WM-2024-${String(n).padStart(3, '0')}`;
      await openPedigree(app, t, family({ tag, name: LONG_NAME }), tag(1));

      const { sire, dam } = t.pedigree.grandparent;
      const relations = [t.field.sire, t.field.dam, sire.sire, sire.dam, dam.sire, dam.dam];
      for (const shown of [
        ...relations.map((relation, index) => app.button(`${relation}: ${tag(index + 2)} – ${LONG_NAME}`)),
        ...t.pedigree.generation.slice(0, 2).map(app.text),
        app.text(t.pedigree.earlier),
        app.text(t.pedigree.known(24, 24)),
      ]) {
        await expect(shown).toBeInViewport({ ratio: 1 });
      }
      const isCut = (names) =>
        names.some((name) => name.scrollWidth > name.clientWidth || name.scrollHeight > name.clientHeight);
      expect(await app.text(LONG_NAME).evaluateAll(isCut)).toBe(false);
    });
  });
}

test('one tap reaches the earlier generations, where a box opens its animal', async ({ app, page }) => {
  await openPedigree(app, createLocale('en').t, family(), 'A-1');
  await app.tapRow('Two more generations');
  await expect(app.text('Great-great-grandparents').first()).toBeInViewport();
  await expect(app.button('Dam: A-19 – Sumaq. Dam of A-9')).toBeInViewport({ ratio: 1 });
  await app.tap('Dam: A-31 – Sumaq. Dam of A-15');
  await expect(page.getByRole('heading', { name: 'A-31 – Sumaq' })).toBeVisible();
});

test('gaps and repeated ancestors are marked', async ({ app }) => {
  const halfSiblings = (n) => ({ 6: 4, 7: 0 })[n] ?? n;
  await openPedigree(app, createLocale('en').t, family({ parentOf: halfSiblings }), 'A-1');
  await expect(app.field(/^Dam's dam: Unknown/)).toBeInViewport({ ratio: 1 });
  await expect(app.button("Sire's sire: A-4 ×2 – Sumaq. Repeated")).toContainText('×2');
  await expect(app.button("Dam's sire: A-4 ×2 – Sumaq. Repeated")).toContainText('×2');
  await expect(app.button("Sire's dam: A-5 – Sumaq")).not.toContainText('×');
  await expect(app.text('18 of 24 ancestors known')).toBeInViewport();
});

test('an Unknown box adds that ancestor, by its name alone, and can be undone', async ({ app, page }) => {
  await openPedigree(app, createLocale('en').t, 'ear_tag,breed,sex\nA-1,Suri,F', 'A-1');
  await app.tapRow('Sire');
  await page.getByRole('searchbox').fill('Accoyo Legacy');
  await app.tap('Add an ancestor');
  await app.tapInDialog('Save');
  await expect(app.button('Sire: Accoyo Legacy')).toHaveText('SireAccoyo Legacy');
  await expect(page.getByRole('button', { name: /^Sire's dam: Unknown/ })).toBeVisible();
  await app.tap('Undo');
  await app.tapRow('Unknown');
  await expect(app.button('Add an ancestor')).toBeVisible();
  await expect(app.rows()).toHaveCount(0);
});

test('an ancestor named twice is one animal, and a corrected name shows no made-up tag', async ({
  app,
  page,
}) => {
  await openPedigree(
    app,
    createLocale('en').t,
    'ear_tag,breed,sex,dam_tag\nD-1,Suri,F,\nA-1,Suri,F,D-1',
    'A-1',
  );
  for (const [box, name] of [
    [/^Sire: Unknown/, 'Acoyo Legacy'],
    [/^Dam's sire: Unknown/, 'ACOYO-LEGACY'],
  ]) {
    await page.getByRole('button', { name: box }).click();
    await app.tap('Add an ancestor');
    await app.dialog().getByLabel('Name').fill(name);
    await app.tapInDialog('Save');
  }
  await expect(app.text(/^Acoyo Legacy is already in the book/)).toBeInViewport({ ratio: 1 });
  await app.tapInDialog('Same animal');
  await expect(app.button('Sire: Unknown. Add: Sire of Acoyo Legacy')).toBeAttached();
  await page.getByRole('button', { name: 'Sire: Acoyo Legacy ×2' }).first().click();
  await app.tap('Edit');
  await app.field('Name').fill('Accoyo Legacy');
  await app.tap('Save');
  await app.home();
  await app.open('A-1');
  const [sheet] = (await app.printed()).pages;
  expect(sheet).toContain('25.00%');
  expect(sheet).toContain('Accoyo Legacy');
  expect(sheet).not.toMatch(/oyo-Legacy/);
});

test('ancestors that are all that the book holds are listed', async ({ app }) => {
  await app.importCsv('ear_tag,breed,sex,ancestor_only\nP-1,Suri,M,yes');
  await expect(app.rows()).toHaveText([/P-1.*Ancestor only/]);
});

test('an ancestor that was added in a form goes when the form is discarded', async ({ app, page }) => {
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'A-1' });
  await page.getByRole('button', { name: /^Sire:/ }).click();
  await app.tap('Add an ancestor');
  await app.dialog().getByLabel('Name').fill('Accoyo Legacy');
  await app.tapInDialog('Save');
  await expect(app.button('Sire: Accoyo Legacy')).toBeVisible();
  await app.tap('Cancel');
  await app.tapInDialog('Discard');
  await expect(app.text('No animals yet')).toBeVisible();
});
