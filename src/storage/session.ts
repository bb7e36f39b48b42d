import { createStore } from 'zustand/vanilla';

import type { DataPlace } from '@/models/enums';

import type { Device } from './device';
import { eraseEverything } from './eraseEverything';
import { HerdBook } from './herdBook';
import { settingsEntry } from './settingsEntry';
import { openSqliteRepository } from './sqliteRepository';

export type BlockReason = 'damaged' | 'newer' | 'inUse';

export type Phase =
  | { kind: 'idle' | 'opening' | 'erasing' }
  | { kind: 'open'; book: HerdBook; wasErased: boolean }
  | { kind: 'blocked'; reason: BlockReason }
  | { kind: 'eraseUnfinished'; left: DataPlace[] };

async function openBook(device: Device): Promise<HerdBook | BlockReason> {
  const db = await device.database.open().catch(() => 'damaged' as const);
  if (typeof db === 'string') return db;
  const opened = await openSqliteRepository(db)
    .then<HerdBook | BlockReason>((repository) =>
      repository === 'newer'
        ? repository
        : HerdBook.open(repository, settingsEntry(device.keyValues), device.createId),
    )
    .catch(() => 'damaged' as const);
  if (typeof opened === 'string') await db.closeAsync().catch(() => {});
  return opened;
}

/** The life of the app's data from launch: open, blocked, or being deleted. Only an open phase holds any. */
export class Session {
  readonly store = createStore<Phase>(() => ({ kind: 'idle' }));

  constructor(private readonly device: Device) {}

  get phase(): Phase {
    return this.store.getState();
  }

  /** Opens the herd book, first finishing a Delete all that was cut short. Also serves as Retry. */
  async start(): Promise<void> {
    const { kind } = this.phase;
    if (kind === 'eraseUnfinished') return this.erase();
    if (kind !== 'idle' && kind !== 'blocked') return;
    this.enter({ kind: 'opening' });
    const isErasePending = await this.device.eraseMarker.exists().catch(() => undefined);
    if (isErasePending === undefined) return this.enter({ kind: 'blocked', reason: 'damaged' });
    return isErasePending ? this.erase() : this.open(false);
  }

  async deleteAll(): Promise<void> {
    const { phase } = this;
    if (phase.kind === 'open') return this.erase(phase.book);
    if (phase.kind === 'blocked' && phase.reason === 'damaged') return this.erase();
  }

  private async erase(book?: HerdBook): Promise<void> {
    const erasing = eraseEverything(this.device, book);
    this.enter({ kind: 'erasing' });
    const result = await erasing;
    return result.kind === 'done'
      ? this.open(true)
      : this.enter({ kind: 'eraseUnfinished', left: result.left });
  }

  private async open(wasErased: boolean): Promise<void> {
    const book = await openBook(this.device);
    this.enter(
      typeof book === 'string' ? { kind: 'blocked', reason: book } : { kind: 'open', book, wasErased },
    );
  }

  private enter(phase: Phase): void {
    this.store.setState(phase, true);
  }
}
