import type { Settings } from '@/models/types';

import type { Erasable, KeyValueStore } from './device';
import { FORMAT_VERSION, upgradeSettings } from './format/migrations';
import { parseJson } from './format/schemas';

const KEY = 'alpaca-herd-records/settings';

export interface SettingsEntry extends Erasable {
  read(): Promise<Settings | 'absent' | 'damaged'>;
  write(settings: Settings): Promise<void>;
}

function parse(json: string | null): Settings | 'absent' | 'damaged' {
  if (json === null) return 'absent';
  const stored = parseJson(json) as { format?: number } | undefined;
  // Format 1 did not name itself.
  return upgradeSettings(stored, stored?.format ?? 1) ?? 'damaged';
}

export function settingsEntry(keyValues: KeyValueStore): SettingsEntry {
  return {
    read: () => keyValues.getItem(KEY).then(parse, () => 'damaged'),
    write: (settings) => keyValues.setItem(KEY, JSON.stringify({ format: FORMAT_VERSION, ...settings })),
    destroy: () => keyValues.removeItem(KEY),
    exists: async () => (await keyValues.getItem(KEY)) !== null,
  };
}
