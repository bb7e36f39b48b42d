import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import type { CalendarDay } from '@/models/types';
import { palette } from '@/theme';

/** Marks a record that only a wrong clock can have dated. */
export function FutureMark({ date }: { date: CalendarDay }): ReactElement | null {
  const { t } = useLocale();
  return date > currentDay() ? (
    <AppText variant="label" color={palette.error}>
      {t.history.futureDate}
    </AppText>
  ) : null;
}
