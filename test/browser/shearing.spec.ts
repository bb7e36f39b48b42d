import { readBackup } from '@/storage/backup/readBackup';

import { csvOf } from '../bookActions';
import { expect, test } from './app';

const DAY = '2027-11-15';
const poundsOf = (index) => (300 + index * 7) / 100;
const micronOf = (index) => 17 + ((index * 17) % 50) / 4;

async function shear(app, tag, weight) {
  await app.field('Ear tag').fill(tag);
  await app.field(/^Fleece weight/).fill(String(weight));
  await app.tap('Save and next');
}

test('50 fleeces in pounds, a restart and the lab’s results give one record each, the total and the order', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date(`${DAY}T12:00`));
  await app.importCsv(csvOf('A', 52));
  await app.menu('Settings');
  await app.radio('lb').click();
  await app.field('Contact line').fill('Macusani <951 000 000>');
  await app.tap('Save');
  await app.menu('Shearing');
  for (let index = 0; index < 50; index++) {
    if (index === 25) {
      await page.reload();
      await app.menu('Shearing');
      await expect(page.getByTestId('fleece').first()).toContainText('A-24');
    }
    if (index % 25 === 0) await app.field('Ear tag').click();
    await expect(app.field('Ear tag')).toBeFocused();
    await page.keyboard.type(`a${index}\n${poundsOf(index)}\n`);
    await expect(app.text(`A-${index}: ${poundsOf(index)} lb`)).toBeVisible();
  }
  await expect(app.text('Total 235.75 lb · mean 4.72 lb')).toBeVisible();
  await expect(app.button('Still to shear: 2')).toBeVisible();
  await app.tap('Back');

  const indexes = [...Array(50).keys()];
  await app.importCsv(
    ['Arete,Fecha,MDF', ...indexes.map((index) => `A-${index},${DAY},${micronOf(index)}`)].join('\n'),
  );
  await app.tap('Filter and sort');
  await app.radio('Coarsest first').click();
  await app.tap('Show 52');
  const coarsest = indexes.sort((a, b) => micronOf(b) - micronOf(a));
  for (const [place, index] of coarsest.slice(0, 6).entries()) {
    await expect(app.rows().nth(place)).toContainText(new RegExp(`A-${index}Suri · ${micronOf(index)}`));
  }

  const { records } = await readBackup(await app.backUp());
  expect(new Set(records.fiberRecords.map(({ animalId }) => animalId)).size).toBe(50);
  expect(records.fiberRecords.map(({ fleeceWeightKg, micron }) => Boolean(fleeceWeightKg && micron))).toEqual(
    Array(50).fill(true),
  );
  await app.open('A-1');
  await expect(page.getByTestId('fiber-row')).toHaveText([/3.07\slb21.25\sµmExtrafina/]);
  expect((await app.printed()).pages[0]).toMatch(/Macusani <951 000 000>[^]*\(lb\)[^]*3.07 21.25/);
});

test('nothing is guessed or replaced unasked, and Undo goes back', async ({ app, page }) => {
  await app.importCsv(csvOf('A', 3));
  await app.menu('Shearing');
  await shear(app, 'A', 2);
  await expect(app.text(/only part of a tag/)).toBeVisible();
  await shear(app, 'Z', 2);
  await expect(app.text('No animal in the herd has this ear tag.')).toBeVisible();
  await shear(app, 'A-1', 25);
  await expect(app.text(/from 0 to 10/)).toBeVisible();
  await expect(app.text('0 fleeces')).toBeVisible();

  await shear(app, 'A-1', '2,5');
  await expect(app.field('Ear tag')).toBeFocused();
  await shear(app, 'A-1', 3);
  await expect(app.dialog()).toContainText('2.5 kg');
  await app.tapInDialog('Replace');
  await expect(page.getByTestId('fleece')).toHaveText([/A-1: 3\skg/]);
  await expect(app.field('Ear tag')).toBeFocused();
  await app.tap('Undo: A-1');
  await expect(page.getByTestId('fleece')).toHaveText([/A-1: 2.5\skg/]);
  await app.tap('Undo: A-1');
  await app.tap('Put back');
  await expect(page.getByTestId('fleece')).toHaveText([/A-1: 2.5\skg/]);
  await app.tap('Undo: A-1');
  await expect(app.button('Still to shear: 3')).toBeVisible();

  await app.field('Shear date').fill('2026-11-15');
  await shear(app, 'A-2', 2);
  await expect(app.text('1 fleece')).toBeVisible();
  await app.field('Shear date').fill('2026-11-16');
  await expect(app.button('Still to shear: 2')).toBeVisible();
  await shear(app, 'A-2', 3);
  await expect(app.dialog()).toContainText('It already gave 2 kg on Nov 15, 2026');
});
