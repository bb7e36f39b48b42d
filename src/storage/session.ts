import { createStore } from 'zustand/vanilla';

import type { DataPlace } from '@/models/enums';
import { failureOf, GONE, type Failure } from '@/models/failure';
import { NONSTOP, type Pace } from '@/models/pace';

import { done, type Done } from './actions/action';
import { replacingChange, type Replacement } from './actions/restore';
import { rebuildDatabase } from './backup/rebuild';
import type { Change } from './change';
import type { Device } from './device';
import { eraseEverything } from './eraseEverything';
import { HerdBook } from './herdBook';
import { blockedBy, isBeyondRetry, openBook, type Blocked } from './openBook';

/** What has just replaced the whole book. */
export type Arrival = 'erased' | 'restored' | 'undone';

export type Phase =
  | { kind: 'idle' | 'opening' | 'erasing' }
  /** `era` changes whenever the book has been replaced, so that the screens start afresh. */
  | { kind: 'open'; book: HerdBook; arrival: Arrival | null; era: number }
  | Blocked
  | { kind: 'eraseUnfinished'; left: DataPlace[] };

const canBeReplaced = (phase: Phase) =>
  phase.kind === 'open' || (phase.kind === 'blocked' && isBeyondRetry(phase.reason));

/** The life of the app's data from launch: open, blocked, or being deleted. Only an open phase holds any. */
export class Session {
  readonly store = createStore<Phase>(() => ({ kind: 'idle' }));

  private era = 0;
  private isReplacing = false;

  constructor(private readonly device: Device) {}

  get phase(): Phase {
    return this.store.getState();
  }

  /** Opens the herd book, first finishing a Delete all that was cut short. Also serves as Retry. */
  async start(): Promise<void> {
    const { kind } = this.phase;
    if (kind === 'eraseUnfinished') return this.erase();
    if (this.isReplacing || (kind !== 'idle' && kind !== 'blocked')) return;
    this.enter({ kind: 'opening' });
    const isErasePending = await this.device.eraseMarker.exists().catch(blockedBy);
    if (typeof isErasePending !== 'boolean') return this.enter(isErasePending);
    if (isErasePending) return this.erase();
    await this.open(null);
    await this.device.files.removeOld().catch(() => {});
  }

  async deleteAll(): Promise<void> {
    const { phase } = this;
    if (this.isReplacing || !canBeReplaced(phase)) return;
    // Before the screens are taken down, which would hold the marker up for long enough for a kill to come between.
    this.isReplacing = true;
    const book = phase.kind === 'open' ? phase.book : undefined;
    void book?.stop();
    await this.device.eraseMarker.create().catch(() => {});
    this.isReplacing = false;
    return this.erase(book);
  }

  /** Replaces everything, whole or not at all. Also serves where the database is damaged or missing. */
  async restore(replacement: Replacement, pace = NONSTOP): Promise<Done | Failure> {
    const { phase } = this;
    const change = replacingChange(replacement);
    const arrival = replacement.copy ? 'undone' : 'restored';
    if (this.isReplacing || !canBeReplaced(phase)) return GONE;
    this.isReplacing = true;
    try {
      if (phase.kind !== 'open') return await this.rebuild(change, arrival, pace);
      const outcome = await phase.book.run(async () => done(change), pace);
      if (outcome.kind === 'done') this.enterOpen(phase.book, arrival);
      // A damaged page can't even be emptied.
      else if (outcome.cause === 'damaged') return await this.rebuild(change, arrival, pace, phase.book);
      return outcome;
    } finally {
      this.isReplacing = false;
    }
  }

  private async rebuild(
    change: Change,
    arrival: Arrival,
    pace: Pace,
    book?: HerdBook,
  ): Promise<Done | Failure> {
    const outcome = await rebuildDatabase(this.device, change, pace, book).then(() => done(), failureOf);
    await this.open(outcome.kind === 'done' ? arrival : null);
    return outcome;
  }

  private async erase(book?: HerdBook): Promise<void> {
    const erasing = eraseEverything(this.device, book);
    this.enter({ kind: 'erasing' });
    const result = await erasing;
    return result.kind === 'done'
      ? this.open('erased')
      : this.enter({ kind: 'eraseUnfinished', left: result.left });
  }

  private async open(arrival: Arrival | null): Promise<void> {
    const book = await openBook(this.device);
    return 'reason' in book ? this.enter(book) : this.enterOpen(book, arrival);
  }

  private enterOpen(book: HerdBook, arrival: Arrival | null): void {
    if (arrival) this.era++;
    this.enter({ kind: 'open', book, arrival, era: this.era });
  }

  private enter(phase: Phase): void {
    this.store.setState(phase, true);
  }
}
