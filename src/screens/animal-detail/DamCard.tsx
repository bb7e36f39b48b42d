import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useDamHistory } from '@/hooks/breeding/useDamHistory';
import { useLocale } from '@/hooks/useLocale';
import type { DamHistory } from '@/models/breeding/damHistory';
import { isMatedThisSeason, placesOf, type WorkPlace } from '@/models/breeding/workPlaces';
import { currentDay } from '@/models/dates';
import { unsuitedFor } from '@/models/group/suitability';
import type { Animal, CalendarDay } from '@/models/types';
import { AwaitedLines, PlannedSireLine } from '@/screens/breeding/DamOutlook';
import { NextStep } from '@/screens/breeding/NextStep';
import { timelineOfDam } from '@/selectors/timeline';

import { Timeline } from './Timeline';

const canBeMated = (dam: Animal, today: CalendarDay) => !unsuitedFor('mate', dam, today);

/** A tui is in no list until her first mating, but she can have one. */
function placeToActOn(history: DamHistory): WorkPlace | undefined {
  const { dam, today } = history;
  return placesOf(history)[0] ?? (canBeMated(dam, today) ? { part: 'toMate', readyOn: 0 } : undefined);
}

/** What is happening to a female now, what to do next, and her history. */
export function DamCard({ dam, onCheck }: { dam: Animal; onCheck(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { history, failure } = useDamHistory(dam);
  const place = history && placeToActOn(history);
  return (
    <Card title={t.detail.reproduction}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      {history && (
        <View>
          <Fact label={t.field.reproStatus} value={t.reproStatus[history.reproStatus]} />
          {place && !isMatedThisSeason(history) && <PlannedSireLine history={history} />}
          {place && <AwaitedLines spans={history.awaited} history={history} />}
        </View>
      )}
      {place && <NextStep history={history} place={place} />}
      {canBeMated(dam, currentDay()) && <Button label={t.breeding.matingCheck} onPress={onCheck} />}
      {history && <Timeline entries={timelineOfDam(history)} mate="sire" />}
    </Card>
  );
}
