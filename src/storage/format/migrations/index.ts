import type { Settings } from '@/models/types';

import { conform, SETTINGS_SCHEMA } from '../schemas';
import { format1 } from './format1';
import { format2 } from './format2';
import { format3 } from './format3';
import type { Migration, StoredObject } from './migration';

/** In order: the nth makes format n. A new database runs them all. */
export const MIGRATIONS: readonly Migration[] = [format1, format2, format3];
export const FORMAT_VERSION = MIGRATIONS.length;

/** Settings of any format up to today's, or undefined if they are damaged. */
export function upgradeSettings(stored: unknown, format: number): Settings | undefined {
  const upgraded = MIGRATIONS.slice(format).reduce(
    (settings, migration) => migration.upgradeSettings?.(settings) ?? settings,
    stored as StoredObject,
  );
  return conform(SETTINGS_SCHEMA, upgraded);
}
