import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { describeAwaited, describeDue } from '@/i18n/matingNotes';
import { isConfirmed, type DamHistory } from '@/models/breeding/damHistory';
import { planOfDam, suitableSire } from '@/models/breeding/plannedSire';
import type { Span } from '@/models/breeding/spans';
import { isLongOverdue } from '@/models/breeding/workPlaces';
import { dayNumber } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { palette } from '@/theme';

export function PlannedSireLine({ history: { dam, today } }: { history: DamHistory }): ReactElement | null {
  const { t } = useLocale();
  const herd = useHerd();
  const sireId = planOfDam(dam.id, useRecords('plannedSires', dam.id).records, today)?.sireId;
  if (!sireId) return null;
  const sire = suitableSire(dam, sireId, herd, today);
  return sire ? (
    <AppText>{`${t.mating.plannedSire}: ${animalLabel(sire)}`}</AppText>
  ) : (
    <AppText color={palette.error}>{t.plan.sireGone}</AppText>
  );
}

/** Each of these matings, with its due date. */
export function AwaitedLines({
  spans,
  history,
}: {
  spans: readonly Span[];
  history: DamHistory;
}): ReactElement[] {
  const locale = useLocale();
  const herd = useHerd();
  const { today } = history;
  return spans.map((span, index) => (
    <Fragment key={index}>
      <AppText variant="small">{describeAwaited(span, history, herd, locale)}</AppText>
      <AppText variant={isConfirmed(span) ? 'strong' : 'body'}>{describeDue(span, locale, today)}</AppText>
      {isLongOverdue(span, dayNumber(today)) && (
        <AppText color={palette.error}>{locale.t.mating.whatHappened}</AppText>
      )}
    </Fragment>
  ));
}
