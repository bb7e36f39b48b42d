import { expect, test, vi } from 'vitest';

import { anAnimal } from '@test/animals';
import { add, aFiberRecord, backUp, csvOf, importText, planOf } from '@test/bookActions';
import { filesIn, launch, storedRecords } from '@test/folderDevice';
import { english } from '@test/importing';

import { inSlices } from '@/models/pace';

import { done } from './actions/action';
import { makeBackup } from './actions/backup';
import { exportWorkbook } from './actions/export';
import { importRows } from './actions/import';
import { prepareRestore } from './actions/restore';
import { readBackup } from './backup/readBackup';

vi.mock('@/models/bookLimits', async (original) => ({
  ...(await original()),
  MAX_ANIMALS: 1300,
  MAX_OTHER_RECORDS: 3,
}));

const WORK = {
  backup:
    async ({ book }) =>
    (pace) =>
      book.preview(makeBackup, pace),
  export:
    async ({ book }) =>
    (pace) =>
      book.preview(exportWorkbook(english), pace),
  async import({ book }) {
    const plan = await planOf(book, csvOf('N', 1100));
    return (pace) => book.run(importRows(plan, 'import'), pace);
  },
  async restore({ book, session }) {
    const other = (await launch()).book;
    await importText(other, csvOf('R', 1100));
    const prepared = await book.preview(prepareRestore(await readBackup(await backUp(other))));
    return (pace) => session.restore(prepared, pace);
  },
};

test.each(Object.keys(WORK))(
  '%s can be cancelled at each of its pauses, and then changes nothing',
  async (name) => {
    const app = await launch();
    await add(app.book, 'A', {}, 3);
    const work = await WORK[name](app);
    const snapshot = () => [
      storedRecords(app.device),
      filesIn(app.device.root),
      app.book.state.herd,
      app.book.state.status,
    ];
    const before = snapshot();
    for (let allowed = 0; ; allowed++) {
      let pauses = 0;
      const outcome = await work(inSlices(undefined, () => pauses++ === allowed));
      if (outcome.kind !== 'failed') return expect([pauses, allowed > 5]).toEqual([allowed, true]);
      expect([outcome.cause, ...snapshot()]).toEqual(['cancelled', ...before]);
    }
  },
);

test('a book at its limit refuses more, and still takes a correction', async () => {
  const { book, device } = await launch();
  const write = async (change) => (await book.run(async () => done(change))).cause;
  const fleeces = (...ids) => ({ fiberRecords: { save: ids.map((id) => aFiberRecord(id, 'A')) } });
  await add(book, 'A');
  expect([await write(fleeces('1', '2')), await write(fleeces('3', '4'))]).toEqual([undefined, 'bookFull']);
  expect([await write(fleeces('3')), await write(fleeces('4')), await write(fleeces('1'))]).toEqual([
    undefined,
    'bookFull',
    undefined,
  ]);
  expect((await importText(book, csvOf('N', 1300))).cause).toBe('bookFull');
  expect(await write({ animals: { save: [anAnimal('B')] } })).toBeUndefined();
  expect(storedRecords(device).animals).toHaveLength(2);
});
