import type { StoreApi } from 'zustand/vanilla';

import type { ByAnimal, CalendarDay, HistoryName, Records } from '@/models/types';

import { withDamaged, type BookState } from './bookState';
import type { Change } from './change';
import { readRows, type DamagedRow } from './format/rows';
import { afterReading, groupByAnimal, type Cached } from './historyCache';
import type { Tables } from './repository';

const LAST_DAY = '9999-12-31';
/** Few enough to read between two frames of a scroll, or before a save that is waiting. */
const ROWS_PER_PAGE = 1000;

interface PartlyRead {
  place: number;
  byAnimal: Map<string, Records[HistoryName][]>;
  damaged: DamagedRow[];
}

/** Brings stored records into the book's state. The book calls it only from its queue. */
export class RecordReader {
  private readonly partlyRead = new Map<HistoryName, PartlyRead>();

  constructor(
    private readonly tables: Tables,
    private readonly store: StoreApi<BookState>,
  ) {}

  /** These animals' records or, without any ids, all. */
  async read<Name extends HistoryName>(
    name: Name,
    animalIds?: readonly string[],
  ): Promise<ByAnimal<Records[Name]>> {
    const cached = (): Cached<Records[Name]> => this.store.getState().histories[name];
    while (!animalIds && !cached().isWhole) await this.readPage(name);
    const unread = cached().isWhole ? [] : animalIds!.filter((id) => !cached().byAnimal.has(id));
    if (unread.length > 0) {
      const { records, damaged } = readRows(name, await this.tables[name].list(unread));
      this.publish(name, afterReading(name, cached(), records, unread), damaged);
    }
    return cached().byAnimal;
  }

  /** One step towards the whole collection, which shows once its last page is read. */
  async readPage(name: HistoryName): Promise<void> {
    if (this.store.getState().histories[name].isWhole) return;
    const part: PartlyRead = this.partlyRead.get(name) ?? { place: 0, byAnimal: new Map(), damaged: [] };
    this.partlyRead.delete(name);
    const { rows, place } = await this.tables[name].listAfter(part.place, ROWS_PER_PAGE);
    const { records, damaged } = readRows(name, rows, part.damaged.length);
    groupByAnimal(name, records, part.byAnimal);
    part.damaged.push(...damaged);
    if (rows.length === ROWS_PER_PAGE) this.partlyRead.set(name, { ...part, place });
    else this.publish(name, { byAnimal: part.byAnimal, isWhole: true }, part.damaged);
  }

  /** The pages read so far may hold records that this change has replaced. */
  forgetPagesBefore(change: Change): void {
    for (const name of this.partlyRead.keys())
      if (change[name] ?? change.replacesAll) this.partlyRead.delete(name);
  }

  async readMatingsSince(since: CalendarDay): Promise<void> {
    const lists = await Promise.all(
      ['date', 'notedDate'].map((field) => this.tables.matings.listBetween(field, since, LAST_DAY)),
    );
    const rows = new Map(lists.flat().map((row) => [row.id, row]));
    const { records, damaged } = readRows('matings', [...rows.values()]);
    const recentMatings = { byAnimal: groupByAnimal('matings', records), isWhole: true, since };
    this.store.setState((state) => ({ recentMatings, damaged: withDamaged(state.damaged, damaged) }));
  }

  async readShearings(first: CalendarDay, last: CalendarDay): Promise<void> {
    const rows = await this.tables.fiberRecords.listBetween('shearDate', first, last);
    this.store.setState({ shearings: { first, last, records: readRows('fiberRecords', rows).records } });
  }

  private publish(name: HistoryName, cached: Cached<object>, damaged: readonly DamagedRow[]): void {
    this.store.setState((state) => ({
      histories: { ...state.histories, [name]: cached },
      damaged: withDamaged(state.damaged, damaged),
    }));
  }
}
