import { hasIssues, type FieldIssues } from '@/models/issues';
import { checkPreferences } from '@/models/settings';
import type { Preferences } from '@/models/types';

import { done, type FormAction } from './action';

export function savePreferences(preferences: Preferences): FormAction<FieldIssues<keyof Preferences>> {
  return async ({ settings }) => {
    const issues = checkPreferences(preferences);
    return hasIssues(issues)
      ? { kind: 'invalid', issues }
      : done({ settings: { ...settings, ...preferences } });
  };
}
