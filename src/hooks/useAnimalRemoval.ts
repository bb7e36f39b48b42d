import { useEffect, useState } from 'react';

import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import { deleteAnimal, type DeletionBlock } from '@/storage/actions/removal';

import { useBook } from './useBook';
import { useBookAction, type BookActionRunner } from './useBookAction';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

export interface AnimalRemoval extends Pick<BookActionRunner, 'isBusy' | 'error'> {
  /** Undefined until the animal's records have been looked at. */
  block: DeletionBlock | null | undefined;
  remove(): void;
}

export function useAnimalRemoval(animal: Animal, onDeleted: () => void): AnimalRemoval {
  const book = useBook();
  const toast = useToast();
  const { t } = useLocale();
  const { isBusy, error, run } = useBookAction();
  const [block, setBlock] = useState<AnimalRemoval['block']>();
  useEffect(() => {
    void book
      .preview(deleteAnimal(animal.id))
      .then((outcome) => setBlock(outcome.kind === 'invalid' ? outcome.block : null));
  }, [book, animal.id]);

  return {
    isBusy,
    error,
    block,
    remove: () =>
      run(deleteAnimal(animal.id), () => {
        toast(t.detail.deleted(animalLabel(animal)));
        onDeleted();
      }),
  };
}
