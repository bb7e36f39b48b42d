import type { ReactElement } from 'react';

import { animalLabel } from '@/models/earTag';
import type { Animal } from '@/models/types';

import { AppText } from '../ui/AppText';
import { LinkRow } from '../ui/LinkRow';

interface Props {
  animal: Animal;
  caption?: string;
  onOpen(animalId: string): void;
}

export function AnimalLink({ animal, caption, onOpen }: Props): ReactElement {
  return (
    <LinkRow onPress={() => onOpen(animal.id)}>
      {caption && <AppText variant="small">{caption}</AppText>}
      <AppText variant="title">{animalLabel(animal)}</AppText>
    </LinkRow>
  );
}
