import { useIsFocused } from '@react-navigation/native';

import { putOffReminder } from '@/storage/actions/backup';
import { isBackupOverdue } from '@/storage/backup/reminder';

import { useBookState, useHerd } from '../useBook';
import { useBookAction } from '../useBookAction';

export function useBackupReminder(): { isDue: boolean; changes: number; putOff(): void } {
  const herd = useHerd();
  const unsaved = useBookState((state) => state.status.unsaved);
  const { run } = useBookAction();
  // Coming back to the list looks at the clock again.
  useIsFocused();
  return {
    isDue: isBackupOverdue(unsaved, new Date()) && herd.animals.some((animal) => !animal.isDemo),
    changes: unsaved.changes,
    putOff: () => run(putOffReminder),
  };
}
