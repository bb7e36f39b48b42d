import { afterEach, expect, test, vi } from 'vitest';

import { add, aFiberRecord, backUp, csvOf, edit, importText, restoreFile } from '@test/bookActions';
import { bytesIn, launch, storedCounts } from '@test/folderDevice';

import { saveFiberRecord } from '@/storage/actions/records';
import { deleteAnimal } from '@/storage/actions/removal';

import { takeBackStored } from './storedUndo';

const tagsOf = (animals) => animals.map(({ earTag }) => earTag).sort();
const idOf = (book, tag) => book.state.herd.withTag(tag).id;

afterEach(() => vi.useRealTimers());

test('the sheets of one file go back together after a restart, and later work stays', async () => {
  const first = await launch();
  await add(first.book, 'OWN');
  await backUp(first.book);
  const { lastBackupAt } = first.book.state.settings;
  await importText(first.book, csvOf('A', 30), {}, 'file');
  expect(first.book.state.status.unsaved.changes).toBe(30);
  await importText(first.book, 'arete,fecha,mdf\nA-1,2025-11-15,20\nOWN,2025-11-15,21', {}, 'file');
  await add(first.book, 'LATER');

  const { book, device } = await launch(first.device.root);
  expect(await book.run(takeBackStored)).toMatchObject({ kind: 'done', kept: [] });
  expect(storedCounts(device)).toEqual([2, 0, 0, 0, 0]);
  expect(book.state).toMatchObject({
    settings: { lastBackupAt },
    status: { undo: null, unsaved: { changes: 1 } },
  });
});

test('an undo of what a backup holds is a change since that backup', async () => {
  const { book } = await launch();
  await importText(book, csvOf('A', 3));
  await backUp(book);
  await book.run(takeBackStored);
  expect(book.state.status.unsaved.changes).toBe(3);
});

test('animals that were changed or built on stay, with their ancestors', async () => {
  const { book } = await launch();
  const rows = ['GRAND,M,', 'SIRE,M,GRAND', 'EDITED,F,SIRE', 'SHORN,F,', 'DAM,F,', 'IDLE,F,SIRE'];
  await importText(book, ['ear_tag,sex,sire_tag,breed', ...rows.map((row) => `${row},Suri`)].join('\n'));
  await edit(book, idOf(book, 'EDITED'), { name: 'Sisa' });
  await book.run(saveFiberRecord(aFiberRecord('f', idOf(book, 'SHORN'))));
  await add(book, 'CRIA', { damId: idOf(book, 'DAM') });
  const { kept } = await book.run(takeBackStored);
  expect(tagsOf(kept)).toEqual(['DAM', 'EDITED', 'GRAND', 'SHORN', 'SIRE']);
  expect(tagsOf(book.state.herd.animals)).toEqual(['CRIA', ...tagsOf(kept)]);
});

test('it lasts seven days, and not past a restore', async () => {
  const { book, device, session } = await launch();
  await importText(book, csvOf('A', 3));
  const kindAfter = async (days) => {
    vi.useFakeTimers({ now: Date.now() + days * 864e5, toFake: ['Date'] });
    const { kind } = await book.preview(takeBackStored);
    vi.useRealTimers();
    return kind;
  };
  expect([await kindAfter(6.9), await kindAfter(7.1), await kindAfter(-38)]).toEqual([
    'done',
    'failed',
    'failed',
  ]);
  await restoreFile(session, await backUp(book));
  expect((await launch(device.root)).book.state.status.undo).toBeNull();
});

test('deleting an animal leaves no copy of it in the undo', async () => {
  const { book, device } = await launch();
  await importText(book, 'ear_tag,breed,sex\nZQGONE,Suri,F\nB,Suri,F');
  await book.run(deleteAnimal(idOf(book, 'ZQGONE')));
  expect(bytesIn(device.root)).not.toContain('ZQGONE');
  await book.run(takeBackStored);
  expect(book.state.herd.animals).toEqual([]);
});
