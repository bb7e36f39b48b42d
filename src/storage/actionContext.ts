import type { StoreApi } from 'zustand/vanilla';

import { currentDay } from '@/models/dates';
import type { Pace } from '@/models/pace';

import type { ActionContext } from './actions/action';
import type { BookState } from './bookState';
import type { Device } from './device';
import { readRows } from './format/rows';
import { readUndoRows } from './format/undoRow';
import { RecordReader } from './recordReader';
import type { Tables } from './repository';

interface Sources {
  store: StoreApi<BookState>;
  tables: Tables;
  reader: RecordReader;
  device: Device;
}

/** What an action sees of the book, from now until it ends. */
export function actionContext({ store, tables, reader, device }: Sources, pace: Pace): ActionContext {
  const { herd, settings, status } = store.getState();
  return {
    herd,
    settings,
    status,
    // Reading can find more of them.
    get damaged() {
      return store.getState().damaged;
    },
    today: currentDay(),
    now: new Date().toISOString(),
    answers: {},
    pace,
    createId: device.createId,
    readSafetyCopy: device.safetyCopies.read,
    readStoredUndo: () => readUndoRows(tables, status.undo?.parts ?? 0),
    readProducts: () => tables.treatments.listValues('product'),
    readTreatmentsOn: async (day) =>
      readRows('treatments', await tables.treatments.listBetween('date', day, day)).records,
    find: async (name, ids) =>
      name === 'animals'
        ? ids.flatMap((id) => herd.get(id) ?? [])
        : readRows(name, await tables[name].get(ids)).records,
    read: (name, animalIds) => reader.read(name, animalIds, pace),
    readAll: (name, ownPace) => reader.readAll(name, ownPace),
  };
}
