import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, Fact } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { MATING_RESULTS } from '@/models/enums';
import { groupBy } from '@/models/groups';
import type { Animal, Mating } from '@/models/types';

import { MatingHistory } from './MatingHistory';

/** A male's matings and how they turned out. */
export function SireCard({
  sire,
  onOpenMating,
}: {
  sire: Animal;
  onOpenMating(mating: Mating): void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { records = [], failure } = useRecords('matings', sire.id);
  const matings = records.filter(({ sireId }) => sireId === sire.id);
  const byResult = groupBy(matings, ({ result }) => result);
  const tally = MATING_RESULTS.flatMap((result) =>
    byResult.has(result) ? `${t.matingResult[result]}: ${byResult.get(result)!.length}` : [],
  );
  return (
    <Card title={t.detail.reproduction}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      <Fact label={t.field.reproStatus} value={t.reproStatus[sire.reproStatus]} />
      {matings.length > 0 && (
        <View>
          <AppText variant="strong">{t.records.matings(matings.length)}</AppText>
          <AppText>{tally.join(' · ')}</AppText>
        </View>
      )}
      <MatingHistory matings={matings} mate="dam" onOpen={onOpenMating} />
    </Card>
  );
}
