import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnimalPicker } from '@/components/animal/AnimalPicker';
import { FlockChip } from '@/components/animal/FlockChip';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ShortList } from '@/components/ui/ShortList';
import { Tappable } from '@/components/ui/Tappable';
import type { FleeceUndo } from '@/hooks/shearing/useFleeceUndo';
import { useFleeceWeight } from '@/hooks/shearing/useFleeceWeight';
import type { Shearing } from '@/hooks/shearing/useShearingDay';
import { useHerd, useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { FiberRecord } from '@/models/types';
import { palette, radius, space } from '@/theme';

interface Props {
  shearing: Shearing;
  undo: FleeceUndo;
  onChoose(earTag: string): void;
  onOpen(record: FiberRecord): void;
}

export function DaySummary({ shearing, undo, onChoose, onOpen }: Props): ReactElement {
  const { t, format } = useLocale();
  const herd = useHerd();
  const { fleeceUnit } = useSettings();
  const weightOf = useFleeceWeight();
  const [isListing, setListing] = useState(false);
  const { fleeces, total, mean, toShear } = shearing;
  const weight = (figure: number) => format.weight(figure, fleeceUnit);

  return (
    <Card title={t.shearing.fleeces(fleeces.length)}>
      {fleeces.length > 0 && (
        <AppText variant="strong">{t.shearing.totals(weight(total), weight(mean))}</AppText>
      )}
      <ShortList
        items={fleeces}
        atFirst={3}
        renderItem={(record) => {
          const animal = herd.get(record.animalId);
          const label = animal ? animalLabel(animal) : t.unknown;
          const canUndo = undo.canUndo(record);
          return (
            <View testID="fleece" style={styles.fleece}>
              <Tappable onPress={() => onOpen(record)} style={styles.record}>
                <AppText style={styles.animal}>{`${label}: ${weightOf(record)}`}</AppText>
                {!canUndo && <Icon name="chevron-right" />}
              </Tappable>
              {canUndo && (
                <TextButton
                  label={t.action.undo}
                  spokenLabel={`${t.action.undo}: ${label}`}
                  onPress={() => undo.undo(record)}
                />
              )}
            </View>
          );
        }}
      />
      <ChipRow>
        <FlockChip flock={shearing.flock} onChange={shearing.setFlock} />
      </ChipRow>
      {toShear.length > 0 ? (
        <Button label={t.shearing.toShear(toShear.length)} onPress={() => setListing(true)} />
      ) : (
        <AppText>{t.shearing.noneLeft}</AppText>
      )}
      {isListing && (
        <AnimalPicker
          title={t.shearing.toShear(toShear.length)}
          entries={toShear}
          emptyText={t.shearing.noneLeft}
          onPick={(id) => onChoose(herd.get(id)!.earTag)}
          onClose={() => setListing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fleece: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.page,
  },
  record: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  animal: { flex: 1 },
});
