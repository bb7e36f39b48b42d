import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { WrapRow } from '@/components/ui/WrapRow';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { WorkItem } from '@/selectors/breedingWork';
import { faintShadow, palette, radius, space } from '@/theme';

import { AwaitedLines, PlannedSireLine } from './DamOutlook';
import { NextStep } from './NextStep';

interface Props {
  item: WorkItem;
  onOpen(damId: string): void;
}

/** One dam, and the next step for her. */
export const WorkRow = memo(function WorkRow({ item: { history, place }, onOpen }: Props): ReactElement {
  const { t } = useLocale();
  const { dam } = history;
  return (
    <View testID="work-row" style={styles.row}>
      <Tappable onPress={() => onOpen(dam.id)}>
        <WrapRow>
          <AppText variant="title">{animalLabel(dam)}</AppText>
          <AppText variant="small">{t.reproStatus[history.reproStatus]}</AppText>
        </WrapRow>
        {place.span ? (
          <AwaitedLines spans={[place.span]} history={history} />
        ) : (
          <PlannedSireLine history={history} />
        )}
      </Tappable>
      <NextStep history={history} place={place} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    ...faintShadow,
  },
});
