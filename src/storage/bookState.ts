import { failureOf } from '@/models/failure';
import { Herd } from '@/models/herd';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { CalendarDay, FiberRecord, Mating, Settings } from '@/models/types';

import { herdAfter, type Change } from './change';
import { firstStatus, readBookStatus, type BookStatus } from './format/bookStatus';
import { HISTORY_NAMES } from './format/collections';
import { readRows, type DamagedRow } from './format/rows';
import { afterEdits, cacheAfter, NOTHING_CACHED, type Cached, type HistoryCache } from './historyCache';
import type { Repository } from './repository';
import type { SettingsEntry } from './settingsEntry';

export interface BookState {
  herd: Herd;
  settings: Settings;
  status: BookStatus;
  histories: HistoryCache;
  /** Every dam's from that day on, which is all that a list of dams needs. Null until one does. */
  recentMatings: (Cached<Mating> & { since: CalendarDay }) | null;
  /** The fiber records of the days that the shearing last asked for, in the order entered. */
  shearings: { first: CalendarDay; last: CalendarDay; records: readonly FiberRecord[] } | null;
  /** Those met so far. */
  damaged: readonly DamagedRow[];
  /** The defaults apply unless `stored`. */
  settingsEntry: 'stored' | 'absent' | 'damaged';
}

export function withDamaged(
  known: readonly DamagedRow[],
  found: readonly DamagedRow[],
): readonly DamagedRow[] {
  if (found.length === 0) return known;
  return [...new Map([...known, ...found].map((row) => [`${row.collection} ${row.id}`, row])).values()];
}

/** Reads the animals and the settings. Of the other records it reads only those that no animal would lead to. */
export async function readBookState(repository: Repository, entry: SettingsEntry): Promise<BookState> {
  const [stored, storedStatus, animalRows, ...ownerless] = await Promise.all([
    entry.read(),
    // With only its own row damaged, the book must open, so that it can be backed up.
    readBookStatus(repository).catch((error) => {
      if (failureOf(error).cause !== 'damaged') throw error;
    }),
    repository.animals.list(),
    // A damaged page here must not shut the whole book; it is reported when those records are opened.
    ...HISTORY_NAMES.map((name) =>
      repository[name].listOwnerless().then(
        (rows) => readRows(name, rows).damaged,
        () => [],
      ),
    ),
  ]);
  const { records, damaged } = readRows('animals', animalRows);
  const status = storedStatus ?? firstStatus(records);
  const settings = status.pendingSettings ?? stored;
  return {
    herd: Herd.of(records),
    settings: typeof settings === 'string' ? DEFAULT_SETTINGS : settings,
    status,
    histories: NOTHING_CACHED,
    recentMatings: null,
    shearings: null,
    damaged: [...damaged, ...ownerless.flat()],
    settingsEntry: typeof settings === 'string' ? settings : 'stored',
  };
}

function shearingsAfter({ shearings }: BookState, { fiberRecords }: Change): BookState['shearings'] {
  if (!shearings || !fiberRecords) return shearings;
  const { save = [], remove = [] } = fiberRecords;
  const edited = new Set([...remove, ...save.map(({ id }) => id)]);
  const saved = save.filter(({ shearDate }) => shearDate >= shearings.first && shearDate <= shearings.last);
  return { ...shearings, records: [...shearings.records.filter(({ id }) => !edited.has(id)), ...saved] };
}

export function stateAfter(state: BookState, change: Change, status: BookStatus): BookState {
  if (change.replacesAll) {
    const emptied = {
      ...state,
      damaged: change.replacesAll.damaged,
      herd: Herd.empty,
      histories: NOTHING_CACHED,
      recentMatings: null,
      shearings: null,
    };
    return stateAfter(emptied, { animals: change.animals, settings: change.settings }, status);
  }
  const recent = state.recentMatings;
  const isRemoved = ({ collection, id }: DamagedRow) => change[collection]?.remove?.includes(id);
  return {
    herd: herdAfter(state.herd, change),
    settings: change.settings ?? state.settings,
    status,
    histories: cacheAfter(state.histories, change),
    recentMatings: recent && { ...recent, ...afterEdits('matings', recent, change.matings) },
    shearings: shearingsAfter(state, change),
    damaged: state.damaged.some(isRemoved) ? state.damaged.filter((row) => !isRemoved(row)) : state.damaged,
    settingsEntry: change.settings ? 'stored' : state.settingsEntry,
  };
}
