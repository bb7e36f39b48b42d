import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { failureOf, type Failure } from '@/models/failure';
import { NONSTOP, partOf, type Pace } from '@/models/pace';
import type { CalendarDay, HistoryName, RecordCounts } from '@/models/types';

import { actionContext } from './actionContext';
import { done, isDone, type ActionContext, type BookAction, type Done } from './actions/action';
import { writeSafetyCopy } from './backup/safetyCopy';
import { BookLimit } from './bookLimit';
import { readBookState, stateAfter, type BookState } from './bookState';
import { mergeChanges, statusAfter, writeRecords, type Change } from './change';
import type { Device } from './device';
import { writeBookStatus } from './format/bookStatus';
import { RecordReader } from './recordReader';
import { countRecords, type Repository } from './repository';
import { settingsEntry, type SettingsEntry } from './settingsEntry';
import { mirrorSettings } from './settingsMirror';
import { countOf } from './undo/inverse';
import { forgetDeleted, hasUndoExpired, WITHOUT_STORED_UNDO } from './undo/storedUndo';

/** The open herd book: its records in memory, and the one queue through which storage is reached. */
export class HerdBook {
  private readonly queue = pLimit(1);
  private readonly wanted = new Map<
    HistoryName,
    { animalIds: Set<string>; loading: Promise<Done | Failure> }
  >();
  private readonly reader: RecordReader;
  private readonly limit: BookLimit;
  private isStopped = false;

  private constructor(
    private readonly repository: Repository,
    private readonly settingsEntry: SettingsEntry,
    private readonly device: Device,
    readonly store: StoreApi<BookState>,
  ) {
    this.limit = new BookLimit(repository);
    this.reader = new RecordReader(repository, store);
  }

  static async open(repository: Repository, device: Device): Promise<HerdBook> {
    const entry = settingsEntry(device.keyValues);
    const state = await readBookState(repository, entry);
    const book = new HerdBook(
      repository,
      entry,
      device,
      createStore(() => state),
    );
    await mirrorSettings(book.store, entry, repository);
    await book.dropOldCopies();
    if (hasUndoExpired(state.status, new Date().toISOString()))
      await book.run(async () => done(WITHOUT_STORED_UNDO));
    return book;
  }

  get state(): BookState {
    return this.store.getState();
  }

  createId(): string {
    return this.device.createId();
  }

  /** Runs an action after those before it, and commits its change. If it fails or is cancelled, nothing has changed. */
  run<Outcome extends { kind: string }>(
    action: BookAction<Outcome>,
    pace = NONSTOP,
  ): Promise<Outcome | Failure> {
    return this.enqueue(async () => {
      const outcome = await action(this.context(partOf(pace, 0, 0.2)));
      if (isDone(outcome) && outcome.change) await this.commit(outcome.change, partOf(pace, 0.2, 1));
      return outcome;
    });
  }

  /** What an action would come to, without writing its change. Nothing comes out of a book that has been stopped. */
  preview<Outcome extends { kind: string }>(
    action: BookAction<Outcome>,
    pace = NONSTOP,
  ): Promise<Outcome | Failure> {
    return this.enqueue(() => action(this.context(pace)).finally(() => this.refuseIfStopped()));
  }

  /** Brings these animals' records into the state. The rows of a list ask together, and share one query. */
  load(name: HistoryName, ids: readonly string[]): Promise<Done | Failure> {
    let batch = this.wanted.get(name);
    if (!batch) {
      const animalIds = new Set<string>();
      const loading = this.reading(() => {
        this.wanted.delete(name);
        return this.reader.read(name, [...animalIds]);
      });
      this.wanted.set(name, (batch = { animalIds, loading }));
    }
    for (const id of ids) batch.animalIds.add(id);
    return batch.loading;
  }

  /** A page at a time, so that a save never waits for the rest. It pauses once nobody wants it. */
  async loadAll(name: HistoryName, isWanted = () => true): Promise<Done | Failure> {
    while (isWanted() && !this.state.histories[name].isWhole) {
      const outcome = await this.reading(() => this.reader.readPage(name));
      if (outcome.kind === 'failed') return outcome;
    }
    return done();
  }

  loadMatingsSince(since: CalendarDay): Promise<Done | Failure> {
    return this.reading(() => this.reader.readMatingsSince(since));
  }

  loadShearings(first: CalendarDay, last: CalendarDay): Promise<Done | Failure> {
    return this.reading(() => this.reader.readShearings(first, last));
  }

  countRecords(): Promise<{ kind: 'counted'; counts: RecordCounts } | Failure> {
    return this.enqueue(async () => ({ kind: 'counted', counts: await countRecords(this.repository) }));
  }

  /** Resolves once all that has been asked for so far is done. */
  whenIdle(): Promise<void> {
    return this.queue(() => {});
  }

  /** Refuses every action that has not begun, and hands over the repository once the last one ends. */
  stop(): Promise<Repository> {
    this.isStopped = true;
    return this.queue(() => this.repository);
  }

  private enqueue<Outcome>(work: () => Promise<Outcome>): Promise<Outcome | Failure> {
    return this.queue(() => {
      this.refuseIfStopped();
      return work();
    }).catch(failureOf);
  }

  private reading(read: () => Promise<unknown>): Promise<Done | Failure> {
    return this.enqueue(() => read().then(() => done()));
  }

  private refuseIfStopped(): void {
    if (this.isStopped) throw new Error('The herd book is closed');
  }

  private context(pace: Pace): ActionContext {
    const { store, repository: tables, reader, device } = this;
    return actionContext({ store, tables, reader, device }, pace);
  }

  /** Writes in one transaction, and only then shows the change. */
  private async commit(asked: Change, pace: Pace): Promise<void> {
    const { repository, device } = this;
    const context = this.context(partOf(pace, 0, 0.3));
    await this.limit.check(context, asked);
    const change = {
      ...mergeChanges(asked, await forgetDeleted(context, asked)),
      addsToUnsaved: await countOf(context, asked),
    };
    try {
      const { present } = change.replacesAll ?? {};
      const gathered = present?.status === context.status ? present.book : undefined;
      const copy = change.replacesAll && (await writeSafetyCopy(context, device.safetyCopies, gathered));
      const status = statusAfter(context.status, change, context.now, copy);
      await pace();
      const next = stateAfter(this.state, change, status);
      await repository.transaction(async () => {
        await writeRecords(repository, change, partOf(pace, 0.3, 1));
        await writeBookStatus(repository, status);
      });
      this.reader.forgetPagesBefore(change);
      this.store.setState(next);
      await mirrorSettings(this.store, this.settingsEntry, repository);
    } finally {
      if (change.replacesAll ?? change.status?.safetyCopy === null) await this.dropOldCopies();
    }
  }

  /** What fails to go now goes at the next start. */
  private dropOldCopies(): Promise<void> {
    return this.device.safetyCopies.removeAllBut(this.state.status.safetyCopy?.name).catch(() => {});
  }
}
