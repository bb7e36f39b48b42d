import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';

import { Badge } from '../ui/Badge';

export function AnimalStatusBadge({ animal: { status, isAncestorOnly } }: { animal: Animal }): ReactElement {
  const { t } = useLocale();
  if (isAncestorOnly) return <Badge label={t.field.isAncestorOnly} tone="caution" />;
  return <Badge label={t.status[status]} tone={status === 'Active' ? 'good' : 'muted'} />;
}
