import { useCallback } from 'react';

import { animalLabel } from '@/models/earTag';
import type { MatingResult } from '@/models/enums';
import type { Animal, Mating } from '@/models/types';
import { setResult } from '@/storage/actions/matings';
import { undoable } from '@/storage/undo/inverse';

import { useUndoOffer } from '../undo/useUndoOffer';
import { useBook } from '../useBook';
import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/** Sets a mating's result in one tap, and offers to undo it. */
export function useMatingResult(): (dam: Animal, mating: Mating, result: MatingResult) => void {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  const offerUndo = useUndoOffer();
  return useCallback(
    async (dam, mating, result) => {
      const outcome = await book.run(undoable(setResult(mating, result)));
      if (outcome.kind === 'failed') toast(locale.failure(outcome));
      else offerUndo(`${animalLabel(dam)}: ${locale.t.matingFate[result]}`, outcome);
    },
    [book, toast, locale, offerUndo],
  );
}
