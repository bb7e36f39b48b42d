import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { LinkRow } from '@/components/ui/LinkRow';
import { ShortList } from '@/components/ui/ShortList';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { NOTED, oldestFirst } from '@/models/breeding/matings';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Mating } from '@/models/types';

interface Props {
  matings: readonly Mating[];
  /** The parent to name in each line. */
  mate: ParentRole;
  onOpen(mating: Mating): void;
}

export function MatingHistory({ matings, mate, onOpen }: Props): ReactElement {
  const { t, format } = useLocale();
  const herd = useHerd();
  const labelOf = (id: string | null) => {
    const animal = herd.get(id);
    return animal && animalLabel(animal);
  };
  return (
    <ShortList
      items={oldestFirst(matings).reverse()}
      atFirst={2}
      renderItem={(mating) => {
        const { date, result, resultDate, criaId } = mating;
        const outcome = [
          t.matingResult[result],
          result !== 'unchecked' && mating.id !== NOTED && resultDate && format.day(resultDate),
          labelOf(criaId),
        ];
        return (
          <LinkRow icon="pencil-outline" onPress={() => onOpen(mating)}>
            <AppText variant="strong">{outcome.filter(Boolean).join(' · ')}</AppText>
            <AppText variant="small">
              {t.mating.mated(date && format.day(date), labelOf(mating[PARENT_FIELD[mate]]) ?? null)}
            </AppText>
          </LinkRow>
        );
      }}
    />
  );
}
