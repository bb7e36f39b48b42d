import { afterEach, expect, test, vi } from 'vitest';

import { answering, edit, editing } from '@test/bookActions';
import { cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';

import { UNKNOWN_SIRE, YES } from '@/models/doubts';

afterEach(() => vi.useRealTimers());

const [A, B, unknown] = ['A', 'B', null].map((sireId) => (first, fields) => mating(sireId, first, fields));
const [pregnant, empty, aborted, stillborn] = ['pregnant', 'empty', 'aborted', 'stillborn'].map(
  (result) => (count) => found(result, count),
);
const until = (last, fields) => ({ lastDate: day(last), ...fields });
const born = (count, fields) => cria('C', day(count), fields);
const notedPregnant = (count) => ({ notedOn: count });

// prettier-ignore
const CASES = [
  ['just mated', [A(0)], 5, 'Bred', 'toCheck A from 14'],
  ['never checked', [A(0)], 290, 'Bred', 'due A'],
  ['found empty', [A(0, empty(15))], 16, 'Open', 'toMate'],
  ['mated again when found empty', [A(0, empty(15)), B(15)], 16, 'Bred', 'toCheck B from 29'],
  ['empty after a repeat', [A(0), B(15, empty(30))], 31, 'Open', 'toMate'],
  ['aborted with an unchecked repeat', [A(0, aborted(55)), A(7)], 300, 'Open', 'toMate'],
  ['a stillbirth', [A(0, stillborn(340))], 341, 'Open', 'toMate from 355'],
  ['the second sire took', [A(0, empty(15)), B(15, pregnant(45)), born(355)], 356, 'Lactating', 'toMate from 370', 'B'],
  ['either sire may have', [A(0), B(15, pregnant(45)), born(355)], 356, 'Lactating', 'toMate from 370', 'ask A or B'],
  ['a birth though found empty', [A(0, empty(15)), born(342)], 343, 'Lactating', 'toMate from 357', 'ask A'],
  ['mated again with no birth entered', [A(0, pregnant(30)), B(360)], 365, 'Bred', 'toCheck B from 374, due A'],
  ['that birth by its month', [A(0, pregnant(30)), B(360), cria('C', '2027-01')], 380, 'Bred', 'toCheck B', 'A'],
  ['a birth left at today', [A(0, pregnant(30)), B(360, pregnant(378)), born(380)], 380, 'Pregnant', 'due B', 'bornAfterNextMating, A'],
  ['her cria died', [A(0), born(342, { status: 'Dead', leftDate: day(356) })], 357, 'Open', 'toMate', 'A'],
  ['her cria is weaned', [A(0), born(342)], 600, 'Open', 'toMate', 'A'],
  ['a birth from a range', [A(0, until(60)), born(396)], 397, 'Lactating', 'toMate from 411', 'A'],
  ['empty within a range', [A(0, until(60, empty(30)))], 300, 'Bred', 'due A'],
  ['a range of unknown sires', [A(0), unknown(20, until(80)), born(365)], 366, 'Lactating', 'toMate from 380', 'ask A or ?'],
  ['empty long after a pregnancy', [A(0, pregnant(30)), B(200, empty(215))], 216, 'Open', 'toMate'],
  ['no birth recorded', [A(0, pregnant(30))], 430, 'Open', 'toMate'],
  ['a noted pregnancy and the next mating', [notedPregnant(0), B(18)], 20, 'Bred', 'toCheck B from 32, due ?'],
  ['the cria of that pregnancy', [notedPregnant(0), B(18), born(1)], 34, 'Bred', 'toCheck B', '?'],
  ['a noted pregnancy of a known mating', [A(0), notedPregnant(60)], 61, 'Pregnant', 'due A'],

  ['long overdue', [A(0, pregnant(30))], 400, 'Pregnant', 'longOverdue A'],
  ['still with the sire when found empty', [A(0, until(60, empty(30)))], 31, 'Bred', 'toCheck A from 44'],
  ['empty well after a range', [A(0, until(60, empty(74)))], 75, 'Open', 'toMate'],
  ['found pregnant after a later mating failed', [A(0, pregnant(40)), B(10, empty(25))], 41, 'Pregnant', 'due A'],
  ['pregnant and empty on one day', [A(0, pregnant(30)), B(10, empty(30))], 30, 'Pregnant', 'due A'],
  ['mated again after being found pregnant', [A(0, pregnant(30)), B(80)], 100, 'Bred', 'toCheck B, due A'],
  ['two matings of a season found pregnant', [A(0, pregnant(30)), B(35, pregnant(60))], 61, 'Pregnant', 'due B'],
  ['empty next season, with no birth entered', [A(0, pregnant(30)), B(357, empty(374))], 375, 'Pregnant', 'due A'],
  ['an early birth', [A(0), born(300)], 301, 'Lactating', 'toMate from 315', 'ask A'],
  ['a birth known by its year', [A(0, pregnant(30)), cria('C', '2027')], 350, 'Pregnant', 'due A', 'ask A'],
  ['a sire who stays the year round', [A(0, until(365)), born(345)], 360, 'Bred', 'toCheck A', 'A'],
];

test.each(CASES)('%s', async (_, records, today, status, list, sire) => {
  const book = await newFarm();
  const asked = [];
  for (const record of records) {
    on(record.notedOn ?? today);
    const action = 'notedOn' in record ? editing(book, 'D', { reproStatus: 'Pregnant' }) : record;
    const outcome = await answering(book, action, ({ asks }) => (asks === 'forSire' ? UNKNOWN_SIRE : YES));
    expect(outcome.kind).toBe('done');
    asked.push(...outcome.asked);
  }
  on(today);
  expect(await screensOf(book)).toMatchObject({ status, list });

  const questions = asked.map(({ candidates, issue }) =>
    candidates ? `ask ${candidates.map(({ sireId }) => sireId ?? '?').join(' or ')}` : issue.code,
  );
  const registered = book.state.herd.get('C');
  const filledIn =
    registered && !asked.some(({ candidates }) => candidates) ? [registered.sireId ?? '?'] : [];
  expect([...questions, ...filledIn].join(', ')).toBe(sire ?? '');
});

test('a tui is in no list until she is mated or grown, and a dam that has left is in none', async () => {
  const book = await newFarm();
  await edit(book, 'D', { birthDate: day(-400) });
  expect(await screensOf(book)).toMatchObject({ status: 'NotApplicable', list: '' });
  on(340);
  expect(await screensOf(book)).toMatchObject({ status: 'Open', list: 'toMate' });
  on(20);
  await book.run(A(0, empty(15)));
  expect(await screensOf(book)).toMatchObject({ status: 'Open', list: 'toMate' });
  await edit(book, 'D', { status: 'Culled' });
  expect((await screensOf(book)).list).toBe('');
});
