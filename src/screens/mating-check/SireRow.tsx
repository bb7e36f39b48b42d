import type { ReactElement } from 'react';

import { AnimalRow } from '@/components/animal/AnimalRow';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useLatestMicron } from '@/hooks/useLatestMicron';
import { useLocale } from '@/hooks/useLocale';
import { isHerdsire } from '@/models/fitness';
import { figuresDiffer, matingRisk } from '@/models/pedigree/risk';
import type { RankedSire } from '@/selectors/sireRanking';

import { UnfitBadge } from './UnfitBadge';

export function SireRow({
  sire,
  onPress,
}: {
  sire: RankedSire;
  onPress(sireId: string): void;
}): ReactElement {
  const { t, format, color } = useLocale();
  const { animal, inbreeding } = sire;
  const micron = useLatestMicron(animal.id);
  const risk = matingRisk(inbreeding);
  const marks = (
    <>
      <AppText variant="strong">{format.percent(inbreeding.sixGenerations)}</AppText>
      {risk !== 'none' && (
        <Badge label={t.breeding.riskMark[risk]} tone={risk === 'warning' ? 'error' : 'caution'} />
      )}
      {figuresDiffer(inbreeding) && (
        <AppText variant="label">
          {t.breeding.allGenerationsShort(format.percent(inbreeding.allGenerations))}
        </AppText>
      )}
      {sire.unfitness && <UnfitBadge unfitness={sire.unfitness} />}
      {!sire.unfitness && isHerdsire(animal) && <Badge label={t.category.Herdsire} tone="plain" />}
      {sire.isParentUnknown && <Badge label={t.breeding.parentUnknown} />}
    </>
  );
  const details = [color(animal.fiberColor), micron !== null && `${format.fixed(micron, 1)} µm`];
  return (
    <AnimalRow
      animal={animal}
      onPress={onPress}
      details={details.filter(Boolean).join(' · ')}
      marks={marks}
    />
  );
}
