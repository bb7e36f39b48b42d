import type { ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import { matingRisk } from '@/models/pedigree/risk';
import type { RankedSire } from '@/selectors/sireRanking';

import { UnfitBadge } from './UnfitBadge';

export function SireRow({
  sire,
  onPress,
}: {
  sire: RankedSire;
  onPress(sireId: string): void;
}): ReactElement {
  const { t, format } = useLocale();
  const risk = matingRisk(sire.inbreeding);
  const marks = (
    <>
      <AppText variant="strong">{format.percent(sire.inbreeding.sixGenerations)}</AppText>
      {risk !== 'none' && (
        <Badge label={t.breeding.riskMark[risk]} tone={risk === 'warning' ? 'error' : 'caution'} />
      )}
      {sire.unfitness && <UnfitBadge unfitness={sire.unfitness} />}
      {sire.lacksParent && <Badge label={t.breeding.parentUnknown} />}
    </>
  );
  return <AnimalRow animal={sire.animal} onPress={onPress} marks={marks} />;
}
