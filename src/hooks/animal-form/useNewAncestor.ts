import { blankAnimal, type AnimalInput, type AnimalIssues } from '@/models/animalRules';
import { checkEarTag } from '@/models/earTag';
import type { Breed, ParentRole } from '@/models/enums';
import { PARENT_SEX } from '@/models/parentRules';
import { lineOrNull, tidy } from '@/models/text';
import { done, inSequence, type FormAction } from '@/storage/actions/action';
import { saveAnimal } from '@/storage/actions/animals';

import type { NewAncestor } from './useParentage';
import { useDraft, type Form } from '../form/useDraft';
import { useRecordId } from '../form/useRecordId';
import { useSettings } from '../useBook';

interface AncestorDraft {
  earTag: string;
  name: string;
  breed: Breed | null;
}

export interface AncestorTarget {
  role: ParentRole;
  breed: Breed | null;
  /** What she had searched for: a tag or a name. */
  typed?: string;
  /** Those that the same form has added and not stored yet. */
  others?: readonly NewAncestor[];
  /** It has been checked, and is stored with its offspring. */
  onAdded(ancestor: NewAncestor): void;
}

/** A parent known only on paper. */
export function useNewAncestor({
  role,
  breed,
  typed = '',
  others = [],
  onAdded,
}: AncestorTarget): Form<AncestorDraft, keyof AnimalInput> {
  const { currency } = useSettings();
  const id = useRecordId(undefined);

  function ancestorOf(draft: AncestorDraft): NewAncestor {
    return {
      ...blankAnimal(currency),
      id,
      earTag: tidy(draft.earTag),
      name: lineOrNull(draft.name),
      breed: draft.breed,
      sex: PARENT_SEX[role],
      isAncestorOnly: true,
    };
  }

  const check =
    (ancestor: NewAncestor): FormAction<AnimalIssues> =>
    async (context) => {
      const all = [...others.filter(({ sex }) => sex !== ancestor.sex), ancestor];
      const outcome = await inSequence(...all.map((each) => saveAnimal(each.id, each)))(context);
      return outcome.kind === 'done' ? done() : outcome;
    };

  const isTag = /\d/.test(typed) && !checkEarTag(typed);
  return useDraft<AncestorDraft, keyof AnimalInput>(
    () => ({ earTag: isTag ? typed : '', name: isTag ? '' : typed, breed }),
    (draft) => check(ancestorOf(draft)),
    (draft) => onAdded(ancestorOf(draft)),
  );
}
