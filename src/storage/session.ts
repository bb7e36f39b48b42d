import { createStore } from 'zustand/vanilla';

import type { DataPlace } from '@/models/enums';

import type { Device } from './device';
import { eraseEverything } from './eraseEverything';
import { HerdBook } from './herdBook';
import { blockedBy, isBeyondRetry, openBook, type Blocked } from './openBook';

export type Phase =
  | { kind: 'idle' | 'opening' | 'erasing' }
  | { kind: 'open'; book: HerdBook; wasErased: boolean }
  | Blocked
  | { kind: 'eraseUnfinished'; left: DataPlace[] };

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
    const isErasePending = await this.device.eraseMarker.exists().catch(blockedBy);
    if (typeof isErasePending !== 'boolean') return this.enter(isErasePending);
    return isErasePending ? this.erase() : this.open(false);
  }

  async deleteAll(): Promise<void> {
    const { phase } = this;
    if (phase.kind === 'open') return this.erase(phase.book);
    if (phase.kind === 'blocked' && isBeyondRetry(phase.reason)) return this.erase();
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
    this.enter('reason' in book ? book : { kind: 'open', book, wasErased });
  }

  private enter(phase: Phase): void {
    this.store.setState(phase, true);
  }
}
