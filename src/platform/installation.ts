// An installed phone app opens offline, keeps its files and is updated by the system.
import { createStore } from 'zustand/vanilla';

export const waitingUpdate = createStore<{ install?(): void }>(() => ({}));

export function keepAppOffline(): void {}

export async function askToKeepData(): Promise<boolean> {
  return true;
}
