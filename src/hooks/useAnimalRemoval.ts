import { useEffect, useState } from 'react';

import { animalLabel } from '@/models/earTag';
import type { Status } from '@/models/enums';
import type { Animal } from '@/models/types';
import { markAsLeft } from '@/storage/actions/animals';
import { deleteAnimal, type DeletionBlock } from '@/storage/actions/removal';

import { useBook } from './useBook';
import { useBookAction, type BookActionRunner } from './useBookAction';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

export interface AnimalRemoval extends Pick<BookActionRunner, 'isBusy' | 'error' | 'asking'> {
  /** Undefined until the animal's records have been looked at. */
  block: DeletionBlock | null | undefined;
  remove(): void;
  /** What a parent gets in place of deletion. */
  setStatus(status: Status): void;
}

export function useAnimalRemoval(
  animal: Animal,
  onDeleted: () => void,
  onStatusSet: () => void,
): AnimalRemoval {
  const book = useBook();
  const toast = useToast();
  const { t } = useLocale();
  const { isBusy, error, asking, run } = useBookAction();
  const [block, setBlock] = useState<AnimalRemoval['block']>();
  useEffect(() => {
    void book
      .preview(deleteAnimal(animal.id))
      .then((outcome) => setBlock(outcome.kind === 'invalid' ? outcome.block : null));
  }, [book, animal.id]);

  return {
    isBusy,
    error,
    asking,
    block,
    remove: () =>
      run(deleteAnimal(animal.id), () => {
        toast(t.detail.deleted(animalLabel(animal)));
        onDeleted();
      }),
    setStatus: (status) =>
      run(markAsLeft(animal.id, status), () => {
        toast(t.detail.marked(animalLabel(animal), t.status[status]));
        onStatusSet();
      }),
  };
}
