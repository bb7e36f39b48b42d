import type { ReactElement } from 'react';

import { useDamHistory } from '@/hooks/breeding/useDamHistory';
import { useLocale } from '@/hooks/useLocale';
import { statusLabel } from '@/i18n/labels';
import { currentDay } from '@/models/dates';
import { unfitnessOf } from '@/models/fitness';
import type { Animal } from '@/models/types';

import { Notice } from '../ui/Notice';

/** Why this dam is not one to mate just now, if she is not. */
export function DamNotice({ dam }: { dam: Animal }): ReactElement | null {
  const { t } = useLocale();
  const { damNotice } = t.breeding;
  const { history } = useDamHistory(dam);
  const reason = unfitnessOf(dam, currentDay()) ?? (history?.reproStatus === 'Pregnant' ? 'pregnant' : null);
  if (reason === null) return null;
  const hasOwnText = reason === 'tooYoung' || reason === 'pregnant' || reason === 'ancestorOnly';
  return (
    <Notice tone="caution" text={hasOwnText ? damNotice[reason] : damNotice.left(statusLabel(dam, t))} />
  );
}
