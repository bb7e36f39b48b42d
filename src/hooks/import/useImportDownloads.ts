import type { ImportPlan } from '@/documents/import/plan';
import { errorListFile, templateFile, type TextFile } from '@/documents/import/writeFiles';
import type { Locale } from '@/i18n/locale';
import { shareFile } from '@/platform/share';

import { useLocale } from '../useLocale';
import { useSharing } from '../useSharing';

export function useImportDownloads(): {
  downloadTemplate(language: Locale['language']): void;
  downloadErrors(plan: ImportPlan): void;
} {
  const locale = useLocale();
  const { share } = useSharing();
  const shareCsv = ({ name, text }: TextFile) => share(() => shareFile({ name, type: 'csv', content: text }));
  return {
    downloadTemplate: (language) => shareCsv(templateFile(locale, language)),
    downloadErrors: (plan) => shareCsv(errorListFile(plan, locale)),
  };
}
