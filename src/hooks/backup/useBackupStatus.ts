import { useEffect, useState } from 'react';

import { askToKeepData } from '@/platform/installation';

import { useBookState, useSettings } from '../useBook';

export interface BackupStatus {
  lastBackupAt: string | null;
  changesSince: number;
  /** The browser has not agreed to keep the records. */
  mayBeCleared: boolean;
}

export function useBackupStatus(): BackupStatus {
  const [mayBeCleared, setMayBeCleared] = useState(false);
  useEffect(() => void askToKeepData().then((isKept) => setMayBeCleared(!isKept)), []);
  return {
    lastBackupAt: useSettings().lastBackupAt,
    changesSince: useBookState((state) => state.status.unsaved.changes),
    mayBeCleared,
  };
}
