import { useMemo, useState } from 'react';

import { blankAnimal, unchangedInput, type AnimalInput, type AnimalIssues } from '@/models/animalRules';
import { isBirthDate } from '@/models/birthDates';
import { categoryOn, categoryToStore, offeredCategories, type Growth } from '@/models/category';
import { currentDay, isCalendarDay } from '@/models/dates';
import { CATEGORIES, type Category, type ParentRole } from '@/models/enums';
import type { Failure } from '@/models/failure';
import type { HerdEntry } from '@/models/herd';
import { warningsAbout } from '@/models/herdRules';
import type { FieldIssues } from '@/models/issues';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';
import { parentCandidates } from '@/selectors/search';
import { inSequence, type Invalid } from '@/storage/actions/action';
import { saveAnimal } from '@/storage/actions/animals';
import { setTodaysScore } from '@/storage/actions/records';

import { draftOf, inputOfDraft, type AnimalDraft } from './animalDraft';
import { useBook, useHerd, useSettings } from './useBook';
import { useDraft, type Form } from './useDraft';
import { useLocale } from './useLocale';

type AnimalField = keyof AnimalInput | 'score';

export interface AnimalForm extends Form<AnimalDraft, AnimalField> {
  id: string;
  stored: Animal | undefined;
  /** The draft as it would be saved. */
  input: AnimalInput;
  warnings: AnimalIssues;
  colors: readonly string[];
  category: Category | null;
  categories: readonly Category[];
  parent(role: ParentRole): Animal | 'damaged' | null;
  candidates(role: ParentRole): HerdEntry[];
}

/** The category that saving would give, and those that can be chosen. A half-typed date counts as none. */
function categoriesOf(
  input: AnimalInput,
  stored: Animal | undefined,
): Pick<AnimalForm, 'category' | 'categories'> {
  const { sex, status, birthDate, leftDate } = input;
  if (!sex) return { category: input.category, categories: CATEGORIES };
  const today = currentDay();
  const growth: Growth = {
    sex,
    status,
    birthDate: birthDate !== null && isBirthDate(birthDate) ? birthDate : null,
    leftDate: status !== 'Active' && leftDate !== null && isCalendarDay(leftDate) ? leftDate : null,
  };
  const category = categoryOn(
    { ...growth, category: categoryToStore(input.category, growth, stored, today) },
    today,
  );
  return { category, categories: offeredCategories(growth, today) };
}

export function useAnimalForm(animalId: string | undefined, onSaved: (animalId: string) => void): AnimalForm {
  const book = useBook();
  const herd = useHerd();
  const settings = useSettings();
  const { format } = useLocale();
  // Fixed from the start, so that saving twice can only save the same animal.
  const [id] = useState(() => animalId ?? book.createId());
  const [stored] = useState(() => herd.get(id));
  const form = useDraft<AnimalDraft, AnimalField>(
    () => draftOf(stored ? unchangedInput(stored) : blankAnimal(settings.currency), settings, format),
    (draft) =>
      inSequence<Invalid<FieldIssues<AnimalField>> | Failure>(
        saveAnimal(id, inputOfDraft(draft, settings)),
        ...(draft.score === undefined || draft.isAncestorOnly ? [] : [setTodaysScore(id, draft.score)]),
      ),
    () => onSaved(id),
  );
  const input = inputOfDraft(form.draft, settings);
  const { sireId, damId, birthDate } = input;

  return {
    ...form,
    ...categoriesOf(input, stored),
    id,
    stored,
    input,
    warnings: useMemo(
      () => warningsAbout(id, { sireId, damId, birthDate }, herd, currentDay()),
      [id, sireId, damId, birthDate, herd],
    ),
    colors: [...new Set([...settings.fiberColors, ...(stored?.fiberColor ? [stored.fiberColor] : [])])],
    parent(role) {
      const parentId = input[PARENT_FIELD[role]];
      return parentId === null ? null : (herd.get(parentId) ?? 'damaged');
    },
    candidates: (role) => parentCandidates(herd, id, role),
  };
}
