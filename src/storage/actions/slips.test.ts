import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { answering, edit, ordering, planOf, recordsFor } from '@test/bookActions';
import { breedingBook, cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';

import { matingAsShown } from '@/models/breeding/damHistory';
import { likelyBredDate } from '@/models/breeding/statusEntry';
import { NO } from '@/models/doubts';
import { historyOf } from '@/selectors/damHistories';
import { timelineOfSire } from '@/selectors/timeline';

import { saveMating } from './matings';
import { deleteRecord } from './records';
import { saveStillbirth } from './stillbirth';

let book;
const shown = () => screensOf(book);
const history = async () => historyOf(book.state.herd.get('D'), await breedingBook(book));
const record = (...matings) => Promise.all(matings.map((each) => book.run(each)));
const fatesOf = async (id) =>
  timelineOfSire(book.state.herd.get(id), await breedingBook(book)).map(({ fate }) => fate);
/** With the bred date that the form fills in. */
const setStatus = async (reproStatus) =>
  edit(book, 'D', { reproStatus, bredDate: likelyBredDate(await history()) });
const correct = async (id, fields) =>
  book.run(saveMating({ ...matingAsShown(await history(), id), ...fields }));
const PREGNANT_A = mating('A', 0, found('pregnant', 59));

beforeEach(async () => (book = await newFarm()));
afterEach(() => vi.useRealTimers());

test.each([
  ['a later mating that failed', [mating('B', 15, found('empty', 29))], 343, 'Open'],
  ['an unchecked repeat', [mating('B', 7)], 100, 'Open'],
  ['next season’s mating', [mating('B', 360)], 380, 'Open'],
  ['next season’s mating of five days ago', [mating('B', 360)], 365, 'Open'],
  ['nothing else', [], 343, 'Lactating'],
])(
  'with a pregnancy and %s, setting the status back restores every record',
  async (_, others, today, slip) => {
    on(today);
    await record(PREGNANT_A, ...others);
    const [before, records] = [await shown(), await recordsFor(book, 'matings', 'D')];
    await setStatus(slip);
    expect((await shown()).status).toBe(slip);
    await setStatus(before.status);
    expect(await recordsFor(book, 'matings', 'D')).toEqual(records);
  },
);

test('Open is taken back months later, but an old check or birth is not overwritten', async () => {
  on(60);
  await record(PREGNANT_A);
  await setStatus('Open');
  on(150);
  await setStatus('Pregnant');
  expect((await shown()).timeline).toEqual([`${day(0)} A pregnant`]);
  on(343);
  await setStatus('Lactating');
  on(369);
  await setStatus('Bred');
  expect(await shown()).toMatchObject({ status: 'Bred', timeline: ['null ? unchecked', `${day(0)} A born`] });

  book = await newFarm();
  on(89);
  await record(mating('A', 0, found('empty', 15)));
  await setStatus('Pregnant');
  expect((await shown()).timeline).toEqual(['null ? pregnant', `${day(0)} A empty`]);
});

test.each([day(341), '2027-01'])(
  'a stillbirth of %s ends a pregnancy ticked later, and deleting it undoes that',
  async (date) => {
    on(343);
    await record(mating('A', 0, found('pregnant', 343)), mating('B', 7));
    const before = await shown();
    await answering(book, saveStillbirth('lost', 'D', date));
    expect([(await shown()).status, await fatesOf('A'), await fatesOf('B')]).toEqual([
      'Open',
      ['stillborn'],
      ['closed'],
    ]);
    await book.run(deleteRecord('matings', 'lost'));
    expect(await shown()).toEqual(before);
  },
);

test.each([
  ['a stillbirth', () => answering(book, saveStillbirth('lost', 'D', day(353))), 'stillborn'],
  ['a noted pregnancy', () => setStatus('Pregnant'), 'pregnant'],
])('%s outlasts the correction of a mating that was entered after it', async (_, enter, fate) => {
  on(355);
  await enter();
  const before = await shown();
  await record(mating('A', 0));
  await correct('A0', { date: day(1) });
  await book.run(deleteRecord('matings', 'A0'));
  expect(await shown()).toEqual(before);

  await record(mating('A', 0));
  await correct('A0', found('empty', 14));
  await record(mating('B', 14));
  expect([await fatesOf('A'), await fatesOf('B')]).toEqual([['empty'], [fate]]);
});

test('a mating that an abortion seemed to end is still offered at the birth', async () => {
  on(423);
  await record(mating('A', 0, found('aborted', 85)), mating('B', 81));
  expect((await book.run(cria('C', day(423)))).doubt.candidates).toMatchObject([{ sireId: 'B' }]);
});

test('Lactating does not end a pregnancy that was short of term when it was noted', async () => {
  on(275);
  await setStatus('Lactating');
  on(284);
  await record(mating('A', 0, found('pregnant', 284)));
  expect(await shown()).toMatchObject({ status: 'Pregnant', list: 'due A' });
});

test('a stillbirth asks about a pregnancy that was noted after it, and an import warns', async () => {
  on(40);
  await setStatus('Pregnant');
  const { rows } = await planOf(book, `arete,raza,sexo,nacimiento,madre\nC,Huacaya,H,${day(0)},D`);
  expect(rows[0].problems).toMatchObject([{ level: 'warning', issue: { code: 'pregnantSinceBirth' } }]);
  await answering(book, saveStillbirth('lost', 'D', day(0)), () => NO);
  expect(await shown()).toMatchObject({ status: 'Open', timeline: ['null ? stillborn'] });
});

test('what was set with the clock ahead is marked, and loses no check', async () => {
  on(397);
  await record(PREGNANT_A);
  await setStatus('Lactating');
  on(60);
  expect(await shown()).toMatchObject({
    status: 'Pregnant',
    timeline: [`${day(0)} A pregnant`, 'null ? future'],
  });
  on(30);
  expect(await shown()).toMatchObject({ status: 'Bred', timeline: [`${day(0)} A future`, 'null ? future'] });
});

test('a dead dam is not among her sire’s pregnant ones', async () => {
  on(60);
  await record(PREGNANT_A, ordering(['D'], 'die'));
  expect(await fatesOf('A')).toEqual(['lapsed']);
});
