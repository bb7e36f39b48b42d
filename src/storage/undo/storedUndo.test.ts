import { afterEach, expect, test, vi } from 'vitest';

import { add, aFiberRecord, backUp, csvOf, edit, importText, restoreFile } from '@test/bookActions';
import { bytesIn, launch, storedCounts } from '@test/folderDevice';

import { makeBackup, putOffReminder } from '@/storage/actions/backup';
import { saveFiberRecord, setTodaysScore } from '@/storage/actions/records';
import { deleteAnimal } from '@/storage/actions/removal';
import { isBackupOverdue } from '@/storage/backup/reminder';

import { undoable } from './inverse';
import { takeBackStored } from './storedUndo';
import { takeBack } from './takeBack';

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
  expect(storedCounts(device)).toEqual([2, 0, 0, 0, 0, 0]);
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

const weigh = (book, shearDate) =>
  book.run(undoable(saveFiberRecord(aFiberRecord(shearDate, 'H', { shearDate }))));
const weighAgain = (book) => weigh(book, '2025-11-15');
const giveBirth = (book) => add(book, 'C', { damId: 'H', birthDate: '2026-12-20' });

test.each([
  ['a paper ancestor', { isAncestorOnly: true }, 'ancestor_only\nH,no', weighAgain, ['H']],
  ['a sold animal', { status: 'Sold', leftDate: '2025-01-01' }, 'status\nH,Active', weighAgain, ['H']],
  ['a pregnant dam', {}, 'repro_status,bred_date\nH,Pregnant,2026-01-10', giveBirth, ['H']],
  ['a renamed animal', {}, 'name\nH,Sisa', (book) => book.run(setTodaysScore('H', 3)), []],
])('%s stays only if later work rests on what the import did', async (_, fields, cells, work, tags) => {
  vi.setSystemTime(new Date('2027-01-07T12:00'));
  const { book } = await launch();
  await add(book, 'H', fields);
  await weigh(book, '2024-11-15');
  await add(book, 'OLDER', { damId: 'H', birthDate: '2024-02-01' });
  const importIt = () => importText(book, `ear_tag,${cells}`, { update: 'yes', 'row 2': 'yes' });
  await importIt();
  expect(await book.run(takeBackStored)).toMatchObject({ kind: 'done', kept: [] });
  await importIt();
  expect(await work(book)).toMatchObject({ kind: 'done' });
  expect(tagsOf((await book.run(takeBackStored)).kept)).toEqual(tags);
});

test.each(['2025-11-15', '2025-11-14'])('a fleece is not put back beside one entered for %s', async (day) => {
  const { book, device } = await launch();
  await add(book, 'H');
  const undone = await book.run(undoable(takeBack((await weighAgain(book)).undo)));
  await book.run(saveFiberRecord(aFiberRecord('second', 'H', { shearDate: day })));
  expect(tagsOf((await book.run(takeBack(undone.undo))).kept)).toEqual(['H']);
  expect(storedCounts(device)).toEqual([1, 0, 1, 0, 0, 0]);
});

test('an undo does not silence a reminder that was put off', async () => {
  const { book } = await launch();
  await add(book, 'OWN');
  await importText(book, csvOf('A', 300));
  await book.run(putOffReminder);
  await book.run(takeBackStored);
  await importText(book, csvOf('B', 50));
  expect(isBackupOverdue(book.state.status.unsaved, new Date())).toBe(true);
});

test('an undo between making a backup and confirming it is a change since that backup', async () => {
  const { book } = await launch();
  await importText(book, csvOf('A', 3));
  const { markSaved } = await book.preview(makeBackup);
  await book.run(takeBackStored);
  await book.run(markSaved);
  expect(book.state.status.unsaved.changes).toBe(3);
});

test.each([
  [-6000, 'done'],
  [8, 'failed'],
])('after a start with the clock off by %i days, the undo is %s', async (days, kind) => {
  const { book, device } = await launch();
  await importText(book, csvOf('A', 3));
  vi.setSystemTime(Date.now() + days * 864e5);
  await launch(device.root);
  vi.useRealTimers();
  expect(await (await launch(device.root)).book.run(takeBackStored)).toMatchObject({ kind });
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
