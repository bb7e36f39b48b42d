import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { add, answering, csvOf, edit, importText, ordering, recordsFor } from '@test/bookActions';
import { breedingBook, cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';
import { launch } from '@test/folderDevice';

import { currentDay } from '@/models/dates';
import { blankOrder } from '@/models/group/order';
import { Herd } from '@/models/herd';
import { historyOf } from '@/selectors/damHistories';
import { takeBackStored } from '@/storage/undo/storedUndo';

import { screenGroup } from './group';
import { saveTreatment } from '../records';

let book;
const tags = (animals) => animals.map(({ earTag }) => earTag).join(' ');
const get = (id) => book.state.herd.get(id);

/** Who goes in, and who is left out for which reason. */
async function screened(ids, action, fields = {}) {
  const { suited, unsuited, doubted } = await book.preview(
    screenGroup(ids, { ...blankOrder(action, currentDay()), ...fields }),
  );
  return Object.fromEntries(
    [['suited', suited], ...unsuited, ...doubted].map(([key, some]) => [key, tags(some)]),
  );
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  book = await newFarm();
  await add(book, 'E');
});
afterEach(() => vi.useRealTimers());

test('a sale names those that it does not suit, and is undone whole after a restart', async () => {
  const first = await launch();
  book = first.book;
  await add(book, 'D');
  await add(book, 'E', { birthDate: '2025' });
  await add(book, 'Dead', { status: 'Dead' });
  await add(book, 'New', { arrivalDate: day(-2) });
  await add(book, 'Scored', {}, 3);
  const before = book.state.herd.animals;
  const ids = before.map(({ id }) => id);
  const sale = { date: day(-5), buyer: 'Feria', salePrice: 420 };
  expect(await screened(ids, 'sell', sale)).toEqual({
    suited: 'D E',
    notOnFarm: 'Dead',
    notYetHere: 'New',
    laterRecords: 'Scored',
  });
  await book.run(ordering(ids, 'sell', sale));
  expect(get('E')).toMatchObject({
    status: 'Sold',
    leftDate: day(-5),
    buyer: 'Feria',
    salePrice: 420,
    saleCurrency: 'PEN',
  });
  expect(get('Scored').status).toBe('Active');

  await first.device.sql.closeAsync();
  on(6);
  ({ book } = await launch(first.device.root));
  expect(book.state.status.undo.group).toEqual({ action: 'sell', animals: 2 });
  await book.run(takeBackStored);
  expect(book.state.herd.animals).toEqual(before);
});

test('one animal’s death keeps the undo of the last change to many, and its cause goes when it is set back', async () => {
  await book.run(ordering(['D', 'E'], 'move', { flock: 'Madres' }));
  await book.run(ordering(['D'], 'die', { cause: 'Fox', buyer: 'nobody' }));
  expect(get('D')).toMatchObject({ status: 'Dead', cause: 'Fox', buyer: null, saleCurrency: null });
  expect(tags((await book.run(takeBackStored)).kept)).toBe('D');
  expect(get('E').flock).toBeNull();
  await edit(book, 'D', { status: 'Active' });
  expect(get('D')).toMatchObject({ leftDate: null, cause: null, flock: 'Madres' });
});

test('a flock keeps one spelling, which moving all of it can change', async () => {
  await book.run(ordering(['D'], 'move', { flock: 'Crías' }));
  await book.run(ordering(['E'], 'move', { flock: 'crias' }));
  await add(book, 'F', { flock: 'CRIAS' });
  expect(book.state.herd.flocks).toEqual(['Crías']);
  expect(await screened(['A', 'D'], 'move', { flock: 'crias' })).toEqual({ suited: 'A', inFlock: 'D' });
  await book.run(ordering(['D', 'E', 'F'], 'move', { flock: 'CRÍAS' }));
  expect(book.state.herd.flocks).toEqual(['CRÍAS']);
});

test('a treatment is entered once, also late for an animal sold since, and its product is offered again', async () => {
  on(10);
  await book.run(ordering(['E'], 'sell', { date: day(8) }));
  await book.run(ordering(['D'], 'treat', { product: 'Ivermectina', date: day(5), note: '1 ml' }));
  const dose = { product: 'ivermectina', date: day(5) };
  expect(await screened(['A', 'D', 'E'], 'treat', dose)).toEqual({ suited: 'A E', recorded: 'D' });
  await book.run(ordering(['A', 'D', 'E'], 'treat', dose));
  await book.run(ordering(['A', 'E'], 'treat', { product: 'ADE' }));
  expect((await recordsFor(book, 'treatments', 'E')).map(({ product }) => product)).toEqual(['Ivermectina']);
  expect(
    (await book.preview(async ({ readProducts }) => ({ kind: 'read', all: await readProducts() }))).all,
  ).toEqual(['ADE', 'Ivermectina']);
  expect((await book.run(ordering(['A'], 'treat'))).issues.product).toEqual({ code: 'required' });
});

test('close kin are left out unless she insists, and insisting on one doubt leaves the others', async () => {
  await add(book, 'Daughter', { sireId: 'B', birthDate: '2022' });
  await add(book, 'Suri', { breed: 'Suri' });
  await add(book, 'Tui', { birthDate: day(-400) });
  await add(book, 'Cria', { birthDate: day(-40) });
  const ids = book.state.herd.animals.map(({ id }) => id);
  const pen = { sireIds: ['A', 'B'], lastDate: day(60) };
  expect(await screened(ids, 'mate', pen)).toEqual({
    suited: 'D E',
    male: 'A B',
    tooYoungToMate: 'Cria',
    closeKin: 'Daughter',
    otherBreed: 'Suri',
    young: 'Tui',
  });
  expect((await screened(ids, 'mate', { ...pen, insistsOn: ['closeKin'] })).suited).toBe('D Daughter E');
  await book.run(ordering(['D'], 'mate', pen));
  expect(await screened(['D'], 'mate', pen)).toEqual({ suited: '', recorded: 'D' });
  on(3);
  expect(await screened(['D'], 'mate', pen)).toEqual({ suited: '', withSire: 'D' });
});

