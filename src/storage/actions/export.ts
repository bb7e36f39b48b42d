import { herdWorkbook } from '@/documents/export/herdWorkbook';
import type { Locale } from '@/i18n/locale';
import { gatherBook } from '@/storage/backup/gather';

import type { BookAction } from './action';

export function exportWorkbook(
  locale: Locale,
): BookAction<{ kind: 'exported'; bytes: Uint8Array; leftOut: number }> {
  return async (context) => {
    const { herd, settings, today } = context;
    const { records, damaged, unreadable } = await gatherBook(context);
    const bytes = await herdWorkbook({ herd, records, fleeceUnit: settings.fleeceUnit, today, locale });
    return { kind: 'exported', bytes, leftOut: damaged.length + unreadable };
  };
}
