import { animalSheet } from '@/documents/sheet/animalSheet';
import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { printPage, sharePdf } from '@/platform/print';
import { readHistory } from '@/storage/historyActions';

import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';
import { useToast } from './useToast';

/** Hands a file to the system, and says so if that fails. */
export function useSharing(): { isBusy: boolean; share(send: () => Promise<void>): void } {
  const toast = useToast();
  const { t } = useLocale();
  const { isBusy, run } = useTask();
  return { isBusy, share: (send) => void run(send).catch(() => toast(t.detail.shareFailed)) };
}

export function useAnimalSheet(animal: Animal): { isBusy: boolean; exportPdf(): void; print(): void } {
  const book = useBook();
  const locale = useLocale();
  const toast = useToast();
  const { isBusy, share } = useSharing();
  const sendWith = (send: typeof sharePdf) => () =>
    share(async () => {
      const read = await readHistory(book, animal.id);
      if (read.kind === 'failed') return toast(locale.t.history.unreadable);
      const { herd, settings } = book.state;
      const { history } = read;
      await send(
        animalSheet({ animal, herd, history, farmName: settings.farmName, today: currentDay(), locale }),
      );
    });
  return { isBusy, exportPdf: sendWith(sharePdf), print: sendWith(printPage) };
}
