import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import type { Unfitness } from '@/models/fitness';

export function UnfitBadge({ unfitness }: { unfitness: Unfitness }): ReactElement {
  const { t } = useLocale();
  const labels = {
    ...t.status,
    tooYoung: t.breeding.tooYoung,
    Wether: t.category.Wether,
    ancestorOnly: t.field.isAncestorOnly,
  };
  return <Badge label={labels[unfitness]} />;
}
