import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { Status } from '@/models/enums';

import { Badge } from '../ui/Badge';

export function AnimalStatusBadge({ status }: { status: Status }): ReactElement {
  return <Badge label={useLocale().t.status[status]} tone={status === 'Active' ? 'good' : 'muted'} />;
}
