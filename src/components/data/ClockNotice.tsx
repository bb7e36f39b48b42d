import { memo, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useIsClockBehind } from '@/hooks/useIsClockBehind';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';

export const ClockNotice = memo(function ClockNotice(): ReactElement | null {
  const { t, format } = useLocale();
  return useIsClockBehind() ? (
    <Notice tone="caution" text={t.errors.clockBehind(format.day(currentDay()))} />
  ) : null;
});
