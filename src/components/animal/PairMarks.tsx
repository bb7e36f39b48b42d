import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import { figuresDiffer, matingRisk, type Inbreeding } from '@/models/pedigree/risk';

/** A pair's figure with its warnings, for a row. */
export function PairMarks({
  inbreeding,
  isParentUnknown,
}: {
  inbreeding: Inbreeding;
  isParentUnknown: boolean;
}): ReactElement {
  const { t, format } = useLocale();
  const risk = matingRisk(inbreeding);
  return (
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
      {isParentUnknown && <Badge label={t.breeding.parentUnknown} />}
    </>
  );
}
