import { useCallback } from 'react';

import type { Locale } from '@/i18n/locale';
import { animalLabel } from '@/models/earTag';
import type { Failure } from '@/models/failure';
import type { Done } from '@/storage/actions/action';
import type { Undo } from '@/storage/undo/inverse';
import { takeBackStored } from '@/storage/undo/storedUndo';
import { takeBack, type TakenBack } from '@/storage/undo/takeBack';

import { useBook } from '../useBook';
import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/** Null if all of the change went back. */
export function undoShortfall(outcome: TakenBack | Failure, locale: Locale): string | null {
  if (outcome.kind === 'failed') return locale.failure(outcome);
  return outcome.kept.length > 0 ? locale.t.undo.kept(outcome.kept.map(animalLabel)) : null;
}

/** Says what was done, with a button that takes it back. */
export function useUndoOffer(): (
  message: string,
  done: Done & { undo: Undo },
  onUndone?: () => void,
) => void {
  const book = useBook();
  const toast = useToast();
  const locale = useLocale();
  return useCallback(
    (message, { undo, change }, onUndone) =>
      toast(message, {
        label: locale.t.action.undo,
        async onPress() {
          const outcome = await book.run(change?.storedUndo ? takeBackStored : takeBack(undo));
          const shortfall = undoShortfall(outcome, locale);
          if (shortfall) toast(shortfall);
          if (outcome.kind === 'done') onUndone?.();
        },
      }),
    [book, toast, locale],
  );
}
