import { useState } from 'react';

import type { AnimalInput } from '@/models/animalRules';
import { categoryOn, offeredCategories } from '@/models/category';
import { currentDay } from '@/models/dates';
import { CATEGORIES, type Category } from '@/models/enums';
import { startingFlock } from '@/models/flocks';
import type { FieldIssues } from '@/models/issues';
import { inSequence, type Refusal } from '@/storage/actions/action';
import { setTodaysScore } from '@/storage/actions/records';

import { draftOf, inputOfDraft, type AnimalDraft } from './animalDraft';
import { useDraft, type Form } from '../form/useDraft';
import { useBook, useSettings } from '../useBook';
import { useLocale } from '../useLocale';
import { saveWithParents, useParentage, type Parentage } from './useParentage';
import { animalSoFar, useStatusEntry, type StatusEntry } from './useStatusEntry';

type AnimalField = keyof AnimalInput | 'score';

export interface AnimalForm extends Form<AnimalDraft, AnimalField> {
  id: string;
  /** The draft as it would be saved. */
  input: AnimalInput;
  colors: readonly string[];
  category: Category | null;
  categories: readonly Category[];
  parentage: Parentage;
  statusEntry: StatusEntry;
}

/** Without an id, for a new animal. */
export function useAnimalForm(animalId: string | undefined, onSaved: (animalId: string) => void): AnimalForm {
  const book = useBook();
  const settings = useSettings();
  const { format } = useLocale();
  // Fixed from the start, so that saving twice can only save the same animal.
  const [id] = useState(() => animalId ?? book.createId());
  const [stored] = useState(() => book.state.herd.get(id));
  function inputOf(draft: AnimalDraft): AnimalInput {
    const typed = inputOfDraft(draft, settings);
    const animal = draft.flock === undefined && animalSoFar(id, typed, stored);
    return animal
      ? { ...typed, flock: startingFlock(animal, book.state.herd.get(typed.damId), currentDay()) }
      : typed;
  }
  const form = useDraft<AnimalDraft, AnimalField>(
    () => draftOf(stored, settings, format),
    (draft) =>
      inSequence<Refusal<FieldIssues<AnimalField>>>(
        saveWithParents(id, inputOf(draft), draft),
        ...(draft.score === undefined || draft.isAncestorOnly ? [] : [setTodaysScore(id, draft.score)]),
      ),
    () => onSaved(id),
  );
  const input = inputOf(form.draft);
  const animal = animalSoFar(id, input, stored);
  const today = currentDay();

  return {
    ...form,
    id,
    input,
    colors: [...new Set([...settings.fiberColors, ...(stored?.fiberColor ? [stored.fiberColor] : [])])],
    category: animal ? categoryOn(animal, today) : input.category,
    categories: animal ? offeredCategories(animal, today) : CATEGORIES,
    parentage: useParentage(id, form, stored),
    statusEntry: useStatusEntry(animal, input),
  };
}
