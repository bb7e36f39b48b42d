import type { Formats } from '@/i18n/formats';
import { causeSpeller, colorSpeller } from '@/i18n/spellers';
import {
  AMOUNT_DECIMALS,
  BIRTH_WEIGHT_RANGE,
  blankAnimal,
  unchangedInput,
  type AnimalInput,
} from '@/models/animalRules';
import { currentDay } from '@/models/dates';
import { shownTag } from '@/models/earTag';
import { formerTagsIfRetagged } from '@/models/formerTags';
import { parseDecimal } from '@/models/numbers';
import { suitsSex } from '@/models/sexRules';
import { lineOrNull, tidy } from '@/models/text';
import type { Animal, Settings } from '@/models/types';

import type { ParentsDraft } from './useParentage';

type TypedField = 'name' | 'birthWeightKg' | 'buyer' | 'salePrice' | 'cause' | 'valueAmount' | 'notes';

/** The animal form's fields as typed. What does not apply just now is kept, so that a slip of the thumb erases nothing. */
export interface AnimalDraft
  extends Omit<AnimalInput, TypedField | 'flock'>, Record<TypedField, string>, ParentsDraft {
  /** For a new animal, undefined until touched, and until then its dam's. */
  flock?: string;
  isOtherColor: boolean;
  /** Undefined until touched. */
  score?: number | null;
}

export function draftOf(stored: Animal | undefined, settings: Settings, format: Formats): AnimalDraft {
  const input = stored ? unchangedInput(stored) : blankAnimal(settings.currency);
  return {
    ...input,
    earTag: shownTag(input) ?? '',
    // Saving takes the tag that it then has out of these.
    formerTags: stored ? formerTagsIfRetagged(stored) : null,
    name: input.name ?? '',
    flock: stored && (stored.flock ?? ''),
    buyer: input.buyer ?? '',
    salePrice: format.number(input.salePrice),
    saleCurrency: input.saleCurrency ?? settings.currency,
    cause: input.cause ?? '',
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
    flock: lineOrNull(draft.flock ?? ''),
    buyer: lineOrNull(draft.buyer),
    salePrice: parseDecimal(draft.salePrice, AMOUNT_DECIMALS),
    cause: (draft.cause && causeSpeller()(draft.cause)) || null,
    fiberColor: isOtherColor ? colorSpeller(settings.fiberColors)(draft.fiberColor) : draft.fiberColor,
    birthWeightKg: parseDecimal(draft.birthWeightKg, BIRTH_WEIGHT_RANGE.decimals),
    category: draft.category && suitsSex(draft.category, draft.sex) ? draft.category : null,
    reproStatus: draft.reproStatus && suitsSex(draft.reproStatus, draft.sex) ? draft.reproStatus : null,
    valueAmount: parseDecimal(draft.valueAmount, AMOUNT_DECIMALS),
    notes: tidy(draft.notes) || null,
  };
}
