import { blankAnimal, type AnimalInput } from '@/models/animalRules';
import type { Breed, ParentRole } from '@/models/enums';
import { PARENT_SEX } from '@/models/parentRules';
import { lineOrNull, tidy } from '@/models/text';
import { saveAnimal } from '@/storage/actions/animals';

import { useSettings } from './useBook';
import { useDraft, type Form } from './useDraft';
import { useRecordId } from './useRecordId';

interface AncestorDraft {
  earTag: string;
  name: string;
  breed: Breed | null;
}

/** A parent known only on paper, added while choosing it. */
export function useNewAncestor(
  role: ParentRole,
  start: Omit<AncestorDraft, 'name'>,
  onAdded: (animalId: string) => void,
): Form<AncestorDraft, keyof AnimalInput> {
  const { currency } = useSettings();
  const id = useRecordId(undefined);
  return useDraft<AncestorDraft, keyof AnimalInput>(
    () => ({ ...start, name: '' }),
    ({ earTag, name, breed }) =>
      saveAnimal(id, {
        ...blankAnimal(currency),
        earTag: tidy(earTag),
        name: lineOrNull(name),
        breed,
        sex: PARENT_SEX[role],
        isAncestorOnly: true,
      }),
    () => onAdded(id),
  );
}
