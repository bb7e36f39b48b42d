import { MAX_COLOR_LENGTH, MAX_NAME_LENGTH } from './animalRules';
import { NATURAL_COLORS } from './enums';
import { checkLength, type FieldIssues, type Issue } from './issues';
import type { Preferences, Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  farmName: null,
  currency: 'PEN',
  fiberColors: NATURAL_COLORS,
  demoLoaded: false,
};

export function checkPreferences({ farmName }: Preferences): FieldIssues<keyof Preferences> {
  return { farmName: checkLength(farmName, MAX_NAME_LENGTH) };
}

export function checkNewColor(color: string, listed: readonly string[]): Issue | undefined {
  if (color === '') return { code: 'required' };
  return listed.includes(color) ? { code: 'colorListed' } : checkLength(color, MAX_COLOR_LENGTH);
}
