import { afterEach, describe, expect, test, vi } from 'vitest';

import { add, aFiberRecord, aMating, edit, ordering, recordsFor } from '@test/bookActions';
import { bytesIn, damagePage, launch, storedCounts, storedRecords } from '@test/folderDevice';
import { english } from '@test/importing';

import { animalPdf } from '@/documents/pdf/animalPdf';
import { categoryOn } from '@/models/category';
import { currentDay } from '@/models/dates';
import { unfitnessOf } from '@/models/fitness';
import { finish } from '@/models/steps';
import { datedNewestFirst } from '@/selectors/history';
import { rankSires } from '@/selectors/sireRanking';

import { done } from './action';
import { saveFiberRecord, setTodaysScore } from './records';
import { deleteAnimal } from './removal';

const setClock = (day) => vi.setSystemTime(new Date(`${day}T12:00`));
afterEach(() => vi.useRealTimers());

describe('category', () => {
  const shown = (book, id) => categoryOn(book.state.herd.get(id), currentDay());

  test('a male registered at birth is a fit adult three years later, on his sheet too, with no write', async () => {
    setClock('2027-01-06');
    const { book, device } = await launch();
    await add(book, 'D');
    await add(book, 'M', { sex: 'M', birthDate: '2027-01-06', category: null });
    expect(shown(book, 'M')).toBe('Cria');
    const stored = bytesIn(device.root);

    setClock('2030-01-06');
    const { herd, settings } = (await launch(device.root)).book.state;
    expect(finish(rankSires(herd, herd.get('D'), currentDay()))).toMatchObject([
      { group: 'fit', unfitness: null },
    ]);
    const source = {
      herd,
      settings,
      conditionEntries: [],
      fiberRecords: [],
      today: currentDay(),
      locale: english,
    };
    expect(
      animalPdf({
        matings: [],
        ...source,
        animal: herd.get('M'),
      }).html,
    ).toContain('<dd>Adult Male</dd>');
    expect(bytesIn(device.root)).toBe(stored);
  });

  test('a birth date added later makes a male too young, and he then grows by his age', async () => {
    setClock('2027-01-06');
    const { book } = await launch();
    await add(book, 'M', { sex: 'M', category: null });
    await edit(book, 'M', { birthDate: '2026-12-16' });
    expect(unfitnessOf(book.state.herd.get('M'), currentDay())).toBe('tooYoung');
    setClock('2028-02-01');
    expect(shown(book, 'M')).toBe('Tui');
  });

  test.each([
    ['a date', (book) => book.run(ordering(['M'], 'sell'))],
    ['no date', (book) => edit(book, 'M', { status: 'Sold' })],
  ])('an animal that leaves with %s keeps that day’s', async (_, leave) => {
    setClock('2027-01-06');
    const { book } = await launch();
    await add(book, 'M', { sex: 'M', birthDate: '2027-01-01', category: null });
    setClock('2028-02-01');
    await leave(book);
    setClock('2031-01-01');
    await edit(book, 'M', { name: 'Inti' });
    expect(shown(book, 'M')).toBe('Tui');
  });

  test('an edit under a wrong clock does not age an animal for good', async () => {
    setClock('2027-01-06');
    const { book } = await launch();
    await add(book, 'M', { sex: 'M', birthDate: '2026-01-01', category: null });
    setClock('2040-01-01');
    await edit(book, 'M', { name: 'Inti' });
    setClock('2027-01-06');
    expect(shown(book, 'M')).toBe('Tui');
  });
});

test('a parent under a year old and births too close are asked about, and not refused', async () => {
  setClock('2026-06-15');
  const { book } = await launch();
  await add(book, 'Y', { sex: 'M', birthDate: '2025-07-01' });
  await add(book, 'D');
  await add(book, 'C', { damId: 'D', birthDate: '2022-01-10' });
  async function doubtsAbout(fields) {
    const { kind, asked } = await add(book, 'NEW', fields);
    await book.run(deleteAnimal('NEW'));
    return [kind, ...asked.map(({ issue }) => issue.code)];
  }
  expect(await doubtsAbout({ sireId: 'Y' })).toEqual(['done', 'parentUnderAge']);
  expect(await doubtsAbout({ damId: 'D', birthDate: '2022-11-09' })).toEqual(['done', 'birthsTooClose']);
  expect(await doubtsAbout({ damId: 'D', birthDate: '2022-11-10' })).toEqual(['done']);
  expect(await doubtsAbout({ damId: 'D', birthDate: '2022' })).toEqual(['done']);
});

