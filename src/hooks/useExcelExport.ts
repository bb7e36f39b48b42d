import { datedFileName } from '@/documents/fileName';
import { currentDay } from '@/models/dates';
import { shareFile } from '@/platform/share';
import { exportWorkbook } from '@/storage/actions/export';

import { nextPaint } from './nextPaint';
import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useSharing } from './useSharing';
import { useToast } from './useToast';

export function useExcelExport(): { isBusy: boolean; exportExcel(): void } {
  const book = useBook();
  const locale = useLocale();
  const { workbook } = locale.t;
  const toast = useToast();
  const { isBusy, share } = useSharing();

  async function send(): Promise<void> {
    await nextPaint();
    const made = await book.preview(exportWorkbook(locale));
    if (made.kind === 'failed') return toast(locale.failure(made, 'share'));
    const name = datedFileName(workbook.fileName, book.state.settings.farmName, currentDay(), 'xlsx');
    await shareFile({ name, type: 'xlsx', content: made.bytes });
    if (made.leftOut > 0) toast(workbook.leftOut);
  }
  return { isBusy, exportExcel: () => share(send) };
}
