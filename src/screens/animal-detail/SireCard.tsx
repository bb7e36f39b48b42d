import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Fact } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useSireTimeline } from '@/hooks/animal-detail/useSireTimeline';
import { useLocale } from '@/hooks/useLocale';
import { sireState } from '@/models/breeding/sireState';
import { currentDay } from '@/models/dates';
import { MATING_FATES } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { Animal } from '@/models/types';

import { Timeline } from './Timeline';

/** A male's matings and how they turned out. */
export function SireCard({ sire }: { sire: Animal }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { records: matings = [], failure } = useSireTimeline(sire);
  const byFate = groupBy(matings, ({ fate }) => fate);
  const tally = MATING_FATES.flatMap((fate) =>
    byFate.has(fate) ? `${t.matingFate[fate]}: ${byFate.get(fate)!.length}` : [],
  );
  return (
    <Card title={t.detail.reproduction}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      <Fact
        label={t.field.reproStatus}
        value={
          t.reproStatus[
            sireState(
              sire,
              matings.map(({ mating }) => mating),
              currentDay(),
            ).reproStatus
          ]
        }
      />
      {matings.length > 0 && (
        <View>
          <AppText variant="strong">{t.records.matings(matings.length)}</AppText>
          <AppText>{tally.join(' · ')}</AppText>
        </View>
      )}
      <Timeline entries={matings} mate="dam" />
    </Card>
  );
}
