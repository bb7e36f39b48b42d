import { useState } from 'react';

import { colorSpeller } from '@/i18n/colors';
import type { Issue } from '@/models/issues';
import { checkNewColor } from '@/models/settings';
import { singleLine, tidy } from '@/models/text';
import type { Preferences } from '@/models/types';

import { useBook } from './useBook';
import { useDraft, type Form } from './useDraft';

interface SettingsDraft extends Omit<Preferences, 'farmName'> {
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
      const { farmName, currency, fiberColors } = book.state.settings;
      return { farmName: farmName ?? '', currency, fiberColors, newColor: '' };
    },
    async (draft) => {
      // A color typed but not yet added is saved too.
      const fiberColors = draft.newColor.trim() === '' ? draft.fiberColors : withNewColor(draft);
      if ('code' in fiberColors) return { kind: 'invalid', issues: { newColor: fiberColors } };
      const farmName = singleLine(tidy(draft.farmName)) || null;
      return book.savePreferences({ farmName, currency: draft.currency, fiberColors });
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
    removeColor: (color) =>
      form.change({ fiberColors: draft.fiberColors.filter((listed) => listed !== color) }),
  };
}
