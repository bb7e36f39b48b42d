import { useState } from 'react';

import { colorSpeller } from '@/i18n/spellers';
import type { Issue } from '@/models/issues';
import { checkNewColor } from '@/models/settings';
import { lineOrNull } from '@/models/text';
import type { Preferences } from '@/models/types';
import { savePreferences } from '@/storage/actions/settings';

import { useDraft, type Form } from '../form/useDraft';
import { useBook } from '../useBook';

interface SettingsDraft extends Omit<Preferences, 'farmName' | 'contactLine'> {
  contactLine: string;
  farmName: string;
  newColor: string;
}

export interface SettingsForm extends Form<SettingsDraft, keyof Preferences | 'newColor'> {
  addColor(): void;
  removeColor(color: string): void;
}

/** The list with the typed color added, or why it can't be. */
function withNewColor({ fiberColors, newColor }: SettingsDraft): readonly string[] | Issue {
  const color = colorSpeller(fiberColors)(newColor);
  return checkNewColor(color, fiberColors) ?? [...fiberColors, color];
}

export function useSettingsForm(onSaved: () => void): SettingsForm {
  const book = useBook();
  const [refused, setRefused] = useState<{ typed: string; issue: Issue } | null>(null);
  const form = useDraft<SettingsDraft, keyof Preferences | 'newColor'>(
    () => {
      const { farmName, contactLine, currency, fleeceUnit, fiberColors } = book.state.settings;
      return {
        farmName: farmName ?? '',
        contactLine: contactLine ?? '',
        currency,
        fleeceUnit,
        fiberColors,
        newColor: '',
      };
    },
    (draft) => async (context) => {
      // A color typed but not yet added is saved too.
      const fiberColors = draft.newColor.trim() === '' ? draft.fiberColors : withNewColor(draft);
      if ('code' in fiberColors) return { kind: 'invalid', issues: { newColor: fiberColors } };
      const { currency, fleeceUnit } = draft;
      const [farmName, contactLine] = [draft.farmName, draft.contactLine].map(lineOrNull);
      return savePreferences({ farmName, contactLine, currency, fleeceUnit, fiberColors })(context);
    },
    onSaved,
  );
  const { draft } = form;

  return {
    ...form,
    issues: refused?.typed === draft.newColor ? { ...form.issues, newColor: refused.issue } : form.issues,
    addColor() {
      const fiberColors = withNewColor(draft);
      if ('code' in fiberColors) return setRefused({ typed: draft.newColor, issue: fiberColors });
      setRefused(null);
      form.change({ fiberColors, newColor: '' });
    },
    removeColor(color) {
      setRefused(null);
      form.change({ fiberColors: draft.fiberColors.filter((listed) => listed !== color) });
    },
  };
}
