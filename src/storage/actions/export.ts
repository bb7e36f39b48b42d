import { herdWorkbook } from '@/documents/export/herdWorkbook';
import type { Locale } from '@/i18n/locale';
import { finishAt, partOf } from '@/models/pace';
import { gatherBook } from '@/storage/backup/gather';

import type { BookAction } from './action';

export function exportWorkbook(
  locale: Locale,
): BookAction<{ kind: 'exported'; bytes: Uint8Array; leftOut: number }> {
  return async (context) => {
    const { herd, settings, today, pace } = context;
    const { records, damaged, unreadable } = await gatherBook(context, partOf(pace, 0, 0.15));
    const bytes = await finishAt(
      partOf(pace, 0.15, 1),
      herdWorkbook({ herd, records, fleeceUnit: settings.fleeceUnit, today, locale }),
    );
    return { kind: 'exported', bytes, leftOut: damaged.length + unreadable };
  };
}
