import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card, EmptyCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ShortList } from '@/components/ui/ShortList';
import { Tappable } from '@/components/ui/Tappable';
import { YearPlot } from '@/components/ui/YearPlot';
import { useFleeceWeight } from '@/hooks/shearing/useFleeceWeight';
import { useLocale } from '@/hooks/useLocale';
import { useRecords } from '@/hooks/useRecords';
import { currentDay, yearAndFraction } from '@/models/dates';
import { finenessOf } from '@/models/fineness';
import type { Animal, FiberRecord } from '@/models/types';
import { fiberNewestFirst } from '@/selectors/history';
import { palette, radius, size, space } from '@/theme';

import { PassedOnLine } from './PassedOnLine';

const PLOTTED = { from: 3, upTo: 20 };
const LESSER_MEASURES = ['sdMicron', 'comfortFactorPct', 'stapleLengthMm'] as const;

function FiberRow({ record, onPress }: { record: FiberRecord; onPress(): void }): ReactElement {
  const { t, format } = useLocale();
  const weightOf = useFleeceWeight();
  const { micron, fleeceWeightKg } = record;
  const lesser = LESSER_MEASURES.flatMap((measure) =>
    record[measure] === null ? [] : t.history.short[measure](format.number(record[measure])),
  );
  return (
    <Tappable testID="fiber-row" onPress={onPress} style={styles.row}>
      <View style={styles.cells}>
        <AppText variant="label" style={styles.date}>
          {format.day(record.shearDate)}
        </AppText>
        <AppText variant="label" style={styles.figure}>
          {fleeceWeightKg === null ? '–' : weightOf(record)}
        </AppText>
        <AppText variant="label" style={styles.figure}>
          {micron === null ? '–' : format.micron(micron)}
        </AppText>
      </View>
      <AppText variant="small">
        {[...(micron === null ? [] : [finenessOf(micron)]), ...lesser].join(' · ')}
      </AppText>
    </Tappable>
  );
}

interface Props {
  animal: Animal;
  onOpen(recordId: string): void;
}

export function FiberCard({ animal, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const today = currentDay();
  const { records, failure } = useRecords('fiberRecords', animal.id);
  const sorted = fiberNewestFirst(records ?? [], today);
  const measured = sorted
    .filter(({ micron, shearDate }) => micron !== null && shearDate <= today)
    .slice(0, PLOTTED.upTo)
    .map(({ shearDate, micron }) => ({ year: yearAndFraction(shearDate), micron: micron! }))
    .reverse();
  if (records?.length === 0)
    return (
      <EmptyCard title={t.history.fiber}>
        <PassedOnLine animal={animal} isOnlyIfKnown />
      </EmptyCard>
    );
  return (
    <Card title={t.history.fiber}>
      {failure && <Notice tone="error" text={locale.failure(failure, 'read')} />}
      <PassedOnLine animal={animal} />
      <ShortList
        items={sorted}
        atFirst={3}
        renderItem={(record) => <FiberRow record={record} onPress={() => onOpen(record.id)} />}
      />
      {measured.length >= PLOTTED.from && <YearPlot title={t.history.micronTrend} points={measured} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: palette.page,
  },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  date: { flexGrow: 1 },
  figure: { minWidth: size.figureColumn, textAlign: 'right' },
});
