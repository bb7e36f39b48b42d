import type { ReactElement } from 'react';

import { AnimalRow } from '@/components/AnimalRow';
import { Pill } from '@/components/Pill';
import { Words } from '@/components/Words';
import { useLocale } from '@/hooks/useLocale';
import { matingRisk } from '@/models/pedigree/risk';
import type { RankedSire } from '@/selectors/sireRanking';

import { UnfitPill } from './UnfitPill';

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
      <Words kind="strong">{format.percent(sire.inbreeding.sixGenerations)}</Words>
      {risk !== 'none' && (
        <Pill label={t.breeding.riskMark[risk]} tone={risk === 'warning' ? 'error' : 'caution'} />
      )}
      {sire.unfitness && <UnfitPill unfitness={sire.unfitness} />}
      {sire.lacksParent && <Pill label={t.breeding.parentUnknown} />}
    </>
  );
  return <AnimalRow animal={sire.animal} onPress={onPress} marks={marks} />;
}
