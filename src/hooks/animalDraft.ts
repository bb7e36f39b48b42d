import { colorSpeller } from '@/i18n/colors';
import type { Formats } from '@/i18n/formats';
import { AMOUNT_DECIMALS, BIRTH_WEIGHT_RANGE, type AnimalInput } from '@/models/animalRules';
import { currentDay } from '@/models/dates';
import { shownTag } from '@/models/earTag';
import { parseDecimal } from '@/models/numbers';
import { suitsSex } from '@/models/sexRules';
import { lineOrNull, tidy } from '@/models/text';
import type { Settings } from '@/models/types';

import type { ParentsDraft } from './useParentage';

/** The animal form's fields as typed. What does not apply just now is kept, so that a slip of the thumb erases nothing. */
export interface AnimalDraft
  extends Omit<AnimalInput, 'name' | 'birthWeightKg' | 'valueAmount' | 'notes'>, ParentsDraft {
  name: string;
  birthWeightKg: string;
  valueAmount: string;
  notes: string;
  isOtherColor: boolean;
  /** Undefined until touched. */
  score?: number | null;
}

export function draftOf(input: AnimalInput, settings: Settings, format: Formats): AnimalDraft {
  return {
    ...input,
    earTag: shownTag(input) ?? '',
    name: input.name ?? '',
    birthWeightKg: format.number(input.birthWeightKg),
    leftDate: input.status === 'Active' ? currentDay() : input.leftDate,
    valueAmount: format.number(input.valueAmount),
    valueCurrency: input.valueAmount === null ? settings.currency : input.valueCurrency,
    notes: input.notes ?? '',
    isOtherColor: false,
    isSireChosen: false,
    newAncestors: [],
  };
}

export function inputOfDraft(
  { isOtherColor, isSireChosen, newAncestors, score, ...draft }: AnimalDraft,
  settings: Settings,
): AnimalInput {
  return {
    ...draft,
    earTag: tidy(draft.earTag),
    name: lineOrNull(draft.name),
    fiberColor: isOtherColor ? colorSpeller(settings.fiberColors)(draft.fiberColor) : draft.fiberColor,
    birthWeightKg: parseDecimal(draft.birthWeightKg, BIRTH_WEIGHT_RANGE.decimals),
    category: draft.category && suitsSex(draft.category, draft.sex) ? draft.category : null,
    reproStatus: draft.reproStatus && suitsSex(draft.reproStatus, draft.sex) ? draft.reproStatus : null,
    valueAmount: parseDecimal(draft.valueAmount, AMOUNT_DECIMALS),
    notes: tidy(draft.notes) || null,
  };
}
