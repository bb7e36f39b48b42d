import type { Locale } from '@/i18n/locale';
import { BREEDS } from '@/models/enums';
import type { Shortlist } from '@/models/shortlists';
import type { Filters } from '@/selectors/filters';

export interface FilterChoices {
  key: keyof Filters;
  /** Each value with its name. */
  choices: [value: string, label: string][];
}

export function filterChoices(
  { t, color }: Locale,
  colors: readonly string[],
  flocks: readonly string[],
  shortlists: readonly Shortlist[],
): FilterChoices[] {
  return [
    { key: 'flock', choices: flocks.map((flock) => [flock, flock]) },
    { key: 'sex', choices: Object.entries(t.sex) },
    { key: 'breed', choices: BREEDS.map((breed) => [breed, breed]) },
    { key: 'status', choices: [...Object.entries(t.status), ['ancestorOnly', t.field.isAncestorOnly]] },
    { key: 'category', choices: Object.entries(t.category) },
    { key: 'reproStatus', choices: Object.entries(t.reproStatus) },
    { key: 'shortlist', choices: shortlists.map((name) => [name, t.report.shortlist[name]]) },
    { key: 'fiberColor', choices: colors.map((stored) => [stored, color(stored)]) },
  ];
}
