import { useEffect, useState } from 'react';

import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';
import type { Done } from '@/storage/actions/action';
import { deleteAnimal, removeFalseAncestor, type DeletionBlock } from '@/storage/actions/removal';

import { useBook } from '../useBook';
import { useBookAction, type BookActionRunner } from '../useBookAction';
import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

export interface AnimalRemoval extends Pick<BookActionRunner, 'isBusy' | 'error'> {
  /** Undefined until the animal's records have been looked at. */
  block: DeletionBlock | null | undefined;
  /** A paper ancestor goes in spite of its offspring, which lose it as their parent. */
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
      run<Done>(
        animal.isAncestorOnly && block === 'offspring'
          ? removeFalseAncestor(animal.id)
          : deleteAnimal(animal.id),
        () => {
          toast(t.detail.deleted(animalLabel(animal)));
          onDeleted();
        },
      ),
  };
}