test.each([
  ['pregnant', 'Pregnant'],
  ['empty', 'Open'],
])('with two sires, a check of %s speaks for both', async (action, status) => {
  await book.run(ordering(['D', 'E'], 'mate', { sireIds: ['A', 'B'], lastDate: day(60) }));
  on(90);
  await book.run(ordering(['D', 'E'], action, { date: day(80) }));
  expect((await screensOf(book)).status).toBe(status);
  on(370);
  const { asked } = await answering(book, cria('C', day(370)), () => 'B');
  expect(asked[0].candidates.map(({ sireId }) => sireId).sort()).toEqual(['A', 'B']);
});

test('a check that is entered late goes to the mating of its own day, and overrules no later result', async () => {
  on(60);
  await book.run(mating('A', 0));
  await book.run(mating('B', 30, found('pregnant', 50)));
  expect(await screened(['D', 'E'], 'empty', { date: day(45) })).toEqual({
    suited: '',
    laterResult: 'D',
    notMated: 'E',
  });
  expect(await screened(['D', 'E'], 'pregnant', { date: day(5) })).toEqual({
    suited: '',
    tooEarly: 'D',
    noMatingOnRecord: 'E',
  });
  await book.run(ordering(['D'], 'empty', { date: day(20) }));
  expect((await screensOf(book)).timeline).toEqual([`${day(30)} B pregnant`, `${day(0)} A empty`]);
});

test('a pregnancy that is entered before its mating finds it', async () => {
  on(90);
  await book.run(ordering(['D', 'E'], 'pregnant', { date: day(80), insistsOn: ['noMatingOnRecord'] }));
  await book.run(ordering(['D', 'E'], 'mate', { sireIds: ['A'], date: day(0), lastDate: day(60) }));
  expect(await screensOf(book)).toMatchObject({ status: 'Pregnant', list: 'due A' });
});

test('a pen that is entered after its crias asks about each', async () => {
  on(400);
  await book.run(cria('C', day(360)));
  const { asked } = await answering(
    book,
    ordering(['D', 'E'], 'mate', { sireIds: ['A'], date: day(0), lastDate: day(60) }),
    () => 'A',
  );
  expect([asked.length, get('C').sireId]).toEqual([1, 'A']);
  await book.run(takeBackStored);
  expect(get('C').sireId).toBeNull();
});

test.each(['sell', 'move'])('%s for 500 among 5,000 rebuilds the herd once', async (action) => {
  await importText(book, csvOf('N', 5000));
  const ids = book.state.herd.animals.slice(100, 600).map(({ id }) => id);
  const rebuilds = vi.spyOn(Herd.prototype, 'changed');
  const { suited } = await book.run(ordering(ids, action, { flock: 'Alta', date: day(-1) }));
  expect([suited.length, rebuilds.mock.calls.length]).toEqual([500, 1]);
  rebuilds.mockRestore();
});

test('a pen ends when the sire leaves, whichever is entered first, and goes on if that was a slip', async () => {
  on(70);
  await book.run(ordering(['D'], 'mate', { sireIds: ['A'], date: day(0), lastDate: day(90) }));
  await screensOf(book);
  await book.run(ordering(['A'], 'die', { date: day(5) }));
  await book.run(ordering(['E'], 'mate', { sireIds: ['A'], date: day(0), lastDate: day(90) }));
  await book.run(ordering(['D', 'E'], 'empty'));
  const statuses = async () =>
    breedingBook(book).then((all) => ['D', 'E'].map((id) => historyOf(get(id), all).reproStatus));
  expect(await statuses()).toEqual(['Open', 'Open']);
  await edit(book, 'A', { status: 'Active' });
  expect(await statuses()).toEqual(['Bred', 'Bred']);
});

test('a cria born too long after its dam’s pen lost its sire is asked about', async () => {
  await book.run(ordering(['D'], 'mate', { sireIds: ['A'], lastDate: day(90) }));
  on(406);
  await book.run(ordering(['A'], 'sell', { date: day(5) }));
  expect((await book.run(cria('C', day(406)))).doubt).toMatchObject({ asks: 'forSire' });
});

test('a wrong Empty and a wrong last day are corrected for the whole pen', async () => {
  await book.run(ordering(['D', 'E'], 'mate', { sireIds: ['A'] }));
  on(31);
  await book.run(ordering(['D', 'E'], 'empty'));
  on(32);
  expect(await screened(['D', 'E'], 'pregnant')).toEqual({ suited: '', foundEmpty: 'D E' });
  await book.run(ordering(['D', 'E'], 'pregnant', { insistsOn: ['foundEmpty'] }));
  await book.run(
    ordering(['D', 'E'], 'mate', {
      sireIds: ['A'],
      date: day(0),
      lastDate: day(10),
      insistsOn: ['otherLastDay'],
    }),
  );
  expect(await recordsFor(book, 'matings', 'E')).toMatchObject([
    { sireId: 'A', lastDate: day(10), result: 'pregnant' },
  ]);
});

test('a treatment that is moved past the animal’s death is asked about', async () => {
  await book.run(ordering(['D'], 'treat', { product: 'ADE' }));
  await book.run(ordering(['D'], 'die'));
  on(9);
  const [dose] = await recordsFor(book, 'treatments', 'D');
  expect((await book.run(saveTreatment({ ...dose, date: day(9) }))).doubt.issue.code).toBe('afterLeaving');
});
