import { penList } from '@/documents/sheet/penList';
import type { Pair } from '@/models/breeding/matingPlan';
import { currentDay } from '@/models/dates';
import { sharePdf } from '@/platform/print';

import { useHerd, useSettings } from './useBook';
import { useLocale } from './useLocale';
import { useSharing } from './useSharing';

export function usePenList(): (pairs: readonly Pair[]) => void {
  const herd = useHerd();
  const settings = useSettings();
  const locale = useLocale();
  const { share } = useSharing();
  return (pairs) => share(() => sharePdf(penList(pairs, herd, { settings, locale, today: currentDay() })));
}
