import { memo, type ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { useLatestMicron } from '@/hooks/useLatestMicron';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';

export const HerdRow = memo(function HerdRow({
  animal,
  onPress,
}: {
  animal: Animal;
  onPress(animalId: string): void;
}): ReactElement {
  const { format } = useLocale();
  const micron = useLatestMicron(animal.id);
  return (
    <AnimalRow
      animal={animal}
      onPress={onPress}
      details={micron === null ? undefined : format.micron(micron)}
    />
  );
});
