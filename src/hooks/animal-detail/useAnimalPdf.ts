import { animalPdf } from '@/documents/pdf/animalPdf';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import { finishAt, inSlices } from '@/models/pace';
import type { Animal } from '@/models/types';
import { printPage, sharePdf } from '@/platform/print';
import { workOutPassedOn } from '@/selectors/breedingValues';
import { readFor, type ActionContext } from '@/storage/actions/action';
import { readHistory } from '@/storage/actions/readHistory';

import { readFiberBook } from '../report/usePassedOn';
import { useBook } from '../useBook';
import { useLocale } from '../useLocale';
import { useSharing } from '../useSharing';
import { useToast } from '../useToast';

export function useAnimalPdf(animal: Animal): { isBusy: boolean; exportPdf(): void; print(): void } {
  const book = useBook();
  const locale = useLocale();
  const toast = useToast();
  const { isBusy, share } = useSharing();

  async function makePdf(context: ActionContext, passedOn: PassedOn | undefined) {
    const { herd, settings, today } = context;
    const conditionEntries = await readFor(context, 'conditionEntries', animal.id);
    const fiberRecords = await readFor(context, 'fiberRecords', animal.id);
    const history = await readHistory(context, animal);
    const pdf = animalPdf({
      animal,
      history,
      matings: await readFor(context, 'matings', animal.id),
      passedOn,
      herd,
      conditionEntries,
      fiberRecords,
      settings,
      today,
      locale,
    });
    return { kind: 'made', pdf } as const;
  }

  const sendWith = (send: typeof sharePdf) => () =>
    share(async () => {
      await finishAt(inSlices(), book.state.herd.pedigree.prepare([animal.id]));
      // Another animal's damaged records must not cost her this one's sheet.
      const fleeces = await readFiberBook(book);
      const passedOn = 'cause' in fleeces ? undefined : await finishAt(inSlices(), workOutPassedOn(fleeces));
      const outcome = await book.preview((context) => makePdf(context, passedOn));
      return outcome.kind === 'made' ? send(outcome.pdf) : toast(locale.failure(outcome, 'read'));
    });
  return { isBusy, exportPdf: sendWith(sharePdf), print: sendWith(printPage) };
}
