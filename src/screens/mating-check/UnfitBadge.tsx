import type { ReactElement } from 'react';

import { AnimalStatusBadge } from '@/components/animal/AnimalStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import type { Unfitness } from '@/selectors/sireRanking';

export function UnfitBadge({ unfitness }: { unfitness: Unfitness }): ReactElement {
  const { t } = useLocale();
  if (unfitness === 'tooYoung') return <Badge label={t.breeding.tooYoung} />;
  return unfitness === 'Wether' ? (
    <Badge label={t.category.Wether} />
  ) : (
    <AnimalStatusBadge status={unfitness} />
  );
}
