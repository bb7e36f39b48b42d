import { datedFileName } from '@/documents/fileName';
import { currentDay } from '@/models/dates';
import { failureOf, type Failure } from '@/models/failure';
import type { Pace } from '@/models/pace';
import { shareFile } from '@/platform/share';
import { exportWorkbook } from '@/storage/actions/export';

import { useBook } from '../useBook';
import { useLocale } from '../useLocale';
import { useLongTask, type Running } from '../useLongTask';
import { useToast } from '../useToast';

export function useExcelExport(): { running: Running | null; exportExcel(): void } {
  const book = useBook();
  const locale = useLocale();
  const { workbook } = locale.t;
  const toast = useToast();
  const { running, run } = useLongTask();
  const fail = (failure: Failure) => toast(locale.failure(failure, 'share'));

  async function send(pace: Pace): Promise<void> {
    const made = await book.preview(exportWorkbook(locale), pace);
    if (made.kind === 'failed') return fail(made);
    const name = datedFileName(workbook.fileName, book.state.settings.farmName, currentDay(), 'xlsx');
    await shareFile({ name, type: 'xlsx', content: made.bytes });
    if (made.leftOut > 0) toast(workbook.leftOut);
  }

  return { running, exportExcel: () => void run(send).catch((error) => fail(failureOf(error))) };
}
