import { penList } from '@/documents/pdf/penList';
import type { MatingPlan } from '@/models/breeding/matingPlan';
import { sharePdf } from '@/platform/print';
import type { BreedingBook } from '@/selectors/damHistories';

import { useSettings } from '../useBook';
import { useLocale } from '../useLocale';
import { useSharing } from '../useSharing';

export function usePenList(book: BreedingBook): (plan: MatingPlan) => void {
  const settings = useSettings();
  const locale = useLocale();
  const { share } = useSharing();
  return (plan) => share(() => sharePdf(penList(plan, book, { settings, locale, today: book.today })));
}
