import { useCallback } from 'react';

import { animalLabel } from '@/models/earTag';
import type { MatingResult } from '@/models/enums';
import type { Animal, Mating } from '@/models/types';
import { setResult } from '@/storage/actions/matings';

import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

/** Sets a mating's result in one tap, and offers to undo it. */
export function useMatingResult(): (dam: Animal, mating: Mating, result: MatingResult) => void {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  return useCallback(
    (dam, mating, result) => {
      const { t } = locale;
      void book.run(setResult(mating, result)).then((outcome) => {
        if (outcome.kind === 'failed') return toast(locale.failure(outcome));
        const undo = () =>
          book.run(outcome.undo).then((undone) => undone.kind === 'failed' && toast(locale.failure(undone)));
        toast(`${animalLabel(dam)}: ${t.matingFate[result]}`, {
          label: t.action.undo,
          onPress: () => void undo(),
        });
      });
    },
    [book, toast, locale],
  );
}
