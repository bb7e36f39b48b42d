import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOffspringFigures } from '@/hooks/mating-check/useOffspringFigures';
import { useLocale } from '@/hooks/useLocale';
import { unfitnessLabel } from '@/i18n/labels';
import { colorGroupOf } from '@/models/breeding/colorGroups';
import { currentDay } from '@/models/dates';
import type { ParentRole } from '@/models/enums';
import { unfitnessOf } from '@/models/fitness';
import { matingRisk, WARNING_LEVEL } from '@/models/pedigree/risk';
import type { Animal } from '@/models/types';

/** All that speaks against this sire for this dam, the gravest first. */
export function PairWarnings({ dam, sire }: Record<ParentRole, Animal>): ReactElement | null {
  const { t, format } = useLocale();
  const figures = useOffspringFigures(sire.id, dam.id);
  const risk = figures ? matingRisk(figures.inbreeding) : 'none';
  const unfitness = unfitnessOf(sire, currentDay());
  const lines = [
    unfitness && `${t.breeding.unfitSire} ${unfitnessLabel(unfitness, t)}.`,
    sire.breed !== dam.breed && t.mating.otherBreed,
    risk !== 'none' && t.breeding.risk[risk](format.percent(WARNING_LEVEL)),
    colorGroupOf(sire) !== colorGroupOf(dam) && t.mating.otherColor,
  ].filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <Notice
      scrollsIntoView
      tone={unfitness || risk === 'warning' ? 'error' : 'caution'}
      text={lines.join('\n')}
    />
  );
}
