import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { unfitnessOf } from '@/models/fitness';
import type { Animal } from '@/models/types';

import { UnfitBadge } from './UnfitBadge';

export function UnfitSireNote({ sire }: { sire: Animal }): ReactElement | null {
  const { t } = useLocale();
  const unfitness = unfitnessOf(sire, currentDay());
  return (
    unfitness && (
      <WrapRow>
        <AppText>{t.breeding.unfitSire}</AppText>
        <UnfitBadge unfitness={unfitness} />
      </WrapRow>
    )
  );
}
