import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { matingRisk, WARNING_LEVEL, type Inbreeding } from '@/models/pedigree/risk';

export function RiskNotice({ inbreeding }: { inbreeding: Inbreeding }): ReactElement | null {
  const { t, format } = useLocale();
  const risk = matingRisk(inbreeding);
  if (risk === 'none') return null;
  return (
    <Notice
      tone={risk === 'warning' ? 'error' : 'caution'}
      text={t.breeding.risk[risk](format.percent(WARNING_LEVEL))}
    />
  );
}
