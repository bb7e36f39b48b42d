import { colorSpeller } from '@/i18n/spellers';
import { BIRTH_WEIGHT_RANGE, blankAnimal, type AnimalInput } from '@/models/animalRules';
import { isBirthDate, isExactBirth } from '@/models/birthDates';
import { currentDay } from '@/models/dates';
import { freeTag, provisionalTag } from '@/models/earTag';
import type { BirthOutcome, Sex } from '@/models/enums';
import { parseDecimal } from '@/models/numbers';
import { tidy } from '@/models/text';
import type { Animal, CalendarDay, Settings } from '@/models/types';
import { saveStillbirth } from '@/storage/actions/stillbirth';

import { useLastUsed } from './useLastUsed';
import {
  saveWithParents,
  useParentage,
  type Parentage,
  type ParentsDraft,
} from '../animal-form/useParentage';
import { useDraft, type Form } from '../form/useDraft';
import { useRecordId } from '../form/useRecordId';
import { useBook, useSettings } from '../useBook';

interface CriaDraft extends ParentsDraft {
  earTag: string;
  sex: Sex | null;
  outcome: BirthOutcome;
  /** Undefined until touched, and until then the day of birth. */
  leftDate?: CalendarDay | null;
  fiberColor: string;
  birthWeightKg: string;
}

export interface CriaForm extends Form<CriaDraft, keyof AnimalInput | 'outcome'> {
  parentage: Parentage;
  deathDate: CalendarDay | null;
  hasLastUsedDate: boolean;
  fillProvisionalTag(): void;
}

function deathDateOf({ leftDate, birthDate }: CriaDraft): CalendarDay | null {
  if (leftDate !== undefined) return leftDate;
  return birthDate !== null && isExactBirth(birthDate) ? birthDate : null;
}

function inputOf(
  draft: CriaDraft,
  { breed, flock }: Animal,
  { currency, fiberColors }: Settings,
): AnimalInput {
  const { sex, birthDate, sireId, damId } = draft;
  return {
    ...blankAnimal(currency),
    ...{ breed, flock, sex, birthDate, sireId, damId },
    earTag: tidy(draft.earTag),
    fiberColor: colorSpeller(fiberColors)(draft.fiberColor),
    birthWeightKg: parseDecimal(draft.birthWeightKg, BIRTH_WEIGHT_RANGE.decimals),
    ...(draft.outcome === 'died' && { status: 'Dead', category: 'Cria', leftDate: deathDateOf(draft) }),
  };
}

/** `onSaved` gets no animal after a stillbirth. */
export function useCriaForm(dam: Animal, onSaved: (cria: Animal | undefined) => void): CriaForm {
  const book = useBook();
  const settings = useSettings();
  const id = useRecordId(undefined);
  const [used, remember] = useLastUsed();
  const form = useDraft<CriaDraft, keyof AnimalInput | 'outcome'>(
    () => ({
      earTag: '',
      sex: null,
      outcome: 'alive',
      birthDate: used.birthDate ?? currentDay(),
      sireId: null,
      damId: dam.id,
      isSireChosen: false,
      newAncestors: [],
      fiberColor: '',
      birthWeightKg: '',
    }),
    (draft) => {
      if (draft.birthDate === null)
        return async () => ({ kind: 'invalid', issues: { birthDate: { code: 'required' } } });
      return draft.outcome === 'stillborn'
        ? saveStillbirth(id, dam.id, draft.birthDate)
        : saveWithParents(id, inputOf(draft, dam, settings), draft);
    },
    ({ birthDate }) => {
      remember({ birthDate });
      onSaved(book.state.herd.get(id));
    },
  );
  const { birthDate } = form.draft;
  return {
    ...form,
    parentage: useParentage(id, form),
    deathDate: deathDateOf(form.draft),
    hasLastUsedDate: birthDate === used.birthDate && birthDate !== currentDay(),
    fillProvisionalTag() {
      const wanted = provisionalTag(
        dam.earTag,
        birthDate !== null && isBirthDate(birthDate) ? birthDate : currentDay(),
      );
      form.change({ earTag: freeTag(wanted, (tag) => book.state.herd.withTag(tag) !== undefined) });
    },
  };
}
