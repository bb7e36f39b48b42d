import { describeFigure } from '@/i18n/passedOnNotes';
import type { PassedOn } from '@/models/breedingValues/passedOn';
import type { Animal } from '@/models/types';

import { useSettings } from '../useBook';
import { useLocale } from '../useLocale';

/** Words what an animal passes on, for its row. Undefined until the figures arrive, and in a book that has none. */
export function useFigureWords(passedOn: PassedOn | undefined): (animal: Animal) => string | undefined {
  const locale = useLocale();
  const { fleeceUnit } = useSettings();
  return (animal) => {
    if (!passedOn?.hasFigures) return undefined;
    const figure = passedOn.of(animal);
    return figure ? describeFigure(figure, fleeceUnit, locale) : locale.t.passedOn.noFigure;
  };
}
