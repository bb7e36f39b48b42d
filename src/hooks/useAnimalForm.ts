import { useState } from 'react';

import { colorSpeller } from '@/i18n/colors';
import type { Formats } from '@/i18n/formats';
import { AMOUNT_DECIMALS, suggestCategory, suitsSex, type AnimalInput } from '@/models/animalRules';
import { currentDay, isCalendarDay } from '@/models/dates';
import type { Category, ParentRole, Sex } from '@/models/enums';
import type { HerdEntry } from '@/models/herd';
import { parseDecimal } from '@/models/numbers';
import { PARENT_FIELD } from '@/models/parentRules';
import { singleLine, tidy } from '@/models/text';
import type { Animal, Settings } from '@/models/types';
import { conditionNewestFirst } from '@/selectors/history';
import { parentCandidates } from '@/selectors/search';
import { saveAnimal, type AnimalFormIssues } from '@/storage/animalActions';

import { useBook, useBookState, useHerd } from './useBook';
import { useDraft, type Form } from './useDraft';
import { useLocale } from './useLocale';

interface AnimalDraft extends Omit<AnimalInput, 'name' | 'valueAmount' | 'notes'> {
  name: string;
  valueAmount: string;
  notes: string;
  isOtherColor: boolean;
  score: number | null;
}

export interface AnimalForm extends Form<AnimalDraft, keyof AnimalFormIssues> {
  colors: readonly string[];
  /** The chosen category, or else the suggested one. */
  category: Category | null;
  /** A score already in the history can be followed by another, but not taken back here. */
  canClearScore: boolean;
  changeSex(sex: Sex): void;
  parent(role: ParentRole): Animal | 'damaged' | null;
  candidates(role: ParentRole): HerdEntry[];
}

function draftOf(
  animal: Animal | undefined,
  score: number | null,
  settings: Settings,
  format: Formats,
): AnimalDraft {
  const amount = animal?.valueAmount ?? null;
  return {
    earTag: animal?.earTag ?? '',
    name: animal?.name ?? '',
    breed: animal?.breed ?? null,
    sex: animal?.sex ?? null,
    fiberColor: animal?.fiberColor ?? '',
    isOtherColor: false,
    birthDate: animal?.birthDate ?? null,
    status: animal?.status ?? 'Active',
    category: animal?.category ?? null,
    sireId: animal?.sireId ?? null,
    damId: animal?.damId ?? null,
    reproStatus: animal?.reproStatus ?? 'NotApplicable',
    bredDate: animal?.bredDate ?? null,
    valueAmount: amount === null ? '' : format.number(amount),
    valueCurrency: animal && amount !== null ? animal.valueCurrency : settings.currency,
    notes: animal?.notes ?? '',
    score,
  };
}

function inputOf({ isOtherColor, score, ...draft }: AnimalDraft, settings: Settings): AnimalInput {
  return {
    ...draft,
    earTag: tidy(draft.earTag),
    name: singleLine(tidy(draft.name)) || null,
    fiberColor: isOtherColor ? colorSpeller(settings.fiberColors)(draft.fiberColor) : draft.fiberColor,
    valueAmount: parseDecimal(draft.valueAmount, AMOUNT_DECIMALS),
    notes: tidy(draft.notes) || null,
  };
}

export function useAnimalForm(animalId: string | undefined, onSaved: (animalId: string) => void): AnimalForm {
  const book = useBook();
  const herd = useHerd();
  const settings = useBookState((state) => state.settings);
  const { format } = useLocale();
  // Fixed from the start, so that saving twice can only save the same animal.
  const [id] = useState(() => animalId ?? book.createId());
  const [latestScore] = useState(() => {
    const history = book.state.histories.get(id);
    return (history && conditionNewestFirst(history)[0]?.score) ?? null;
  });
  const form = useDraft<AnimalDraft, keyof AnimalFormIssues>(
    () => draftOf(herd.get(id), latestScore, settings, format),
    (draft) => saveAnimal(book, id, inputOf(draft, settings), draft.score),
    () => onSaved(id),
  );
  const { sex, birthDate, category, reproStatus } = form.draft;
  const ownColor = herd.get(id)?.fiberColor;
  const knownBirth = birthDate !== null && isCalendarDay(birthDate) ? birthDate : null;

  return {
    ...form,
    colors: [...new Set([...settings.fiberColors, ...(ownColor ? [ownColor] : [])])],
    category: category ?? (sex && suggestCategory(sex, knownBirth, currentDay())),
    canClearScore: latestScore === null,
    changeSex: (newSex) =>
      form.change({
        sex: newSex,
        category: category && suitsSex(category, newSex) ? category : null,
        reproStatus: suitsSex(reproStatus, newSex) ? reproStatus : 'NotApplicable',
      }),
    parent(role) {
      const parentId = form.draft[PARENT_FIELD[role]];
      return parentId === null ? null : (herd.get(parentId) ?? 'damaged');
    },
    candidates: (role) => parentCandidates(herd, id, role),
  };
}
