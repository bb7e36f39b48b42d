import { animalList } from '@/documents/pdf/animalList';
import { currentDay } from '@/models/dates';
import type { Animal } from '@/models/types';
import { sharePdf } from '@/platform/print';

import { useSettings } from '../useBook';
import { useLocale } from '../useLocale';
import { useSharing } from '../useSharing';

export function usePrintedList(): (animals: readonly Animal[]) => void {
  const settings = useSettings();
  const locale = useLocale();
  const { share } = useSharing();
  return (animals) => share(() => sharePdf(animalList(animals, { settings, locale, today: currentDay() })));
}
