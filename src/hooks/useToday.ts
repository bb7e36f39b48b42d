import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { currentDay } from '@/models/dates';
import type { CalendarDay } from '@/models/types';

function onReturnToApp(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** For a screen that can lie in a pocket for days, and must then show today's work. */
export function useToday(): CalendarDay {
  return useSyncExternalStore(onReturnToApp, currentDay);
}
