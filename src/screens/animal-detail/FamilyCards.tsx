import { useState, type ReactElement } from 'react';

import { AnimalLink } from '@/components/animal/AnimalLink';
import { AnimalPicker } from '@/components/animal/AnimalPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, EmptyCard, Fact } from '@/components/ui/Card';
import type { AnimalDetail } from '@/hooks/animal-detail/useAnimalDetail';
import { useLocale } from '@/hooks/useLocale';
import { PARENT_ROLES } from '@/models/enums';

/** A herdsire can have hundreds, so the rest open in a list of their own. */
const OFFSPRING_ON_CARD = 5;

export function FamilyCards({
  detail: { parents, offspring },
  onOpen,
}: {
  detail: AnimalDetail;
  onOpen(animalId: string): void;
}): ReactElement {
  const { t } = useLocale();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {(parents.sire ?? parents.dam) ? (
        <Card title={t.detail.parents}>
          {PARENT_ROLES.map((role) =>
            parents[role] ? (
              <AnimalLink key={role} caption={t.field[role]} animal={parents[role]} onOpen={onOpen} />
            ) : (
              <Fact key={role} label={t.field[role]} value={t.unknown} />
            ),
          )}
        </Card>
      ) : (
        <EmptyCard title={t.detail.parents} />
      )}
      {offspring.length === 0 ? (
        <EmptyCard title={t.detail.offspring} />
      ) : (
        <Card title={t.detail.offspring}>
          <AppText>{t.detail.offspringCount(offspring.length)}</AppText>
          {offspring.slice(0, OFFSPRING_ON_CARD).map(({ animal }) => (
            <AnimalLink key={animal.id} animal={animal} onOpen={onOpen} />
          ))}
          {offspring.length > OFFSPRING_ON_CARD && (
            <Button label={t.detail.showAll(offspring.length)} onPress={() => setShowsAll(true)} />
          )}
        </Card>
      )}
      {showsAll && (
        <AnimalPicker
          title={t.detail.offspring}
          entries={offspring}
          emptyText={t.noneYet}
          onPick={onOpen}
          onClose={() => setShowsAll(false)}
        />
      )}
    </>
  );
}
