import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { isBeyondRetry } from '@/storage/openBook';
import type { Phase, Session } from '@/storage/session';

export { isBeyondRetry, type Phase };

export const SessionContext = createContext<Session | null>(null);

export interface SessionControl extends Pick<Session, 'restore'> {
  phase: Phase;
  retry(): void;
  deleteAll(): void;
}

export function useSession(): SessionControl {
  const session = useContext(SessionContext)!;
  return {
    phase: useStore(session.store),
    retry: () => void session.start(),
    deleteAll: () => void session.deleteAll(),
    restore: (replacement, pace) => session.restore(replacement, pace),
  };
}
