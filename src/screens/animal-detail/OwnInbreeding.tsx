import type { ReactElement } from 'react';

import { InbreedingCard } from '@/components/animal/InbreedingCard';
import { useOwnFigures } from '@/hooks/mating-check/useOffspringFigures';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';

/** Apart from the screen, so that a figure that arrives late redraws only this card. */
export function OwnInbreeding({ animal }: { animal: Animal }): ReactElement {
  return <InbreedingCard title={useLocale().t.breeding.inbreeding} figures={useOwnFigures(animal)} />;
}