describe('a wrong clock', () => {
  test.each([null, 'Adult Female', 'Tui'])(
    'at 2035 makes no young animal an adult for good, with %s chosen',
    async (category) => {
      setClock('2035-01-01');
      const { book } = await launch();
      await add(book, 'A', { birthDate: '2025-10-01', category });
      expect(categoryOn(book.state.herd.get('A'), '2027-01-06')).toBe('Tui');
    },
  );

  test('is not needed for a cria with no date of birth to grow up', async () => {
    setClock('2027-01-06');
    const { book } = await launch();
    await add(book, 'A', { category: 'Cria' });
    const days = ['2027-09-05', '2027-09-06', '2030-01-06'];
    expect(days.map((day) => categoryOn(book.state.herd.get('A'), day))).toEqual([
      'Cria',
      'Tui',
      'Adult Female',
    ]);
  });

  test('at 2010, only changed dates are checked', async () => {
    const { book } = await launch();
    await add(book, 'A', { birthDate: '2018-02-01', reproStatus: 'Bred', bredDate: '2026-02-01' });
    await book.run(saveFiberRecord(aFiberRecord('f', 'A')));
    setClock('2010-01-01');
    expect((await edit(book, 'A', { name: 'Killa' })).kind).toBe('done');
    expect([book.state.herd.get('A').name, categoryOn(book.state.herd.get('A'), currentDay())]).toEqual([
      'Killa',
      'Adult Female',
    ]);
    expect((await book.run(saveFiberRecord(aFiberRecord('f', 'A', { micron: 20 })))).kind).toBe('done');
    expect((await edit(book, 'A', { birthDate: '2018-02-02' })).issues.birthDate.code).toBe('futureDate');
  });

  test('a score saved in 2040 does not stay the latest, nor swallow an equal one', async () => {
    const { book } = await launch();
    setClock('2040-01-01');
    await add(book, 'A', {}, 3);
    setClock('2027-01-06');
    await book.run(setTodaysScore('A', 3));
    const entries = datedNewestFirst(await recordsFor(book, 'conditionEntries', 'A'), currentDay());
    expect(entries.map(({ date }) => date)).toEqual(['2027-01-06', '2040-01-01']);
  });
});

describe('a shear date has one record', () => {
  test('which a second entry completes, but does not overwrite', async () => {
    const { book, device } = await launch();
    await add(book, 'A');
    const save = (id, fields) => book.run(saveFiberRecord(aFiberRecord(id, 'A', fields)));
    await save('weight', { micron: null });
    await save('lab', { fleeceWeightKg: null });
    expect((await save('again', { micron: 25 })).doubt.issue.code).toBe('replacesMeasures');
    expect(storedRecords(device).fiberRecords).toMatchObject([
      { id: 'weight', fleeceWeightKg: 2.4, micron: 19.5 },
    ]);
    await save('earlier', { shearDate: '2024-11-15' });
    expect((await save('earlier', {})).issues.shearDate.code).toBe('dateTaken');
  });
});

describe('damage', () => {
  test('on a fiber page leaves the animal editable, and is named when its records are needed', async () => {
    const first = await launch();
    await add(first.book, 'A');
    await first.book.run(saveFiberRecord(aFiberRecord('f', 'A')));
    damagePage(first.device, 'fiber_records');
    const { book } = await launch(first.device.root);
    expect((await edit(book, 'A', { name: 'Killa' })).kind).toBe('done');
    expect((await book.run(setTodaysScore('A', 3))).kind).toBe('done');
    expect(await book.load('fiberRecords', ['A'])).toMatchObject({ kind: 'failed', cause: 'damaged' });
  });

  test('to an offspring’s record leaves its parent protected', async () => {
    const first = await launch();
    await add(first.book, 'DAM');
    await add(first.book, 'CRIA', { damId: 'DAM' });
    first.device.sql.raw.exec(`UPDATE animals SET json = substr(json, 2) WHERE id = 'CRIA'`);
    const { book } = await launch(first.device.root);
    expect((await book.run(deleteAnimal('DAM'))).block).toBe('damagedOffspring');
    expect((await edit(book, 'DAM', { sex: 'M' })).issues.sex.code).toBe('sexAgainstRecords');
  });
});

test('matings protect a sire, bound both births, and go with their dam', async () => {
  const { book, device } = await launch();
  await add(book, 'D');
  await add(book, 'S', { sex: 'M' });
  await book.run(async () => done({ matings: { save: [aMating('m', 'D', 'S', { date: '2025-02-01' })] } }));
  expect((await book.run(deleteAnimal('S'))).block).toBe('matings');
  for (const id of ['D', 'S']) {
    expect((await edit(book, id, { birthDate: '2025-03' })).issues.birthDate.code).toBe('bornAfterRecords');
  }
  await book.run(deleteAnimal('D'));
  await book.run(deleteAnimal('S'));
  expect(storedCounts(device)).toEqual([0, 0, 0, 0, 0, 0]);
});
