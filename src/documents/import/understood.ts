import { columnLabels, wordLabels } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { ownColumnsOf, type Column, type ImportKind } from '@/models/importColumns';
import type { WordColumn } from '@/models/importIssues';

import { OTHER_WORDS } from './cells/words';
import { HEADING_NAMES, namesIn, type OtherNames } from './headingNames';

/** What the import reads in each column, in the breeder's language, for its screen to show. */
export function understoodColumns(
  kind: ImportKind,
  { t, language }: Locale,
): { label: string; headings: string[]; words: string[] }[] {
  const inLanguage = (names?: OtherNames) => namesIn(names?.[language === 'es' ? 0 : 1] ?? '');
  const labels: Partial<Record<Column, Record<string, string>>> = wordLabels(t);
  return ownColumnsOf(kind).map((column) => ({
    label: columnLabels(t)[column],
    headings: inLanguage(HEADING_NAMES[column]),
    words: Object.entries(labels[column] ?? {}).map(([value, label]) => {
      const others = inLanguage(OTHER_WORDS[column as WordColumn][value]);
      return [label, ...others].join(', ');
    }),
  }));
}
