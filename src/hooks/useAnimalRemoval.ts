import { useState } from 'react';

import { animalLabel } from '@/models/earTag';
import type { Status } from '@/models/enums';
import type { Animal } from '@/models/types';
import { deleteAnimal, saveAnimal } from '@/storage/animalActions';

import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';
import { useToast } from './useToast';

export interface AnimalRemoval {
  isBusy: boolean;
  hasFailed: boolean;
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
  const { isBusy, run } = useTask();
  const [hasFailed, setFailed] = useState(false);
  const attempt = (write: () => Promise<{ kind: string }>, onDone: () => void) =>
    void run(async () => ((await write()).kind === 'done' ? onDone() : setFailed(true)));

  return {
    isBusy,
    hasFailed,
    remove: () =>
      attempt(
        () => deleteAnimal(book, animal.id),
        () => {
          toast(t.detail.deleted(animalLabel(animal)));
          onDeleted();
        },
      ),
    setStatus: (status) => attempt(() => saveAnimal(book, animal.id, { ...animal, status }), onStatusSet),
  };
}
