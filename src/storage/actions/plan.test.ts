import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { add, edit, ordering } from '@test/bookActions';
import { breedingBook, day, found, mating, newFarm, on } from '@test/breedingYear';
import { english } from '@test/importing';

import { penList } from '@/documents/pdf/penList';
import { makePlan } from '@/models/breeding/matingPlan';
import { finish } from '@/models/steps';
import { fitToBreed, planCandidates, startingChoices } from '@/selectors/planChoices';
import { fixedPairs, plannedDams, reviewPlan } from '@/selectors/savedPlan';
import { rankSires } from '@/selectors/sireRanking';

import { loadDemo } from './demo';
import { savePlan } from './plan';
import { deleteAnimal } from './removal';

let book;
beforeEach(async () => (book = await newFarm()));
afterEach(() => vi.useRealTimers());

const linesOf = ({ pairs, unplaced }) =>
  [
    ...pairs.map(({ dam, sire }) => `${dam.earTag} ${sire.earTag}`),
    ...unplaced.map(({ dam, reason }) => `${dam.id} ${reason}`),
  ].sort();

async function newPlan({ fixed = [], damIds, ...choices } = {}) {
  const breeding = await breedingBook(book);
  const { herd, today } = breeding;
  const setup = planCandidates(
    fitToBreed(herd, today),
    { ...startingChoices(herd, damIds), ...choices },
    breeding,
  );
  const request = { dams: setup.chosenDams, sires: setup.chosenSires, fixed: new Map(fixed), ...choices };
  const plan = finish(makePlan(herd.pedigree, request));
  return { ...setup, lines: linesOf(plan), save: () => book.run(savePlan(plan, request.fixed)) };
}

async function saved() {
  const breeding = await breedingBook(book);
  const { herd, plans, today } = breeding;
  const dams = plannedDams(herd, plans, today);
  const plan = finish(reviewPlan(herd, dams, today));
  const { html } = penList(plan, breeding, { settings: book.state.settings, locale: english, today });
  return { plan, lines: linesOf(plan), fixed: fixedPairs(dams), html };
}

test('white goes with white in even shares, unless colors may mix or a color has no sire', async () => {
  await edit(book, 'B', { fiberColor: 'Brown' });
  for (const [tag, fiberColor] of [
    ['E', 'White'],
    ['F', 'White'],
    ['G', 'Black'],
  ])
    await add(book, tag, { fiberColor });
  const limitsOf = ({ chosenSires }) => chosenSires.map(({ limit }) => limit);
  const apart = await newPlan();
  expect([apart.lines, limitsOf(apart)]).toEqual([
    ['D A', 'E A', 'F A', 'G B'],
    [3, 1],
  ]);
  expect(limitsOf(await newPlan({ mixesColors: true }))).toEqual([2, 2]);
  expect((await newPlan({ fixed: [['G', 'A']] })).lines).toContain('G A');
  expect(await newPlan({ ticked: new Map([['B', false]]) })).toMatchObject({
    lines: ['D A', 'E A', 'F A', 'G A'],
    groups: [{ joined: 'colored' }],
  });
  const { herd } = book.state;
  expect(
    finish(rankSires(herd, herd.get('G'), day(0))).map(({ animal, group }) => `${animal.id} ${group}`),
  ).toEqual(['B fit', 'A otherColor']);
});

test('a real dam never gets a demo sire', async () => {
  await book.run(loadDemo);
  for (const id of ['A', 'B']) await book.run(deleteAnimal(id));
  expect([(await newPlan()).lines, (await saved()).lines]).toEqual([['D noSire'], []]);
});

test('a dam mated this season is left out, and marked on paper if ticked or further on', async () => {
  await add(book, 'E');
  on(179);
  await book.run(mating('A', 0, found('pregnant', 30)));
  expect(await newPlan()).toMatchObject({ chosenDams: [{ id: 'E' }], matedCount: 1 });
  await (await newPlan({ ticked: new Map([['D', true]]) })).save();
  expect((await saved()).html).toContain('Pregnant · Due Jan 8, 2027');
  on(180);
  expect((await newPlan()).chosenDams).toHaveLength(2);
});

test('a saved plan stays whole through matings, old or new, and an edit, until its season ends', async () => {
  await add(book, 'SURI', { breed: 'Suri' });
  await (await newPlan({ fixed: [['D', 'B']] })).save();
  on(240);
  for (const action of [mating('A', -400), mating('B', 5, found('empty', 20))]) await book.run(action);
  const { plan, lines, fixed, html } = await saved();
  expect([lines, [...fixed]]).toEqual([['D B', 'SURI notYet'], [['D', 'B']]]);
  expect(html).toMatch(/2 dams.*B · 1 dam.*Not placed · 1 dam.*SURI/s);
  await book.run(savePlan(plan, fixed, { isEdit: true }));
  on(241);
  expect(await saved()).toMatchObject({ lines: [], fixed: new Map() });
  await (await newPlan({ damIds: ['D'] })).save();
  expect((await book.countRecords()).counts.plannedSires).toBe(1);
});

test('a plan for some dams keeps the others’ pairs', async () => {
  await add(book, 'E');
  await (
    await newPlan({
      fixed: [
        ['D', 'A'],
        ['E', 'A'],
      ],
    })
  ).save();
  await (await newPlan({ damIds: ['E'], fixed: [['E', 'B']] })).save();
  expect((await saved()).lines).toEqual(['D A', 'E B']);
});

test.each([
  ['her breed is corrected', () => edit(book, 'D', { breed: 'Suri' }), 'D sireGone'],
  ['he turns out to be female', () => edit(book, 'B', { sex: 'F' }), 'D sireGone'],
  ['he is sold', () => book.run(ordering(['B'], 'sell')), 'D sireGone'],
  ['he is deleted', () => book.run(deleteAnimal('B')), 'D notYet'],
])('a dam is unplaced when %s', async (_, change, line) => {
  await (await newPlan({ fixed: [['D', 'B']] })).save();
  await change();
  expect((await saved()).lines).toEqual([line]);
});

test('a new parent link shows in the saved plan and on paper', async () => {
  await (await newPlan({ fixed: [['D', 'B']] })).save();
  await edit(book, 'D', { sireId: 'B' });
  const { plan, html } = await saved();
  expect([[...plan.relinked], html]).toEqual([['D'], expect.stringContaining('25.00% <b>Too close')]);
});

test('the pen list leads with the six-generation figure, as the screen does', async () => {
  const breeding = await breedingBook(book);
  const [dam, sire] = ['D', 'A'].map((id) => breeding.herd.get(id));
  const pairs = [{ dam, sire, inbreeding: { sixGenerations: 0.01, allGenerations: 0.03 } }];
  const { html } = penList({ pairs, unplaced: [] }, breeding, {
    settings: book.state.settings,
    locale: english,
    today: day(0),
  });
  expect(html).toMatch(/<td>1\.00%.*3\.00% over all generations/s);
});
