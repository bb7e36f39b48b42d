import { createStore, type StoreApi } from 'zustand';

import type { ShowToast, ToastAction } from '@/hooks/useToast';

import { presses } from './presses';

/** Long enough for a slow phone to finish the navigation that an action causes. */
const OWN_NAVIGATION_MS = 1500;

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

export interface ToastControl {
  current: StoreApi<Toast | null>;
  show: ShowToast;
  dismiss(): void;
  /** Dismisses the toast, unless the action that sent it also caused this navigation. */
  noteNavigation(): void;
}

export function createToastControl(): ToastControl {
  const current = createStore<Toast | null>(() => null);
  const dismiss = () => current.setState(null, true);
  let lastId = 0;
  /** Null once the toast has lived through a navigation. */
  let sent: { at: number; pressCount: number } | null = null;
  return {
    current,
    dismiss,
    show(message, action) {
      sent = { at: performance.now(), pressCount: presses.getState().count };
      current.setState({ id: ++lastId, message, action }, true);
    },
    noteNavigation() {
      const isOwn =
        sent?.pressCount === presses.getState().count && performance.now() - sent.at < OWN_NAVIGATION_MS;
      sent = null;
      if (!isOwn) dismiss();
    },
  };
}
