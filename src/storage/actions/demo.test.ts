import { afterEach, expect, test, vi } from 'vitest';

import { add, answering, backUp, edit } from '@test/bookActions';
import { folderDevice, launch, storedRecords } from '@test/folderDevice';
import { expectSoundHerd } from '@test/herdChecks';

import { makePlan } from '@/models/breeding/matingPlan';
import { currentDay } from '@/models/dates';
import { hasIssues } from '@/models/issues';
import { checkConditionEntry, checkFiberRecord } from '@/models/recordRules';
import { finish } from '@/models/steps';
import { fitToBreed, planCandidates, startingChoices } from '@/selectors/planChoices';
import { openingYear } from '@/selectors/report/count';
import { herdReport } from '@/selectors/report/herdReport';

import { readRows } from '../format/rows';
import { HerdBook } from '../herdBook';
import { createMemoryRepository } from '../memoryRepository';
import { loadDemo, removeDemo } from './demo';
import { findDemoLosses } from './demoLosses';
import { saveMating } from './matings';
import { setTodaysScore } from './records';

afterEach(() => vi.useRealTimers());

test.each(['2027-01-01', '2027-03-31', '2027-04-01', '2028-02-29', '2030-12-31'])(
  'the demo herd passes the rules on %s',
  async (day) => {
    vi.setSystemTime(new Date(`${day}T12:00`));

    const repository = createMemoryRepository();
    const book = await HerdBook.open(repository, folderDevice());
    await book.run(loadDemo);
    const { herd } = book.state;
    expect(herd.animals).toHaveLength(25);
    expectSoundHerd(herd.animals, currentDay());
    for (const [name, check] of Object.entries({
      fiberRecords: checkFiberRecord,
      conditionEntries: checkConditionEntry,
    })) {
      const { records } = readRows(name, await repository[name].list());
      expect(records.length).toBeGreaterThan(25);
      expect(records.filter((record) => hasIssues(check(record, herd.get(record.animalId), day)))).toEqual(
        [],
      );
    }
  },
);

test.each(['2027-01-01', '2027-02-20', '2027-03-31', '2027-04-02', '2027-12-31'])(
  'on %s it has figures, a report with a clip, and a plan that places every dam',
  async (today) => {
    vi.setSystemTime(new Date(`${today}T12:00`));
    const book = await HerdBook.open(createMemoryRepository(), folderDevice());
    await book.run(loadDemo);
    await Promise.all(['fiberRecords', 'matings'].map((name) => book.loadAll(name)));
    const { herd, histories } = book.state;
    const whole = {
      herd,
      today,
      fiber: histories.fiberRecords.byAnimal,
      matings: histories.matings.byAnimal,
    };
    const { count, clip, inherited } = finish(herdReport(whole, openingYear(herd, today), 'kg'));
    expect([count.total.born.length, count.total.closing.length, count.leftUndated.length]).toEqual([
      3, 21, 0,
    ]);
    expect(clip.animals.length).toBeGreaterThan(15);
    expect(inherited.at(-1).micron).toBeLessThan(inherited[0].micron);

    const { chosenDams: dams, chosenSires: sires } = planCandidates(
      fitToBreed(herd, today),
      startingChoices(herd),
      whole,
    );
    const { pairs, unplaced } = finish(makePlan(herd.pedigree, { dams, sires, fixed: new Map() }));
    expect([pairs.length > 6, unplaced]).toEqual([true, []]);
  },
);

test('it avoids real tags, and goes without harming a real offspring', async () => {
  const { book, device } = await launch();
  await add(book, 'demo-02');
  await book.run(loadDemo);
  const sire = book.state.herd.withTag('DEMO-03');
  await edit(book, sire.id, { name: 'Renamed' });
  await book.run(setTodaysScore(sire.id, 5));
  await add(book, 'REAL', { sireId: sire.id, damId: 'demo-02' }, 3);
  await book.run(removeDemo);
  expect(storedRecords(device)).toMatchObject({
    animals: [{ earTag: 'REAL', sireId: null, damId: 'demo-02' }, { earTag: 'demo-02' }],
    conditionEntries: [{ animalId: 'REAL' }],
    fiberRecords: [],
  });
});

test('an animal retagged as the breeder’s own stays with what she entered, and its invented records go', async () => {
  const { book, device } = await launch();
  await book.run(loadDemo);
  const { id } = book.state.herd.withTag('DEMO-10');
  await edit(book, id, { earTag: 'A-101' });
  await book.run(setTodaysScore(id, 5));
  await book.run(removeDemo);
  expect(storedRecords(device)).toMatchObject({
    animals: [{ earTag: 'A-101', sireId: null, isDemo: false }],
    conditionEntries: [{ score: 5 }],
    fiberRecords: [],
  });
});

test('the demo animals that she changed are named, and so is each link from either side', async () => {
  const { book } = await launch();
  await add(book, 'REAL', { sex: 'M' });
  await book.run(loadDemo);
  const idOf = (tag) => book.state.herd.withTag(tag).id;
  vi.setSystemTime(Date.now() + 1000);
  await edit(book, idOf('DEMO-05'), { sireId: 'REAL' });
  await edit(book, idOf('DEMO-15'), { earTag: 'MINE' });
  const { edited, links } = (await book.preview(findDemoLosses)).losses;
  expect(edited).toMatchObject([{ earTag: 'DEMO-05' }]);
  expect(
    links.flatMap(({ kind, animal, demo }) =>
      kind === 'offspring' ? `${animal.earTag} ${demo.earTag}` : [],
    ),
  ).toEqual(['REAL DEMO-05', 'MINE DEMO-21', 'MINE DEMO-23']);
});

test('a demo dam and a mating that the breeder made her own stay, and the links that go are named', async () => {
  const { book, device } = await launch();
  await add(book, 'REAL', { sex: 'M' });
  await book.run(loadDemo);
  const mating = storedRecords(device).matings.find(({ damId }) => book.state.herd.get(damId).damId);
  await edit(book, mating.damId, { earTag: 'MINE' });
  await answering(book, saveMating({ ...mating, sireId: 'REAL' }), ({ presentSireId }) => presentSireId);
  await backUp(book);
  const { links } = (await book.preview(findDemoLosses)).losses;
  expect(links.map(({ kind, animal }) => `${animal.earTag} ${kind}`)).toEqual(
    expect.arrayContaining(['MINE sire', 'MINE dam']),
  );
  await book.run(removeDemo);
  expect(storedRecords(device).matings).toMatchObject([{ id: mating.id, sireId: 'REAL' }]);
  expect(book.state.status.unsaved.changes).toBe(1);
});
