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
    await expect(app.rows().nth(place)).toContainText(
      new RegExp(`A-${index}ActiveSuri · ${micronOf(index)}`),
    );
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
  await expect(app.text(/No tag is exactly this/)).toBeVisible();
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

test('Undo outlasts the screen, takes the whole entry, and Put back makes no second fleece', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.importCsv('ear_tag,breed,sex\nA-040,Suri,F\nA-2,Suri,F');
  await app.menu('Shearing');
  await app.field('Ear tag').fill('A-40');
  await expect(app.button('A-040')).toBeVisible();
  await shear(app, 'A-040', 2.5);
  await expect(app.text(/^Saved A-040, 2.5\skg/)).toBeInViewport({ ratio: 1 });
  await shear(app, 'A-040', 3);
  await app.tapInDialog('Replace');
  await app.tap('Micron and staple length');
  await app.field('Micron (µm)').fill('19');
  await shear(app, 'A-2', 5);
  await expect(app.text(/^Saved A-2, 5\skg/)).toBeInViewport({ ratio: 1 });
  await app.tap('Back');

  await app.menu('Shearing');
  await app.tap('Undo: A-040');
  await expect(page.getByTestId('fleece')).toHaveText([/A-040: 2.5\skg/, /A-2: 5\skg/]);
  await app.tap('Undo: A-2');
  await shear(app, 'A-2', 6);
  await app.tap('Put back');
  await expect(app.text(/A-2 has been changed or used since/)).toBeVisible();
  await app.tap('Back');
  const { records } = await readBackup(await app.backUp());
  expect(records.fiberRecords).toMatchObject([{ fleeceWeightKg: 2.5 }, { fleeceWeightKg: 6, micron: null }]);
});

test('a new day, a later fleece, an animal that has left and a weight of 0 are asked about', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(new Date(`${DAY}T18:00`));
  await app.importCsv('ear_tag,breed,sex,status\nA-1,Suri,F,\nA-2,Suri,F,Sold');
  await app.menu('Shearing');
  await expect(app.field('Shear date')).toHaveValue(DAY);
  await page.clock.setFixedTime(new Date('2027-11-16T07:00'));
  await shear(app, 'A-1', 2);
  await expect(app.dialog()).toContainText('A new day has begun');
  await app.tapInDialog('Yes');
  await expect(app.text('1 fleece')).toBeVisible();
  await expect(app.field('Shear date')).toHaveValue('2027-11-16');

  await app.field('Shear date').fill(DAY);
  await shear(app, 'A-1', 2);
  await expect(app.dialog()).toContainText('It already gave 2 kg on Nov 16, 2027');
  await app.tapInDialog('Go back');
  await shear(app, 'A-2', 0);
  for (const question of ['has left the farm', 'The fleece weighs 0']) {
    await expect(app.dialog()).toContainText(question);
    await app.tapInDialog('Save anyway');
  }
  await expect(page.getByTestId('fleece')).toHaveText([/A-2: 0\skg/]);
});
