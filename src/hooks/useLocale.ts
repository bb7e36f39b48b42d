import { createContext, useContext } from 'react';

import type { Locale } from '@/i18n/locale';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useContext(LocaleContext)!;
}
