import type { ReactElement } from 'react';

import { Pill, StatusPill } from '@/components/Pill';
import { useLocale } from '@/hooks/useLocale';
import type { Unfitness } from '@/selectors/sireRanking';

export function UnfitPill({ unfitness }: { unfitness: Unfitness }): ReactElement {
  const { t } = useLocale();
  if (unfitness === 'tooYoung') return <Pill label={t.breeding.tooYoung} />;
  return unfitness === 'Wether' ? <Pill label={t.category.Wether} /> : <StatusPill status={unfitness} />;
}
