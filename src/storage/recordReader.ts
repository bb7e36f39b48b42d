import type { StoreApi } from 'zustand/vanilla';

import { inParts } from '@/models/groups';
import { NONSTOP, type Pace } from '@/models/pace';
import type { ByAnimal, CalendarDay, HistoryName, Records } from '@/models/types';

import { withDamaged, type BookState } from './bookState';
import type { Change } from './change';
import { HISTORIES } from './format/collections';
import { readRows, type DamagedRow } from './format/rows';
import { afterReading, groupByAnimal, type Cached } from './historyCache';
import type { Tables } from './repository';

const LAST_DAY = '9999-12-31';
/** Few enough to read between two frames of a scroll, or before a save that is waiting. */
const ROWS_PER_PAGE = 1000;

const ANIMALS_PER_QUERY = 1000;

interface Page<Name extends HistoryName> {
  records: Records[Name][];
  next: number | null;
}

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
    pace = NONSTOP,
  ): Promise<ByAnimal<Records[Name]>> {
    const cached = (): Cached<Records[Name]> => this.store.getState().histories[name];
    while (!animalIds && !cached().isWhole) await pace().then(() => this.readPage(name));
    const unread = cached().isWhole ? [] : [...new Set(animalIds)].filter((id) => !cached().byAnimal.has(id));
    for (const ids of inParts(unread, ANIMALS_PER_QUERY)) {
      await pace();
      const { records, damaged } = readRows(name, await this.tables[name].list(ids));
      this.publish(name, afterReading(name, cached(), records, ids), damaged);
    }
    return cached().byAnimal;
  }

  /** A whole collection in the order first saved, which is not kept. */
  async readAll<Name extends HistoryName>(name: Name, pace: Pace): Promise<Records[Name][]> {
    const count = await this.tables[name].count();
    const all: Records[Name][] = [];
    const allDamaged: DamagedRow[] = [];
    for (let place: number | null = 0; place !== null;) {
      await pace(all.length / (count || 1));
      const page: Page<Name> = await this.pageAfter(name, place, allDamaged);
      all.push(...page.records);
      place = page.next;
    }
    // A zeroed sector can send the search for a page's start astray, and a backup must not lack those rows unsaid.
    if (all.length + allDamaged.length !== count) throw new Error(`The table of ${name} is malformed`);
    this.store.setState((state) => ({ damaged: withDamaged(state.damaged, allDamaged) }));
    return all;
  }

  /** One step towards the whole collection, which shows once its last page is read. */
  async readPage(name: HistoryName): Promise<void> {
    if (this.store.getState().histories[name].isWhole) return;
    const part: PartlyRead = this.partlyRead.get(name) ?? { place: 0, byAnimal: new Map(), damaged: [] };
    this.partlyRead.delete(name);
    const { records, next } = await this.pageAfter(name, part.place, part.damaged);
    groupByAnimal(name, records, part.byAnimal);
    if (next !== null) this.partlyRead.set(name, { ...part, place: next });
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

  /** Adds the page's damaged rows to those found so far. */
  private async pageAfter<Name extends HistoryName>(
    name: Name,
    place: number,
    found: DamagedRow[],
  ): Promise<Page<Name>> {
    const { rows, place: last } = await this.tables[name].listAfter(place, ROWS_PER_PAGE);
    const { records, damaged } = readRows(name, rows, found.length);
    found.push(...damaged);
    // One copy of an animal's id then serves all its records, which saves a quarter of their memory.
    const { herd } = this.store.getState();
    const { owner } = HISTORIES[name];
    for (const record of records as unknown as Record<string, string>[])
      record[owner] = herd.get(record[owner])?.id ?? record[owner];
    return { records, next: rows.length === ROWS_PER_PAGE && last > place ? last : null };
  }

  private publish(name: HistoryName, cached: Cached<object>, damaged: readonly DamagedRow[]): void {
    this.store.setState((state) => ({
      histories: { ...state.histories, [name]: cached },
      damaged: withDamaged(state.damaged, damaged),
    }));
  }
}
