import type { Unsaved } from '@/storage/format/bookStatus';

const AFTER_CHANGES = 50;
const AFTER_MS = 7 * 24 * 60 * 60 * 1000;

export function isBackupOverdue({ changes, remindFrom }: Unsaved, now: Date): boolean {
  if (!remindFrom) return false;
  // Either way in time, so that a clock that was once years ahead can't silence it.
  const waited = Math.abs(now.getTime() - Date.parse(remindFrom.at));
  return waited >= AFTER_MS || changes - remindFrom.changes >= AFTER_CHANGES;
}
