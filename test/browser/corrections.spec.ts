// The second time: what a form does after a slip, a correction or a change elsewhere.
import { expect, test } from './app';

const at = (page, day) => page.clock.setFixedTime(new Date(`${day}T12:00`));

test('tapping Male and then Female changes nothing on a pregnant female', async ({ app }) => {
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'D' });
  await app.radio('Pregnant').click();
  await app.field('Bred date').fill('2026-02-10');
  await app.tap('Save');
  await app.tap('Edit');
  await app.radio('Male').click();
  await app.radio('Female').click();
  await app.tap('Save');
  await expect(app.text('Pregnant').first()).toBeVisible();
  await expect(app.text(/Feb 10, 2026/).first()).toBeVisible();
});

test('the form’s score is one entry for today, also when it repeats an old one or is corrected', async ({
  app,
  page,
}) => {
  async function score(value) {
    await app.tap('Edit');
    await app.radio(value).click();
    await app.tap('Save');
  }
  await at(page, '2026-06-01');
  await app.add({ tag: 'A' });
  await app.open('A');
  await score('4.5');
  await at(page, '2027-01-06');
  await score('4.5');
  await expect(app.button(/, 202\d \d/)).toHaveText([/Jan 6, 20274.5/, /Jun 1, 20264.5/]);
  await score('2.5');
  await expect(app.button(/, 202\d \d/)).toHaveText([/Jan 6, 20272.5/, /Jun 1, 20264.5/]);
});

test('an error goes once another field has fixed it, and the summary goes with the last one', async ({
  app,
}) => {
  await app.add({ tag: 'S', sex: 'Male', born: '2020-01-01' });
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'X', born: '2020-06-01', sire: 'S' });
  await app.radio('Bred').click();
  await app.field('Bred date').fill('2019-01-01');
  await app.tap('Save');
  await expect(app.text(/at least 12 months before/)).toBeVisible();
  await app.field('Date of birth').fill('2022-06-01');
  await expect(app.text(/at least 12 months before/)).toBeHidden();
  await expect(app.text(/marked in red/)).toBeVisible();
  await app.radio('Open').click();
  await expect(app.text(/marked in red/)).toBeHidden();
});

test('a birth can be a year or a month, and ticking the box by mistake loses no day', async ({
  app,
  page,
}) => {
  await at(page, '2027-01-06');
  await app.add({ tag: 'A', born: '2016-03-09' });
  await app.open('A');
  await app.tap('Edit');
  await app.chip("I don't know the day").click();
  await app.chip("I don't know the day").click();
  await expect(app.field('Date of birth')).toHaveValue('2016-03-09');
  await app.chip("I don't know the day").click();
  await app.radio('Mar').click();
  await app.field('Year of birth').fill('16');
  await app.tap('Save');
  await expect(app.text(/no such date/)).toBeVisible();
  await app.field('Year of birth').fill('2016');
  await app.tap('Save');
  await expect(app.text('Huacaya · Female · about 10 years')).toBeVisible();
  await expect(app.text('2016')).toBeVisible();
});

test('an old search does not hide a new animal, and a paper ancestor shows only in a search', async ({
  app,
}) => {
  await app.add({ tag: 'A-1' });
  await app.field('Search').fill('A-1');
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'B-1' });
  await app.tap('Save');
  await app.tap('Herd list');
  await expect(app.rows()).toHaveCount(2);
  await app.open('B-1');
  await app.tap('Edit');
  await app.chip('Ancestor only').click();
  await app.tap('Save');
  await app.tap('Herd list');
  await expect(app.rows()).toHaveText([/B-1.*Ancestor only/]);
  await app.field('Search').fill('');
  await expect(app.rows()).toHaveText([/A-1/]);
  await expect(app.text('1 of 1')).toBeVisible();
});

test('the mating check speaks up about its dam, and about a sire who has been made female', async ({
  app,
  page,
}) => {
  await at(page, '2027-01-06');
  await app.importCsv(`ear_tag,breed,sex,birth_date,status,repro_status,dam_tag
S,Suri,M,,,,
DEAD,Suri,F,,Dead,,
PREG,Suri,F,,,Pregnant,
YOUNG,Suri,F,2026-10-20,,,PREG`);
  for (const tag of ['DEAD', 'YOUNG']) {
    await app.open(tag);
    await expect(app.text('Reproductive status')).toBeVisible();
    await expect(app.button('Mating check')).toBeHidden();
    await app.home();
  }
  await app.open('PREG');
  await app.tap('Mating check');
  await expect(app.text(/recorded as pregnant/)).toBeVisible();
  await app.rows().first().click();
  await expect(app.text(/recorded as pregnant/)).toBeVisible();
  await app.tap('Sire S');
  await app.tap('Edit');
  await app.radio('Female').click();
  await app.tap('Save');
  await expect(app.button('Edit')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('The sire must be male, and S is female.')).toBeVisible();
  await expect(app.text('0.00%')).toHaveCount(0);
});

test('Set to Dead confirms, and her pregnancy stays in her history', async ({ app }) => {
  await app.importCsv('ear_tag,breed,sex,repro_status,dam_tag\nD,Suri,F,Pregnant,\nC,Suri,F,,D');
  await app.open('D');
  await app.tap('Delete');
  await app.tapInDialog('Set to Dead');
  await app.tapInDialog('Save');
  await expect(app.text('Death recorded for D.')).toBeVisible();
  await expect(app.text(/^Date left/)).toBeVisible();
  await expect(app.text(/^Pregnant · /)).toBeVisible();
});

test('a caution in the mating check shows the figure behind it', async ({ app }) => {
  // Two lines of brother and sister matings, which meet only seven generations up.
  const rows = ['A0,Suri,M,,', 'B0,Suri,F,,'];
  for (let i = 1; i <= 7; i++) {
    for (const [male, female] of ['SP', 'QD']) {
      const parents = i === 1 ? 'A0,B0' : `${male}${i - 1},${female}${i - 1}`;
      rows.push(`${male}${i},Suri,M,${parents}`, `${female}${i},Suri,F,${parents}`);
    }
  }
  await app.importCsv(['ear_tag,breed,sex,sire_tag,dam_tag', ...rows].join('\n'));
  await app.open('D7');
  await app.tap('Mating check');
  await app.field('Search').fill('S7');
  await expect(app.rows()).toHaveText([/0\.00%Caution25\.00% over all generations/]);
});

test('a chosen category outlasts a change of the birth, and a used tag names its animal', async ({ app }) => {
  await app.add({ tag: 'A-1', name: 'Sisa' });
  await app.tap('Add animal');
  await app.fillAnimal({ tag: 'a-1', sex: 'Male' });
  await app.radio('Wether').click();
  await app.field('Date of birth').fill('2020-02-01');
  await expect(app.radio('Wether')).toBeChecked();
  await app.tap('Save');
  await expect(app.text('It belongs to A-1 – Sisa.')).toBeInViewport();
});
