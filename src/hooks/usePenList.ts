import { penList } from '@/documents/sheet/penList';
import type { Pair } from '@/models/breeding/matingPlan';
import { currentDay } from '@/models/dates';
import { sharePdf } from '@/platform/print';

import { useSettings } from './useBook';
import { useLocale } from './useLocale';
import { useSharing } from './useSharing';

export function usePenList(): (pairs: readonly Pair[]) => void {
  const settings = useSettings();
  const locale = useLocale();
  const { share } = useSharing();
  return (pairs) => share(() => sharePdf(penList(pairs, { settings, locale, today: currentDay() })));
}
