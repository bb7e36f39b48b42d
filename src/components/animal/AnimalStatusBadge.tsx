import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { statusLabel } from '@/i18n/labels';
import type { Animal } from '@/models/types';

import { Badge } from '../ui/Badge';

export function AnimalStatusBadge({
  animal: { status, sex, isAncestorOnly },
}: {
  animal: Animal;
}): ReactElement {
  const { t } = useLocale();
  if (isAncestorOnly) return <Badge label={t.field.isAncestorOnly} tone="caution" />;
  return <Badge label={statusLabel({ status, sex }, t)} tone={status === 'Active' ? 'good' : 'muted'} />;
}
