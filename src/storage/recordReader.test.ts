import { expect, test } from 'vitest';

import { add, aFiberRecord } from '@test/bookActions';
import { launch } from '@test/folderDevice';

import { done } from './actions/action';

const write = (book, fiberRecords) => book.run(async () => done({ fiberRecords }));

test('reading every fleece lets a save go first, pauses when unwanted, and misses no change', async () => {
  const { book: writer, device } = await launch();
  await add(writer, 'A');
  const records = Array.from({ length: 4500 }, (_, i) => aFiberRecord(`f${i}`, 'A'));
  await write(writer, { save: records });
  const { book } = await launch(device.root);
  const fiber = () => book.state.histories.fiberRecords;

  let pages = 2;
  await book.loadAll('fiberRecords', () => pages-- > 0);
  const loading = book.loadAll('fiberRecords');
  const [changed, added] = ['f1', 'new'].map((id) => aFiberRecord(id, 'A', { micron: 33 }));
  await write(book, { save: [changed, added], remove: ['f0'] });
  expect(fiber().isWhole).toBe(false);
  await loading;
  expect(fiber().byAnimal.get('A')).toEqual([changed, ...records.slice(2), added]);
});
