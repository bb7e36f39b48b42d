import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { currentDay } from '@/models/dates';
import { Herd } from '@/models/herd';
import { hasIssues, type FieldIssues } from '@/models/issues';
import { checkPreferences, DEFAULT_SETTINGS } from '@/models/settings';
import type { CalendarDay, History, Preferences, Settings } from '@/models/types';

import { herdAfter, historiesAfter, writeChange, type Change } from './change';
import type { CollectionName, Repository } from './repository';
import type { SettingsEntry } from './settingsEntry';

export interface BookState {
  herd: Herd;
  settings: Settings;
  /** By animal id, for the animals opened so far. */
  histories: ReadonlyMap<string, History>;
  damagedIds: ReadonlySet<string>;
  hasDamagedSettings: boolean;
}

/** What an action works with during its turn. */
export interface Turn {
  herd: Herd;
  settings: Settings;
  today: CalendarDay;
  now: string;
  createId(): string;
  historyOf(animalId: string): Promise<History>;
  /** Writes in one transaction, and only then shows the change. */
  commit(change: Change): Promise<void>;
}

export type Failed = { kind: 'failed' };
export type Done = { kind: 'done' };
export type SaveResult<Issues> = Done | Failed | { kind: 'invalid'; issues: Issues };
export type RecordCounts = Record<CollectionName, number>;

/** The open herd book: its records in memory, and the one queue through which storage is reached. */
export class HerdBook {
  private readonly queue = pLimit(1);
  private isStopped = false;

  private constructor(
    private readonly repository: Repository,
    private readonly settingsEntry: SettingsEntry,
    readonly createId: () => string,
    readonly store: StoreApi<BookState>,
  ) {}

  static async open(
    repository: Repository,
    settingsEntry: SettingsEntry,
    createId: () => string,
  ): Promise<HerdBook> {
    const [settings, animals, ...ownerless] = await Promise.all([
      settingsEntry.read(),
      repository.animals.list(),
      repository.conditionEntries.list(null),
      repository.fiberRecords.list(null),
    ]);
    const store = createStore<BookState>(() => ({
      herd: Herd.of(animals.records),
      settings: settings ?? DEFAULT_SETTINGS,
      histories: new Map(),
      damagedIds: new Set([animals, ...ownerless].flatMap((listing) => listing.damagedIds)),
      hasDamagedSettings: !settings,
    }));
    const book = new HerdBook(repository, settingsEntry, createId, store);
    await book.followDemoFlag();
    return book;
  }

  get state(): BookState {
    return this.store.getState();
  }

  /** Runs an action after those before it. If storage throws, nothing has changed. */
  async act<Result>(action: (turn: Turn) => Promise<Result>): Promise<Result | Failed> {
    try {
      return await this.queue(async () => {
        if (this.isStopped) throw new Error('The herd book is being deleted');
        return action({
          herd: this.state.herd,
          settings: this.state.settings,
          today: currentDay(),
          now: new Date().toISOString(),
          createId: this.createId,
          historyOf: (animalId) => this.historyOf(animalId),
          commit: (change) => this.commit(change),
        });
      });
    } catch {
      return { kind: 'failed' };
    }
  }

  savePreferences(preferences: Preferences): Promise<SaveResult<FieldIssues<keyof Preferences>>> {
    return this.act(async ({ herd }) => {
      const issues = checkPreferences(preferences);
      if (hasIssues(issues)) return { kind: 'invalid', issues } as const;
      const settings = { ...preferences, demoLoaded: herd.hasDemo };
      await this.settingsEntry.write(settings);
      this.store.setState({ settings, hasDamagedSettings: false });
      return { kind: 'done' } as const;
    });
  }

  countRecords(): Promise<{ kind: 'counted'; counts: RecordCounts } | Failed> {
    const { animals, conditionEntries, fiberRecords } = this.repository;
    return this.act(async () => ({
      kind: 'counted' as const,
      counts: {
        animals: await animals.count(),
        conditionEntries: await conditionEntries.count(),
        fiberRecords: await fiberRecords.count(),
      },
    }));
  }

  /** Refuses every action that has not begun, and hands over the repository once the last one ends. */
  stop(): Promise<Repository> {
    this.isStopped = true;
    return this.queue(() => this.repository);
  }

  private async historyOf(animalId: string): Promise<History> {
    const known = this.state.histories.get(animalId);
    if (known) return known;
    const [condition, fiber] = await Promise.all([
      this.repository.conditionEntries.list(animalId),
      this.repository.fiberRecords.list(animalId),
    ]);
    const history = { conditionEntries: condition.records, fiberRecords: fiber.records };
    this.store.setState(({ histories, damagedIds }) => ({
      histories: new Map(histories).set(animalId, history),
      damagedIds: new Set([...damagedIds, ...condition.damagedIds, ...fiber.damagedIds]),
    }));
    return history;
  }

  private async commit(change: Change): Promise<void> {
    await this.repository.transaction(() => writeChange(this.repository, change));
    this.store.setState(({ herd, histories }) => ({
      herd: herdAfter(herd, change),
      histories: historiesAfter(histories, change),
    }));
    await this.followDemoFlag();
  }

  /** Settings can't share the herd's transaction, so the flag follows the herd and is mended at each start. */
  private async followDemoFlag(): Promise<void> {
    const { herd, settings, hasDamagedSettings } = this.state;
    if (settings.demoLoaded === herd.hasDemo) return;
    this.store.setState({ settings: { ...settings, demoLoaded: herd.hasDemo } });
    if (!hasDamagedSettings) await this.settingsEntry.write(this.state.settings).catch(() => {});
  }
}
