import { DEFAULT_SETTINGS } from '@/models/settings';
import type { Settings } from '@/models/types';

import type { Erasable, KeyValueStore } from './device';
import { parseStored, SETTINGS_SCHEMA } from './schemas';

const KEY = 'alpaca-herd-records/settings';

export interface SettingsEntry extends Erasable {
  /** Undefined when damaged or unreadable. */
  read(): Promise<Settings | undefined>;
  write(settings: Settings): Promise<void>;
}

export function settingsEntry(keyValues: KeyValueStore): SettingsEntry {
  return {
    read: () =>
      keyValues.getItem(KEY).then(
        (json) => (json === null ? DEFAULT_SETTINGS : parseStored(SETTINGS_SCHEMA, json)),
        () => undefined,
      ),
    write: (settings) => keyValues.setItem(KEY, JSON.stringify(settings)),
    destroy: () => keyValues.removeItem(KEY),
    exists: async () => (await keyValues.getItem(KEY)) !== null,
  };
}
