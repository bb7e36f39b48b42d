import type { StoreApi } from 'zustand/vanilla';

import type { BookState } from './bookState';
import { writeBookStatus } from './format/bookStatus';
import type { Repository } from './repository';
import type { SettingsEntry } from './settingsEntry';

/**
 * The settings' own store can't join a transaction, so it follows each one, and catches up at the next start.
 * It is also written once there are animals: an entry beside a blank database shows that records have gone missing.
 */
export async function mirrorSettings(
  store: StoreApi<BookState>,
  entry: SettingsEntry,
  repository: Repository,
): Promise<void> {
  const { herd, status, settings, settingsEntry } = store.getState();
  const isFlagStale = settings.demoLoaded !== herd.hasDemo;
  if (isFlagStale) store.setState({ settings: { ...settings, demoLoaded: herd.hasDemo } });
  const isDue =
    isFlagStale || status.pendingSettings || (settingsEntry === 'absent' && herd.animals.length > 0);
  if (!isDue || settingsEntry === 'damaged') return;
  try {
    await entry.write(store.getState().settings);
    const caughtUp = { ...status, pendingSettings: null };
    if (status.pendingSettings) await writeBookStatus(repository, caughtUp);
    store.setState({ status: caughtUp, settingsEntry: 'stored' });
  } catch {
    // Nothing is lost: the database has the settings, and the flag follows from the herd.
  }
}
