import type { OpenRefusal, SqlDatabase } from '@/platform/sqlDatabase';

/** Somewhere data rests, as Delete all sees it. */
export interface Erasable {
  destroy(): Promise<void>;
  exists(): Promise<boolean>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SafetyCopies extends Erasable {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  removeAllBut(name: string | undefined): Promise<void>;
}

/** Everything on the phone that the app stores data in. */
export interface Device {
  database: Erasable & { open(): Promise<SqlDatabase | OpenRefusal> };
  /** Where a closed database waits while a restore replaces it. */
  setAside: Erasable & { take(): Promise<void>; putBack(): Promise<void> };
  safetyCopies: SafetyCopies;
  keyValues: KeyValueStore;
  /** Made for sharing, or copied for reading. */
  files: Erasable & { removeOld(): Promise<void> };
  /** Exists from the moment Delete all is confirmed until it has been checked. */
  eraseMarker: Erasable & { create(): Promise<void> };
  createId(): string;
}
