import { useStore } from 'zustand';

import { waitingUpdate } from '@/platform/installation';

/** What installs a new version, while one is waiting. */
export function useWaitingUpdate(): (() => void) | undefined {
  return useStore(waitingUpdate).install;
}
