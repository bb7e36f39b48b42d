import { useState } from 'react';

import { blankAnimal, unchangedInput, type AnimalInput } from '@/models/animalRules';
import { isBirthDate } from '@/models/birthDates';
import { isDoubtful } from '@/models/breeding/criaSire';
import { categoryOn, categoryToStore, offeredCategories, type Growth } from '@/models/category';
import { currentDay, isCalendarDay } from '@/models/dates';
import { CATEGORIES, type Category, type Currency, type ParentRole } from '@/models/enums';
import type { Failure } from '@/models/failure';
import type { HerdEntry } from '@/models/herd';
import type { FieldIssues } from '@/models/issues';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal } from '@/models/types';
import { parentCandidates } from '@/selectors/parentCandidates';
import { inSequence, type Invalid } from '@/storage/actions/action';
import { saveAnimal, saveWithSireByMatings } from '@/storage/actions/animals';
import { setTodaysScore } from '@/storage/actions/records';

import { draftOf, inputOfDraft, type AnimalDraft } from './animalDraft';
import { useBook, useHerd, useSettings } from './useBook';
import { useDraft, type Form } from './useDraft';
import { useLocale } from './useLocale';
import { useParentage, type Parentage } from './useParentage';

type AnimalField = keyof AnimalInput | 'score';

export interface AnimalForm extends Form<AnimalDraft, AnimalField>, Omit<Parentage, 'sireId'> {
  id: string;
  stored: Animal | undefined;
  /** The draft as it would be saved. */
  input: AnimalInput;

  colors: readonly string[];
  category: Category | null;
  categories: readonly Category[];
  parent(role: ParentRole): Animal | 'damaged' | null;
  candidates(role: ParentRole): HerdEntry[];
  setParent(role: ParentRole, parentId: string | null): void;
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

export interface AnimalTarget {
  /** Absent for a new animal. */
  animalId?: string;
  /** The dam of a cria born today. */
  damId?: string;
}

function startingInput(stored: Animal | undefined, dam: Animal | undefined, currency: Currency): AnimalInput {
  if (stored) return unchangedInput(stored);
  return {
    ...blankAnimal(currency),
    ...(dam && { damId: dam.id, breed: dam.breed, birthDate: currentDay() }),
  };
}

export function useAnimalForm(
  { animalId, damId: motherId }: AnimalTarget,
  onSaved: (animal: Animal) => void,
): AnimalForm {
  const book = useBook();
  const herd = useHerd();
  const settings = useSettings();
  const { format } = useLocale();
  // Fixed from the start, so that saving twice can only save the same animal.
  const [id] = useState(() => animalId ?? book.createId());
  const [stored] = useState(() => herd.get(id));
  const form = useDraft<AnimalDraft, AnimalField>(
    () => draftOf(startingInput(stored, herd.get(motherId ?? null), settings.currency), settings, format),
    (draft) =>
      inSequence<Invalid<FieldIssues<AnimalField>> | Failure>(
        (draft.isSireChosen ? saveAnimal : saveWithSireByMatings)(id, inputOfDraft(draft, settings)),
        ...(draft.score === undefined || draft.isAncestorOnly ? [] : [setTodaysScore(id, draft.score)]),
      ),
    () => onSaved(book.state.herd.get(id)!),
  );
  const { sireId, ...parentage } = useParentage(id, form.draft, stored);
  const input = { ...inputOfDraft(form.draft, settings), sireId };

  return {
    ...form,
    ...categoriesOf(input, stored),
    id,
    stored,
    input,

    ...parentage,
    colors: [...new Set([...settings.fiberColors, ...(stored?.fiberColor ? [stored.fiberColor] : [])])],
    parent(role) {
      const parentId = input[PARENT_FIELD[role]];
      return parentId === null ? null : (herd.get(parentId) ?? 'damaged');
    },
    setParent(role, parentId) {
      if (role === 'sire') return form.change({ sireId: parentId, isSireChosen: true });
      // An answer about one dam's matings says nothing about another's.
      const isAnswer =
        isDoubtful(parentage.sireEvidence) &&
        (sireId === null ||
          parentage.sireEvidence.candidates.some((candidate) => candidate.sireId === sireId));
      const unanswered = { sireId: null, isSireChosen: false };
      form.change({ damId: parentId, ...(isAnswer && parentId !== input.damId && unanswered) });
    },
    candidates: (role) =>
      parentCandidates(
        herd,
        id,
        role,
        currentDay(),
        parentage.sireEvidence.candidates.map((candidate) => candidate.sireId),
      ),
  };
}
