// Does one action after another on the folder it is given, saying when each begins and ends, until it is killed.
import { writeSync } from 'node:fs';

import { makeBackup } from '@/storage/actions/backup';
import { loadDemo, removeDemo } from '@/storage/actions/demo';
import { takeBackStored } from '@/storage/undo/storedUndo';

import { add, csvOf, importText, ordering, restoreFile, setPreferences, undoRestore } from './bookActions';
import { launch } from './folderDevice';

const half = ({ state }) => state.herd.animals.slice(0, 500).map(({ id }) => id);

async function work() {
  const { session } = await launch(process.argv[2]);
  let bytes;
  const actions = [
    (book) => add(book, 'SAVED', {}, 3),
    (book) => importText(book, csvOf('I', 1000)),
    (book) => book.run(loadDemo),
    async (book) => {
      ({ bytes } = await book.preview(makeBackup));
      return book.run(removeDemo);
    },
    (book) => setPreferences(book, { farmName: 'Fundo' }),
    () => restoreFile(session, bytes),
    () => undoRestore(session),
    (book) => importText(book, csvOf('J', 1000)),
    (book) => book.run(takeBackStored),
    (book) => book.run(ordering(half(book), 'treat', { product: 'Ivermectina' })),
    (book) => book.run(ordering(half(book), 'sell')),
    (book) => book.run(takeBackStored),
    () => session.deleteAll(),
  ];
  for (let done = 0; done < 600; done++) {
    writeSync(1, `${done}\n`);
    const result = await actions[done % actions.length](session.phase.book);
    if (result && result.kind !== 'done') throw new Error(`Action ${done} ended as ${result.kind}`);
  }
}

void work();
