import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './animalRules';
import { NATURAL_COLORS } from './enums';
import { checkLength, type FieldIssues, type Issue } from './issues';
import type { Preferences, Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  farmName: null,
  contactLine: null,
  currency: 'PEN',
  fleeceUnit: 'kg',
  fiberColors: NATURAL_COLORS,
  demoLoaded: false,
  lastBackupAt: null,
};

const MAX_CONTACT_LENGTH = 200;

export function checkPreferences({ farmName, contactLine }: Preferences): FieldIssues<keyof Preferences> {
  return {
    farmName: checkLength(farmName, MAX_NAME_LENGTH),
    contactLine: checkLength(contactLine, MAX_CONTACT_LENGTH),
  };
}

export function checkNewColor(color: string, listed: readonly string[]): Issue | undefined {
  if (color === '') return { code: 'required' };
  return listed.includes(color) ? { code: 'colorListed', color } : checkLength(color, MAX_LABEL_LENGTH);
}
